import { addCustomer } from '../support/booking.js';
import { button, expect, field, openAs, shown, test } from '../support/browser.js';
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

test('a removed profile leads to Profile setup without a render error', async ({
  page,
  kitchen,
}) => {
  const customer = await addCustomer(kitchen, ['salad-20']);
  await openAs(page, customer);
  await expect(shown(page, 'Salad 20').first()).toBeVisible();

  const [pass] = await kitchen.all('passes');
  // One commit, so that Home's own query updates in the same tick as the profile.
  await kitchen.store.batch((batch) => {
    batch.remove('passes', pass.id);
    batch.remove('users', customer.uid);
  });
  await expect(field(page, 'Your name')).toBeVisible();
});
