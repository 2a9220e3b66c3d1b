import {
  HOUR_MS,
  PRODUCT_TYPES,
  toItineraryInput,
  type ItineraryInputDto,
  type ItineraryItemDto,
  type ItineraryItemInputDto,
  type ProductType,
} from '@travel-booking/contract';
import { DateTime } from 'luxon';
import { catalogFixtures } from '../../test/support/catalog-fixtures';
import type { TestApp, TestPerson } from '../../test/support/test-app';
import {
  ticketFixtures,
  withTicketDesk,
  type TicketFixtures,
} from '../../test/support/ticket-fixtures';
import { RealtimeService } from '../realtime/realtime.service';

let app: TestApp;
let agent: TestPerson;
let desk: TicketFixtures;

withTicketDesk(
  '2027-02-01T03:00:00Z',
  (ready) => ({ app, agent, desk } = ready),
);

const departure = { date: '2027-03-12' };
const hawaii = {
  product: { type: 'flight_hotel', nights: 3 },
  departure,
} as const;

const local = (instant: string | null, zone: string | null) =>
  instant && DateTime.fromISO(instant, { zone: zone! }).toFormat('MM-dd HH:mm');
const outline = (items: ItineraryItemDto[]) =>
  items.map(
    ({ day, kind, start, startZone }) =>
      `${day} ${kind} ${local(start, startZone)}`,
  );
const minutesOf = ({ start, end }: ItineraryItemDto) =>
  (Date.parse(end!) - Date.parse(start)) / 60_000;

/** Opens the itinerary as an agent's form does. */
async function open(bookingId: string) {
  const { body } = await agent.http
    .get(`/staff/itineraries/${bookingId}`)
    .expect(200);
  const input = toItineraryInput(body);
  const save = (change: Partial<ItineraryInputDto> = {}) =>
    agent.http
      .put(`/staff/itineraries/${bookingId}`)
      .send({ ...input, ...change, version: body.version });
  return { ...input, save };
}

const dinner: ItineraryItemInputDto = {
  kind: 'activity',
  title: 'Dinner',
  startDate: '2027-03-12',
  startTime: '19:00',
};

describe('the itinerary of a new booking', () => {
  const withFlights = 'flight stay activity stay flight';
  const kinds: Record<ProductType, string> = {
    stay: 'stay activity stay',
    stay_car: 'stay activity stay',
    hotel: 'stay activity stay',
    stay_rail: 'rail stay activity stay rail',
    flight: 'flight activity flight',
    stay_flight: withFlights,
    flight_hotel: withFlights,
    tour: withFlights,
    escorted_tour: withFlights,
  };

  it.each(PRODUCT_TYPES)('fits a %s', async (type) => {
    const { trip } = await desk.bookedTrip({ product: { type } });
    expect(trip.itinerary.map(({ kind }) => kind).join(' ')).toBe(kinds[type]);
    expect(trip.accommodations).toHaveLength(type === 'flight' ? 0 : 1);
    expect(trip.contacts.length > 0).toBe(trip.product.market === 'overseas');
  });

  it('keeps order and durations across the date line', async () => {
    const { trip, legs } = await desk.bookedTrip(hawaii);
    expect(outline(trip.itinerary)).toEqual([
      '1 flight 03-12 19:50',
      '1 stay 03-12 15:00',
      '2 activity 03-13 10:00',
      '4 stay 03-15 10:00',
      '4 flight 03-15 13:30',
    ]);
    expect(
      legs.map((leg) => [local(leg.end, leg.endZone), minutesOf(leg)]),
    ).toEqual([
      ['03-12 08:00', 430],
      ['03-16 17:25', 535],
    ]);
  });

  it('moves the check-in behind a later train, and leaves out what it misses', async () => {
    const make = catalogFixtures(app);
    const step = {
      day: 1,
      endTime: null,
      titleJa: null,
      detail: '',
      detailJa: null,
    };
    const sale = await make.trip({
      departure,
      product: {
        outline: [
          { ...step, kind: 'transfer', time: '12:00', title: 'Shuttle' },
          { ...step, kind: 'activity', time: '13:00', title: 'Temple' },
          { ...step, kind: 'activity', time: '21:00', title: 'Night walk' },
        ],
      },
    });
    const late = await make.extraLeg(sale, 'outbound', {
      leg: { departureTime: '17:30', arrivalTime: '19:44' },
    });
    const { trip } = await desk.bookedTrip(
      {},
      { departureId: sale.departure.id, options: { outboundLegId: late.id } },
    );
    expect(outline(trip.itinerary).slice(0, 4)).toEqual([
      '1 rail 03-12 17:30',
      '1 transfer 03-12 20:00',
      '1 stay 03-12 20:45',
      '1 activity 03-12 21:00',
    ]);
  });
});

describe('editing', () => {
  it('sends one notice and one event for many edits, and none for none', async () => {
    const { trip, member } = await desk.bookedTrip(hawaii);
    const toUsers = jest.spyOn(app.get(RealtimeService), 'toUsers');
    await (await open(trip.id)).save().expect(200);
    expect(await desk.noticesTo(member, 'itinerary_changed')).toEqual([]);

    const { items, save } = await open(trip.id);
    const { body } = await save({
      items: [
        ...items
          .filter(({ kind }) => kind !== 'activity')
          .map((item) => ({ ...item, detail: 'Changed' })),
        dinner,
      ],
      contacts: [{ label: 'Our desk', phone: '＋１ ８０８－５５５－０１００' }],
    }).expect(200);

    expect(body).toMatchObject({
      version: 2,
      updatedBy: agent.email,
      contacts: [{ label: 'Our desk', phone: '+1 808-555-0100' }],
    });
    expect(
      outline((await desk.readTrip(trip.id)).itinerary).slice(1, 4),
    ).toEqual([
      '1 stay 03-12 15:00',
      '1 activity 03-12 19:00',
      '4 stay 03-15 10:00',
    ]);
    expect(await desk.noticesTo(member, 'itinerary_changed')).toHaveLength(1);
    expect(
      toUsers.mock.calls.filter(([event]) => event === 'itinerary.changed'),
    ).toEqual([
      [
        'itinerary.changed',
        [{ userId: member.id, data: { bookingId: trip.id } }],
      ],
    ]);
  });

  it('keeps ticket times over a daylight-saving change, taking zones from the airports', async () => {
    const { trip } = await desk.bookedTrip(hawaii);
    const flight = { kind: 'flight', title: 'Flight' } as const;
    const { body } = await (
      await open(trip.id)
    )
      .save({
        items: [
          {
            ...flight,
            airportIata: 'hnd',
            arrivalIata: 'JFK',
            startDate: '2027-03-12',
            startTime: '11:05',
            endTime: '10:00',
          },
          {
            ...flight,
            airportIata: 'JFK',
            arrivalIata: 'HND',
            startDate: '2027-03-15',
            startTime: '12:40',
            endDate: '2027-03-16',
            endTime: '16:15',
          },
        ],
      })
      .expect(200);
    expect(body.items).toMatchObject([
      {
        start: '2027-03-12T02:05:00.000Z',
        end: '2027-03-12T15:00:00.000Z',
        endZone: 'America/New_York',
      },
      {
        start: '2027-03-15T16:40:00.000Z',
        end: '2027-03-16T07:15:00.000Z',
        startZone: 'America/New_York',
        day: 4,
      },
    ]);
  });

  it('asks for the zone of a doubtful airport, and takes a typed one over any but a leftover', async () => {
    const { trip } = await desk.bookedTrip(hawaii);
    const saveFlight = async (change: Partial<ItineraryItemInputDto>) => {
      const { items, save } = await open(trip.id);
      return (
        await save({
          items: [{ ...items[0], endDate: null, endTime: null, ...change }],
        })
      ).body;
    };
    // The form sends the earlier airport's zone back unless the agent clears it.
    for (const zone of [{ startZone: null }, {}])
      expect(
        (await saveFlight({ airportIata: 'SAI', ...zone })).fields,
      ).toEqual({ 'items.0.airportIata': 'unknown_airport' });
    for (const [change, startZone] of [
      [{ airportIata: 'SAI', startZone: 'Asia/Phnom_Penh' }, 'Asia/Phnom_Penh'],
      [{ airportIata: 'PNH' }, 'Asia/Phnom_Penh'],
      [{ airportIata: 'SAI' }, 'Asia/Phnom_Penh'],
      [{ airportIata: 'KMG' }, 'Asia/Shanghai'],
      [{ airportIata: 'JFK' }, 'America/New_York'],
      [{ startZone: 'America/Chicago' }, 'America/Chicago'],
      [{ title: 'Renamed' }, 'America/Chicago'],
    ] as const)
      expect((await saveFlight(change)).items).toMatchObject([{ startZone }]);
  });

  it('moves the end of the trip with its last item', async () => {
    const { trip } = await desk.bookedTrip({ departure });
    const { items, save } = await open(trip.id);
    await save({
      items: [...items, { ...dinner, startDate: '2027-03-20' }],
    }).expect(200);
    expect((await desk.readTrip(trip.id)).endsAt).toBe(
      '2027-03-20T15:00:00.000Z',
    );
  });

  it('refuses the second of two edits of one version', async () => {
    const { trip } = await desk.bookedTrip({ departure });
    const { items, save } = await open(trip.id);
    const replies = await Promise.all(
      ['Lunch', 'Tea'].map((title) =>
        save({ items: [...items, { ...dinner, title }] }),
      ),
    );
    expect(replies.map(({ body }) => body.code ?? 'saved').sort()).toEqual([
      'edit_conflict',
      'saved',
    ]);
    expect((await desk.readTrip(trip.id)).itinerary).toHaveLength(
      items.length + 1,
    );
  });

  it('names each wrong field, and changes nothing', async () => {
    const { trip } = await desk.bookedTrip({ departure });
    const { body } = await (
      await open(trip.id)
    )
      .save({
        items: [
          { ...dinner, endTime: '18:00' },
          { ...dinner, startDate: '2026-03-12' },
          { ...dinner, kind: 'flight', airportIata: 'ZZQ' },
          { ...dinner, kind: 'stay', accommodationId: trip.id },
        ],
        contacts: [{ label: 'Desk', phone: '03-0000-0000' }],
      })
      .expect(400);
    expect(body.fields).toEqual({
      'items.0.endTime': 'ends_before_start',
      'items.1.startDate': 'far_from_departure',
      'items.2.airportIata': 'unknown_airport',
      'items.3.accommodationId': 'choice',
      contacts: 'overseas_only',
    });
    expect(await desk.readTrip(trip.id)).toEqual(trip);
  });

  it('never takes over an item of another booking', async () => {
    const [mine, theirs] = [
      await desk.bookedTrip({ departure }),
      await desk.bookedTrip({ departure }),
    ];
    await (
      await open(mine.trip.id)
    )
      .save({ items: [{ ...dinner, id: theirs.legs[0].id }] })
      .expect(200);
    expect(await desk.readTrip(theirs.trip.id)).toEqual(theirs.trip);
  });

  it('keeps a ticketed leg until its tickets are withdrawn', async () => {
    const { trip } = await desk.bookedTrip({ departure });
    const [ticket] = (await desk.issue(trip, { ticketNumber: '1' }).expect(201))
      .body.items;
    const { items, save } = await open(trip.id);
    expect((await save({ items: items.slice(1) }).expect(409)).body.code).toBe(
      'item_has_tickets',
    );
    await agent.http
      .post(`/staff/tickets/${ticket.id}/withdraw`)
      .send({ version: 1 })
      .expect(204);
    await save({ items: items.slice(1) }).expect(200);
  });
});

describe('airport delays', () => {
  const report = (delay: object) =>
    agent.http
      .put('/staff/airport-delays')
      .send({ status: 'delayed', ...delay });

  it('shows on flights that leave the airport within a day, for six hours from each report', async () => {
    const { trip, member, legs } = await desk.bookedTrip(hawaii);
    const shown = async () =>
      (await desk.readTrip(trip.id)).itinerary.filter(
        (item) => item.delayStatus,
      );
    await report({ airportIata: 'HNL' }).expect(200);
    expect(await shown()).toEqual([]);

    app.clock.advance(
      Date.parse(legs[1].start) - 23 * HOUR_MS - app.clock.now().getTime(),
    );
    agent = await app.signIn('agent');
    desk = ticketFixtures(app, agent);
    const toUser = jest.spyOn(app.get(RealtimeService), 'toUser');
    await report({ airportIata: 'hnl', delayMinutes: 40 }).expect(200);
    expect(toUser).toHaveBeenCalledWith(member.id, 'itinerary.changed', {
      bookingId: trip.id,
    });
    app.clock.advance(5.9 * HOUR_MS);
    expect(await shown()).toMatchObject([
      {
        airportIata: 'HNL',
        delayStatus: { status: 'delayed', delayMinutes: 40 },
      },
    ]);
    app.clock.advance(0.2 * HOUR_MS);
    expect(await shown()).toEqual([]);

    const { body } = await report({
      airportIata: 'HNL',
      delayMinutes: 40,
    }).expect(200);
    expect(await shown()).toHaveLength(1);
    await agent.http.delete(`/staff/airport-delays/${body.id}`).expect(204);
    expect(await shown()).toEqual([]);
  });

  it('takes only US airports, refuses a stale form, and pages', async () => {
    expect(
      (await report({ airportIata: 'HND' }).expect(400)).body.fields,
    ).toEqual({ airportIata: 'not_us_airport' });
    await report({ airportIata: 'JFK', version: 0 }).expect(200);
    await report({ airportIata: 'JFK', version: 0 }).expect(409);
    await report({ airportIata: 'GUM' }).expect(200);

    const list = async (query: object) =>
      (await agent.http.get('/staff/airport-delays').query(query).expect(200))
        .body;
    const first = await list({ limit: 1 });
    expect([
      first.items,
      (await list({ cursor: first.nextCursor })).items,
      (await list({ q: 'jf' })).items,
    ]).toMatchObject([
      [{ airportIata: 'GUM' }],
      [{ airportIata: 'JFK' }],
      [{ airportIata: 'JFK' }],
    ]);
  });
});
