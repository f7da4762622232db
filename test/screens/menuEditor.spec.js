import { LOGINS } from '../../dev/logins.js';
import { button, expect, field, openAs, shown, test } from '../support/browser.js';
import { capture, captureWhenVisible } from '../support/capture.js';
import { getRadio } from '../support/locators.js';
import { dishCard } from '../support/menu.js';
import { choosePhoto, tablePhoto } from '../support/menuEditor.js';

test('the week planner', async ({ page, demo }) => {
  await demo.store.set('closedDays', '2027-01-20', { date: '2027-01-20', reason: 'Deep cleaning' });
  await demo.store.set('menuDays', '2027-01-18', { date: '2027-01-18', itemIds: ['tofu-tikka'] });
  await openAs(page, LOGINS.kitchen, '/menu');
  await expect(shown(page, /\d booked/).first()).toBeVisible();
  await capture(page, 'kitchen-menu');
  await button(page, /^Salad on Thu 7 Jan/).click();
  await getRadio(page, /^Chana Crunch/).click();
  await capture(page, 'kitchen-menu-choose');

  await page.goto('/menu?date=2027-01-19');
  await expect(shown(page, /bowls have no dish/)).toBeVisible();
  await capture(page, 'kitchen-menu-gaps');
  await button(page, 'Copy a week').click();
  await expect(button(page, /^Copy \d+ dishes/)).toBeVisible();
  await capture(page, 'kitchen-menu-copy');
});

test('dishes and fruit facts', async ({ page, demo }) => {
  await openAs(page, LOGINS.kitchen, '/menu');
  await getRadio(page, 'Fruit facts').click();
  await expect(button(page, /^Apple/)).toBeVisible();
  await capture(page, 'kitchen-menu-facts');
  await button(page, /^Apple/).click();
  await capture(page, 'kitchen-menu-fact');
  await button(page, 'Delete fact').click();
  await captureWhenVisible(page, /^Delete the fact/, 'kitchen-menu-fact-delete');
  await button(page, 'Keep it').click();
  await button(page, 'Close').click();

  await getRadio(page, 'Dishes').click();
  await capture(page, 'kitchen-menu-dishes');
  await dishCard(page, 'Tofu Tikka').click();
  await capture(page, 'kitchen-dish');
  await button(page, 'Add a day').click();
  await captureWhenVisible(page, 'January 2027', 'kitchen-dish-add-day');
  await button(page, 'Close').click();
  await button(page, 'Delete dish').click();
  await capture(page, 'kitchen-dish-replace');

  await demo.store.set('menuItems', 'spare', {
    ...(await demo.store.get('menuItems', 'tofu-tikka')),
    name: 'Smoky Tofu',
  });
  await page.goto('/dish/spare');
  await button(page, 'Delete dish').click();
  await captureWhenVisible(page, 'Delete Smoky Tofu?', 'kitchen-dish-delete');
});

test('a kitchen with no dishes', async ({ page, kitchen }) => {
  await openAs(page, await kitchen.addPerson({ role: 'kitchen' }), '/menu');
  await getRadio(page, 'Dishes').click();
  await expect(shown(page, 'No dishes yet')).toBeVisible();
  await capture(page, 'kitchen-menu-empty');
  await button(page, 'Add your first dish').click();
  await capture(page, 'kitchen-dish-new');
  await choosePhoto(page, await tablePhoto());
  await expect(button(page, 'Remove photo')).toBeVisible();
  await field(page, 'Protein (g)').fill('-4');
  await button(page, 'Save dish').click();
  await capture(page, 'kitchen-dish-errors');
});

test('closed days', async ({ page, demo }) => {
  await demo.store.set('closedDays', '2027-01-26', { date: '2027-01-26', reason: 'Republic Day' });
  await openAs(page, LOGINS.kitchen, '/closed-days');
  await captureWhenVisible(page, 'Republic Day', 'kitchen-closed-days');
  await button(page, 'Reopen Tue 26 Jan').click();
  await captureWhenVisible(page, 'Keep it closed', 'kitchen-closed-days-reopen');
  await button(page, 'Keep it closed').click();
  await getRadio(page, 'Thu 14 Jan').click();
  await getRadio(page, 'Uttarayan').click();
  await expect(button(page, 'Close and make good')).toBeVisible();
  await capture(page, 'kitchen-closed-days-closing');
});
