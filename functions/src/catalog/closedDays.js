import { cancelAllAsOurFault } from '../booking/ourFault.js';
import { addDays, dateOf } from '../domain/calendar.js';
import { closeDayInput, reopenDayInput, requireComingDay } from '../domain/catalog/closedDays.js';
import { IN_KITCHEN } from '../domain/statuses.js';
import { counted, shortDate } from '../domain/wording.js';
import { recordStaffAction } from '../platform/audit.js';
import { sweep, sweepPages } from '../platform/sweep.js';

const DELIVERIES_PER_COMMIT = 50;

/** Cancels whatever a closed day still has in the kitchen, and counts the deliveries. */
async function refundDay(ctx, date) {
  const { store } = ctx;
  let refunded = 0;

  async function cancel(tx, deliveries) {
    const closure = await tx.get('closedDays', date);
    if (!closure) return [];
    return cancelAllAsOurFault(ctx, tx, { deliveries, reason: 'closed_day', note: closure.reason });
  }

  const inKitchen = store
    .query('deliveries')
    .where('date', '==', date)
    .where('status', 'in', IN_KITCHEN)
    .select('userId');
  const job = { name: `Closing ${date}`, query: inKitchen, size: DELIVERIES_PER_COMMIT };
  const { failed } = await sweepPages(store, job, async (page) => {
    const cancelledIds = await store.transact((tx) => cancel(tx, page));
    refunded += cancelledIds.length;
  });
  return { refunded, waiting: failed };
}

async function closeDay(ctx, { date, reason }) {
  requireComingDay(date, dateOf(ctx.now));
  const closed = `Closed ${shortDate(date)}`;
  // The day closes first, so that nothing new is booked while the refunds are made.
  await ctx.store.transact(async (tx) => {
    if ((await tx.peek('closedDays', date))?.reason === reason) return;
    tx.swap('closedDays', date, { date, reason });
    recordStaffAction(tx, ctx, { action: 'closeDay', summary: `${closed} (${reason})` });
  });
  const { refunded, waiting } = await refundDay(ctx, date);
  const deliveries = (count) => counted(count, 'delivery', 'deliveries');
  return {
    refunded,
    message: refunded ? `${closed}, and refunded ${deliveries(refunded)}.` : `${closed}.`,
    warnings: waiting ? [`We are still trying to refund ${deliveries(waiting)}.`] : [],
  };
}

async function reopenDay(ctx, { date }) {
  requireComingDay(date, dateOf(ctx.now));
  const summary = `Reopened ${shortDate(date)}`;
  await ctx.store.transact(async (tx) => {
    if (!(await tx.get('closedDays', date))) return;
    tx.remove('closedDays', date);
    recordStaffAction(tx, ctx, { action: 'reopenDay', summary });
  });
  return { message: summary };
}

/** Finishes any closing that was cut short. Yesterday counts, for one begun just before midnight. */
export function refundClosedDays(ctx) {
  const { store, now } = ctx;
  const query = store.query('closedDays').where('date', '>=', addDays(dateOf(now), -1));
  return sweep(store, { name: 'refundClosedDays', query }, ({ date }) => refundDay(ctx, date));
}

export const closedDayCalls = {
  closeDay: {
    access: ['kitchen'],
    input: closeDayInput,
    options: { timeoutSeconds: 300 },
    run: closeDay,
  },
  reopenDay: { access: ['kitchen'], input: reopenDayInput, run: reopenDay },
};
