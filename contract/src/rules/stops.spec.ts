import { boardedLeg, retimed, stopProblems, type StoppingLeg } from './stops';

const stop = (name: string, time: string, use: 'board' | 'alight') => ({
  name,
  nameJa: null,
  time,
  use,
});

const SLEEPER: StoppingLeg = {
  fromName: 'Tokyo',
  fromNameJa: '東京',
  departureTime: '21:50',
  toName: 'Takamatsu',
  toNameJa: '高松',
  arrivalTime: '07:27',
  arrivalDayOffset: 1,
  stops: [
    stop('Yokohama', '22:15', 'board'),
    stop('Atami', '23:21', 'alight'),
    stop('Okayama', '06:27', 'alight'),
  ],
};

it('rides between the chosen stations, and arrives on the right day', () => {
  expect(boardedLeg(SLEEPER)).toEqual(SLEEPER);
  expect(boardedLeg(SLEEPER, 'Yokohama', 'Okayama')).toMatchObject({
    fromName: 'Yokohama',
    departureTime: '22:15',
    toName: 'Okayama',
    arrivalTime: '06:27',
    arrivalDayOffset: 1,
  });
  expect(boardedLeg(SLEEPER, undefined, 'Atami').arrivalDayOffset).toBe(0);
});

it('gets on only where that is allowed', () => {
  expect(boardedLeg(SLEEPER, 'Okayama').fromName).toBe('Tokyo');
});

it('moves the stops with the run', () => {
  const late = retimed(SLEEPER, {
    departureTime: '22:20',
    arrivalTime: '08:27',
    arrivalDayOffset: 1,
  });
  expect(late.stops.map(({ time }) => time)).toEqual([
    '22:45',
    '00:21',
    '07:27',
  ]);
  expect(stopProblems(late)).toEqual({});
});

it.each([
  [
    [stop('Yokohama', '21:00', 'board')],
    { 'stops.0.time': 'stop_out_of_order' },
  ],
  [
    [stop('Okayama', '07:27', 'alight')],
    { 'stops.0.time': 'stop_out_of_order' },
  ],
  [[stop('Tokyo', '22:00', 'board')], { 'stops.0.name': 'listed_twice' }],
  [
    [stop('Atami', '23:21', 'alight'), stop('Numazu', '23:39', 'board')],
    { 'stops.1.use': 'boards_after_alighting' },
  ],
])('refuses the stops %j', (stops, problems) => {
  expect(stopProblems({ ...SLEEPER, stops })).toEqual(problems);
});
