import { canRate, wasDue } from '#domain/support/feedback';
import { useNow } from '../../../hooks/useNow';
import ProblemReport from './ProblemReport';
import RatingCard from './RatingCard';

export default function AfterDelivery({ delivery }) {
  if (!wasDue(delivery, useNow())) return null;
  return (
    <>
      {canRate(delivery) && <RatingCard delivery={delivery} />}
      <ProblemReport delivery={delivery} />
    </>
  );
}
