import { mondayOf } from '#domain/calendar';
import { useApis } from '../context/PlatformContext';
import { useLiveQuery } from './useLiveQuery';
import { useToday } from './useNow';

/** Every time slot, retired ones too, earliest first. */
export const useSlots = () =>
  useLiveQuery({ queryKey: ['slots'], watch: useApis().slots.watch, saved: true });

/** How many places are taken in each slot, from today on. */
export function useSlotLoads() {
  const { slots } = useApis();
  const today = useToday();
  return useLiveQuery({
    queryKey: ['slotLoads'],
    watch: () => slots.watchLoadsFrom(today),
    saved: true,
  });
}

/** The days that the kitchen is closed, from this Monday on. */
export function useClosedDays() {
  const { slots } = useApis();
  const monday = mondayOf(useToday());
  return useLiveQuery({
    queryKey: ['closedDays'],
    watch: () => slots.watchClosedDaysFrom(monday),
    saved: true,
  });
}
