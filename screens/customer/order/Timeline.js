import { cancelReasonInWords } from '#domain/booking/words';
import { failReasonInWords } from '#domain/fulfilment/failReasons';
import { timelineOf } from '#domain/fulfilment/orders';
import { isOpen } from '#domain/statuses';
import { DELIVERED_TO, isOverdue } from '#domain/fulfilment/statusPath';
import Card from '../../../components/Card';
import Section from '../../../components/Section';
import { useNow } from '../../../hooks/useNow';
import TimelineStep from './TimelineStep';

const NEWS = {
  scheduled: (delivery, now) =>
    isOpen(delivery, now) ? "We'll make it fresh on the day" : "It's on the kitchen's list",
  preparing: () => "It's being chopped and tossed",
  packed: ({ riderName }) => `Sealed, and waiting for ${riderName ?? 'a rider'}`,
  out_for_delivery: ({ riderName }) => `${riderName ?? 'Your rider'} is on the way`,
  delivered: ({ deliveredTo }) => DELIVERED_TO[deliveredTo]?.told,
  skipped: () => 'You skipped before the cutoff',
  cancelled: cancelReasonInWords,
  failed: failReasonInWords,
};

const newsOf = (delivery, now) =>
  isOverdue(delivery, now)
    ? 'The kitchen has yet to confirm how this ended'
    : NEWS[delivery.status](delivery, now);

export default function Timeline({ delivery }) {
  const now = useNow();
  const steps = timelineOf(delivery);
  return (
    <Section title="Progress">
      <Card gap={0} role="list" aria-label="Progress">
        {steps.map((step) => (
          <TimelineStep
            key={step.status}
            step={step}
            news={step.state === 'current' && newsOf(delivery, now)}
            isLast={step === steps.at(-1)}
            now={now}
          />
        ))}
      </Card>
    </Section>
  );
}
