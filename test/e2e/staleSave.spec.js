import { button, expect, field, openAs, shown, test } from '../support/browser.js';
import { addOperator } from '../support/people.js';

test("a save over another operator's change is refused, and keeps what was typed", async ({
  page,
  kitchen,
}) => {
  await openAs(page, await addOperator(kitchen), '/products');
  await button(page, /Salad 20/).click();
  await field(page, 'Days valid').fill('45');

  const otherOperator = await addOperator(kitchen, 'Mala Joshi');
  const product = await kitchen.store.get('passProducts', 'salad-20');
  await otherOperator.call('saveProduct', { ...product, pricePaise: 350000, requestId: 'other' });
  await button(page, 'Save pass').click();

  await expect(shown(page, 'someone changed this pass while you were editing')).toBeVisible();
  await expect(field(page, 'Days valid')).toHaveValue('45');
});
