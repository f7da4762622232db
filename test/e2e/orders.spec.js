import { datesFrom } from '#domain/calendar';
import { progressTo } from '../../dev/seed/historyDrops.js';
import { addCustomer } from '../support/booking.js';
import { button, expect, openAs, shown, test } from '../support/browser.js';
import { getRadio } from '../support/locators.js';
import { scrollUntilVisible } from '../support/pageActions.js';
import { cardOn } from '../support/schedule.js';

test('Orders pages back to the first order, and every page is live', async ({ page, kitchen }) => {
  const asha = await addCustomer(kitchen, ['salad-20']);
  await asha.schedule();
  const { id, ...friday } = await asha.on('2027-01-08');
  await kitchen.store.batch((batch) =>
    datesFrom('2026-10-01', 90).forEach((date) =>
      batch.set('deliveries', date, { ...friday, date, status: 'delivered' }),
    ),
  );
  await kitchen.setClock('2027-01-08', '12:45');
  await openAs(page, asha, '/orders');
  await expect(cardOn(page, 'Today, Fri 8 Jan')).toContainText('Scheduled');

  await kitchen.store.update('deliveries', id, progressTo('delivered', friday));
  await expect(cardOn(page, 'Today, Fri 8 Jan')).toBeHidden();
  await asha.call('pauseSchedule', { type: 'salad', from: '2027-01-11', to: '2027-01-11' });
  await scrollUntilVisible(page, shown(page, 'No longer coming'));
  await expect(cardOn(page, 'Mon 11 Jan')).toContainText('You paused your schedule');

  await getRadio(page, 'Past').click();
  await expect(cardOn(page, 'Today, Fri 8 Jan')).toBeInViewport();
  await scrollUntilVisible(page, cardOn(page, 'Thu 1 Oct'));
  await expect(shown(page, "That's every order so far.")).toBeVisible();
  await kitchen.store.update('deliveries', '2026-10-01', {
    status: 'failed',
    failReason: 'not_there',
  });
  await cardOn(page, 'Thu 1 Oct').getByText('Not delivered').click();
  await expect(shown(page, 'Nobody was there to take it')).toBeVisible();
  await expect(shown(page, '1 credit was used')).toBeVisible();
});

test("Track order follows each step, and shows nobody else's order", async ({ page, kitchen }) => {
  const asha = await addCustomer(kitchen, ['salad-20']);
  await asha.schedule({ qty: 2, riderNote: 'Ask for <b>Asha</b>' });
  const friday = await asha.on('2027-01-08');
  const steps = page.getByRole('list', { name: 'Progress' }).getByRole('listitem');
  await openAs(page, asha, `/orders/${friday.id}`);
  await expect(shown(page, 'Ask for <b>Asha</b>')).toBeVisible();
  await expect(button(page, /Salad 20/)).toContainText('Paid with 2 credits');

  await button(page, 'Skip Fri 8 Jan').click();
  await expect(shown(page, '2 credits went back to your pass')).toBeVisible();
  await expect(steps).toHaveText([/Scheduled/, /Skipped/]);
  await button(page, 'Unskip Fri 8 Jan').click();
  await expect(steps).toHaveCount(5);

  await kitchen.setClock('2027-01-08', '11:30');
  await kitchen.store.update('deliveries', friday.id, progressTo('packed', friday));
  await expect(steps).toHaveText([
    /Scheduled.*Yesterday/,
    /Preparing.*Today, 10 am/,
    /Packed.*Today, 11:15 am/,
    /Out for delivery$/,
    /Delivered$/,
  ]);

  const { deliveryId } = await (await addCustomer(kitchen, ['salad-5'])).extra('2027-01-11');
  await page.goto(`/orders/${deliveryId}`);
  await expect(shown(page, "We can't find that order")).toBeVisible();
  await button(page, 'See your orders').click();
  await button(page, 'Add extra delivery').click();
  await expect(page).toHaveURL(/extra/);
});
