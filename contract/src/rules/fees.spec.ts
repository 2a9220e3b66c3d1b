import fc from 'fast-check';
import { addDays } from './calendar';
import {
  feeAmount,
  feePercentOn,
  feePeriods,
  feeScheduleOf,
  isPeakDeparture,
  standardFeeSchedule,
} from './fees';

const domestic = standardFeeSchedule({ market: 'domestic', nights: 2 });
const dayTrip = standardFeeSchedule({ market: 'domestic', nights: 0 });
const overseas = standardFeeSchedule({ market: 'overseas', nights: 4 });

const percents = (
  schedule: typeof domestic,
  departure: string,
  days: number[],
) =>
  days.map((day) =>
    feePercentOn(schedule, departure, addDays(departure, -day)),
  );

describe('the standard cancellation fees', () => {
  it('step up on the domestic days', () => {
    expect(
      percents(domestic, '2027-03-05', [21, 20, 8, 7, 2, 1, 0, -1]),
    ).toEqual([0, 20, 20, 30, 30, 40, 50, 100]);
  });

  it('leave a day trip free until day 11', () => {
    expect(percents(dayTrip, '2027-03-05', [11, 10, 8, 7])).toEqual([
      0, 20, 20, 30,
    ]);
  });

  it('start ten days earlier overseas in a peak season', () => {
    const days = [41, 40, 31, 30, 3, 2, 0, -1];
    expect(percents(overseas, '2027-03-05', days)).toEqual([
      0, 0, 0, 20, 20, 50, 50, 100,
    ]);
    expect(percents(overseas, '2027-08-10', days)).toEqual([
      0, 10, 10, 20, 20, 50, 50, 100,
    ]);
  });

  it('know both ends of each peak season', () => {
    const peak = [
      '12-20',
      '12-31',
      '01-01',
      '01-07',
      '04-27',
      '05-06',
      '07-20',
      '08-31',
    ];
    const beside = ['12-19', '01-08', '04-26', '05-07', '07-19', '09-01'];
    expect(
      [...peak, ...beside].filter((day) => isPeakDeparture(`2027-${day}`)),
    ).toEqual(peak);
  });

  it("give way to a product's own schedule", () => {
    const own = [{ fromDay: 3, percent: 80, peakPercent: null }];
    expect(
      feeScheduleOf({
        market: 'domestic',
        nights: 1,
        cancellationSchedule: own,
      }),
    ).toBe(own);
    expect(
      feeScheduleOf({
        market: 'domestic',
        nights: 1,
        cancellationSchedule: [],
      }),
    ).toEqual(domestic);
  });
});

describe('the terms as dates and yen', () => {
  it('name the last free day and round each fee down', () => {
    expect(feePeriods(domestic, '2027-03-05', 100_001)).toEqual([
      { from: null, to: '2027-02-12', percent: 0, feeYen: 0 },
      { from: '2027-02-13', to: '2027-02-25', percent: 20, feeYen: 20_000 },
      { from: '2027-02-26', to: '2027-03-03', percent: 30, feeYen: 30_000 },
      { from: '2027-03-04', to: '2027-03-04', percent: 40, feeYen: 40_000 },
      { from: '2027-03-05', to: '2027-03-05', percent: 50, feeYen: 50_000 },
    ]);
  });

  it('show on every day the fee that is charged on it', () => {
    const percent = fc.integer({ min: 0, max: 100 });
    const tier = fc.record({
      fromDay: fc.nat(60),
      percent,
      peakPercent: fc.option(percent),
    });
    const schedules = fc.uniqueArray(tier, {
      selector: ({ fromDay }) => fromDay,
      maxLength: 6,
    });
    fc.assert(
      fc.property(
        schedules,
        fc.nat(730),
        fc.nat(70),
        fc.nat(5_000_000),
        (schedule, offset, daysBefore, totalYen) => {
          const departure = addDays('2027-01-01', offset);
          const date = addDays(departure, -daysBefore);
          const shown = feePeriods(schedule, departure, totalYen).filter(
            ({ from, to }) => (from ?? date) <= date && date <= to,
          );
          expect(shown.map(({ feeYen }) => feeYen)).toEqual([
            feeAmount(totalYen, feePercentOn(schedule, departure, date)),
          ]);
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});
