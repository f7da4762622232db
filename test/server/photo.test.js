import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import sharp from 'sharp';
import { FUNCTIONS_URL } from '../../dev/emulators.js';
import { openDevBackend } from '../../dev/functions/devBackend.js';
import { seedMenu } from '../../dev/seed/menu.js';
import { THURSDAY } from '../support/kitchen.js';

const { store } = openDevBackend();
const ask = (path, options) => fetch(`${FUNCTIONS_URL}/${path}`, options);
let photoUrl;

before(async () => {
  await seedMenu(store, THURSDAY);
  ({ photoUrl } = await store.get('menuItems', 'chana-crunch'));
});

test('anyone gets either size of a photo, cached for good', async () => {
  for (const [size, width] of Object.entries({ thumb: 360, full: 720 })) {
    const response = await ask(`${photoUrl}/${size}`);
    assert.equal(response.headers.get('content-type'), 'image/webp');
    assert.equal(response.headers.get('cache-control'), 'public, max-age=31536000, immutable');
    const picture = await sharp(await response.arrayBuffer()).metadata();
    assert.deepEqual([picture.format, picture.width], ['webp', width]);
  }
});

test('a wrong address is not found, and that answer is not cached', async () => {
  for (const path of [
    'photo',
    'photo/missing/full',
    'photo/a%2Fb/full',
    photoUrl,
    `${photoUrl}/id`,
  ]) {
    const response = await ask(path);
    assert.deepEqual(
      [response.status, response.headers.get('cache-control')],
      [404, 'no-store'],
      path,
    );
  }
});

test('a photo cannot be written', async () => {
  const response = await ask(`${photoUrl}/full`, { method: 'PUT', body: 'another' });
  assert.equal(response.status, 405);
});
