import { useState } from 'react';
import { daysOverfilled } from '#domain/catalog/slots';
import { counted, timeRange } from '#domain/wording';
import Button from '../../../components/Button';
import IconLine from '../../../components/IconLine';
import Notice from '../../../components/Notice';
import OptionList from '../../../components/OptionList';
import Sheet from '../../../components/Sheet';
import { useToast } from '../../../context/OverlayContext';
import { useNow } from '../../../hooks/useNow';
import { useRetireSlot } from '../../../hooks/useSlots';
import { useComingLoads } from './useComingLoads';

/** Asks which of the `others` takes over the customers of `slot`, and moves them. */
export default function RetireSheet({ slot, others, onAdd, onClose }) {
  const now = useNow();
  const toast = useToast();
  const loadsOf = useComingLoads();
  const retire = useRetireSlot();
  const [replacementId, setReplacementId] = useState(slot.movingToId);
  const replacement = others.find(({ id }) => id === replacementId);

  function roomIn(other) {
    const days = loadsOf ? daysOverfilled(slot, other, loadsOf, now) : 0;
    return days ? `${other.label} · over capacity on ${counted(days, 'day')}` : other.label;
  }

  function onDone() {
    onClose();
    toast({
      tone: 'good',
      message: `${slot.label} is retired, and its customers are in ${replacement.label}.`,
    });
  }

  function addAnother() {
    onClose();
    onAdd();
  }

  const footer = others.length ? (
    <Button
      needsConnection
      label={retire.pending ? `${counted(retire.moved, 'customer')} moved` : 'Move and retire'}
      disabled={!replacement}
      busy={retire.pending}
      onPress={() => retire.run({ slotId: slot.id, replacementId }, { onDone })}
    />
  ) : (
    <Button label="Add another slot" onPress={addAnother} />
  );

  return (
    <Sheet
      title={`${slot.label} is in use`}
      subtitle="Which slot should its customers move to?"
      footer={footer}
      onClose={onClose}
    >
      {others.length ? (
        <OptionList
          label="Replacement slot"
          value={replacementId}
          onChange={setReplacementId}
          options={others.map((other) => ({
            value: other.id,
            title: timeRange(other),
            detail: roomIn(other),
            disabled: retire.pending,
          }))}
        />
      ) : (
        <Notice tone="warning" message="There is no other slot yet. Add one, then retire this." />
      )}
      <IconLine
        icon="people-outline"
        color="link"
        text="Schedules and open deliveries move, even into a full slot, and each customer is told."
      />
      <IconLine
        icon="lock-closed-outline"
        color="link"
        text="A delivery that is past either slot's cutoff keeps its time."
      />
    </Sheet>
  );
}
