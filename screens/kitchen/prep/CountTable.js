import { useMemo } from 'react';
import { countOf, dishesOf, isFinal, slotsOf } from '#domain/fulfilment/prep';
import { counted, timeRange } from '#domain/wording';
import Card from '../../../components/Card';
import Stack from '../../../components/Stack';
import { MAX_FONT_SCALE } from '../../../utils/fontScale';
import CountRow from './CountRow';
import DishHeader from './DishHeader';

const WIDE_COLUMN = { width: '22%', pictureSize: 52, maxFontScale: MAX_FONT_SCALE };
// A day has more than two dishes when its menu changed after preparation started.
const NARROW_COLUMN = { width: '14%', pictureSize: 36, maxFontScale: 1.2 };

/** Bowls by dish and slot. Choosing a row narrows the list under it to that slot. */
export default function CountTable({ orders, now, slotId, onChoose }) {
  const [dishes, slots] = useMemo(() => [dishesOf(orders), slotsOf(orders)], [orders]);
  const { width, pictureSize, maxFontScale } = dishes.length > 2 ? NARROW_COLUMN : WIDE_COLUMN;
  const columns = dishes.map((dish) => ({ ...dish, width, maxFontScale }));

  return (
    <Card flush>
      {columns
        .map((column, index) => (
          <DishHeader
            key={column.id}
            column={column}
            columnsToRight={columns.slice(index + 1)}
            pictureSize={pictureSize}
          />
        ))
        .reverse()}
      <Stack gap={0} role="radiogroup" aria-label="Time slot">
        {slots.map((slot) => (
          <CountRow
            key={slot.id}
            title={slot.label}
            detail={timeRange(slot)}
            isFinal={isFinal(slot, now)}
            columns={columns.map((column) => ({ ...column, bowls: column.bySlot[slot.id] ?? 0 }))}
            chosen={slot.id === slotId}
            onPress={() => onChoose(slot.id)}
          />
        ))}
        <CountRow
          title="All day"
          detail={counted(countOf(orders).drops, 'drop')}
          isFinal={slots.every((slot) => isFinal(slot, now))}
          columns={columns}
          chosen={!slotId}
          onPress={() => onChoose(undefined)}
        />
      </Stack>
    </Card>
  );
}
