// How other areas put the kitchen's faults right, inside their own transactions.
// Each tells the customer.
import * as changes from '../domain/booking/ourFault.js';
import { changeBook, changeBooks } from './changeBook.js';

/** `reason` is 'closed_day' or 'kitchen'. Gives `{ cancelledIds }`. */
export const cancelAsOurFault = (ctx, tx, { userId, deliveryIds, reason, note }) =>
  changeBook(ctx, tx, {
    scope: { userId, deliveryIds },
    operation: changes.cancelAsOurFault,
    input: { deliveryIds, reason, note },
  });

/** The same for the `deliveries` of many customers, in one commit. Gives the ids it cancelled. */
export async function cancelAllAsOurFault(ctx, tx, { deliveries, reason, note }) {
  const idsOf = (records) => records.map(({ id }) => id);
  const reports = await changeBooks(ctx, tx, {
    scopes: [...new Set(deliveries.map(({ userId }) => userId))].map((userId) => ({
      userId,
      deliveryIds: idsOf(deliveries.filter((delivery) => delivery.userId === userId)),
    })),
    operation: changes.cancelAsOurFault,
    input: { deliveryIds: idsOf(deliveries), reason, note },
  });
  return reports.flatMap(({ cancelledIds }) => cancelledIds);
}

/** `reason` is 'failed_drop' or 'problem'. Gives `{ credits, pass }`; a second time, 0 credits. */
export const makeDeliveryGood = (ctx, tx, { userId, deliveryId, reason }) =>
  changeBook(ctx, tx, {
    scope: { userId, deliveryIds: [deliveryId] },
    operation: changes.makeDeliveryGood,
    input: { deliveryId, reason },
  });
