import Loaded from '../../../components/Loaded';
import Screen from '../../../components/Screen';
import SkeletonForm from '../../../components/SkeletonForm';
import { useSettings } from '../../../hooks/useSettings';
import BusinessForm from './BusinessForm';

const TITLE = 'Business details';

export default function BusinessScreen() {
  const query = useSettings('business');
  if (query.data !== undefined) return <BusinessForm title={TITLE} business={query.data} />;
  return (
    <Screen title={TITLE}>
      <Loaded queries={[query]} skeleton={<SkeletonForm previewHeight={226} />} />
    </Screen>
  );
}
