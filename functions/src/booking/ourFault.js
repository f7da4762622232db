// How other areas put the kitchen's faults right, inside their own transactions.
// Both tell the customer.
import * as changes from '../domain/booking/ourFault.js';
import { changeBook } from './changeBook.js';

/** `reason` is 'closed_day' or 'kitchen'. Gives `{ cancelledIds }`. */
export const cancelAsOurFault = (ctx, tx, { userId, deliveryIds, reason, note }) =>
  changeBook(ctx, tx, {
    scope: { userId, deliveryIds },
    operation: changes.cancelAsOurFault,
    input: { deliveryIds, reason, note },
  });

/** `reason` is 'failed_drop' or 'problem'. Gives `{ credits, pass }`; a second time, 0 credits. */
export const makeDeliveryGood = (ctx, tx, { userId, deliveryId, reason }) =>
  changeBook(ctx, tx, {
    scope: { userId, deliveryIds: [deliveryId] },
    operation: changes.makeDeliveryGood,
    input: { deliveryId, reason },
  });
