import Row from '../../components/Row';
import Section from '../../components/Section';
import { useAccount } from '../../context/AccountContext';
import { useServices } from '../../context/PlatformContext';
import { MINUTE, SECOND } from '../../functions/src/domain/calendar';
import { RIDE_KEY } from '../route';
import DevButton from './DevButton';

const STEP_COUNT = 30;
const STEP_INTERVAL_MS = 2 * SECOND;
const POSITION_TTL_MS = 10 * MINUTE;

// Module state, so that a ride continues after the panel unmounts.
let currentRideId = 0;

export default function RideSection({ call, onDone }) {
  const { storage } = useServices();
  const customerId = useAccount()?.uid;

  async function runStep(rideId, stepIndex) {
    const share = stepIndex / STEP_COUNT;
    const { point, firstName } = await call('devDriveRider', { share, customerId });
    if (!point) return 'Imran has nothing to carry. As Nirav, pack an order and give it to him.';
    storage.setItem(RIDE_KEY, JSON.stringify({ point, until: Date.now() + POSITION_TTL_MS }));
    // A newer ride or a failed call ends this ride.
    const runNextStep = () =>
      rideId === currentRideId && runStep(rideId, stepIndex + 1).catch(() => {});
    if (stepIndex < STEP_COUNT) setTimeout(runNextStep, STEP_INTERVAL_MS);
    return `Imran reaches ${firstName} in a minute`;
  }

  function startRide() {
    currentRideId += 1;
    return runStep(currentRideId, 0).finally(onDone);
  }

  return (
    <Section title="Rider">
      <Row>
        <DevButton icon="bicycle" label="Drive Imran along a route" onRun={startRide} />
      </Row>
    </Section>
  );
}
