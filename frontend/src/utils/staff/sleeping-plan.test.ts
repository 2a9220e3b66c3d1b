import { sleepingPlan } from './sleeping-plan';

const party = { adults: 3, children: 1, infants: 1 };

test('shares the party evenly among the fewest rooms', () => {
  expect(sleepingPlan(party, 3, undefined, [])).toEqual({
    rooms: [
      { adults: 2, children: 0, infants: 1 },
      { adults: 1, children: 1, infants: 0 },
    ],
    roomOf: [0, 0, 1, 1, 0],
  });
});

test('moves those who were put in a room, unless that room is gone', () => {
  expect(sleepingPlan(party, 3, 2, [undefined, 2, undefined, 0])).toEqual({
    rooms: [
      { adults: 2, children: 1, infants: 1 },
      { adults: 1, children: 0, infants: 0 },
    ],
    roomOf: [0, 0, 1, 0, 0],
  });
});
