import Skeleton from '../../../components/Skeleton';
import SkeletonBanner from '../../../components/SkeletonBanner';
import SkeletonCards from '../../../components/SkeletonCards';
import SkeletonGrid from '../../../components/SkeletonGrid';
import { RADIUS, TOUCH } from '../../../utils/theme';

export default function CustomerSkeleton() {
  return (
    <>
      <SkeletonCards heights={[152]} />
      <Skeleton height={TOUCH} radius={RADIUS.pill} />
      <SkeletonBanner height={108}>
        <SkeletonGrid columnCount={3} cellHeight={70} />
      </SkeletonBanner>
    </>
  );
}
