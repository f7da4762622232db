import { useController } from 'react-hook-form';
import { dishNameOf } from '#domain/bowls';
import { REPORT_TOPICS, reportInput } from '#domain/support/feedback';
import { shortDate } from '#domain/wording';
import ChipGroup from '../../../components/ChipGroup';
import FieldError from '../../../components/FieldError';
import FormField from '../../../components/FormField';
import FormSheet from '../../../components/FormSheet';
import { useToast } from '../../../context/OverlayContext';
import { useReportProblem } from '../../../hooks/useReports';
import { useServerForm } from '../../../hooks/useServerForm';

const TOPICS = Object.entries(REPORT_TOPICS).map(([value, label]) => ({ value, label }));

export default function ReportSheet({ delivery, onClose }) {
  const toast = useToast();
  const form = useServerForm({
    schema: reportInput,
    defaultValues: { deliveryId: delivery.id, topic: null, details: '' },
    action: useReportProblem(),
    onDone() {
      onClose();
      toast({ message: "Sorry about that. We've told the kitchen." });
    },
  });
  const { field: topic, fieldState } = useController({ control: form.control, name: 'topic' });

  return (
    <FormSheet
      title="What went wrong?"
      subtitle={`${dishNameOf(delivery)} · ${shortDate(delivery.date)}`}
      form={form}
      submit={{ label: 'Send to the kitchen' }}
      onClose={onClose}
    >
      <ChipGroup
        label="The problem"
        options={TOPICS}
        value={topic.value}
        onChange={topic.onChange}
      />
      <FieldError message={fieldState.error?.message} />
      <FormField
        form={form}
        name="details"
        label="Details"
        optional={topic.value !== 'other'}
        multiline
      />
    </FormSheet>
  );
}
