import { dishNameOf } from '#domain/bowls';
import { makeGoodInput } from '#domain/support/support';
import { shortDate } from '#domain/wording';
import FormSheet from '../../../components/FormSheet';
import MakeGoodNotice, { makeGoodLabel } from '../../../components/MakeGoodNotice';
import { useMakeGood } from '../../../hooks/useCustomers';
import { useServerForm } from '../../../hooks/useServerForm';
import NoteField from './NoteField';

export default function MakeGoodSheet({ delivery, onClose }) {
  const form = useServerForm({
    schema: makeGoodInput,
    defaultValues: { deliveryId: delivery.id, note: '' },
    action: useMakeGood(),
    onDone: onClose,
  });
  return (
    <FormSheet
      title="Make it good"
      subtitle={`${dishNameOf(delivery)} · ${shortDate(delivery.date)}`}
      form={form}
      submit={{ label: makeGoodLabel(delivery) }}
      onClose={onClose}
    >
      <MakeGoodNotice delivery={delivery} firstName={delivery.firstName} />
      <NoteField form={form} placeholder="Rang to say the lid was open" />
    </FormSheet>
  );
}
