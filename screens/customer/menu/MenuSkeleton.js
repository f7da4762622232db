import Row from '../../../components/Row';
import Skeleton from '../../../components/Skeleton';
import Stack from '../../../components/Stack';

export default function MenuSkeleton() {
  return [150, 180, 90].map((headingWidth) => (
    <Stack key={headingWidth} gap={10}>
      <Skeleton height={22} width={headingWidth} />
      <Row>
        <Skeleton height={190} grow />
        <Skeleton height={190} grow />
      </Row>
    </Stack>
  ));
}
