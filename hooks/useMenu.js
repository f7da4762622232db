import { mondayOf } from '#domain/calendar';
import { useApis } from '../context/PlatformContext';
import { useLiveQuery } from './useLiveQuery';
import { useToday } from './useNow';

/** The published days from this Monday on, in date order. */
export function useMenuDays() {
  const { menu } = useApis();
  const monday = mondayOf(useToday());
  return useLiveQuery({
    queryKey: ['menu', 'days'],
    watch: () => menu.watchDaysFrom(monday),
    from: monday,
    saved: true,
  });
}

export const useMenuItems = () =>
  useLiveQuery({ queryKey: ['menu', 'items'], watch: useApis().menu.watchItems, saved: true });

export const useFruitFacts = () =>
  useLiveQuery({ queryKey: ['menu', 'facts'], watch: useApis().menu.watchFruitFacts, saved: true });
