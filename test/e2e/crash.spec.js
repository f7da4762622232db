import { button, expect, openAs, shown, test } from '../support/browser.js';
import { bell } from '../support/messages.js';

test('a screen that crashes says so, and leaves the way back', async ({
  page,
  kitchen,
  consoleErrors,
}) => {
  const asha = await kitchen.addPerson();
  await kitchen.store.set('notifications', 'garbled', {
    userId: asha.uid,
    key: 'garbled',
    kind: 'account',
    title: { not: 'text' },
    read: true,
    createdAt: await kitchen.providers.clock.now(),
  });
  await openAs(page, asha);
  await bell(page).click();
  await expect(shown(page, 'The fault is ours')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'Hello, Asha')).toBeVisible();
  expect(consoleErrors.splice(0), 'The fault still reaches the console').not.toEqual([]);
});
