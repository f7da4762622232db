import { createHash } from 'node:crypto';
import {
  addressChoiceInput,
  addressInput,
  MOST_ADDRESSES,
  OUT_OF_AREA,
  servedAreaOf,
  TOO_MANY_ADDRESSES,
} from '../domain/address.js';
import { Refusal } from '../domain/refusal.js';

/** Runs `work(tx, addresses)` on the caller's addresses, oldest first. */
const withOwnAddresses = ({ store, caller: { uid } }, work) =>
  store.transact(async (tx) => {
    // Locking the profile makes two first addresses take turns, so only one becomes the default.
    await tx.get('users', uid);
    const addresses = await tx.find(tx.query('addresses').where('userId', '==', uid));
    addresses.sort((a, b) => a.createdAt - b.createdAt);
    return work(tx, addresses);
  });

function pick(addresses, id, field) {
  const address = addresses.find((own) => own.id === id);
  if (!address) throw new Refusal('not-found', "That address isn't one of yours.", { field });
  return address;
}

function makeDefault(tx, userId, addresses, defaultAddressId) {
  addresses
    .filter(({ id, isDefault }) => isDefault !== (id === defaultAddressId))
    .forEach(({ id, isDefault }) => tx.update('addresses', id, { isDefault: !isDefault }));
  tx.update('users', userId, { defaultAddressId });
}

export const saveAddress = {
  access: ['customer'],
  input: addressInput,
  async run(ctx, { id, requestId, ...place }) {
    if (!servedAreaOf(await ctx.store.get('settings', 'serviceArea'), place.pincode)) {
      throw new Refusal('out-of-area', OUT_OF_AREA, { field: 'pincode' });
    }
    const userId = ctx.caller.uid;
    const addressId =
      id ?? createHash('sha256').update(`${userId} ${requestId}`).digest('hex').slice(0, 24);

    await withOwnAddresses(ctx, async (tx, addresses) => {
      // A retry finds what its first attempt made, and keeps anything corrected in between.
      if (id || addresses.some((own) => own.id === addressId)) {
        pick(addresses, addressId, 'id');
        tx.update('addresses', addressId, place);
        return;
      }
      if (addresses.length >= MOST_ADDRESSES) throw new Refusal('too-many', TOO_MANY_ADDRESSES);
      const isDefault = !addresses.length;
      tx.create('addresses', addressId, { ...place, userId, isDefault, createdAt: ctx.now });
      if (isDefault) makeDefault(tx, userId, addresses, addressId);
    });
    return { addressId };
  },
};

export const setDefaultAddress = {
  access: ['customer'],
  input: addressChoiceInput,
  run: (ctx, { addressId }) =>
    withOwnAddresses(ctx, (tx, addresses) =>
      makeDefault(tx, ctx.caller.uid, addresses, pick(addresses, addressId, 'addressId').id),
    ),
};
