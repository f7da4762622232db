import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { SECOND } from '#domain/calendar';
import { useToast } from '../context/OverlayContext';
import { useApis } from '../context/PlatformContext';
import { useAction } from './useAction';
import { useLivePages } from './useLivePages';
import { useToday } from './useNow';
import { usePages } from './usePages';

// The kitchen reads a customer through callables, which have no listener, so open screens poll.
const POLL_INTERVAL_MS = 20 * SECOND;

export const useFindCustomer = () => useAction(useApis().customers.find);

export const useRecentBuyers = () =>
  useQuery({
    queryKey: ['recentBuyers'],
    queryFn: useApis().customers.recent,
    select: ({ buyers }) => buyers,
  });

/** `{ contact, passes, unfinished, actions }`. `unfinished` are the deliveries that hold credits. */
export function useCustomer(customerId) {
  const { customers } = useApis();
  return useQuery({
    queryKey: ['customer', customerId],
    queryFn: () => customers.get(customerId),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

/** A customer's deliveries by date, descending. Pages load until one is dated today or earlier. */
export function useCustomerDeliveries(customerId) {
  const { orders } = useApis();
  const today = useToday();
  const watch = (count) => orders.watchLatest(customerId, count);
  const pages = useLivePages({ queryKey: ['customerDeliveries', customerId], watch });

  useEffect(() => {
    if (pages.data?.every(({ date }) => date > today)) pages.loadMore();
  }, [pages, today]);

  return pages;
}

export function useCustomerStatement(passId) {
  const { customers } = useApis();
  return usePages({
    queryKey: ['customer', 'statement', passId],
    queryFn: ({ pageParam }) => customers.statement(passId, pageParam),
    getNextPageParam: ({ entries }) => (entries.at(-1)?.seq > 1 ? entries.at(-1).seq : null),
    select: ({ pages }) => pages.flatMap(({ entries }) => entries),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

/** An action on a customer's behalf. What callables gave isn't live, so it is asked for again. */
export function useDeed(send) {
  const client = useQueryClient();
  const toast = useToast();
  return useAction(async (input) => {
    const answer = await send(input).finally(() => {
      client.invalidateQueries({ queryKey: ['customer'] });
      client.invalidateQueries({ queryKey: ['sales'] });
    });
    toast({ message: answer.message });
    return answer;
  });
}

export const useMakeGood = () => useDeed(useApis().customers.makeGood);
export const useExtendPass = () => useDeed(useApis().customers.extendPass);
