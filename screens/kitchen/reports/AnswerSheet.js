import { answerInput } from '#domain/support/feedback';
import { shortDate } from '#domain/wording';
import FormField from '../../../components/FormField';
import FormSheet from '../../../components/FormSheet';
import MakeGoodNotice, { makeGoodLabel } from '../../../components/MakeGoodNotice';
import ReportThread from '../../../components/ReportThread';
import { useAnswerReport } from '../../../hooks/useReports';
import { useServerForm } from '../../../hooks/useServerForm';

export default function AnswerSheet({ report, makeGood, onClose }) {
  const { deliveryId, firstName, delivery } = report;
  const form = useServerForm({
    schema: answerInput,
    defaultValues: { deliveryId, makeGood, reply: '' },
    action: useAnswerReport(),
    onDone: onClose,
  });

  return (
    <FormSheet
      title={makeGood ? 'Make it good' : `Reply to ${firstName}`}
      subtitle={`About the delivery of ${shortDate(delivery.date)}`}
      form={form}
      submit={{ label: makeGood ? makeGoodLabel(delivery) : 'Send reply' }}
      onClose={onClose}
    >
      <ReportThread report={report} forKitchen />
      {makeGood && <MakeGoodNotice delivery={delivery} firstName={firstName} />}
      <FormField
        form={form}
        name="reply"
        label="Your reply"
        hint={`${firstName} will see it with your first name.`}
        optional={makeGood}
        multiline
      />
    </FormSheet>
  );
}
