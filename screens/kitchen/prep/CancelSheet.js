import { cancelInput } from '#domain/dispatch';
import { countOf, idsOf } from '#domain/prep';
import { counted } from '#domain/wording';
import Button from '../../../components/Button';
import FormField from '../../../components/FormField';
import Notice from '../../../components/Notice';
import Sheet from '../../../components/Sheet';
import { useCancelOrders } from '../../../hooks/usePrep';
import { useServerForm } from '../../../hooks/useServerForm';
import { whoseInWords } from './steps';

export default function CancelSheet({ orders, work }) {
  const form = useServerForm({
    schema: cancelInput,
    defaultValues: { deliveryIds: idsOf(orders), note: '' },
    action: useCancelOrders(),
    onDone: work.reportOn(orders, 'cancelled and made good'),
  });
  const tooMany = form.formState.errors.deliveryIds?.message;
  const credits = counted(countOf(orders).bowls, 'credit comes', 'credits come');

  return (
    <Sheet
      title={`Cancel ${whoseInWords(orders)}?`}
      subtitle="This can't be undone."
      onClose={work.close}
      footer={
        <Button
          needsConnection
          kind="danger"
          label="Cancel and make good"
          busy={form.pending}
          onPress={form.submit}
        />
      }
    >
      {tooMany ? (
        <Notice
          tone="danger"
          title={tooMany}
          message="To call off a whole day, close it in Manage."
        />
      ) : (
        <Notice icon="gift-outline" message={`It counts as our fault, so ${credits} back.`} />
      )}
      <FormField
        form={form}
        name="note"
        label="Reason, for the customer (optional)"
        placeholder="We ran out of paneer"
      />
    </Sheet>
  );
}
