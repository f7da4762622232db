import SkeletonBanner from '../../../components/SkeletonBanner';
import SkeletonList from '../../../components/SkeletonList';

export default function StaffSkeleton() {
  return (
    <>
      <SkeletonBanner height={99} />
      <SkeletonList rowCount={1} pictureSize={44} />
      <SkeletonList rowCount={2} pictureSize={44} />
    </>
  );
}
