// Ways to find a person's records. Each takes `(store, collection, uid)` and yields pages of them.

/** `onlyFields` spares reading the rest of a large record. */
export const withField = (field, onlyFields) => (store, collection, uid) => {
  const query = store.query(collection).where(field, '==', uid);
  return store.pages(onlyFields ? query.select(...onlyFields) : query);
};

async function* withIds(store, collection, ids) {
  yield (await store.getMany(collection, ids)).filter(Boolean);
}

export const withOwnId = (store, collection, uid) => withIds(store, collection, [uid]);

/** Finds the records keyed by the id of a delivery that the rider `uid` has out for delivery. */
export async function* findByCarriedDrops(store, collection, uid) {
  const assigned = store.query('deliveries').where('riderId', '==', uid);
  const drops = await store.find(assigned.where('status', '==', 'out_for_delivery').select());
  const ids = drops.map(({ id }) => id);
  yield* withIds(store, collection, ids);
}
