import { addCustomer } from '../support/booking.js';
import { button, expect, field, openAs, shown, test } from '../support/browser.js';
import { applyCoupon, openSheet, payWith } from '../support/checkout.js';
import { getHeading } from '../support/locators.js';
import { dropNextResponse } from '../support/pageActions.js';
import { payWrongly } from '../support/people.js';
import { codeSentTo } from '../support/signIn.js';

const READY = 'Your pass is ready';
const statusesIn = async (kitchen) =>
  (await kitchen.all('payments')).map(({ status }) => status).sort();

test('acceptance 4: a 10% coupon lowers the total, and paying gives a pass and an invoice', async ({
  page,
  kitchen,
}) => {
  await openAs(page, await kitchen.addPerson(), '/buy');
  await page.getByRole('radio', { name: /Salad 20/ }).click();
  await button(page, 'Continue · ₹3,380').click();

  await applyCoupon(page, 'diwali15');
  await expect(shown(page, 'This coupon expired on 8 Nov 2026')).toBeVisible();
  await page.getByLabel('Coupon code').clear();
  await expect(page.getByRole('alert')).toBeHidden();
  await applyCoupon(page, 'TEAM200');
  await button(page, 'Remove coupon').click();
  await applyCoupon(page, ' welcome10 ');
  await expect(shown(page, '−₹338')).toBeVisible();

  await page.getByRole('switch', { name: 'Claiming it at work?' }).click();
  await page.getByLabel('Company name').fill('Mehta & Sons');
  await page.getByLabel('GSTIN').fill('27AAPFU0939F1ZW');
  await button(page, 'Pay ₹3,042').click();
  await expect(shown(page, 'This GSTIN has a typo')).toBeVisible();
  await page.getByLabel('GSTIN').fill('27 aapfu0939f 1zv');
  await payWith(page, 'Pay ₹3,042', 'Pay by UPI');

  await expect(getHeading(page, READY)).toBeVisible();
  expect(await kitchen.all('passes')).toMatchObject([{ type: 'salad', creditsLeft: 20 }]);
  expect(await kitchen.all('invoices')).toMatchObject([
    { totalPaise: 304200, buyer: { companyName: 'Mehta & Sons', gstin: '27AAPFU0939F1ZV' } },
  ]);

  await button(page, 'Set up my schedule').click();
  await expect(page).toHaveURL(/schedule\?type=salad/);
  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('Pay continues to the payment sheet once a mobile number is added', async ({
  page,
  kitchen,
}) => {
  await openAs(page, await kitchen.addPerson({ phone: null }), '/checkout/salad-5');

  await button(page, 'Pay ₹995').click();
  await field(page, 'Mobile number').fill('98250 12345');
  await button(page, 'Send code').click();
  await expect(field(page, '6-digit code')).toBeVisible();
  await field(page, '6-digit code').fill(await codeSentTo(kitchen, '+919825012345'));

  await expect(page.getByRole('dialog', { name: 'Secure payment' })).toBeVisible();
});

test('acceptance 5: cancelling at the payment sheet fails the payment and makes no pass', async ({
  page,
  kitchen,
}) => {
  await openAs(page, await kitchen.addPerson(), '/checkout/fruit-10');
  await payWith(page, 'Pay ₹1,390', 'Cancel');

  await expect(shown(page, 'Payment cancelled')).toBeVisible();
  await expect(button(page, 'Try again · ₹1,390')).toBeEnabled();
  expect(await statusesIn(kitchen)).toEqual(['failed']);
  expect(await kitchen.all('passes')).toEqual([]);
});

test('a lost order and a failed payment can be tried again, at the price shown', async ({
  page,
  kitchen,
}) => {
  await openAs(page, await kitchen.addPerson(), '/checkout/salad-20');
  await dropNextResponse(page, 'createOrder');
  await button(page, 'Pay ₹3,380').click();
  await expect(shown(page, "We couldn't reach Katori")).toBeVisible();

  await applyCoupon(page, 'WELCOME10');
  await payWith(page, 'Pay ₹3,042', 'Fail payment');
  await expect(shown(page, 'Payment failed')).toBeVisible();
  expect(await kitchen.all('passes')).toEqual([]);

  const sheet = await openSheet(page, 'Try again · ₹3,042');
  await kitchen.store.update('passProducts', 'salad-20', { active: false });
  await button(sheet, 'Pay by UPI').click();
  await expect(getHeading(page, READY)).toBeVisible();
  expect(await statusesIn(kitchen)).toEqual(['failed', 'failed', 'paid']);
  expect(await kitchen.all('invoices')).toMatchObject([{ totalPaise: 304200 }]);
  expect(await kitchen.all('passes')).toHaveLength(1);
});

test('a lost confirmation never offers to pay again, and the pass comes by itself', async ({
  page,
  kitchen,
}) => {
  await openAs(page, await kitchen.addPerson(), '/checkout/salad-5');
  await page.route('**/confirmPayment', (route) => route.abort('timedout'));
  await payWith(page, 'Pay ₹995', 'Pay by UPI');
  await expect(button(page, 'Check again')).toBeVisible();
  await expect(page.getByRole('button', { name: /₹995/ })).toBeHidden();

  await kitchen.runJobs('settleOpenOrders');
  await expect(getHeading(page, READY)).toBeVisible();
  expect(await statusesIn(kitchen)).toEqual(['paid']);
});

test('Pay applies a code that was only typed, and a zero total needs no sheet', async ({
  page,
  kitchen,
}) => {
  await openAs(page, await kitchen.addPerson(), '/checkout/fruit-5');
  await page.getByLabel('Coupon code').fill('onthehouse');
  await button(page, 'Pay ₹745').click();
  await button(page, 'Get my pass').click();
  await expect(getHeading(page, READY)).toBeVisible();
  expect(await kitchen.all('payments')).toMatchObject([{ status: 'paid', amountPaise: 0 }]);
});

test('a renewal says what paying will book, and books just that', async ({ page, kitchen }) => {
  const asha = await addCustomer(kitchen, ['salad-5']);
  await asha.schedule({ qty: 2 });
  await openAs(page, asha, '/checkout/salad-10');
  await expect(shown(page, 'Paying books 3 deliveries')).toBeVisible();
  await expect(
    shown(page, 'Fri 15, Mon 18 and Wed 20. It tops up the bowls on Wed 13.'),
  ).toBeVisible();

  await payWith(page, 'Pay ₹1,850', 'Pay by UPI');
  await expect(shown(page, 'Your schedule carries on with it.')).toBeVisible();
  expect((await asha.deliveries()).map(({ date, qty }) => [date.slice(8), qty])).toEqual(
    ['08', '11', '13', '15', '18', '20'].map((day) => [day, 2]),
  );
});

test('Checkout warns someone whose earlier payment the kitchen is still putting right', async ({
  page,
  kitchen,
}) => {
  const asha = await kitchen.addPerson();
  await payWrongly(kitchen, asha, 300000);
  await openAs(page, asha, '/checkout/salad-20');
  await expect(shown(page, "Please don't pay again yet")).toBeVisible();
  await expect(shown(page, 'We received ₹3,000, so there is no pass')).toBeVisible();
});
