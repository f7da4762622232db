import { test as base, expect } from '@playwright/test';
import { PORTS } from '../../dev/emulators.js';
import { openDevBackend } from '../../dev/functions/devBackend.js';
import { recordMailIn, startMailCatcher } from '../../dev/mailCatcher.js';
import { seedCatalogue } from '../../dev/seed/catalogue.js';
import { seedDemoKitchen } from '../../dev/seed/index.js';
import { wipe } from '../../dev/seed/wipe.js';
import { collectConsoleErrors } from './console.js';
import { doubleText } from './inPage.js';
import { kitchenOn, THURSDAY } from './kitchen.js';
import { signInWithToken } from './pageActions.js';

const backend = openDevBackend();

/** Opens the app at `path`, signed in as `person`. */
export async function openAs(page, person, path = '/') {
  const token = await backend.auth.createCustomToken(person.uid);
  await page.goto('/');
  await signInWithToken(page, token);
  await expect(page.getByRole('tablist')).toBeVisible();
  if (path !== '/') await page.goto(path);
}

/** What is on screen with this text. Screens under the top one stay in the page, hidden. */
export const shown = (page, text, options) =>
  page
    .getByText(text, options)
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

export const field = (scope, name) => scope.getByRole('textbox', { name, exact: true });

export const test = base.extend({
  /** With `LARGE_TEXT` set in the environment, the page renders at 200% text. */
  async page({ page }, provide) {
    if (process.env.LARGE_TEXT) await page.addInitScript(doubleText);
    await provide(page);
  },

  mailCatcher: [
    async ({}, provide) => {
      const catcher = await startMailCatcher(PORTS.mail, recordMailIn(backend.providers.feed));
      await provide(catcher);
      await catcher.stop();
    },
    { scope: 'worker', auto: true },
  ],

  /** The app's own emulated project with only the catalogue in it, at THURSDAY on a running clock. */
  async kitchen({}, provide) {
    await wipe(backend);
    await backend.providers.clock.set(THURSDAY);
    await seedCatalogue(backend.store, THURSDAY);
    await provide(kitchenOn(backend));
  },

  /** The same, holding the whole demo kitchen. */
  async demo({}, provide) {
    await seedDemoKitchen(backend, THURSDAY);
    await provide(kitchenOn(backend));
  },

  /** A page in its own browser context. Chromium throttles the frames of a context's background tab. */
  async secondDevice({ browser }, provide) {
    const page = await browser.newPage();
    await provide(page);
    await page.close();
  },

  consoleErrors: [
    ({ browser }, provide) => provide(collectConsoleErrors(browser)),
    { scope: 'worker' },
  ],

  /** Fails a test in which any page crashed, or wrote an error or a warning to its console. */
  quietConsole: [
    async ({ consoleErrors }, provide) => {
      await provide();
      expect([...new Set(consoleErrors.splice(0))], 'the console').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
