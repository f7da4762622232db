import Row from '../../../components/Row';
import Skeleton from '../../../components/Skeleton';
import SkeletonActions from '../../../components/SkeletonActions';
import SkeletonRow from '../../../components/SkeletonRow';
import SkeletonShape from '../../../components/SkeletonShape';

const DATE_WIDTHS = [124, 144, 84];

export default function OrdersSkeleton() {
  return (
    <>
      <Skeleton height={22} width={96} />
      {DATE_WIDTHS.map((width) => (
        <Skeleton key={width} height={184}>
          <Row justify="space-between">
            <SkeletonShape width={width} />
            <SkeletonShape width={76} />
          </Row>
          <SkeletonRow pictureSize={64} />
          <SkeletonActions />
        </Skeleton>
      ))}
    </>
  );
}
