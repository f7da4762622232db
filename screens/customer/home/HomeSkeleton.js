import Row from '../../../components/Row';
import Skeleton from '../../../components/Skeleton';
import SkeletonCards from '../../../components/SkeletonCards';
import { RADIUS } from '../../../utils/theme';

const across = (count, shape) =>
  Array.from({ length: count }, (_, i) => <Skeleton key={i} grow {...shape} />);

export default function HomeSkeleton() {
  return (
    <>
      <SkeletonCards heights={[242]} />
      <Skeleton height={22} width={96} />
      <Row gap={6}>{across(6, { height: 78, radius: RADIUS.control })}</Row>
      <Skeleton height={22} width={112} />
      <Row>{across(2, { height: 124 })}</Row>
      <Row>{across(3, { height: 72 })}</Row>
    </>
  );
}
