import { useWatch } from 'react-hook-form';
import { closeDayInput } from '#domain/catalog/closedDays';
import { shortDate } from '#domain/wording';
import ChipGroup from '../../../components/ChipGroup';
import FormField from '../../../components/FormField';
import FormSheet from '../../../components/FormSheet';
import Loaded from '../../../components/Loaded';
import Skeleton from '../../../components/Skeleton';
import { useToast } from '../../../context/OverlayContext';
import { useCloseDay, useEffectOfClosing } from '../../../hooks/useClosing';
import { useReportToast } from '../../../hooks/useReportToast';
import { useServerForm } from '../../../hooks/useServerForm';
import ClosingEffect from './ClosingEffect';

const USUAL_REASONS = ['Uttarayan', 'Dhuleti', 'Diwali', 'Heavy rain', 'Deep cleaning'].map(
  (label) => ({ value: label, label }),
);

export default function CloseDaySheet({ date, onClose }) {
  const toast = useToast();
  const showReport = useReportToast();
  const effect = useEffectOfClosing(date);
  const form = useServerForm({
    schema: closeDayInput,
    defaultValues: { date, reason: '' },
    action: useCloseDay(),
    onDone(report) {
      onClose();
      showReport(report);
    },
    onProblem({ field, message }) {
      if (field === 'date') toast({ tone: 'danger', message });
    },
  });
  const reason = useWatch({ control: form.control, name: 'reason' });

  return (
    <FormSheet
      form={form}
      title={`Close ${shortDate(date)}?`}
      submit={{
        label: effect.data?.deliveries ? 'Close and make good' : 'Close the day',
        kind: effect.data?.deliveries ? 'danger' : 'action',
        disabled: !effect.data,
      }}
      onClose={onClose}
    >
      <Loaded queries={[effect]} skeleton={<Skeleton height={84} />}>
        {(figures) => <ClosingEffect {...figures} underWay={form.pending} />}
      </Loaded>
      <FormField
        form={form}
        name="reason"
        label="Reason"
        hint="Customers will read this."
        // Refunds can't be undone, so only the button closes the day.
        submitOnReturn={false}
      />
      <ChipGroup
        label="Usual reasons"
        options={USUAL_REASONS}
        value={reason}
        onChange={(usual) => form.setValue('reason', usual, { shouldValidate: true })}
      />
    </FormSheet>
  );
}
