import { DAY, HOUR } from '#domain/calendar';
import { LOGINS } from '../../dev/logins.js';
import { button, expect, field, openAs, shown, test } from '../support/browser.js';
import { getRadio } from '../support/locators.js';
import { addDiner, dishCard } from '../support/menu.js';
import {
  banner,
  expectFilled,
  expectSaved,
  hangConnections,
  openTab,
  refuseConnections,
  savedCopyOf,
  setAirplaneMode,
} from '../support/offline.js';
import { scrollUntilVisible, signOut } from '../support/pageActions.js';

async function expectPhoto(image) {
  await expect(image).toHaveAttribute('src', /\/photo\//);
  await expect.poll(() => image.evaluate(({ naturalWidth }) => naturalWidth)).toBeGreaterThan(0);
}

async function openWithSchedule(page, kitchen) {
  const asha = await addDiner(kitchen);
  await asha.schedule();
  await openAs(page, asha);
  await expect(button(page, 'Skip Fri 8 Jan')).toBeEnabled();
  return asha;
}

test('acceptance 10: in airplane mode the saved week shows under the banner, and Skip is disabled', async ({
  page,
  kitchen,
}) => {
  const asha = await openWithSchedule(page, kitchen);
  await openTab(page, 'Menu');
  await expectSaved(page, '"menu","days"', '"menu","items"');
  await openTab(page, 'Home');

  await setAirplaneMode(page, true);
  await expect(button(page, 'Skip Fri 8 Jan')).toBeDisabled();
  await asha.act('skipDelivery', '2027-01-08');
  await page.reload();
  await openTab(page, 'Menu');
  await expect(page.getByRole('heading', { level: 2, name: /\d Jan$/ })).toHaveCount(6);
  await expect(banner(page)).toContainText(/You're offline · saved.*Changes need a connection/);
  await openTab(page, 'Orders');
  await expect(button(page, 'Skip Fri 8 Jan')).toBeDisabled();

  await setAirplaneMode(page, false);
  await expect(button(page, 'Unskip Fri 8 Jan')).toBeEnabled();
  await expect(banner(page)).toBeHidden();
});

test('acceptance 10: a week later, with the server unreachable, tabs that were never opened show', async ({
  page,
  context,
  demo,
}) => {
  const [invoice] = await demo.all('invoices', { userId: LOGINS.customer.uid });
  await openAs(page, LOGINS.customer);
  await expectFilled(page);

  await refuseConnections(page);
  await page.clock.setSystemTime(Date.now() + 7 * DAY + HOUR);
  await page.reload();
  await expect(shown(page, 'Hello, Hetal')).toBeVisible();
  await expect(banner(page)).toContainText("You're offline · saved 7 days ago");

  await openTab(page, 'Orders');
  await getRadio(page, 'Past', { exact: true }).click();
  await scrollUntilVisible(page, button(page, /^Thu 3 Dec.*Delivered/));
  await openTab(page, 'Wallet');
  await expect(shown(page, 'Salad 20')).toBeVisible();
  await getRadio(page, 'Invoices', { exact: true }).click();
  await expect(shown(page, invoice.number)).toBeVisible();

  // Routing turns off the browser's cache, which is where a browser keeps the pictures.
  await context.setOffline(true);
  await page.unrouteAll();
  await openTab(page, 'Menu');
  await expectPhoto(dishCard(page, 'Til Tofu Slaw').locator('img'));
  await dishCard(page, 'Til Tofu Slaw').click();
  await expect(button(page, 'Back')).toBeVisible();
  await expectPhoto(page.locator('img:visible').last());
  await expect(banner(page)).toBeInViewport();

  await context.setOffline(false);
  await expect(banner(page)).toBeHidden();
});

test('a connection that hangs counts as none, and the app recovers by itself', async ({
  page,
  kitchen,
}) => {
  await page.clock.install();
  const asha = await openWithSchedule(page, kitchen);

  await hangConnections(page);
  await expect(async () => {
    await page.clock.fastForward('00:10');
    await expect(banner(page)).toContainText("You're offline", { timeout: 300 });
  }).toPass({ intervals: [0] });
  await expect(button(page, 'Skip Fri 8 Jan')).toBeDisabled();

  await page.unrouteAll();
  await button(page, 'Skip Fri 8 Jan').click();
  await expect.poll(() => asha.on('2027-01-08')).toMatchObject({ status: 'skipped' });
  await expect(banner(page)).toBeHidden();
});

test('offline, Pay is off, Return says why, and what was typed is kept', async ({
  page,
  context,
  kitchen,
}) => {
  await openAs(page, await kitchen.addPerson(), '/checkout/salad-20');
  const coupon = field(page, 'Coupon code');
  await coupon.fill('WELCOME10');

  await context.setOffline(true);
  await expect(button(page, 'Pay ₹3,380')).toBeDisabled();
  await coupon.press('Enter');
  await expect(shown(page, 'This needs a connection')).toBeVisible();

  await context.setOffline(false);
  await button(page, 'Apply').click();
  await expect(button(page, 'Pay ₹3,042')).toBeEnabled();
});

test("signing out erases that tab's copy, and a rider's tab keeps the day's addresses", async ({
  page,
  context,
  demo,
}) => {
  const [drop] = await demo.all('deliveries', { userId: LOGINS.customer.uid, status: 'packed' });
  await openAs(page, LOGINS.rider);
  await expectSaved(page, drop.id);

  const customerTab = await context.newPage();
  await openAs(customerTab, LOGINS.customer);
  await expectSaved(customerTab, LOGINS.customer.phone);
  await signOut(customerTab);
  await expect.poll(() => savedCopyOf(customerTab)).toBe('');
  await customerTab.close();

  await refuseConnections(page);
  await page.reload();
  await expect(banner(page)).toContainText("You're offline");
  await expect(page.getByRole('button', { name: /^Start trip/ })).toBeDisabled();
  await page.getByRole('button', { name: /Hetal/ }).first().click();
  await expect(shown(page, drop.address.line1).first()).toBeVisible();
});
