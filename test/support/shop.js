import { randomUUID } from 'node:crypto';
import { openKitchen } from './kitchen.js';

export const order = (person, details) =>
  person.call('createOrder', { productId: 'salad-20', requestId: randomUUID(), ...details });

export const confirm = (person, { orderId }, details) =>
  person.call('confirmPayment', { orderId, ...details });

/** A kitchen with one customer, `asha`, and the provider's side of a payment. */
export async function openShop() {
  const kitchen = await openKitchen();
  return {
    ...kitchen,
    asha: await kitchen.addPerson(),
    addCrowd: (length) => Promise.all(Array.from({ length }, () => kitchen.addPerson())),
    settle: ({ orderId }, outcome) => kitchen.providers.payments.settle(orderId, outcome),
    paymentOf: ({ orderId }) => kitchen.store.get('payments', orderId),

    async usesOf(code) {
      const { held, used } = await kitchen.store.get('coupons', code);
      return { held, used };
    },

    /** How many records each of `collections` holds. */
    counts: (...collections) =>
      Promise.all(collections.map(async (name) => (await kitchen.all(name)).length)),
  };
}
