import { PORTS } from '../../dev/emulators.js';
import { button, expect } from './browser.js';
import { getTab } from './locators.js';

const isServer = ({ port }) => Object.values(PORTS).includes(Number(port));

export const savedCopyOf = (page) => page.evaluate(() => sessionStorage['katori.saved'] ?? '');

/** Waits until the saved copy holds each of `parts`. */
export async function expectSaved(page, ...parts) {
  const missingFrom = (copy) => parts.filter((part) => !copy.includes(part));
  await expect.poll(() => savedCopyOf(page).then(missingFrom)).toEqual([]);
}

/** Waits until the tabs that were never opened have been saved too. */
export const expectFilled = (page) => expectSaved(page, '"filled","menu"', '"filled","history"');

/** The phone keeps its network while the server refuses, or never answers, until `unrouteAll`. */
export const refuseConnections = (page) => page.route(isServer, (route) => route.abort());
export const hangConnections = (page) => page.route(isServer, () => {});

export async function setAirplaneMode(page, on) {
  await button(page, 'Dev panel').click();
  await page.getByRole('switch', { name: 'Airplane mode' }).setChecked(on);
  await button(page, 'Close').click();
}

export const banner = (page) =>
  page.locator('[data-testid="offline-banner"]:not([aria-hidden="true"] *):visible');

export const openTab = (page, name) => getTab(page, name).click();
