const publishedAsModules = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  'standard-navigation',
  'lucide-react-native',
  'uuid',
  'fast-check',
  'pure-rand',
  'n2words',
  'p-(queue|timeout)',
  '@wuba',
  'echarts',
  'zrender',
];

/** @param {'ios' | 'android'} platform */
function project(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const { '\\.[jt]sx?$': babel, ...assets } = preset.transform;
  // The app ships through the React Compiler, so it is tested through it.
  const compiled = [
    babel[0],
    { ...babel[1], caller: { ...babel[1].caller, supportsReactCompiler: true } },
  ];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: {
      '^<rootDir>/src/.*(?<!\\.test)\\.tsx?$': compiled,
      '\\.m?[jt]sx?$': babel,
      ...assets,
    },
    transformIgnorePatterns: [`node_modules/(?!${publishedAsModules.join('|')})`],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@assets/(.*)$': '<rootDir>/assets/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
    },
    // Looking up a global is slow in Jest's sandbox, and the rules do little else.
    sandboxInjectedGlobals: ['Math', 'Number', 'String', 'Array', 'Object'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    // The database's queue steps on microtasks, which take no time on a device either.
    fakeTimers: { doNotFake: ['queueMicrotask'] },
  };
}

// Screens (.tsx) are tested under both phone presets; plain logic (.ts) needs only one.
module.exports = {
  testTimeout: 60_000,
  projects: [project('ios', ['**/*.test.ts?(x)']), project('android', ['**/*.test.tsx'])],
};
