import { Controller, Get, RequestMethod } from '@nestjs/common';
import { METHOD_METADATA, PATH_METADATA } from '@nestjs/common/constants';
import { MetadataScanner, ModulesContainer, Reflector } from '@nestjs/core';
import { ExecutionContextHost } from '@nestjs/core/helpers/execution-context-host';
import { randomUUID } from 'node:crypto';
import { posix } from 'node:path';
import { AccessGuard } from '../src/auth/access.guard';
import { ACCESS_LEVEL } from '../src/common/access';
import { bookingFixtures } from './support/booking-fixtures';
import { catalogFixtures } from './support/catalog-fixtures';
import {
  startTestApp,
  type TestApp,
  type TestPerson,
} from './support/test-app';

type Caller = 'guest' | 'owner' | 'other' | 'agent' | 'editor';
const CALLERS: Caller[] = ['guest', 'other', 'editor', 'agent', 'owner'];
const SIGNED_IN = CALLERS.slice(1);

/** Who is let in, written apart from the routes' own declarations. The first match counts. */
const EXPECTED: [RegExp, Caller[]][] = [
  [/^GET \/(health|ready|agency|legal|outbox)$/, CALLERS],
  [
    /^GET \/(products|departures|departure-areas|destinations|destination-offers|articles|pictures)\b/,
    CALLERS,
  ],
  [/^POST \/articles\/:id\/count$/, CALLERS],
  [/^GET \/(price-calendar|transport-comparison|search-suggestions)$/, CALLERS],
  [
    /^(GET \/auth\/authorize|POST \/auth\/(session|authorize|sign-in|code|password)|POST \/payments\/webhook)$/,
    CALLERS,
  ],
  [/^(GET|POST) \/sandbox\/checkout/, CALLERS],
  // The sandbox's API takes the gateway's key, which no person has.
  [/^\w+ \/sandbox\//, []],
  [/^\w+ \/staff\/(articles|coupons)\b/, ['editor']],
  [
    /^(GET \/staff\/destinations|POST \/staff\/pictures)\b/,
    ['agent', 'editor'],
  ],
  [/^\w+ \/staff\//, ['agent']],
  [
    /^(GET \/barcodes\/|GET \/bookings\/:id|POST \/bookings\/:id\/(messages|cancel)|PATCH \/bookings\/:id\/travellers)/,
    ['agent', 'owner'],
  ],
  [/^\w+ \/bookings\/:id\/(requests|changes)/, ['agent', 'owner']],
  [/^\w+ \/bookings\/:id/, ['owner']],
  [/^\w+ \/(me|notices)\b/, SIGNED_IN],
  [
    /^(GET \/(bookings|trips|holds|threads|past-travellers)|POST \/bookings|DELETE \/auth\/session)$/,
    SIGNED_IN,
  ],
];

/** Valid, so that a request reaches the check of whose booking it is. */
const BODIES: Record<string, object> = {
  'POST /bookings/:id/pay': { totalYen: 1 },
  'POST /bookings/:id/changes/:changeId/confirm': { dueYen: 0 },
  'POST /bookings/:id/cancel': { feeYen: 1 },
  'PATCH /bookings/:id/travellers/:travellerId': { nameLatin: 'SATO HANA' },
  'POST /bookings/:id/messages': { body: 'Hello', clientId: 'one' },
  'POST /bookings/:id/messages/read': { seq: 1 },
};

let app: TestApp;
let people: Record<Exclude<Caller, 'guest'>, TestPerson>;
let trip: any;
let barcodeId: string;

beforeAll(async () => {
  app = await startTestApp();
  people = {
    owner: await app.signIn(),
    other: await app.signIn(),
    agent: await app.signIn('agent'),
    editor: await app.signIn('editor'),
  };
  const { departure } = await catalogFixtures(app).trip({
    product: { type: 'stay_flight' },
  });
  const { id } = await bookingFixtures(app).paidBooking(people.owner, {
    departureId: departure.id,
  });
  trip = (await people.owner.http.get(`/bookings/${id}`)).body;
  const read = await people.agent.http
    .post('/staff/barcodes')
    .send({ text: 'KIOSK 1', format: 'QR' });
  barcodeId = read.body.items[0].barcodeImageUrl.split('/').pop();
  const leg = trip.itinerary.find(
    ({ kind }: any) => kind === 'flight' || kind === 'rail',
  );
  const ticket = {
    itineraryItemId: leg.id,
    travellerId: trip.travellers[0].id,
    ticketNumber: '1312345678901',
    barcodeId,
  };
  await people.agent.http
    .post('/staff/tickets')
    .send({ bookingId: id, tickets: [ticket] })
    .expect(201);
});
afterAll(() => app.close());

function allRoutes() {
  const controllers = [...app.get(ModulesContainer).values()].flatMap(
    (module) => [...module.controllers.values()],
  );
  return controllers.flatMap(({ metatype: controller }: any) =>
    new MetadataScanner()
      .getAllMethodNames(controller.prototype)
      .map((name) => controller.prototype[name])
      .filter((handler) => Reflect.hasMetadata(METHOD_METADATA, handler))
      .map((handler) => {
        const method =
          RequestMethod[Reflect.getMetadata(METHOD_METADATA, handler)];
        const path = posix.resolve(
          '/',
          `./${Reflect.getMetadata(PATH_METADATA, controller)}`,
          `./${Reflect.getMetadata(PATH_METADATA, handler)}`,
        );
        return {
          name: `${method} ${path}`,
          method,
          path,
          level: new Reflector().getAllAndOverride(ACCESS_LEVEL, [
            handler,
            controller,
          ]),
        };
      }),
  );
}

test('every route declares who may call it', () => {
  expect(allRoutes().length).toBeGreaterThan(100);
  expect(allRoutes().filter(({ level }) => !level)).toEqual([]);
});

test('a route that declares nothing is refused', () => {
  @Controller()
  class Forgetful {
    @Get() secrets() {}
  }
  const guard = new AccessGuard(new Reflector(), undefined!, undefined!);
  expect(() =>
    guard.canActivate(
      new ExecutionContextHost([], Forgetful, Forgetful.prototype.secrets),
    ),
  ).toThrow('Access refused');
});

test('every route admits exactly the right callers: guest, owner, other member, agent, editor', async () => {
  const expected: Record<string, unknown> = {};
  const admitted: Record<string, Caller[]> = {};
  const faults: string[] = [];
  for (const { name, method, path } of allRoutes()) {
    const address = path
      .replace(
        '/bookings/:id',
        `/bookings/${path.startsWith('/staff') ? randomUUID() : trip.id}`,
      )
      .replace('/barcodes/:id', `/barcodes/${barcodeId}`)
      .replace(':travellerId', trip.travellers[0].id)
      .replace(/:\w+/g, randomUUID());
    const allowed = EXPECTED.find(([pattern]) => pattern.test(name))?.[1];
    expected[name] = allowed
      ? CALLERS.filter((caller) => allowed.includes(caller))
      : 'a row in EXPECTED';
    admitted[name] = [];
    for (const caller of CALLERS) {
      // A fresh session each time, since one route signs out.
      const http =
        caller === 'guest'
          ? app.guest
          : (
              await app.signIn(people[caller].role, {
                email: people[caller].email,
              })
            ).http;
      const { status } = await http[method.toLowerCase() as 'get'](
        address,
      ).send(BODIES[name]);
      if (status !== 401 && status !== 403) admitted[name].push(caller);
      if (status >= 500) faults.push(`${name} as ${caller}: ${status}`);
    }
  }
  expect(admitted).toEqual(expected);
  expect(faults).toEqual([]);
});

test("no list shows one member's booking to another, or to an editor", async () => {
  const lists = [
    '/bookings',
    '/trips',
    '/threads',
    '/notices',
    '/past-travellers',
  ];
  const reveals = async ({ http }: TestPerson, list: string) =>
    new RegExp(`${trip.id}|SATO HANA`).test(
      (await http.get(list).expect(200)).text,
    );
  await people.owner.http
    .post(`/bookings/${trip.id}/messages`)
    .send({ body: 'Hi', clientId: 'two' });
  for (const list of lists) {
    expect([
      list,
      await reveals(people.other, list),
      await reveals(people.editor, list),
    ]).toEqual([list, false, false]);
  }
  expect(await reveals(people.owner, '/trips')).toBe(true);
});

test('a staff write is recorded with who, when and its outcome', async () => {
  const { id, http } = await app.signIn('editor');
  const path = `/staff/coupons/${randomUUID()}`;
  await http.delete(path).expect(404);
  await http.get('/staff/coupons').expect(200);
  expect(
    await app.db.query(
      'select request, status, requested_at from staff_action where user_id = $1',
      [id],
    ),
  ).toEqual([
    { request: `DELETE ${path}`, status: 404, requested_at: expect.anything() },
  ]);
});
