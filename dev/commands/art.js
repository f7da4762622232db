import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { drawBowl } from '../art/bowl.js';
import { ICONS } from '../art/icons.js';
import { pictureFileOf, RECIPES } from '../menu/recipes.js';
import { ROOT } from './tools.js';

const WIDTHS = { full: 720, thumb: 360 };
const WEBP = { quality: 68, smartSubsample: true };
const HOUSE_BOWLS = ['chana-crunch', 'winter-berry'];

const folder = new URL('.', pictureFileOf(RECIPES[0], 'full'));
await rm(folder, { recursive: true, force: true });
await mkdir(folder);

for (const recipe of RECIPES) {
  const drawn = await sharp(drawBowl(recipe, WIDTHS.full)).png({ compressionLevel: 0 }).toBuffer();
  const webpOf = (width) => sharp(drawn).resize(width).webp(WEBP).toBuffer();
  const [full, thumb] = await Promise.all([webpOf(WIDTHS.full), webpOf(WIDTHS.thumb)]);
  await writeFile(pictureFileOf(recipe, 'full'), full);
  await writeFile(pictureFileOf(recipe, 'thumb'), thumb);
  if (HOUSE_BOWLS.includes(recipe.id))
    await writeFile(join(ROOT, `assets/${recipe.type}.webp`), full);
}

for (const [file, drawing] of Object.entries(ICONS)) await sharp(drawing).toFile(join(ROOT, file));

console.log(`Drew ${RECIPES.length} bowls and ${Object.keys(ICONS).length} icons.`);
