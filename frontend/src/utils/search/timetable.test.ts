import { leg } from '../../../test/offers';
import { timetableOf, withLeg } from './timetable';

const NOON = leg('noon', '12:00', '14:15', {
  stops: [
    { name: 'Shinagawa', nameJa: null, time: '12:07', use: 'board' },
    { name: 'Shin-Yokohama', nameJa: null, time: '12:18', use: 'board' },
  ],
});
const DAY = [
  leg('express', '12:10', '14:20'),
  NOON,
  leg('from-march', '09:00', '11:15', { status: 'not_running' }),
];

it('lists the trains that call at the chosen station, at their times there', () => {
  const all = timetableOf(DAY, {})!;
  expect(all.ons.map(({ name }) => name)).toEqual([
    'Tokyo',
    'Shinagawa',
    'Shin-Yokohama',
  ]);
  expect(all.legs.map(({ id }) => id)).toEqual(['noon', 'express']);
  expect(timetableOf(DAY, { from: 'Shin-Yokohama' })!.legs).toMatchObject([
    { id: 'noon', fromName: 'Shin-Yokohama', departureTime: '12:18' },
  ]);
});

it('falls back to the ends of the line for stations that no train has', () => {
  expect(timetableOf(DAY, { from: 'Ueno', to: 'Nara' })).toMatchObject({
    from: 'Tokyo',
    to: 'Kyoto',
  });
});

it('names a station only where it is not the end of the line', () => {
  expect(
    withLeg({ roomPlanId: 'twin', outboundTo: 'Nagoya' }, NOON, {
      from: 'Shinagawa',
      to: 'Kyoto',
    }),
  ).toEqual({
    roomPlanId: 'twin',
    outboundLegId: 'noon',
    outboundFrom: 'Shinagawa',
  });
});
