import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { cutoffOf } from '#domain/booking/places';
import { BOWL_NAMES } from '#domain/bowls';
import { counted, shortDate } from '#domain/wording';
import Button from '../../../../components/Button';
import Notice from '../../../../components/Notice';
import Row from '../../../../components/Row';
import Sheet from '../../../../components/Sheet';
import Text from '../../../../components/Text';
import { useToast } from '../../../../context/OverlayContext';
import { usePlanDish } from '../../../../hooks/useMenuEditor';
import { useNow } from '../../../../hooks/useNow';
import { useSlots } from '../../../../hooks/useSlots';
import DishOptions from '../DishOptions';

export default function PlanDishSheet({ menu, bowl: { date, type, item, booked }, onClose }) {
  const navigation = useNavigation();
  const toast = useToast();
  const now = useNow();
  const planning = usePlanDish();
  const [chosen, setChosen] = useState(item?.id);
  const items = menu.items.filter((one) => one.type === type);
  const isLate = useSlots().data?.some((slot) => slot.active && now >= cutoffOf(date, slot));
  const { title, one, many } = BOWL_NAMES[type];

  function finish({ message }) {
    onClose();
    toast({ tone: 'good', message });
  }

  function addDish() {
    onClose();
    navigation.navigate('DishForm', { type, date });
  }

  const saving = (itemId) => ({
    needsConnection: true,
    busy: planning.pending && planning.input.itemId === itemId,
    onPress: () => planning.run({ date, type, itemId }, { onDone: finish }),
  });

  return (
    <Sheet
      title={`${title} on ${shortDate(date)}`}
      subtitle={[item && `Now ${item.name}`, booked && `${counted(booked, 'bowl')} booked`]
        .filter(Boolean)
        .join(' · ')}
      onClose={onClose}
      footer={
        items.length ? (
          <Button label="Put on the menu" disabled={chosen === item?.id} {...saving(chosen)} />
        ) : (
          <Button label={`Add a ${one}`} onPress={addDish} />
        )
      }
    >
      {isLate && booked > 0 && (
        <Notice
          tone="warning"
          title="A cutoff for this day has passed"
          message="Bowls already being prepared keep their dish. Anyone who avoids the new one is told, and may cancel."
        />
      )}
      {items.length ? (
        <Row gap={8} align="stretch">
          <Button compact grow kind="soft" icon="add" label="New dish" onPress={addDish} />
          {item && (
            <Button compact grow kind="soft" icon="close" label="Take it off" {...saving(null)} />
          )}
        </Row>
      ) : (
        <Text color="soft">You have no {many} yet. Add one, and it goes on this day.</Text>
      )}
      <DishOptions menu={menu} items={items} value={chosen} onChange={setChosen} />
    </Sheet>
  );
}
