import { DAY, SECOND } from '../domain/calendar.js';
import { EXPORT_DAYS, EXPORTS_A_DAY } from '../domain/accounts/privacy.js';
import { checkDailyCaps } from '../platform/dailyCaps.js';
import { queueMessage } from '../platform/outbox.js';
import { idForRequest } from '../platform/requestIds.js';
import { sweep } from '../platform/sweep.js';
import { exportText } from './exportText.js';

/** How long a run may take to make a file, and so how long another waits before it tries. */
export const ATTEMPT_SECONDS = 240;
const PART_BYTES = 900_000;

const exportsThatAre = (store, status) =>
  store.query('dataRequests').where('kind', '==', 'export').where('status', '==', status);

const dailyCapOf = (uid) => ({
  key: `exports ${uid}`,
  limit: EXPORTS_A_DAY,
  message: `You can ask for ${EXPORTS_A_DAY} copies a day. Please try again tomorrow.`,
});

const refuseOnUse = (refusal) => () => {
  throw refusal;
};

/** While one copy is being made, asking again gives that one. */
export const requestExport = ({ store, caller: { uid }, now }, { requestId }) =>
  store.transact(async (tx) => {
    const exportId = idForRequest(uid, requestId);
    if (await store.get('dataRequests', exportId)) return { exportId };
    // Read before the search, the count also makes two of one person's requests take turns.
    const countExport = await checkDailyCaps(tx, now, [dailyCapOf(uid)]).catch(refuseOnUse);
    const [pending] = await store.find(exportsThatAre(store, 'pending').where('userId', '==', uid));
    if (pending) return { exportId: pending.id };

    countExport();
    tx.create('dataRequests', exportId, {
      userId: uid,
      kind: 'export',
      status: 'pending',
      fileUrl: null,
      createdAt: now,
      triedAt: null,
    });
    return { exportId };
  });

/** Triggers can repeat and can meet the job, so only the run that gets the owner's id goes on. */
const claim = ({ store, now }, exportId) =>
  store.transact(async (tx) => {
    const request = await tx.peek('dataRequests', exportId);
    if (request?.kind !== 'export' || request.status !== 'pending') return null;
    if (request.triedAt && now - request.triedAt < ATTEMPT_SECONDS * SECOND) return null;
    if ((await store.get('users', request.userId)).deletionRequestedAt) return null;
    tx.swap('dataRequests', exportId, { triedAt: now });
    return request.userId;
  });

/** Stores the file as a chain of documents. Those of a failed attempt go at `removeAt` like any. */
async function writeFile(ctx, userId, removeAt) {
  const fileId = ctx.store.newId();
  const pathOf = (index) => `exportParts/${fileId}_${index}`;
  let part = { index: 0, text: '', bytes: 0 };
  let bytes = 0;
  const savePart = (nextUrl) =>
    ctx.store.set('exportParts', `${fileId}_${part.index}`, {
      userId,
      text: part.text,
      nextUrl,
      removeAt,
    });

  for await (const piece of exportText(ctx, userId)) {
    const size = Buffer.byteLength(piece);
    if (part.bytes + size > PART_BYTES) {
      await savePart(pathOf(part.index + 1));
      part = { index: part.index + 1, text: '', bytes: 0 };
    }
    part.text += piece;
    part.bytes += size;
    bytes += size;
  }
  await savePart(null);
  return { fileUrl: pathOf(0), bytes };
}

export async function makeExport(ctx, exportId) {
  const { store, now } = ctx;
  const userId = await claim(ctx, exportId);
  if (!userId) return;
  const expiresAt = now + EXPORT_DAYS * DAY;
  const file = await writeFile(ctx, userId, expiresAt);
  // Dated from the start, it would pass for news that its owner saw before leaving the screen.
  const finishedAt = await ctx.providers.clock.now();
  await store.batch((batch) => {
    batch.update('dataRequests', exportId, { ...file, status: 'ready', readyAt: now, expiresAt });
    queueMessage(batch, finishedAt, {
      key: `export_${exportId}`,
      userId,
      kind: 'account',
      title: 'Your data is ready',
      body: `Download your copy within ${EXPORT_DAYS} days. After that we remove it.`,
      link: 'my-data',
    });
  });
}

export function retryExports(ctx) {
  const query = exportsThatAre(ctx.store, 'pending');
  return sweep(ctx.store, { name: 'retryExports', query }, ({ id }) => makeExport(ctx, id));
}

export async function removeOldExports({ store, now }) {
  const name = 'removeOldExports';
  const requests = exportsThatAre(store, 'ready').where('expiresAt', '<=', new Date(now));
  await sweep(store, { name, query: requests }, ({ id }) =>
    store.update('dataRequests', id, { status: 'done', fileUrl: null, doneAt: now }),
  );
  const parts = store.query('exportParts').where('removeAt', '<=', new Date(now));
  return sweep(store, { name, query: parts.select('removeAt') }, ({ id }) =>
    store.remove('exportParts', id),
  );
}
