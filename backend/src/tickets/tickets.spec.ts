import {
  placePass,
  type ReadBarcodeDto,
  type TripDto,
} from '@travel-booking/contract';
import {
  boardingPassText,
  drawCode,
  passLegOf,
  pdfOf,
} from '../../test/support/barcode-files';
import type { TestApp, TestPerson } from '../../test/support/test-app';
import {
  withTicketDesk,
  type TicketFixtures,
} from '../../test/support/ticket-fixtures';
import { TicketsService } from './tickets.service';

let app: TestApp;
let agent: TestPerson;
let desk: TicketFixtures;

withTicketDesk(
  '2027-12-30T03:00:00Z',
  (ready) => ({ app, agent, desk } = ready),
);

/** Places passes by the rule that the agent's screen uses. */
const placed = (trip: TripDto, barcodes: ReadBarcodeDto[]) =>
  barcodes.flatMap(({ id, boardingPass }) =>
    placePass(boardingPass!, trip.travellers, trip.itinerary).map(
      ({ travellerId, itineraryItemId }) => ({
        barcodeId: id,
        travellerId: travellerId!,
        itineraryItemId: itineraryItemId!,
      }),
    ),
  );

async function ticketedTrip() {
  const booked = await desk.bookedTrip();
  const barcode = await desk.paste(
    boardingPassText('SATO/HANAMS', passLegOf(booked.legs[0])),
  );
  const { body } = await desk
    .issue(booked.trip, { barcodeId: barcode.id })
    .expect(201);
  return { ...booked, barcode, ticket: body.items[0] };
}

describe('issuing from boarding passes', () => {
  it('turns a PDF with four passes into four tickets, matched by name, with one notice and one e-mail', async () => {
    const { trip, legs, member } = await desk.bookedTrip({}, { adults: 4 });
    const seats = {
      'SATO/RENMSTR': '23D',
      'SATO/HANAMS': '23A',
      'SATO/YUIMISS': '23C',
      'SATO/TAROMR': '23B',
    };
    const codes = await Promise.all(
      Object.entries(seats).map(([name, seat]) =>
        drawCode(
          'PDF417',
          boardingPassText(name, { ...passLegOf(legs[0]), seat }),
        ),
      ),
    );
    const mailsBefore = (await app.mailTo(member.email)).length;

    await desk
      .issue(
        trip,
        ...placed(
          trip,
          await desk.read(await pdfOf([codes.slice(0, 2), codes.slice(2)])),
        ),
      )
      .expect(201);

    const { body } = await member.http.get(`/bookings/${trip.id}`);
    expect(body.tickets).toMatchObject(
      ['HANA', 'TARO', 'YUI', 'REN'].map((name, index) => ({
        travellerName: `SATO ${name}`,
        seat: `23${'ABCD'[index]}`,
        itineraryItemId: legs[0].id,
        airlineCode: 'NH',
        reservationNumber: 'QK7M2P',
        barcode: { format: 'PDF417', isSample: false },
      })),
    );
    expect(await desk.noticesTo(member, 'ticket_issued')).toHaveLength(1);
    const mails = await app.mailTo(member.email);
    expect(mails).toHaveLength(mailsBefore + 1);
    expect(mails[0].text).toMatch(/Open the app .* to save them/);
  });

  it('attaches a pass with two legs to both, each with its own seat', async () => {
    const { trip, legs } = await desk.bookedTrip();
    const barcode = await desk.paste(
      boardingPassText(
        'SATO/HANA',
        { ...passLegOf(legs[0]), seat: '5A' },
        { ...passLegOf(legs[1]), seat: '31K' },
      ),
    );
    const { body } = await desk
      .issue(trip, ...placed(trip, [barcode]))
      .expect(201);
    expect(body.items).toMatchObject([
      { itineraryItemId: legs[0].id, seat: '5A', barcode: { id: barcode.id } },
      { itineraryItemId: legs[1].id, seat: '31K', barcode: { id: barcode.id } },
    ]);

    await agent.http
      .post(`/staff/tickets/${body.items[0].id}/withdraw`)
      .send({ version: 1 })
      .expect(204);
    await agent.http.get(barcode.barcodeImageUrl).expect(200);
  });

  it.each([
    ['day 001, issued on 30 December', '2028-01-01', 1, 201],
    ['day 060 in a leap year', '2028-02-29', 60, 201],
    ['day 060 for 1 March of a leap year', '2028-03-01', 60, 409],
    ['day 366', '2028-12-31', 366, 201],
  ])(
    'takes the year from the itinerary: %s',
    async (_what, date, dayOfYear, status) => {
      // 07:00 in Japan is the day before in UTC.
      const { trip, legs } = await desk.bookedTrip({
        departure: { date },
        outboundLeg: { departureTime: '07:00' },
      });
      const barcode = await desk.paste(
        boardingPassText('SATO/HANA', { ...passLegOf(legs[0]), dayOfYear }),
      );
      await desk.issue(trip, { barcodeId: barcode.id }).expect(status);
    },
  );

  it.each([
    ['name', 'SATOH/HANA', {}],
    ['flight', 'SATO/HANA', { flight: 'NH 171' }],
    ['flight', 'SATO/HANA', { to: 'KIX' }],
    ['date', 'SATO/HANA', { dayOfYear: 200 }],
  ])(
    'stops a pass whose %s differs until the agent confirms',
    async (what, name, change) => {
      const { trip, legs, member } = await desk.bookedTrip();
      const barcodeId = (
        await desk.paste(
          boardingPassText(name, { ...passLegOf(legs[0]), ...change }),
        )
      ).id;
      const goodOne = {
        itineraryItemId: legs[1].id,
        ticketNumber: '2051234567890',
      };

      const { body } = await desk
        .issue(trip, goodOne, { barcodeId })
        .expect(409);
      expect(body).toMatchObject({
        code: 'pass_mismatch',
        fields: { 'tickets.1.barcodeId': `pass_mismatch:${what}` },
      });
      expect((await desk.readTrip(trip.id)).tickets).toEqual([]);
      expect(await desk.noticesTo(member, 'ticket_issued')).toEqual([]);

      await desk
        .issue(trip, goodOne, { barcodeId, mismatchConfirmed: true })
        .expect(201);
      expect((await desk.readTrip(trip.id)).tickets).toHaveLength(2);
    },
  );
});

describe('issuing by hand', () => {
  it('issues a rail ticket, taking fields as people type them', async () => {
    const { trip } = await desk.bookedTrip({ product: { type: 'stay_rail' } });
    const { id: barcodeId } = await desk.paste('PICKUP 40217', 'QR');
    const ticket = {
      reservationNumber: '４０２１７',
      car: '７',
      seat: ' 14e',
      collection: 'At any ticket machine',
      barcodeId,
    };
    expect(
      (await desk.issue(trip, ticket).expect(201)).body.items,
    ).toMatchObject([
      {
        reservationNumber: '40217',
        car: '7',
        seat: '14E',
        airlineCode: null,
        barcode: { format: 'QR' },
        updatedBy: agent.email,
      },
    ]);
  });

  it('names the field of whatever is wrong', async () => {
    const [{ trip }, other] = [
      await desk.bookedTrip(),
      await desk.bookedTrip(),
    ];
    const number = { ticketNumber: '2051234567890' };
    const problemsOf = async (...tickets: object[]) =>
      (await desk.issue(trip, ...tickets).expect(400)).body.fields;

    expect(await problemsOf({ seat: '1A' })).toEqual({
      'tickets.0.ticketNumber': 'ticket_or_reservation',
    });
    expect(
      await problemsOf({ ...number, checkInUrl: 'http://example.com' }),
    ).toEqual({ 'tickets.0.checkInUrl': 'https_url' });
    expect(await problemsOf(number, number)).toEqual({
      'tickets.1.travellerId': 'ticket_repeated',
    });
    expect(
      await problemsOf({ ...number, travellerId: other.trip.travellers[0].id }),
    ).toEqual({ 'tickets.0.travellerId': 'choice' });
    for (const { id } of [
      other.legs[0],
      trip.itinerary.find(({ kind }) => kind === 'stay')!,
    ]) {
      expect(await problemsOf({ ...number, itineraryItemId: id })).toEqual({
        'tickets.0.itineraryItemId': 'choice',
      });
    }
  });
});

describe('reissuing and withdrawing', () => {
  it('voids the old barcode on a reissue, and tells the member', async () => {
    const { trip, legs, member, barcode, ticket } = await ticketedTrip();
    const fresh = await desk.paste(
      boardingPassText('SATO/HANA', { ...passLegOf(legs[0]), seat: '9C' }),
    );
    await desk
      .issue(trip, { barcodeId: fresh.id, version: ticket.version })
      .expect(201);

    expect((await desk.readTrip(trip.id)).tickets).toMatchObject([
      { id: ticket.id, version: 2, seat: '9C', barcode: { id: fresh.id } },
    ]);
    await member.http.get(barcode.barcodeImageUrl).expect(404);
    expect((await desk.noticesTo(member, 'ticket_issued'))[0].title).toBe(
      'A ticket has changed',
    );
    expect((await app.mailTo(member.email))[0].subject).toBe(
      'A ticket has changed',
    );
  });

  it('lets one of two agents win, and never replaces a ticket unseen', async () => {
    const { trip } = await desk.bookedTrip();
    const race = async (version?: number) =>
      (
        await Promise.all(
          ['A1', 'B2'].map((ticketNumber) =>
            desk.issue(trip, { ticketNumber, version }),
          ),
        )
      )
        .map(({ status }) => status)
        .sort();
    expect(await race()).toEqual([201, 409]);
    expect(await race(1)).toEqual([201, 409]);
    const [{ id }] = (await desk.readTrip(trip.id)).tickets;
    await agent.http
      .post(`/staff/tickets/${id}/withdraw`)
      .send({ version: 1 })
      .expect(409);
  });

  it('answers a repeat of an issue whose reply was lost, and tells the member once', async () => {
    const { trip, member } = await desk.bookedTrip();
    const send = () =>
      desk
        .issue(trip, { ticketNumber: '1' })
        .set('Idempotency-Key', trip.id)
        .expect(201);
    await send();
    expect((await send()).body.items).toMatchObject([{ version: 1 }]);
    expect(await desk.noticesTo(member, 'ticket_issued')).toHaveLength(1);
  });

  it('removes a withdrawn ticket and its barcode, and frees its place', async () => {
    const { trip, member, barcode, ticket } = await ticketedTrip();
    const hasTicket = () =>
      app.get(TicketsService).hasTicket(ticket.travellerId);
    expect(await hasTicket()).toBe(true);
    await agent.http
      .post(`/staff/tickets/${ticket.id}/withdraw`)
      .send({ version: 1 })
      .expect(204);

    expect((await desk.readTrip(trip.id)).tickets).toEqual([]);
    expect(await hasTicket()).toBe(false);
    await member.http.get(barcode.barcodeImageUrl).expect(404);
    expect((await app.mailTo(member.email))[0].subject).toBe(
      'A ticket has been withdrawn',
    );
    expect(
      (await desk.issue(trip, { ticketNumber: '1' }).expect(201)).body.items,
    ).toHaveLength(1);
  });
});

describe('barcode pictures', () => {
  it('go only to the owner and to agents, and into no cache', async () => {
    const { member, barcode } = await ticketedTrip();
    await member.http
      .get(barcode.barcodeImageUrl)
      .expect(200)
      .expect('Cache-Control', 'private, no-store');
    await agent.http.get(barcode.barcodeImageUrl).expect(200);
    await app.guest.get(barcode.barcodeImageUrl).expect(401);
    await (await app.signIn()).http.get(barcode.barcodeImageUrl).expect(403);
    await (
      await app.signIn('editor')
    ).http
      .get(barcode.barcodeImageUrl)
      .expect(403);
    await member.http
      .get((await desk.paste('NOT ISSUED YET')).barcodeImageUrl)
      .expect(403);
  });

  it('are gone from a cancelled trip, which takes no more tickets', async () => {
    const { trip, legs, member, barcode } = await ticketedTrip();
    await member.http.post(`/bookings/${trip.id}/cancel`).expect(200);
    expect((await desk.readTrip(trip.id)).tickets).toMatchObject([
      { barcode: null, barcodeImageUrl: null },
    ]);
    await member.http.get(barcode.barcodeImageUrl).expect(403);
    const { body } = await desk
      .issue(trip, { itineraryItemId: legs[1].id, ticketNumber: '1' })
      .expect(409);
    expect(body.code).toBe('trip_not_confirmed');
  });

  it('are erased with their tickets', async () => {
    const { trip, barcode } = await ticketedTrip();
    await app.get(TicketsService).eraseFor([trip.id]);
    await agent.http.get(barcode.barcodeImageUrl).expect(404);
  });
});
