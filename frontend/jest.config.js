const { START_MS } = require('./test/start-time');

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@10play',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  rootDir: __dirname,
  roots: ['<rootDir>/src', '<rootDir>/test'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  fakeTimers: { now: START_MS },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  ],
  moduleNameMapper: {
    '^@travel-booking/contract$': '<rootDir>/../contract/src',
    '^class-validator$': '<rootDir>/class-validator-subset',
    '^axios$': require.resolve('axios'),
  },
});

// The whole app's start, and the tests of code that differs between the two.
const ALSO_ON_ANDROID = [
  '**/src/app.test.tsx',
  '**/src/{services/device,components/ui,screens/trips,screens/booking}/**/*.test.ts?(x)',
];

module.exports = {
  projects: [
    project('ios'),
    { ...project('android'), testMatch: ALSO_ON_ANDROID },
  ],
  testTimeout: 30_000,
};
