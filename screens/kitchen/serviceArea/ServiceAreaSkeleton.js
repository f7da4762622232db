import Skeleton from '../../../components/Skeleton';
import SkeletonBanner from '../../../components/SkeletonBanner';
import SkeletonGrid from '../../../components/SkeletonGrid';
import SkeletonList from '../../../components/SkeletonList';
import SkeletonShape from '../../../components/SkeletonShape';

export default function ServiceAreaSkeleton() {
  return (
    <>
      <SkeletonBanner height={140} />
      <Skeleton height={184}>
        <SkeletonShape width="24%" />
        <SkeletonGrid columnCount={1} cellHeight={72} />
        <SkeletonGrid columnCount={1} />
      </Skeleton>
      <SkeletonList rowCount={5} />
    </>
  );
}
