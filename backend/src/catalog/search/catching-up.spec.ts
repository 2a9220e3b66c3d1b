import {
  DAY_MS,
  type SearchResultDto,
  type TripFilterDto,
} from '@travel-booking/contract';
import type { TripFixture } from '../../../test/support/catalog-fixtures';
import { atOnce, startShop, type Shop } from '../../../test/support/shop';
import { Run, StoppedNight } from '../entities';
import { EDITION, readCopy } from './copy/read-copy';

// Edits are made behind the node's back, as another node or an operator would make them.

const PRICE = 48_600;

let shop: Shop;
let trip: TripFixture;

const sql = (text: string, ...values: unknown[]) =>
  shop.app.db.query(text, values);

async function found(filter: TripFilterDto = {}) {
  const { body } = await shop.app.guest
    .get('/products')
    .query({ productId: trip.product.id, ...filter })
    .expect(200);
  return body.items[0] as SearchResultDto | undefined;
}

const total = async (filter?: TripFilterDto) => (await found(filter))?.totalYen;

const update = (table: string, row: { id: string } | null, change: string) =>
  sql(`update ${table} set ${change} where id = $1`, row!.id);

const setPrice = (yen: number, { departure } = trip) =>
  update('departure', departure, `price_per_adult = ${yen}`);

beforeAll(async () => {
  shop = await startShop();
});
afterAll(() => shop.close());

beforeEach(async () => {
  shop.app.clock.reset();
  trip = await shop.make.trip();
  expect(await total()).toBe(PRICE);
});

it.each<[string, () => Promise<unknown>, object]>([
  ['price', () => setPrice(100), { totalYen: 100 }],
  [
    'departure',
    () =>
      shop.make.departure(trip.product.id, {
        date: shop.make.inDays(31),
        pricePerAdult: 200,
      }),
    { totalYen: 200 },
  ],
  [
    'title',
    () => update('product', trip.product, `title_ja = '古都'`),
    { titleJa: '古都' },
  ],
  [
    'place name',
    () =>
      update('destination', { id: trip.product.destinationId }, `name = 'Uji'`),
    { destination: { name: 'Uji' } },
  ],
  [
    'inn name',
    () => update('accommodation', trip.accommodation, `name = 'Annex'`),
    { accommodation: { name: 'Annex' } },
  ],
  [
    'meal',
    () => update('room_plan', trip.roomPlan, `meals = 'half_board'`),
    { meals: 'half_board' },
  ],
  [
    'timetable',
    () => update('leg', trip.outboundLeg, `departure_time = '08:00'`),
    { outboundLeg: { departureTime: '08:00' } },
  ],
  [
    'list of trains',
    () => sql('delete from product_leg where leg_id = $1', trip.returnLeg!.id),
    { returnLeg: null },
  ],
  [
    'amount for sleeping alone',
    () =>
      sql(
        'update product_room_plan set amounts_by_guests = $2 where product_id = $1',
        trip.product.id,
        JSON.stringify([{ guests: 1, perAdult: 8000, perChild: 0 }]),
      ),
    { totalYen: PRICE + 8000 },
  ],
])('shows a new %s in the next search', async (_what, edit, shown) => {
  await edit();
  expect(await found()).toMatchObject(shown);
});

it.each<[string, () => Promise<unknown>]>([
  [
    'it is unpublished',
    () => update('product', trip.product, 'published = false'),
  ],
  [
    'it is deleted',
    () => sql('delete from product where id = $1', trip.product.id),
  ],
  [
    'its train gains an allotment',
    () => update('leg', trip.outboundLeg, 'has_allotment = true'),
  ],
  [
    'its room gains an allotment',
    () => update('room_plan', trip.roomPlan, 'has_allotment = true'),
  ],
  [
    'its train is cancelled',
    () =>
      shop.make.save(Run, {
        legId: trip.outboundLeg!.id,
        date: trip.departure.date,
        cancelled: true,
      }),
  ],
])('drops a product once %s', async (_when, edit) => {
  await edit();
  expect(await found()).toBeUndefined();
});

it.each([
  ['stopped = true', 'stopped = false'],
  ['seats_total = 0', 'seats_total = 1'],
])('offers a departure with %s again after %s', async (close, open) => {
  await update('departure', trip.departure, close);
  expect(await found()).toBeUndefined();
  await update('departure', trip.departure, open);
  expect(await total()).toBe(PRICE);
});

it('follows a stopped night, and a table that is truncated', async () => {
  await shop.make.save(StoppedNight, {
    accommodationId: trip.accommodation!.id,
    date: trip.departure.date,
  });
  expect(await found()).toBeUndefined();
  await sql('truncate stopped_night');
  expect(await total()).toBe(PRICE);
});

it('follows a restored backup, also when other edits come before the next search', async () => {
  const restore = await shop.backUp();
  await setPrice(100);
  expect(await total()).toBe(100);
  await restore();
  await shop.make.trip();
  expect(await total()).toBe(PRICE);
});

it('keeps no copy that it read while a restore had yet to add the triggers', async () => {
  const [{ definition }] = await sql(
    `select pg_get_triggerdef(oid) as definition from pg_trigger
     where tgname = 'note_catalog_change' and tgrelid = 'departure'::regclass`,
  );
  await setPrice(100);
  await sql('drop trigger note_catalog_change on departure');
  expect(await total()).toBe(100);
  await setPrice(200);
  await sql(definition as string);
  expect(await total()).toBe(200);
});

it('reads everything again when told of edits that fired no trigger', async () => {
  await shop.app.db.transaction(async () => {
    await sql('set local session_replication_role = replica');
    await setPrice(100);
  });
  expect(await total()).toBe(PRICE);
  await sql('select note_whole_catalog()');
  expect(await total()).toBe(100);
});

it('closes a date at midnight, and opens it again if the clock is set back', async () => {
  shop.app.clock.advance(30 * DAY_MS);
  expect(await found()).toBeUndefined();
  await setPrice(100);
  expect(await found()).toBeUndefined();
  shop.app.clock.reset();
  expect(await total()).toBe(100);
});

it('shows each of several editors their own edit at once', async () => {
  await atOnce(5, async () => {
    const own = await shop.make.trip();
    for (let yen = 1; yen <= 8; yen++) {
      await setPrice(yen, own);
      expect(await total({ productId: own.product.id })).toBe(yen);
    }
  });
});

it('starts no edition for a sale', async () => {
  const edition = () => sql(`select ${EDITION}`);
  const before = await edition();
  const member = await shop.app.signIn();
  await member.http
    .post('/bookings')
    .send({ departureId: trip.departure.id, adults: 2, children: 0 })
    .expect(201);
  expect(await found()).toMatchObject({ seatsLeft: 3 });
  expect(await edition()).toEqual(before);
});

it('reads again only the products that an edit touches', async () => {
  const other = await shop.make.trip();
  const firstDate = shop.make.inDays(1);
  const before = await readCopy(shop.app.db, firstDate);
  await update('leg', trip.outboundLeg, `departure_time = '08:00'`);
  const after = await readCopy(shop.app.db, firstDate, before);
  expect(after.products.has(other.product.id)).toBe(true);
  expect(
    [...after.products.keys()].filter(
      (id) => after.products.get(id) !== before.products.get(id),
    ),
  ).toEqual([trip.product.id]);
});

it('keeps a train’s times once for a whole season of stopped dates', async () => {
  const agent = await shop.app.signIn('agent');
  const legId = trip.outboundLeg!.id;
  const [dateFrom, dateTo] = [shop.make.inDays(1), shop.make.inDays(90)];
  await agent.http
    .post('/staff/stop-sales')
    .send({
      legId,
      dateFrom,
      dateTo,
      weekdays: [0, 1, 2, 3, 4, 5, 6],
      stopped: true,
    })
    .expect(200);
  const { runs } = (await readCopy(shop.app.db, dateFrom)).legs.get(legId)!;
  expect(runs!.size).toBe(90);
  expect(new Set(runs!.values()).size).toBe(1);
  expect(await found()).toBeUndefined();
});

it('holds a train only once a product on sale offers it', async () => {
  const { id } = await shop.make.leg({ departureTime: '06:00' });
  const { legs } = await readCopy(shop.app.db, shop.make.inDays(1));
  expect(legs.has(id)).toBe(false);
  expect(await found({ timeOfDay: ['early'] })).toBeUndefined();
  await shop.make.offerLeg(trip.product, id, 'outbound');
  expect(await found({ timeOfDay: ['early'] })).toMatchObject({
    options: { outboundLegId: id },
  });
});
