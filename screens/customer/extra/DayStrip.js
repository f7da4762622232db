import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { WINDOW_DAYS } from '#domain/booking/planner';
import { comingDates, dateProblem } from '#domain/booking/suggestions';
import { dateOf, datesFrom } from '#domain/calendar';
import { namedDate, shortDate, weekdayAndDay } from '#domain/wording';
import Chip from '../../../components/Chip';
import DateSheet from '../../../components/DateSheet';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import Section from '../../../components/Section';
import { PLACE_PROBLEMS } from '../../../components/SlotChips';
import { getFontScale } from '../../../utils/fontScale';

const CHIP_COUNT = getFontScale() > 1.4 ? 3 : 5;

const listFreeDates = (world, firstDate) =>
  datesFrom(firstDate, WINDOW_DAYS)
    .filter((date) => !dateProblem(world, date))
    .slice(0, CHIP_COUNT);

/** The next few free days at one tap, and a calendar for the rest. */
export default function DayStrip({ world, value, onChange }) {
  const [open, setOpen] = useState(false);
  const [lastTap, setLastTap] = useState(null);
  const today = dateOf(world.now);
  const defaultFirstDate = value > listFreeDates(world, today).at(-1) ? value : today;
  // The strip keeps its `firstDate` after a tap, so that the tapped chip keeps its position.
  const firstDate = lastTap?.date === value ? lastTap.firstDate : defaultFirstDate;
  const dates = listFreeDates(world, firstDate);

  function selectChip(date) {
    setLastTap({ date, firstDate });
    onChange(date);
  }

  return (
    <Section title="Day" aside={namedDate(value, today)}>
      <Row gap={4}>
        <Row role="radiogroup" aria-label="Day" gap={5} align="stretch" grow>
          {dates.map((date) => (
            <Chip
              key={date}
              square
              role="radio"
              label={weekdayAndDay(date).replace(' ', '\n')}
              aria-label={shortDate(date)}
              chosen={date === value}
              onPress={() => selectChip(date)}
              style={styles.day}
            />
          ))}
        </Row>
        <IconButton
          tinted
          icon="calendar-outline"
          label="Another day"
          color="link"
          onPress={() => setOpen(true)}
        />
      </Row>
      {open && (
        <DateSheet
          title="Pick a day"
          value={value}
          min={comingDates(world)[0]}
          whyNot={(date) => PLACE_PROBLEMS[dateProblem(world, date)]}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  day: { flexBasis: 0, paddingVertical: 7 },
});
