import Skeleton from './Skeleton';
import SkeletonRow from './SkeletonRow';

const ROW_HEIGHT = 76;
const TITLE_WIDTHS = ['52%', '68%', '40%'];

/** A column of cards, one for each of `heights`, with as many rows sketched in as each has room for. */
export default function SkeletonCards({ heights = [96, 96, 96] }) {
  return heights.map((height, card) => (
    <Skeleton key={card} height={height}>
      {Array.from({ length: Math.max(1, Math.floor(height / ROW_HEIGHT)) }, (_, row) => (
        <SkeletonRow
          key={row}
          pictureSize={height >= ROW_HEIGHT ? 44 : 0}
          titleWidth={TITLE_WIDTHS[(card + row) % TITLE_WIDTHS.length]}
        />
      ))}
    </Skeleton>
  ));
}
