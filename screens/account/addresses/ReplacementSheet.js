import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { streetInWords } from '#domain/accounts/address';
import Button from '../../../components/Button';
import OptionList from '../../../components/OptionList';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import { labelChoiceOf } from './labels';

/** Asks which of the `others` takes over the deliveries of an `address` that is being deleted. */
export default function ReplacementSheet({ address, others, busy, onChoose, onClose }) {
  const navigation = useNavigation();
  const [chosen, setChosen] = useState(others[0]?.id);
  const title = `Bowls are still going to ${address.label}`;

  function addAnother() {
    onClose();
    navigation.navigate('AddressForm');
  }

  if (!others.length) {
    return (
      <Sheet
        title={title}
        onClose={onClose}
        footer={<Button label="Add another address" onPress={addAnother} />}
      >
        <Text color="soft">Add another address for them, and then you can delete this one.</Text>
      </Sheet>
    );
  }
  return (
    <Sheet
      title={title}
      subtitle="Where should they go instead?"
      onClose={onClose}
      footer={
        <Button
          kind="danger"
          label="Move and delete"
          needsConnection
          busy={busy}
          onPress={() => onChoose(chosen)}
        />
      }
    >
      <OptionList
        label="New address"
        value={chosen}
        onChange={setChosen}
        options={others.map((other) => ({
          value: other.id,
          icon: labelChoiceOf(other.label).icon,
          title: other.label,
          detail: streetInWords(other),
        }))}
      />
      <Text type="small" color="soft">
        Orders past their cutoff still go to {address.label}.
      </Text>
    </Sheet>
  );
}
