import EmptyState from '../../../components/EmptyState';
import Loaded from '../../../components/Loaded';
import Screen from '../../../components/Screen';
import SkeletonSection from '../../../components/SkeletonSection';
import { useAddresses } from '../../../hooks/useAddresses';
import AddressForm from './AddressForm';

const SKELETON = (
  <>
    <SkeletonSection />
    <SkeletonSection />
    <SkeletonSection />
    <SkeletonSection />
    <SkeletonSection height={132} />
  </>
);

export default function AddressFormScreen({ navigation, route }) {
  const addressId = route.params?.addressId;
  const query = useAddresses();
  const address = query.data?.find(({ id }) => id === addressId);
  const title = addressId ? 'Edit address' : 'Add address';

  if (address || (query.data && !addressId)) {
    return <AddressForm title={title} address={address} saved={query.data} />;
  }
  return (
    <Screen title={title}>
      <Loaded queries={[query]} skeleton={SKELETON}>
        {() => (
          <EmptyState
            icon="location-outline"
            title="This address is gone"
            message="It may have been deleted on another phone."
            action={{ label: 'See your addresses', onPress: () => navigation.popTo('Addresses') }}
          />
        )}
      </Loaded>
    </Screen>
  );
}
