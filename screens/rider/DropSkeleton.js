import Skeleton from '../../components/Skeleton';
import SkeletonBanner from '../../components/SkeletonBanner';
import SkeletonGrid from '../../components/SkeletonGrid';
import SkeletonRow from '../../components/SkeletonRow';
import SkeletonShape from '../../components/SkeletonShape';

export default function DropSkeleton() {
  return (
    <>
      <Skeleton height={194}>
        <SkeletonShape width="64%" height={26} />
        <SkeletonRow pictureSize={0} />
        <SkeletonGrid columnCount={2} cellHeight={60} />
      </Skeleton>
      <SkeletonBanner height={104} />
      <Skeleton height={180} />
    </>
  );
}
