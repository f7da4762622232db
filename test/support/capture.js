import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import sharp from 'sharp';

const OUT = 'screens-out';
const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };
const MARGIN = 16;

const scrollAll = (page, top) =>
  page.evaluate((to) => {
    const scrollers = [...document.querySelectorAll('div')].filter(
      (div) => getComputedStyle(div).overflowY === 'auto',
    );
    scrollers.forEach((div) => {
      div.dataset.was ??= div.scrollTop;
      div.scrollTop = to ?? Number(div.dataset.was);
      if (to === null) delete div.dataset.was;
    });
  }, top);

async function picture(page, file, colorScheme, size) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(size);
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
  await page.waitForTimeout(250);
  const style = '[data-testid="dev-handle"] { display: none !important }';
  const png = await page.screenshot({ path: `${OUT}/${file}.png`, style });
  return { width: size.width, input: await sharp(png).resize(size.width).toBuffer() };
}

async function expectAccessible(page, name) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const findings = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes: [first] }) => `${id}: ${first.html.slice(0, 200)} ${first.failureSummary}`);
  expect.soft(findings, `axe on ${name}`).toEqual([]);
}

function laySideBySide(pictures, file) {
  let width = MARGIN;
  const layers = pictures.map(({ input, width: own }) => {
    const left = width;
    width += own + MARGIN;
    return { input, left, top: MARGIN };
  });
  const create = { width, height: PHONE.height + 2 * MARGIN, channels: 3, background: '#94a3b8' };
  return sharp({ create }).composite(layers).toFile(file);
}

/**
 * Pictures the page as it stands, light and dark at both widths, and checks it with axe.
 * `screens-out/<name>.png` shows light, dark, dark scrolled to the end, and the small phone together.
 */
export async function capture(page, name) {
  const smallLight = await picture(page, `320/${name}-light`, 'light', SMALL_PHONE);
  await picture(page, `320/${name}-dark`, 'dark', SMALL_PHONE);
  const dark = await picture(page, `390/${name}-dark`, 'dark', PHONE);
  await expectAccessible(page, `${name}, dark`);
  await scrollAll(page, 100_000);
  const end = await picture(page, `390/${name}-dark-end`, 'dark', PHONE);
  await scrollAll(page, null);
  const light = await picture(page, `390/${name}-light`, 'light', PHONE);
  await expectAccessible(page, `${name}, light`);
  await laySideBySide([light, dark, end, smallLight], `${OUT}/${name}.png`);
}
