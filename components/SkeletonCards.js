import Skeleton from './Skeleton';

/** A column of card-shaped skeletons, one for each of `heights`. */
export default function SkeletonCards({ heights = [96, 96, 96] }) {
  return heights.map((height, i) => <Skeleton key={i} height={height} />);
}
