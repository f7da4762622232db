import { randomUUID } from 'node:crypto';
import { cancelAsOurFault } from '../../functions/src/booking/ourFault.js';

export const openShelf = (page, name) => page.getByRole('radio', { name }).click();

export const passCard = (page, name) =>
  page.getByTestId('pass-card').filter({ hasText: name, visible: true }).last();

export const drawnPage = (page) =>
  page.frameLocator('iframe[title^="Tax invoice"]').getByRole('img');

/** Leaves an order open, or failed when the customer `gaveUp`. */
export async function leaveUnpaid(person, productId, gaveUp) {
  const { orderId } = await person.call('createOrder', { productId, requestId: randomUUID() });
  await person.call('confirmPayment', { orderId, gaveUp });
}

/** The kitchen cancels the customer's delivery on `date`, which earns a make-good pass. */
export async function letDown(customer, date) {
  const deliveryIds = [(await customer.on(date)).id];
  await customer.transact(cancelAsOurFault, { deliveryIds, reason: 'kitchen', note: null });
}
