import type { ProductDto } from '@travel-booking/contract';
import { journeyOf, outlineDays } from './trip-outline';

const leg = (
  direction: string,
  day: number,
  departureTime: string,
  arrivalTime: string,
  arrivalDayOffset = 0,
) => ({
  ...{ direction, day, departureTime, arrivalTime, arrivalDayOffset },
  isDefault: true,
  mode: 'flight',
  fromZone: 'Asia/Tokyo',
  toZone: 'Asia/Tokyo',
});

function kindsByDay(fields: object, timeZone = 'Asia/Tokyo') {
  const product = {
    checkInDay: 1,
    outline: [],
    destination: { timeZone },
    accommodation: { checkInTime: '15:00', checkOutTime: '11:00' },
    ...fields,
  } as unknown as ProductDto;
  return outlineDays(product, journeyOf(product, '2027-03-12')).map((events) =>
    events.map(({ kind }) => kind),
  );
}

describe('outlineDays', () => {
  it('puts an evening flight to Honolulu before that morning there, and the landing at home on its own day', () => {
    const legs = [
      { ...leg('outbound', 1, '19:50', '08:00'), toZone: 'Pacific/Honolulu' },
      {
        ...leg('return', 4, '13:30', '17:25', 1),
        fromZone: 'Pacific/Honolulu',
      },
    ];
    expect(
      kindsByDay(
        { nights: 3, legs, outline: [{ day: 1, time: '09:30' }] },
        'Pacific/Honolulu',
      ),
    ).toEqual([
      ['leg', 'item', 'checkIn'],
      [],
      [],
      ['checkOut', 'leg'],
      ['arrival'],
    ]);
  });

  it('checks in only after a late train, and leaves out trains that are not included', () => {
    const legs = [
      leg('outbound', 1, '18:00', '20:15'),
      { ...leg('outbound', 1, '07:00', '09:15'), isDefault: false },
    ];
    expect(kindsByDay({ nights: 1, legs })).toEqual([
      ['leg', 'checkIn'],
      ['checkOut'],
    ]);
  });
});
