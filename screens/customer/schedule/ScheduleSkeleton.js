import SkeletonCards from '../../../components/SkeletonCards';
import SkeletonPassTiles from '../../../components/SkeletonPassTiles';
import SkeletonSection from '../../../components/SkeletonSection';
import SkeletonValueRows from '../../../components/SkeletonValueRows';

export default function ScheduleSkeleton() {
  return (
    <>
      <SkeletonPassTiles height={104} />
      <SkeletonSection count={6} />
      <SkeletonSection count={3} />
      <SkeletonValueRows rowCount={4} />
      <SkeletonCards heights={[72]} />
    </>
  );
}
