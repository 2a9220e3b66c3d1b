import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

const BACKEND = join(__dirname, '../..');

const filesEndingIn = (suffix: string, folder: string) =>
  readdirSync(join(BACKEND, folder), { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith(suffix))
    .map((name) => join(folder, name));

const sizeOf = (file: string) => statSync(join(BACKEND, file)).size;

/**
 * Jest loads the server afresh for each test file, which costs more than most files' tests.
 * So a whole run deals the specs out among the batches, and each loads it once.
 */
export function runBatch(batchFile: string) {
  const batches = filesEndingIn('.batch.ts', 'test');
  const turn = batches.findIndex((file) => batchFile.endsWith(file));
  const specs = ['src', 'test']
    .flatMap((folder) => filesEndingIn('.spec.ts', folder))
    .sort((a, b) => sizeOf(b) - sizeOf(a) || a.localeCompare(b))
    .filter((_spec, index) => index % batches.length === turn);

  describe.each(specs)('%s', (spec) => {
    require(join(BACKEND, spec));
    afterAll(() => jest.restoreAllMocks());
  });
}
