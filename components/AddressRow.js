import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { addressInWords } from '#domain/accounts/address';
import AddAddressButton from './AddAddressButton';
import AddressOptions from './AddressOptions';
import Button from './Button';
import ListRow from './ListRow';
import Sheet from './Sheet';

/** "Deliver to", which opens the saved addresses. With `children` in it, the sheet stays open on a pick. */
export default function AddressRow({ addresses, value, onChange, summary, children }) {
  const navigation = useNavigation();
  const [open, setOpen] = useState(false);
  const chosen = addresses.find(({ id }) => id === value);
  const close = () => setOpen(false);
  const addAddress = () => navigation.navigate('AddressForm');

  function pick(addressId) {
    onChange(addressId);
    if (!children) close();
  }

  if (!chosen) return <ListRow title="Deliver to" value="No address yet" onPress={addAddress} />;
  return (
    <>
      <ListRow
        title="Deliver to"
        value={summary ?? addressInWords(chosen)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          title="Deliver to"
          onClose={close}
          footer={children && <Button label="Done" onPress={close} />}
        >
          <AddressOptions addresses={addresses} value={value} onChange={pick} />
          <AddAddressButton addressCount={addresses.length} />
          {children}
        </Sheet>
      )}
    </>
  );
}
