import { keepPreviousData, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount } from '../context/AccountContext';
import { useApis } from '../context/PlatformContext';
import { useLiveQuery } from './useLiveQuery';

const FIRST_PAGE = 40;
const LISTS = [
  ['deliveries', 'current'],
  ['orders', FIRST_PAGE],
];

/**
 * The customer's latest orders, all live, with `showMore` while there may be older ones. Each call
 * doubles the one listener's reach, so scrolling back reads at most twice what it shows.
 */
export function useLatestOrders() {
  const { orders } = useApis();
  const { uid } = useAccount();
  const [reach, setReach] = useState(FIRST_PAGE);
  const latest = (count) => ({
    queryKey: ['orders', count],
    watch: () => orders.watchLatest(uid, count),
  });
  const first = useLiveQuery({ ...latest(FIRST_PAGE), saved: true });
  const all = useLiveQuery({
    ...latest(reach),
    saved: reach === FIRST_PAGE,
    placeholderData: keepPreviousData,
  });
  const isWaiting = all.isPlaceholderData || all.data === undefined;
  return {
    orders: all.data ?? first.data ?? [],
    page: { ...all, data: isWaiting ? undefined : all.data },
    showMore: !isWaiting && all.data.length === reach ? () => setReach(reach * 2) : undefined,
  };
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
