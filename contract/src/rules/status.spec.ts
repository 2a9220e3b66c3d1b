import fc from 'fast-check';
import { DAY_MS } from './calendar';
import { tripGroupAt, tripSpanOf, tripStatusAt } from './status';

const saved = {
  status: 'confirmed',
  startsAt: '2027-03-11T15:00:00Z',
  endsAt: '2027-03-14T15:00:00Z',
} as const;

describe('a trip’s status', () => {
  it('is in travel once the trip has begun, though the saved copy says confirmed', () => {
    expect(
      ['2027-03-11T14:59:59Z', saved.startsAt, saved.endsAt].map((now) =>
        tripGroupAt(saved, new Date(now)),
      ),
    ).toEqual(['upcoming', 'in_travel', 'past']);
  });

  it('never revives a cancelled trip or starts an unpaid one', () => {
    const during = new Date('2027-03-13T00:00:00Z');
    expect(tripStatusAt({ ...saved, status: 'cancelled' }, during)).toBe(
      'cancelled',
    );
    expect(
      tripStatusAt({ ...saved, status: 'held', holdExpiresAt: during }, during),
    ).toBe('cancelled');
  });

  it('is in travel during every item, in any zones, and over within a day and an hour of the last', () => {
    const zones = fc.constantFrom(
      'Asia/Tokyo',
      'Pacific/Honolulu',
      'America/New_York',
      'Pacific/Auckland',
    );
    const items = fc
      .record({
        startMs: fc.integer({ min: 0, max: 20 * DAY_MS }),
        lengthMs: fc.nat(DAY_MS),
        startZone: zones,
        endZone: zones,
      })
      .map(({ startMs, lengthMs, ...inZones }) => {
        const start = Date.parse('2027-03-05') + startMs;
        return {
          ...inZones,
          start: new Date(start),
          end: new Date(start + lengthMs),
        };
      });
    fc.assert(
      fc.property(
        fc.array(items, { minLength: 1, maxLength: 6 }),
        zones,
        (itinerary, destinationZone) => {
          const trip = { ...saved, ...tripSpanOf(itinerary, destinationZone) };
          const instants = itinerary.flatMap(({ start, end }) => [start, end]);
          for (const instant of instants)
            expect(tripStatusAt(trip, instant)).toBe('in_travel');
          const last = Math.max(...instants.map(Number));
          expect(tripStatusAt(trip, new Date(last + (25 / 24) * DAY_MS))).toBe(
            'completed',
          );
        },
      ),
      { seed: 4 },
    );
  });
});
