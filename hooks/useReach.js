import { Linking } from 'react-native';
import { useToast } from '../context/OverlayContext';

/** Hands a number to the phone's dialler, or an address to its mail app. */
export function useReach() {
  const toast = useToast();
  const open = (url, message) =>
    Linking.openURL(url).catch(() => toast({ tone: 'warning', message }));
  return {
    call: (phone) => open(`tel:${phone}`, "This device can't make calls."),
    mail: (email) => open(`mailto:${email}`, 'This device has no mail app.'),
  };
}
