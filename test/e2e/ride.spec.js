import { addDays, dateOf, isSunday, MINUTE, SECOND } from '#domain/calendar';
import { LOGINS } from '../../dev/logins.js';
import { addCustomer } from '../support/booking.js';
import { button, expect, openAs, shown, test } from '../support/browser.js';
import { addStaff, fillDay, FRIDAY } from '../support/day.js';
import { getRadio } from '../support/locators.js';
import { dropNextResponse } from '../support/pageActions.js';
import { DESK, refuseLocation, standAt, UP_THE_ROAD } from '../support/ride.js';

const currentStep = (page) => page.locator('[aria-current="step"]');

/** Noon on `date`, with Asha's lunch packed and given to Imran. */
async function packLunch(kitchen, date) {
  await kitchen.setClock(addDays(date, -1), '09:00');
  const staff = await addStaff(kitchen);
  const asha = await addCustomer(kitchen, ['salad-20']);
  await asha.extra(date, { addressId: await asha.addAddress({ label: 'Desk', ...DESK }) });
  await kitchen.setClock(date, '12:00');
  const order = await asha.on(date);
  await staff.pack([order]);
  await staff.assign([order]);
  return { ...staff, asha, order };
}

const inTwoDays = addDays(dateOf(Date.now()), 2);

for (const { title, date, clockError } of [
  { title: 'the customer sees the pin and the timeline step', date: FRIDAY, clockError: 0 },
  {
    title: 'also with the dev clock two days ahead, and phones ten minutes fast',
    date: isSunday(inTwoDays) ? addDays(inTwoDays, 1) : inTwoDays,
    clockError: 10 * MINUTE,
  },
]) {
  test(`acceptance 9: ${title}`, async ({ browser, page: customer, kitchen }) => {
    const { asha, nirav, imran, order } = await packLunch(kitchen, date);
    // Each of these pages has a browser context of its own.
    const [operator, rider] = [await browser.newPage(), await browser.newPage()];
    for (const phone of clockError ? [customer, rider] : []) {
      await phone.clock.setSystemTime(Date.now() + clockError);
    }
    await standAt(rider, UP_THE_ROAD);
    await Promise.all([openAs(customer, asha), openAs(operator, nirav), openAs(rider, imran)]);
    await expect(shown(rider, 'Location sharing is off')).toBeVisible();

    await button(operator, 'Open prep list').click();
    await button(operator, /^Asha,/).click();
    await button(operator, 'Send out').click();
    await expect(shown(rider, 'Sharing your location')).toBeVisible();
    await operator.close();

    await shown(customer, 'Imran is 4.2 km away').click();
    const tracking = customer.getByTestId('live-tracking');
    await expect(tracking.getByTestId('rider-pin')).toBeInViewport();
    await expect(tracking.getByTestId('desk-pin')).toBeInViewport();
    await expect(tracking).toContainText(/Arriving.*12:1[4-6] – 12:(19|20|21) pm/);
    await expect(currentStep(customer)).toContainText(/Out for delivery.*Today, 12(:0\d)? pm/);

    // The rider's phone goes dead, and its last position is about to be two minutes old.
    await rider.close();
    const at = Date.now() - 2 * MINUTE + 2 * SECOND;
    await kitchen.store.update('riderLocations', order.id, { at });
    await expect(tracking).toContainText(/Location updating.*12:30 – 1:30 pm/);
    await expect(tracking.getByTestId('rider-pin')).toBeHidden();
  });
}

test('a round survives a refusal, a restart and a lost answer', async ({ page, kitchen }) => {
  const { asha, imran, kajal, order, pack, assign } = await packLunch(kitchen, FRIDAY);
  const [bhavna, chirag] = (await fillDay(kitchen, FRIDAY, 4)).slice(2);
  await pack([bhavna, chirag]);
  await assign([bhavna, chirag]);
  const position = () => kitchen.store.get('riderLocations', order.id);

  await refuseLocation(page);
  await openAs(page, imran);
  await expect(shown(page, '0 of 3 done')).toBeVisible();
  await assign([chirag], kajal);
  await button(page, 'Start trip · 2 drops').click();
  await expect(button(page, 'Open settings')).toBeVisible();
  await button(page, 'Not now').click();
  expect((await asha.on(FRIDAY)).status).toBe('packed');

  await standAt(page, UP_THE_ROAD);
  await button(page, 'Start trip · 2 drops').click();
  await expect
    .poll(position, { timeout: 30 * SECOND })
    .toMatchObject({ ...UP_THE_ROAD, otherDrops: 1 });
  await standAt(page, DESK);
  await page.reload();
  await expect(shown(page, 'Sharing your location')).toBeVisible();
  expect(await position()).toMatchObject(DESK);

  await button(page, /^Asha/).click();
  await button(page, 'Call Asha').click();
  await expect(shown(page, 'Your phone will ring')).toBeVisible();
  await dropNextResponse(page, 'markDelivered');
  await button(page, 'Delivered').click();
  await getRadio(page, 'Reception').click();
  await button(page, 'Confirm delivered').click();
  await button(page, 'Send again').click();
  await expect(shown(page, '1 of 2 done')).toBeVisible();
  expect(await asha.on(FRIDAY)).toMatchObject({ status: 'delivered', deliveredTo: 'reception' });

  await button(page, /^Bhavna/).click();
  await button(page, 'Failed').click();
  await expect(button(page, 'Mark as failed')).toBeDisabled();
  await getRadio(page, 'Nobody there').click();
  await button(page, 'Mark as failed').click();
  await expect(shown(page, '1 drop delivered today, 1 failed')).toBeVisible();
  await expect(shown(page, 'Location sharing is off')).toBeVisible();
  expect(await kitchen.all('riderLocations')).toEqual([]);
});

test('the dev panel drives a rider nearer, and the map goes when the drop ends', async ({
  page,
  kitchen,
}) => {
  const { asha, order, assign } = await packLunch(kitchen, FRIDAY);
  const imran = await kitchen.addPerson(LOGINS.rider);
  await assign([order], imran);
  await openAs(page, asha, `/orders/${order.id}`);
  await button(page, 'Dev panel').click();
  await button(page, 'Drive Imran along a route').click();
  const distance = page.getByTestId('live-tracking').getByText('km away');
  await expect(distance).not.toHaveText(await distance.innerText());

  await imran.call('markDelivered', { deliveryId: order.id, deliveredTo: 'security' });
  await expect(currentStep(page)).toContainText(/Delivered.*Left with security/);
  await expect(page.getByTestId('live-tracking')).toBeHidden();
});
