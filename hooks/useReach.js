import { Linking } from 'react-native';
import { useToast } from '../context/OverlayContext';

/** Opens the phone's dialler, mail app or browser, with a toast when it has none. */
export function useReach() {
  const toast = useToast();
  const open = (url, message) =>
    Linking.openURL(url).catch(() => toast({ tone: 'warning', message }));
  return {
    call: (phone) => open(`tel:${phone}`, "This device can't make calls."),
    mail: (email) => open(`mailto:${email}`, 'This device has no mail app.'),
    openWebPage: (url) => open(url, "This device can't open that page."),
  };
}
