import { instantOf, SECOND } from '#domain/calendar';
import { addCustomer } from '../support/booking.js';
import { button, expect, field, openAs, shown, test } from '../support/browser.js';
import { applyCoupon, payWith } from '../support/checkout.js';
import { assertBooksBalance } from '../support/ledger.js';
import { getCheckbox, getRadio, getToast } from '../support/locators.js';
import { addOperator } from '../support/people.js';
import { cardOn, fillSlot, plan } from '../support/schedule.js';
import { codeSentTo } from '../support/signIn.js';

const briefly = (deliveries) => deliveries.map(({ date, qty }) => `${date.slice(8)} x${qty}`);
const booked = async (customer) => briefly(await customer.deliveries({ status: 'scheduled' }));

test('a newcomer signs in, buys a pass, schedules it and skips a day', async ({
  page,
  kitchen,
}) => {
  await page.goto('/');
  await field(page, 'Mobile number').fill('98250 12345');
  await button(page, 'Send code').click();
  await page.getByTestId('text-message').click();
  await field(page, '6-digit code').fill(await codeSentTo(kitchen, '+919825012345'));
  await field(page, 'Your name').fill('Asha Mehta');
  await button(page, 'Continue').click();
  await field(page, 'Building').fill('Sakar VII');
  await field(page, 'Pincode').fill('380009');
  await field(page, 'Area').fill('Navrangpura');
  await button(page, 'Save address').click();

  await button(page, 'Buy pass').first().click();
  await getRadio(page, /Salad 20/).click();
  await button(page, 'Continue · ₹3,380').click();
  await applyCoupon(page, 'WELCOME10');
  await payWith(page, 'Pay ₹3,042', 'Pay by UPI');
  await button(page, 'Set up my schedule').click();

  await expect(button(page, 'Save schedule')).toBeDisabled();
  for (const day of ['Monday', 'Wednesday', 'Friday']) await getCheckbox(page, day).click();
  await button(page, 'Save schedule').click();
  await expect(button(page, /^Skip /)).toHaveCount(6);
  await expect(plan(page)).toContainText('6 deliveries now, 14 credits left');

  await button(page, 'Skip Mon 11 Jan').click();
  await expect(plan(page)).toContainText('5 deliveries now, 15 credits left');
  expect(await kitchen.all('passes')).toMatchObject([{ creditsTotal: 20, creditsLeft: 15 }]);
  await button(page, 'Done').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('acceptance 6: Monday, Wednesday and Friday book six deliveries and leave 14 credits', async ({
  page,
  kitchen,
}) => {
  const asha = await addCustomer(kitchen, ['salad-20']);
  await openAs(page, asha, '/schedule');
  await button(page, 'Mon/Wed/Fri').click();
  await getCheckbox(page, 'Friday').click();
  await expect(plan(page)).toContainText('4 deliveries now, 16 credits left');
  await expect(plan(page)).toContainText('3 meals would lapse');
  await button(page, 'Add Tuesday').click();
  await expect(plan(page)).toContainText('your last bowl comes on');
  await getCheckbox(page, 'Tuesday').click();
  await getCheckbox(page, 'Friday').click();
  await getRadio(page, '9 – 10 am').click();
  await button(page, /^Rider note/).click();
  await field(page, 'Note for the rider').fill(' Ask for  <b>Asha</b> ');
  await button(page, 'Close').click();

  await button(page, /^Deliver to/).click();
  await button(page, 'Add an address').click();
  await field(page, 'Building').fill('Sahjanand Apartments');
  await field(page, 'Pincode').fill('380007');
  await field(page, 'Area').fill('Paldi');
  await button(page, 'Save address').click();
  await getRadio(page.getByRole('radiogroup', { name: 'Wednesday' }), 'Home').click();
  await button(page, 'Done').click();

  await button(page, 'Save schedule').click();
  await expect(getToast(page)).toContainText('Schedule saved: 6 deliveries now, 14 credits left.');
  await expect(button(page, 'Start Tomorrow, Fri 8 Jan')).toBeVisible();
  expect(await booked(asha)).toEqual(['08 x1', '11 x1', '13 x1', '15 x1', '18 x1', '20 x1']);
  expect(await asha.creditsLeft()).toBe(14);
  expect((await asha.deliveries()).slice(1, 3)).toMatchObject([
    { slotId: 'morning', address: { label: 'Office' }, riderNote: 'Ask for <b>Asha</b>' },
    { slotId: 'morning', address: { label: 'Home' } },
  ]);
});

test('acceptance 7: a skip before the cutoff returns a credit for each bowl, and can be undone', async ({
  page,
  kitchen,
}) => {
  const asha = await addCustomer(kitchen, ['salad-20']);
  await asha.schedule({ qty: 3 });
  await openAs(page, asha, '/schedule');
  await expect(plan(page)).toContainText('6 deliveries now, 2 credits left');

  await button(page, 'Skip Fri 8 Jan').click();
  await expect(cardOn(page, 'Fri 8 Jan')).toContainText('Skipped');
  await expect(plan(page)).toContainText('5 deliveries now, 5 credits left');
  await button(page, 'Undo').click();
  await expect(plan(page)).toContainText('6 deliveries now, 2 credits left');

  await button(page, 'Skip Mon 11 Jan').click();
  await expect(getToast(page)).toContainText('Skipped Mon 11 Jan. 3 credits are back.');
  expect(await asha.on('2027-01-11')).toMatchObject({ status: 'skipped' });
  expect(await asha.creditsLeft()).toBe(5);

  await asha.extra('2027-01-09', { qty: 5 });
  await button(page, 'Unskip Mon 11 Jan').click();
  await expect(shown(page, 'Take 3 credits from Wed 20 Jan?')).toBeVisible();
  await button(page, 'Move 3 credits').click();
  await expect(cardOn(page, 'Wed 20 Jan')).toBeHidden();
  expect(await booked(asha)).toEqual(['08 x3', '09 x5', '11 x3', '13 x3', '15 x3', '18 x3']);
});

test('acceptance 8: Skip turns off by itself when the cutoff passes', async ({ page, kitchen }) => {
  const asha = await addCustomer(kitchen, ['salad-20']);
  await asha.schedule();
  await openAs(page, asha, '/schedule');
  await expect(cardOn(page, 'Fri 8 Jan')).toContainText('12:30 am tonight');
  await expect(button(page, 'Skip Fri 8 Jan')).toBeEnabled();

  await kitchen.providers.clock.set(instantOf('2027-01-08', '00:30') - 3 * SECOND);
  await expect(cardOn(page, 'Fri 8 Jan')).toContainText('Too late to skip');
  await expect(button(page, 'Skip Fri 8 Jan')).toBeDisabled();
  await expect(button(page, 'Change Fri 8 Jan')).toBeHidden();
  await expect(button(page, 'Skip Mon 11 Jan')).toBeEnabled();
});

test('a full slot is greyed out, and a full date is named and not charged', async ({
  page,
  kitchen,
}) => {
  const asha = await addCustomer(kitchen, ['fruit-5']);
  await fillSlot(kitchen, 'evening', '2027-01-08', 14);
  await openAs(page, asha, '/schedule');
  await expect(getRadio(page, '4 – 5 pm · Full')).toBeDisabled();
  await expect(getRadio(page, '12:30 – 1:30 pm')).toBeChecked();

  await button(page, 'Mon/Wed/Fri').click();
  await fillSlot(kitchen, 'lunch', '2027-01-11');
  await expect(plan(page)).toContainText('Full on Mon 11 Jan, so no credit is taken.');
  await button(page, 'More bowls').click();
  await expect(plan(page)).toContainText('Not enough credits for 2 bowls, so Fri 15 Jan gets 1.');
  await button(page, 'Save schedule').click();
  await expect(getToast(page)).toContainText('3 deliveries now, 0 credits left');
  expect(await booked(asha)).toEqual(['08 x2', '13 x2', '15 x1']);

  await button(page, 'Skip Fri 8 Jan').click();
  await button(page, 'Book Mon 18 Jan now').click();
  await expect.poll(() => booked(asha)).toEqual(['13 x2', '15 x2', '18 x1']);
});

test('a draft that would let meals lapse is flagged beside Save', async ({ page, kitchen }) => {
  await openAs(page, await addCustomer(kitchen, ['salad-20']), '/schedule');

  await getCheckbox(page, 'Monday').click();
  await getCheckbox(page, 'Wednesday').click();
  await expect(shown(page, 'Leaves 3 meals unused')).toBeInViewport();
  await button(page, 'See why').click();

  await expect(button(page, 'Add Tuesday')).toBeInViewport();
});

test('a skip, a pause and a stop each say what would lapse', async ({ page, kitchen }) => {
  const asha = await addCustomer(kitchen);
  await asha.grant('salad-5', { meals: 7 });
  await asha.schedule();
  await openAs(page, asha, '/schedule');

  await button(page, 'Pause').click();
  await getRadio(page, 'Thu 14 Jan').click();
  await getRadio(page, 'Mon 11 Jan').click();
  await expect(shown(page, 'Cancels 2 deliveries and returns 2 credits')).toBeVisible();
  await expect(shown(page, '2 meals would lapse by Fri 22 Jan')).toBeVisible();
  await button(page, 'Pause Mon 11 Jan to Thu 14 Jan').click();
  await expect(plan(page)).toContainText('4 deliveries now, 3 credits left');
  await button(page, 'Cancel pause').click();
  await expect(getToast(page)).toContainText('Resumed: 6 deliveries now, 1 credit left');

  await button(page, 'Skip Fri 8 Jan').click();
  await expect(getToast(page)).toContainText('1 meal would lapse by Fri 22 Jan');
  await button(page, 'Add Tuesday').click();
  await expect(getCheckbox(page, 'Tuesday')).toBeChecked();
  await expect(plan(page)).toContainText('7 deliveries now, 0 credits left');

  await button(page, 'Stop').click();
  await expect(shown(page, 'returns 7 credits. Then 7 meals would lapse')).toBeVisible();
  await button(page, 'Stop schedule').click();
  await expect(shown(page, 'This schedule is stopped')).toBeVisible();
  expect(await asha.creditsLeft()).toBe(7);
  await assertBooksBalance(kitchen);
});

test('a schedule starts on the day picked, and a fix that undoes a saved edit holds', async ({
  page,
  kitchen,
}) => {
  const asha = await addCustomer(kitchen, ['salad-20']);
  await openAs(page, asha, '/schedule');
  for (const day of ['Monday', 'Tuesday', 'Wednesday']) await getCheckbox(page, day).click();
  await button(page, /^Start/).click();
  await getRadio(page, 'Tue 12 Jan').click();
  await button(page, 'Save schedule').click();
  await expect(button(page, 'Skip Tue 12 Jan')).toBeVisible();
  expect(await booked(asha)).toEqual(['12 x1', '13 x1', '18 x1', '19 x1', '20 x1', '25 x1']);

  await getCheckbox(page, 'Tuesday').click();
  await button(page, 'Save schedule').click();
  await expect(button(page, 'Done')).toBeVisible();
  await button(page, 'Add Tuesday').click();
  await expect(button(page, 'Skip Tue 12 Jan')).toBeVisible();
  await expect(getCheckbox(page, 'Tuesday')).toBeChecked();
});

test('a day that the kitchen cancels is explained on Home, and not offered again', async ({
  page,
  kitchen,
}) => {
  const asha = await addCustomer(kitchen, ['salad-20']);
  await asha.schedule();
  await openAs(page, asha);
  const deliveryIds = [(await asha.on('2027-01-08')).id];
  await (await addOperator(kitchen)).call('cancelOrders', { deliveryIds, note: 'No water' });
  await expect(shown(page, 'No salad on Fri 8 Jan')).toBeVisible();

  await page.goto('/schedule');
  await expect(plan(page)).toContainText('5 deliveries now, 15 credits left');
  await expect(button(page, 'Book Fri 8 Jan now')).toBeHidden();
});

test('days picked for salads outlast buying and scheduling a fruit pass', async ({
  page,
  kitchen,
}) => {
  await openAs(page, await addCustomer(kitchen, ['salad-20']), '/schedule');
  await button(page, 'Every weekday').click();
  await getRadio(page, /^Fruit/).click();
  await button(page, 'Buy a fruit pass').click();
  await button(page, /^Continue/).click();
  await payWith(page, /^Pay ₹/, 'Pay by UPI');
  await button(page, 'Set up my schedule').click();
  await button(page, 'Mon/Wed/Fri').click();
  await button(page, 'Save schedule').click();

  await button(page, 'Finish your salad schedule').click();
  await button(page, 'Save schedule').click();
  await expect(getToast(page)).toContainText('10 deliveries now, 10 credits left');
});
