import { progressTo } from '../../dev/seed/historyDrops.js';
import { buyPass } from '../../dev/seed/purchases.js';
import { confirm, order } from './shop.js';

export const addOperator = (kitchen, name = 'Nirav Patel') =>
  kitchen.addPerson({ name, role: 'kitchen' });

/** Marks the customer's delivery of `date` delivered, with any more `fields`, and gives its id. */
export async function deliver(kitchen, customer, date, fields) {
  const delivery = await customer.on(date);
  const delivered = { ...progressTo('delivered', delivery), ...fields };
  await kitchen.store.update('deliveries', delivery.id, delivered);
  return delivery.id;
}

/** The money for an abandoned order arrives after its retry was paid. Gives the flagged payment's id. */
export async function payTwice(kitchen, person) {
  const first = await order(person);
  await confirm(person, first, { gaveUp: true });
  await buyPass(kitchen, person, 'salad-20');
  await kitchen.providers.payments.settle(first.orderId, 'paid');
  return (await confirm(person, first)).orderId;
}

/** The provider receives `amountPaise` for a Salad 20. Gives the flagged payment's id. */
export async function payWrongly(kitchen, person, amountPaise) {
  const placed = await order(person);
  await kitchen.store.update('devOrders', placed.gatewayOrderId, { amountPaise, status: 'paid' });
  return (await confirm(person, placed)).orderId;
}
