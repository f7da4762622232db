import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { comingDates, dateProblem } from '#domain/booking/suggestions';
import { dateOf, datesFrom } from '#domain/calendar';
import { namedDate, shortDate, weekdayAndDay } from '#domain/wording';
import Chip from '../../../components/Chip';
import DateSheet from '../../../components/DateSheet';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import Section from '../../../components/Section';
import { PLACE_PROBLEMS } from '../../../components/SlotChips';

const SHOWN = 5;

/** The next few free days at one tap, and a calendar for the rest. */
export default function DayStrip({ world, value, onChange }) {
  const [open, setOpen] = useState(false);
  const firstFree = (dates) => dates.filter((date) => !dateProblem(world, date)).slice(0, SHOWN);
  const coming = comingDates(world);
  const soonest = firstFree(coming);
  const dates = value > soonest.at(-1) ? firstFree(datesFrom(value, 2 * SHOWN)) : soonest;

  return (
    <Section title="Day" aside={namedDate(value, dateOf(world.now))}>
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
              onPress={() => onChange(date)}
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
          min={coming[0]}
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
