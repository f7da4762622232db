import { LOGINS } from '../../dev/logins.js';
import { button, expect, field, openAs, shown, test } from '../support/browser.js';
import { capture } from '../support/capture.js';
import { getHeading } from '../support/locators.js';
import { row, signInAgain } from '../support/settings.js';

const back = (page) => button(page, 'Back').click();

test("a customer's settings", async ({ page, demo: _seeded }) => {
  await openAs(page, LOGINS.customer, '/settings');
  await expect(row(page, 'Addresses')).toContainText('Office');
  await capture(page, 'customer-settings');

  await button(page, 'Sign out').click();
  await capture(page, 'customer-sign-out-question');
  await button(page, 'Not now').click();

  await button(page, 'Edit profile').click();
  await field(page, 'E-mail').fill('hetal@');
  await button(page, 'Save').click();
  await capture(page, 'everyone-profile-refused');

  await page.evaluate(() => localStorage.setItem('katori.dev.pushPermission', 'denied'));
  await page.reload();
  await expect(button(page, 'Open system settings')).toBeVisible();
  await page.context().setOffline(true);
  await expect(shown(page, "You're offline")).toBeVisible();
  await getHeading(page, 'Theme').evaluate((title) => title.scrollIntoView());
  await capture(page, 'customer-settings-denied-offline');
  await page.context().setOffline(false);

  await row(page, 'Help').click();
  await button(page, 'How late can I skip?').click();
  await capture(page, 'customer-help');
  await back(page);
  await row(page, 'What we store').click();
  await capture(page, 'customer-what-we-store');
});

test('downloading my data', async ({ page, demo }) => {
  const { uid: userId } = LOGINS.customer;
  await openAs(page, LOGINS.customer, '/my-data');
  await expect(getHeading(page, 'Your data is yours')).toBeVisible();
  await capture(page, 'everyone-my-data');

  const now = await demo.providers.clock.now();
  const stalled = { userId, kind: 'export', status: 'pending', createdAt: now, triedAt: now };
  await demo.store.set('dataRequests', 'stalled', stalled);
  await expect(getHeading(page, 'Making your copy')).toBeVisible();
  await capture(page, 'everyone-my-data-pending');

  await demo.setClock('2027-01-07', '11:40');
  await demo.runJobs('retryExports');
  await expect(getHeading(page, 'Your copy is ready')).toBeVisible();
  await capture(page, 'everyone-my-data-ready');
});

test('deleting an account, and coming back', async ({ page, demo }) => {
  await openAs(page, LOGINS.customer, '/delete-account');
  await expect(getHeading(page, 'What happens')).toBeVisible();
  await capture(page, 'customer-delete-account');
  await button(page, 'Delete my account').click();
  await capture(page, 'customer-delete-account-question');

  await button(page, 'Yes, delete it').click();
  await expect(button(page, 'Continue with Google')).toBeVisible();
  await page.reload();
  await signInAgain(page, demo, LOGINS.customer);
  await expect(shown(page, 'still here for you')).toBeVisible();
  await capture(page, 'customer-keep-account');

  await demo.setClock('2027-02-04', '20:00');
  await page.reload();
  await expect(getHeading(page, 'This account is being erased')).toBeVisible();
  await capture(page, 'everyone-keep-account-too-late');
});

test("the staff's settings", async ({ page, kitchen }) => {
  await openAs(page, await kitchen.addPerson(LOGINS.kitchen), '/delete-account');
  await expect(shown(page, "You can't delete it yet")).toBeVisible();
  await capture(page, 'kitchen-delete-account-last-operator');

  await openAs(page, await kitchen.addPerson(LOGINS.rider), '/settings');
  await expect(shown(page, 'Rider · Joined')).toBeVisible();
  await capture(page, 'rider-settings');
  await row(page, 'Help').click();
  await expect(getHeading(page, 'Talk to the kitchen')).toBeVisible();
  await capture(page, 'rider-help');
});
