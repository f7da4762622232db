import Skeleton from '../../../components/Skeleton';
import SkeletonGrid from '../../../components/SkeletonGrid';
import SkeletonRow from '../../../components/SkeletonRow';
import SkeletonShape from '../../../components/SkeletonShape';

export default function ReportSkeleton() {
  return (
    <Skeleton height={286}>
      <SkeletonShape width="40%" height={14} />
      <SkeletonRow pictureSize={52} />
      <SkeletonGrid columnCount={1} cellHeight={104} />
      <SkeletonGrid columnCount={2} />
    </Skeleton>
  );
}
