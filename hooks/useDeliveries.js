import { mondayOf } from '#domain/calendar';
import { useAccount } from '../context/AccountContext';
import { useApis } from '../context/PlatformContext';
import { useAction } from './useAction';
import { useLiveQuery } from './useLiveQuery';
import { useToday } from './useNow';

/** The customer's deliveries from this Monday on, in date order, bar those they cancelled. */
export function useCurrentDeliveries() {
  const { deliveries } = useApis();
  const { uid } = useAccount();
  const monday = mondayOf(useToday());
  return useLiveQuery({
    queryKey: ['deliveries', 'current'],
    watch: () => deliveries.watchFrom(uid, monday),
    from: monday,
    saved: true,
  });
}

export function useDeliveriesBetween(first, last) {
  const { deliveries } = useApis();
  const { uid } = useAccount();
  return useLiveQuery({
    queryKey: ['deliveries', 'between', first, last],
    watch: () => deliveries.watchBetween(uid, first, last),
  });
}

export const useAddExtra = () => useAction(useApis().deliveries.addExtra);
export const useChangeDelivery = () => useAction(useApis().deliveries.change);
