import { StyleSheet } from 'react-native';
import { holdsPlace } from '#domain/booking/book';
import { dishNameOf } from '#domain/bowls';
import { nutritionLine } from '#domain/menu/nutrition';
import { isOpen, isUnfinished } from '#domain/statuses';
import { counted } from '#domain/wording';
import { useNow } from '../hooks/useNow';
import { GUTTER } from '../utils/theme';
import Badge from './Badge';
import BowlBanner from './BowlBanner';
import Card from './Card';
import ClashBadge from './ClashBadge';
import DeliveryActions from './DeliveryActions';
import Row from './Row';
import Stack from './Stack';
import StatusBadge from './StatusBadge';
import Text from './Text';

const LONG_NAME = 24;

/**
 * One delivery, large, with what can still be done about it. `children` go under the dish's name,
 * `track` over the actions, and the other props to the banner.
 */
export default function DeliveryHero({ delivery, track, testID, children, ...banner }) {
  const { type, status, dish, qty, isExtra } = delivery;
  const now = useNow();
  const name = dishNameOf(delivery);
  return (
    <Card flush testID={testID}>
      <BowlBanner type={type} photoUrl={dish?.photoUrl} faded={!holdsPlace(delivery)} {...banner}>
        <Row gap={4} wrap style={styles.across}>
          <StatusBadge raised status={status} />
          {(isExtra || qty > 1) && (
            <Badge raised tone="neutral" label={counted(qty, isExtra ? 'extra bowl' : 'bowl')} />
          )}
        </Row>
        <Text
          type="title"
          maxFontSizeMultiplier={1.4}
          style={name.length > LONG_NAME ? styles.longName : styles.name}
        >
          {name}
        </Text>
        {children}
        <Text type="small" color="soft">
          {dish ? nutritionLine(dish) : 'Our dish of the day'}
        </Text>
      </BowlBanner>
      {(isUnfinished(delivery) || isOpen(delivery, now)) && (
        <Stack gap={10} align="flex-start" style={styles.foot}>
          {track}
          <ClashBadge dish={dish} />
          <DeliveryActions key={delivery.id} delivery={delivery} style={styles.across} />
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  across: { alignSelf: 'stretch' },
  name: { fontSize: 22, lineHeight: 27 },
  longName: { fontSize: 18, lineHeight: 23 },
  foot: { paddingLeft: GUTTER, paddingRight: 12, paddingVertical: 11 },
});
