import { timeOf } from '#domain/calendar';
import { clockTime } from '#domain/wording';
import Badge from '../../../components/Badge';
import Message from '../../../components/Message';

export default function SentLine({ record: { title, body, reached, createdAt, finishedAt } }) {
  return (
    <Message message={{ key: 'announcement', title, body }} when={clockTime(timeOf(createdAt))}>
      {finishedAt ? (
        <Badge tone="good" icon="checkmark-done" label={`Sent to ${reached}`} />
      ) : (
        <Badge icon="paper-plane" label={reached ? `Sending, ${reached} so far` : 'Sending'} />
      )}
    </Message>
  );
}
