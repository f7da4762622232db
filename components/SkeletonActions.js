import { RADIUS, TOUCH } from '../utils/theme';
import Row from './Row';
import SkeletonShape from './SkeletonShape';
import Stack from './Stack';

/** DeliveryActions inside a Skeleton card: the deadline and two buttons. */
export default function SkeletonActions() {
  return (
    <Row gap={8}>
      <Stack gap={8} grow>
        <SkeletonShape width="60%" height={10} />
        <SkeletonShape width="75%" height={10} />
      </Stack>
      <SkeletonShape width={78} height={TOUCH} radius={RADIUS.control} />
      <SkeletonShape width={58} height={TOUCH} radius={RADIUS.control} />
    </Row>
  );
}
