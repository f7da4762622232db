import Skeleton from '../../../components/Skeleton';
import SkeletonPassTiles from '../../../components/SkeletonPassTiles';
import SkeletonSection from '../../../components/SkeletonSection';
import SkeletonValueRows from '../../../components/SkeletonValueRows';

export default function ExtraSkeleton() {
  return (
    <>
      <SkeletonPassTiles height={104} />
      <SkeletonSection count={6} height={54} />
      <Skeleton height={106} />
      <SkeletonSection count={3} />
      <SkeletonValueRows rowCount={3} />
    </>
  );
}
