import { instantOf, MINUTE } from '../../functions/src/domain/calendar.js';
import { moveFields, PATH, riderFields } from '../../functions/src/domain/fulfilment/statusPath.js';
import { LOGINS } from '../logins.js';

// When each step is taken on an ordinary day, in minutes from the start of the slot.
const MINUTES = { preparing: -150, packed: -75, out_for_delivery: -12, delivered: 14 };

const DEMO_RIDER = riderFields({ ...LOGINS.rider, id: LOGINS.rider.uid });

/**
 * The fields that the kitchen's own moves leave on a delivery taken as far as `status`. It queues
 * none of their messages, which would fill the demo's inbox with weeks of old news.
 */
export function progressTo(status, { date, slot, statusTimes }) {
  const timeOf = (to) => instantOf(date, slot.start) + MINUTES[to] * MINUTE;
  return PATH.slice(1, PATH.indexOf(status) + 1).reduce(
    (fields, to) => ({ ...fields, ...moveFields(fields, { to }, timeOf(to)) }),
    { statusTimes, ...(status !== 'preparing' && DEMO_RIDER) },
  );
}
