import type {
  DraftStatementDto,
  StatementContentDto,
} from '@travel-booking/contract';
import { submitCheckout } from '../../../test/support/booking-fixtures';
import { startShop, type Shop } from '../../../test/support/shop';
import type { TestPerson } from '../../../test/support/test-app';

type Ref = { id: string };

let shop: Shop;
let agent: TestPerson;
let member: TestPerson;

beforeAll(async () => {
  shop = await startShop();
  agent = await shop.app.signIn('agent');
});
beforeEach(async () => (member = await shop.app.signIn()));
afterAll(() => shop.close());

const draftOf = async ({ id }: Ref): Promise<DraftStatementDto> =>
  (await member.http.get(`/bookings/${id}/draft-statement`).expect(200)).body;
const issued = async ({ id }: Ref) =>
  (await member.http.get(`/bookings/${id}/statements`).expect(200)).body.items;
const pay = (
  { id, totalYen }: Ref & { totalYen: number },
  statementVersion: string,
) =>
  member.http.post(`/bookings/${id}/pay`).send({ totalYen, statementVersion });
const words = ({ text }: StatementContentDto, locale: 'en' | 'ja') =>
  text[locale]
    .map(({ heading, lines }) => `${heading}: ${lines.join(' | ')}`)
    .join('\n');

async function settle({ id }: Ref, checkoutUrl: string) {
  await submitCheckout(checkoutUrl, 'paid');
  await member.http.post(`/bookings/${id}/check-payment`).expect(200);
}

/** An inn with dinner, and a train at the same price that arrives too late for it. */
async function ryokan() {
  const sale = await shop.make.trip({
    product: {
      minimumParty: 8,
      escort: 'escorted',
      priceIncludes: 'Temple fees',
      priceExcludes: 'Lunches',
      priceExcludesJa: '昼食代',
    },
    accommodation: { paidOnSpot: 'Bath tax ¥150' },
    roomPlan: { meals: 'half_board' },
  });
  const late = await shop.make.extraLeg(sale, 'outbound', {
    leg: { departureTime: '16:24', arrivalTime: '18:56' },
    offer: { extraPerAdult: 0, extraPerChild: 0 },
  });
  return {
    sale,
    order: { departureId: sale.departure.id, adults: 2 },
    options: { outboundLegId: late.id },
  };
}

test('states the trip as it was held, and keeps the version that was agreed', async () => {
  const { sale, order } = await ryokan();
  const held = await shop.book.holdBooking(member, order);
  await shop.app.db.query(
    `update product set price_includes = 'Nothing', minimum_party = 20 where id = $1`,
    [sale.product.id],
  );
  const draft = await draftOf(held);
  for (const line of [
    /Travel agency: Tabiji Travel plans and runs .*第0000号.*manager: 旅路 太郎/,
    /Trip and dates: .*Destination: Kyoto.*2 adults/,
    /Transport: .*Nozomi 21/,
    /Accommodation: Kamogawa Inn .*2 nights.*Standard twin, 1 room/,
    /Meals: .*breakfast × 2, dinner × 2/,
    /Price and payment: Total: ¥97,200 \| 2 adults × ¥48,600/,
    /includes: .*Temple fees/,
    /leaves out: Lunches .*Bath tax ¥150/,
    /Minimum party: 8 travellers/,
    /Escort.*: An escort goes with you/,
    /Cancelling.*no fee.*20% \(¥19,440\)/,
  ])
    expect(words(draft, 'en')).toMatch(line);
  expect(words(draft, 'ja')).toMatch(
    /募集型企画旅行[^]*含まれないもの: 昼食代/,
  );
  expect(JSON.stringify(draft)).not.toMatch(/SATO|undefined|null/);
  expect(draft.missed).toEqual([]);

  await pay(held, draft.version).expect(200);
  const { body } = await pay(held, draft.version).expect(200);
  expect(await issued(held)).toEqual([]);
  await settle(held, body.checkoutUrl);
  const now = shop.app.clock.now().getTime();
  const [statement, ...others] = await issued(held);
  expect(others).toEqual([]);
  expect(statement).toMatchObject({
    number: 1,
    version: draft.version,
    text: draft.text,
  });
  expect(Math.abs(now - Date.parse(statement.agreedAt))).toBeLessThan(60_000);
  expect((await shop.read(member, held)).statement).toEqual(statement);
});

test('prices a room of children without an adult’s share', async () => {
  const { order } = await ryokan();
  const held = await shop.book.holdBooking(member, {
    ...order,
    children: 2,
    rooms: [
      { adults: 2, children: 0, infants: 0 },
      { adults: 0, children: 2, infants: 0 },
    ],
  });
  expect(words(await draftOf(held), 'en')).toMatch(
    /Room 2: 2 children × ¥[\d,]+ \|/,
  );
});

test('refuses a version that has changed at the same price, and warns of the lost dinner', async () => {
  const { order, options } = await ryokan();
  const held = await shop.book.holdBooking(member, order);
  const shown = await draftOf(held);
  await member.http.patch(`/bookings/${held.id}`).send({ options }).expect(200);

  const { body } = await pay(held, shown.version).expect(409);
  expect(body.code).toBe('terms_changed');
  expect(shop.charges(held)).toEqual([]);
  const anew = await draftOf(held);
  expect(anew.missed).toMatchObject([
    { kind: 'dinner', date: held.departureDate },
  ]);
  expect(words(anew, 'en')).toMatch(/chosen times leave out: .*Dinner/);
  await pay(held, anew.version).expect(200);
});

test('records no consent to a version that was never shown', async () => {
  const { order, options } = await ryokan();
  const held = await shop.book.holdBooking(member, order);
  await pay(held, (await draftOf(held)).version).expect(200);
  await member.http.patch(`/bookings/${held.id}`).send({ options }).expect(200);
  await settle(held, await shop.book.openCheckout(member, held));
  expect(await issued(held)).toMatchObject([{ number: 1, agreedAt: null }]);
});

test('a change says what it loses and gives a new version, and the old one stays', async () => {
  const { order, options } = await ryokan();
  const booking = await shop.book.paidBooking(member, order);
  const [first] = await issued(booking);
  const path = `/bookings/${booking.id}/changes`;
  const { body: quote } = await member.http
    .post(path)
    .send({ options })
    .expect(201);
  const draft = await draftOf(booking);
  expect(draft.missed).toMatchObject([{ kind: 'dinner' }]);
  const confirm = (statementVersion: string) =>
    member.http
      .post(`${path}/${quote.id}/confirm`)
      .send({ dueYen: quote.dueYen, statementVersion });
  await confirm(first.version).expect(409, /terms_changed/);
  await confirm(draft.version).expect(200);
  await confirm(draft.version).expect(200);
  expect(await issued(booking)).toEqual([
    first,
    expect.objectContaining({
      number: 2,
      text: draft.text,
      agreedAt: expect.any(String),
    }),
  ]);
});

test('a store sale gets one, worded for what was sold', async () => {
  const { departure } = await shop.make.trip({ product: { type: 'flight' } });
  const booking = await shop.book.storeBooking(agent, member.email, {
    departureId: departure.id,
  });
  const [statement] = await issued(booking);
  expect(statement.agreedAt).toBeNull();
  const text = words(statement, 'ja');
  expect(text).toMatch(/手配旅行[^]*店舗で全額[^]*旅券/);
  expect(text).not.toMatch(/最少催行人員|特別補償/);
});

test('a booking of the first release has none until it changes, and then claims nothing unknown', async () => {
  const { order, options } = await ryokan();
  const booking = await shop.book.paidBooking(member, order);
  await shop.app.db.query(
    `with gone as (delete from statement where booking_id = $1) update booking set conditions = null where id = $1`,
    [booking.id],
  );
  expect(await issued(booking)).toEqual([]);
  const path = `/bookings/${booking.id}/changes`;
  const { body: quote } = await agent.http.post(path).send({ options });
  await agent.http
    .post(`${path}/${quote.id}/confirm`)
    .send({ dueYen: quote.dueYen })
    .expect(200);
  const [statement] = await issued(booking);
  expect(words(statement, 'en')).toContain('18:56');
  expect(words(statement, 'en')).not.toMatch(/Minimum party|escort goes/);
});
