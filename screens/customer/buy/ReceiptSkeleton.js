import Skeleton from '../../../components/Skeleton';
import SkeletonCards from '../../../components/SkeletonCards';
import SkeletonValueRows from '../../../components/SkeletonValueRows';
import Stack from '../../../components/Stack';
import { RADIUS } from '../../../utils/theme';
import TicketSkeleton from './TicketSkeleton';

export default function ReceiptSkeleton() {
  return (
    <>
      <Stack align="center" style={{ paddingVertical: 9 }}>
        <Skeleton width={92} height={92} radius={RADIUS.pill} />
        <Skeleton width={230} height={28} />
        <Skeleton width={260} height={14} />
      </Stack>
      <TicketSkeleton />
      <SkeletonValueRows rowCount={2} />
      <SkeletonCards heights={[76]} />
    </>
  );
}
