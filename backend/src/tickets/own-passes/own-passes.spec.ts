import { HOUR_MS, toItineraryInput } from '@travel-booking/contract';
import {
  boardingPassText,
  drawCode,
  passLegOf,
  walletPass,
  zipOf,
} from '../../../test/support/barcode-files';
import type { TestApp, TestPerson } from '../../../test/support/test-app';
import {
  withTicketDesk,
  type TicketFixtures,
} from '../../../test/support/ticket-fixtures';

let app: TestApp;
let agent: TestPerson;
let desk: TicketFixtures;

withTicketDesk(undefined, (ready) => ({ app, agent, desk } = ready));

async function flying() {
  const booked = await desk.bookedTrip({}, { adults: 2 });
  const { trip, legs, member } = booked;
  return {
    ...booked,
    passOf: (name: string, change = {}) =>
      walletPass(boardingPassText(name, { ...passLegOf(legs[0]), ...change })),
    add: (file: Buffer, place = {}) =>
      member.http
        .post(`/bookings/${trip.id}/passes`)
        .field(place)
        .attach('file', file, 'pass'),
    tickets: async () => (await desk.readTrip(trip.id)).tickets,
  };
}

it("stands beside the agency's ticket, is replaced by a newer one, and can be removed", async () => {
  const { trip, legs, member, passOf, add, tickets } = await flying();
  const travellerId = trip.travellers[1].id;
  const barcodeId = (await desk.paste('KIOSK')).id;
  await desk
    .issue(trip, {
      travellerId,
      barcodeId,
      ticketNumber: '2051234567890',
      seat: '40C',
    })
    .expect(201);
  const [issued] = await tickets();

  const first = (await add(passOf('SATO/TAROMR')).expect(201)).body.items[0];
  const { body } = await add(passOf('SATO/TAROMR', { seat: '9A' })).expect(201);

  expect(await tickets()).toEqual([issued, body.items[0]]);
  expect(body.items).toMatchObject([
    {
      addedByMember: true,
      travellerId,
      itineraryItemId: legs[0].id,
      seat: '9A',
      gate: '58A',
      ticketNumber: '2051234567890',
    },
  ]);
  await member.http.get(body.items[0].barcodeImageUrl).expect(200);
  await member.http.get(first.barcodeImageUrl).expect(404);

  const remove = (id: string) =>
    member.http.delete(`/bookings/${trip.id}/passes/${id}`);
  await remove(issued.id).expect(409);
  await remove(first.id).expect(204);
  await remove(first.id).expect(204);
  expect(await tickets()).toEqual([issued]);
  await agent.http.get(body.items[0].barcodeImageUrl).expect(404);
});

it('says what differs, and takes from a file only the passes that fit', async () => {
  const { passOf, add, tickets } = await flying();
  const { body } = await add(passOf('SATOH/HANA', { flight: 'JL 9' })).expect(
    409,
  );
  expect(body.fields).toEqual({
    file: 'pass_mismatch:name,flight',
    name: 'on_pass:SATOH/HANA',
    flight: 'on_pass:JL 9 HND→ITM',
  });
  expect(await tickets()).toEqual([]);

  const bundle = zipOf({
    'a.pkpass': passOf('SATO/HANA'),
    'b.pkpass': passOf('ITO/KEN'),
  });
  expect((await add(bundle).expect(201)).body).toMatchObject({
    items: [{ travellerName: 'SATO HANA' }],
    unused: [{ name: 'ITO/KEN', differences: ['name'] }],
  });
});

it('asks whose a code is that names nobody', async () => {
  const { trip, legs, add } = await flying();
  const code = await drawCode('QR', 'KIOSK 77');
  expect((await add(code).expect(422)).body.code).toBe('pass_unnamed');
  const place = {
    itineraryItemId: legs[1].id,
    travellerId: trip.travellers[1].id,
  };
  await add(code, { ...place, travellerId: trip.id }).expect(400);
  expect((await add(code, place).expect(201)).body.items).toMatchObject([
    place,
  ]);
});

it('is withheld when its flight changes, and goes with it', async () => {
  const { trip, passOf, add, tickets } = await flying();
  await add(passOf('SATO/HANA')).expect(201);
  const {
    items: [flight, ...rest],
    contacts,
  } = toItineraryInput({ items: trip.itinerary, contacts: [] });
  const save = (version: number, items: object[]) =>
    agent.http
      .put(`/staff/itineraries/${trip.id}`)
      .send({ version, items, contacts })
      .expect(200);

  await save(1, [{ ...flight, serviceNumber: 'NH 999' }, ...rest]);
  expect(await tickets()).toMatchObject([
    { barcode: null, barcodeWithheld: ['flight'] },
  ]);
  await save(2, rest);
  expect(await tickets()).toEqual([]);
});

it('is refused on a trip with no flight or a cancelled one, and past 20 files an hour', async () => {
  const byRail = await desk.bookedTrip({ product: { type: 'stay_rail' } });
  await byRail.member.http
    .post(`/bookings/${byRail.trip.id}/passes`)
    .attach('file', walletPass('A'), 'pass')
    .expect(409);

  const { trip, member, passOf, add } = await flying();
  for (let count = 0; count < 20; count++)
    await add(zipOf({ a: 'a' })).expect(415);
  await add(passOf('SATO/HANA')).expect(429);
  app.clock.advance(HOUR_MS);
  await add(passOf('SATO/HANA')).expect(201);
  await member.http.post(`/bookings/${trip.id}/cancel`).expect(200);
  await add(passOf('SATO/HANA')).expect(409);
});
