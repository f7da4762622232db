// Asking to be deleted, and changing one's mind. What happens after the wait is in removal.js.
import { releaseDrops } from '../accounts/staffDrops.js';
import { refuseIfLastOperator } from '../accounts/staffGuard.js';
import { readBooks } from '../booking/books.js';
import { closeBook } from '../booking/upkeep.js';
import { dateOf, SECOND } from '../domain/calendar.js';
import { canKeep, KEEP_DAYS, lossOf } from '../domain/accounts/privacy.js';
import { Refusal } from '../domain/refusal.js';
import { dropsFateInWords, STAFF_ROLES } from '../domain/accounts/staff.js';
import { counted } from '../domain/wording.js';
import { recordStaffAction } from '../platform/audit.js';
import { idForRequest } from '../platform/requestIds.js';

// No client's request id has a space, so no export can take this one.
const deletionIdOf = (uid) => idForRequest(uid, 'delete account');

const countWhere = (store, collection, equals) =>
  store.count(
    Object.entries(equals).reduce(
      (query, [field, value]) => query.where(field, '==', value),
      store.query(collection),
    ),
  );

function requireProfile(user) {
  if (user) return user;
  throw new Refusal('signed-out', 'Please sign in again.');
}

/** Leaving must strand neither the kitchen nor a customer whose lunch is in a rider's bag. */
async function refuseIfNeeded(ctx, reader, { id, role }) {
  if (role === 'kitchen') await refuseIfLastOperator(ctx, reader, id);
  const carried = { riderId: id, date: dateOf(ctx.now), status: 'out_for_delivery' };
  const drops = role === 'rider' && (await countWhere(ctx.store, 'deliveries', carried));
  if (drops) {
    const message = `You have ${counted(drops, 'drop')} on the road. Finish your trip first, or ask the kitchen to send another rider.`;
    throw new Refusal('on-a-trip', message);
  }
}

function messageOf(error) {
  if (error instanceof Refusal) return error.message;
  throw error;
}

/** What the caller stands to lose, and any `obstacle` to their leaving. It changes nothing. */
export async function previewDeletion(ctx) {
  const { store, caller, now } = ctx;
  const { id: userId } = requireProfile(caller.user);
  const [[{ book }], onTheWay, openPayments, obstacle = null] = await Promise.all([
    readBooks(store, [{ userId }]),
    countWhere(store, 'deliveries', { userId, date: dateOf(now), status: 'out_for_delivery' }),
    countWhere(store, 'payments', { userId, status: 'created' }),
    refuseIfNeeded(ctx, store, caller.user).catch(messageOf),
  ]);
  return { ...lossOf(book, now), onTheWay, openPayments, obstacle };
}

async function leaveStaff(ctx, tx, { id, role }) {
  const leftToDo = role === 'rider' ? dropsFateInWords(await releaseDrops(ctx, tx, id)) : '';
  const summary = ['Asked for their account to be deleted', leftToDo].filter(Boolean).join('. ');
  recordStaffAction(tx, ctx, { action: 'requestDeletion', summary });
}

export async function requestDeletion(ctx) {
  const { store, auth, now } = ctx;
  const userId = ctx.caller.uid;
  const deletionRequestedAt = await store.transact(async (tx) => {
    const user = requireProfile(await tx.peek('users', userId));
    if (user.deletionRequestedAt) return user.deletionRequestedAt;
    await refuseIfNeeded(ctx, tx, user);
    // Staff too, who may have been customers before they joined.
    await closeBook(ctx, tx, { userId });
    if (STAFF_ROLES[user.role]) await leaveStaff(ctx, tx, user);
    tx.swap('users', userId, { deletionRequestedAt: now });
    const request = { userId, kind: 'delete', status: 'pending', fileUrl: null, createdAt: now };
    tx.set('dataRequests', deletionIdOf(userId), request);
    return now;
  });
  await auth.revokeRefreshTokens(userId);
  return { deletionRequestedAt };
}

/** A revoked token still reaches a function for an hour, and must not undo what revoked it. */
async function requireSignInSinceRevoked({ auth, caller }) {
  const { tokensValidAfterTime } = await auth.getUser(caller.uid);
  if (caller.token.auth_time * SECOND < Date.parse(tokensValidAfterTime)) {
    throw new Refusal('signed-out', 'Sign in again to keep your account.');
  }
}

export const keepAccount = (ctx) =>
  ctx.store.transact(async (tx) => {
    const user = requireProfile(await tx.peek('users', ctx.caller.uid));
    if (!user.deletionRequestedAt) return;
    if (!canKeep(user, ctx.now)) {
      throw new Refusal(
        'too-late',
        `The ${KEEP_DAYS} days are over, so this account can't be kept.`,
      );
    }
    await requireSignInSinceRevoked(ctx);
    tx.swap('users', user.id, { deletionRequestedAt: null });
    tx.remove('dataRequests', deletionIdOf(user.id));
    if (STAFF_ROLES[user.role]) {
      recordStaffAction(tx, ctx, { action: 'keepAccount', summary: 'Kept their account' });
    }
  });
