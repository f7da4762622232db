import { randomUUID } from 'node:crypto';

/** Buys a pass for `person` as the app does. `extras` are more of createOrder's fields. */
export async function buyPass(backend, person, productId, extras) {
  const { orderId, status } = await person.call('createOrder', {
    productId,
    requestId: randomUUID(),
    ...extras,
  });
  if (status !== 'paid') await backend.providers.payments.settle(orderId, 'paid');
  return person.call('confirmPayment', { orderId });
}
