import { LOGINS } from '../../dev/logins.js';
import { addCustomer } from '../support/booking.js';
import { button, expect, field, openAs, shown, test } from '../support/browser.js';
import { capture } from '../support/capture.js';
import { bell, messages } from '../support/messages.js';

test("a regular's inbox", async ({ page, demo }) => {
  await openAs(page, LOGINS.customer);
  await expect(bell(page)).toHaveAccessibleName('Notifications, 2 unread');
  await demo.setClock('2027-01-07', '19:00');
  await demo.runJobs('remindOfCutoffs');
  await expect(button(page, 'View')).toBeVisible();
  await capture(page, 'customer-home-message');

  await bell(page).click();
  await expect(messages(page).first()).toContainText('Skip or change');
  await capture(page, 'customer-inbox');
});

test('an empty inbox', async ({ page, kitchen }) => {
  await openAs(page, await addCustomer(kitchen), '/inbox');
  await expect(shown(page, 'No messages yet')).toBeVisible();
  await capture(page, 'customer-inbox-empty');
});

test('announcements', async ({ page, demo: _ }) => {
  await openAs(page, LOGINS.kitchen, '/announcements');
  await expect(shown(page, /^Sent to \d/)).toBeVisible();
  await capture(page, 'kitchen-announcements');

  await button(page, 'Write an announcement').click();
  await field(page, 'Headline').fill('Ponk is back');
  await field(page, 'Message').fill('Tender green jowar from Surat, in a salad all next week.');
  await capture(page, 'kitchen-announcement-form');
  await button(page, /^Send to/).click();
  await expect(button(page, 'Send now')).toBeVisible();
  await capture(page, 'kitchen-announcement-confirm');
});

test('announcements with nobody to hear them', async ({ page, kitchen }) => {
  await openAs(page, await kitchen.addPerson({ role: 'kitchen' }), '/announcements');
  await expect(shown(page, 'Nobody yet')).toBeVisible();
  await capture(page, 'kitchen-announcements-empty');
});
