import SkeletonBanner from '../../components/SkeletonBanner';
import SkeletonCards from '../../components/SkeletonCards';
import SkeletonSection from '../../components/SkeletonSection';

export default function DropsSkeleton() {
  return (
    <>
      <SkeletonBanner height={132} />
      <SkeletonSection height={60} />
      <SkeletonCards heights={[160, 260]} />
    </>
  );
}
