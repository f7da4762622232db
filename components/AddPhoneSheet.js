import { useToast } from '../context/OverlayContext';
import { useLinkPhone } from '../hooks/useSession';
import PhoneProof from './PhoneProof';
import Sheet from './Sheet';

/** Adds a mobile number, by code, to an account that came in through Google. */
export default function AddPhoneSheet({ onClose, onDone }) {
  const toast = useToast();
  const link = useLinkPhone();

  function finish() {
    toast({ tone: 'good', message: 'Mobile number added' });
    onClose();
    onDone?.();
  }

  return (
    <Sheet
      title="Add your mobile number"
      subtitle="Riders can call you without ever seeing it."
      onClose={onClose}
    >
      <PhoneProof action={link} label="Add number" onDone={finish} />
    </Sheet>
  );
}
