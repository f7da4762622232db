import { queueMessage } from '../../functions/src/platform/outbox.js';
import { addCustomer } from '../support/booking.js';
import { button, expect, field, openAs, shown, test } from '../support/browser.js';
import { payWith } from '../support/checkout.js';
import { THURSDAY } from '../support/kitchen.js';
import { getToast } from '../support/locators.js';
import { allowOffers, bell, inboxOf, messages } from '../support/messages.js';

/** Queues a message for each of `titles`, oldest first, and waits until they are in the inbox. */
async function tell(kitchen, person, titles, { at, link } = {}) {
  const now = at ?? (await kitchen.providers.clock.now());
  const message = { userId: person.uid, kind: 'account', body: 'More about it.', link };
  await kitchen.store.batch((batch) =>
    titles.forEach((title, i) => queueMessage(batch, now + i, { ...message, key: title, title })),
  );
  await inboxOf(kitchen, person);
}

/** Opens Home with one old message, whose badge shows that the app is listening. */
async function openListening(page, kitchen, person) {
  await tell(kitchen, person, ['Old news']);
  await openAs(page, person);
  await expect(bell(page)).toHaveAccessibleName('Notifications, 1 unread');
  await expect(getToast(page)).toHaveCount(0);
}

test('the evening reminder leads to Skip, and later news waits for Undo', async ({
  page,
  kitchen,
}) => {
  const asha = await addCustomer(kitchen, ['salad-20']);
  await asha.schedule();
  await kitchen.setClock('2027-01-07', '19:00');
  await openListening(page, kitchen, asha);

  await kitchen.runJobs('remindOfCutoffs');
  await expect(getToast(page)).toContainText("Chef's pick on Friday");
  await bell(page).click();
  await expect(messages(page).first()).toContainText('Free to skip until 12:30 am on Thu night');
  await messages(page).first().click();
  await button(page, 'Skip Fri 8 Jan').click();
  await expect(button(getToast(page), 'Undo')).toBeVisible();
  expect((await asha.on('2027-01-08')).status).toBe('skipped');

  await tell(kitchen, asha, ['Fresh news'], { link: 'wallet' });
  // Under the order, Home's badge counts the two that are unread.
  await expect(page.getByLabel('Notifications, 2 unread')).toBeAttached();
  await expect(button(getToast(page), 'Undo')).toBeVisible();
  await button(getToast(page), 'View').click({ timeout: 20_000 });
  await expect(page).toHaveURL('/wallet');
});

test('an announcement reaches only those who allow it, and its push opens the menu', async ({
  page,
  kitchen,
}) => {
  const [asha, bina] = [await addCustomer(kitchen), await addCustomer(kitchen)];
  await allowOffers(kitchen, asha);
  await openAs(page, await kitchen.addPerson({ role: 'kitchen' }), '/announcements');
  await button(page, 'Write an announcement').click();
  await field(page, 'Headline').fill('  <b>Ponk</b> is back ');
  await button(page, 'Send to 1 customer').click();
  await expect(shown(page, 'Enter the message')).toBeVisible();
  await field(page, 'Message').fill('All next week.');
  await page.getByRole('radio', { name: 'Menu' }).click();
  await expect(page.getByTestId('announcement-preview')).toContainText('<b>Ponk</b> is back');
  await button(page, 'Send to 1 customer').click();
  await button(page, 'Send now').click();
  await expect(shown(page, 'Sent to 1')).toBeVisible();

  const pushes = () => kitchen.providers.feed.latest({ channel: 'push' });
  await expect.poll(async () => (await pushes()).map(({ to }) => to)).toEqual([asha.uid]);
  expect(await inboxOf(kitchen, bina)).toEqual([]);

  await openAs(page, asha, '/inbox');
  await expect(messages(page)).toHaveText([/<b>Ponk<\/b> is back/]);
  await button(page, 'Dev panel').click();
  await page.getByRole('button', { name: /Push to/ }).click();
  await expect(page).toHaveURL('/menu');
  await expect.poll(() => kitchen.all('notifications', { read: false })).toEqual([]);
});

test('a long inbox pages, and is marked read beyond what has loaded', async ({ page, kitchen }) => {
  const asha = await addCustomer(kitchen);
  const titles = Array.from({ length: 30 }, (_, i) => `Note ${i + 1}`);
  await tell(kitchen, asha, titles, { at: THURSDAY, link: 'no/such/screen' });
  await openAs(page, asha);
  await expect(bell(page)).toHaveAccessibleName('Notifications, 30 unread');
  await bell(page).click();
  await expect(messages(page)).toHaveCount(25);
  await messages(page).first().click();
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(24);
  await messages(page).nth(3).click();
  await expect(shown(page, '28 unread')).toBeVisible();

  await button(page, 'Mark all read').click();
  await expect(shown(page, "You're all caught up")).toBeVisible();
  await expect.poll(() => kitchen.all('notifications', { read: false })).toEqual([]);
  await messages(page).last().scrollIntoViewIfNeeded();
  await expect(messages(page)).toHaveCount(30);
});

test('no toast repeats the receipt', async ({ page, kitchen }) => {
  const asha = await addCustomer(kitchen);
  await openListening(page, kitchen, asha);
  await page.goto('/checkout/salad-5');
  await payWith(page, 'Pay ₹995', 'Pay by UPI');
  await expect(shown(page, 'Your pass is ready')).toBeVisible();
  await expect(page.getByLabel('Notifications, 2 unread')).toBeAttached();
  expect(await getToast(page).count()).toBe(0);
});
