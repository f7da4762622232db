import Row from '../../components/Row';
import Section from '../../components/Section';
import { useApis } from '../../context/PlatformContext';
import { dateOf, DAY, HOUR, MINUTE, timeOf } from '../../functions/src/domain/calendar';
import { clockTime, counted, shortDate } from '../../functions/src/domain/wording';
import { useNow } from '../../hooks/useNow';
import DevButton from './DevButton';

export default function ClockSection({ call }) {
  const { clock } = useApis();
  const now = useNow();

  async function advance(span) {
    await call('devSetClock', { iso: new Date(clock.now() + span).toISOString() });
    await clock.sync();
  }

  async function goToNextDelivery() {
    await call('devGoToNextDelivery');
    await clock.sync();
  }

  async function deliverWhatIsDue() {
    const { delivered } = await call('devDeliverDue');
    return `${counted(delivered, 'drop')} delivered`;
  }

  return (
    <Section title="Clock" aside={`${shortDate(dateOf(now))}, ${clockTime(timeOf(now))}`}>
      <Row gap={8} wrap>
        <DevButton label="+10 min" onRun={() => advance(10 * MINUTE)} />
        <DevButton label="+1 hour" onRun={() => advance(HOUR)} />
        <DevButton label="+1 day" onRun={() => advance(DAY)} />
        <DevButton label="+1 week" onRun={() => advance(7 * DAY)} />
        <DevButton label="To the next delivery" onRun={goToNextDelivery} />
        <DevButton label="Deliver what is due" onRun={deliverWhatIsDue} />
        <DevButton
          label="Run the jobs"
          onRun={() => call('devRunJobs').then(() => 'Every job has run')}
        />
      </Row>
    </Section>
  );
}
