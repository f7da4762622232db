import { useNavigation } from '@react-navigation/native';
import { BOWL_NAMES } from '#domain/bowls';
import { dateOf } from '#domain/calendar';
import { isOpen } from '#domain/statuses';
import { cutoffInWords, relativeDate, shortDate, timeRange } from '#domain/wording';
import Button from '../../../components/Button';
import { useDeliveryActions } from '../../../hooks/useDeliveryActions';
import { useNow } from '../../../hooks/useNow';
import DeliveryLine from './DeliveryLine';

/** A delivery after the next one, skippable in a tap while it is open. */
export default function FollowingDelivery({ delivery }) {
  const navigation = useNavigation();
  const now = useNow();
  const { skip } = useDeliveryActions(delivery);
  const open = isOpen(delivery, now);
  return (
    <DeliveryLine
      delivery={delivery}
      title={`${relativeDate(delivery.date, dateOf(now))}, ${timeRange(delivery.slot)}`}
      note={open && `Skip by ${cutoffInWords(delivery.cutoffAt, now)}`}
      onPress={() => navigation.navigate('Order', { deliveryId: delivery.id })}
      action={
        open && (
          <Button
            compact
            needsConnection
            kind="soft"
            label="Skip"
            aria-label={`Skip ${BOWL_NAMES[delivery.type].one} on ${shortDate(delivery.date)}`}
            {...skip}
          />
        )
      }
    />
  );
}
