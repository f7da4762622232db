import { DAY, HOUR } from '#domain/calendar';
import { LOGINS } from '../../dev/logins.js';
import { button, expect, openAs, test } from '../support/browser.js';
import { capture } from '../support/capture.js';
import { dishCard } from '../support/menu.js';
import { banner, expectFilled, expectSaved, openTab, setAirplaneMode } from '../support/offline.js';

test.beforeEach(({ demo }) => demo);

async function captureOffline(page, name) {
  await expect(banner(page).last()).toBeVisible();
  await capture(page, name);
}

async function reopenAfter(page, time) {
  await page.clock.setSystemTime(Date.now() + time);
  await page.goto('/');
}

test('The saved copy, the next day and the next week', async ({ page }) => {
  await openAs(page, LOGINS.customer);
  await expectFilled(page);
  await setAirplaneMode(page, true);
  await reopenAfter(page, DAY - 2 * HOUR);
  for (const tab of ['Home', 'Orders', 'Wallet', 'Menu']) {
    await openTab(page, tab);
    await captureOffline(page, `customer-${tab.toLowerCase()}-saved`);
  }
  await dishCard(page, 'Chana Crunch').click();
  await captureOffline(page, 'customer-dish-saved');

  await reopenAfter(page, 8 * DAY);
  await captureOffline(page, 'customer-home-saved-last-week');
});

test('A sheet that loses the connection', async ({ page, context, demo }) => {
  const [{ id }] = await demo.all('deliveries', {
    userId: LOGINS.customer.uid,
    date: '2027-01-08',
  });
  await openAs(page, LOGINS.customer, `/orders/${id}`);
  await button(page, 'Change Fri 8 Jan').click();
  await expect(page.getByRole('dialog').getByRole('radio').first()).toBeVisible();
  await context.setOffline(true);
  await captureOffline(page, 'customer-change-offline');
});

test("A rider's drops offline", async ({ page, context }) => {
  await openAs(page, LOGINS.rider);
  await expectSaved(page, 'drops', 'dropTally');
  await context.setOffline(true);
  await captureOffline(page, 'rider-drops-saved');
});

test('The prep list offline', async ({ page, context }) => {
  await openAs(page, LOGINS.kitchen, '/prep');
  await expect(page.getByRole('button', { name: /^Hetal,/ }).first()).toBeVisible();
  await context.setOffline(true);
  await captureOffline(page, 'kitchen-prep-cut-off');
});
