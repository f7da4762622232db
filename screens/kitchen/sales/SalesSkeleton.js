import SkeletonBanner from '../../../components/SkeletonBanner';
import SkeletonGrid from '../../../components/SkeletonGrid';
import SkeletonList from '../../../components/SkeletonList';
import SkeletonRow from '../../../components/SkeletonRow';
import SkeletonSection from '../../../components/SkeletonSection';
import { RADIUS } from '../../../utils/theme';

export default function SalesSkeleton() {
  return (
    <>
      <SkeletonBanner height={99}>
        <SkeletonRow pictureSize={0} />
        <SkeletonGrid columnCount={3} />
      </SkeletonBanner>
      <SkeletonSection height={180} radius={RADIUS.card} />
      <SkeletonList rowCount={3} />
    </>
  );
}
