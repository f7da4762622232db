import Row from '../../../components/Row';
import SkeletonBanner from '../../../components/SkeletonBanner';
import SkeletonShape from '../../../components/SkeletonShape';
import { RADIUS } from '../../../utils/theme';

const FIGURE = { width: 52, height: 46, radius: RADIUS.control };

export default function PassCardSkeleton() {
  return (
    <SkeletonBanner height={108}>
      <Row justify="space-between" style={{ width: '80%' }}>
        <SkeletonShape {...FIGURE} />
        <SkeletonShape {...FIGURE} />
        <SkeletonShape {...FIGURE} />
      </Row>
      <SkeletonShape width="100%" height={8} />
    </SkeletonBanner>
  );
}
