import { entryInWords } from '#domain/booking/words';
import { timeOf } from '#domain/calendar';
import { clockTime } from '#domain/wording';
import AmountRow from './AmountRow';

const ICONS = {
  bought: 'ticket-outline',
  booked: 'calendar-outline',
  skipped: 'play-skip-forward-outline',
  cancelled: 'arrow-undo-outline',
  moved: 'swap-horizontal',
  made_good: 'gift-outline',
  expired: 'hourglass-outline',
  extended: 'time-outline',
  voided: 'cash-outline',
};

function toneOf({ delta, reason }) {
  if (delta > 0) return 'good';
  return reason === 'expired' ? 'warning' : 'info';
}

export default function StatementLine({ record: entry, onOpenDelivery }) {
  const { reason, delta, balance, deliveryId, at } = entry;
  const { title, detail } = entryInWords(entry);
  return (
    <AmountRow
      testID="statement-line"
      icon={ICONS[reason]}
      tone={toneOf(entry)}
      title={title}
      detail={`${clockTime(timeOf(at))} · ${detail}`}
      amount={delta > 0 ? `+${delta}` : `−${-delta}`}
      amountColor={delta > 0 ? 'salad' : 'ink'}
      caption={`${balance} left`}
      onPress={deliveryId && onOpenDelivery ? () => onOpenDelivery(deliveryId) : undefined}
    />
  );
}
