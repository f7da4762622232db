import { dateOf } from '#domain/calendar';
import { inArrivalOrder, isPast } from '#domain/fulfilment/orders';
import { monthAndYear, weekInWords } from '#domain/wording';

function underHeadings(orders, headingOf) {
  const headings = orders.map(({ date }) => headingOf(date));
  return orders.flatMap((order, i) =>
    headings[i] === headings[i - 1] ? [order] : [{ id: headings[i], heading: headings[i] }, order],
  );
}

/** Week by week, and then what was cancelled, so that a pause doesn't bury the bowls that come. */
export function upcomingRows(current, latest, now) {
  const ahead = (orders) => inArrivalOrder(orders.filter((order) => !isPast(order, now)));
  const coming = current.filter(({ status }) => status !== 'cancelled');
  // The two lists hear of a cancellation a moment apart.
  const cancelled = latest.filter(
    ({ id, status }) => status === 'cancelled' && !coming.some((order) => order.id === id),
  );
  return [
    ...underHeadings(ahead(coming), (date) => weekInWords(date, dateOf(now))),
    ...underHeadings(ahead(cancelled), () => 'No longer coming'),
  ];
}

export const pastRows = (orders, now) =>
  underHeadings(
    inArrivalOrder(orders.filter((order) => isPast(order, now))).reverse(),
    monthAndYear,
  );
