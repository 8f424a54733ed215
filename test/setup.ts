// React Native defines these two globals, and the chart library reads them.
Object.assign(globalThis, { self: globalThis, navigator: { product: 'ReactNative' } });

// The preset's mock returns zeros, which would make every id collide.
jest.mock('expo-crypto', () => ({
  getRandomValues: (array) => jest.requireActual('node:crypto').randomFillSync(array),
}));

jest.mock('expo-sqlite', () => require('./stand-ins/sqlite'));

jest.mock('expo-audio', () => ({
  setAudioModeAsync: async () => {},
  createAudioPlayer: () => ({ seekTo: async () => {}, play() {} }),
}));
