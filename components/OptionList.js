import Icon from './Icon';
import ListCard from './ListCard';
import ListRow from './ListRow';

/** One choice among `options`, each `{ value }` plus the props of a ListRow. */
export default function OptionList({ label, options, value, onChange }) {
  return (
    <ListCard role="radiogroup" aria-label={label}>
      {options.map(({ value: option, ...row }) => {
        const chosen = option === value;
        return (
          <ListRow
            key={option}
            haptic
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option)}
            {...row}
          >
            <Icon
              name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              color={chosen ? 'action' : 'hint'}
            />
          </ListRow>
        );
      })}
    </ListCard>
  );
}
