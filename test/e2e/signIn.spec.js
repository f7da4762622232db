import { SECOND } from '#domain/calendar';
import { button, expect, field, openAs, shown, test } from '../support/browser.js';
import { getTab } from '../support/locators.js';
import { signOut } from '../support/pageActions.js';
import { codeSentTo, otherThan } from '../support/signIn.js';

const PHONE = '+919825012345';

const codeBoxes = (page) => field(page, '6-digit code');
const chooseGoogleAccount = (page, name) =>
  page.getByRole('dialog').getByRole('button', { name }).click();

async function askForCode(page, typed) {
  await field(page, 'Mobile number').fill(typed);
  await button(page, 'Send code').click();
  await expect(codeBoxes(page)).toBeFocused();
}

test('acceptance 1: a new number and its code lead to Profile setup, then to Add address', async ({
  page,
  kitchen,
}) => {
  await page.goto('/');
  await field(page, 'Mobile number').fill('98250');
  await button(page, 'Send code').click();
  await expect(shown(page, 'Enter a 10-digit mobile number')).toBeVisible();

  await askForCode(page, '098250-12345');
  const code = await codeSentTo(kitchen, PHONE);
  await expect(page.getByTestId('text-message')).toContainText(code);
  await page.keyboard.type(otherThan(code));
  await expect(shown(page, "That code isn't right. 4 tries left.")).toBeVisible();
  await expect(button(page, 'Sign in')).toBeEnabled();
  await page.keyboard.type(code);

  await expect(page.getByRole('heading', { name: 'Set up your profile' })).toBeVisible();
  await field(page, 'Your name').fill('Asha Mehta');
  await button(page, 'Continue').click();
  await expect(page.getByRole('heading', { name: 'Add address' })).toBeVisible();
  await button(page, 'Later').click();
  await expect(getTab(page, 'Home')).toBeVisible();
  expect(await kitchen.all('users')).toMatchObject([{ name: 'Asha Mehta', phone: PHONE }]);
});

test('a rider waits 30 seconds for a new code, pastes it, and lands on their drops', async ({
  page,
  kitchen,
}) => {
  await kitchen.addPerson({ phone: PHONE, role: 'rider' });
  await page.clock.install();
  await page.goto('/');
  await askForCode(page, '+91 98250 12345');
  await expect(button(page, /^Resend in 0:/)).toBeDisabled();

  const { clock } = kitchen.providers;
  await clock.set((await clock.now()) + 30 * SECOND);
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + 30 * SECOND);
  await button(page, 'Resend code').click();
  await expect(button(page, /^Resend in 0:/)).toBeDisabled();
  const texts = await kitchen.providers.feed.latest({ channel: 'sms' });
  expect(texts).toHaveLength(2);

  await codeBoxes(page).fill(texts[0].body);
  await expect(getTab(page, 'Drops')).toBeVisible();
});

test("Google fills in the profile, and a number can be added unless it is someone else's", async ({
  page,
  kitchen,
}) => {
  const asha = await kitchen.addPerson();
  await page.goto('/');
  await button(page, 'Continue with Google').click();
  await button(page, 'Close').click();
  await button(page, 'Continue with Google').click();
  await chooseGoogleAccount(page, 'Meera Desai');
  await expect(field(page, 'Your name')).toHaveValue('Meera Desai');
  await button(page, 'Continue').click();
  await button(page, 'Later').click();

  await getTab(page, 'Settings').click();
  await button(page, 'Add mobile number').click();
  await askForCode(page, asha.phone);
  await codeBoxes(page).fill(await codeSentTo(kitchen, asha.phone));
  await expect(shown(page, 'This number belongs to another Katori account')).toBeVisible();
  await askForCode(page, '9825012345');
  await codeBoxes(page).fill(await codeSentTo(kitchen, PHONE));
  await expect(codeBoxes(page)).toBeHidden();
  expect(await kitchen.all('users', { phone: PHONE })).toMatchObject([{ name: 'Meera Desai' }]);
});

test('a Google account added to a phone account opens it, and no one else can add it', async ({
  page,
  kitchen,
}) => {
  async function addRohansAccountAs(person) {
    await openAs(page, person);
    await getTab(page, 'Settings').click();
    await button(page, 'Add Google account').click();
    await chooseGoogleAccount(page, 'Rohan Trivedi');
  }
  await addRohansAccountAs(await kitchen.addPerson({ phone: PHONE }));
  await expect(button(page, 'Add Google account')).toBeHidden();
  await expect(shown(page, 'rohan.trivedi@example.com')).toBeVisible();
  await signOut(page);

  await addRohansAccountAs(await kitchen.addPerson());
  await expect(shown(page, 'That Google account belongs to another Katori account')).toBeVisible();
  await signOut(page);

  await button(page, 'Continue with Google').click();
  await chooseGoogleAccount(page, 'Rohan Trivedi');
  await getTab(page, 'Settings').click();
  await expect(shown(page, '+91 98250 12345').first()).toBeVisible();
});
