import { View } from 'react-native';
import { DELIVERY_WEEKDAYS, weekdayOf } from '#domain/calendar';
import { dayAndMonth, shortDate, weekdayShort } from '#domain/wording';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { themedStyles } from '../../../context/ThemeContext';

const WEEK = DELIVERY_WEEKDAYS.length;
const FITTED = { align: 'center', numberOfLines: 1, adjustsFontSizeToFit: true };

/** Two weeks of days, each filled from the bottom by its share of `capacity`. */
export default function LoadGrid({ loads, capacity }) {
  const styles = useStyles();
  const weeks = [loads.slice(0, WEEK), loads.slice(WEEK)];

  function renderDay({ date, count, closed }) {
    const full = count >= capacity;
    const spoken = closed ? 'closed' : `${count} of ${capacity}${full ? ', full' : ''}`;
    const level = { height: `${Math.min(100, (100 * count) / capacity)}%` };
    return (
      <View
        key={date}
        accessible
        role="img"
        aria-label={`${shortDate(date)}: ${spoken}`}
        style={[styles.day, full && styles.full, closed && styles.closed]}
      >
        {count > 0 && !full && <View style={[styles.level, level]} />}
        <Text type="tag" color={full ? 'warning' : 'soft'} style={styles.date} {...FITTED}>
          {closed ? 'Closed' : dayAndMonth(date)}
        </Text>
        <Text type="heading" color={full ? 'warning' : count ? 'ink' : 'soft'} {...FITTED}>
          {closed ? '–' : count}
        </Text>
        {full && (
          <Text type="tag" color="warning" style={styles.date} {...FITTED}>
            Full
          </Text>
        )}
      </View>
    );
  }

  return (
    <Stack gap={4}>
      <Row gap={4} aria-hidden>
        {weeks[0].map(({ date }) => (
          <Text key={date} type="tag" color="soft" grow {...FITTED}>
            {weekdayShort(weekdayOf(date))}
          </Text>
        ))}
      </Row>
      {weeks.map((week) => (
        <Row key={week[0].date} gap={4} align="stretch">
          {week.map(renderDay)}
        </Row>
      ))}
    </Stack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  day: {
    flex: 1,
    paddingVertical: 6,
    overflow: 'hidden',
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.line,
  },
  full: { backgroundColor: colors.warningTint, borderColor: colors.warningTint },
  closed: { borderStyle: 'dashed', borderColor: colors.hint },
  level: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    minHeight: 4,
    backgroundColor: `${colors.salad}38`,
  },
  date: { fontSize: 11, lineHeight: 14 },
}));
