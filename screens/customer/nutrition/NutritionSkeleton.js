import Row from '../../../components/Row';
import Skeleton from '../../../components/Skeleton';
import SkeletonCards from '../../../components/SkeletonCards';
import SkeletonShape from '../../../components/SkeletonShape';
import { RADIUS, TOUCH } from '../../../utils/theme';

const BAR_HEIGHTS = [70, 110, 90, 140, 120, 60];

export default function NutritionSkeleton() {
  return (
    <>
      <Row gap={8}>
        <Skeleton grow height={TOUCH} radius={RADIUS.pill} />
        <Skeleton grow height={TOUCH} radius={RADIUS.pill} />
      </Row>
      <Skeleton height={274}>
        <SkeletonShape width="50%" height={28} />
        <Row align="flex-end" justify="space-between">
          {BAR_HEIGHTS.map((height) => (
            <SkeletonShape key={height} width="12%" height={height} radius={9} />
          ))}
        </Row>
      </Skeleton>
      <Skeleton height={19} width={96} />
      <SkeletonCards heights={[228]} />
    </>
  );
}
