import { button, expect } from './browser.js';
import { signInWithToken } from './pageActions.js';

export const row = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}`) });

/** Keeps an export pending during `look`: the emulator lets no one write where a query is locked. */
export const whileFilesWait = ({ store }, look) =>
  store.transact(async (tx) => {
    await tx.find(store.query('exportParts'));
    await look();
  });

export async function confirmDeletion(page) {
  await button(page, 'Delete my account').click();
  await button(page, 'Yes, delete it').click();
  await expect(button(page, 'Continue with Google')).toBeVisible();
}

/** Signs in on a page that is already open, whatever screen that leads to. */
export async function signInAgain(page, { auth }, { uid }) {
  await signInWithToken(page, await auth.createCustomToken(uid));
}
