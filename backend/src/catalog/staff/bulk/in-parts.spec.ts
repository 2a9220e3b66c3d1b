import { inParts } from './in-parts';

test('parts follow the order of the keys, and never divide one', () => {
  const days = ['c1', 'a1', 'b1', 'd1', 'b2', 'e1', 'b3'];
  expect(inParts(days, 2, ([owner]) => owner)).toEqual([
    ['a1', 'b1', 'b2', 'b3'],
    ['c1', 'd1'],
    ['e1'],
  ]);
  expect(inParts([], 2, String)).toEqual([]);
});
