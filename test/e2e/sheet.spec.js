import { button, expect, openAs, test } from '../support/browser.js';
import { getHeading } from '../support/locators.js';

/** Drags `locator` down by `distance` pixels, and releases it. */
async function dragDown(locator, distance) {
  const { mouse } = locator.page();
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await mouse.down();
  await mouse.move(x + width / 2, y + height / 2 + distance, { steps: 10 });
  await mouse.up();
}

test('a sheet closes only after a long drag down', async ({ page, kitchen }) => {
  await openAs(page, await kitchen.addPerson(), '/settings');
  await button(page, 'Edit profile').click();
  const sheetTitle = getHeading(page, 'Your profile');

  await dragDown(sheetTitle, 60);
  await expect(button(page, 'Save')).toBeInViewport({ ratio: 1 });

  await dragDown(sheetTitle, 200);
  await expect(sheetTitle).toBeHidden();
});
