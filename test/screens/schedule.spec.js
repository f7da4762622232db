import { LOGINS } from '../../dev/logins.js';
import { buyPass } from '../../dev/seed/purchases.js';
import { addCustomer, OFFICE } from '../support/booking.js';
import { button, expect, openAs, shown, test } from '../support/browser.js';
import { capture } from '../support/capture.js';
import { getCheckbox, getRadio } from '../support/locators.js';
import { fillSlot, plan } from '../support/schedule.js';

test('a first schedule', async ({ page, kitchen }) => {
  const asha = await addCustomer(kitchen, ['salad-20']);
  await fillSlot(kitchen, 'evening', '2027-01-08', 14);
  await openAs(page, asha, '/schedule');
  await expect(button(page, 'Save schedule')).toBeDisabled();
  await capture(page, 'customer-schedule-blank');

  await button(page, 'Mon/Wed/Fri').click();
  await expect(plan(page)).toContainText('6 deliveries now');
  await capture(page, 'customer-schedule');

  await button(page, /^Start/).click();
  await capture(page, 'customer-schedule-start-date');
  await button(page, 'Close').click();
  await button(page, /^Rider note/).click();
  await capture(page, 'customer-schedule-rider-note');
  await button(page, 'Done').click();

  await fillSlot(kitchen, 'lunch', '2027-01-11');
  await getCheckbox(page, 'Friday').click();
  await expect(plan(page)).toContainText('Full on Mon 11 Jan');
  await capture(page, 'customer-schedule-lapsing');

  await getRadio(page, /^Fruit/).click();
  await capture(page, 'customer-schedule-no-pass');
});

test('a running schedule, and an extra', async ({ page, demo }) => {
  await demo.store.update('users', LOGINS.customer.uid, { avoid: ['milk', 'nuts'] });
  await openAs(page, LOGINS.customer, '/schedule');
  await expect(plan(page)).toBeVisible();
  await capture(page, 'customer-schedule-running');

  await page.getByRole('heading', { name: 'Upcoming' }).evaluate((node) => node.scrollIntoView());
  await capture(page, 'customer-schedule-upcoming');

  await button(page, 'Change Sat 9 Jan').click();
  await button(page.getByRole('dialog'), 'More bowls').click();
  await capture(page, 'customer-change-delivery');
  await button(page, 'Close').click();

  await button(page, 'Stop').click();
  await capture(page, 'customer-schedule-stop-question');
  await button(page, 'Keep it running').click();

  await button(page, 'Pause').click();
  await getRadio(page, 'Mon 11 Jan').click();
  await getRadio(page, 'Tue 19 Jan').click();
  await capture(page, 'customer-schedule-pause');
  await button(page, /^Pause Mon/).click();
  await expect(button(page, 'Cancel pause')).toBeVisible();
  await getRadio(page, /^Fruit/).scrollIntoViewIfNeeded();
  await capture(page, 'customer-schedule-paused');

  await button(page, /^Deliver to/).click();
  await capture(page, 'customer-schedule-addresses');

  await page.goto('/extra');
  await expect(shown(page, /kcal/)).toBeVisible();
  await capture(page, 'customer-extra');

  await button(page, 'Another day').click();
  await capture(page, 'customer-extra-date');
  await button(page, 'Close').click();

  await getRadio(page, /^Fruit/).click();
  await getRadio(page, 'Fri 8 Jan').click();
  await button(page, 'More bowls').click({ clickCount: 3 });
  await page.getByRole('switch').scrollIntoViewIfNeeded();
  await capture(page, 'customer-extra-short');
});

test('the dialogs for unskipping and cancelling', async ({ page, kitchen }) => {
  const asha = await addCustomer(kitchen, ['salad-5']);
  await asha.schedule();
  await asha.act('skipDelivery', '2027-01-08');
  await asha.extra('2027-01-09');
  await openAs(page, asha, '/orders');

  await button(page, 'Unskip Fri 8 Jan').click();
  await expect(button(page, 'Move 1 credit')).toBeVisible();
  await capture(page, 'customer-orders-unskip-question');
  await button(page, 'Leave it skipped').click();

  await button(page, 'Cancel Sat 9 Jan').click();
  await capture(page, 'customer-orders-cancel-question');
});

test('no address yet, then no connection', async ({ page, kitchen, context }) => {
  const asha = await kitchen.addPerson();
  await buyPass(kitchen.backend, asha, 'fruit-10');
  await openAs(page, asha, '/schedule');
  await button(page, 'Mon/Wed/Fri').click();
  await getCheckbox(page, 'Saturday').click();
  await expect(button(page, 'Add an address')).toBeVisible();
  await capture(page, 'customer-schedule-no-address');

  await asha.call('saveAddress', { ...OFFICE, requestId: 'office' });
  await expect(plan(page)).toContainText('8 deliveries now');
  await context.setOffline(true);
  await expect(shown(page, "You're offline")).toBeVisible();
  await expect(button(page, 'Save schedule')).toBeDisabled();
  await capture(page, 'customer-schedule-offline');
});
