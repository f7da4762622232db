import { heldFrom, isBooked, spentFrom } from '#domain/booking/book';
import { rupeesAsTyped } from '#domain/fields';
import { getUnusedPaise, voidInput } from '#domain/billing/refunds';
import { counted, firstNameOf, rupees } from '#domain/wording';
import { useNow } from '../hooks/useNow';
import { useVoidPass } from '../hooks/useSales';
import { useServerForm } from '../hooks/useServerForm';
import FormField from './FormField';
import FormSheet from './FormSheet';
import Notice from './Notice';

/** `reason` is what that field starts with. */
export default function VoidSheet({ pass, contact, deliveries, reason = '', onClose }) {
  const { id: passId, name, paidPaise } = pass;
  const now = useNow();
  const spentCredits = spentFrom(pass, deliveries, now);
  const form = useServerForm({
    schema: voidInput,
    defaultValues: {
      passId,
      // Only the operator knows whether a used pass was refunded in full or in part.
      refundPaise: spentCredits ? '' : rupeesAsTyped(paidPaise),
      reason,
      reference: '',
      // The money is sent before this form, so a cutoff in between must not cause a refusal.
      evenIfUsed: true,
    },
    action: useVoidPass(),
    onDone: onClose,
  });
  const openDeliveries = deliveries.filter((delivery) => isBooked(delivery, now));
  const booked = heldFrom(passId, openDeliveries);
  const bookings = booked
    ? ` Its ${counted(booked, 'booked meal')} will move to another pass, or be cancelled.`
    : '';
  const usageHint = `${counted(spentCredits, 'meal is', 'meals are')} past the cutoff. The rest come to ${rupees(getUnusedPaise(pass, spentCredits))}.`;

  return (
    <FormSheet
      title={`Void ${name}`}
      subtitle={`${firstNameOf(contact.name)} paid ${rupees(paidPaise)}`}
      form={form}
      submit={{ label: 'Void and issue credit note', kind: 'danger' }}
      onClose={onClose}
    >
      <Notice
        tone="warning"
        title="Send the money back first"
        message={`Do that in your payment provider's dashboard. Voiding records it and ends the pass for good.${bookings}`}
      />
      <FormField
        form={form}
        name="refundPaise"
        next="reason"
        label="Money returned"
        prefix="₹"
        hint={spentCredits > 0 ? usageHint : undefined}
        inputMode="decimal"
      />
      <FormField
        form={form}
        name="reason"
        next="reference"
        label="Reason"
        placeholder="Moved out of the city"
        hint="It is printed on the credit note."
      />
      <FormField
        form={form}
        name="reference"
        label="Refund reference"
        placeholder="UPI or bank reference"
        autoCapitalize="none"
        autoCorrect={false}
        optional
        // Voiding is irreversible, so the Done key only dismisses the keyboard.
        submitOnReturn={false}
      />
    </FormSheet>
  );
}
