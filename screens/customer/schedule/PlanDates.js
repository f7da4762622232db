import { View } from 'react-native';
import { weekdayAndDay } from '#domain/wording';
import Row from '../../../components/Row';
import { PLACE_PROBLEMS } from '../../../components/SlotChips';
import Text from '../../../components/Text';
import { themedStyles } from '../../../context/ThemeContext';
import { RADIUS } from '../../../utils/theme';

/** A pill for each booked date, and a dashed one for each that is full or closed. */
export default function PlanDates({ type, upcoming, unbooked }) {
  const styles = useStyles();
  const dates = [...upcoming, ...unbooked.filter(({ reason }) => reason in PLACE_PROBLEMS)].sort(
    (a, b) => a.date.localeCompare(b.date),
  );
  if (!dates.length) return null;
  return (
    <Row role="list" aria-label="Dates" gap={4} wrap>
      {dates.map(({ date, qty, reason }) => (
        <View key={date} role="listitem" style={[styles.pill, reason && styles.leftOut]}>
          <Text type="tag" color={reason ? 'soft' : type} align="center">
            {weekdayAndDay(date)}
            {qty > 1 && ` × ${qty}`}
            {reason && ` · ${PLACE_PROBLEMS[reason]}`}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  pill: {
    minWidth: 42,
    paddingHorizontal: 4,
    paddingVertical: 4,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  leftOut: { borderStyle: 'dashed', borderColor: colors.hint, backgroundColor: 'transparent' },
}));
