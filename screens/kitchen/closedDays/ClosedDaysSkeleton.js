import SkeletonBanner from '../../../components/SkeletonBanner';
import SkeletonGrid from '../../../components/SkeletonGrid';

export default function ClosedDaysSkeleton() {
  return (
    <SkeletonBanner height={99}>
      <SkeletonGrid columnCount={1} />
      <SkeletonGrid rowCount={5} columnCount={6} />
    </SkeletonBanner>
  );
}
