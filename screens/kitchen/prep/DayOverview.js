import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { isOverdue } from '#domain/statusPath';
import { counted } from '#domain/wording';
import Chip from '../../../components/Chip';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import { GUTTER } from '../../../utils/theme';
import CountTable from './CountTable';
import { FILTERS } from './usePrepView';

/** The head of the prep list: the counts, which also pick a slot, and the status filters. */
export default function DayOverview({ view, now }) {
  const { setParams } = useNavigation();
  const { date, day, slotId, inSlot, filter } = view;
  const overdue = inSlot.filter((order) => isOverdue(order, now)).length;
  const chips = FILTERS.map((one) => ({ ...one, count: inSlot.filter(one.fits).length })).filter(
    ({ value, count }) => count > 0 || value === filter.value,
  );

  return (
    <Stack>
      {overdue > 0 && (
        <Notice
          tone="warning"
          title={`${counted(overdue, 'drop')} never ended`}
          message="Open each to say what happened, or tick several at once."
        />
      )}
      <CountTable
        date={date}
        orders={day.data}
        now={now}
        slotId={slotId}
        onChoose={(chosen) => setParams({ slotId: chosen })}
      />
      <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
        <Row role="radiogroup" aria-label="Show" gap={8} style={styles.chips}>
          {chips.map(({ value, label, count }) => (
            <Chip
              key={value}
              role="radio"
              label={`${label} · ${count}`}
              chosen={value === filter.value}
              onPress={() => setParams({ show: value })}
            />
          ))}
        </Row>
      </ScrollView>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // The strip runs to the screen's edges, with room inside for the chosen chip's glow.
  strip: { marginHorizontal: -GUTTER, marginTop: -8, marginBottom: -14 },
  chips: { paddingHorizontal: GUTTER, paddingTop: 10, paddingBottom: 16 },
});
