import { cancelAsOurFault } from '../booking/ourFault.js';
import {
  assignInput,
  cancelInput,
  fortnightInput,
  moveInput,
} from '../domain/fulfilment/dispatch.js';
import { Refusal } from '../domain/refusal.js';
import { isUnfinished } from '../domain/statuses.js';
import { alreadyMoved, riderFields } from '../domain/fulfilment/statusPath.js';
import { lostRace } from '../platform/store.js';
import { countBowlsAhead } from './bowlsAhead.js';
import { changeDrops } from './changeDrops.js';
import { moveDeliveries, ordersInWords } from './moveDeliveries.js';
import { printPrepSheet } from './prepPdf/print.js';

const hasEnded = (delivery) => (isUnfinished(delivery) ? null : alreadyMoved(delivery));

async function assignRider(ctx, { deliveryIds, riderId }) {
  const rider = await ctx.store.get('users', riderId);
  if (rider?.role !== 'rider' || rider.deletionRequestedAt) {
    throw new Refusal('not-found', 'That person is no longer a rider.', { field: 'riderId' });
  }
  const fields = { ...riderFields(rider), updatedAt: ctx.now };
  return changeDrops(ctx, {
    deliveryIds,
    isDone: (delivery) => delivery.riderId === riderId && isUnfinished(delivery),
    problemOf: hasEnded,
    write: (tx, { id }) => tx.swap('deliveries', id, fields),
    deed: (drops) => ({
      action: 'assignRider',
      summary: `Gave ${ordersInWords(drops)} to a rider`,
    }),
  });
}

const cancelOrders = (ctx, { deliveryIds, note }) =>
  changeDrops(ctx, {
    deliveryIds,
    perCommit: 1,
    isDone: ({ status }) => status === 'cancelled',
    problemOf: hasEnded,
    async write(tx, { id, userId }) {
      const cancellation = { userId, deliveryIds: [id], reason: 'kitchen', note };
      const { cancelledIds } = await cancelAsOurFault(ctx, tx, cancellation);
      if (!cancelledIds.length) throw lostRace();
    },
    deed: (drops) => ({ action: 'cancelOrders', summary: `Cancelled ${ordersInWords(drops)}` }),
  });

const access = ['kitchen'];

export const kitchenCalls = {
  moveOrders: { access, input: moveInput, run: moveDeliveries },
  assignRider: { access, input: assignInput, run: assignRider },
  cancelOrders: { access, input: cancelInput, run: cancelOrders },
  countBowlsAhead: { access, input: fortnightInput, run: countBowlsAhead },
  printPrepSheet,
};
