import { loadOf } from '#domain/fulfilment/dispatch';
import { counted } from '#domain/wording';
import Avatar from '../../../components/Avatar';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';

/** A rider with the drops they still have in each slot of the `day`, and the `share` they would get. */
export default function RiderChoice({ rider, day, chosen, share, onPress }) {
  const load = loadOf(rider.id, day).map(
    ({ label, drops }) => `${label}: ${counted(drops, 'drop')}`,
  );
  return (
    <ListRow
      haptic
      role="checkbox"
      aria-checked={chosen}
      leading={<Avatar name={rider.name} />}
      title={rider.name}
      badge={chosen && { tone: 'good', label: `Gets ${share}` }}
      detail={load.join('\n') || 'No drops to make'}
      onPress={onPress}
    >
      <Icon
        name={chosen ? 'checkbox' : 'square-outline'}
        size={24}
        color={chosen ? 'action' : 'hint'}
      />
    </ListRow>
  );
}
