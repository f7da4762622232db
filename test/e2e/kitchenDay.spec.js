import { LOGINS } from '../../dev/logins.js';
import { addCustomer } from '../support/booking.js';
import { button, expect, openAs, shown, test } from '../support/browser.js';
import { addStaff, fillDay, FRIDAY } from '../support/day.js';
import { getCheckbox, getRadio, getTab } from '../support/locators.js';
import { downloadFile } from '../support/pageActions.js';
import { jan } from '../support/paperBook.js';

test('a day of 300 deliveries goes out, slot by slot, in under 30 taps', async ({
  page,
  kitchen,
}) => {
  const { nirav } = await addStaff(kitchen);
  await fillDay(kitchen, jan(7), 300);
  await openAs(page, nirav);
  let taps = 0;
  async function tap(...targets) {
    for (const target of targets) await target.click();
    taps += targets.length;
  }
  const step = (label, count) => tap(button(page, `${label} · ${count}`), button(page, label));

  await tap(button(page, 'Open prep list'), button(page, 'Riders'));
  await tap(
    getCheckbox(page, /^Imran/),
    getCheckbox(page, /^Kajal/),
    button(page, 'Share out 300 drops'),
  );
  await expect(shown(page, '300 orders given to Imran and Kajal')).toBeVisible();
  for (const [slot, drops] of Object.entries({ Morning: 60, Lunch: 180, Evening: 60 })) {
    await tap(getRadio(page, slot));
    for (const label of ['Start preparing', 'Mark packed', 'Send out']) await step(label, drops);
    await expect(getRadio(page, `Out for delivery · ${drops}`)).toBeVisible();
  }

  expect(taps).toBeLessThan(30);
  expect(await kitchen.all('deliveries', { status: 'out_for_delivery' })).toHaveLength(300);
});

test('the list follows a skip, waits for the cutoff, and says what it left', async ({
  page,
  kitchen,
}) => {
  const { nirav, pack } = await addStaff(kitchen);
  const asha = await addCustomer(kitchen, ['salad-20']);
  await asha.schedule({ qty: 3 });
  const orders = await fillDay(kitchen, FRIDAY, 3);
  await openAs(page, nirav, `/prep?date=${FRIDAY}`);
  await expect(getRadio(page, /^All day, 4 drops, Open, 6 /)).toBeVisible();
  await expect(shown(page, 'Prep can start at 9 pm tonight')).toBeVisible();
  await asha.act('skipDelivery', FRIDAY);
  await expect(getRadio(page, /^All day, 3 drops, Open, 3 /)).toBeVisible();

  await kitchen.setClock(FRIDAY, '08:00');
  await pack(orders);
  await expect(getRadio(page, /^All day, 3 drops, Final/)).toBeVisible();
  await getCheckbox(page, 'Bodakdev, 1 drop').click();
  await button(page, 'Riders').click();
  await getCheckbox(page, /^Kajal/).click();
  await button(page, 'Give 1 drop to Kajal').click();
  await button(page, 'Send out · 3').click();
  await button(page, 'Send out').click();
  const report = page.getByRole('dialog', { name: "2 orders didn't change" });
  await expect(report).toContainText(/1 order sent out.*Needs a rider.*Bhavna/);
  await button(report, 'Assign riders').click();
  await getCheckbox(page, /^Kajal Parmar Morning: 1 drop/).click();
  await button(page, 'Give 2 drops to Kajal').click();
  await expect(button(page, 'Send out · 2')).toBeVisible();

  await button(page, 'Prep sheet and labels').click();
  await expect(shown(page, 'Tap the page to zoom')).toBeVisible();
  const file = await downloadFile(page);
  expect(file.name).toBe('Katori-prep-2027-01-08.pdf');
});

test('Staff home leads to forgotten drops, and they are ended there', async ({ page, kitchen }) => {
  const [nirav] = await Promise.all([LOGINS.kitchen, LOGINS.rider].map(kitchen.addPerson));
  const asha = await addCustomer(kitchen, ['salad-20']);
  await asha.schedule({ qty: 2 });
  await asha.extra(FRIDAY);
  await kitchen.setClock(jan(9), '09:00');
  await openAs(page, nirav);

  await button(page, /^2 drops never ended/).click();
  await button(page, /^Asha, 2 salads/).click();
  await button(page, 'Mark not delivered').click();
  await getRadio(page, 'Too late').click();
  await button(page, 'Mark not delivered').click();
  await button(page, /^Asha, 1 salad/).click();
  await button(page, 'Cancel order').click();
  await page.getByRole('textbox').fill('Power cut');
  await button(page, 'Cancel and make good').click();
  await expect(shown(page, 'None left here')).toBeVisible();
  expect(await asha.passes({ isMakeGood: true })).toMatchObject([{ creditsTotal: 3 }]);

  await getTab(page, 'Today').click();
  await expect(button(page, /^No salad for Mon 11 Jan/)).toBeVisible();
  await expect(button(page, /never ended/)).toBeHidden();

  await button(page, 'Dev panel').click();
  await button(page, 'To the next delivery').click();
  await expect(shown(page, /^Mon 11 Jan, 11:3/)).toBeVisible();
  await button(page, 'Deliver what is due').click();
  await button(page, 'Close').click();
  await expect(shown(page, '1 of 1 drop')).toBeVisible();

  await button(page, /^No salad for Mon 11 Jan/).click();
  await expect(page).toHaveURL(`/menu?date=${jan(11)}`);
});

test("drops show as late when their slot ends, and one rider's round goes to another", async ({
  page,
  kitchen,
}) => {
  const { nirav, kajal, sendOut } = await addStaff(kitchen);
  const lunch = (await fillDay(kitchen, jan(7), 4)).filter(({ slotId }) => slotId === 'lunch');
  await sendOut(lunch.slice(1));
  // The fortnight's count never answers, and the warnings don't wait for it.
  await page.route('**/countBowlsAhead', () => {});
  await openAs(page, nirav);
  await expect(button(page, /^1 drop is late Morning/)).toBeVisible();
  await expect(button(page, /late Lunch/)).toBeHidden();

  await kitchen.setClock(jan(7), '13:31');
  await button(page, /^3 drops are late Lunch ended at 1:30/).click();
  await getRadio(page, 'With Imran · 2').click();
  await button(page, 'Riders').click();
  await getCheckbox(page, /^Kajal/).click();
  await button(page, 'Give 2 drops to Kajal').click();
  await expect(getRadio(page, 'With Kajal · 2')).toBeVisible();
  expect(await kitchen.all('deliveries', { riderId: kajal.uid })).toHaveLength(2);
});

test('on a Sunday the list opens on Monday, and an empty day leads to the next', async ({
  page,
  kitchen,
}) => {
  const nirav = await kitchen.addPerson(LOGINS.kitchen);
  await fillDay(kitchen, jan(12), 2);
  await kitchen.setClock(jan(10), '18:00');
  await openAs(page, nirav, '/prep');
  await expect(shown(page, 'No bowls are booked for Mon 11 Jan')).toBeVisible();
  await button(page, 'See Tue 12 Jan').click();
  await expect(getRadio(page, /^All day, 2 drops/)).toBeVisible();
});
