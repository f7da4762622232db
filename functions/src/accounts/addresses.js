import { applyAddressEdit, isAddressInUse, replaceAddress } from '../booking/addresses.js';
import {
  addressChoiceInput,
  addressDeletionInput,
  addressInput,
  MOST_ADDRESSES,
  OUT_OF_AREA,
  servedAreaOf,
  TOO_MANY_ADDRESSES,
} from '../domain/accounts/address.js';
import { Refusal } from '../domain/refusal.js';
import { idForRequest } from '../platform/requestIds.js';

/**
 * Runs `change(tx, addresses)` on the caller's addresses, which come default first and then oldest
 * first. It gives back those that remain, and the first of them ends up as the only default.
 */
const changeAddresses = ({ store, caller: { uid } }, change) =>
  store.transact(async (tx) => {
    // Every change reads and writes the profile, so one customer's changes take turns.
    await tx.get('users', uid);
    const addresses = await store.find(store.query('addresses').where('userId', '==', uid));
    addresses.sort((a, b) => b.isDefault - a.isDefault || a.createdAt - b.createdAt);

    const remaining = await change(tx, addresses);
    const defaultAddressId = remaining[0]?.id ?? null;
    remaining
      .filter(({ id, isDefault }) => isDefault !== (id === defaultAddressId))
      .forEach(({ id, isDefault }) => tx.update('addresses', id, { isDefault: !isDefault }));
    tx.update('users', uid, { defaultAddressId });
  });

function pick(addresses, id) {
  const address = addresses.find((own) => own.id === id);
  if (!address) throw new Refusal('not-found', "That address isn't one of yours.");
  return address;
}

const without = (addresses, address) => addresses.filter((other) => other !== address);
const ledBy = (addresses, address) => [address, ...without(addresses, address)];

export const saveAddress = {
  access: ['customer'],
  input: addressInput,
  async run(ctx, { id, requestId, ...place }) {
    if (!servedAreaOf(await ctx.store.get('settings', 'serviceArea'), place.pincode)) {
      throw new Refusal('out-of-area', OUT_OF_AREA, { field: 'pincode' });
    }
    const userId = ctx.caller.uid;
    const addressId = id ?? idForRequest(userId, requestId);

    await changeAddresses(ctx, async (tx, addresses) => {
      // A retry finds what its first attempt made, and keeps anything corrected in between.
      if (id || addresses.some((own) => own.id === addressId)) {
        const address = { ...pick(addresses, addressId), ...place };
        tx.update('addresses', addressId, place);
        await applyAddressEdit(ctx, tx, { userId, address });
        return addresses;
      }
      if (addresses.length >= MOST_ADDRESSES) throw new Refusal('too-many', TOO_MANY_ADDRESSES);
      const isDefault = !addresses.length;
      const address = { ...place, id: addressId, userId, isDefault, createdAt: ctx.now };
      tx.create('addresses', addressId, address);
      return [...addresses, address];
    });
    return { addressId };
  },
};

export const setDefaultAddress = {
  access: ['customer'],
  input: addressChoiceInput,
  run: (ctx, { addressId }) =>
    changeAddresses(ctx, (tx, addresses) => ledBy(addresses, pick(addresses, addressId))),
};

export const deleteAddress = {
  access: ['customer'],
  input: addressDeletionInput,
  run: (ctx, { addressId, replacementId }) =>
    changeAddresses(ctx, async (tx, addresses) => {
      // A retry finds it already gone.
      if (!(await ctx.store.get('addresses', addressId))) return addresses;
      const address = pick(addresses, addressId);
      const others = without(addresses, address);
      const replacement = replacementId ? pick(others, replacementId) : others[0];
      const leaving = { userId: ctx.caller.uid, addressId };

      if (!replacementId && (await isAddressInUse(ctx, tx, leaving))) {
        throw new Refusal('in-use', 'Bowls are still going here. Choose another address for them.');
      }
      // Also when it is unused, since a stopped schedule may still name it.
      if (replacement) await replaceAddress(ctx, tx, { ...leaving, replacement });
      tx.remove('addresses', addressId);
      return address.isDefault && replacement ? ledBy(others, replacement) : others;
    }),
};
