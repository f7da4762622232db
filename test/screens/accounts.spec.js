import { addCustomer } from '../support/booking.js';
import { button, expect, field, openAs, shown, test } from '../support/browser.js';
import { capture } from '../support/capture.js';
import { codeSentTo, otherThan } from '../support/signIn.js';

test('signing in', async ({ page, kitchen }) => {
  await page.goto('/');
  await expect(button(page, 'Send code')).toBeVisible();
  await capture(page, 'everyone-sign-in');

  await field(page, 'Mobile number').fill('98250 12345');
  await button(page, 'Send code').click();
  await page.getByTestId('text-message').click();
  await field(page, '6-digit code').fill(otherThan(await codeSentTo(kitchen, '+919825012345')));
  await expect(shown(page, '4 tries left')).toBeVisible();
  await capture(page, 'everyone-sign-in-wrong-code');

  await button(page, 'Change number').click();
  await button(page, 'Continue with Google').click();
  await page.getByRole('button', { name: 'Meera Desai' }).click();
  await expect(field(page, 'Your name')).toBeVisible();
  await capture(page, 'everyone-profile-setup');

  await button(page, 'Continue').click();
  await button(page, 'Later').click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, 'Add mobile number').click();
  await capture(page, 'everyone-add-phone');
});

test('adding an address', async ({ page, context, kitchen }) => {
  await context.grantPermissions([]);
  await openAs(page, await kitchen.addPerson(), '/addresses');
  await expect(shown(page, 'No address yet')).toBeVisible();
  await capture(page, 'customer-addresses-empty');

  await button(page, 'Add address').click();
  await field(page, 'Pincode').fill('400001');
  await button(page, 'Save address').click();
  await button(page, 'Use my location').click();
  await expect(shown(page, 'The typed address is all we need')).toBeVisible();
  await capture(page, 'customer-address-form-refused');

  await field(page, 'Building').fill('Sakar VII, Nehru Bridge Corner');
  await field(page, 'Pincode').fill('380009');
  await capture(page, 'customer-address-form');

  await button(page, 'Place a pin').click();
  await page.getByRole('group', { name: 'Map of Ahmedabad' }).click();
  await capture(page, 'customer-address-form-pin');
});

test('saved addresses', async ({ page, kitchen }) => {
  const asha = await addCustomer(kitchen, ['salad-5']);
  await asha.addAddress({ id: asha.addressId, lat: 23.028, lng: 72.507 });
  await asha.addAddress({
    label: 'Home',
    line1: 'Sahjanand Apartments',
    floorDesk: 'B-302',
    area: 'Paldi',
    pincode: '380007',
    lat: 23.011,
    lng: 72.556,
  });
  await asha.schedule();
  await openAs(page, asha, '/addresses');
  await expect(shown(page, 'B-302')).toBeVisible();
  await capture(page, 'customer-addresses');

  await button(page, 'Edit').first().click();
  await field(page, 'Floor and desk').fill('8th floor, desk 2');
  await capture(page, 'customer-address-edit');
  await button(page, 'Back').click();
  await capture(page, 'customer-address-discard-question');
  await button(page, 'Discard').click();

  await button(page, 'Delete').first().click();
  await capture(page, 'customer-addresses-delete-question');
  await button(page, 'Delete address').click();
  await expect(button(page, 'Move and delete')).toBeVisible();
  await capture(page, 'customer-addresses-replacement');

  await button(page, 'Move and delete').click();
  await expect(button(page, 'Delete')).toHaveCount(1);
  await button(page, 'Delete').click();
  await button(page, 'Delete address').click();
  await expect(button(page, 'Add another address')).toBeVisible();
  await capture(page, 'customer-addresses-no-replacement');
});
