import fc from 'fast-check';
import {
  addDays,
  checkDto,
  datesInRange,
  ProductInputDto,
  productProblems,
  weekdayOf,
} from '..';

const id = (n: number) =>
  `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;
const OUT = { legId: id(1), direction: 'outbound', day: 1, isDefault: true };
const BACK = { legId: id(2), direction: 'return', day: 3, isDefault: true };
const STEP = { day: 2, time: '10:00', kind: 'activity', title: 'Walk' };

const PACKAGE = {
  type: 'stay_rail',
  title: 'Kyoto',
  destinationId: id(3),
  departureAreaId: id(4),
  accommodationId: id(5),
  nights: 2,
  legs: [OUT, BACK],
  roomPlans: [{ roomPlanId: id(6), isDefault: true }],
  published: true,
};

test.each([
  ['a whole package', {}, {}],
  ['a return after midnight', { legs: [OUT, { ...BACK, day: 4 }] }, {}],
  ['no return', { legs: [OUT] }, { legs: 'needs_return' }],
  ['no return, unpublished', { legs: [OUT], published: false }, {}],
  [
    'a return before check-out',
    { nights: 3 },
    { 'legs.1.day': 'before_check_out:4' },
  ],
  [
    'an outbound leg after check-in',
    { legs: [{ ...OUT, day: 2 }, BACK] },
    { 'legs.0.day': 'too_large:1' },
  ],
  [
    'nothing included one way',
    { legs: [{ ...OUT, isDefault: false }, BACK] },
    { 'legs.0.isDefault': 'one_default' },
  ],
  [
    'two included one way',
    { legs: [OUT, { ...OUT, legId: id(7) }, BACK] },
    { 'legs.0.isDefault': 'one_default', 'legs.1.isDefault': 'one_default' },
  ],
  [
    'one leg twice',
    { legs: [OUT, { ...BACK, legId: OUT.legId }] },
    { 'legs.1.legId': 'listed_twice' },
  ],
  [
    'an extra on what is included',
    { legs: [{ ...OUT, extraPerChild: 1 }, BACK] },
    { 'legs.0.extraPerChild': 'default_is_free' },
  ],
  [
    'a hotel with no room plan',
    { roomPlans: [] },
    { roomPlans: 'needed_to_publish' },
  ],
  [
    'a step that ends as it starts',
    { outline: [{ ...STEP, endTime: '10:00' }] },
    { 'outline.0.endTime': 'not_after_start' },
  ],
  [
    'a step long after the trip',
    { outline: [{ ...STEP, day: 9 }] },
    { 'outline.0.day': 'too_large:5' },
  ],
  [
    'a fee that falls',
    {
      cancellationSchedule: [
        { fromDay: 7, percent: 30 },
        { fromDay: 1, percent: 20 },
      ],
    },
    { 'cancellationSchedule.1.percent': 'fee_falls' },
  ],
  [
    'a stay with a package’s parts',
    { type: 'stay' },
    {
      departureAreaId: 'not_for_type',
      legs: 'not_for_type',
      cancellationSchedule: 'needed_to_publish',
    },
  ],
])('productProblems: %s', (_name, changes, problems) => {
  expect(
    productProblems(
      checkDto(ProductInputDto, { ...PACKAGE, ...changes }).value!,
    ),
  ).toEqual(problems);
});

test('a range holds each chosen weekday once a week, in order', () => {
  fc.assert(
    fc.property(
      fc.nat(2000),
      fc.integer({ min: 1, max: 52 }),
      fc.subarray([0, 1, 2, 3, 4, 5, 6]),
      (start, weeks, weekdays) => {
        const dateFrom = addDays('2027-01-01', start);
        const dates = datesInRange({
          dateFrom,
          dateTo: addDays(dateFrom, weeks * 7 - 1),
          weekdays,
        });
        expect(dates).toHaveLength(weeks * weekdays.length);
        expect(dates).toEqual([...new Set(dates)].sort());
        expect([...new Set(dates.map(weekdayOf))].sort()).toEqual(weekdays);
      },
    ),
    { seed: 7 },
  );
});
