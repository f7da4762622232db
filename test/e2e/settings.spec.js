import { addCustomer } from '../support/booking.js';
import { button, expect, field, openAs, shown, test } from '../support/browser.js';
import { getHeading, getTab } from '../support/locators.js';
import { downloadFile } from '../support/pageActions.js';
import { PAGE_COLORS } from '../support/pageColors.js';
import { confirmDeletion, row, signInAgain, whileFilesWait } from '../support/settings.js';

const [LIGHT_INK, DARK_INK] = ['rgb(12, 35, 64)', 'rgb(238, 246, 255)'];

const theme = (page, name) => page.getByRole('radio', { name });
const title = (page) => page.getByRole('heading', { level: 1 });
const profileOf = (kitchen, { uid }) => expect.poll(() => kitchen.store.get('users', uid));

/** Notes every page background that is ever in the document, however briefly. */
function watchBackgrounds() {
  globalThis.backgrounds = new Set();
  new MutationObserver(() => {
    for (const { style } of document.querySelectorAll('body, [style*="gradient"]')) {
      globalThis.backgrounds.add(style.backgroundImage || style.backgroundColor);
    }
  }).observe(document, { subtree: true, childList: true, attributeFilter: ['style'] });
}

test('acceptance 11: a data export is pending, and then a notification leads to the file', async ({
  page,
  kitchen,
}) => {
  const asha = await addCustomer(kitchen, ['salad-20']);
  await asha.schedule();
  await openAs(page, asha, '/settings');
  await row(page, 'Download my data').click();
  await expect(button(page, 'Request my data')).toBeEnabled();
  await whileFilesWait(kitchen, async () => {
    await button(page, 'Request my data').click();
    await expect(page.getByTestId('export')).toContainText('Pending');
    await button(page, 'Back').click();
    await expect(row(page, 'Download my data')).toContainText('Pending');
  });

  await expect(shown(page, 'Your data is ready')).toBeVisible();
  await button(page, 'View').click();
  const file = await downloadFile(page);
  expect(file.name).toBe('Katori-my-data-2027-01-07.json');
  const copy = JSON.parse(file.bytes.toString());
  expect(copy).toMatchObject({ profile: [{ phone: asha.phone }], passes: [{ creditsLeft: 14 }] });
  expect(copy.deliveries).toHaveLength(6);
});

test('acceptance 12: after choosing the dark theme, every screen is dark from the first frame of a restart', async ({
  page,
  kitchen,
}) => {
  const asha = await addCustomer(kitchen, ['salad-20']);
  await page.emulateMedia({ colorScheme: 'light' });
  await openAs(page, asha, '/settings');
  await expect(title(page)).toHaveCSS('color', LIGHT_INK);
  await theme(page, 'Dark').click();
  await profileOf(kitchen, asha).toMatchObject({ theme: 'dark' });

  await page.addInitScript(watchBackgrounds);
  await page.reload();
  for (const name of ['Home', 'Menu', 'Orders', 'Wallet', 'Settings']) {
    await getTab(page, name).click();
    await expect(title(page)).toHaveCSS('color', DARK_INK);
  }
  await expect(theme(page, 'Dark')).toBeChecked();
  await row(page, 'Addresses').click();
  await expect(getHeading(page, 'Addresses')).toHaveCSS('color', DARK_INK);
  await expect(page.locator('body')).toHaveCSS('background-color', PAGE_COLORS.dark);
  const everDrawn = await page.evaluate(() => [...globalThis.backgrounds].join());
  expect(everDrawn).toMatch(/gradient/);
  expect(everDrawn).not.toContain(PAGE_COLORS.light);
});

test('the profile, the theme and the switches are saved, the theme even offline', async ({
  page,
  context,
  kitchen,
}) => {
  const asha = await kitchen.addPerson();
  await page.addInitScript(() => {
    if (location.host) localStorage.setItem('katori.dev.pushPermission', 'denied');
  });
  await openAs(page, asha, '/settings');
  await expect(button(page, 'Open system settings')).toBeVisible();
  await button(page, 'Edit profile').click();
  await field(page, 'Your name').fill(' Asha  Joshi ');
  await button(page, 'Save').click();
  await expect(getHeading(page, 'Asha Joshi')).toBeVisible();
  const offers = page.getByRole('switch', { name: 'Offers' });
  await offers.click();
  await page.getByRole('switch', { name: 'Deliveries' }).click();
  const notifPrefs = { delivery: false, account: true, promo: true };
  await profileOf(kitchen, asha).toMatchObject({ notifPrefs });

  await context.setOffline(true);
  await expect(offers).toBeDisabled();
  await theme(page, 'Dark').click();
  await expect(title(page)).toHaveCSS('color', DARK_INK);
  await page.goto('about:blank');
  await context.setOffline(false);
  await profileOf(kitchen, asha).toMatchObject({ theme: 'system' });
  await page.goto('/settings');
  await profileOf(kitchen, asha).toMatchObject({ theme: 'dark' });

  await button(page, 'Sign out').click();
  await button(page, 'Yes, sign out').click();
  await expect(button(page, 'Continue with Google')).toBeVisible();
  await kitchen.store.update('users', asha.uid, { theme: 'light' });
  await signInAgain(page, kitchen, asha);
  await expect(title(page)).toHaveCSS('color', LIGHT_INK);
});

test('deleting an account signs out every phone, and signing in again offers to keep it', async ({
  page,
  secondDevice,
  kitchen,
}) => {
  const asha = await addCustomer(kitchen, ['salad-20']);
  await asha.schedule();
  await openAs(secondDevice, asha);
  await openAs(page, asha, '/settings');
  await row(page, 'Delete account').click();
  const atStake = page.getByTestId('credits-at-stake');
  await expect(atStake).toContainText('20 creditswould be lost');
  await expect(shown(page, '6 deliveries are cancelled')).toBeVisible();
  await confirmDeletion(page);
  await expect(shown(page, /To keep it, sign in by .* on Thu 4 Feb/)).toBeVisible();
  await expect(button(secondDevice, 'Continue with Google')).toBeVisible();
  expect(await asha.deliveries({ status: 'cancelled' })).toHaveLength(6);

  await signInAgain(page, kitchen, asha);
  await expect(atStake).toContainText('20 creditsstill here for you');
  await expect(page.getByRole('tablist')).toBeHidden();
  await button(page, 'Keep my account').click();
  await expect(page.getByTestId('pass-tile')).toContainText(/20\s*credits left/);
  await profileOf(kitchen, asha).toMatchObject({ deletionRequestedAt: null });
});
