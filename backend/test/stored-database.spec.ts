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

async function openStored(name: string) {
  const read = (file: string) =>
    readFileSync(join(FIXTURES, name, file), 'utf8');
  const { now, ...answers } = JSON.parse(read('answers.json'));
  const app = await startTestApp({ now, dump: read('dump.sql') });
  const audit = () => auditStock((sql, values) => app.db.query(sql, values));
  return { ...answers, app, audit };
}

test.each(readdirSync(FIXTURES))('%s opens whole', async (name) => {
  const { app, password, replies, files } = await openStored(name);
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
  const { app, audit, replies } = await openStored('database-v1-sales');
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

test('the second release’s rooms, money, quote and passes keep their meaning, and go on', async () => {
  const { app, audit, replies } = await openStored('database-v2');
  try {
    expect(await audit()).toEqual([]);
    const agent = await app.signIn('agent');
    const get = async (path: string) =>
      (await agent.http.get(path).expect(200)).body;
    const pathOf = (fits: (body: any) => boolean) =>
      replies.find(({ body }: any) => fits(body)).path;

    // Paid 178,200, then 20,000 for a Green Car that was retimed; one adult then left, at a 20% fee.
    const family = pathOf(({ infants }) => infants === 1);
    expect(await get(family)).toMatchObject({
      totalYen: 153_600,
      rooms: [
        { adults: 1, children: 1, infants: 1, totalYen: 91_000 },
        { adults: 1, children: 0, infants: 0, totalYen: 62_600 },
      ],
      history: [{ dueYen: 20_000 }, { dueYen: -33_880, feeYen: 10_720 }],
      refunds: expect.arrayContaining(
        [20_000, 13_880].map((amountYen) =>
          expect.objectContaining({ amountYen }),
        ),
      ),
    });
    expect((await get(family)).itinerary[0].start).toBe(
      '2027-01-17T04:45:00.000Z',
    );
    expect(await get(`${family}/cancellation`)).toMatchObject({
      feeYen: 30_720,
      refundYen: 122_880,
    });

    const flight = await get(pathOf(({ tickets }) => tickets?.length > 0));
    expect(flight.tickets).toMatchObject([
      { seat: '23A', barcodeWithheld: [], barcode: { format: 'Aztec' } },
      { seat: '30C', barcodeWithheld: ['seat'], barcode: null },
      { seat: '8K', barcodeWithheld: [], barcode: { format: 'Aztec' } },
    ]);

    for (const [language, title] of [
      ['en', 'Kyoto in winter'],
      ['ja', '冬の京都を歩く'],
    ])
      expect((await get(`/articles?language=${language}`)).items).toMatchObject(
        [{ title }],
      );

    const quoted = pathOf(({ openChange }) => openChange);
    const { openChange } = await get(quoted);
    await agent.http
      .post(`${quoted}/changes/${openChange.id}/confirm`)
      .send({ dueYen: 5000 })
      .expect(200);
    expect((await get(quoted)).itinerary[0]).toMatchObject({
      serviceNumber: 'Nozomi 33',
      start: '2027-01-17T04:45:00.000Z',
    });
    expect(await audit()).toEqual([]);
  } finally {
    await app.close();
  }
});
