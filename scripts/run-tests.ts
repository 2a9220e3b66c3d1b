import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startPostgres } from './postgres';
import { WORKERS } from './workers';

// Runs the named suites and ends with one line of totals. Other arguments go to the runner.

interface Tally {
  passed: number;
  failed: number;
}

const reports = mkdtempSync(join(tmpdir(), 'travel-booking-reports-'));
// Tests make short-lived objects in bulk, which a larger nursery collects less often.
const NODE_OPTIONS = `${process.env.NODE_OPTIONS ?? ''} --max-semi-space-size=64`;
const words = process.argv.slice(2);

async function runNode(
  args: string[],
  env: Record<string, string>,
): Promise<boolean> {
  const child = spawn(process.execPath, args, {
    stdio: 'inherit',
    env: { ...process.env, NODE_OPTIONS, ...env },
  });
  return (await once(child, 'exit'))[0] === 0;
}

/** A runner that fails with no failed test, or that skips one, still counts as a failure. */
function tally<Report>(
  file: string,
  succeeded: boolean,
  read: (report: Report) => Tally,
): Tally {
  if (!existsSync(file)) return { passed: 0, failed: 1 };
  const { passed, failed } = read(JSON.parse(readFileSync(file, 'utf8')));
  rmSync(file);
  return { passed, failed: succeeded ? failed : Math.max(failed, 1) };
}

async function jest(
  options: string[],
  env: Record<string, string> = {},
): Promise<Tally> {
  const file = join(reports, 'jest.json');
  const args = [
    require.resolve('jest/bin/jest'),
    ...passedOn,
    `--maxWorkers=${WORKERS}`,
    '--json',
    `--outputFile=${file}`,
    ...options,
  ];
  const succeeded = await runNode(args, env);
  return tally<Record<string, number>>(file, succeeded, (report) => ({
    passed: report.numPassedTests,
    failed: report.numTotalTests - report.numPassedTests,
  }));
}

/** A pattern picks among the files, so only a whole run goes in batches. */
const serverJest = (env: Record<string, string> = {}): Promise<Tally> =>
  jest([], passedOn.length === 0 ? { ...env, IN_BATCHES: '1' } : env);

const SUITES: Record<string, () => Promise<Tally>> = {
  server: () => serverJest(),
  app: () => jest(['--config=frontend/jest.config.js']),
  browser: async () => {
    const file = join(reports, 'playwright.json');
    const args = [
      require.resolve('@playwright/test/cli'),
      'test',
      '--reporter=list,json',
      ...passedOn,
    ];
    const succeeded = await runNode(args, {
      PLAYWRIGHT_JSON_OUTPUT_FILE: file,
    });
    return tally<{ stats: Record<string, number> }>(
      file,
      succeeded,
      ({ stats }) => ({
        passed: stats.expected,
        failed: stats.unexpected + stats.flaky + stats.skipped,
      }),
    );
  },
  postgres: async () => {
    const postgres = await startPostgres({ fsync: 'off' });
    try {
      return await serverJest({ TEST_DATABASE_URL: postgres.url });
    } finally {
      await postgres.stop();
    }
  },
};

const named = words.filter((word) => word in SUITES);
const passedOn = words.filter((word) => !(word in SUITES));

async function runAll(): Promise<void> {
  const total: Tally = { passed: 0, failed: 0 };
  for (const name of named.length > 0 ? named : ['server', 'app', 'browser']) {
    console.log(`\nRunning the ${name} tests`);
    const { passed, failed } = await SUITES[name]();
    total.passed += passed;
    total.failed += failed;
  }
  rmSync(reports, { recursive: true });
  console.log(`\n${total.passed} passed, ${total.failed} failed`);
  process.exitCode = total.failed > 0 ? 1 : 0;
}

void runAll();
