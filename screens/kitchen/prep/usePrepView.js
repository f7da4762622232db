import { useMemo, useState } from 'react';
import { isDate } from '#domain/calendar';
import { workingDayFrom } from '#domain/fulfilment/prep';
import { isUnfinished } from '#domain/statuses';
import { useToday } from '../../../hooks/useNow';
import { useDayOrders } from '../../../hooks/usePrep';
import { filtersOf } from './filters';
import { prepRows } from './prepRows';

const NONE = new Set();

/** What the route's `date`, `slotId` and `show` put in view, and which of those orders are ticked. */
export function usePrepView(params) {
  const today = useToday();
  const date = isDate(params?.date) ? params.date : workingDayFrom(today);
  const day = useDayOrders(date);
  const slotId = day.data?.find((order) => order.slotId === params?.slotId)?.slotId;
  const filters = useMemo(() => filtersOf(day.data ?? []), [day.data]);
  const filter = filters.find(({ value }) => value === params?.show) ?? filters[0];

  const view = useMemo(() => {
    const inSlot = (day.data ?? []).filter((order) => !slotId || order.slotId === slotId);
    const shown = inSlot.filter(filter.fits);
    return { inSlot, workable: shown.filter(isUnfinished), rows: prepRows(shown) };
  }, [day.data, slotId, filter]);

  // Ticks belong to the view they were made in, so none is left behind out of sight.
  const [ticks, setTicks] = useState({ params, ids: NONE });
  const tickedIds = ticks.params === params ? ticks.ids : NONE;

  function tick(orders, on) {
    const ids = new Set(tickedIds);
    orders.forEach(({ id }) => (on ? ids.add(id) : ids.delete(id)));
    setTicks({ params, ids });
  }

  const ticked = view.workable.filter(({ id }) => tickedIds.has(id));
  const clearTicks = () => setTicks({ params, ids: NONE });
  return { ...view, date, day, slotId, filters, filter, tickedIds, ticked, tick, clearTicks };
}
