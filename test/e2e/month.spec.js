import { addCustomer } from '../support/booking.js';
import { button, expect, openAs, shown, test } from '../support/browser.js';
import { payWith } from '../support/checkout.js';
import { liveUntil } from '../support/days.js';
import { assertBooksBalance } from '../support/ledger.js';
import { getCheckbox, getRadio, getToast } from '../support/locators.js';
import { plan } from '../support/schedule.js';

async function buyAndSchedule(page, { kind, pass, toggles, result }) {
  await button(page, 'Buy pass').click();
  await getRadio(page, kind).click();
  await getRadio(page, pass).click();
  await button(page, /^Continue/).click();
  await payWith(page, /^Pay ₹/, 'Pay by UPI');
  await button(page, 'Set up my schedule').click();
  await saveDays(page, toggles, result);
  await button(page, 'Done').click();
}

async function saveDays(page, toggles, result) {
  for (const day of toggles) await getCheckbox(page, day).click();
  await button(page, 'Save schedule').click();
  await expect(getToast(page)).toContainText(result);
}

async function shareLunch(page, day, colleagues) {
  await button(page, `Change ${day}`).click();
  for (let i = 0; i < colleagues; i += 1) await button(page, 'More bowls').click();
  await button(page, 'Save changes').click();
  await expect(page.getByTestId('next-delivery')).toContainText(`${colleagues + 1} bowls`);
}

/** Adds up a pass's statement as it is shown, checking each running balance on the way. */
async function creditsOnStatement(page, pass) {
  await page.goto(`/passes/${pass.id}`);
  const lines = page.getByTestId('statement-line');
  await expect(lines).toHaveCount(pass.entryCount);
  const oldestFirst = await lines.evaluateAll((all) =>
    all
      .sort((a, b) => b.getBoundingClientRect().top - a.getBoundingClientRect().top)
      .map((line) => line.innerText),
  );
  const totals = {};
  let balance = 0;
  for (const line of oldestFirst) {
    const delta = Number(line.match(/^[+−]\d+$/m)[0].replace('−', '-'));
    const [spentOn] = line.match(/Pass bought|Expired|\d+ (Jan|Feb)/);
    balance += delta;
    expect(line.split('\n')).toContain(`${balance} left`);
    totals[spentOn] = (totals[spentOn] ?? 0) + delta;
  }
  return Object.fromEntries(Object.entries(totals).filter(([, total]) => total !== 0));
}

const oneEachOn = (...days) => Object.fromEntries(days.map((day) => [day, -1]));

test("a month in one customer's life ends with every credit on a statement", async ({
  page,
  kitchen,
}) => {
  test.slow();
  const asha = await addCustomer(kitchen);
  const tiles = page.getByTestId('pass-tile');
  await openAs(page, asha);

  await test.step('7 January: both passes, and a lunch for three', async () => {
    await buyAndSchedule(page, {
      kind: 'Salad bowls',
      pass: 'Salad 10',
      toggles: ['Monday', 'Wednesday', 'Friday'],
      result: '6 deliveries now, 4 credits left',
    });
    await buyAndSchedule(page, {
      kind: 'Fruit bowls',
      pass: 'Fruit 5',
      toggles: ['Tuesday'],
      result: '2 deliveries now, 3 credits left',
    });
    await expect(shown(page, '3 meals would lapse by Fri 22 Jan').first()).toBeVisible();
    await shareLunch(page, 'Fri 8 Jan', 2);
    await expect(tiles).toHaveText([/2 credits left8 booked/, /3 credits left2 booked/]);
  });

  await test.step('11 January: Thursdays in place of Wednesdays, and a holiday', async () => {
    await liveUntil(kitchen, '2027-01-11');
    await expect(button(page, 'Mon 11 Jan: 1 salad delivered')).toBeVisible();
    await button(page, 'Schedule').click();
    await saveDays(page, ['Wednesday', 'Thursday'], '6 deliveries now, 0 credits left');
    await button(page, 'Pause').click();
    await getRadio(page, 'Fri 15 Jan').click();
    await getRadio(page, 'Mon 18 Jan').click();
    await button(page, 'Pause Fri 15 Jan to Mon 18 Jan').click();
    await expect(plan(page)).toContainText('4 deliveries now, 2 credits left');
    await button(page, 'Back').click();
    await expect(button(page, 'Wed 13 Jan: add an extra')).toBeVisible();
    await expect(button(page, 'Thu 14 Jan: 1 salad scheduled')).toBeVisible();
    await expect(button(page, 'Fri 15 Jan: Paused')).toBeVisible();
  });

  await test.step('23 January: the fruit pass has expired, and the salads are renewed', async () => {
    await liveUntil(kitchen, '2027-01-23');
    await expect(shown(page, '3 meals lapsed on Fri 22 Jan')).toBeVisible();
    await expect(shown(page, 'Only 3 salads to go')).toBeVisible();
    await button(page, 'Renew Salad 10').click();
    await payWith(page, 'Pay ₹1,850', 'Pay by UPI');
    await expect(shown(page, 'Your schedule carries on with it.')).toBeVisible();
    await button(page, 'Done').click();
    await expect(tiles).toHaveText([/0 credits left3 booked/, /7 credits left3 booked/]);
    await expect(button(page, 'Renew Salad 10')).toBeHidden();
  });

  await test.step('a lunch for four draws on both salad passes', async () => {
    await shareLunch(page, 'Mon 25 Jan', 3);
    await shown(page, '4 bowls').click();
    await expect(button(page, /^Salad 10 Paid/)).toHaveText([/3 credits/, /1 credit/]);
    await button(page, 'Back').click();
  });

  await test.step('7 February: the statements', async () => {
    await liveUntil(kitchen, '2027-02-07');
    await expect(tiles).toHaveText([/0 credits left4 booked/]);
    // Tall enough for the list to draw a whole statement at once.
    await page.setViewportSize({ width: 390, height: 3000 });
    const [salad, fruit, renewal] = (await asha.passes()).sort(
      (a, b) => a.purchasedAt - b.purchasedAt,
    );
    expect(await creditsOnStatement(page, salad)).toEqual({
      'Pass bought': 10,
      '8 Jan': -3,
      ...oneEachOn('11 Jan', '14 Jan', '21 Jan', '22 Jan'),
      '25 Jan': -3,
    });
    expect(await creditsOnStatement(page, fruit)).toEqual({
      'Pass bought': 5,
      ...oneEachOn('12 Jan', '19 Jan'),
      Expired: -3,
    });
    expect(await creditsOnStatement(page, renewal)).toEqual({
      'Pass bought': 10,
      ...oneEachOn('25 Jan', '28 Jan', '29 Jan', '1 Feb', '4 Feb', '5 Feb'),
      ...oneEachOn('8 Feb', '11 Feb', '12 Feb', '15 Feb'),
    });
    await expect(page.getByTestId('pass-card')).toContainText('0left4booked6used');
    await assertBooksBalance(kitchen);
  });
});
