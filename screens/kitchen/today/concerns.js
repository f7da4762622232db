import { sumOf } from '#domain/booking/book';
import { BOWL_NAMES } from '#domain/bowls';
import { dateOf } from '#domain/calendar';
import { needsRider } from '#domain/fulfilment/dispatch';
import { FAIL_REASONS } from '#domain/fulfilment/failReasons';
import { groupsOf, slotsOf } from '#domain/fulfilment/prep';
import { isLate } from '#domain/fulfilment/statusPath';
import { clockTime, counted, listed, relativeDate, shortDate } from '#domain/wording';

const late = ([{ slotId, slot }, ...others]) => ({
  icon: 'alarm-outline',
  tone: 'danger',
  title: `${counted(others.length + 1, 'drop is', 'drops are')} late`,
  detail: `${slot.label} ended at ${clockTime(slot.end)}`,
  route: ['PrepList', { slotId, show: 'unfinished' }],
});

const riderless = (orders) => ({
  icon: 'bicycle-outline',
  title: `${orders.length} packed with no rider`,
  detail: listed(slotsOf(orders).map(({ label }) => label)),
  route: ['PrepList', { show: 'no_rider' }],
});

const neverEnded = (orders, today) => ({
  icon: 'time-outline',
  title: `${counted(orders.length, 'drop')} never ended`,
  detail: relativeDate(orders[0].date, today),
  route: ['PrepList', { date: orders[0].date, show: 'unfinished' }],
});

const failed = (orders) => ({
  icon: 'alert-circle-outline',
  title: `${counted(orders.length, 'drop')} failed today`,
  detail: [...new Set(orders.map(({ failReason }) => FAIL_REASONS[failReason].label))].join(' · '),
  route: ['PrepList', { show: 'failed' }],
});

function noMenu([first, ...later]) {
  const { date, types } = first;
  const booked = `${counted(
    sumOf(types, (type) => first[type]),
    'bowl',
  )} booked`;
  return {
    icon: 'leaf-outline',
    title: `No ${types.length > 1 ? 'menu' : BOWL_NAMES[types[0]].one} for ${shortDate(date)}`,
    detail: later.length ? `${booked}, and ${counted(later.length, 'more day')} to fill` : booked,
    route: ['MenuEditor', { date }],
  };
}

const reported = ({ length }) => ({
  icon: 'chatbubble-ellipses-outline',
  title: counted(length, 'problem report'),
  detail: 'Waiting for your answer',
  route: ['Reports'],
});

const misPaid = ({ length }) => ({
  icon: 'card-outline',
  title: `${counted(length, 'payment')} to review`,
  detail: 'Waiting for you to settle',
  route: ['PaymentReviews'],
});

/** What needs attention, most pressing first: a row's props, and the `route` to where it is fixed. */
export function concernsOf({ orders, overdue, menuGaps, reports, payments }, now) {
  const lateOrders = orders.filter((order) => isLate(order, now));
  const withStatus = (status) => orders.filter((order) => order.status === status);
  return [
    ...slotsOf(lateOrders).map((slot) => [late, slot.orders]),
    [riderless, withStatus('packed').filter(needsRider)],
    ...groupsOf(overdue, ({ date }) => date).map((own) => [neverEnded, own]),
    [failed, withStatus('failed')],
    [reported, reports],
    [noMenu, menuGaps],
    [misPaid, payments],
  ]
    .filter(([, records]) => records.length)
    .map(([describe, records]) => describe(records, dateOf(now)));
}
