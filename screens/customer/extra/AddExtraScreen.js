import EmptyState from '../../../components/EmptyState';
import Loaded from '../../../components/Loaded';
import Screen from '../../../components/Screen';
import { useBookWithPlaces } from '../../../hooks/useBook';
import ExtraForm from './ExtraForm';
import ExtraSkeleton from './ExtraSkeleton';

const TITLE = 'Add extra delivery';

export default function AddExtraScreen({ route }) {
  const query = useBookWithPlaces();
  const hasSlots = query.data?.world.slots.some(({ active }) => active);
  if (hasSlots) return <ExtraForm title={TITLE} asked={route.params ?? {}} known={query.data} />;
  return (
    <Screen title={TITLE}>
      <Loaded queries={[query]} skeleton={<ExtraSkeleton />}>
        {() => (
          <EmptyState
            icon="time-outline"
            title="No delivery times yet"
            message="You can book here as soon as the kitchen opens."
          />
        )}
      </Loaded>
    </Screen>
  );
}
