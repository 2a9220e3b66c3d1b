import type { TripDto } from '@travel-booking/contract';
import { boardingPassText, passLegOf } from '../../test/support/barcode-files';
import type { TestApp, TestPerson } from '../../test/support/test-app';
import {
  withTicketDesk,
  type TicketFixtures,
} from '../../test/support/ticket-fixtures';

let app: TestApp;
let agent: TestPerson;
let desk: TicketFixtures;

withTicketDesk(
  '2027-12-20T03:00:00Z',
  (ready) => ({ app, agent, desk } = ready),
);

const tripOf = async (
  nameLatin: string,
  date: string,
  type: 'stay_flight' | 'stay_rail' = 'stay_flight',
) =>
  (
    await desk.bookedTrip(
      { departure: { date }, product: { type } },
      { adults: 1, travellers: [{ nameLatin, birthDate: '1988-04-23' }] },
    )
  ).trip;

const seat = (trip: TripDto, more: object) =>
  desk.issue(trip, { reservationNumber: 'QK7M2P', ...more });

it('questions a seat that someone on another booking has, until the agent confirms or it is free', async () => {
  const abe = await tripOf('ABE MAI', '2028-02-01');
  const ito = await tripOf('ITO KEN', '2028-02-01');
  const { body: issued } = await seat(abe, { seat: '23A' }).expect(201);

  const { body } = await seat(ito, { seat: '023-a' }).expect(409);
  expect(body).toMatchObject({
    code: 'ticket_clash',
    fields: { 'tickets.0.seat': `ticket_clash:${abe.number}` },
  });
  const nextDay = await tripOf('UEDA RIN', '2028-02-02');
  await seat(nextDay, { seat: '23A' }).expect(201);

  await agent.http
    .post(`/staff/tickets/${issued.items[0].id}/withdraw`)
    .send({ version: 1 })
    .expect(204);
  await seat(ito, { seat: '23A' }).expect(201);
  await seat(abe, { seat: '23A' }).expect(409);
  await seat(abe, { seat: '23A', mismatchConfirmed: true }).expect(201);
});

it('questions a ticket number on any flight, but not its owner’s or a cancelled trip’s', async () => {
  const { trip: mori, member } = await desk.bookedTrip(
    { departure: { date: '2028-03-01' } },
    {
      adults: 1,
      travellers: [{ nameLatin: 'MORI AOI', birthDate: '1988-04-23' }],
    },
  );
  const kato = await tripOf('KATO JUN', '2028-03-10');
  await seat(mori, { ticketNumber: '205-1234567890' }).expect(201);
  const ticketNumber = '2051234567890';

  expect((await seat(kato, { ticketNumber }).expect(409)).body.fields).toEqual({
    'tickets.0.ticketNumber': `ticket_clash:${mori.number}`,
  });
  const again = await desk.bookedTrip(
    { departure: { date: '2028-03-20' } },
    {
      adults: 1,
      travellers: [{ nameLatin: 'MORI AOI', birthDate: '1988-04-23' }],
    },
    member,
  );
  await seat(again.trip, { ticketNumber }).expect(201);
  for (const { id } of [mori, again.trip])
    await member.http.post(`/bookings/${id}/cancel`).expect(200);
  await seat(kato, { ticketNumber }).expect(201);
});

it('lets a train’s seat be used in another car, or after its holder has left', async () => {
  const onTrain = (name: string) => tripOf(name, '2028-04-01', 'stay_rail');
  const [first, second, third] = [
    await onTrain('ONO MAI'),
    await onTrain('ODA REN'),
    await onTrain('OKA YUI'),
  ];
  await seat(first, { car: '7', seat: '14E' }).expect(201);
  await seat(second, { car: '8', seat: '14E' }).expect(201);
  await seat(third, { car: '7', seat: '14E' }).expect(409);

  await app.db.query(
    `update itinerary_item set starts_at = ends_at, ends_at = ends_at + interval '1 hour' where id = $1`,
    [third.itinerary[0].id],
  );
  await seat(third, { car: '7', seat: '14E' }).expect(201);
});

it('tells the desk before it issues a pass for a seat that was given out earlier', async () => {
  const earlier = await tripOf('ENDO MAI', '2028-05-01');
  const later = await tripOf('GOTO KEN', '2028-05-01');
  await seat(earlier, { seat: '23A' }).expect(201);
  const { id } = await desk.paste(
    boardingPassText('GOTO/KEN', passLegOf(later.itinerary[0])),
  );

  const { body } = await agent.http
    .post('/staff/ticket-desk/matches')
    .send({ barcodes: [{ id }] })
    .expect(200);

  expect(body.items[0].candidates).toMatchObject([
    {
      bookingId: later.id,
      otherHolders: [{ clash: 'seat', bookingNumber: earlier.number }],
    },
  ]);
});
