import { useToast } from '../context/OverlayContext';

const asSentence = (words) => (words.endsWith('.') ? words : `${words}.`);

/** Shows a booking call's answer, `{ message, warnings }`, as a toast with an optional `action`. */
export function useReportToast() {
  const toast = useToast();
  return ({ message, warnings, action }) =>
    toast({
      tone: warnings.length ? 'warning' : 'good',
      message: [message, ...warnings].map(asSentence).join(' '),
      action,
    });
}
