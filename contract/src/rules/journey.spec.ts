import { FORMATS } from './format';
import { journeySteps, type Journey, type JourneyLeg } from './journey';
import { missedOn } from './missed';

const ZONE = 'Asia/Tokyo';
const flight = (day: number, departureTime: string, arrivalTime: string) =>
  ({
    direction: day === 1 ? 'outbound' : 'return',
    mode: 'flight',
    ...{ day, departureTime, arrivalTime, arrivalDayOffset: 0 },
    ...{ fromZone: ZONE, toZone: ZONE },
  }) as JourneyLeg;
const step = (day: number, time: string, kind: string, title: string) =>
  ({ day, time, endTime: null, kind, title, titleJa: null }) as never;

const [OUT, BACK] = [flight(1, '12:00', '14:30'), flight(3, '15:00', '17:30')];
const journey = (changes: Partial<Journey> = {}): Journey => ({
  departureDate: '2027-03-05',
  timeZone: ZONE,
  product: { nights: 2, checkInDay: 1 },
  outline: [
    step(1, '10:30', 'activity', 'Meet'),
    step(1, '15:40', 'transfer', 'Coach in'),
    step(3, '08:30', 'activity', 'Beach'),
    step(3, '12:00', 'transfer', 'Coach out'),
  ],
  includedLegs: [OUT, BACK],
  outboundLeg: OUT,
  returnLeg: BACK,
  returnDaysLater: 0,
  ...changes,
});
const order = (one: Journey) =>
  journeySteps(one, { checkInTime: '15:00', checkOutTime: '11:00' })
    .map(
      (each) =>
        `${FORMATS.en.time(each.start, ZONE)} ${each.kind === 'item' ? each.item.title : each.kind}`,
    )
    .join(', ');
const missed = (one: Journey) =>
  missedOn(one, 'half_board').map(({ title }) => title);

test('the included legs keep the outline as written', () => {
  expect(order(journey())).toBe(
    '10:30 Meet, 12:00 leg, 15:40 Coach in, 16:25 checkIn, 08:30 Beach, 11:00 checkOut, 12:00 Coach out, 15:00 leg',
  );
  expect(missed(journey())).toEqual([]);
});

test('the meeting and the coaches follow other flights, and the inn follows the coaches', () => {
  const other = journey({
    outboundLeg: flight(1, '15:00', '17:30'),
    returnLeg: flight(3, '10:00', '12:30'),
  });
  expect(order(other)).toBe(
    '13:30 Meet, 15:00 leg, 18:40 Coach in, 19:25 checkIn, 06:45 checkOut, 07:00 Coach out, 10:00 leg',
  );
  expect(missed(other)).toEqual(['Dinner', 'Breakfast', 'Beach']);
  expect(missedOn(other, 'room_only')).toHaveLength(1);
});

test('an activity needs time to happen before a flight', () => {
  const outline = [step(3, '08:30', 'activity', 'Beach')];
  const returnLeg = flight(3, '11:50', '14:20');
  expect(missed(journey({ outline, returnLeg }))).toEqual(['Beach']);
});

test('a later return has no coach, and the stay ends as written', () => {
  const later = journey({
    returnLeg: flight(6, '09:00', '11:30'),
    returnDaysLater: 3,
  });
  expect(missed(later)).toEqual(['Coach out']);
  expect(order(later)).toContain('08:30 Beach, 11:00 checkOut, 09:00 leg');
});

test('a dinner in the outline sets the hour, and is reported once', () => {
  const outline = [step(1, '20:30', 'activity', 'Late dinner')];
  const arriving = (time: string) =>
    missed(journey({ outline, outboundLeg: flight(1, '16:00', time) }));
  expect(arriving('19:00')).toEqual([]);
  expect(arriving('20:00')).toEqual(['Dinner']);
});
