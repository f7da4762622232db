/** Everything that would have left the building (texts, pushes, calls, mail), for the dev panel. */
export const createFeed = (store) => ({
  record: (channel, to, body) =>
    store.create('devFeed', store.newId(), {
      channel,
      to,
      body,
      order: performance.timeOrigin + performance.now(),
    }),

  /** Newest first. */
  latest({ channel, to, limit = 50 } = {}) {
    let query = store.query('devFeed');
    if (channel) query = query.where('channel', '==', channel);
    if (to) query = query.where('to', '==', to);
    return store.find(query.orderBy('order', 'desc').limit(limit));
  },
});
