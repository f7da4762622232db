import { RADIUS, TOUCH, TYPE } from '../utils/theme';
import Row from './Row';
import Skeleton from './Skeleton';
import Stack from './Stack';

/** A loading heading over one row of `count` equal blocks: a field, or a row of chips or tiles. */
export default function SkeletonSection({
  count = 1,
  height = TOUCH + 6,
  radius = RADIUS.control,
}) {
  return (
    <Stack gap={10}>
      <Skeleton height={TYPE.label.lineHeight} width={104} />
      <Row gap={8}>
        {Array.from({ length: count }, (_, index) => (
          <Skeleton key={index} grow height={height} radius={radius} />
        ))}
      </Row>
    </Stack>
  );
}
