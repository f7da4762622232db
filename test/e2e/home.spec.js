import { DELIVERY_WEEKDAYS } from '#domain/calendar';
import { progressTo } from '../../dev/seed/historyDrops.js';
import { addCustomer } from '../support/booking.js';
import { button, expect, openAs, shown, test } from '../support/browser.js';
import { liveUntil } from '../support/days.js';
import { expectSaved, refuseConnections } from '../support/offline.js';
import { countReads } from '../support/reads.js';

const next = (page) => page.getByTestId('next-delivery');
const passes = (page) => page.getByTestId('pass-tile');

test('acceptance 2: with no pass, Home shows "No pass yet" and Buy pass', async ({
  page,
  kitchen,
}) => {
  await openAs(page, await kitchen.addPerson());
  await expect(shown(page, 'Hello, Asha')).toBeVisible();
  await expect(shown(page, 'No pass yet')).toBeVisible();
  await button(page, 'Buy pass').click();
  await expect(page.getByRole('radio', { name: /Salad 20/ })).toBeVisible();
});

test('someone whose pass ended months ago is offered it again', async ({ page, kitchen }) => {
  const asha = await addCustomer(kitchen, ['fruit-10']);
  await kitchen.setClock('2027-06-01', '10:00');
  await openAs(page, asha);
  await expect(shown(page, 'Your fruit pass has ended')).toBeVisible();
  await expect(shown(page, 'No pass yet')).toBeHidden();
  await button(page, 'Renew Fruit 10').click();
  await expect(button(page, 'Pay ₹1,390')).toBeVisible();
});

test('Skip is one tap with Undo, before and after the next cutoff', async ({ page, kitchen }) => {
  const asha = await addCustomer(kitchen, ['salad-20']);
  await asha.schedule();
  await openAs(page, asha);
  await expect(next(page)).toContainText(/Chef's pick.*Tomorrow.*12:30 am tonight/);

  await button(page, 'Skip Fri 8 Jan').click();
  await expect(passes(page)).toContainText('15 credits left');
  await expect(next(page)).toContainText('Mon 11 Jan');
  await button(page, 'Undo').click();
  await expect(passes(page)).toContainText('14 credits left');
  await expect(next(page)).toContainText('Tomorrow');

  await kitchen.setClock('2027-01-08', '12:20');
  await expect(next(page)).toContainText('Too late to skip');
  await expect(button(page, 'Skip Fri 8 Jan')).toBeDisabled();
  await button(page, 'Skip salad on Mon 11 Jan').click();
  await expect(button(page, 'Skip salad on Wed 13 Jan')).toBeEnabled();
  expect(await asha.deliveries({ status: 'skipped' })).toMatchObject([{ date: '2027-01-11' }]);

  const friday = await asha.on('2027-01-08');
  await kitchen.store.update('deliveries', friday.id, progressTo('out_for_delivery', friday));
  await next(page).getByText('Out for delivery').click();
  await expect(shown(page, 'Imran is on the way')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Sat 9 Jan: add an extra').click();
  await expect(page.getByRole('radio', { name: 'Sat 9 Jan' })).toBeChecked();
});

test('a bowl that missed its slot says so, and leads to a report', async ({ page, kitchen }) => {
  const asha = await addCustomer(kitchen, ['salad-20']);
  await asha.extra('2027-01-08');
  await kitchen.setClock('2027-01-08', '23:50');
  await openAs(page, asha);
  await expect(next(page)).toContainText('Sorry, this is late');
  await next(page).getByText("Chef's pick").click();
  await expect(button(page, /Report a problem/)).toBeEnabled();
});

test("a second tap can't reach the Skip that takes the first one's place", async ({
  page,
  kitchen,
}) => {
  const asha = await addCustomer(kitchen, ['salad-20']);
  await asha.schedule();
  await openAs(page, asha);
  const monday = await page.evaluateHandle(() => ({
    wasTappable: new Promise((resolve) => {
      new MutationObserver(() => {
        const skip = document.querySelector('[aria-label="Skip Mon 11 Jan"]');
        if (!skip) return;
        const { x, y, width, height } = skip.getBoundingClientRect();
        resolve(skip.contains(document.elementFromPoint(x + width / 2, y + height / 2)));
      }).observe(document.body, { subtree: true, childList: true });
    }),
  }));
  await button(page, 'Skip Fri 8 Jan').click();
  expect(await monday.evaluate(({ wasTappable }) => wasTappable)).toBe(false);
  await button(page, 'Skip Mon 11 Jan').click();
  await expect(passes(page)).toContainText('16 credits left');
});

test('the busiest Home opens on 50 reads, and then with no server', async ({ page, kitchen }) => {
  const asha = await addCustomer(kitchen);
  await asha.addAddress({ label: 'Home' });
  for (const type of ['salad', 'fruit']) {
    await asha.grant(`${type}-20`, { meals: 40 });
    await asha.schedule({ type, days: DELIVERY_WEEKDAYS });
    await asha.call('pauseSchedule', { type, from: '2027-01-08', to: '2027-01-31' });
    await asha.call('resumeSchedule', { type });
  }
  await liveUntil(kitchen, '2027-01-16');
  expect((await asha.deliveries()).length).toBeGreaterThan(60);

  const reads = await countReads(page);
  await openAs(page, asha);
  await expect(passes(page)).toHaveText([/12 booked/, /12 booked/]);
  const twoADayForThreeWeeks = 36;
  expect(await reads()).toBeGreaterThan(twoADayForThreeWeeks);
  expect(await reads()).toBeLessThanOrEqual(50);

  await expectSaved(page, 'deliveries', 'passes', 'schedules');
  await refuseConnections(page);
  await page.reload();
  await expect(next(page)).toContainText('Mon 18 Jan');
  expect(await reads()).toBe(0);
});
