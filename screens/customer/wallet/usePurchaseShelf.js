import { dateOf } from '#domain/calendar';
import { monthAndYear } from '#domain/wording';
import { groupedList } from '../../../components/groupedList';
import SkeletonCards from '../../../components/SkeletonCards';
import { usePayments } from '../../../hooks/usePayments';
import PurchaseLine from './PurchaseLine';

export function usePurchaseShelf() {
  const payments = usePayments();
  return {
    queries: [payments],
    skeleton: <SkeletonCards heights={[152, 228]} />,
    list: groupedList(payments, ({ createdAt }) => monthAndYear(dateOf(createdAt)), PurchaseLine),
    empty: {
      icon: 'card-outline',
      title: 'No purchases yet',
      message: 'Each payment will be listed here, whether or not it went through.',
    },
  };
}
