import { slotCutoffInWords } from '#domain/catalog/slots';
import IconLine from '../../../components/IconLine';
import { useSlots } from '../../../hooks/useSlots';

export default function Cutoffs() {
  const slots = useSlots().data ?? [];
  return slots
    .filter(({ active }) => active)
    .map((slot) => (
      <IconLine
        key={slot.id}
        icon="time-outline"
        color="link"
        text={`${slot.label}: until ${slotCutoffInWords(slot)}`}
      />
    ));
}
