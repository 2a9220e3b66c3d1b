const { readFileSync } = require('node:fs');

// With import() turned into require(), V8 compiles each library once for all of a worker's files.
const swc = JSON.parse(readFileSync(`${__dirname}/.swcrc`, 'utf8'));
swc.module.ignoreDynamic = false;
const transform = { '\\.ts$': ['@swc/jest', { ...swc, swcrc: false }] };

const testMatch = [process.env.IN_BATCHES ? '**/*.batch.ts' : '**/*.spec.ts'];
if (process.env.TEST_DATABASE_URL) testMatch.push('**/*.postgres.ts');

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  testSequencer: './backend/test/support/longest-first.js',
  projects: [
    { displayName: 'rules', rootDir: 'contract', roots: ['src'], transform },
    {
      displayName: 'api',
      rootDir: 'backend',
      roots: ['src', 'test'],
      testMatch,
      transform,
      globalSetup: '<rootDir>/test/support/create-templates.js',
      testEnvironment: '<rootDir>/test/support/server-environment.js',
      moduleNameMapper: {
        '^@travel-booking/contract$': '<rootDir>/../contract/src',
      },
    },
  ],
};
