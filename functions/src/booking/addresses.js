// Keeps deliveries and schedules in step with the address book, inside the caller's transaction.
import * as changes from '../domain/booking/addressChanges.js';
import { readBooks } from './books.js';
import { changeBook } from './changeBook.js';

/** Whether a running schedule or an open delivery goes to the address. */
export async function isAddressInUse(ctx, tx, { userId, addressId }) {
  const [{ book }] = await readBooks(tx, [{ userId }]);
  return changes.isAddressInUse(book, addressId, ctx.now);
}

/** Takes `{ userId, addressId, replacement }`, the last a whole address with its `id`. */
export const replaceAddress = (ctx, tx, { userId, ...input }) =>
  changeBook(ctx, tx, { scope: { userId }, operation: changes.replaceAddress, input });

/** Copies an edited address, with its `id`, onto its open deliveries. */
export const applyAddressEdit = (ctx, tx, { userId, address }) =>
  replaceAddress(ctx, tx, { userId, addressId: address.id, replacement: address });
