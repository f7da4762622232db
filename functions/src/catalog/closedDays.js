import { cancelAllAsOurFault } from '../booking/ourFault.js';
import { addDays, dateOf } from '../domain/calendar.js';
import { closeDayInput, reopenDayInput, requireComingDay } from '../domain/catalog/closedDays.js';
import { IN_KITCHEN } from '../domain/statuses.js';
import { counted, shortDate } from '../domain/wording.js';
import { recordStaffAction } from '../platform/audit.js';
import { sweep, sweepPages } from '../platform/sweep.js';
import { createSweepSignal, requestJob } from './jobRequests.js';

const DELIVERIES_PER_COMMIT = 50;

const queryInKitchen = (store, date) =>
  store.query('deliveries').where('date', '==', date).where('status', 'in', IN_KITCHEN);

/** Cancels a closed date's deliveries that are in the kitchen, until `signal` aborts. Returns how many. */
async function refundDay(ctx, date, signal) {
  const { store } = ctx;
  let refundedCount = 0;

  async function cancelPage(tx, deliveries) {
    const closure = await tx.get('closedDays', date);
    if (!closure) return [];
    return cancelAllAsOurFault(ctx, tx, { deliveries, reason: 'closed_day', note: closure.reason });
  }

  const query = queryInKitchen(store, date).select('userId');
  const job = { name: `Closing ${date}`, query, size: DELIVERIES_PER_COMMIT, signal };
  await sweepPages(store, job, async (page) => {
    const cancelledIds = await store.transact((tx) => cancelPage(tx, page));
    refundedCount += cancelledIds.length;
  });
  return refundedCount;
}

const formatDeliveries = (count) => counted(count, 'delivery', 'deliveries');

async function closeDay(ctx, { date, reason }) {
  const { store, now } = ctx;
  const signal = createSweepSignal();
  requireComingDay(date, dateOf(now));
  const closed = `Closed ${shortDate(date)}`;
  // The day closes first, so that nothing new is booked while the refunds are made.
  await store.transact(async (tx) => {
    if ((await tx.peek('closedDays', date))?.reason === reason) return;
    tx.swap('closedDays', date, { date, reason });
    recordStaffAction(tx, ctx, { action: 'closeDay', summary: `${closed} (${reason})` });
  });
  const refunded = await refundDay(ctx, date, signal);
  const pending = await store.count(queryInKitchen(store, date));
  if (pending) await requestJob(store, 'refundClosedDays');
  return {
    refunded,
    pending,
    message: refunded ? `${closed}, and made good ${formatDeliveries(refunded)}.` : `${closed}.`,
    warnings: pending
      ? [`We are still making good ${formatDeliveries(pending)}, which can take a few minutes.`]
      : [],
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
  closeDay: { access: ['kitchen'], input: closeDayInput, run: closeDay },
  reopenDay: { access: ['kitchen'], input: reopenDayInput, run: reopenDay },
};
