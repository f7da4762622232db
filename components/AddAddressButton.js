import { useNavigation } from '@react-navigation/native';
import { MOST_ADDRESSES } from '#domain/accounts/address';
import Button from './Button';

/** Opens the address form. Renders nothing when `addressCount` is at the limit. */
export default function AddAddressButton({ addressCount }) {
  const navigation = useNavigation();
  if (addressCount >= MOST_ADDRESSES) return null;
  return (
    <Button
      compact
      kind="soft"
      icon="add"
      label="Add an address"
      onPress={() => navigation.navigate('AddressForm')}
    />
  );
}
