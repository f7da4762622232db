import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { shown } from './browser.js';
import { comeToRest, namelessControls, scrollBack, scrollToEnd } from './inPage.js';
import { PAGE_COLORS } from './pageColors.js';

const OUT = 'screens-out';
const MARGIN = 16;
const TALL = 1280;
const QUICK = process.env.QUICK;

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 640 };

/** `QUICK=<pattern>` keeps only the names that match, and takes one picture of each, without axe. */
export const isWanted = (name) => new RegExp(QUICK ?? '').test(name);

/** A quick picture is the only one, so where there is content it shows below the fold too. */
export const roomyIfQuick = (size) => (QUICK ? { ...size, height: TALL } : size);

async function picture(page, file, scale = 'device') {
  await page.evaluate(comeToRest);
  const style = '[data-testid="dev-handle"] { display: none !important }';
  const png = await page.screenshot({ path: `${OUT}/${file}.png`, style, scale, caret: 'initial' });
  return { png, width: page.viewportSize().width };
}

async function expectNoFindings(axe, name) {
  const { violations } = await axe.setLegacyMode().analyze();
  const findings = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes: [first] }) => `${id}: ${first.html.slice(0, 200)} ${first.failureSummary}`);
  expect.soft(findings, `axe on ${name}`).toEqual([]);
}

const axeOn = (page) => new AxeBuilder({ page }).options({ resultTypes: ['violations'] });

async function laySideBySide(pictures, file) {
  const layers = [];
  let left = MARGIN;
  for (const { png, width } of pictures) {
    layers.push({ input: await sharp(png).resize(width).toBuffer(), left, top: MARGIN });
    left += width + MARGIN;
  }
  const height = PHONE.height + 2 * MARGIN;
  const create = { width: left, height, channels: 3, background: '#94a3b8' };
  await sharp({ create }).composite(layers).toFile(file);
}

// Chromium fires no change event if a render reads the media query first, so the switch is retried.
async function switchTheme(page, { from, to }) {
  const body = page.locator('body');
  await expect(async () => {
    for (const colorScheme of [from, to]) {
      await page.emulateMedia({ colorScheme });
      await page.evaluate(() => new Promise(requestAnimationFrame));
    }
    await expect(body).toHaveCSS('background-color', PAGE_COLORS[to], { timeout: 5_000 });
  }).toPass({ timeout: 60_000 });
}

async function captureAllVariants(page, name) {
  await page.setViewportSize(SMALL_PHONE);
  const smallLight = await picture(page, `320/${name}-light`, 'css');
  await switchTheme(page, { from: 'light', to: 'dark' });
  await picture(page, `320/${name}-dark`, 'css');

  await page.setViewportSize(PHONE);
  const darks = [await picture(page, `390/${name}-dark`)];
  // Only the colours differ between the themes.
  await expectNoFindings(axeOn(page).withRules('color-contrast'), `${name}, dark`);
  if (await page.evaluate(scrollToEnd)) {
    darks.push(await picture(page, `390/${name}-dark-end`, 'css'));
    await page.evaluate(scrollBack);
  }

  await switchTheme(page, { from: 'dark', to: 'light' });
  const light = await picture(page, `390/${name}-light`);
  await expectNoFindings(axeOn(page), `${name}, light`);
  await laySideBySide([light, ...darks, smallLight], `${OUT}/${name}.png`);
}

/**
 * Pictures the page as it stands, light and dark at both widths, and checks it with axe.
 * `screens-out/<name>.png` shows light, dark, dark scrolled to the end, and the small phone together.
 */
export async function capture(page, name) {
  if (!isWanted(name)) return;
  await (QUICK ? picture(page, `quick/${name}`, 'css') : captureAllVariants(page, name));
  expect.soft(await page.evaluate(namelessControls), `no role or no name on ${name}`).toEqual([]);
}

/** Waits until `text` is visible, then captures the page as `name`. */
export async function captureWhenVisible(page, text, name) {
  await expect(shown(page, text).first()).toBeVisible();
  await capture(page, name);
}
