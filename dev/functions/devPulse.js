/** What the dev panel polls. A plain page, because every callable request leaves a line in the log. */
export const devPulse = {
  options: { cors: true },
  async run({ providers }, request, response) {
    const [lastText = null] = await providers.feed.latest({ channel: 'sms', limit: 1 });
    response.json({ lastText, now: await providers.clock.now() });
  },
};
