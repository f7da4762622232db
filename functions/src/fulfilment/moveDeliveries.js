// The one way a delivery moves along its path, for the kitchen and for riders.
import { makeDeliveryGood } from '../booking/ourFault.js';
import { dropMessageOf } from '../domain/fulfilment/dropMessages.js';
import { FAIL_REASONS } from '../domain/fulfilment/failReasons.js';
import { Refusal } from '../domain/refusal.js';
import { STATUS_NAMES } from '../domain/statuses.js';
import { moveFields, moveProblem } from '../domain/fulfilment/statusPath.js';
import { counted, shortDate } from '../domain/wording.js';
import { queueMessage } from '../platform/outbox.js';
import { changeDrops } from './changeDrops.js';

/** "12 orders of Thu 7 Jan" */
export const ordersInWords = (drops) =>
  `${counted(drops.length, 'order')} of ${shortDate(drops[0].date)}`;

/** Takes deliveries to the status `to`. 'failed' needs a `failReason`; 'delivered' takes `deliveredTo`. */
export function moveDeliveries(ctx, { deliveryIds, ...move }) {
  const { now } = ctx;
  const isOurFault = move.to === 'failed' && FAIL_REASONS[move.failReason].ours;

  async function write(tx, delivery) {
    const { id: deliveryId, userId } = delivery;
    const fields = moveFields(delivery, move, now);
    const repaid =
      isOurFault &&
      (await makeDeliveryGood(ctx, tx, { userId, deliveryId, reason: 'failed_drop' }));
    // Repaying has already swapped this delivery, and a commit swaps a document once.
    (repaid.credits ? tx.update : tx.swap)('deliveries', deliveryId, fields);
    const message = dropMessageOf({ ...delivery, ...fields }, now);
    if (message) queueMessage(tx, now, message);
  }

  return changeDrops(ctx, {
    deliveryIds,
    // A commit can change a customer's book once, and two drops may be the same customer's.
    ...(isOurFault && { perCommit: 1 }),
    isDone: ({ status }) => status === move.to,
    problemOf: (delivery) => moveProblem(delivery, move.to, now),
    write,
    deed: (drops) => ({
      action: 'moveOrders',
      summary: `Marked ${ordersInWords(drops)} ${STATUS_NAMES[move.to].toLowerCase()}`,
    }),
  });
}

/** The same for one delivery, refusing if it is stuck. A repeat changes nothing and succeeds. */
export async function moveDelivery(ctx, { deliveryId, ...move }) {
  const { stuck } = await moveDeliveries(ctx, { ...move, deliveryIds: [deliveryId] });
  if (stuck.length) throw new Refusal(stuck[0].reason, `${stuck[0].message}.`);
}
