import { progressTo } from '../../dev/seed/historyDrops.js';
import { seedMenu } from '../../dev/seed/menu.js';
import { addCustomer } from './booking.js';
import { THURSDAY } from './kitchen.js';

/** Publishes the demo menu, and gives a customer who holds `productIds`. */
export async function addDiner(kitchen, productIds = ['salad-20']) {
  await seedMenu(kitchen.store, THURSDAY);
  return addCustomer(kitchen, productIds);
}

/** Books an extra on `date` and marks it delivered. */
export async function serve(kitchen, customer, date, changes) {
  await customer.extra(date, changes);
  const delivery = await customer.on(date);
  await kitchen.store.update('deliveries', delivery.id, progressTo('delivered', delivery));
}

export const dishCard = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) });
