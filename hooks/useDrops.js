import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { isOut } from '#domain/fulfilment/drops';
import { idsOf } from '#domain/fulfilment/prep';
import { useAccount } from '../context/AccountContext';
import { useApis } from '../context/PlatformContext';
import { useAction } from './useAction';
import { useLiveQuery } from './useLiveQuery';
import { useToday } from './useNow';

const DROPS = ['drops'];
const TALLY = { queryKey: ['dropTally'] };

/** The rider's unfinished drops of today, live. */
export function useDrops() {
  const { drops } = useApis();
  const { uid } = useAccount();
  const today = useToday();
  const select = useCallback((all) => all.filter(({ date }) => date === today), [today]);
  return useLiveQuery({ queryKey: DROPS, watch: () => drops.watchMine(uid), saved: true, select });
}

/** Today's `{ total, delivered, failed }` once known. It is counted again as the drops `left` change. */
export function useDropTally(left) {
  const { drops } = useApis();
  const client = useQueryClient();
  const today = useToday();
  const ids = idsOf(left).join();
  const { data } = useQuery({
    ...TALLY,
    queryFn: drops.countMine,
    retry: 2,
    meta: { saved: true },
  });

  useEffect(() => () => void client.invalidateQueries(TALLY), [client, ids, today]);

  return data?.date === today ? data : null;
}

/** A lost answer is no failure when the live list already shows the trip under way. */
export function useStartTrip() {
  const { drops } = useApis();
  const client = useQueryClient();
  return useAction((deliveryIds) =>
    drops.startTrip(deliveryIds).catch((error) => {
      const out = idsOf(client.getQueryData(DROPS).filter(isOut));
      if (!deliveryIds.every((id) => out.includes(id))) throw error;
      return { leftOut: 0 };
    }),
  );
}

export const useEndDrop = () => useAction(useApis().drops.end);
export const useCallCustomer = () => useAction(useApis().drops.callCustomer);
