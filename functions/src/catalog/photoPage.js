const PHOTO_PATH = /^\/([A-Za-z0-9][\w-]{0,127})\/(thumb|full)$/;

// A new picture always gets a new id, so an address never changes what it shows.
const CACHED_FOR_GOOD = 'public, max-age=31536000, immutable';

/** Serves `photo/{id}/{thumb|full}` to anyone. */
export const photo = {
  options: { cors: true },
  async run({ store }, request, response) {
    if (!['GET', 'HEAD'].includes(request.method)) {
      return void response.status(405).set({ Allow: 'GET, HEAD' }).send('Photos are read-only.');
    }
    const [, id, size] = PHOTO_PATH.exec(request.path) ?? [];
    const stored = id && (await store.get('photos', id));
    if (!stored) {
      return void response.status(404).set({ 'Cache-Control': 'no-store' }).send('No such photo.');
    }
    response
      .set({
        'Content-Type': 'image/webp',
        'Cache-Control': CACHED_FOR_GOOD,
        'X-Content-Type-Options': 'nosniff',
      })
      .send(stored[size]);
  },
};
