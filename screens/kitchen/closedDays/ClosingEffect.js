import { counted } from '#domain/wording';
import Notice from '../../../components/Notice';

export default function ClosingEffect({ deliveries, customers, credits, sent, underWay }) {
  if (underWay) {
    const left = deliveries > 0 && `${deliveries} still to make good.`;
    return <Notice icon="hourglass" title="Closing the day" message={left} />;
  }
  return (
    <>
      {deliveries ? (
        <Notice
          tone="warning"
          title={`${counted(deliveries, 'delivery', 'deliveries')} will be cancelled and made good`}
          message={`We tell ${counted(customers, 'customer')}, and return ${counted(credits, 'credit')} on make-good passes. Reopening won't undo that.`}
        />
      ) : (
        <Notice
          tone="good"
          title="Nothing to cancel"
          message="The day leaves every date picker, and schedules pass over it."
        />
      )}
      {sent > 0 && (
        <Notice
          icon="bicycle"
          message={`${counted(sent, 'delivery has', 'deliveries have')} left the kitchen, and will still arrive.`}
        />
      )}
    </>
  );
}
