import { setTimeout as sleep } from 'node:timers/promises';
import { sheetClient } from './support/sheet-files';
import { startShop, type Shop } from './support/shop';

const DEADLOCK = '40P01';
const [OUT, BACK, LATER] = ['2027-02-06', '2027-02-08', '2027-02-20'];

let shop: Shop;
beforeAll(async () => {
  shop = await startShop();
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => shop.close());

async function untilWaiting(count: number) {
  const waiting = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  while ((await shop.app.db.query(waiting)).length < count) await sleep(20);
}

/** A file lists a sale's two blocks in the reverse of the sale's order. The sale starts while the write is held between them. */
async function sellDuringImport(rewrite = (sql: string) => sql) {
  const { app, book, make } = shop;
  const [member, agent] = [await app.signIn(), await app.signIn('agent')];
  const { departure, outboundLeg, returnLeg } = await make.trip({
    departure: { date: OUT },
  });
  const [first, second] = [
    { ...outboundLeg!, date: OUT },
    { ...returnLeg!, date: BACK },
  ].sort((a, b) => (a.id < b.id ? -1 : 1));
  const rows = [second, { ...first, date: LATER }, first];
  for (const { id, date } of rows) await make.legAllotment(id, date, 8);
  const file = `Code,Date,Seats\n${rows.map(({ code, date }) => `${code},${date},9`).join('\n')}`;

  let deadlocks = 0;
  const query = app.db.query.bind(app.db);
  jest.spyOn(app.db, 'query').mockImplementation((sql, values) =>
    query(rewrite(sql), values).catch((error) => {
      if (error.code === DEADLOCK) deadlocks += 1;
      throw error;
    }),
  );
  const [locked, released] = [gate(), gate()];
  const holding = app.db.transaction(async () => {
    await app.db.query(
      'select from leg_allotment where leg_id = $1 and date = $2 for update',
      [first.id, LATER],
    );
    locked.open();
    await released.opened;
  });
  await locked.opened;
  const importing = sheetClient(agent).apply('leg-allotments', file);
  await untilWaiting(1);
  const selling = book.holdBooking(member, { departureId: departure.id });
  await untilWaiting(2);
  released.open();
  const ends = await Promise.allSettled([importing, selling]);
  await holding;
  return { deadlocks, ends };
}

function gate() {
  let open = () => {};
  const opened = new Promise<void>((resolve) => (open = resolve));
  return { open, opened };
}

it('a sale waits for the import of its blocks, and both are stored', async () => {
  expect(await sellDuringImport()).toMatchObject({
    deadlocks: 0,
    ends: [
      { value: { applied: true, updated: 3 } },
      { value: { status: 'held' } },
    ],
  });
});

it("would deadlock if the rows were written in the file's order (the control)", async () => {
  const { deadlocks } = await sellDuringImport((sql) =>
    sql.replace(
      /order by leg_id, date(?=\s+on conflict)/,
      'order by leg_id desc, date desc',
    ),
  );
  expect(deadlocks).toBe(1);
});
