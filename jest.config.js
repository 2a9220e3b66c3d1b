const transform = { '\\.ts$': '@swc/jest' };

const onEmbedded = { testMatch: ['**/*.spec.ts'] };
const onServer = {
  testMatch: ['**/*.spec.ts', '**/*.postgres.ts'],
  // These would run no differently: one starts the embedded demo, the others decode pictures.
  testPathIgnorePatterns: ['/test/commands', '/tickets/barcodes/'],
};

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    { displayName: 'rules', rootDir: 'contract', roots: ['src'], transform },
    {
      displayName: 'api',
      rootDir: 'backend',
      roots: ['src', 'test'],
      ...(process.env.TEST_DATABASE_URL ? onServer : onEmbedded),
      transform,
      globalSetup: '<rootDir>/test/support/create-blank-database.js',
      moduleNameMapper: {
        '^@travel-booking/contract$': '<rootDir>/../contract/src',
      },
    },
  ],
};
