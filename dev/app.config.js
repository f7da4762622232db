import app from '../app.config.js';

export default {
  name: 'Katori',
  slug: 'katori',
  scheme: 'katori',
  userInterfaceStyle: 'automatic',
  platforms: ['android', 'ios', 'web'],
  extra: app.extra,
  web: { output: 'single', favicon: './favicon.png' },
};
