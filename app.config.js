const { env } = process;

export default {
  name: 'Katori',
  slug: 'katori',
  version: '1.0.0',
  scheme: 'katori',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['android', 'ios'],
  ios: { bundleIdentifier: 'app.katori.meals' },
  android: { package: 'app.katori.meals' },
  extra: {
    firebase: {
      apiKey: env.FIREBASE_API_KEY,
      projectId: env.FIREBASE_PROJECT_ID,
      appId: env.FIREBASE_APP_ID,
    },
  },
};
