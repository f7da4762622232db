import { addCustomer } from '../support/booking.js';
import { button, expect, field, openAs, shown, test } from '../support/browser.js';
import { getRadio } from '../support/locators.js';
import { dishCard } from '../support/menu.js';
import { addChef, choosePhoto, tablePhoto } from '../support/menuEditor.js';
import { jan } from '../support/paperBook.js';

/** Opens Home on `page` as a new customer who has two salads booked for Friday. */
async function openCustomerHome(page, kitchen) {
  const asha = await addCustomer(kitchen, ['salad-20']);
  await asha.extra(jan(8), { qty: 2 });
  await openAs(page, asha);
  return { asha, nextDelivery: page.getByTestId('next-delivery') };
}

test("a new dish with a photo takes the place of a customer's Chef's pick", async ({
  page,
  secondDevice,
  kitchen,
}) => {
  const { nextDelivery } = await openCustomerHome(secondDevice, kitchen);
  await expect(nextDelivery).toContainText("Chef's pick");
  await openAs(page, await addChef(kitchen), '/menu');
  await expect(shown(page, '2 booked bowls have no dish')).toBeVisible();

  await button(page, 'New dish').click();
  for (const [name, typed] of Object.entries({
    Name: 'Paneer Tikka',
    Ingredients: 'paneer, capsicum',
    'Serving (g)': '350 g',
    'Calories (kcal)': '428',
    'Protein (g)': '-24',
    'Carbs (g)': '38',
    'Fat (g)': '20.5',
    'Fibre (g)': '10',
  })) {
    await field(page, name).fill(typed);
  }
  await choosePhoto(page, Buffer.from('Shopping list'), 'text/plain');
  await expect(shown(page, /isn't a photo/)).toBeVisible();
  await choosePhoto(page, await tablePhoto());
  await expect(button(page, 'Remove photo')).toBeVisible();
  await button(page, 'Save dish').click();
  await expect(shown(page, 'Keep the protein between 0 and 300')).toBeVisible();
  await field(page, 'Protein (g)').fill('24');
  await button(page, 'Save dish').click();

  await button(page, /^Salad on Fri 8 Jan/).click();
  await getRadio(page, /^Paneer Tikka/).click();
  await button(page, 'Put on the menu').click();
  await expect(button(page, 'Salad on Fri 8 Jan: Paneer Tikka, 2 booked')).toBeVisible();
  await expect(nextDelivery).toContainText('Paneer Tikka');
  await expect(nextDelivery.locator('img[src*="/photo/"]')).toBeVisible();

  await button(page, 'Later week').click();
  await button(page, 'Copy a week').click();
  await button(page, 'Copy 1 dish').click();
  await expect(button(page, 'Salad on Fri 15 Jan: Paneer Tikka')).toBeVisible();
});

test("a customer can cancel when a deleted dish's late replacement doesn't suit them", async ({
  page,
  secondDevice,
  kitchen,
}) => {
  const { asha, nextDelivery } = await openCustomerHome(secondDevice, kitchen);
  await kitchen.store.update('users', asha.uid, { avoid: ['nuts'] });
  const chef = await addChef(kitchen);
  await chef.save({ addDates: [jan(8)] });
  await chef.save({ name: 'Peanut Slaw', allergens: ['nuts'] });
  await kitchen.setClock(jan(8), '07:00');

  await openAs(page, chef, '/menu');
  await getRadio(page, 'Dishes').click();
  await dishCard(page, 'Sprout Chaat').click();
  await button(page, 'Delete dish').click();
  await getRadio(page, /^Peanut Slaw/).click();
  await button(page, 'Replace and delete').click();
  await expect(dishCard(page, 'Peanut Slaw')).toContainText('On Fri 8 Jan');

  await expect(nextDelivery).toContainText('it leaves the kitchen');
  await button(nextDelivery, 'Cancel Fri 8 Jan').click();
  await button(secondDevice, 'Cancel delivery').click();
  await expect(shown(secondDevice, 'Salad make-good')).toBeVisible();

  await dishCard(page, 'Peanut Slaw').click();
  await button(page, 'Take it off Fri 8 Jan').click();
  await button(page, 'Add a day').click();
  await getRadio(page, 'Mon 11 Jan').click();
  await button(page, 'Save dish').click();
  await expect(dishCard(page, 'Peanut Slaw')).toContainText('On Mon 11 Jan');
});

test('a fruit with no fact gets one', async ({ page, kitchen }) => {
  const chef = await addChef(kitchen);
  await chef.save({ type: 'fruit', fruitNames: 'kiwi, apple' });
  await chef.call('saveFruitFact', { name: 'Apple', fact: 'It floats.', requestId: 'apple' });
  await openAs(page, chef, '/menu?part=facts');
  await button(page, 'Kiwi').click();
  await field(page, 'Fact').fill('It grows on a vine.');
  await button(page, 'Save fact').click();
  await expect(button(page, /^Kiwi.*vine/)).toBeVisible();
});

test('closing a day gives a make-good pass and takes the date out of the picker', async ({
  page,
  secondDevice,
  kitchen,
}) => {
  await openCustomerHome(secondDevice, kitchen);
  await openAs(page, await addChef(kitchen), '/closed-days');
  await getRadio(page, 'Fri 8 Jan').click();
  await expect(shown(page, '1 delivery will be cancelled and made good')).toBeVisible();
  await button(page, 'Close and make good').click();
  await expect(shown(page, 'Enter a reason')).toBeVisible();
  await getRadio(page, 'Heavy rain').click();
  await button(page, 'Close and make good').click();
  await expect(shown(secondDevice, 'Salad make-good')).toBeVisible();

  await secondDevice.goto('/extra');
  await expect(getRadio(secondDevice, 'Sat 9 Jan')).toBeVisible();
  await expect(getRadio(secondDevice, 'Fri 8 Jan')).toBeHidden();
  await button(secondDevice, 'Another day').click();
  await expect(getRadio(secondDevice, 'Fri 8 Jan, Closed')).toBeDisabled();
  await button(page, 'Reopen Fri 8 Jan').click();
  await button(page, 'Reopen').click();
  await expect(getRadio(secondDevice.getByRole('dialog'), 'Fri 8 Jan')).toBeEnabled();
});
