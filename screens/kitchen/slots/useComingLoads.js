import { comingLoadsOf } from '#domain/catalog/slots';
import { useToday } from '../../../hooks/useNow';
import { useClosedDays, useSlotLoads } from '../../../hooks/useSlots';

/** Gives `loadsOf(slot)`, or undefined while the bookings load. */
export function useComingLoads() {
  const today = useToday();
  const slotLoads = useSlotLoads().data;
  const closedDays = useClosedDays().data;
  return (
    slotLoads && closedDays && ((slot) => comingLoadsOf(slot, { slotLoads, closedDays }, today))
  );
}
