import { Refusal } from '../domain/refusal.js';
import { idForRequest } from '../platform/requestIds.js';

/**
 * Runs `save(tx, { id, before, others })` for the record `id` of a short list, or for a new one.
 * A retry finds what its first attempt made as `before`. `others` are the rest that are active.
 */
export async function saveListed({ store, caller }, collection, { id, requestId }, save) {
  const recordId = id ?? idForRequest(caller.uid, requestId);
  await store.transact(async (tx) => {
    const [before, active] = await Promise.all([
      tx.get(collection, recordId),
      store.find(store.query(collection).where('active', '==', true)),
    ]);
    if (id && !before) throw new Refusal('not-found', 'This is no longer there to edit.');
    save(tx, { id: recordId, before, others: active.filter((other) => other.id !== recordId) });
  });
  return recordId;
}
