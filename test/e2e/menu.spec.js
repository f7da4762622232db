import { weekOf } from '#domain/calendar';
import { PORTS } from '../../dev/emulators.js';
import { button, expect, openAs, shown, test } from '../support/browser.js';
import { getCheckbox, getHeading, getRadio } from '../support/locators.js';
import { addDiner, dishCard, serve } from '../support/menu.js';
import { expectSaved } from '../support/offline.js';

test('the menu opens on today, marks booked and closed days, and chips pick out days', async ({
  page,
  kitchen,
}) => {
  const customer = await addDiner(kitchen);
  await customer.extra('2027-01-08', { qty: 2 });
  await kitchen.store.set('closedDays', '2027-01-14', { date: '2027-01-14', reason: 'Uttarayan' });
  await openAs(page, customer, '/menu');
  const days = page.getByRole('heading', { name: /Jan$/ });

  await expect(getHeading(page, 'Today · Thu 7 Jan')).toBeInViewport();
  await expect(getHeading(page, 'Mon 4 Jan')).not.toBeInViewport();
  await expect(days).toHaveText([/Thu 7/, /Fri 8/, /Sat 9/, /Mon 4/, /Tue 5/, /Wed 6/]);
  await expect(dishCard(page, 'Tofu Tikka')).toContainText(/348 kcal.*29 g protein/);
  await expect(dishCard(page, 'Tofu Tikka').locator('img')).toHaveJSProperty('naturalWidth', 360);
  await expect(dishCard(page, 'Chana Crunch')).toContainText('2 salads booked');

  await getCheckbox(page, 'High protein').click();
  await expect(days).toHaveText([/Thu 7/, /Fri 8/, /Sat 9/]);
  await getCheckbox(page, 'No dairy').click();
  await expect(days).toHaveText([/Fri 8/]);
  await expect(dishCard(page, 'Anar Sunshine')).toContainText('Less protein');
  await getCheckbox(page, 'Jain').click();
  await button(page, 'Clear filters').click();
  await expect(days).toHaveCount(6);

  await button(page, /^See next week/).click();
  await expect(getRadio(page, 'Next week')).toBeChecked();
  await expect(getHeading(page, 'Mon 11 Jan')).toBeInViewport();
  await expect(shown(page, 'Uttarayan', { exact: true })).toBeVisible();
  await expect(dishCard(page, 'Til Tofu Slaw')).toHaveCount(0);
  await kitchen.store.batch((batch) =>
    weekOf('2027-01-11').forEach((date) => batch.remove('menuDays', date)),
  );
  await expect(getHeading(page, 'Menu coming soon')).toBeVisible();
  await expect(shown(page, 'Closed on Thu 14 Jan: Uttarayan')).toBeVisible();
});

test('the saved menu opens on the new week when the database is out of reach', async ({
  page,
  kitchen,
}) => {
  await openAs(page, await addDiner(kitchen, []), '/menu');
  await expect(dishCard(page, 'Tofu Tikka')).toBeVisible();
  await expectSaved(
    page,
    '"menu","days"',
    '"menu","items"',
    '"closedDays"',
    '"deliveries","current"',
  );

  await page.route(
    ({ port }) => Number(port) === PORTS.firestore,
    (route) => route.abort(),
  );
  await kitchen.setClock('2027-01-11', '09:00');
  await page.reload();
  await expect(getHeading(page, 'Today · Mon 11 Jan')).toBeInViewport();
  await expect(dishCard(page, 'Fada Tabbouleh')).toBeInViewport();
});

test('a dish shows its facts, and leads to an extra or to a pass', async ({ page, kitchen }) => {
  await openAs(page, await addDiner(kitchen), '/menu');

  await dishCard(page, 'Anar Sunshine').click();
  await expect(shown(page, 'Jain', { exact: true })).toBeVisible();
  await expect(shown(page, 'Each red bead is an aril')).toBeVisible();
  await button(page, 'Buy a fruit pass').click();
  await expect(page).toHaveURL('/buy?type=fruit');

  await page.goto('/menu/gone');
  await button(page, 'See the menu').click();
  await dishCard(page, 'Tofu Tikka').click();
  await expect(shown(page, 'Thu 7 Jan can no longer be booked.')).toBeVisible();
  await button(page, 'See other dishes').click();

  await dishCard(page, 'Chana Crunch').click();
  await expect(page.getByRole('img', { name: '405 kcal' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Vegetarian' })).toBeVisible();
  await expect(page.getByRole('row', { name: 'Protein 18.9 g' })).toBeVisible();
  for (const words of ['405 g serving', 'Chickpeas', 'Contains sesame', 'about 2,000 kcal a day']) {
    await expect(shown(page, words)).toBeVisible();
  }
  await button(page, 'Add on Fri 8 Jan · 1 credit').click();
  await expect(page).toHaveURL('/extra?type=salad&date=2027-01-08');
});

test('a booked dish that is past its cutoff leads to its order', async ({ page, kitchen }) => {
  const customer = await addDiner(kitchen);
  const { deliveryId } = await customer.extra('2027-01-08');
  await kitchen.setClock('2027-01-08', '09:00');
  await openAs(page, customer, '/menu/chana-crunch');

  await button(page, 'Track your order').click();

  await expect(page).toHaveURL(`/orders/${deliveryId}`);
});

test('what I avoid is saved, and flags a booked dish until it is skipped', async ({
  page,
  kitchen,
}) => {
  const customer = await addDiner(kitchen);
  await customer.schedule({ days: [5] });
  await openAs(page, customer, '/menu');

  await button(page, 'What I avoid').click();
  await page.getByRole('switch', { name: 'Sesame' }).click();
  await page.getByRole('switch', { name: 'Milk' }).click();
  await expect(shown(page, "1 booked dish doesn't suit you")).toBeVisible();
  await expect
    .poll(async () => (await kitchen.store.get('users', customer.uid)).avoid)
    .toEqual(['milk', 'sesame']);

  await button(page, 'Back').click();
  const warning = dishCard(page, "You've booked");
  await expect(dishCard(page, 'Tofu Tikka')).toContainText('Contains milk');
  await expect(warning).toContainText(/Chana Crunch.*Contains sesame/);
  await customer.act('skipDelivery', '2027-01-08');
  await expect(warning).toHaveCount(0);
});

test('the chart counts one bowl of each delivered order, week by week', async ({
  page,
  kitchen,
}) => {
  const customer = await addDiner(kitchen);
  await serve(kitchen, customer, '2027-01-08', { qty: 3 });
  await serve(kitchen, customer, '2027-01-09');
  await serve(kitchen, customer, '2027-01-11');
  await customer.extra('2027-01-13');
  await kitchen.setClock('2027-01-12', '11:30');
  await openAs(page, customer, '/nutrition');

  await expect(getRadio(page, 'This week: 12 g protein', { exact: true })).toBeChecked();
  await getRadio(page, 'Last week: 34 g protein', { exact: true }).click();
  await expect(dishCard(page, 'Chana Crunch')).toContainText('Fri 8 · 405 kcal · 19 g protein');
  await getRadio(page, 'Calories', { exact: true }).click();
  await expect(getRadio(page, 'Last week: 770 kcal', { exact: true })).toBeChecked();
  await button(page, 'Earlier weeks').click();
  await expect(getHeading(page, 'No bowls in these weeks')).toBeVisible();
});
