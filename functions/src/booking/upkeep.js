// Changes to a customer's whole book that other areas make, inside their own transactions.
import * as changes from '../domain/booking/upkeep.js';
import { changeBook } from './changeBook.js';

/** Takes `{ userId, slotId, replacement }`, the last a whole slot. Gives `{ moved, kept }`. */
export const moveOffSlot = (ctx, tx, { userId, ...input }) =>
  changeBook(ctx, tx, { scope: { userId }, operation: changes.moveOffSlot, input });

/** Stops the schedules and cancels what is in the kitchen, or in `statuses`. Gives `{ cancelledIds }`. */
export const closeBook = (ctx, tx, { userId, ...input }) =>
  changeBook(ctx, tx, { scope: { userId }, operation: changes.closeBook, input });
