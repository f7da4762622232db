// What other areas do to passes, inside their own transactions.
import * as changes from '../domain/booking/passChanges.js';
import { changeBook } from './changeBook.js';
import { planningNeeds } from './world.js';

/** Creates a paid pass, once per `passId`, and runs the planner. Gives `{ pass, bookedDates }`. */
export const grantPass = (ctx, tx, { userId, passId, paymentId, product }) =>
  changeBook(ctx, tx, {
    scope: { userId, type: product.type, passIds: [passId] },
    operation: changes.grantPass,
    // Money that a job finds late has no customer looking on.
    input: { passId, paymentId, product, watched: ctx.caller?.uid === userId },
    needs: planningNeeds,
  });

const onPass =
  (operation) =>
  (ctx, tx, { userId, ...input }) =>
    changeBook(ctx, tx, { scope: { userId, passIds: [input.passId] }, operation, input });

/** Takes `{ userId, passId, lastDate }`, tells the customer, and gives `{ pass, creditsBack, extended }`. */
export const extendPass = onPass(changes.extendPass);

/**
 * Takes `{ userId, passId, evenIfUsed? }` and returns `{ pass, spentCredits, cancelledDates, warnings }`.
 * The caller records the refund.
 */
export const voidPass = onPass(changes.voidPass);
