import { timeRange } from '#domain/wording';
import ChipGroup from './ChipGroup';
import Section from './Section';

export const PLACE_PROBLEMS = { full: 'Full', closed: 'Closed', 'too-late': 'Too late' };

/** The slots on offer. One for which `problemWith(slot)` gives a place problem is greyed out. */
export default function SlotChips({ slots, problemWith, aside, value, onChange }) {
  const options = slots
    .filter(({ active }) => active)
    .map((slot) => {
      const problem = PLACE_PROBLEMS[problemWith(slot)];
      const label = problem ?? slot.label;
      return {
        value: slot.id,
        label,
        detail: timeRange(slot),
        'aria-label': `${timeRange(slot)} · ${label}`,
        disabled: Boolean(problem),
      };
    });
  return (
    <Section title="Time slot" aside={aside}>
      <ChipGroup fill label="Time slot" options={options} value={value} onChange={onChange} />
    </Section>
  );
}
