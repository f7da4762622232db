import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { DAY } from '#domain/calendar';
import { openKitchen, THURSDAY } from '../support/kitchen.js';
import { addChef, tablePhoto } from '../support/menuEditor.js';

const plain = (width, height, background) => ({
  create: { width, height, background, channels: 3 },
});

test('a sideways JPEG with GPS metadata comes out upright, small and clean', async () => {
  const kitchen = await openKitchen({ catalogue: false });
  const chef = await addChef(kitchen);
  // Orientation 6 means that the stored left edge, red here, is the top of the scene.
  const sideways = await sharp(plain(2000, 1000, 'blue'))
    .composite([{ input: plain(1000, 1000, 'red'), gravity: 'west' }])
    .withMetadata({ orientation: 6 })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '23/1 2/1 0/1', GPSMapDatum: 'WGS-84' } })
    .jpeg()
    .toBuffer();
  assert.ok(sideways.includes('WGS-84'));

  assert.notEqual(await chef.upload(sideways), await chef.upload(sideways));
  const [stored] = await kitchen.all('photos');
  assert.equal(stored.removeAt, THURSDAY + 7 * DAY);
  for (const [size, side] of Object.entries({ full: 1080, thumb: 480 })) {
    const { format, width, height, exif, xmp, icc } = await sharp(stored[size]).metadata();
    assert.deepEqual([format, width, height], ['webp', side / 2, side]);
    assert.deepEqual([exif, xmp, icc].filter(Boolean), []);
    const [red, , blue] = await sharp(stored[size]).raw().toBuffer();
    assert.ok(red > 200 && blue < 50, 'the top is red');
  }
});

test('what is no photo, or too large, is refused and not stored', async () => {
  const kitchen = await openKitchen({ catalogue: false });
  const chef = await addChef(kitchen);
  const jpeg = await tablePhoto();
  for (const [bytes, message] of [
    [Buffer.from('Shopping list'), /isn't a photo/],
    [Buffer.from('<svg width="9" height="9"/>'), /isn't a photo/],
    [jpeg.subarray(0, 20), /isn't a photo/],
    [jpeg.subarray(0, jpeg.length / 2), /isn't a photo/],
    [Buffer.concat([jpeg, Buffer.alloc(8 * 2 ** 20)]), /over 8 MB/],
    [
      await sharp(plain(8200, 8200, 'white'))
        .jpeg()
        .toBuffer(),
      /over 65 megapixels/,
    ],
  ]) {
    await assert.rejects(chef.upload(bytes), { reason: 'bad-input', message });
  }
  await assert.rejects(chef.save({ photoUrl: 'photo/expired' }), /Choose it again/);
  assert.deepEqual([await kitchen.all('photos'), await kitchen.all('menuItems')], [[], []]);
});
