import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';

/** Signs in on a loaded page with a Firebase custom `token`. It does not wait for the next screen. */
export const signInWithToken = (page, token) =>
  page.evaluate(async (customToken) => {
    await globalThis.katori.apis.session.signInWithToken(customToken);
  }, token);

export async function signOut(page) {
  await page.evaluate(() => globalThis.katori.apis.session.signOut());
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
}

/** Presses Download, and returns the downloaded file's `name` and `bytes`. */
export async function downloadFile(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Download', exact: true }).click(),
  ]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Lets the next request to `callableName` reach the server, then aborts its response. */
export function dropNextResponse(page, callableName) {
  async function fetchAndAbort(route) {
    await route.fetch();
    await route.abort();
  }
  return page.route(`**/${callableName}`, fetchAndAbort, { times: 1 });
}

/** Scrolls a paginated list down until `locator` is in the viewport. */
export async function scrollUntilVisible(page, locator) {
  await page.mouse.move(190, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(locator).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 60_000 });
}
