import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { getClosedMessage } from '#domain/catalog/closedDays';
import { countOf, dishesOf } from '#domain/fulfilment/prep';
import { counted } from '#domain/wording';
import Badge from '../../../components/Badge';
import BowlBanner from '../../../components/BowlBanner';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { useClosedDays } from '../../../hooks/useSlots';
import { GUTTER } from '../../../utils/theme';

export default function TodayCard({ date, orders }) {
  const navigation = useNavigation();
  const closedDays = useClosedDays().data;
  const dishes = dishesOf(orders);
  const { bowls, drops } = countOf(orders);
  const delivered = orders.filter(({ status }) => status === 'delivered').length;

  return (
    <Card flush>
      <BowlBanner type={dishes[0]?.type ?? 'salad'} photoUrl={dishes[0]?.photoUrl} faded={!drops}>
        <Badge raised tone="good" label="Today" />
        <Text type="display" maxFontSizeMultiplier={1.4}>
          {drops ? counted(bowls, 'bowl') : 'No bowls'}
        </Text>
        {dishes.map((dish) => (
          <Text key={dish.id} type="small">
            <Text type="heading" color={dish.type}>
              {dish.bowls}
            </Text>{' '}
            {dish.name}
          </Text>
        ))}
        {!drops && (
          <Text type="small">
            {getClosedMessage(date, closedDays) ?? 'Nothing is booked for today.'}
          </Text>
        )}
      </BowlBanner>
      {drops > 0 && (
        <Row justify="space-between" wrap style={styles.foot}>
          <Stack gap={0}>
            <Text type="small" color="soft">
              Delivered
            </Text>
            <Text type="smallStrong">
              {delivered} of {counted(drops, 'drop')}
            </Text>
          </Stack>
          <Button
            compact
            kind="soft"
            label="Open prep list"
            onPress={() => navigation.navigate('PrepList', {})}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  foot: { paddingHorizontal: GUTTER, paddingVertical: 10 },
});
