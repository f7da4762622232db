import Loaded from '../../../components/Loaded';
import Screen from '../../../components/Screen';
import SkeletonCards from '../../../components/SkeletonCards';
import { useSettings } from '../../../hooks/useSettings';
import BusinessForm from './BusinessForm';

const TITLE = 'Business details';

export default function BusinessScreen() {
  const query = useSettings('business');
  if (query.data !== undefined) return <BusinessForm title={TITLE} business={query.data} />;
  return (
    <Screen title={TITLE}>
      <Loaded queries={[query]} skeleton={<SkeletonCards heights={[200, 72, 120, 72]} />} />
    </Screen>
  );
}
