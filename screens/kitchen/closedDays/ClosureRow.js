import { namedDate, shortDate } from '#domain/wording';
import Button from '../../../components/Button';
import ListRow from '../../../components/ListRow';
import { useConfirm, useToast } from '../../../context/OverlayContext';
import { useReopenDay } from '../../../hooks/useClosing';
import { useToday } from '../../../hooks/useNow';

export default function ClosureRow({ closure: { date, reason } }) {
  const confirm = useConfirm();
  const toast = useToast();
  const reopening = useReopenDay();

  async function reopen() {
    const agreed = await confirm({
      icon: 'sunny',
      title: `Reopen ${shortDate(date)}?`,
      message:
        'Customers can book it at once, and keep their make-good passes. Schedules book it again at 6 am, if its cutoff is still over a day away.',
      yes: 'Reopen',
      no: 'Keep it closed',
    });
    if (!agreed) return;
    reopening.run({ date }, { onDone: ({ message }) => toast({ tone: 'good', message }) });
  }

  return (
    <ListRow icon="moon-outline" title={namedDate(date, useToday())} detail={reason}>
      <Button
        compact
        needsConnection
        kind="soft"
        label="Reopen"
        aria-label={`Reopen ${shortDate(date)}`}
        busy={reopening.pending}
        onPress={reopen}
      />
    </ListRow>
  );
}
