import 'react-native-gesture-handler/jestSetup';

// React Native defines these two globals, and the chart library reads them.
Object.assign(globalThis, { self: globalThis, navigator: { product: 'ReactNative' } });

// The preset's mock returns zeros, which would make every id collide. These bytes are seeded, so
// that a test file is dealt the same problems at every run.
jest.mock('expo-crypto/build/ExpoCrypto', () => {
  const random = jest.requireActual('@/core/number/random').seededRandom(1);
  return {
    getRandomValues(array) {
      array.set(array.map(() => random.int(0, 255)));
      return array;
    },
  };
});

// By their paths, since these packages do not export their native modules.
jest.mock('../node_modules/expo-sqlite/build/ExpoSQLite', () => ({
  __esModule: true,
  default: jest.requireActual('./stand-ins/sqlite').nativeModule,
}));
jest.mock('../node_modules/expo-file-system/src/ExpoFileSystem', () => ({
  __esModule: true,
  default: jest.requireActual('./stand-ins/file-system').nativeModule,
}));
// In development expo-sqlite would look for Expo's server.
jest.mock('expo/devtools', () => ({ getDevToolsPluginClientAsync: async () => null }));

jest.mock(
  'expo-audio/build/AudioModule',
  () => jest.requireActual('./stand-ins/audio').nativeModule,
);
jest.mock(
  'expo-haptics/src/ExpoHaptics',
  () => jest.requireActual('./stand-ins/haptics').nativeModule,
);

// Not hoisted, so that it replaces the empty module of the library's own set-up.
jest.doMock(
  'react-native-gesture-handler/lib/commonjs/RNGestureHandlerModule',
  () => jest.requireActual('./stand-ins/gestures').nativeModule,
);
jest.mock('react-native-reanimated/lib/module/platformFunctions/setGestureState', () =>
  jest.requireActual('./stand-ins/gestures'),
);

// The preset's views lack this method of the real ones. With no layout, all have one size.
jest.requireActual(
  '@react-native/jest-preset/jest/MockNativeMethods',
).default.getBoundingClientRect = () => ({
  width: 360,
  height: 280,
});

jest.mock('expo-iap/build/ExpoIapModule', () => {
  const { nativeModule } = jest.requireActual('./stand-ins/app-store');
  return {
    __esModule: true,
    default: nativeModule,
    getNativeModule: () => nativeModule,
    NATIVE_ERROR_CODES: {},
  };
});

jest.mock(
  'expo-speech/build/ExponentSpeech',
  () => jest.requireActual('./stand-ins/speech').nativeModule,
);

jest.mock(
  'expo-print/build/ExponentPrint',
  () => jest.requireActual('./stand-ins/printer').nativeModule,
);
