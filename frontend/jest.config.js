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
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  ],
  moduleNameMapper: {
    '^@travel-booking/contract$': '<rootDir>/../contract/src',
    '^class-validator$': '<rootDir>/class-validator-subset',
    '^axios$': require.resolve('axios'),
  },
});

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 30_000,
};
