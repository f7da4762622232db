import { withAndroidManifest, withInfoPlist } from 'expo/config-plugins.js';

const SETTING_NAMES = [
  'FIREBASE_API_KEY',
  'FIREBASE_PROJECT_ID',
  'FIREBASE_APP_ID',
  'GOOGLE_WEB_CLIENT_ID',
  'GOOGLE_IOS_CLIENT_ID',
  'GOOGLE_MAPS_API_KEY',
];

const settings = Object.fromEntries(SETTING_NAMES.map((name) => [name, process.env[name]?.trim()]));
const missingSettings = SETTING_NAMES.filter((name) => !settings[name]);

// Only EAS tells this file that it is building a release. A local release build can't be told from
// `npm run build`, which needs no settings, so index.js reports `missingSettings` at launch.
const easProfile = process.env.EAS_BUILD_PROFILE;
if (easProfile && easProfile !== 'development' && missingSettings.length) {
  throw new Error(`This build needs ${missingSettings.join(', ')}. See docs/deploy.md.`);
}

// expo-task-manager declares background fetch too, which the app never uses.
const withoutBackgroundFetch = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes.filter(
      (mode) => mode !== 'fetch',
    );
    return mod;
  });

// The app is in English. On an Urdu or Arabic phone, Android would mirror it and reverse the code boxes.
const withoutRtlLayout = (config) =>
  withAndroidManifest(config, (mod) => {
    const [application] = mod.modResults.manifest.application;
    application.$['android:supportsRtl'] = 'false';
    return mod;
  });

// iOS returns from Google's chooser through the client id, reversed. Android needs no plugin.
const iosUrlScheme = settings.GOOGLE_IOS_CLIENT_ID?.split('.').reverse().join('.');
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
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'app.katori.meals', config: { usesNonExemptEncryption: false } },
  android: {
    package: 'app.katori.meals',
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
      backgroundColor: '#e0f2fe',
    },
    // expo-task-manager hands over each fix as a persisted job, which Android allows only with this.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    // Libraries add these. WRITE_EXTERNAL_STORAGE stays, for the camera before Android 10.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    // A backup would carry the sign-in and the saved copy off the phone.
    allowBackup: false,
    config: { googleMaps: { apiKey: settings.GOOGLE_MAPS_API_KEY } },
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: '#e0f2fe',
        dark: { image: './assets/splash.png', backgroundColor: '#0c2340' },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Katori uses your location to pin your address. Riders share theirs with customers during a trip.',
        // A trip starts with the app open, so it never has to ask for location "always".
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // The library links Core Motion, so the App Store refuses a build without this text.
        motionUsagePermission: "Katori doesn't read your motion activity.",
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Kitchen staff choose photos of dishes for the menu.',
        cameraPermission: 'Kitchen staff take photos of dishes for the menu.',
        microphonePermission: false,
      },
    ],
    ...googleSignInPlugins,
    withoutBackgroundFetch,
    withoutRtlLayout,
  ],
  extra: {
    missingSettings,
    privacyPolicyUrl: process.env.PRIVACY_POLICY_URL?.trim(),
    google: {
      webClientId: settings.GOOGLE_WEB_CLIENT_ID,
      iosClientId: settings.GOOGLE_IOS_CLIENT_ID,
    },
    hasMapsKey: Boolean(settings.GOOGLE_MAPS_API_KEY),
    firebase: {
      apiKey: settings.FIREBASE_API_KEY,
      projectId: settings.FIREBASE_PROJECT_ID,
      appId: settings.FIREBASE_APP_ID,
    },
  },
};
