import { addCustomer } from '../support/booking.js';
import { button, expect, field, openAs, shown, test } from '../support/browser.js';

const card = (page, name) => page.getByRole('group', { name, exact: true });

test('acceptance 3: a pincode outside the service area is refused, and the typing is kept', async ({
  page,
  kitchen,
}) => {
  await openAs(page, await kitchen.addPerson(), '/addresses');
  await button(page, 'Add address').click();
  await field(page, 'Building').fill('Sakar VII');
  await field(page, 'Pincode').fill('400001');
  await field(page, 'Area').fill('Fort');
  const answer = page.waitForResponse(
    (response) => response.url().endsWith('/saveAddress') && !response.ok(),
  );
  await button(page, 'Save address').click();
  await answer;
  await expect(shown(page, "We don't deliver here yet")).toBeVisible();
  expect(await kitchen.all('addresses')).toEqual([]);

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await field(page, 'Area').clear();
  await field(page, 'Pincode').fill('380 009');
  await expect(field(page, 'Area')).toHaveValue('Navrangpura');
  await button(page, 'Place a pin').click();
  await card(page, 'Map of Ahmedabad').click();
  await button(page, 'Use this spot').click();
  await button(page, 'Save address').click();

  await expect(card(page, 'Office')).toContainText('Sakar VII, Navrangpura 380009');
  // The middle of the map is the middle of the pincode.
  expect(await kitchen.all('addresses')).toMatchObject([
    { isDefault: true, lat: expect.closeTo(23.04, 3), lng: expect.closeTo(72.564, 3) },
  ]);
});

test('addresses are added, made default, edited, and deleted with a replacement', async ({
  page,
  context,
  kitchen,
}) => {
  const asha = await addCustomer(kitchen, ['salad-5']);
  await asha.extra('2027-01-11');
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 23.011, longitude: 72.556 });
  await openAs(page, asha, '/addresses');

  await button(page, 'Add address').click();
  await page.getByRole('radio', { name: 'Other' }).click();
  await field(page, 'Label').fill('Studio');
  await field(page, 'Building').fill('Sahjanand Complex');
  await field(page, 'Pincode').fill('380007');
  await button(page, 'Use my location').click();
  await expect(button(page, 'Remove pin')).toBeVisible();
  await button(page, 'Save address').click();

  await button(card(page, 'Studio'), 'Make default').click();
  await expect(button(card(page, 'Office'), 'Make default')).toBeVisible();
  await button(card(page, 'Studio'), 'Edit').click();
  await field(page, 'Floor and desk').fill('2nd floor');
  await field(page, 'Pincode').fill('380006');
  await expect(shown(page, 'Is the pin still in the right place?')).toBeVisible();
  await button(page, 'Save address').click();
  await expect(card(page, 'Studio')).toContainText('2nd floor');

  await button(card(page, 'Office'), 'Delete').click();
  await button(page, 'Delete address').click();
  await button(page, 'Move and delete').click();
  await expect(shown(page, 'Office deleted')).toBeVisible();
  await expect(card(page, 'Office')).toBeHidden();
  expect(await asha.deliveries()).toMatchObject([
    { address: { label: 'Studio', floorDesk: '2nd floor', area: 'Ellisbridge', lat: 23.011 } },
  ]);
});
