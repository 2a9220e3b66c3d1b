import { HOUR_MS } from '@travel-booking/contract';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { changedIndexStatements } from '../src/database/changed-indexes';
import { auditStock } from './support/sales-audit';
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

test('the first release’s sales keep what was left of each block, and go on', async () => {
  const read = (file: string) =>
    readFileSync(join(FIXTURES, 'database-v1-sales', file), 'utf8');
  const { now, replies } = JSON.parse(read('answers.json'));
  const app = await startTestApp({ now, dump: read('dump.sql') });
  const audit = () => auditStock((sql, values) => app.db.query(sql, values));
  try {
    expect(await audit()).toEqual([]);
    // The included train had 3 of 3 left, the dearer one 3 of 9, and the suite none of 5 on both nights.
    expect(
      await app.db.query(
        `select total - held - sold as left from leg_allotment where total is not null
         union all select total - held - sold from room_allotment where total is not null`,
      ),
    ).toEqual([3, 3, 0, 0].map((left) => ({ left })));

    const agent = await app.signIn('agent');
    const { path } = replies.find(({ body }: any) => body.adults === 3);
    const family = (await agent.http.get(path)).body;
    expect(
      family.rooms.map(({ adults, children }: any) => [adults, children]),
    ).toEqual([
      [1, 1],
      [1, 1],
      [1, 0],
    ]);
    expect(family.travellers.map(({ kind }: any) => kind).join()).toBe(
      'child,adult,adult,adult,child',
    );

    const included = replies.find(({ body }: any) => body.adults === 4).body
      .options.outboundLeg.id;
    const { body: quote } = await agent.http
      .post(`${path}/changes`)
      .send({
        options: { outboundLegId: included },
        removeTravellerIds: [family.travellers[0].id, family.travellers[4].id],
      })
      .expect(201);
    await agent.http
      .post(`${path}/changes/${quote.id}/confirm`)
      .send({ dueYen: quote.dueYen })
      .expect(200);
    const { itinerary, tickets } = (await agent.http.get(path)).body;
    expect(itinerary[0]).toMatchObject({
      id: family.itinerary[0].id,
      serviceNumber: 'Nozomi 21',
    });
    expect(tickets).toEqual([]);
    app.clock.advance(HOUR_MS);
    await app.runJobs();
    expect(
      await app.db.query('select from leg_allotment where held > 0'),
    ).toEqual([]);
    expect(await audit()).toEqual([]);
  } finally {
    await app.close();
  }
});
