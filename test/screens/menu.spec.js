import sharp from 'sharp';
import { LOGINS } from '../../dev/logins.js';
import { button, expect, openAs, shown, test } from '../support/browser.js';
import { capture } from '../support/capture.js';
import { dishCard } from '../support/menu.js';

/** Gives a dish a long name and an oblong picture, as a kitchen's own upload would have. */
async function giveTablePhoto({ store }, itemId) {
  const table = { width: 1080, height: 810, channels: 3, background: '#9a6b43' };
  const photo = await sharp({ create: table })
    .composite([{ input: 'assets/salad.webp' }])
    .webp()
    .toBuffer();
  await store.set('photos', 'table', { full: photo, thumb: photo });
  const name = 'Roasted Shakkariya with Feta and Winter Peas';
  await store.update('menuItems', itemId, { name, photoUrl: 'photo/table' });
}

test('the menu and its dishes', async ({ page, demo }) => {
  await giveTablePhoto(demo, 'shakkariya-feta');
  await openAs(page, LOGINS.customer, '/menu');
  await expect(shown(page, '1 salad booked').first()).toBeVisible();
  await capture(page, 'customer-menu');

  for (const [dish, name] of [
    ['Chana Crunch', 'customer-dish'],
    ['Winter Berry', 'customer-dish-fruit'],
    ['Roasted Shakkariya', 'customer-dish-photo'],
  ]) {
    await dishCard(page, dish).click();
    await expect(button(page, /^Add on|^Track your order/)).toBeVisible();
    await capture(page, name);
    await button(page, 'Back').click();
  }
});

test('filters, clashes and closed days', async ({ page, demo }) => {
  await demo.store.set('closedDays', '2027-01-13', { date: '2027-01-13', reason: 'Deep cleaning' });
  await demo.store.remove('menuDays', '2027-01-16');
  await demo.store.update('menuDays', '2027-01-14', { itemIds: ['uttarayan-til'] });
  await openAs(page, LOGINS.customer, '/menu');
  await page.getByRole('checkbox', { name: 'High protein' }).click();
  await capture(page, 'customer-menu-filtered');
  await button(page, 'Clear').click();

  await button(page, 'What I avoid').click();
  await page.getByRole('switch', { name: 'Milk' }).click();
  await expect(button(page, 'Review')).toBeVisible();
  await capture(page, 'customer-avoid');
  await button(page, 'Review').click();
  await capture(page, 'customer-avoid-clashes');
  await button(page, 'Close').click();
  await button(page, 'Back').click();
  await capture(page, 'customer-menu-clash');

  await page.getByRole('radio', { name: 'Next week' }).click();
  await page.context().setOffline(true);
  await expect(shown(page, "You're offline")).toBeVisible();
  await capture(page, 'customer-menu-offline');
});

test('nutrition', async ({ page, demo: _seeded }) => {
  await openAs(page, LOGINS.customer, '/nutrition');
  await page.getByRole('radio', { name: /^Last week/ }).click();
  await capture(page, 'customer-nutrition');
});

test('no menu and no bowls yet', async ({ page, kitchen }) => {
  await openAs(page, await kitchen.addPerson(), '/menu');
  await expect(shown(page, 'Menu coming soon')).toBeVisible();
  await capture(page, 'customer-menu-empty');
  await page.goto('/nutrition');
  await expect(shown(page, 'No bowls in these weeks')).toBeVisible();
  await capture(page, 'customer-nutrition-empty');
});
