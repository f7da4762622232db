import { DAY } from '../domain/calendar.js';
import { NOT_A_PHOTO, photoInput } from '../domain/menuEditing/photo.js';
import { Refusal } from '../domain/refusal.js';
import { recordStaffAction } from '../platform/audit.js';

const LONGEST_SIDE = { full: 1080, thumb: 480 };
const MAX_MEGAPIXELS = 65;
// Both sizes share one Firestore document, which holds 1 MiB.
const MAX_STORED_BYTES = 1_000_000;

const refusal = (message) => new Refusal('bad-input', message, { field: 'base64' });

function refuseAsUnreadable() {
  throw refusal(NOT_A_PHOTO);
}

/** `{ full, thumb }` as upright WebP. sharp writes none of the camera's metadata unless asked to. */
async function sizesOf(bytes) {
  const { default: sharp } = await import('sharp');
  const picture = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = await picture.metadata().catch(refuseAsUnreadable);
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw refusal(`That photo is over ${MAX_MEGAPIXELS} megapixels. Choose a smaller one.`);
  }
  const shrunkTo = (side) =>
    picture
      .clone()
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .webp({ quality: 78 })
      .toBuffer()
      .catch(refuseAsUnreadable);
  return { full: await shrunkTo(LONGEST_SIDE.full), thumb: await shrunkTo(LONGEST_SIDE.thumb) };
}

export const uploadPhoto = {
  access: ['kitchen'],
  input: photoInput,
  options: { memory: '1GiB', concurrency: 2 },
  async run(ctx, { base64 }) {
    const { full, thumb } = await sizesOf(Buffer.from(base64, 'base64'));
    if (full.length + thumb.length > MAX_STORED_BYTES) {
      throw refusal('That picture is too grainy to store. Choose another.');
    }
    const id = ctx.store.newId();
    await ctx.store.batch((batch) => {
      batch.create('photos', id, { full, thumb, removeAt: ctx.now + 7 * DAY });
      recordStaffAction(batch, ctx, { action: 'uploadPhoto', summary: 'Uploaded a dish photo' });
    });
    return { photoUrl: `photo/${id}` };
  },
};

/** An upload expires unless a dish takes it. Then it stays for good, since past orders show it. */
export async function keepPhoto(tx, photoUrl) {
  const [, id] = photoUrl.split('/');
  if (!(await tx.get('photos', id))) {
    throw new Refusal('not-found', 'That photo is gone. Choose it again.', { field: 'photoUrl' });
  }
  tx.update('photos', id, { removeAt: null });
}
