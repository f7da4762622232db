import { randomUUID } from 'node:crypto';
import { dateOf } from '#domain/calendar';
import { grantPass } from '../../functions/src/booking/passes.js';
import { contextOf } from '../../functions/src/platform/invoke.js';
import { openKitchen } from './kitchen.js';

export const OFFICE = {
  label: 'Office',
  line1: 'Shivalik Shilp',
  floorDesk: '7th floor, desk 14',
  area: 'Bodakdev',
  pincode: '380054',
};

/** A customer with an office address and a pass for each of `productIds`, and ways to act as them. */
export async function addCustomer(kitchen, productIds = [], details = {}) {
  const { store, backend } = kitchen;
  const person = await kitchen.addPerson(details);
  const userId = person.uid;
  const request = (name, data) => person.call(name, { requestId: randomUUID(), ...data });
  const addAddress = async (changes) =>
    (await request('saveAddress', { ...OFFICE, ...changes })).addressId;
  const addressId = await addAddress();
  const usual = { type: 'salad', slotId: 'lunch', qty: 1, addressId };

  /** Runs one of booking's `fn(ctx, tx, { userId, … })` in a transaction of its own. */
  async function transact(change, input, caller = { uid: userId }) {
    const ctx = { ...(await contextOf(backend)), caller };
    return store.transact((tx) => change(ctx, tx, { userId, ...input }));
  }

  const customer = {
    ...person,
    addressId,
    addAddress,
    transact,

    /** Gives them a pass with no payment behind it. */
    async grant(productId, changes) {
      const product = { ...(await store.get('passProducts', productId)), ...changes };
      return transact(grantPass, { passId: store.newId(), paymentId: null, product });
    },

    /** One salad at lunch on Monday, Wednesday and Friday, unless `changes` say otherwise. */
    async schedule(changes) {
      const startDate = dateOf(await backend.providers.clock.now());
      return person.call('saveSchedule', { ...usual, days: [1, 3, 5], startDate, ...changes });
    },

    extra: (date, changes) => request('addExtraDelivery', { ...usual, date, ...changes }),

    /** Their deliveries whose fields equal `equals`, in date order. */
    deliveries: async (equals) =>
      (await kitchen.all('deliveries', { userId, ...equals })).sort((a, b) =>
        a.date.localeCompare(b.date),
      ),

    /** Their delivery on a date, passing over any that a later one replaced. */
    async on(date) {
      const found = await customer.deliveries({ date });
      return found.find(({ status }) => status !== 'cancelled') ?? found[0];
    },

    /** Calls `name` on their delivery of `date`. */
    act: async (name, date, data) =>
      person.call(name, { deliveryId: (await customer.on(date)).id, ...data }),

    passes: (equals) => kitchen.all('passes', { userId, ...equals }),

    creditsLeft: async (type = 'salad') =>
      (await customer.passes({ type })).reduce((sum, pass) => sum + pass.creditsLeft, 0),
  };
  for (const productId of productIds) await customer.grant(productId);
  return customer;
}

/** A new kitchen in which `asha` has Salad 20 and the usual schedule, with `changes`. */
export async function openWithSchedule(changes) {
  const kitchen = await openKitchen();
  const asha = await addCustomer(kitchen, ['salad-20']);
  await asha.schedule(changes);
  return { kitchen, asha };
}
