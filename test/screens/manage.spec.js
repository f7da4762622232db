import { LOGINS } from '../../dev/logins.js';
import { button, field, openAs, test } from '../support/browser.js';
import { captureWhenVisible } from '../support/capture.js';
import { emptyOut } from '../support/manage.js';

const press = (page, name) => page.getByRole('button', { name }).first().click();

test('the hub, passes and coupons', async ({ page, demo }) => {
  await demo.store.update('coupons', 'TEAM200', { used: 312, held: 2 });
  await openAs(page, LOGINS.kitchen, '/manage');
  await captureWhenVisible(page, '2 riders', 'kitchen-manage');

  await press(page, /^Pass products/);
  await captureWhenVisible(page, 'Salad passes', 'kitchen-products');
  await press(page, /^Salad 10/);
  await captureWhenVisible(page, 'Edit pass', 'kitchen-product-form');
  await page.goto('/product');
  await field(page, 'Meals').fill('-4');
  await button(page, 'Save pass').click();
  await captureWhenVisible(page, 'Enter the price', 'kitchen-product-form-errors');
  await button(page, 'Back').click();
  await captureWhenVisible(page, 'Discard your changes?', 'kitchen-product-form-discard');

  await page.goto('/coupons');
  await captureWhenVisible(page, 'Running', 'kitchen-coupons');
  await press(page, /TEAM200/);
  await captureWhenVisible(page, 'Edit coupon', 'kitchen-coupon-form');
  await button(page, 'End it now').click();
  await captureWhenVisible(page, 'End TEAM200 now?', 'kitchen-coupon-end');
  await button(page, 'Not now').click();
  await press(page, /^Last day/);
  await captureWhenVisible(page, 'January 2028', 'kitchen-coupon-last-day');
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
  await captureWhenVisible(page, 'Lunch is in use', 'kitchen-slot-retire');
  await button(page, 'Close').click();
  await demo.store.update('timeSlots', 'evening', { active: false, movingToId: 'lunch' });
  await captureWhenVisible(page, 'Finish moving them', 'kitchen-slots');

  await button(page, 'Edit Morning').click();
  await field(page, 'Drops a day').fill('60');
  await captureWhenVisible(page, 'Nobody loses their place', 'kitchen-slot-form');
  await press(page, /^Starts/);
  await captureWhenVisible(page, 'Minutes', 'kitchen-slot-time');
});

test('the area, the business and the staff', async ({ page, demo: _seeded }) => {
  await openAs(page, LOGINS.kitchen, '/service-area');
  await button(page, 'Remove 380001').click();
  await button(page, 'Add 380001').waitFor();
  await page.reload();
  await field(page, 'Pincodes').fill('380 001, 382010\n380054');
  await captureWhenVisible(page, 'Add 2 pincodes', 'kitchen-service-area');
  await page.goto('/business');
  await captureWhenVisible(page, /^GST in a/, 'kitchen-business');

  await page.goto('/staff');
  await button(page, 'Add someone').click();
  await field(page, 'Mobile number').fill(LOGINS.customer.phone.slice(3));
  await captureWhenVisible(page, 'Add to staff', 'kitchen-staff-add');
  await button(page, 'Add to staff').click();
  await captureWhenVisible(page, 'Is this who you mean?', 'kitchen-staff-add-customer');
  await field(page, 'Mobile number').fill('98250 12345');
  await button(page, 'Add to staff').click();
  await captureWhenVisible(page, "Hasn't signed in yet", 'kitchen-staff');
  await press(page, /^Imran/);
  await captureWhenVisible(page, 'Remove from staff', 'kitchen-staff-member');
  await button(page, 'Remove from staff').click();
  await captureWhenVisible(page, /^Remove Imran/, 'kitchen-staff-remove');
  await page.goto('/activity');
  await captureWhenVisible(page, 'Added a rider', 'kitchen-staff-activity');
});

test('a kitchen with nothing in it', async ({ page, kitchen }) => {
  await emptyOut(kitchen);
  await openAs(page, await kitchen.addPerson({ role: 'kitchen' }));
  await captureWhenVisible(page, '0 of 6 done', 'kitchen-home-setup');
  for (const [path, text] of Object.entries({
    manage: '0 riders',
    products: 'No passes yet',
    slots: 'No time slots yet',
    coupons: 'No coupons yet',
    'service-area': 'Add all 50',
  })) {
    await page.goto(`/${path}`);
    await captureWhenVisible(page, text, `kitchen-${path}-empty`);
  }
});
