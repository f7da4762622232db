import RecordLoader from '../../../components/RecordLoader';
import { useSlots } from '../../../hooks/useSlots';
import SlotForm from './SlotForm';

export default function SlotFormScreen({ route }) {
  return (
    <RecordLoader query={useSlots()} id={route.params?.slotId} thing="time slot">
      {(slot, title) => <SlotForm title={title} slot={slot} />}
    </RecordLoader>
  );
}
