import { checkDto, LegInputDto } from '@travel-booking/contract';
import {
  BLANK_LEG,
  theWayBack,
  typedMinutes,
  withoutUnusedFields,
} from './leg-input';

const DATE = '2027-02-01';
const FLIGHT: LegInputDto = {
  ...BLANK_LEG,
  mode: 'flight',
  carrier: 'ANA',
  serviceNumber: 'NH 186',
  travelClass: 'Economy',
  fromName: 'Haneda',
  fromAirport: 'HND',
  departureTime: '１９５０',
  toName: 'Honolulu',
  toAirport: 'HNL',
  toZone: 'Pacific/Honolulu',
  arrivalTime: '800',
};

test('the journey is timed as typed, across zones, and only when it can be', () => {
  expect(typedMinutes(FLIGHT, DATE)).toBe(430);
  expect(typedMinutes({ ...FLIGHT, toZone: 'Asia/Tokyo' }, DATE)).toBeNull();
  expect(typedMinutes({ ...FLIGHT, toZone: 'Pacific/' }, DATE)).toBeNull();
  expect(typedMinutes(BLANK_LEG, DATE)).toBeNull();
});

test('the way back swaps the ends and leaves the timetable to type', () => {
  expect(theWayBack(FLIGHT)).toMatchObject({
    fromAirport: 'HNL',
    fromZone: 'Pacific/Honolulu',
    toName: 'Haneda',
    serviceNumber: '',
    departureTime: '',
  });
});

test('a mistake in a field that a train hides does not hold up its save', () => {
  const problems = (mode: LegInputDto['mode']) =>
    checkDto(
      LegInputDto,
      withoutUnusedFields({ ...FLIGHT, mode, toAirport: 'H' }),
    ).fields;
  expect(problems('flight')).toEqual({ toAirport: 'airport_code' });
  expect(problems('rail')).toBeUndefined();
});
