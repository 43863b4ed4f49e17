// Stand-ins for native code. Everything above it is the real app.
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-safe-area-context', () => {
  const insets = { top: 59, right: 0, bottom: 34, left: 0 };
  return {
    ...require('react-native-safe-area-context/jest/mock').default,
    useSafeAreaInsets: () => insets,
  };
});

jest.mock('expo-constants', () => {
  const config = require('../../app.config');
  const actual = jest.requireActual('expo-constants');
  const extra = {
    ...config.extra,
    // The server starts after this file has run.
    get apiUrl() {
      return globalThis.market?.url ?? 'http://127.0.0.1';
    },
  };
  return {
    ...actual,
    __esModule: true,
    default: {
      ...actual.default,
      executionEnvironment: 'bare',
      expoConfig: { ...config, extra },
    },
  };
});

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void keychain.set(key, value)),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: require('./network').nativeNetworking,
}));

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

jest.mock('expo-image-manipulator', () => {
  const { File, Paths } = require('expo-file-system');
  const resize = jest.fn();
  let saved = 0;
  const manipulate = (uri) => ({
    resize,
    release() {},
    async renderAsync() {
      if (uri.endsWith('.txt')) throw new Error('Cannot decode');
      return {
        release() {},
        async saveAsync({ format }) {
          const copy = new File(Paths.cache, `${++saved}.${format}`);
          await new File(uri).copy(copy);
          return { uri: copy.uri };
        },
      };
    },
  });
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate } };
});

jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
  getCurrentPositionAsync: jest.fn(),
}));

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(),
  openBrowserAsync: jest.fn(),
}));

jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomBytes: (count) => new Uint8Array(crypto.randomBytes(count)),
    getRandomValues: (array) => crypto.randomFillSync(array),
    digestStringAsync: async (algorithm, text, { encoding = 'hex' } = {}) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

jest.mock('react-native-maps', () => {
  const { Component } = require('react');
  const { View } = require('react-native');
  class MapView extends Component {
    animateToRegion = jest.fn();
    render() {
      return <View testID="map" {...this.props} />;
    }
  }
  return {
    __esModule: true,
    default: MapView,
    Marker: View,
    Circle: View,
    PROVIDER_GOOGLE: 'google',
  };
});

// A list draws no rows until it has a size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(100),
  };
});
