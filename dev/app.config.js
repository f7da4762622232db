export default {
  name: 'Katori',
  slug: 'katori',
  scheme: 'katori',
  userInterfaceStyle: 'automatic',
  platforms: ['android', 'ios', 'web'],
  web: { output: 'single' },
};
