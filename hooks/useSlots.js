import { useState } from 'react';
import { mondayOf } from '#domain/calendar';
import { useApis } from '../context/PlatformContext';
import { useAction } from './useAction';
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
    from: today,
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
    from: monday,
    saved: true,
  });
}

export const useSaveSlot = () => useAction(useApis().slots.save);
export const useRestoreSlot = () => useAction(useApis().slots.restore);

/** An action that also says how many customers it has `moved` so far. */
export function useRetireSlot() {
  const { slots } = useApis();
  const [moved, setMoved] = useState(0);
  const countMoved = (more) => setMoved((soFar) => soFar + more);
  return { ...useAction((input) => slots.retire(input, countMoved)), moved };
}
