import { LOGINS } from '../../dev/logins.js';
import { progressTo } from '../../dev/seed/historyDrops.js';
import { seedMenu } from '../../dev/seed/menu.js';
import { makeDeliveryGood } from '../../functions/src/booking/ourFault.js';
import { addCustomer } from '../support/booking.js';
import { button, expect, openAs, shown, test } from '../support/browser.js';
import { capture } from '../support/capture.js';
import { THURSDAY } from '../support/kitchen.js';

async function captureWith(page, text, name) {
  await expect(shown(page, text).first()).toBeVisible();
  await capture(page, `customer-${name}`);
}

test('a regular customer', async ({ page, context, demo }) => {
  await openAs(page, LOGINS.customer);
  await captureWith(page, 'Packed', 'home-today');

  await page.getByRole('button', { name: 'Thu 7 Jan:' }).click();
  await captureWith(page, '2 deliveries', 'home-day');
  await button(page, 'Close').click();

  await shown(page, 'Packed').click();
  await captureWith(page, 'waiting for Imran', 'order-packed');
  await button(page, 'Back').click();

  await page.getByRole('tab', { name: 'Orders' }).click();
  await captureWith(page, 'Today, Thu 7 Jan', 'orders');
  await page.getByRole('radio', { name: 'Past' }).click();
  await captureWith(page, 'January 2027', 'orders-past');

  const userId = LOGINS.customer.uid;
  for (const delivery of await demo.all('deliveries', { userId, date: '2027-01-07' })) {
    await demo.store.update('deliveries', delivery.id, progressTo('delivered', delivery));
  }
  await demo.setClock('2027-01-07', '18:00');
  await page.goto('/');
  await captureWith(page, 'Free to skip until', 'home');

  await context.setOffline(true);
  await captureWith(page, /offline/i, 'home-offline');
});

test('from no pass to the last bowl', async ({ page, kitchen }) => {
  const asha = await addCustomer(kitchen);
  await openAs(page, asha, '/orders');
  await captureWith(page, 'Nothing on its way', 'orders-empty');
  await page.getByRole('tab', { name: 'Home' }).click();
  await captureWith(page, 'a bowl', 'home-no-pass');

  await asha.grant('salad-10');
  await captureWith(page, '10 salads to book', 'home-no-schedule');

  await asha.schedule();
  await asha.call('pauseSchedule', { type: 'salad', from: '2027-01-07', to: '2027-01-24' });
  await captureWith(page, 'Your salads are paused', 'home-paused');

  await kitchen.setClock('2027-02-09', '09:00');
  await kitchen.runJobs('expirePasses');
  await page.reload();
  await captureWith(page, 'Your salad pass has ended', 'home-ended');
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
  await captureWith(page, 'The week ahead', 'home-sunday');
});

test('orders that did not arrive', async ({ page, kitchen }) => {
  const asha = await addCustomer(kitchen, ['salad-20']);
  await asha.schedule({ riderNote: 'Leave it at reception if I am in a meeting' });
  await openAs(page, asha);
  await captureWith(page, "Chef's pick", 'home-chefs-pick');

  const [failed, skipped] = await asha.deliveries();
  await asha.act('skipDelivery', skipped.date);
  await page.goto(`/orders/${skipped.id}`);
  await captureWith(page, 'Salad 20', 'order-skipped');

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
  await captureWith(page, 'make-good pass', 'order-failed');
});
