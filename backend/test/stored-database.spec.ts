import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { changedIndexStatements } from '../src/database/changed-indexes';
import { startTestApp } from './support/test-app';

// Each folder is a released database (`pg_dump --inserts --no-owner`) with what that
// release answered from it. Every later release must answer the same, or more.

const FIXTURES = join(__dirname, 'fixtures');

test.each(readdirSync(FIXTURES))('%s opens whole', async (name) => {
  const read = (file: string) =>
    readFileSync(join(FIXTURES, name, file), 'utf8');
  const { now, password, replies, files } = JSON.parse(read('answers.json'));
  const app = await startTestApp({ now, dump: read('dump.sql') });
  try {
    const get = async (email: string, path: string) => {
      const session = await app.guest
        .post('/auth/session')
        .send({ email, password })
        .expect(200);
      return (await app.client(session.body.token).get(path).expect(200)).body;
    };
    for (const { email, path, body } of replies) {
      const recorded = JSON.stringify(body).replaceAll(
        'PUBLIC_URL',
        app.settings.publicUrl,
      );
      expect({ [path]: await get(email, path) }).toMatchObject({
        [path]: JSON.parse(recorded),
      });
    }
    for (const { email, path, sha256 } of files) {
      expect(
        createHash('sha256')
          .update(await get(email, path))
          .digest('hex'),
      ).toBe(sha256);
    }

    // What `migration:check` relies on to see an index that changed under the same name.
    expect(await changedIndexStatements(app.db)).toEqual([]);
    await app.db.query('drop index barcode_due');
    await app.db.query('create index barcode_due on barcode (discard_after)');
    const mending = await changedIndexStatements(app.db);
    expect(mending).toEqual([
      'drop index if exists "barcode_due"',
      expect.stringContaining('WHERE (discard_after IS NOT NULL)'),
    ]);
    for (const statement of mending) await app.db.query(statement);
    expect(await changedIndexStatements(app.db)).toEqual([]);
  } finally {
    await app.close();
  }
});
