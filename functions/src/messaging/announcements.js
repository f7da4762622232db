import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import { ANNOUNCEMENTS_A_DAY } from '../domain/messaging/announcements.js';
import { Refusal } from '../domain/refusal.js';
import { counted } from '../domain/wording.js';
import { recordStaffAction } from '../platform/audit.js';
import { checkDailyCaps } from '../platform/dailyCaps.js';
import { queueMessage } from '../platform/outbox.js';
import { idForRequest } from '../platform/requestIds.js';
import { sweep } from '../platform/sweep.js';

const READERS_PER_STEP = 200;
const DAILY_CAP = {
  key: 'announcements',
  limit: ANNOUNCEMENTS_A_DAY,
  message: `Customers have had ${ANNOUNCEMENTS_A_DAY} announcements today. Send this one tomorrow.`,
};

const audienceIn = (store) =>
  store
    .query('users')
    .where('role', '==', 'customer')
    .where('notifPrefs.promo', '==', true)
    .where('deletionRequestedAt', '==', null);

export async function countAudience({ store }) {
  return { readers: await store.count(audienceIn(store)) };
}

/** Records an announcement and its first step. The steps do the sending. */
export async function sendAnnouncement(ctx, { requestId, title, body, link }) {
  const { store, now, caller } = ctx;
  const announcementId = idForRequest(caller.uid, requestId);
  const { readers } = await countAudience(ctx);

  await store.transact(async (tx) => {
    const earlier = await tx.peek('announcements', announcementId);
    if (earlier) {
      if (earlier.title === title && earlier.body === body) return;
      throw new Refusal('already-sent', 'This went out before you changed its words.');
    }
    if (!readers) throw new Refusal('no-readers', 'No customer has offers switched on yet.');
    const countUse = await checkDailyCaps(tx, now, [DAILY_CAP]);
    countUse();
    const progress = { reached: 0, createdAt: now, finishedAt: null };
    tx.swap('announcements', announcementId, { title, body, link, ...progress });
    tx.create('announcementSteps', store.newId(), { announcementId, after: null });
    recordStaffAction(tx, ctx, {
      action: 'sendAnnouncement',
      summary: `Sent an announcement to ${counted(readers, 'customer')}`,
    });
  });
  return { announcementId };
}

/**
 * Queues an announcement for one page of readers, and gives the id of the step that it leaves for
 * the next page, or null. So no run is long, however many readers there are.
 */
export const takeStep = ({ store, now }, stepId) =>
  store.transact(async (tx) => {
    const step = await tx.peek('announcementSteps', stepId);
    if (!step) return null;
    const { announcementId, after } = step;
    const page = audienceIn(store).orderBy(FieldPath.documentId()).select().limit(READERS_PER_STEP);
    const readers = await store.find(after ? page.startAfter(after) : page);
    const { title, body, link } = await store.get('announcements', announcementId);

    const message = { key: `announcement_${announcementId}`, kind: 'promo', title, body, link };
    readers.forEach(({ id }) => queueMessage(tx, now, { ...message, userId: id }));
    const nextId = readers.length === READERS_PER_STEP ? store.newId() : null;
    // The swap lets only one of two overlapping runs take the step.
    tx.swap('announcementSteps', stepId, { after });
    tx.remove('announcementSteps', stepId);
    if (nextId)
      tx.create('announcementSteps', nextId, { announcementId, after: readers.at(-1).id });
    tx.update('announcements', announcementId, {
      reached: FieldValue.increment(readers.length),
      finishedAt: nextId ? null : now,
    });
    return nextId;
  });

/** Carries on with the announcements whose trigger failed or never came. */
export function finishAnnouncements(ctx) {
  const query = ctx.store.query('announcementSteps');
  return sweep(ctx.store, { name: 'finishAnnouncements', query }, async ({ id }) => {
    let stepId = id;
    while (stepId) stepId = await takeStep(ctx, stepId);
  });
}
