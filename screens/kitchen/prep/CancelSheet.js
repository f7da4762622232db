import { cancelInput } from '#domain/fulfilment/dispatch';
import { countOf, idsOf } from '#domain/fulfilment/prep';
import { counted } from '#domain/wording';
import FormField from '../../../components/FormField';
import FormSheet from '../../../components/FormSheet';
import Notice from '../../../components/Notice';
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
    <FormSheet
      form={form}
      title={`Cancel ${whoseInWords(orders)}?`}
      subtitle="This can't be undone."
      onClose={work.close}
      submit={{ kind: 'danger', label: 'Cancel and make good' }}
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
        optional
        form={form}
        name="note"
        label="Reason"
        placeholder="We ran out of paneer"
        hint="The customer will read this."
        // Cancelling is irreversible, so the Done key only dismisses the keyboard.
        submitOnReturn={false}
      />
    </FormSheet>
  );
}
