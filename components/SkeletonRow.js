import Row from './Row';
import SkeletonShape from './SkeletonShape';
import Stack from './Stack';

/** A list row inside a Skeleton card. A `pictureSize` of 0 omits the picture. */
export default function SkeletonRow({ pictureSize = 44, titleWidth = '52%' }) {
  return (
    <Row gap={12}>
      {pictureSize > 0 && <SkeletonShape width={pictureSize} height={pictureSize} />}
      <Stack gap={8} grow>
        <SkeletonShape width={titleWidth} height={14} />
        <SkeletonShape width="88%" height={9} style={{ opacity: 0.7 }} />
      </Stack>
    </Row>
  );
}
