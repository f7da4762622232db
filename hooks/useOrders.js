import { useQueryClient } from '@tanstack/react-query';
import { useAccount } from '../context/AccountContext';
import { useApis } from '../context/PlatformContext';
import { useLivePages } from './useLivePages';
import { useLiveQuery } from './useLiveQuery';

// The first page must reach past two full schedules' coming deliveries.
const PAGE = 40;
const LISTS = [
  ['deliveries', 'current'],
  ['orders', PAGE],
];

/** The customer's orders in every status, the furthest ahead first, live and paged. */
export function useLatestOrders() {
  const { orders } = useApis();
  const { uid } = useAccount();
  const watch = (count) => orders.watchLatest(uid, count);
  return useLivePages({ queryKey: ['orders'], watch, pageSize: PAGE, saved: true });
}

/** One order, live, drawn at once from any list that holds it. Null when it isn't the customer's. */
export function useOrder(deliveryId) {
  const { orders } = useApis();
  const client = useQueryClient();
  return useLiveQuery({
    queryKey: ['order', deliveryId],
    watch: () => orders.watchOne(deliveryId),
    // The lists are fresher than what an earlier visit left behind.
    gcTime: 0,
    initialData: () =>
      LISTS.flatMap((key) => client.getQueryData(key) ?? []).find(({ id }) => id === deliveryId),
  });
}
