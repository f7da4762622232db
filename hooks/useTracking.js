import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { arrivalOf, isFresh } from '#domain/fulfilment/arrival';
import { SECOND } from '#domain/calendar';
import { useApis, useServices } from '../context/PlatformContext';
import { useLiveQuery } from './useLiveQuery';
import { useNow, useRealClock } from './useNow';

const useIsFresh = (position) => useRealClock((realNow) => isFresh(position, realNow));

/** For a delivery that is out: its `arrival`, and the `rider`'s position for as long as that is fresh. */
export function useTracking(delivery) {
  const { drops } = useApis();
  const { data } = useLiveQuery({
    queryKey: ['riderPosition', delivery.id],
    watch: () => drops.watchPosition(delivery.id),
  });
  const rider = useIsFresh(data) ? data : null;
  return { rider, arrival: arrivalOf(delivery, rider, useNow()) };
}

/** The rider's side: 'off', 'failed', 'on', or 'searching' while customers have no fresh position. */
export function useSharing() {
  const { tripSharing } = useServices();
  const { mode, shared } = useSyncExternalStore(tripSharing.subscribe, tripSharing.state);
  const isSeen = useIsFresh(shared);
  return mode === 'on' && !isSeen ? 'searching' : mode;
}

/** What keeps this phone from sharing, or null. The system announces no change, so it is polled. */
export function useLocationObstacle({ enabled }) {
  const { tracker } = useServices();
  return useQuery({
    queryKey: ['locationObstacle'],
    queryFn: tracker.obstacle,
    networkMode: 'always',
    refetchInterval: 2 * SECOND,
    enabled,
  });
}
