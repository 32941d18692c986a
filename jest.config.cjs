const { availableParallelism } = require('node:os');

/** Packages that publish only ES modules, Flow or JSX. A name also matches its prefixed packages. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  'jest-expo',
  '@shopify',
  '@sentry',
  '@lucide',
  'lucide-react-native',
  'standard-navigation',
  'preact',
  'supercluster',
  'kdbush',
  'uuid',
  'p-limit',
  'yocto-queue',
  'exifreader',
];

function createProject(platform) {
  // The platform presets omit the Babel preset.
  const babelOptions = { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } };
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/test/screens', '<rootDir>/test/native'],
    testEnvironment: '<rootDir>/test/screens/support/environment.cjs',
    // A global lookup in Jest's sandbox is slow, and React makes several for each element.
    sandboxInjectedGlobals: ['Array', 'Error', 'JSON', 'Map', 'Math', 'Object', 'Reflect', 'Set', 'String', 'Symbol'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.[jt]sx?$': ['babel-jest', babelOptions], '\\.mjs$': ['babel-jest', babelOptions] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/screens/support/native-modules.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/test/screens/support/start-server.cjs',
  globalTeardown: '<rootDir>/test/screens/support/stop-server.cjs',
  testTimeout: 120_000,
  maxWorkers: Math.min(4, availableParallelism()),
  workerIdleMemoryLimit: '2GB',
};
