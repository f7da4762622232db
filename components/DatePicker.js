import { useState } from 'react';
import { View } from 'react-native';
import { addDays, DELIVERY_WEEKDAYS, mondayOf } from '#domain/calendar';
import { monthAndYear, shortDate, weekdayShort } from '#domain/wording';
import { themedStyles } from '../context/ThemeContext';
import { useToday } from '../hooks/useNow';
import { RADIUS, TOUCH } from '../utils/theme';
import PeriodStepper from './PeriodStepper';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';
import Touchable from './Touchable';

const firstOfMonth = (date) => `${date.slice(0, 8)}01`;

const weeksOfMonth = (first, weekdays) =>
  [0, 1, 2, 3, 4, 5]
    .map((week) => weekdays.map((weekday) => addDays(mondayOf(first), week * 7 + weekday - 1)))
    .filter((week) => week.some((date) => firstOfMonth(date) === first));

/**
 * A month of Mondays to Saturdays, or `withSundays`. Dates from `min` to `max` can be picked unless
 * `whyNot(date)` gives a word ("Closed"). Those from `rangeFrom` up to `value` are tinted.
 */
export default function DatePicker({ value, onChange, min, max, whyNot, rangeFrom, withSundays }) {
  const styles = useStyles();
  const today = useToday();
  const [month, setMonth] = useState(firstOfMonth(value ?? min ?? today));
  const weekdays = withSundays ? [0, ...DELIVERY_WEEKDAYS] : DELIVERY_WEEKDAYS;
  const nextMonth = firstOfMonth(addDays(month, 31));

  function renderDay(date) {
    if (firstOfMonth(date) !== month) return <View key={date} style={styles.day} />;
    const outOfRange = date < min || date > max;
    const reason = outOfRange ? null : whyNot?.(date);
    const off = outOfRange || Boolean(reason);
    const chosen = date === value;
    const caption = reason || (date === today ? 'Today' : null);
    return (
      <Touchable
        key={date}
        haptic
        role="radio"
        aria-checked={chosen}
        aria-label={[shortDate(date), reason].filter(Boolean).join(', ')}
        disabled={off}
        onPress={() => onChange(date)}
        style={[
          styles.day,
          outOfRange ? styles.off : styles.free,
          reason && styles.blocked,
          (date === rangeFrom || (date > rangeFrom && date < value)) && styles.inRange,
          chosen && styles.chosen,
        ]}
      >
        <Text type="heading" color={chosen ? 'onAction' : 'ink'} maxFontSizeMultiplier={1.4}>
          {Number(date.slice(8))}
        </Text>
        {caption && (
          <Text
            type="tag"
            color={chosen ? 'onAction' : 'soft'}
            maxFontSizeMultiplier={1}
            style={styles.caption}
          >
            {caption}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <Stack gap={4}>
      <PeriodStepper
        title={monthAndYear(month)}
        back={{
          label: 'Previous month',
          disabled: month <= min,
          onPress: () => setMonth(firstOfMonth(addDays(month, -1))),
        }}
        forward={{
          label: 'Next month',
          disabled: nextMonth > max,
          onPress: () => setMonth(nextMonth),
        }}
        style={styles.monthBar}
      />
      <Row gap={4} aria-hidden>
        {weekdays.map((weekday) => (
          <Text
            key={weekday}
            type="tag"
            color="soft"
            align="center"
            maxFontSizeMultiplier={1.4}
            grow
          >
            {weekdayShort(weekday)}
          </Text>
        ))}
      </Row>
      {weeksOfMonth(month, weekdays).map((week) => (
        <Row key={week[0]} gap={4}>
          {week.map(renderDay)}
        </Row>
      ))}
    </Stack>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  monthBar: { marginBottom: 6 },
  day: {
    flex: 1,
    minHeight: TOUCH + 2,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
    alignItems: 'center',
    justifyContent: 'center',
  },
  free: { backgroundColor: colors.card, borderColor: colors.line },
  off: { opacity: 0.45 },
  blocked: {
    backgroundColor: 'transparent',
    borderColor: colors.hint,
    borderStyle: 'dashed',
    opacity: 0.75,
  },
  inRange: { backgroundColor: colors.fruitTint, borderColor: colors.fruitTint },
  chosen: { backgroundColor: colors.action, borderColor: colors.action, boxShadow: shadows.glow },
  caption: { fontSize: 10, lineHeight: 12, marginTop: -2 },
}));
