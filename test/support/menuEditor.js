import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

export const SPROUT_CHAAT = {
  type: 'salad',
  name: 'Sprout Chaat',
  ingredients: ['Moong sprouts', 'Tomato'],
  servingG: 320,
  calories: 290,
  proteinG: 16.5,
  carbsG: 40,
  fatG: 6,
  fiberG: 11,
  allergens: [],
  jain: true,
};

/** A kitchen operator, with short ways to edit the menu. */
export async function addChef(kitchen) {
  const chef = await kitchen.addPerson({ role: 'kitchen' });
  return {
    ...chef,
    /** Saves Sprout Chaat with `changes`, and gives its id. */
    save: async (changes) =>
      (await chef.call('saveDish', { ...SPROUT_CHAAT, requestId: randomUUID(), ...changes }))
        .itemId,
    plan: (date, itemId, type = 'salad') => chef.call('planDish', { date, type, itemId }),
    upload: async (bytes) =>
      (await chef.call('uploadPhoto', { base64: bytes.toString('base64') })).photoUrl,
  };
}

/** An oblong JPEG of a bowl on a table. */
export const tablePhoto = () =>
  sharp({ create: { width: 1200, height: 900, channels: 3, background: '#9a6b43' } })
    .composite([{ input: 'assets/salad.webp' }])
    .jpeg()
    .toBuffer();

export async function choosePhoto(page, buffer, mimeType = 'image/jpeg') {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose photo' }).click();
  await (await chooser).setFiles({ name: 'bowl', mimeType, buffer });
}

/** Makes every transaction after the next `count` fail, as if the server had died. Gives the undo. */
export function cutOffAfter(t, { store }, count) {
  const { transact } = store;
  let left = count;
  const { mock } = t.mock.method(store, 'transact', (work) =>
    left-- > 0 ? transact(work) : Promise.reject(new Error('Cut off by the test')),
  );
  return () => mock.restore();
}
