import Button from '../../../components/Button';
import Row from '../../../components/Row';
import { useToast } from '../../../context/OverlayContext';
import { useRestoreSlot, useRetireSlot } from '../../../hooks/useSlots';
import SlotSummary from './SlotSummary';

/** A slot that nobody uses retires at once. For any other, Retire calls `onInUse`. */
export default function SlotCard({ slot, onEdit, onInUse }) {
  const toast = useToast();
  const retire = useRetireSlot();
  const restore = useRestoreSlot();
  const undo = { label: 'Undo', onPress: () => restore.run(slot.id) };
  const outcomes = {
    onDone: () => toast({ tone: 'good', message: `${slot.label} is retired`, action: undo }),
    onProblem({ reason }) {
      if (reason === 'in-use') onInUse();
      return reason === 'in-use';
    },
  };

  return (
    <SlotSummary slot={slot} testID="slot-card">
      <Row gap={8}>
        <Button
          compact
          grow
          kind="soft"
          icon="create-outline"
          label="Edit"
          aria-label={`Edit ${slot.label}`}
          onPress={onEdit}
        />
        <Button
          compact
          grow
          needsConnection
          kind="outline"
          icon="archive-outline"
          label="Retire"
          aria-label={`Retire ${slot.label}`}
          busy={retire.pending}
          onPress={() => retire.run({ slotId: slot.id }, outcomes)}
        />
      </Row>
    </SlotSummary>
  );
}
