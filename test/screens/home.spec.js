import { LOGINS } from '../../dev/logins.js';
import { progressTo } from '../../dev/seed/historyDrops.js';
import { seedMenu } from '../../dev/seed/menu.js';
import { makeDeliveryGood } from '../../functions/src/booking/ourFault.js';
import { addCustomer } from '../support/booking.js';
import { button, openAs, shown, test } from '../support/browser.js';
import { captureWhenVisible } from '../support/capture.js';
import { THURSDAY } from '../support/kitchen.js';

test('a regular customer', async ({ page, context, demo }) => {
  await openAs(page, LOGINS.customer);
  await captureWhenVisible(page, 'Packed', 'customer-home-today');

  await page.getByRole('button', { name: 'Thu 7 Jan:' }).click();
  await captureWhenVisible(page, '2 deliveries', 'customer-home-day');
  await button(page, 'Close').click();

  await shown(page, 'Packed').click();
  await captureWhenVisible(page, 'waiting for Imran', 'customer-order-packed');
  await button(page, 'Back').click();

  await page.getByRole('tab', { name: 'Orders' }).click();
  await captureWhenVisible(page, 'Today, Thu 7 Jan', 'customer-orders');
  await page.getByRole('radio', { name: 'Past' }).click();
  await captureWhenVisible(page, 'January 2027', 'customer-orders-past');

  const userId = LOGINS.customer.uid;
  for (const delivery of await demo.all('deliveries', { userId, date: '2027-01-07' })) {
    await demo.store.update('deliveries', delivery.id, progressTo('delivered', delivery));
  }
  await demo.setClock('2027-01-07', '18:00');
  await page.goto('/');
  await captureWhenVisible(page, 'Free to skip until', 'customer-home');

  await context.setOffline(true);
  await captureWhenVisible(page, /offline/i, 'customer-home-offline');
});

test('from no pass to the last bowl', async ({ page, kitchen }) => {
  const asha = await addCustomer(kitchen);
  await openAs(page, asha, '/orders');
  await captureWhenVisible(page, 'Nothing on its way', 'customer-orders-empty');
  await page.getByRole('tab', { name: 'Home' }).click();
  await captureWhenVisible(page, 'a bowl', 'customer-home-no-pass');

  await asha.grant('salad-10');
  await captureWhenVisible(page, '10 salads to book', 'customer-home-no-schedule');

  await asha.schedule();
  await asha.call('pauseSchedule', { type: 'salad', from: '2027-01-07', to: '2027-01-24' });
  await captureWhenVisible(page, 'Your salads are paused', 'customer-home-paused');

  await kitchen.setClock('2027-02-09', '09:00');
  await kitchen.runJobs('expirePasses');
  await page.reload();
  await captureWhenVisible(page, 'Your salad pass has ended', 'customer-home-ended');
});

test('a Sunday, with long names and few meals', async ({ page, kitchen }) => {
  await seedMenu(kitchen.store, THURSDAY);
  await kitchen.setClock('2027-01-10', '10:00');
  const name = 'લક્ષ્મીનારાયણભાઈ ત્રિવેદી';
  const customer = await addCustomer(kitchen, ['salad-10'], { name });
  await customer.grant('fruit-5', { meals: 2, name: 'Seasonal Fruit Tasting Pass' });
  await customer.schedule({ qty: 2 });
  await customer.schedule({ type: 'fruit', days: [1, 4], slotId: 'evening' });
  await customer.act('skipDelivery', '2027-01-13');
  const [{ id, dish }] = await customer.deliveries({ type: 'salad' });
  const long = { name: 'Shakkariya, Feta and Roasted Groundnut Chaat', allergens: ['nuts'] };
  await kitchen.store.update('deliveries', id, { dish: { ...dish, ...long } });
  await kitchen.store.update('users', customer.uid, { avoid: ['nuts'] });
  await kitchen.store.set('closedDays', '2027-01-16', { date: '2027-01-16', reason: 'Uttarayan' });
  await openAs(page, customer);
  await captureWhenVisible(page, 'The week ahead', 'customer-home-sunday');
});

test('orders that did not arrive', async ({ page, kitchen }) => {
  const asha = await addCustomer(kitchen, ['salad-20']);
  await asha.schedule({ riderNote: 'Leave it at reception if I am in a meeting' });
  await openAs(page, asha);
  await captureWhenVisible(page, "Chef's pick", 'customer-home-chefs-pick');

  const [failed, skipped] = await asha.deliveries();
  await asha.act('skipDelivery', skipped.date);
  await page.goto(`/orders/${skipped.id}`);
  await captureWhenVisible(page, 'went back to your pass', 'customer-order-skipped');

  await kitchen.setClock(failed.date, '13:00');
  const { statusTimes, ...out } = progressTo('out_for_delivery', failed);
  await kitchen.store.update('deliveries', failed.id, {
    ...out,
    status: 'failed',
    failReason: 'damaged',
    statusTimes: { ...statusTimes, failedAt: await kitchen.providers.clock.now() },
  });
  await asha.transact(makeDeliveryGood, { deliveryId: failed.id, reason: 'failed_drop' });
  await page.goto(`/orders/${failed.id}`);
  await captureWhenVisible(page, 'make-good pass', 'customer-order-failed');
});
