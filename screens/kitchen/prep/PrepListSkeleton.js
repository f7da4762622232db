import Row from '../../../components/Row';
import Skeleton from '../../../components/Skeleton';
import SkeletonGrid from '../../../components/SkeletonGrid';
import SkeletonList from '../../../components/SkeletonList';
import SkeletonRow from '../../../components/SkeletonRow';
import { RADIUS, TOUCH } from '../../../utils/theme';

const CHIP_WIDTHS = [70, 92, 108];

export default function PrepListSkeleton() {
  return (
    <>
      <Skeleton height={326}>
        <SkeletonRow pictureSize={0} />
        <SkeletonRow pictureSize={0} />
        <SkeletonGrid rowCount={4} columnCount={3} cellHeight={42} />
      </Skeleton>
      <Row gap={8}>
        {CHIP_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} height={TOUCH} radius={RADIUS.pill} />
        ))}
      </Row>
      <SkeletonList rowCount={3} pictureSize={22} />
    </>
  );
}
