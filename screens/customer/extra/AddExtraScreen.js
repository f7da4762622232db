import Loaded from '../../../components/Loaded';
import Screen from '../../../components/Screen';
import { useBookWithPlaces } from '../../../hooks/useBook';
import ExtraForm from './ExtraForm';
import ExtraSkeleton from './ExtraSkeleton';

const TITLE = 'Add extra delivery';

export default function AddExtraScreen({ route }) {
  const query = useBookWithPlaces();
  return query.data ? (
    <ExtraForm title={TITLE} asked={route.params ?? {}} known={query.data} />
  ) : (
    <Screen title={TITLE}>
      <Loaded queries={[query]} skeleton={<ExtraSkeleton />} />
    </Screen>
  );
}
