import Row from '../../../components/Row';
import Skeleton from '../../../components/Skeleton';
import SkeletonSection from '../../../components/SkeletonSection';
import SkeletonShape from '../../../components/SkeletonShape';
import Stack from '../../../components/Stack';
import { RADIUS } from '../../../utils/theme';

const NUTRIENT_WIDTHS = ['100%', '85%', '70%', '80%'];

export default function DishSkeleton() {
  return (
    <>
      <Row justify="center">
        <Skeleton width={244} height={244} radius={RADIUS.pill} />
      </Row>
      <Skeleton width="60%" height={30} />
      <Skeleton width="85%" height={14} />
      <Skeleton height={146}>
        <Row gap={18}>
          <SkeletonShape width={112} height={112} />
          <Stack gap={16} grow>
            {NUTRIENT_WIDTHS.map((width) => (
              <SkeletonShape key={width} width={width} />
            ))}
          </Stack>
        </Row>
      </Skeleton>
      <SkeletonSection count={4} height={34} radius={RADIUS.pill} />
    </>
  );
}
