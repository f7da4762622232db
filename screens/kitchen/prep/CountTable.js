import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { weekdayOf } from '#domain/calendar';
import { countOf, dishesOf, isFinal, slotsOf } from '#domain/fulfilment/prep';
import { counted, dayAndMonth, timeRange, weekdayName } from '#domain/wording';
import BowlPicture from '../../../components/BowlPicture';
import Card from '../../../components/Card';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import CountRow, { NAME_COLUMN } from './CountRow';
import DishCell from './DishCell';

/** Bowls by dish and slot. Choosing a row narrows the list under it to that slot. */
export default function CountTable({ date, orders, now, slotId, onChoose }) {
  const [dishes, slots] = useMemo(() => [dishesOf(orders), slotsOf(orders)], [orders]);
  const { bowls, drops } = countOf(orders);

  return (
    <Card flush>
      <Row gap={0} align="stretch">
        <Stack gap={0} style={[NAME_COLUMN, styles.corner]}>
          <Text type="smallStrong" color="soft">
            {weekdayName(weekdayOf(date))} {dayAndMonth(date)}
          </Text>
          <Text type="title">{counted(bowls, 'bowl')}</Text>
        </Stack>
        {dishes.map(({ id, type, name, photoUrl }) => (
          <DishCell key={id} type={type} style={styles.dish}>
            <BowlPicture type={type} photoUrl={photoUrl} size={dishes.length > 2 ? 36 : 64} />
            <Text type="tag" align="center" numberOfLines={3} maxFontSizeMultiplier={1.3}>
              {name}
            </Text>
          </DishCell>
        ))}
      </Row>
      <Stack gap={0} role="radiogroup" aria-label="Time slot">
        {slots.map((slot) => (
          <CountRow
            key={slot.id}
            title={slot.label}
            detail={timeRange(slot)}
            isFinal={isFinal(slot, now)}
            dishes={dishes.map((dish) => ({ ...dish, bowls: dish.bySlot[slot.id] ?? 0 }))}
            chosen={slot.id === slotId}
            onPress={() => onChoose(slot.id)}
          />
        ))}
        <CountRow
          title="All day"
          detail={counted(drops, 'drop')}
          isFinal={slots.every((slot) => isFinal(slot, now))}
          dishes={dishes}
          chosen={!slotId}
          onPress={() => onChoose(undefined)}
        />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  corner: { justifyContent: 'center', paddingLeft: 16 },
  dish: { justifyContent: 'flex-start', paddingTop: 10, paddingBottom: 8 },
});
