import type {
  BarcodeFormat,
  ReadBarcodeDto,
  TicketInputDto,
  TripDto,
} from '@travel-booking/contract';
import { bookingFixtures, type BookingOrder } from './booking-fixtures';
import { catalogFixtures, type CatalogFixtures } from './catalog-fixtures';
import { startTestApp, type TestApp, type TestPerson } from './test-app';

type Sale = Parameters<CatalogFixtures['trip']>[0];

/** Trips and tickets made through an agent's real routes. */
export function ticketFixtures(app: TestApp, agent: TestPerson) {
  const readTrip = async (id: string): Promise<TripDto> =>
    (await agent.http.get(`/bookings/${id}`).expect(200)).body;

  /** A new member's confirmed trip: Haneda to Itami and back, unless `sale` says otherwise. */
  async function bookedTrip(
    sale: Sale = {},
    order: BookingOrder = {},
    owner?: TestPerson,
  ) {
    const member = owner ?? (await app.signIn());
    const departureId =
      order.departureId ??
      (
        await catalogFixtures(app).trip({
          ...sale,
          product: { type: 'stay_flight', ...sale.product },
        })
      ).departure.id;
    const { id } = await bookingFixtures(app).storeBooking(
      agent,
      member.email,
      { ...order, departureId },
    );
    const trip = await readTrip(id);
    const legs = trip.itinerary.filter(
      ({ kind }) => kind === 'flight' || kind === 'rail',
    );
    return { member, trip, legs };
  }

  const upload = (file: Buffer) =>
    agent.http.post('/staff/barcodes').attach('file', file, 'from-the-airline');

  const read = async (file: Buffer): Promise<ReadBarcodeDto[]> =>
    (await upload(file).expect(201)).body.items;

  const paste = async (
    text: string,
    format?: BarcodeFormat,
  ): Promise<ReadBarcodeDto> =>
    (
      await agent.http
        .post('/staff/barcodes')
        .send({ text, format })
        .expect(201)
    ).body.items[0];

  /** Each ticket is the first traveller's on the first leg, unless it says otherwise. */
  const issue = (trip: TripDto, ...tickets: Partial<TicketInputDto>[]) =>
    agent.http.post('/staff/tickets').send({
      bookingId: trip.id,
      tickets: tickets.map((ticket) => ({
        itineraryItemId: trip.itinerary[0].id,
        travellerId: trip.travellers[0].id,
        ...ticket,
      })),
    });

  /** Of that kind, newest first. */
  async function noticesTo(
    member: TestPerson,
    kind: string,
  ): Promise<{ title: string; body: string }[]> {
    const { body } = await member.http.get('/notices').expect(200);
    return body.items.filter(
      (notice: { kind: string }) => notice.kind === kind,
    );
  }

  return { readTrip, bookedTrip, upload, read, paste, issue, noticesTo };
}

export type TicketFixtures = ReturnType<typeof ticketFixtures>;

/** Gives a test file a server whose clock starts at `now`, an agent and that agent's fixtures. */
export function withTicketDesk(
  now: string | undefined,
  take: (ready: {
    app: TestApp;
    agent: TestPerson;
    desk: TicketFixtures;
  }) => void,
) {
  let app: TestApp;
  beforeAll(async () => {
    app = await startTestApp({ now });
    const agent = await app.signIn('agent');
    take({ app, agent, desk: ticketFixtures(app, agent) });
  });
  afterAll(() => app.close());
}
