import { LOGINS } from '../../dev/logins.js';
import { seedMenu } from '../../dev/seed/menu.js';
import { button, expect, openAs, shown, test } from '../support/browser.js';
import { capture, captureWhenVisible } from '../support/capture.js';
import { addStaff, fillDay } from '../support/day.js';
import { THURSDAY } from '../support/kitchen.js';
import { getCheckbox } from '../support/locators.js';
import { jan } from '../support/paperBook.js';

test("the demo kitchen's day", async ({ page, demo: _seeded }) => {
  await openAs(page, LOGINS.kitchen);
  await captureWhenVisible(page, /^No menu for/, 'kitchen-today');

  await button(page, 'Open prep list').click();
  await page.getByRole('radio', { name: /^Lunch/ }).click();
  await capture(page, 'kitchen-prep');

  await button(page, /^Start preparing/).click();
  await captureWhenVisible(page, 'Start preparing?', 'kitchen-prep-confirm');
  await button(page, 'Not yet').click();
  await button(page, 'Pick a day').click();
  await captureWhenVisible(page, 'January 2027', 'kitchen-prep-date');
  await button(page, 'Close').click();

  await button(page, /^Rohan,/).click();
  await capture(page, 'kitchen-prep-order');

  await button(page, 'Cancel order').click();
  await capture(page, 'kitchen-prep-cancel');

  await button(page, 'Close').click();
  await button(page, 'Prep sheet and labels').click();
  await expect(shown(page, 'Tap the page to zoom')).toBeVisible();
  await capture(page, 'kitchen-prep-sheet');
});

test('a quiet day, and a busy one that needs attention', async ({ page, kitchen }) => {
  await seedMenu(kitchen.store, THURSDAY);
  const { nirav, move, assign, pack, sendOut } = await addStaff(kitchen);
  await openAs(page, nirav);
  await expect(shown(page, 'Nothing needs your attention.')).toBeVisible();
  await capture(page, 'kitchen-today-quiet');
  await page.getByRole('tab', { name: 'Prep' }).click();
  await capture(page, 'kitchen-prep-empty');

  for (const [day, count] of Object.entries({ 6: 3, 8: 96, 9: 40, 11: 84, 12: 60, 18: 12 })) {
    await fillDay(kitchen, jan(Number(day)), count);
  }
  const orders = await fillDay(kitchen, jan(7), 150);
  const [morning, lunch] = ['morning', 'lunch'].map((id) => orders.filter((o) => o.slotId === id));
  await sendOut(morning);
  await move(morning.slice(4), 'delivered');
  await move(morning.slice(0, 2), 'failed', { failReason: 'not_there' });
  await pack(lunch);
  await assign(lunch.slice(3));
  await page.goto('/');
  await expect(shown(page, 'Needs attention')).toBeVisible();
  await capture(page, 'kitchen-today-attention');

  await button(page, /^Lunch/).click();
  await page.getByRole('checkbox', { name: /^Bodakdev Arcade/ }).click();
  await page.mouse.wheel(0, 300);
  await capture(page, 'kitchen-prep-selection');

  await button(page, 'Clear').click();
  await button(page, /^Send out/).click();
  await button(page, 'Send out').click();
  await expect(shown(page, 'Needs a rider')).toBeVisible();
  await capture(page, 'kitchen-prep-not-moved');

  await button(page, 'Assign riders').click();
  await page.getByRole('checkbox', { name: /^Kajal/ }).click();
  await capture(page, 'kitchen-prep-riders');

  await page.goto('/prep?show=failed');
  await button(page, /^Aarav,/).click();
  await captureWhenVisible(page, 'Passes and contact', 'kitchen-prep-order-ended');

  await page.goto(`/prep?date=${jan(8)}`);
  await expect(shown(page, /^Prep can start/)).toBeVisible();
  await capture(page, 'kitchen-prep-before-cutoff');

  await page.goto(`/prep?date=${jan(6)}`);
  await expect(shown(page, '3 drops never ended')).toBeVisible();
  await capture(page, 'kitchen-prep-overdue');
  await getCheckbox(page, /^Aarav,/).click();
  await capture(page, 'kitchen-prep-overdue-selection');
  await button(page, /^Mark delivered/).click();
  await capture(page, 'kitchen-prep-delivered');
  await button(page, 'Close').click();
  await button(page, 'Not delivered').click();
  await capture(page, 'kitchen-prep-failed');
});

test('a day whose salad changed after preparation started', async ({ page, kitchen }) => {
  await seedMenu(kitchen.store, THURSDAY);
  const { nirav, pack } = await addStaff(kitchen);
  await pack(await fillDay(kitchen, jan(7), 12));
  await kitchen.store.update('menuDays', jan(7), { itemIds: ['chana-crunch', 'winter-berry'] });
  await fillDay(kitchen, jan(7), 150);
  await openAs(page, nirav, '/prep');
  await captureWhenVisible(page, 'Chana Crunch', 'kitchen-prep-three-dishes');
});
