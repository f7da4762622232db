import SkeletonBanner from '../../../components/SkeletonBanner';
import SkeletonGrid from '../../../components/SkeletonGrid';
import SkeletonList from '../../../components/SkeletonList';

export default function TodaySkeleton() {
  return (
    <>
      <SkeletonBanner>
        <SkeletonGrid columnCount={2} />
      </SkeletonBanner>
      <SkeletonList rowCount={2} />
      <SkeletonList rowCount={3} pictureSize={0} />
    </>
  );
}
