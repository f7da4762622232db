const { env } = process;

// iOS returns from Google's chooser through the client id, reversed. Android needs no plugin.
const iosUrlScheme = env.GOOGLE_IOS_CLIENT_ID?.split('.').reverse().join('.');
const googleSignInPlugins = iosUrlScheme
  ? [['@react-native-google-signin/google-signin', { iosUrlScheme }]]
  : [];

export default {
  name: 'Katori',
  slug: 'katori',
  version: '1.0.0',
  scheme: 'katori',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['android', 'ios'],
  ios: { bundleIdentifier: 'app.katori.meals' },
  android: {
    package: 'app.katori.meals',
    config: { googleMaps: { apiKey: env.GOOGLE_MAPS_API_KEY } },
  },
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Katori uses your location to pin your delivery address.',
      },
    ],
    ...googleSignInPlugins,
  ],
  extra: {
    google: { webClientId: env.GOOGLE_WEB_CLIENT_ID, iosClientId: env.GOOGLE_IOS_CLIENT_ID },
    hasMapsKey: Boolean(env.GOOGLE_MAPS_API_KEY),
    firebase: {
      apiKey: env.FIREBASE_API_KEY,
      projectId: env.FIREBASE_PROJECT_ID,
      appId: env.FIREBASE_APP_ID,
    },
  },
};
