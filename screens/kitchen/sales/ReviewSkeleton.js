import SkeletonBanner from '../../../components/SkeletonBanner';
import SkeletonGrid from '../../../components/SkeletonGrid';
import SkeletonRow from '../../../components/SkeletonRow';

export default function ReviewSkeleton() {
  return (
    <SkeletonBanner height={99}>
      <SkeletonRow pictureSize={36} />
      <SkeletonGrid columnCount={1} cellHeight={66} />
      <SkeletonRow pictureSize={36} />
      <SkeletonRow pictureSize={36} />
    </SkeletonBanner>
  );
}
