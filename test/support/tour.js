import { readdirSync } from 'node:fs';
import { expect } from './browser.js';
import { capture, isWanted } from './capture.js';
import { comeToRest } from './inPage.js';
import { signInWithToken } from './pageActions.js';

const routeFiles = readdirSync('navigation').filter((file) => file.endsWith('Routes.js'));
const modules = await Promise.all(routeFiles.map((file) => import(`../../navigation/${file}`)));
// Each role's set already holds the account's routes.
const { accountRoutes: _, ...sets } = Object.assign({}, ...modules);

/** Every set of routes that the app can show, under a name such as `customer` or `signIn`. */
export const FLOWS = Object.entries(sets).map(([name, { tabs, screens }]) => ({
  name: name.replace('Routes', ''),
  hasTabs: Boolean(tabs),
  // Tabs stay mounted and slow what follows, so they come last.
  routes: Object.entries({ ...screens, ...tabs }),
}));

const dashed = (name) => name.replace(/(?<=[a-z])(?=[A-Z])/g, '-').toLowerCase();

const linkTo = (path, params) =>
  `/${path}`.replace(/:(\w+)\??/g, (match, param) => {
    if (!params[param]) throw new Error(`No ${param} to open ${path} with, so it has no picture`);
    return params[param];
  });

/** Goes as a tapped notification does, from the tabs, so that no screen is left underneath. */
async function follow(page, link) {
  for (const step of ['/settings', link]) {
    await page.evaluate((to) => globalThis.katori.tapPush({ link: to, read: true }), step);
    await page.waitForFunction((to) => decodeURIComponent(location.pathname) === to, step);
  }
}

async function open(page, { hasTabs, routes }, token) {
  await page.goto('/');
  if (token) await signInWithToken(page, token);
  if (hasTabs) await expect(page.getByRole('tablist')).toBeVisible();
  else await page.waitForURL(`/${routes[0][1].path}`);
}

/**
 * Pictures each screen of `flow` in one `state`, signed in with `token`. The state's `before(page)`
 * runs ahead of the app, and its `after(page)` once the app is open.
 */
export async function tour(browser, flow, state, { token, params }) {
  const stops = flow.routes
    .map(([route, { path }]) => ({
      name: [flow.name, route, state.name].map(dashed).join('-'),
      link: linkTo(path, params),
    }))
    .filter(({ name }) => isWanted(name));
  if (!stops.length) return;

  const page = await browser.newPage({ viewport: state.viewport, deviceScaleFactor: 1 });
  await state.before?.(page);
  await open(page, flow, token);
  await state.after?.(page);
  const loading = page.locator('[aria-label="Loading"]:not([aria-hidden="true"] *):visible');
  for (const { name, link } of stops) {
    if (flow.hasTabs) await follow(page, link);
    if (!state.neverLoads) {
      await page.evaluate(comeToRest);
      await expect.soft(loading, `${name} never loaded`).toHaveCount(0);
    }
    await capture(page, name);
  }
  await page.close();
}
