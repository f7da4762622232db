import IconButton from '../../../components/IconButton';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import { useOnline } from '../../../hooks/useOnline';

/** Each of `areas` with a button, named by `verb`, that calls `onPress([pincode])`. */
export default function AreaList({ areas, tone, verb, icon, color, onPress, ...heading }) {
  const online = useOnline();
  if (!areas.length) return null;
  return (
    <Section {...heading}>
      <ListCard>
        {areas.map(({ pincode, names }) => (
          <ListRow
            key={pincode}
            icon="location"
            tone={tone}
            title={pincode}
            detail={names.join(', ') || 'Customers type the area'}
          >
            <IconButton
              haptic
              icon={icon}
              color={color}
              label={`${verb} ${pincode}`}
              disabled={!online}
              onPress={() => onPress([pincode])}
            />
          </ListRow>
        ))}
      </ListCard>
    </Section>
  );
}
