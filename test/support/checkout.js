import { button, expect } from './browser.js';

export async function applyCoupon(page, code) {
  await page.getByLabel('Coupon code').fill(code);
  await button(page, 'Apply').click();
}

/** Presses the button named `opener`, and gives the payment sheet that it opens. */
export async function openSheet(page, opener) {
  await button(page, opener).click();
  const sheet = page.getByRole('dialog', { name: 'Secure payment' });
  await expect(sheet).toBeVisible();
  return sheet;
}

export const payWith = async (page, opener, choice) =>
  button(await openSheet(page, opener), choice).click();
