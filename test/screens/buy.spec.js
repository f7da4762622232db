import { LOGINS } from '../../dev/logins.js';
import { button, expect, openAs, shown, test } from '../support/browser.js';
import { capture, captureWhenVisible } from '../support/capture.js';
import { applyCoupon, openSheet, payWith } from '../support/checkout.js';
import { getHeading } from '../support/locators.js';

test('renewing a pass', async ({ page, demo: _seeded }) => {
  await openAs(page, LOGINS.customer, '/buy');
  await page.getByRole('radio', { name: /Salad 20/ }).click();
  await capture(page, 'customer-buy');

  await page.getByRole('radio', { name: 'Fruit bowls' }).click();
  await button(page, 'Continue · ₹1,390').click();
  await expect(button(page, 'Pay ₹1,390')).toBeVisible();
  await capture(page, 'customer-checkout-renewal');

  const sheet = await openSheet(page, 'Pay ₹1,390');
  await capture(page, 'customer-checkout-sheet');
  await button(sheet, 'Pay by UPI').click();
  await expect(getHeading(page, 'Your pass is ready')).toBeVisible();
  await capture(page, 'customer-receipt-renewal');
});

test('a first pass, with setbacks', async ({ page, kitchen }) => {
  await openAs(page, await kitchen.addPerson(), '/checkout/salad-20');
  await applyCoupon(page, 'WELCOME10');
  await expect(button(page, 'Pay ₹3,042')).toBeVisible();
  await capture(page, 'customer-checkout');

  await page.getByRole('switch').click();
  await page.getByLabel('Company name').fill('Mehta & Sons');
  await payWith(page, 'Pay ₹3,042', 'Fail payment');
  await expect(shown(page, 'Payment failed')).toBeVisible();
  await capture(page, 'customer-checkout-failed');

  await page.route('**/confirmPayment', (route) => route.abort('timedout'));
  await payWith(page, 'Try again · ₹3,042', 'Pay by UPI');
  await expect(button(page, 'Check again')).toBeVisible();
  await capture(page, 'customer-checkout-unconfirmed');

  await page.unrouteAll();
  await button(page, 'Check again').click();
  await expect(getHeading(page, 'Your pass is ready')).toBeVisible();
  await capture(page, 'customer-receipt');
});

test('Checkout with everything against it', async ({ page, context, kitchen }) => {
  for (const { id } of await kitchen.all('timeSlots')) {
    await kitchen.store.update('timeSlots', id, { capacity: 0 });
  }
  await openAs(page, await kitchen.addPerson({ phone: null }), '/checkout/salad-5');
  await applyCoupon(page, 'TEAM200');
  await expect(shown(page, 'This coupon needs a pass of ₹1,500 or more')).toBeVisible();
  await expect(shown(page, 'No free place in the coming week')).toBeVisible();
  await button(page, 'Pay ₹995').click();
  await button(page.getByRole('dialog', { name: 'Add your mobile number' }), 'Close').click();
  await context.setOffline(true);
  await captureWhenVisible(page, "You're offline", 'customer-checkout-warnings');
});

test('nothing on sale', async ({ page, kitchen }) => {
  for (const { id } of await kitchen.all('passProducts', { type: 'fruit' })) {
    await kitchen.store.update('passProducts', id, { active: false });
  }
  await openAs(page, await kitchen.addPerson(), '/checkout/fruit-5');
  await button(page, 'See passes').click();
  await page.getByRole('radio', { name: 'Fruit bowls' }).click();
  await expect(getHeading(page, 'No fruit bowl passes just now')).toBeVisible();
  await capture(page, 'customer-buy-empty');
});
