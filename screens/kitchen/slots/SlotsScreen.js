import { useState } from 'react';
import Section from '../../../components/Section';
import ShelfScreen from '../../../components/ShelfScreen';
import SkeletonBanner from '../../../components/SkeletonBanner';
import SkeletonGrid from '../../../components/SkeletonGrid';
import SkeletonShape from '../../../components/SkeletonShape';
import { useSlots } from '../../../hooks/useSlots';
import RetiredSlotCard from './RetiredSlotCard';
import RetireSheet from './RetireSheet';
import SlotCard from './SlotCard';

const EMPTY = {
  icon: 'time-outline',
  title: 'No time slots yet',
  message: 'A slot is a time of day when bowls arrive, such as 12:30 to 1:30 for lunch.',
};

export default function SlotsScreen({ navigation }) {
  const [retiring, setRetiring] = useState(null);
  const open = (slotId) => navigation.navigate('SlotForm', { slotId });

  function renderSlots(slots) {
    const offered = slots.filter(({ active }) => active);
    const retired = slots.filter(({ active }) => !active);
    return (
      <>
        {offered.map((slot) => (
          <SlotCard
            key={slot.id}
            slot={slot}
            onEdit={() => open(slot.id)}
            onInUse={() => setRetiring(slot)}
          />
        ))}
        {retired.length > 0 && (
          <Section title="Retired" aside="Hidden from customers">
            {retired.map((slot) => (
              <RetiredSlotCard key={slot.id} slot={slot} onFinish={() => setRetiring(slot)} />
            ))}
          </Section>
        )}
        {retiring && (
          <RetireSheet
            slot={retiring}
            others={offered.filter(({ id }) => id !== retiring.id)}
            onAdd={open}
            onClose={() => setRetiring(null)}
          />
        )}
      </>
    );
  }

  return (
    <ShelfScreen
      title="Time slots"
      subtitle="Drops booked for the next two weeks"
      query={useSlots()}
      skeleton={[1, 2].map((key) => (
        <SkeletonBanner key={key} height={99}>
          <SkeletonGrid rowCount={2} columnCount={6} cellHeight={58} />
          <SkeletonShape width="70%" />
          <SkeletonGrid columnCount={2} />
        </SkeletonBanner>
      ))}
      add={{ label: 'Add slot', onPress: open }}
      empty={EMPTY}
    >
      {renderSlots}
    </ShelfScreen>
  );
}
