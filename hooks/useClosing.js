import { effectOfClosing } from '#domain/catalog/closedDays';
import { useApis } from '../context/PlatformContext';
import { useAction } from './useAction';
import { useLiveQuery } from './useLiveQuery';

/** What closing `date` would refund, live. */
export function useEffectOfClosing(date) {
  const { closedDays } = useApis();
  return useLiveQuery({
    queryKey: ['closing', date],
    watch: () => closedDays.watchUnfinishedOn(date),
    select: effectOfClosing,
    gcTime: 0,
  });
}

export const useCloseDay = () => useAction(useApis().closedDays.close);
export const useReopenDay = () => useAction(useApis().closedDays.reopen);
