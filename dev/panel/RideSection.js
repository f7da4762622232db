import Row from '../../components/Row';
import Section from '../../components/Section';
import { useServices } from '../../context/PlatformContext';
import { MINUTE, SECOND } from '../../functions/src/domain/calendar';
import { RIDE_KEY } from '../route';
import DevButton from './DevButton';

const STEPS = 30;
const STEP_TAKES = 2 * SECOND;
const WAITS_AT_THE_DESK = 10 * MINUTE;

// Outside the component, so that a ride goes on after the panel is closed.
let rides = 0;

export default function RideSection({ call, onDone }) {
  const { storage } = useServices();

  async function drive(ride, step) {
    const { point, firstName } = await call('devDriveRider', { share: step / STEPS });
    if (!point) return 'Imran has nothing packed or out today';
    storage.setItem(RIDE_KEY, JSON.stringify({ point, until: Date.now() + WAITS_AT_THE_DESK }));
    // A step that fails ends the ride, much as a flat battery would.
    const goOn = () => ride === rides && drive(ride, step + 1).catch(() => {});
    if (step < STEPS) setTimeout(goOn, STEP_TAKES);
    return `Imran reaches ${firstName} in a minute`;
  }

  function setOff() {
    rides += 1;
    return drive(rides, 0).finally(onDone);
  }

  return (
    <Section title="Rider">
      <Row>
        <DevButton icon="bicycle" label="Drive Imran along a route" onRun={setOff} />
      </Row>
    </Section>
  );
}
