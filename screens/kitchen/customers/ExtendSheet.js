import { useController } from 'react-hook-form';
import { extensionInput, extensionRange } from '#domain/support/support';
import { firstNameOf, shortDate } from '#domain/wording';
import DatePicker from '../../../components/DatePicker';
import FieldError from '../../../components/FieldError';
import FormSheet from '../../../components/FormSheet';
import { useExtendPass } from '../../../hooks/useCustomers';
import { useNow } from '../../../hooks/useNow';
import { useServerForm } from '../../../hooks/useServerForm';
import { validityInWords } from '../../../utils/passWords';
import NoteField from './NoteField';

export default function ExtendSheet({ pass, contact, onClose }) {
  const now = useNow();
  const form = useServerForm({
    schema: extensionInput,
    defaultValues: { passId: pass.id, lastDate: null, note: '' },
    action: useExtendPass(),
    onDone: onClose,
  });
  const { field, fieldState } = useController({ control: form.control, name: 'lastDate' });

  return (
    <FormSheet
      title={`Extend ${pass.name}`}
      subtitle={`${validityInWords(pass, now)}. ${firstNameOf(contact.name)} will be told.`}
      form={form}
      submit={{ label: field.value ? `Extend to ${shortDate(field.value)}` : 'Extend' }}
      onClose={onClose}
    >
      <DatePicker {...extensionRange(pass, now)} value={field.value} onChange={field.onChange} />
      <FieldError message={fieldState.error?.message} />
      <NoteField form={form} placeholder="Away for two weeks" />
    </FormSheet>
  );
}
