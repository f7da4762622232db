import Row from '../../../components/Row';
import Skeleton from '../../../components/Skeleton';
import SkeletonActions from '../../../components/SkeletonActions';
import SkeletonBanner from '../../../components/SkeletonBanner';
import SkeletonPassTiles from '../../../components/SkeletonPassTiles';
import SkeletonSection from '../../../components/SkeletonSection';

export default function HomeSkeleton() {
  return (
    <>
      <SkeletonBanner>
        <SkeletonActions />
      </SkeletonBanner>
      <SkeletonSection count={6} height={78} />
      <Skeleton height={19} width={104} />
      <SkeletonPassTiles height={124} />
      <Row>
        <Skeleton grow height={72} />
        <Skeleton grow height={72} />
        <Skeleton grow height={72} />
      </Row>
    </>
  );
}
