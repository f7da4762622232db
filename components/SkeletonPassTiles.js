import { BOWL_TYPES } from '#domain/bowls';
import Row from './Row';
import Skeleton from './Skeleton';
import SkeletonShape from './SkeletonShape';

/** A loading tile for each bowl type: its pass's name, credits and bar. */
export default function SkeletonPassTiles({ height }) {
  return (
    <Row>
      {BOWL_TYPES.map((type) => (
        <Skeleton key={type} grow height={height}>
          <SkeletonShape width="55%" height={14} />
          <SkeletonShape width="75%" height={22} />
          <SkeletonShape width="100%" height={8} />
        </Skeleton>
      ))}
    </Row>
  );
}
