import { bookingFixtures } from '../../test/support/booking-fixtures';
import { catalogFixtures } from '../../test/support/catalog-fixtures';
import {
  startTestApp,
  type TestApp,
  type TestPerson,
} from '../../test/support/test-app';
import { Database } from '../database/database';
import { MANY_MATCHES } from './booking-search';

let app: TestApp;
let agent: TestPerson;
let wanted: any;

const search = async (query: object) =>
  (await agent.http.get('/staff/bookings').query(query).expect(200)).body;
const numbersFor = async (q: string) =>
  (await search({ q })).items.map(({ number }: any) => number);

beforeAll(async () => {
  app = await startTestApp();
  agent = await app.signIn('agent');
  const member = await app.signIn('member');
  await member.http
    .patch('/me')
    .send({
      nameLatin: 'Satō Anne-Marie',
      nameLocal: '佐藤　花',
      phone: '080 5555 0101',
    })
    .expect(200);
  const { storeBooking } = bookingFixtures(app);
  const { departure } = await catalogFixtures(app).trip({
    product: { title: 'Snow lanterns', titleJa: '雪灯籠の旅' },
  });
  wanted = await storeBooking(agent, member.email, {
    departureId: departure.id,
    travellers: [{ nameLatin: "O'NEIL LI", birthDate: '1990-04-01' }],
    contact: { email: 'front-desk@inn.example', phone: '090-2468-1357' },
  });
  await storeBooking(agent, 'other@example.org', {
    travellers: [{ nameLatin: 'KELLY ALICE', birthDate: '1990-04-01' }],
  });
});
afterAll(() => app.close());

it.each([
  '佐藤花',
  '佐藤 花',
  '花',
  'sato',
  'ＳＡＴＯ',
  'anne-marie satō',
  '0101',
  '08055550101',
  'Front-Desk@inn.example',
  'desk@inn',
  '090-2468-1357',
  '09024681357',
  '1357',
  'oneil',
  'li o’neil',
  'snow lanterns',
  '灯籠',
  'oneil snow',
  'snow lanterns li oneil',
  '佐藤　灯籠',
])('finds the booking by %s', async (q) => {
  expect(await numbersFor(q)).toEqual([wanted.number]);
});

it('finds it by either end of its number', async () => {
  for (const q of [
    wanted.number.slice(0, 5),
    wanted.number.slice(-5).toLowerCase(),
  ])
    expect(await numbersFor(q)).toEqual([wanted.number]);
});

it.each([
  '%',
  '_',
  '---',
  '花子',
  'alice oneil',
  'alice snow',
  '--- 花子',
  'desk@example.org',
])('finds nothing by %s', async (q) => {
  expect(await numbersFor(q)).toEqual([]);
});

it('finds a product by the destination that its row shows', async () => {
  const make = catalogFixtures(app);
  const place = await make.destination({ name: 'Hiroshima', nameJa: '広島' });
  const { product } = await make.trip({
    product: { title: 'A night by the torii', destinationId: place.id },
  });
  for (const q of ['hiroshima', '広島', 'torii']) {
    const { body } = await agent.http
      .get('/staff/products')
      .query({ q })
      .expect(200);
    expect(body.items).toMatchObject([{ id: product.id }]);
  }
});

it('takes a whole address to mean that one alone, if anyone has it', async () => {
  const { storeBooking } = bookingFixtures(app);
  const longer = await storeBooking(agent, 'sasaken@example.net');
  expect(await numbersFor('ken@example.net')).toEqual([longer.number]);
  const own = await storeBooking(agent, 'ken@example.net');
  const asContact = await storeBooking(agent, 'other@example.org', {
    contact: { email: 'ken@example.net', phone: '090-1111-2222' },
  });
  expect((await numbersFor(' Ｋen@example.net ')).sort()).toEqual(
    [own.number, asContact.number].sort(),
  );
});

it('pages through a name too common to sort, newest first and each once', async () => {
  const db = app.get(Database);
  const copies = MANY_MATCHES + 20;
  await db.query(
    `insert into booking select (jsonb_populate_record(booking, jsonb_build_object(
       'id', gen_random_uuid(), 'number', 'Z' || lpad(n::text, 7, '0'), 'created_at', created_at - n * interval '1 minute'))).*
     from booking, generate_series(1, $2::int) n where id = $1`,
    [wanted.id, copies],
  );
  for (const q of ['佐藤花', 'desk@inn', '灯籠', '灯籠 佐藤']) {
    const first = await search({ q, limit: 2 });
    const second = await search({ q, limit: 2, cursor: first.nextCursor });
    expect(
      [...first.items, ...second.items].map(({ number }) => number),
    ).toEqual([wanted.number, 'Z0000001', 'Z0000002', 'Z0000003']);
  }
});

it('finds many matches that lie behind many newer bookings', async () => {
  await app.db.query(
    `insert into booking select (jsonb_populate_record(booking, jsonb_build_object(
       'id', gen_random_uuid(), 'number', 'Y' || lpad(n::text, 7, '0'), 'created_at', created_at + n * interval '1 minute',
       'contact_email', case when n = 1000 then contact_email end))).*
     from booking, generate_series(1, $2::int) n where id = $1`,
    [wanted.id, MANY_MATCHES + 20],
  );
  const { items } = await search({ q: 'desk@inn', limit: 3 });
  expect(items.map(({ number }: any) => number)).toEqual([
    'Y0001000',
    wanted.number,
    'Z0000001',
  ]);
});
