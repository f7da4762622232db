import { timeRange } from '#domain/wording';
import ChipGroup from './ChipGroup';
import Section from './Section';

export const PLACE_PROBLEMS = { full: 'Full', closed: 'Closed', 'too-late': 'Too late' };

/** The slots on offer. One for which `problemWith(slot)` gives a place problem is greyed out. */
export default function SlotChips({ slots, problemWith, value, onChange }) {
  const options = slots
    .filter(({ active }) => active)
    .map((slot) => {
      const why = PLACE_PROBLEMS[problemWith(slot)];
      const parts = [timeRange(slot), why].filter(Boolean);
      return {
        value: slot.id,
        label: parts.join('\n'),
        'aria-label': parts.join(' · '),
        disabled: Boolean(why),
      };
    });
  return (
    <Section title="Time slot">
      <ChipGroup fill label="Time slot" options={options} value={value} onChange={onChange} />
    </Section>
  );
}
