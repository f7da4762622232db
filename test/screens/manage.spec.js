import { LOGINS } from '../../dev/logins.js';
import { button, expect, field, openAs, shown, test } from '../support/browser.js';
import { capture } from '../support/capture.js';
import { emptyOut } from '../support/manage.js';

const press = (page, name) => page.getByRole('button', { name }).first().click();

async function captureWith(page, text, name) {
  await expect(shown(page, text).first()).toBeVisible();
  await capture(page, `kitchen-${name}`);
}

test('the hub, passes and coupons', async ({ page, demo }) => {
  await demo.store.update('coupons', 'TEAM200', { used: 312, held: 2 });
  await openAs(page, LOGINS.kitchen, '/manage');
  await captureWith(page, '2 riders', 'manage');

  await press(page, /^Pass products/);
  await captureWith(page, 'Salad passes', 'products');
  await press(page, /^Salad 10/);
  await captureWith(page, 'Edit pass', 'product-form');
  await page.goto('/product');
  await field(page, 'Meals').fill('-4');
  await button(page, 'Save pass').click();
  await captureWith(page, 'Enter the price', 'product-form-errors');

  await page.goto('/coupons');
  await captureWith(page, 'Running', 'coupons');
  await press(page, /TEAM200/);
  await captureWith(page, 'Edit coupon', 'coupon-form');
  await press(page, /^Last day/);
  await captureWith(page, 'January 2028', 'coupon-last-day');
});

test('time slots', async ({ page, demo }) => {
  const counts = { '07': 80, '08': 66, '09': 31, 11: 74, 12: 58, 13: 61, 15: 40, 18: 22 };
  for (const [day, count] of Object.entries(counts)) {
    const date = `2027-01-${day}`;
    await demo.store.set('slotLoads', `${date}_morning`, { date, slotId: 'morning', count });
  }
  await demo.store.set('closedDays', '2027-01-14', { date: '2027-01-14', reason: 'Uttarayan' });
  await openAs(page, LOGINS.kitchen, '/slots');
  await button(page, 'Retire Lunch').click();
  await page.getByRole('radio', { name: /Evening/ }).click();
  await captureWith(page, 'Lunch is in use', 'slot-retire');
  await button(page, 'Close').click();
  await demo.store.update('timeSlots', 'evening', { active: false, movingToId: 'lunch' });
  await captureWith(page, 'Finish moving them', 'slots');

  await button(page, 'Edit Morning').click();
  await field(page, 'Drops a day').fill('60');
  await captureWith(page, 'Nobody loses their place', 'slot-form');
  await press(page, /^Starts/);
  await captureWith(page, 'Minutes', 'slot-time');
});

test('the area, the business and the staff', async ({ page, demo: _seeded }) => {
  await openAs(page, LOGINS.kitchen, '/service-area');
  await button(page, 'Remove 380001').click();
  await button(page, 'Add 380001').waitFor();
  await page.reload();
  await field(page, 'Pincodes').fill('380 001, 382010\n380054');
  await captureWith(page, 'Add 2 pincodes', 'service-area');
  await page.goto('/business');
  await captureWith(page, 'CGST', 'business');

  await page.goto('/staff');
  await button(page, 'Add someone').click();
  await field(page, 'Mobile number').fill(LOGINS.customer.phone.slice(3));
  await captureWith(page, 'Add to staff', 'staff-add');
  await button(page, 'Add to staff').click();
  await captureWith(page, 'Is this who you mean?', 'staff-add-customer');
  await field(page, 'Mobile number').fill('98250 12345');
  await button(page, 'Add to staff').click();
  await captureWith(page, "Hasn't signed in yet", 'staff');
  await press(page, /^Imran/);
  await captureWith(page, 'Remove from staff', 'staff-member');
  await page.goto('/activity');
  await captureWith(page, 'Added a rider', 'staff-activity');
});

test('a kitchen with nothing in it', async ({ page, kitchen }) => {
  await emptyOut(kitchen);
  await openAs(page, await kitchen.addPerson({ role: 'kitchen' }));
  await captureWith(page, '0 of 6 done', 'home-setup');
  for (const [path, text] of Object.entries({
    manage: '0 riders',
    products: 'No passes yet',
    slots: 'No time slots yet',
    coupons: 'No coupons yet',
    'service-area': 'Add all 50',
  })) {
    await page.goto(`/${path}`);
    await captureWith(page, text, `${path}-empty`);
  }
});
