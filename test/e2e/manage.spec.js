import { addCustomer } from '../support/booking.js';
import { button, expect, field, openAs, shown, test } from '../support/browser.js';
import { applyCoupon, payWith } from '../support/checkout.js';
import { getHeading, getRadio, getTab } from '../support/locators.js';
import { emptyOut, makeOperator } from '../support/manage.js';
import { addOperator } from '../support/people.js';
import { codeSentTo } from '../support/signIn.js';

async function fillIn(page, typed, submit) {
  for (const [name, text] of Object.entries(typed)) await field(page, name).fill(text);
  await button(page, submit).click();
}

async function signUp(page, kitchen, phone, name) {
  await page.goto('/');
  await fillIn(page, { 'Mobile number': phone }, 'Send code');
  await expect(field(page, '6-digit code')).toBeFocused();
  await page.keyboard.type(await codeSentTo(kitchen, phone));
  await fillIn(page, { 'Your name': name }, 'Continue');
}

async function pickTime(page, label, hour) {
  await button(page, new RegExp(`^${label}:`)).click();
  await page.getByRole('radio', { name: hour, exact: true }).click();
  await button(page, /^Set /).click();
}

async function goBackAfter(page, news) {
  await expect(shown(page, news)).toBeVisible();
  await button(page, 'Back').click();
}

async function removeFromStaff(page, memberName) {
  await button(page, memberName).click();
  await button(page, 'Remove from staff').click();
  await button(page, 'Remove').click();
}

test('a kitchen opens from an empty database and sells a pass', async ({
  page,
  secondDevice,
  kitchen,
}) => {
  test.slow();
  await emptyOut(kitchen);
  await makeOperator(kitchen, '98250 11111');
  await signUp(page, kitchen, '+919825011111', 'Nirav Patel');
  const checklist = page.getByTestId('setup-checklist');
  const startStep = (name) => checklist.getByRole('button', { name }).click();
  await expect(checklist).toContainText('0 of 6 done');

  await startStep('Fill in your business');
  const business = { 'Legal name': 'Nirav Foods', Address: 'Paldi', GSTIN: '24aakfk0000k1zt' };
  await fillIn(page, { ...business, 'FSSAI number': '1072' }, 'Save details');
  await expect(shown(page, 'An FSSAI number has 14 digits')).toBeVisible();
  await fillIn(page, { 'FSSAI number': '1072 6000 0000 01' }, 'Save details');

  await startStep('Say where you deliver');
  await fillIn(page, { Pincodes: '380 054,\n380007' }, 'Add 2 pincodes');
  await goBackAfter(page, 'You now deliver to 380054 and 380007');

  await startStep('Add a time slot');
  await button(page, 'Add slot').click();
  await pickTime(page, 'Ends', '11 am');
  await fillIn(page, { Name: 'Lunch' }, 'Save slot');
  await expect(shown(page, 'A slot must end after it starts')).toBeVisible();
  await pickTime(page, 'Ends', '2 pm');
  await button(page, 'Save slot').click();
  await expect(page.getByTestId('slot-card')).toContainText('12:30 – 2:30 pm');
  await goBackAfter(page, 'Drops booked for the next two weeks');

  await startStep('Put a pass on sale');
  await button(page, 'Add pass').click();
  await fillIn(page, { Name: 'Desk 10', Price: '-1850' }, 'Save pass');
  await expect(shown(page, 'Keep the price between ₹1 and ₹1,00,000')).toBeVisible();
  await field(page, 'Price').fill('Rs. 1,850/-');
  await expect(page.getByTestId('preview')).toContainText('₹185 a bowl');
  await button(page, 'Save pass').click();
  await goBackAfter(page, 'Salad passes');

  await startStep('Plan the menu');
  await button(page, 'New dish').click();
  const figures = {
    'Serving (g)': '320',
    'Calories (kcal)': '290',
    'Protein (g)': '16',
    'Carbs (g)': '40',
    'Fat (g)': '6',
    'Fibre (g)': '11',
  };
  await fillIn(page, { Name: 'Sprout Chaat', Ingredients: 'Moong', ...figures }, 'Save dish');
  await button(page, /^Salad on Fri 8 Jan/).click();
  await getRadio(page, /^Sprout Chaat/).click();
  await button(page, 'Put on the menu').click();
  await getTab(page, 'Today').click();

  await startStep('Bring in a rider');
  await button(page, 'Add someone').click();
  await fillIn(page, { 'Mobile number': '98250-22222' }, 'Add to staff');
  await goBackAfter(page, 'will be a rider on signing in');
  await expect(checklist).toContainText('5 of 6 done');
  await signUp(secondDevice, kitchen, '+919825022222', 'Imran Shaikh');
  await expect(getTab(secondDevice, 'Drops')).toBeVisible();

  await getTab(page, 'Manage').click();
  await button(page, /^Coupons/).click();
  await button(page, 'Add coupon').click();
  await fillIn(page, { Code: 'hello', 'Discount in %': '150' }, 'Save coupon');
  await expect(shown(page, 'Keep the percent between 1 and 100')).toBeVisible();
  await fillIn(page, { 'Discount in %': '10%' }, 'Save coupon');
  await expect(button(page, /HELLO/)).toContainText('0 of 100 used');

  await openAs(secondDevice, await addCustomer(kitchen));
  await button(secondDevice, 'Buy pass').click();
  await button(secondDevice, 'Continue · ₹1,850').click();
  await applyCoupon(secondDevice, 'hello');
  await payWith(secondDevice, 'Pay ₹1,665', 'Pay by UPI');
  await expect(getHeading(secondDevice, 'Your pass is ready')).toBeVisible();
  expect(await kitchen.all('invoices')).toMatchObject([
    { totalPaise: 166500, seller: { name: 'Nirav Foods' }, item: { name: 'Desk 10', meals: 10 } },
  ]);

  await goBackAfter(page, '1 of 100 used');
  await expect(shown(page, '1 pass sold')).toBeVisible();
  await getTab(page, 'Today').click();
  await expect(checklist).toHaveCount(0);
});

test("retiring a slot in use moves its customer's next delivery", async ({
  page,
  secondDevice,
  kitchen,
}) => {
  const asha = await addCustomer(kitchen, ['salad-20']);
  await asha.schedule();
  await openAs(secondDevice, asha);
  await openAs(page, await addOperator(kitchen), '/slots');

  await button(page, 'Retire Lunch').click();
  await getRadio(page, /Evening/).click();
  await button(page, 'Move and retire').click();

  await expect(shown(page, 'Lunch is retired')).toBeVisible();
  await expect(secondDevice.getByTestId('next-delivery')).toContainText('4 – 5 pm');
});

test("granting and removing a role switches that user's open app", async ({
  page,
  secondDevice,
  kitchen,
}) => {
  const asha = await addCustomer(kitchen, ['salad-20']);
  await asha.schedule();
  await openAs(secondDevice, asha);
  await openAs(page, await addOperator(kitchen), '/staff');

  await button(page, 'Add someone').click();
  await fillIn(page, { 'Mobile number': asha.phone }, 'Add to staff');
  await expect(shown(page, 'Asha Mehta is a customer with 20 meals to go')).toBeVisible();
  await button(page, 'Add them anyway').click();
  await expect(getTab(secondDevice, 'Drops')).toBeVisible();

  await removeFromStaff(page, /^Asha Mehta/);
  await expect(getTab(secondDevice, 'Wallet')).toBeVisible();
});

test('removing the last operator is refused', async ({ page, kitchen }) => {
  await openAs(page, await addOperator(kitchen), '/staff');

  await removeFromStaff(page, /^Nirav Patel/);

  await expect(shown(page, 'The kitchen needs at least one operator')).toBeVisible();
});
