import { isChildOn, overageChildren } from './ages';

const [adult, child] = [
  { birthDate: '1990-04-01' },
  { birthDate: '2020-04-01' },
];

it('counts a child as one until the twelfth birthday', () => {
  expect(isChildOn('2015-03-06', '2027-03-05')).toBe(true);
  expect(isChildOn('2015-03-05', '2027-03-05')).toBe(false);
});

it('names those in the children’s places who are too old', () => {
  expect(
    overageChildren(
      [adult, child, adult],
      { adults: 1, children: 2 },
      '2027-03-05',
    ),
  ).toEqual([2]);
});

it('accepts any order that has enough real children', () => {
  expect(
    overageChildren([child, adult], { adults: 1, children: 1 }, '2027-03-05'),
  ).toEqual([]);
});
