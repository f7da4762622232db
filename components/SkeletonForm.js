import Skeleton from './Skeleton';
import SkeletonSection from './SkeletonSection';

/** A loading editor: its preview card, `previewHeight` tall, over its fields. */
export default function SkeletonForm({ previewHeight = 136 }) {
  return (
    <>
      <Skeleton height={previewHeight} />
      <SkeletonSection />
      <SkeletonSection count={2} />
      <SkeletonSection count={2} />
      <SkeletonSection />
    </>
  );
}
