import type {
  PassMatchDto,
  TicketQueueEntryDto,
} from '@travel-booking/contract';
import {
  boardingPassText,
  passLegOf,
  walletPass,
} from '../../../test/support/barcode-files';
import type { TestApp, TestPerson } from '../../../test/support/test-app';
import {
  withTicketDesk,
  type TicketFixtures,
} from '../../../test/support/ticket-fixtures';
import { COUNTED_LEGS } from './ticket-queue';

let app: TestApp;
let agent: TestPerson;
let desk: TicketFixtures;

withTicketDesk(
  '2027-12-20T03:00:00Z',
  (ready) => ({ app, agent, desk } = ready),
);

const tripOn = (date: string, ...names: string[]) =>
  desk.bookedTrip(
    { departure: { date } },
    {
      adults: names.length,
      travellers: names.map((nameLatin) => ({
        nameLatin,
        birthDate: '1988-04-23',
      })),
    },
  );

/** Read two at a time, to go through the paging. */
async function queue() {
  const entries: TicketQueueEntryDto[] = [];
  let cursor: string | undefined;
  do {
    const { body } = await agent.http
      .get('/staff/ticket-desk/queue')
      .query({ limit: 2, cursor })
      .expect(200);
    entries.push(...body.items);
    cursor = body.nextCursor ?? undefined;
  } while (cursor);
  const waiting = entries.map(({ waiting }) =>
    waiting.map((each) => [each.nameLatin, ...each.barcodeWithheld].join(':')),
  );
  await agent.http
    .get('/staff/ticket-desk/count')
    .expect(200, { count: waiting.flat().length });
  return waiting;
}

it('queues who needs a ticket, soonest first, and takes a withheld or withdrawn one back', async () => {
  const later = await tripOn('2028-02-10', 'ITO KEN');
  const { trip, legs, member } = await tripOn(
    '2028-02-01',
    'ABE MAI',
    'ABE REN',
  );
  const both = ['ABE MAI', 'ABE REN'];
  expect(await queue()).toEqual([both, both, ['ITO KEN'], ['ITO KEN']]);

  await later.member.http.post(`/bookings/${later.trip.id}/cancel`).expect(200);
  const barcodeId = (
    await desk.paste(boardingPassText('ABE/MAI', passLegOf(legs[0])))
  ).id;
  const { body } = await desk.issue(trip, { barcodeId }).expect(201);
  expect(await queue()).toEqual([['ABE REN'], both]);
  const own = walletPass(boardingPassText('ABE/REN', passLegOf(legs[0])));
  await member.http
    .post(`/bookings/${trip.id}/passes`)
    .attach('file', own, 'pass')
    .expect(201);
  expect(await queue()).toEqual([both]);

  await desk.issue(trip, { barcodeId, seat: '30C', version: 1 }).expect(201);
  expect(await queue()).toEqual([['ABE MAI:seat'], both]);
  await agent.http
    .post(`/staff/tickets/${body.items[0].id}/withdraw`)
    .send({ version: 2 })
    .expect(204);
  expect(await queue()).toEqual([['ABE MAI'], both]);
});

it("finds each pass's booking by name, flight and date, over the new year", async () => {
  const mori = await tripOn(
    '2028-01-05',
    'MORI AOI',
    'MÜLLER JÜRGEN',
    'KATO JUN',
  );
  const kato = await tripOn('2028-01-05', 'KATO JUN');
  await tripOn('2028-01-06', 'MORI AOI', 'UEDA RIN');
  const leg = passLegOf(mori.legs[0]);
  const names = [
    'MORI/AOIMS',
    'MUELLER/JUERGEN',
    'KATO/JUN',
    'UEDA/RIN',
    'MORII/AOI',
    'NOBODY/HERE',
  ];
  const text = names.map((name) => boardingPassText(name, leg)).join('\n');
  const { body: read } = await agent.http
    .post('/staff/barcodes')
    .send({ text })
    .expect(201);
  await desk.issue(mori.trip, { barcodeId: read.items[0].id }).expect(201);

  const { body } = await agent.http
    .post('/staff/ticket-desk/matches')
    .send({ barcodes: read.items.map(({ id }: { id: string }) => ({ id })) })
    .expect(200);

  const found = (body.items as PassMatchDto[]).map(
    ({ candidates }) => candidates,
  );
  expect(found).toMatchObject([
    [
      {
        bookingId: mori.trip.id,
        itineraryItemId: mori.legs[0].id,
        differences: [],
        isIssued: true,
      },
    ],
    [
      {
        travellerName: 'MÜLLER JÜRGEN',
        differences: [],
        isIssued: false,
        ticket: null,
      },
    ],
    [{ differences: [] }, { differences: [] }],
    [{ travellerName: 'UEDA RIN', differences: ['date'] }],
    [
      {
        bookingId: mori.trip.id,
        travellerName: 'MORI AOI',
        differences: ['name'],
      },
    ],
    [],
  ]);
  expect(found[2].map(({ bookingId }) => bookingId).sort()).toEqual(
    [mori.trip.id, kato.trip.id].sort(),
  );
});

it('issues an infant a ticket with no seat, and queues one only for a flight', async () => {
  const travellers = [
    { nameLatin: 'ONO MAI', birthDate: '1988-04-23' },
    { nameLatin: 'ONO RIN', birthDate: '2027-06-01' },
  ];
  const withBaby = (type: 'stay_flight' | 'stay_rail', date: string) =>
    desk.bookedTrip(
      {
        departure: { date },
        product: { type, infantAgeLimit: 2, infantsPerAdult: 1 },
      },
      { adults: 1, infants: 1, travellers },
    );
  await withBaby('stay_rail', '2028-06-01');
  const { trip, legs } = await withBaby('stay_flight', '2028-06-10');
  const { id } = await desk.paste(
    boardingPassText('ONO/RININF', passLegOf(legs[0])).replace('023A', 'INF '),
  );
  await desk
    .issue(trip, { travellerId: trip.travellers[1].id, barcodeId: id })
    .expect(201);

  expect((await desk.readTrip(trip.id)).tickets).toMatchObject([
    { seat: null, barcode: { id } },
  ]);
  expect((await queue()).slice(-4)).toEqual([
    ['ONO MAI'],
    ['ONO MAI'],
    ['ONO MAI'],
    ['ONO MAI', 'ONO RIN'],
  ]);
});

it('counts among the soonest legs only, and still lists the rest', async () => {
  const { trip, legs } = await tripOn('2027-12-25', 'ABE MAI');
  await app.db.query('delete from traveller where booking_id = $1', [trip.id]);
  await app.db.query(
    `insert into itinerary_item
     select (jsonb_populate_record(item, jsonb_build_object('id', gen_random_uuid(), 'position', 100 + n))).*
     from itinerary_item item, generate_series(1, ${COUNTED_LEGS}) n where id = $1`,
    [legs[0].id],
  );

  await agent.http.get('/staff/ticket-desk/count').expect(200, { count: 0 });
  const { body } = await agent.http.get('/staff/ticket-desk/queue').expect(200);
  expect(body.items).not.toEqual([]);
});
