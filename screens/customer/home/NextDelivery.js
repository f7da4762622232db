import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { dishNameOf } from '#domain/bowls';
import { nutritionLine } from '#domain/nutrition';
import { counted, relativeDate, timeRange } from '#domain/wording';
import BowlBanner from '../../../components/BowlBanner';
import Card from '../../../components/Card';
import ClashBadge from '../../../components/ClashBadge';
import DeliveryActions from '../../../components/DeliveryActions';
import Stack from '../../../components/Stack';
import StatusBadge from '../../../components/StatusBadge';
import Text from '../../../components/Text';
import { useToday } from '../../../hooks/useNow';
import { GUTTER } from '../../../utils/theme';
import ProgressTrack from './ProgressTrack';

export default function NextDelivery({ delivery }) {
  const { id, type, status, dish, date, slot, qty } = delivery;
  const navigation = useNavigation();
  const today = useToday();
  return (
    <Card flush testID="next-delivery">
      <BowlBanner
        type={type}
        photoUrl={dish?.photoUrl}
        accessibilityHint="Tracks your next delivery"
        onPress={() => navigation.navigate('Order', { deliveryId: id })}
      >
        <StatusBadge raised status={status} />
        <Text type="title" numberOfLines={3} style={styles.dish}>
          {dishNameOf(delivery)}
        </Text>
        <Stack gap={0}>
          <Text type="strong">
            {relativeDate(date, today)} · {counted(qty, 'bowl').replace(' ', '\u00a0')}
          </Text>
          <Text>{timeRange(slot)}</Text>
        </Stack>
        <Text type="small" color="soft">
          {dish ? nutritionLine(dish) : "The day's menu isn't out yet"}
        </Text>
        <ClashBadge dish={dish} />
      </BowlBanner>
      {status !== 'scheduled' && <ProgressTrack delivery={delivery} />}
      <DeliveryActions delivery={delivery} style={styles.actions} />
    </Card>
  );
}

const styles = StyleSheet.create({
  dish: { fontSize: 22, lineHeight: 27 },
  actions: { paddingLeft: GUTTER, paddingRight: 12, paddingVertical: 10 },
});
