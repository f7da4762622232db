import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { BOWL_NAMES } from '#domain/bowls';
import { daysInWords, replacementsFor } from '#domain/menuEditing/changes';
import Button from '../../../../components/Button';
import Sheet from '../../../../components/Sheet';
import Text from '../../../../components/Text';
import DishOptions from '../DishOptions';

/** Asks which dish takes over the `dates` of an `item` that is being deleted. */
export default function ReplaceDishSheet({ menu, item, dates, busy, onChoose, onClose }) {
  const navigation = useNavigation();
  const [chosen, setChosen] = useState(null);
  const others = replacementsFor(item, menu.items);
  const bowl = BOWL_NAMES[item.type].one;

  function addAnother() {
    onClose();
    navigation.push('DishForm', { type: item.type });
  }

  return (
    <Sheet
      title="What takes its place?"
      subtitle={`${item.name} is on ${daysInWords(dates)}.`}
      onClose={onClose}
      footer={
        others.length ? (
          <Button
            needsConnection
            kind="danger"
            label="Replace and delete"
            disabled={!chosen}
            busy={busy}
            onPress={() => onChoose(chosen)}
          />
        ) : (
          <Button label={`Add another ${bowl}`} onPress={addAnother} />
        )
      }
    >
      {others.length ? (
        <DishOptions menu={menu} items={others} value={chosen} onChange={setChosen} />
      ) : (
        <Text color="soft">
          It is your only {bowl}. Add another, or take it off its days first.
        </Text>
      )}
    </Sheet>
  );
}
