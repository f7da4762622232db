import { StyleSheet } from 'react-native';
import { DELIVERY_WEEKDAYS } from '#domain/calendar';
import { counted, weekdayName, weekdayShort } from '#domain/wording';
import Chip from '../../../components/Chip';
import FieldError from '../../../components/FieldError';
import Row from '../../../components/Row';
import Section from '../../../components/Section';

export default function DayToggles({ value: days, qty, onChange }) {
  const toggle = (tapped) =>
    onChange(DELIVERY_WEEKDAYS.filter((day) => days.includes(day) !== (day === tapped)));
  return (
    <Section title="Days" aside={days.length > 0 && `${counted(days.length * qty, 'bowl')} a week`}>
      <Row role="group" aria-label="Days" gap={0} wrap style={styles.week}>
        {DELIVERY_WEEKDAYS.map((day) => (
          <Chip
            key={day}
            square
            label={weekdayShort(day)}
            aria-label={weekdayName(day)}
            chosen={days.includes(day)}
            onPress={() => toggle(day)}
            style={styles.day}
          />
        ))}
      </Row>
      <FieldError message={!days.length && 'Pick at least one day'} />
    </Section>
  );
}

const styles = StyleSheet.create({
  week: { justifyContent: 'space-between', rowGap: 6 },
  day: { flexGrow: 0, minWidth: '15.3%' },
});
