import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

const APP_FOLDER = path.join(__dirname, '..');

/** What the native projects would contain, worked out by Expo with no native SDK. */
function introspect(settings) {
  const printed = execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'config',
      '--type',
      'introspect',
      '--json',
    ],
    {
      cwd: APP_FOLDER,
      env: {
        PATH: process.env.PATH,
        EXPO_OFFLINE: '1',
        EXPO_NO_DOTENV: '1',
        ...settings,
      },
    },
  );
  const config = JSON.parse(printed);
  const { ios, android } = config._internal.modResults;
  return { config, plist: ios.infoPlist, manifest: android.manifest.manifest };
}

const androidMapsKey = (manifest) =>
  manifest.application[0]['meta-data'].find(
    ({ $ }) => $['android:name'] === 'com.google.android.geo.API_KEY',
  )?.$['android:value'];

const { config, plist, manifest } = introspect({
  APP_ID: 'org.example.gear',
  API_URL: 'https://gear.example',
  BUGSNAG_KEY: 'crash-key',
  SANDBOX_KEY: 'SECRET',
  GOOGLE_MAPS_IOS_KEY: 'ios-key',
  GOOGLE_MAPS_ANDROID_KEY: 'android-key',
});

test('both phones answer to the scheme and to the application ID', () => {
  const androidSchemes = manifest.application[0].activity[0]['intent-filter']
    .flatMap((filter) => filter.data ?? [])
    .map(({ $ }) => $['android:scheme']);

  expect(config.ios.bundleIdentifier).toBe('org.example.gear');
  expect(config.android.package).toBe('org.example.gear');
  expect(plist.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual([
    'babygear',
    'org.example.gear',
  ]);
  expect(androidSchemes).toEqual(['babygear', 'org.example.gear']);
});

test('iOS asks only for the camera, photos and location, each with our reason', () => {
  const reasons = Object.entries(plist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );

  expect(Object.fromEntries(reasons)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('your gear'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('your listings'),
    NSLocationWhenInUseUsageDescription: expect.stringContaining('near you'),
  });
  expect(plist.UIBackgroundModes).toBeUndefined();
});

test('Android asks only for what the app uses', () => {
  const asked = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(asked.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'VIBRATE',
  ]);
});

test('keys and the server address come from the environment', () => {
  expect(plist.GMSApiKey).toBe('ios-key');
  expect(androidMapsKey(manifest)).toBe('android-key');
  expect(config.extra).toEqual({
    apiUrl: 'https://gear.example',
    bugsnagKey: 'crash-key',
    hasIosMapsKey: true,
  });
});

test('the sandbox’s key stays out of the config, which Metro serves to anyone', () => {
  expect(JSON.stringify(config)).not.toContain('SECRET');
});

test('no key is built in', () => {
  const bare = introspect({});

  expect(bare.plist.GMSApiKey).toBeUndefined();
  expect(androidMapsKey(bare.manifest)).toBe('not-set');
  expect(bare.config.extra).toEqual({ hasIosMapsKey: false });
});

test('the icons and the splash image exist', () => {
  const [, splash] = config.plugins.find(
    ([name]) => name === 'expo-splash-screen',
  );
  const images = [
    config.icon,
    config.android.adaptiveIcon.foregroundImage,
    config.web.favicon,
    splash.image,
  ];

  expect(
    images.filter((image) => !fs.existsSync(path.join(APP_FOLDER, image))),
  ).toEqual([]);
});
