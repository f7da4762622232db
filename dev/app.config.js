import app from '../app.config.js';

export default {
  name: 'Katori',
  slug: 'katori',
  version: app.version,
  scheme: 'katori',
  userInterfaceStyle: 'automatic',
  platforms: ['android', 'ios', 'web'],
  extra: app.extra,
  web: { output: 'single', favicon: `${import.meta.dirname}/favicon.png` },
};
