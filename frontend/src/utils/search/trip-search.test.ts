import { checkDto, ProductSearchQueryDto } from '@travel-booking/contract';
import fc from 'fast-check';
import {
  dateBounds,
  datedTripFilter,
  fittingType,
  readRefinements,
  readSearch,
} from './trip-search';

const FIRST_ON_SALE = '2027-01-11';

describe('a search read from an address or a saved form', () => {
  it('is always one that the server accepts', () => {
    const text = fc.option(
      fc.oneof(
        fc.string(),
        fc.constantFrom(
          '2027-02-30',
          '2027-02-12',
          'month',
          'wifi,nope',
          'hotel',
        ),
      ),
      { nil: undefined },
    );
    const number = fc.option(
      fc.oneof(fc.integer({ min: -2, max: 40 }), fc.double()),
      { nil: undefined },
    );
    const params = fc.record({
      ...{
        type: text,
        destinationId: text,
        departureAreaId: text,
        date: text,
        flex: text,
        meals: text,
        facilities: text,
        timeOfDay: text,
        returnTimeOfDay: text,
        inn: text,
      },
      ...{
        adults: number,
        children: number,
        infants: number,
        rooms: number,
        nights: number,
        maxTotalYen: number,
      },
    });
    fc.assert(
      fc.property(params, (asked) => {
        const filter = datedTripFilter(
          readSearch(asked as never, FIRST_ON_SALE),
          readRefinements(asked),
        );
        expect(checkDto(ProductSearchQueryDto, filter).fields).toBeUndefined();
      }),
      { seed: 3 },
    );
  });

  it('opens one that was saved before infants and rooms were asked', () => {
    const saved = {
      type: 'stay',
      date: '2027-02-12',
      flex: 'exact',
      adults: 3,
      children: 1,
    } as const;
    expect(readSearch(saved, FIRST_ON_SALE)).toEqual({ ...saved, infants: 0 });
  });

  it('gives up rooms as the party shrinks', () => {
    expect(
      readSearch({ adults: 2, infants: 1, rooms: 3 }, FIRST_ON_SALE).rooms,
    ).toBe(2);
  });

  it('keeps a month that has begun, and replaces dates that have passed', () => {
    expect(
      readSearch({ date: '2027-01-02', flex: 'month' }, FIRST_ON_SALE),
    ).toMatchObject({ date: FIRST_ON_SALE, flex: 'month' });
    expect(
      readSearch({ date: '2027-01-02', flex: 'exact' }, FIRST_ON_SALE),
    ).toMatchObject({ date: '2027-02-06', flex: 'near' });
  });
});

it('spans three days either side, or the whole month', () => {
  expect(dateBounds({ date: '2027-03-01', flex: 'near' })).toEqual({
    dateFrom: '2027-02-26',
    dateTo: '2027-03-04',
  });
  expect(dateBounds({ date: '2028-02-10', flex: 'month' })).toEqual({
    dateFrom: '2028-02-01',
    dateTo: '2028-02-29',
  });
});

it('changes the type only where the place does not sell it', () => {
  expect(fittingType('stay', 'domestic', ['stay_rail', 'stay'])).toBe('stay');
  expect(fittingType('stay_rail', 'domestic', ['stay', 'stay_flight'])).toBe(
    'stay_flight',
  );
  expect(fittingType('stay_rail', 'domestic', [])).toBe('stay_rail');
  expect(fittingType('stay_rail', 'overseas', ['hotel'])).toBe('hotel');
});
