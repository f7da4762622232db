import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { addressInWords } from '#domain/accounts/address';
import { holdsPlace } from '#domain/booking/book';
import { bowlsInWords } from '#domain/booking/planWords';
import { cancelReasonInWords, creditFateInWords } from '#domain/booking/words';
import { dishNameOf } from '#domain/bowls';
import { dateOf } from '#domain/calendar';
import { isOpen, isUnfinished, STATUS_NAMES } from '#domain/statuses';
import { namedDate, timeRange } from '#domain/wording';
import { useTheme } from '../context/ThemeContext';
import { useNow } from '../hooks/useNow';
import Badge from './Badge';
import BowlPicture from './BowlPicture';
import Card from './Card';
import CardStrip from './CardStrip';
import ClashBadge from './ClashBadge';
import DeliveryActions from './DeliveryActions';
import Divider from './Divider';
import Icon from './Icon';
import Row from './Row';
import Stack from './Stack';
import { STATUS_LOOKS } from './StatusBadge';
import Text from './Text';
import Touchable from './Touchable';

const endingOf = (delivery) =>
  [delivery.status === 'cancelled' && cancelReasonInWords(delivery), creditFateInWords(delivery)]
    .filter(Boolean)
    .join('. ');

/** One of the customer's deliveries in any status, with what can still be done about it. */
export default function DeliveryCard({ delivery }) {
  const { id, type, date, status, dish, qty } = delivery;
  const navigation = useNavigation();
  const now = useNow();
  const { tone, icon } = STATUS_LOOKS[status];
  const stripTone = status === 'scheduled' ? type : tone;
  const { ink } = useTheme().tones[stripTone];
  const hasActions = isUnfinished(delivery) || isOpen(delivery, now);
  const ending = endingOf(delivery);

  return (
    <Card flush testID="delivery-card">
      <Touchable onPress={() => navigation.navigate('Order', { deliveryId: id })}>
        <CardStrip tone={stripTone}>
          <Text type="label">{namedDate(date, dateOf(now))}</Text>
          <Row gap={5}>
            <Icon name={icon} size={15} color={ink} />
            <Text type="tag" color={ink}>
              {STATUS_NAMES[status]}
            </Text>
          </Row>
        </CardStrip>
        <Row gap={12} style={styles.part}>
          <BowlPicture
            type={type}
            photoUrl={dish?.photoUrl}
            size={64}
            style={!holdsPlace(delivery) && styles.faded}
          />
          <Stack gap={2} align="flex-start" grow>
            <Row gap={6} wrap style={styles.name}>
              <Text type="heading">{dishNameOf(delivery)}</Text>
              {delivery.isExtra && <Badge label="Extra" />}
              {!delivery.isExtra && delivery.changedByHand && <Badge label="Changed" />}
            </Row>
            <Text type="smallStrong">
              {timeRange(delivery.slot)} · {bowlsInWords(qty, type)}
            </Text>
            <Text type="small" color="soft" numberOfLines={2}>
              {addressInWords(delivery.address)}
            </Text>
            {isUnfinished(delivery) && <ClashBadge dish={dish} />}
          </Stack>
          <Icon name="chevron-forward" size={16} />
        </Row>
      </Touchable>
      {(hasActions || Boolean(ending)) && <Divider />}
      {hasActions && <DeliveryActions key={id} delivery={delivery} style={styles.part} />}
      {!hasActions && Boolean(ending) && (
        <Text type="small" color="soft" style={styles.part}>
          {ending}.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  part: { paddingHorizontal: 14, paddingVertical: 10 },
  name: { alignSelf: 'stretch' },
  faded: { opacity: 0.4 },
});
