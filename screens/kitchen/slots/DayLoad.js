import { View } from 'react-native';
import { shortDate, weekdayAndDay } from '#domain/wording';
import Meter from '../../../components/Meter';
import Text from '../../../components/Text';
import { themedStyles } from '../../../context/ThemeContext';
import { getFontScale } from '../../../utils/fontScale';

const FITTED = { align: 'center', fitToLine: true };

export default function DayLoad({ date, count, closed, capacity }) {
  const styles = useStyles();
  const full = !closed && count >= capacity;
  const word = closed ? 'Closed' : full && 'Full';
  const small = { type: 'tag', color: full ? 'warning' : 'soft', style: styles.small, ...FITTED };
  return (
    <View
      accessible
      role="img"
      aria-label={[shortDate(date), `${count} of ${capacity}`, word].filter(Boolean).join(', ')}
      style={[styles.day, full && styles.full, closed && styles.closed]}
    >
      <Text {...small}>{weekdayAndDay(date)}</Text>
      <Text type="heading" color={count > 0 && !word ? 'ink' : small.color} {...FITTED}>
        {closed ? '–' : count}
      </Text>
      {word ? (
        <Text {...small}>{word}</Text>
      ) : (
        <Meter share={count / capacity} color="salad" height={6} style={styles.meter} />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  day: {
    // Six days to a row, or three at a large font scale.
    flexBasis: getFontScale() > 1.15 ? '30%' : '15%',
    flexGrow: 1,
    paddingTop: 5,
    paddingBottom: 3,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.line,
  },
  full: { backgroundColor: colors.warningTint, borderColor: colors.warningTint },
  closed: { backgroundColor: colors.tint, borderColor: colors.tint },
  small: { fontSize: 10.5, lineHeight: 14 },
  meter: { marginVertical: 4, marginHorizontal: 6 },
}));
