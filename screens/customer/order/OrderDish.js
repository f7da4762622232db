import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { holdsPlace } from '#domain/booking/book';
import { bowlsInWords } from '#domain/booking/planWords';
import { dishNameOf } from '#domain/bowls';
import { nutritionLine } from '#domain/nutrition';
import { isOpen, isUnfinished } from '#domain/statuses';
import BowlBanner from '../../../components/BowlBanner';
import Card from '../../../components/Card';
import ClashBadge from '../../../components/ClashBadge';
import DeliveryActions from '../../../components/DeliveryActions';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import StatusBadge from '../../../components/StatusBadge';
import Text from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';
import { GUTTER } from '../../../utils/theme';

export default function OrderDish({ delivery }) {
  const { type, status, dish, menuItemId, qty, isExtra } = delivery;
  const navigation = useNavigation();
  const now = useNow();
  return (
    <Card flush>
      <BowlBanner
        type={type}
        photoUrl={dish?.photoUrl}
        faded={!holdsPlace(delivery)}
        onPress={dish ? () => navigation.navigate('Dish', { itemId: menuItemId }) : undefined}
      >
        <StatusBadge raised status={status} />
        <Text type="title">{dishNameOf(delivery)}</Text>
        <Stack gap={2}>
          <Text type="strong">
            {bowlsInWords(qty, type)}
            {isExtra && ' · extra'}
          </Text>
          <Text type="small" color="soft">
            {dish ? nutritionLine(dish) : "The day's menu isn't out yet"}
          </Text>
        </Stack>
        {isUnfinished(delivery) && <ClashBadge dish={dish} />}
        {dish && (
          <Row gap={2}>
            <Text type="label" color={type}>
              What&apos;s inside
            </Text>
            <Icon name="chevron-forward" size={14} color={type} />
          </Row>
        )}
      </BowlBanner>
      {(isUnfinished(delivery) || isOpen(delivery, now)) && (
        <DeliveryActions delivery={delivery} style={styles.actions} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: GUTTER, paddingVertical: 10 },
});
