import { StyleSheet } from 'react-native';
import { DELIVERY_WEEKDAYS } from '#domain/calendar';
import { counted, weekdayName, weekdayShort } from '#domain/wording';
import Button from '../../../components/Button';
import Chip from '../../../components/Chip';
import Row from '../../../components/Row';
import Section from '../../../components/Section';
import { getFontScale } from '../../../utils/fontScale';
import { TOUCH, TYPE } from '../../../utils/theme';

const PRESETS = { 'Mon/Wed/Fri': [1, 3, 5], 'Every weekday': [1, 2, 3, 4, 5] };

export default function DayToggles({ value: days, qty, onChange }) {
  const toggle = (tapped) =>
    onChange(DELIVERY_WEEKDAYS.filter((day) => days.includes(day) !== (day === tapped)));
  const presets = (
    <Row gap={0} wrap style={styles.presets}>
      {Object.entries(PRESETS).map(([label, preset]) => (
        <Button key={label} compact kind="quiet" label={label} onPress={() => onChange(preset)} />
      ))}
    </Row>
  );

  return (
    <Section
      title="Days"
      aside={days.length ? `${counted(days.length * qty, 'bowl')} a week` : presets}
    >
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
    </Section>
  );
}

const styles = StyleSheet.create({
  // They take a heading's height, so the days stay under the finger when the presets go.
  presets: {
    flexShrink: 1,
    marginVertical: (TYPE.heading.lineHeight - TOUCH) / 2,
    marginRight: -8,
  },
  week: { justifyContent: 'space-between', marginVertical: -3 },
  day: {
    flexGrow: 0,
    marginVertical: 3,
    minWidth: getFontScale() > 1.4 ? '32%' : '15.3%',
  },
});
