import fc from 'fast-check';
import { flight, flightHome, ticket, trip } from '../../../test/trip-samples';
import { fitBarcode } from './barcode-fit';
import { checkInWays, nextTicketedLeg, ticketOnOtherLeg } from './trip-tickets';
import { nextItemOf, timesOf, tripDates } from './trip-times';

describe('times', () => {
  it('shows Haneda to Honolulu on one date, and the return a day later', () => {
    expect(timesOf(flight(), 'en')).toEqual({
      date: '2027-03-10',
      starts: '19:50',
      ends: '08:00',
      dayShift: '',
      duration: '7 h 10 min',
    });
    expect(timesOf(flightHome(), 'en')).toEqual({
      date: '2027-03-13',
      starts: '13:30',
      ends: '17:25',
      dayShift: '+1',
      duration: '8 h 55 min',
    });
  });

  it('shows a landing on the date before', () => {
    const lateNight = flight({
      start: '2027-03-09T15:05:00Z',
      end: '2027-03-09T22:15:00Z',
    });
    expect(timesOf(lateNight, 'en')).toMatchObject({
      starts: '00:05',
      ends: '12:15',
      dayShift: '−1',
    });
  });

  it('keeps New York’s times over the change to daylight saving', () => {
    const overnight = flight({
      start: '2027-03-14T06:30:00Z',
      startZone: 'America/New_York',
      end: '2027-03-14T07:30:00Z',
      endZone: 'America/New_York',
    });
    expect(timesOf(overnight, 'en')).toMatchObject({
      starts: '01:30',
      ends: '03:30',
      duration: '1 h',
    });
  });

  it('names the year of a trip in another one', () => {
    expect(tripDates(trip('a'), 'en', new Date('2027-01-01'))).toBe(
      'Wed 10 Mar – Sun 14 Mar',
    );
    expect(tripDates(trip('a'), 'en', new Date('2028-01-01'))).toBe(
      'Wed 10 Mar – Sun 14 Mar 2027',
    );
    expect(tripDates(trip('a'), 'ja', new Date('2028-01-01'))).toBe(
      '2027年3月10日(水)〜3月14日(日)',
    );
  });

  it('ends a listed trip, which has no itinerary, on the day that its flight lands', () => {
    const listed = trip('a', {
      itinerary: undefined,
      options: { returnLeg: { day: 4, arrivalDayOffset: 1 } },
    });
    expect(tripDates(listed, 'en', new Date('2027-01-01'))).toBe(
      'Wed 10 Mar – Sun 14 Mar',
    );
  });

  it('does not let a stay of several nights stand as what is next', () => {
    const stay = flight({
      id: 'stay',
      kind: 'stay',
      start: '2027-03-11T01:00:00Z',
      end: '2027-03-13T21:00:00Z',
    });
    const nextAt = (instant) =>
      nextItemOf([flight(), stay, flightHome()], new Date(instant))?.id;
    expect(
      [
        '2027-03-10T12:00Z',
        '2027-03-10T19:00Z',
        '2027-03-12T00:00Z',
        '2027-03-15T00:00Z',
      ].map(nextAt),
    ).toEqual(['outbound', 'stay', 'return', undefined]);
  });
});

describe('the ticket that Home leads with', () => {
  const tickets = [
    ticket('out', 'a'),
    ticket('on', 'b', { itineraryItemId: 'return' }),
  ];
  const leadAt = (instant, itinerary = [flight(), flightHome()]) =>
    nextTicketedLeg([trip('a', { tickets, itinerary })], new Date(instant))
      ?.item.id;

  it.each([
    ['2027-03-08T10:49Z', undefined],
    ['2027-03-08T10:50Z', 'outbound'],
    ['2027-03-10T20:00Z', 'outbound'],
    ['2027-03-10T21:01Z', undefined],
    ['2027-03-12T00:00Z', 'return'],
  ])('at %s is %s', (instant, expected) =>
    expect(leadAt(instant)).toBe(expected),
  );

  it('is the connection soon after landing', () => {
    const itinerary = [flight(), flightHome({ start: '2027-03-10T19:00:00Z' })];
    expect([
      leadAt('2027-03-10T11:30Z', itinerary),
      leadAt('2027-03-10T18:15Z', itinerary),
    ]).toEqual(['outbound', 'return']);
  });
});

it('switches leg for the same traveller', () => {
  const tickets = ['outbound', 'return'].flatMap((itineraryItemId) =>
    ['hana', 'taro'].map((name) => ticket(name, null, { itineraryItemId })),
  );
  expect(
    tickets.map((from) => tickets.indexOf(ticketOnOtherLeg(tickets, from))),
  ).toEqual([2, 3, 0, 1]);
});

it.each([
  ['https://air.example/in', 'b', true, ['link', 'barcode']],
  ['https://air.example/in', 'b', false, ['barcode', 'link']],
  ['https://air.example/in', null, true, ['link']],
  ['https://air.example/in', null, false, ['counter', 'link']],
  [null, 'b', true, ['barcode']],
  [null, null, true, ['counter']],
])(
  'check-in with link %s and barcode %s, connected %s, offers %j',
  (checkInUrl, barcodeId, connected, kinds) => {
    const leg = {
      item: flight({ checkInUrl }),
      tickets: [ticket('hana', barcodeId)],
    };
    expect(checkInWays(leg, connected).map(({ kind }) => kind)).toEqual(kinds);
  },
);

describe('a barcode’s size', () => {
  it('turns a wide one on a tall screen, and not on a wide one', () => {
    const wide = { width: 1200, height: 400, moduleSize: 6 };
    expect(fitBarcode(wide, { width: 390, height: 700 }, 3).turned).toBe(true);
    expect(fitBarcode(wide, { width: 700, height: 390 }, 3).turned).toBe(false);
  });

  it('is never cropped or stretched, and has whole pixels to a module', () => {
    const between = (min, max) => fc.integer({ min, max });
    fc.assert(
      fc.property(
        between(20, 250),
        between(20, 250),
        between(4, 40),
        between(280, 480),
        between(300, 900),
        fc.constantFrom(1, 2, 2.625, 3),
        (columns, rows, moduleSize, width, height, ratio) => {
          const fit = fitBarcode(
            {
              width: columns * moduleSize,
              height: rows * moduleSize,
              moduleSize,
            },
            { width, height },
            ratio,
          );
          const [across, down] = fit.turned ? [rows, columns] : [columns, rows];
          const pixels = (fit.width / across) * ratio;
          expect(fit.width).toBeLessThanOrEqual(width + 1e-6);
          expect(fit.height).toBeLessThanOrEqual(height + 1e-6);
          expect(pixels).toBeCloseTo(Math.max(1, Math.round(pixels)));
          expect((fit.height / down) * ratio).toBeCloseTo(pixels);
        },
      ),
      { seed: 4 },
    );
  });
});
