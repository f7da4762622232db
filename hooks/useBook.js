import { useMemo } from 'react';
import { useAccount } from '../context/AccountContext';
import { useAddresses } from './useAddresses';
import { useCurrentDeliveries } from './useDeliveries';
import { useNow } from './useNow';
import { useCurrentPasses } from './usePasses';
import { useSchedules } from './useSchedules';
import { useClosedDays, useSlotLoads, useSlots } from './useSlots';

function asOneQuery(queries, data) {
  const waiting = queries.filter((query) => query.data === undefined);
  const failed = waiting.filter(({ isError }) => isError);
  return {
    data: waiting.length ? undefined : data,
    isError: failed.length > 0,
    error: failed[0]?.error,
    refetch: () => failed.forEach((query) => query.refetch()),
  };
}

/**
 * One query whose data is the `{ book, world }` that the rules in #domain/booking take, with the
 * deliveries from this Monday on. It reads no slot loads, so to it no slot is ever full.
 */
export function useBook() {
  const { uid: userId } = useAccount();
  const now = useNow();
  const passes = useCurrentPasses();
  const schedules = useSchedules();
  const deliveries = useCurrentDeliveries();
  const slots = useSlots();
  const closedDays = useClosedDays();
  const addresses = useAddresses();
  const book = useMemo(
    () => ({ userId, passes: passes.data, schedules: schedules.data, deliveries: deliveries.data }),
    [userId, passes.data, schedules.data, deliveries.data],
  );
  const world = useMemo(
    () => ({ now, slots: slots.data, closedDays: closedDays.data, addresses: addresses.data }),
    [now, slots.data, closedDays.data, addresses.data],
  );
  return asOneQuery([passes, schedules, deliveries, slots, closedDays, addresses], { book, world });
}

/** `useBook` with the slot loads, for a screen that takes a place. */
export function useBookWithPlaces() {
  const known = useBook();
  const loads = useSlotLoads();
  const { book, world } = known.data ?? {};
  const withLoads = useMemo(() => ({ ...world, slotLoads: loads.data }), [world, loads.data]);
  return asOneQuery([known, loads], { book, world: withLoads });
}
