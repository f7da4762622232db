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

test.beforeEach(async ({ page, kitchen }) => {
  await openAs(page, await kitchen.addPerson(), '/settings');
  await button(page, 'Edit profile').click();
});

test('a short drag leaves a sheet open', async ({ page }) => {
  await dragDown(getHeading(page, 'Your profile'), 60);
  await expect(button(page, 'Save')).toBeInViewport({ ratio: 1 });
});

test('a long drag closes a sheet', async ({ page }) => {
  await dragDown(getHeading(page, 'Your profile'), 200);
  await expect(button(page, 'Save')).toBeHidden();
});
