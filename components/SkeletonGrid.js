import { RADIUS, TOUCH } from '../utils/theme';
import Row from './Row';
import SkeletonShape from './SkeletonShape';
import Stack from './Stack';

/** Rows of equal cells inside a Skeleton card: a calendar, a row of buttons or of figures. */
export default function SkeletonGrid({ rowCount = 1, columnCount, cellHeight = TOUCH }) {
  const cells = Array.from({ length: columnCount }, (_, index) => (
    <SkeletonShape key={index} height={cellHeight} radius={RADIUS.control} style={{ flex: 1 }} />
  ));
  return (
    <Stack gap={6}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap={6}>
          {cells}
        </Row>
      ))}
    </Stack>
  );
}
