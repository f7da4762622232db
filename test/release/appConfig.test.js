import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { parseEnv } from 'node:util';
import { run } from '../../dev/commands/tools.js';

const example = readFileSync(new URL('../../.env.example', import.meta.url), 'utf8');
const BLANK = parseEnv(example);
const FILLED = Object.fromEntries(Object.keys(BLANK).map((name) => [name, name]));

/** Runs the config plugins as a store build does. */
const configureWith = (settings) =>
  run('expo', ['config', '--type', 'introspect', '--json'], {
    stdio: 'pipe',
    env: { EAS_BUILD_PROFILE: 'production', EXPO_NO_DOTENV: '1', ...settings },
  });

test('a store build stops, naming each setting that is missing', async () => {
  const { failed, stderr } = await configureWith({ ...BLANK, FIREBASE_APP_ID: 'set' });
  assert.ok(failed);
  assert.deepEqual(
    Object.keys(BLANK).filter((name) => !stderr.includes(name)),
    ['FIREBASE_APP_ID'],
  );
});

/** Resolves with the `extra` that a local build embeds for expo-constants. */
async function readEmbeddedExtra(settings) {
  const { stdout } = await run('expo', ['config', '--type', 'public', '--json'], {
    stdio: 'pipe',
    env: { EXPO_NO_DOTENV: '1', ...settings },
  });
  return JSON.parse(stdout).extra;
}

test('a local build embeds the names of its blank settings', async () => {
  const extra = await readEmbeddedExtra({
    ...FILLED,
    FIREBASE_API_KEY: ' ',
    GOOGLE_IOS_CLIENT_ID: '',
  });
  assert.deepEqual(extra.missingSettings, ['FIREBASE_API_KEY', 'GOOGLE_IOS_CLIENT_ID']);
});

test('whitespace around a setting is removed', async () => {
  const extra = await readEmbeddedExtra({ ...BLANK, FIREBASE_PROJECT_ID: ' katori-live\n' });
  assert.equal(extra.firebase.projectId, 'katori-live');
});

test('with its settings, the app asks each phone for no more than it uses', async () => {
  const GOOGLE_IOS_CLIENT_ID = 'katori.apps.googleusercontent.com';
  const { stdout } = await configureWith({ ...FILLED, GOOGLE_IOS_CLIENT_ID });
  const { android, ios } = JSON.parse(stdout)._internal.modResults;

  const asked = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(asked.sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);

  const { UIBackgroundModes, CFBundleURLTypes, ...plist } = ios.infoPlist;
  const purposes = Object.keys(plist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(purposes.sort(), [
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  purposes.forEach((key) => assert.doesNotMatch(plist[key], /PRODUCT_NAME/));
  assert.deepEqual(UIBackgroundModes, ['location']);
  assert.deepEqual(
    CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes),
    ['katori', 'app.katori.meals', 'com.googleusercontent.apps.katori'],
  );
});

test('Android lays the app out left to right in every locale', async () => {
  const { stdout } = await configureWith({ ...BLANK, EAS_BUILD_PROFILE: 'development' });
  const [application] =
    JSON.parse(stdout)._internal.modResults.android.manifest.manifest.application;
  assert.equal(application.$['android:supportsRtl'], 'false');
});
