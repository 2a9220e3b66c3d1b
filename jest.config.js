const transform = { '\\.ts$': '@swc/jest' };

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    { displayName: 'rules', rootDir: 'contract', roots: ['src'], transform },
    {
      displayName: 'api',
      rootDir: 'backend',
      roots: ['src', 'test'],
      testMatch: [
        '**/*.spec.ts',
        ...(process.env.TEST_DATABASE_URL ? ['**/*.postgres.ts'] : []),
      ],
      transform,
      globalSetup: '<rootDir>/test/support/create-blank-database.js',
      moduleNameMapper: {
        '^@travel-booking/contract$': '<rootDir>/../contract/src',
      },
    },
  ],
};
