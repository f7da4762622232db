import { addCustomer } from '../support/booking.js';
import { button, expect, openAs, test } from '../support/browser.js';
import { addStaff, fillDay, FRIDAY } from '../support/day.js';
import { getCheckbox, getRadio, getTab } from '../support/locators.js';
import { jan } from '../support/paperBook.js';

test('a list whose data reloads under another screen still renders its rows', async ({
  page,
  kitchen,
}) => {
  const { nirav } = await addStaff(kitchen);
  await fillDay(kitchen, jan(7), 8);
  await fillDay(kitchen, FRIDAY, 3);
  await openAs(page, nirav, '/prep');
  await expect(getCheckbox(page, /^Aarav/)).toBeVisible();
  await getTab(page, 'Manage').click();
  await button(page, /^Closed days/).click();

  await kitchen.setClock(FRIDAY, '08:00');
  await expect(getRadio(page, 'Thu 7 Jan')).toBeDisabled();
  await button(page, 'Back').click();
  await getTab(page, 'Prep').click();

  await expect(getRadio(page, /^All day, 3 drops/)).toBeVisible();
  await expect(getCheckbox(page, /^Aarav/)).toBeVisible();
});

test("another tab does not overwrite a tab's saved theme", async ({ page, context, kitchen }) => {
  await openAs(page, await addCustomer(kitchen), '/settings');
  await getRadio(page, 'Dark').click();
  await button(page, 'Dev panel').click();
  await page.getByRole('switch', { name: 'Airplane mode' }).click();
  const otherTab = await context.newPage();
  await openAs(otherTab, await addCustomer(kitchen));
  await expect(otherTab.locator('html')).toHaveCSS('color-scheme', 'light dark');
  await otherTab.close();

  await page.reload();

  await expect(getRadio(page, 'Dark')).toBeChecked();
});
