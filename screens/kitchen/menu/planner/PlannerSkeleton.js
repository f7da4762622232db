import SkeletonCards from '../../../../components/SkeletonCards';
import SkeletonSection from '../../../../components/SkeletonSection';
import { RADIUS } from '../../../../utils/theme';

export default function PlannerSkeleton() {
  return (
    <>
      <SkeletonCards heights={[134]} />
      {[1, 2, 3].map((key) => (
        <SkeletonSection key={key} count={2} height={142} radius={RADIUS.card} />
      ))}
    </>
  );
}
