import { TYPE } from '../utils/theme';
import Skeleton from './Skeleton';
import SkeletonRow from './SkeletonRow';
import Stack from './Stack';

const ROW_HEIGHT = 64;

/** A loading heading over a ListCard of `rowCount` rows. */
export default function SkeletonList({ rowCount, pictureSize = 36 }) {
  return (
    <Stack gap={10}>
      <Skeleton height={TYPE.label.lineHeight} width={120} />
      <Skeleton height={rowCount * ROW_HEIGHT + 8}>
        {Array.from({ length: rowCount }, (_, index) => (
          <SkeletonRow key={index} pictureSize={pictureSize} />
        ))}
      </Skeleton>
    </Stack>
  );
}
