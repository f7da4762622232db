import Skeleton from '../../../components/Skeleton';
import SkeletonCards from '../../../components/SkeletonCards';
import SkeletonSection from '../../../components/SkeletonSection';
import SkeletonValueRows from '../../../components/SkeletonValueRows';
import { RADIUS } from '../../../utils/theme';
import TicketSkeleton from './TicketSkeleton';

export default function CheckoutSkeleton() {
  return (
    <>
      <TicketSkeleton />
      <Skeleton height={42} radius={RADIUS.control} />
      <SkeletonSection />
      <SkeletonValueRows rowCount={2} />
      <SkeletonCards heights={[76]} />
    </>
  );
}
