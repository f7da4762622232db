import Skeleton from '../../../components/Skeleton';
import SkeletonActions from '../../../components/SkeletonActions';
import SkeletonBanner from '../../../components/SkeletonBanner';
import SkeletonCards from '../../../components/SkeletonCards';

export default function OrderSkeleton() {
  return (
    <>
      <SkeletonBanner>
        <SkeletonActions />
      </SkeletonBanner>
      <Skeleton height={19} width={80} />
      <SkeletonCards heights={[304]} />
    </>
  );
}
