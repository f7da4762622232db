import { addCustomer } from '../support/booking.js';
import { button, expect, field, openAs, shown, test } from '../support/browser.js';
import { payWith } from '../support/checkout.js';
import { assertBooksBalance } from '../support/ledger.js';
import { getRadio } from '../support/locators.js';
import { dropNextResponse } from '../support/pageActions.js';
import { cardOn, plan } from '../support/schedule.js';

test('an extra takes its credit from the schedule, once, though its first answer is lost', async ({
  page,
  kitchen,
}) => {
  const asha = await addCustomer(kitchen, ['salad-5']);
  await asha.schedule();
  await openAs(page, asha, '/schedule');
  await button(page, 'Add extra').click();
  await button(page, 'Another day').click();
  await getRadio(page.getByRole('dialog'), 'Mon 11 Jan').click();
  await expect(shown(page, 'Your schedule also delivers on Mon 11 Jan')).toBeVisible();
  await getRadio(page, 'Sat 9 Jan').click();
  await expect(button(page, 'Buy a salad pass')).toBeVisible();
  await page.getByRole('switch', { name: 'Take 1 credit from Mon 18 Jan?' }).click();

  await dropNextResponse(page, 'addExtraDelivery');
  await button(page, 'Add on Sat 9 Jan · 1 credit').click();
  await button(page, 'Retry').click();
  await expect(button(page, 'Cancel Sat 9 Jan')).toBeVisible();
  expect(await asha.deliveries({ isExtra: true })).toHaveLength(1);
  expect(await asha.deliveries({ status: 'cancelled' })).toMatchObject([{ date: '2027-01-18' }]);

  await button(page, 'Cancel Sat 9 Jan').click();
  await button(page, 'Cancel delivery').click();
  await expect(plan(page)).toContainText('4 deliveries now, 1 credit left');
  await assertBooksBalance(kitchen);
});

test('an extra keeps its choices while a pass is bought, and ends at its cutoff', async ({
  page,
  kitchen,
}) => {
  await openAs(page, await addCustomer(kitchen), '/extra?type=soup&date=2027-02-30');
  await button(page, 'More bowls').click();
  await button(page, 'Buy a salad pass').click();
  await button(page, /^Continue/).click();
  await payWith(page, /^Pay ₹/, 'Pay by UPI');
  await button(page, 'Finish my extra delivery').click();
  const add = button(page, 'Add on Fri 8 Jan · 2 credits');
  await expect(add).toBeEnabled();

  await kitchen.setClock('2027-01-08', '00:31');
  await expect(shown(page, 'Too late to book 12:30 – 1:30 pm on Fri 8 Jan')).toBeVisible();
  await expect(add).toBeDisabled();
});

test('one delivery changes, and its schedule stays as it was', async ({ page, kitchen }) => {
  const asha = await addCustomer(kitchen, ['salad-20']);
  await asha.schedule();
  await openAs(page, asha, '/schedule');
  await button(page, 'Change Mon 11 Jan').click();
  const sheet = page.getByRole('dialog', { name: 'Change Mon 11 Jan' });
  await getRadio(sheet, '4 – 5 pm').click();
  await button(sheet, 'More bowls').click();
  await button(sheet, 'Add an address').click();
  await field(page, 'Building').fill('Sahjanand Apartments');
  await field(page, 'Pincode').fill('380007');
  await button(page, 'Save address').click();
  await getRadio(sheet, /^Home/).click();
  await field(sheet, 'Note for the rider').fill('x'.repeat(141));
  await button(sheet, 'Save changes').click();
  await expect(sheet).toContainText('Keep the note to 140 characters or fewer');
  await field(sheet, 'Note for the rider').fill('Ring twice');
  await button(sheet, 'Save changes').click();

  await expect(cardOn(page, 'Mon 11 Jan')).toContainText(/Changed.*4 – 5 pm · 2 salads.*Home/);
  await expect(plan(page)).toContainText('13 credits left');
  expect(await asha.on('2027-01-11')).toMatchObject({ riderNote: 'Ring twice' });
  expect(await kitchen.all('schedules')).toMatchObject([
    { slotId: 'lunch', qty: 1, riderNote: null },
  ]);
});
