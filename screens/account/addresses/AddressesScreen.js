import { MOST_ADDRESSES, pinOf, TOO_MANY_ADDRESSES } from '#domain/accounts/address';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Loaded from '../../../components/Loaded';
import Notice from '../../../components/Notice';
import PinMap from '../../../components/PinMap';
import Screen from '../../../components/Screen';
import Skeleton from '../../../components/Skeleton';
import SkeletonCards from '../../../components/SkeletonCards';
import { useAddresses } from '../../../hooks/useAddresses';
import AddressCard from './AddressCard';

const MAP_HEIGHT = 160;
const SKELETON = (
  <>
    <Skeleton height={MAP_HEIGHT} />
    <SkeletonCards heights={[150, 150]} />
  </>
);

export default function AddressesScreen({ navigation }) {
  const query = useAddresses();
  const addresses = query.data ?? [];
  const add = {
    label: 'Add address',
    icon: 'add',
    onPress: () => navigation.navigate('AddressForm'),
  };
  const pins = addresses
    .filter(pinOf)
    .map((address) => ({ kind: 'desk', title: address.label, ...pinOf(address) }));
  const footer =
    addresses.length < MOST_ADDRESSES ? (
      <Button {...add} />
    ) : (
      <Notice message={TOO_MANY_ADDRESSES} />
    );

  return (
    <Screen title="Addresses" footer={addresses.length > 0 && footer}>
      {pins.length > 0 && <PinMap still height={MAP_HEIGHT} pins={pins} />}
      <Loaded queries={[query]} skeleton={SKELETON}>
        {() =>
          addresses.length ? (
            addresses.map((address) => (
              <AddressCard
                key={address.id}
                address={address}
                others={addresses.filter((other) => other !== address)}
              />
            ))
          ) : (
            <EmptyState
              icon="location-outline"
              title="No address yet"
              message="Tell us where your desk or door is, and your bowls will find you."
              action={add}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
