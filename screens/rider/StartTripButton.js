import { idsOf } from '#domain/fulfilment/prep';
import { counted } from '#domain/wording';
import { useToast } from '../../context/OverlayContext';
import { useStartTrip } from '../../hooks/useDrops';
import BigButton from './BigButton';
import { useLocationGate } from './useLocationGate';

export default function StartTripButton({ drops, ...button }) {
  const toast = useToast();
  const mayShare = useLocationGate();
  const trip = useStartTrip();

  function onDone({ leftOut }) {
    if (!leftOut) return;
    const message = `Trip started without ${counted(leftOut, 'drop')} that the kitchen just changed.`;
    toast({ tone: 'warning', message });
  }

  return (
    <BigButton
      needsConnection
      icon="bicycle"
      label="Start trip"
      busy={trip.pending}
      onPress={async () => (await mayShare()) && trip.run(idsOf(drops), { onDone })}
      {...button}
    />
  );
}
