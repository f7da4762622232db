import { DAY, MINUTE } from '../domain/calendar.js';
import { IDLE_MINUTES, RECHECK_DAYS } from '../domain/billing/checkout.js';
import { sweep } from '../platform/sweep.js';
import { markFailed, recheck } from './confirmation.js';

const CONCURRENCY = 4;

const ordersThatAre = (store, status) => store.query('payments').where('status', '==', status);

/** Finishes the purchase of someone whose app died, and frees the coupon of someone who left. */
export function settleOpenOrders(ctx) {
  const query = ordersThatAre(ctx.store, 'created');
  const job = { name: 'settleOpenOrders', query, concurrency: CONCURRENCY };
  return sweep(ctx.store, job, async (order) => {
    try {
      await recheck(ctx, order);
    } finally {
      if (ctx.now - order.createdAt >= IDLE_MINUTES * MINUTE) await markFailed(ctx, order);
    }
  });
}

/** UPI money can arrive long after its payment seemed to fail. */
export function recheckFailedOrders(ctx) {
  const query = ordersThatAre(ctx.store, 'failed')
    .where('createdAt', '>=', new Date(ctx.now - RECHECK_DAYS * DAY))
    .orderBy('createdAt');
  const job = { name: 'recheckFailedOrders', query, concurrency: CONCURRENCY };
  return sweep(ctx.store, job, (order) => recheck(ctx, order));
}
