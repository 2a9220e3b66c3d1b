import { isChildOn } from './ages';

it('counts a child as one until the twelfth birthday', () => {
  expect(isChildOn('2015-03-06', '2027-03-05')).toBe(true);
  expect(isChildOn('2015-03-05', '2027-03-05')).toBe(false);
});
