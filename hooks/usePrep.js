import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { MINUTE } from '#domain/calendar';
import { joinOutcomes } from '#domain/fulfilment/dispatch';
import { useApis } from '../context/PlatformContext';
import { useAction } from './useAction';
import { useLiveQuery } from './useLiveQuery';
import { useToday } from './useNow';

/** Every customer's deliveries on a date, bar the skipped and cancelled. */
export function useDayOrders(date) {
  const { prep } = useApis();
  return useLiveQuery({
    queryKey: ['prep', 'day', date],
    watch: () => prep.watchDay(date),
    // Unchanged orders keep their identity already, and comparing thousands again is slow.
    structuralSharing: false,
  });
}

/** Deliveries of past days that never ended, oldest first. */
export function useOverdueOrders() {
  const { prep } = useApis();
  const today = useToday();
  return useLiveQuery({
    queryKey: ['prep', 'overdue', today],
    watch: () => prep.watchOverdue(today),
  });
}

/** `{ date, salad, fruit }` for two weeks `from` a date. Sums can't be watched, so they are polled. */
export function useBowlsAhead(from) {
  const { prep } = useApis();
  return useQuery({
    queryKey: ['prep', 'ahead', from],
    queryFn: () => prep.countAhead(from),
    enabled: useIsFocused(),
    refetchInterval: MINUTE,
  });
}

/** The PDF of the prep sheet and labels, made afresh for each visit. */
export function usePrepSheet(day) {
  const { prep } = useApis();
  return useQuery({
    queryKey: ['prep', 'sheet', day],
    queryFn: () => prep.print(day),
    staleTime: Infinity,
    gcTime: 0,
  });
}

export const useMoveOrders = () => useAction(useApis().prep.move);

export const useCancelOrders = () => useAction(useApis().prep.cancel);

/** Takes a list of `{ riderId, deliveryIds }`. */
export function useAssignRiders() {
  const { prep } = useApis();
  return useAction((rounds) => Promise.all(rounds.map(prep.assign)).then(joinOutcomes));
}
