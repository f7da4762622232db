import { button, expect, openAs, test } from '../support/browser.js';
import { getTab } from '../support/locators.js';

test('each role opens its own app', async ({ page, demo: _seeded }) => {
  await page.goto('/');
  for (const [login, firstTab] of [
    ['Hetal, customer', 'Home'],
    ['Nirav, kitchen', 'Today'],
    ['Imran, rider', 'Drops'],
  ]) {
    await button(page, 'Dev panel').click();
    await button(page, login).click();
    await expect(getTab(page, firstTab)).toHaveAttribute('aria-selected', 'true');
  }
});

test('a removed role closes the staff screens at once', async ({ page, kitchen }) => {
  const operator = await kitchen.addPerson({ role: 'kitchen' });
  await openAs(page, operator);
  await expect(getTab(page, 'Today')).toBeVisible();

  await kitchen.store.update('users', operator.uid, { role: 'customer' });
  await expect(getTab(page, 'Wallet')).toBeVisible();
  await expect(getTab(page, 'Today')).toBeHidden();
});
