import { useState } from 'react';
import { clockTime } from '#domain/wording';
import Button from '../../../components/Button';
import ChipGroup from '../../../components/ChipGroup';
import Section from '../../../components/Section';
import Sheet from '../../../components/Sheet';
import { getFontScale } from '../../../utils/fontScale';

const FIRST_HOUR = 4;
const HOURS = Array.from({ length: 24 - FIRST_HOUR }, (_, i) =>
  String(FIRST_HOUR + i).padStart(2, '0'),
);
const MINUTES = ['00', '15', '30', '45'];

export default function TimeSheet({ title, value, onChange, onClose }) {
  const [[hour, minute], setTime] = useState(value.split(':'));
  // Four columns, or two when large text would wrap a label.
  const cellStyle = { flexBasis: getFontScale() > 1.3 ? '42%' : '21%' };
  const cells = (values, labelOf) =>
    values.map((one) => ({ value: one, label: labelOf(one), style: cellStyle }));

  function pick() {
    onChange(`${hour}:${minute}`);
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={`Set ${clockTime(`${hour}:${minute}`)}`} onPress={pick} />}
    >
      <ChipGroup
        fill
        label="Hour"
        options={cells(HOURS, (one) => clockTime(`${one}:00`))}
        value={hour}
        onChange={(picked) => setTime([picked, minute])}
      />
      <Section title="Minutes">
        <ChipGroup
          fill
          label="Minutes"
          options={cells(MINUTES, (one) => `:${one}`)}
          value={minute}
          onChange={(picked) => setTime([hour, picked])}
        />
      </Section>
    </Sheet>
  );
}
