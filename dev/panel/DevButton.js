import { useTransition } from 'react';
import Button from '../../components/Button';
import { useToast } from '../../context/OverlayContext';
import { problemOf } from '../../utils/problem';

/** Runs `onRun` with a spinner, and toasts the text that it gives. */
export default function DevButton({ onRun, ...button }) {
  const toast = useToast();
  const [busy, start] = useTransition();

  async function run() {
    try {
      const message = await onRun();
      if (message) toast({ message });
    } catch (error) {
      toast({ tone: 'danger', message: problemOf(error).message });
    }
  }

  return <Button compact kind="soft" busy={busy} onPress={() => start(run)} {...button} />;
}
