import { rupees } from '#domain/wording';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import { useToast } from '../../../context/OverlayContext';

const SETBACKS = {
  cancelled: {
    tone: 'info',
    title: 'Payment cancelled',
    message: "No pass was bought. Try again when you're ready.",
  },
  failed: {
    tone: 'danger',
    title: 'Payment failed',
    message: 'If the money reaches us after all, your pass will appear by itself.',
  },
  unconfirmed: {
    tone: 'warning',
    icon: 'time',
    title: "We're checking your payment",
    message: "Please don't pay again. If it went through, your pass will appear by itself.",
  },
  'wrong-amount': {
    tone: 'warning',
    title: "The amount paid isn't the price",
    message: "Please don't pay again. The kitchen has been told and will put it right.",
  },
};

/** What became of the last try, and the one thing that is safe to do next. */
export default function PayBar({ purchase, amountPaise, problem, onPay }) {
  const toast = useToast();
  const { setback } = purchase;
  const total = rupees(amountPaise);
  const firstLabel = amountPaise ? `Pay ${total}` : 'Get my pass';

  const onDone = ({ status }) =>
    status === 'created' && toast({ tone: 'info', message: 'No word from your bank yet.' });

  if (setback === 'wrong-amount') return <Notice {...SETBACKS[setback]} />;
  if (setback === 'unconfirmed') {
    return (
      <>
        <Notice {...SETBACKS[setback]} />
        <Button
          icon="refresh"
          label="Check again"
          busy={purchase.checking}
          needsConnection
          onPress={() => purchase.checkAgain({ onDone })}
        />
      </>
    );
  }
  const notice = problem ? { tone: 'danger', message: problem } : SETBACKS[setback];
  return (
    <>
      {notice && <Notice {...notice} />}
      <Button
        icon={amountPaise ? 'lock-closed' : 'gift'}
        label={setback ? `Try again · ${total}` : firstLabel}
        busy={purchase.payment.pending}
        needsConnection
        onPress={onPay}
      />
    </>
  );
}
