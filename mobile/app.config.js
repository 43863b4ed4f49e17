const { version } = require('../package.json');

const { env } = process;
const APP_ID = env.APP_ID ?? 'com.babygear.app';
const INDIGO = '#4f46e5';
const PAGE = { dark: '#0a0a0a', light: '#f5f7fb' };

const REASONS = {
  camera:
    'Take photos of your gear, of its condition at handover, or to send in a chat.',
  photos: 'Choose photos for your listings, your profile and your chats.',
  location:
    'Show the gear near you, and place the pin of your store or delivery.',
};

module.exports = {
  name: 'Baby Gear',
  slug: 'baby-gear',
  version,
  scheme: 'babygear',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: PAGE.dark,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // Google returns a sign-in to the application ID, which iOS registers by itself.
    scheme: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: INDIGO,
    },
    // Templates and libraries ask for these; the system photo picker needs no storage access.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: {
    output: 'single',
    favicon: './assets/favicon.png',
    lang: 'en',
    themeColor: PAGE.dark,
    description: 'Rent baby gear from local parents.',
  },
  experiments: { baseUrl: '/app', reactCompiler: true },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: PAGE.light,
        dark: { backgroundColor: PAGE.dark },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: REASONS.camera,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: REASONS.photos,
        cameraPermission: REASONS.camera,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: REASONS.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_KEY,
        // With no key at all Android's map crashes the app; with a wrong one it stays blank.
        androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_KEY ?? 'not-set',
      },
    ],
    'expo-localization',
    'expo-web-browser',
  ],
  extra: {
    apiUrl: env.API_URL,
    bugsnagKey: env.BUGSNAG_KEY,
    // Without its key the Google provider crashes on iOS, where Apple's map can stand in.
    hasIosMapsKey: Boolean(env.GOOGLE_MAPS_IOS_KEY),
  },
};
