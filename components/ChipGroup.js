import Chip from './Chip';
import Row from './Row';

/** One choice among `options`, each `{ value, label, icon?, disabled? }`. `fill` spans the row. */
export default function ChipGroup({ label, options, value, onChange, fill }) {
  return (
    <Row role="radiogroup" aria-label={label} gap={8} wrap>
      {options.map(({ value: option, ...chip }) => (
        <Chip
          key={option}
          role="radio"
          fill={fill}
          chosen={option === value}
          onPress={() => onChange(option)}
          {...chip}
        />
      ))}
    </Row>
  );
}
