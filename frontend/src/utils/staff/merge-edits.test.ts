import fc from 'fast-check';
import { mergeEdits } from './merge-edits';

const opened = {
  title: 'Kyoto',
  nights: 2,
  titleJa: null as string | null,
  legs: [{ day: 1, legId: 'a' }],
};

test('keeps both people’s changes to different fields', () => {
  const theirs = { ...opened, nights: 3 };
  const mine = { ...opened, title: 'Kyoto in spring' };
  expect(mergeEdits(opened, mine, theirs)).toEqual({
    values: { ...opened, nights: 3, title: 'Kyoto in spring' },
    clashes: [],
  });
});

test('keeps mine and names the field when both changed it, unless to the same value', () => {
  const merged = mergeEdits(
    opened,
    { ...opened, title: 'Mine', nights: 4 },
    { ...opened, title: 'Theirs', nights: 4 },
  );
  expect(merged).toMatchObject({
    values: { title: 'Mine', nights: 4 },
    clashes: ['title'],
  });
});

test('a blank for a null, or keys in another order, is not a change of mine', () => {
  const theirs = { ...opened, titleJa: '京都', legs: [] };
  const mine = { ...opened, titleJa: '', legs: [{ legId: 'a', day: 1 }] };
  expect(mergeEdits(opened, mine, theirs)).toEqual({
    values: theirs,
    clashes: [],
  });
});

test('rows with ids are merged one by one, and a row that both touched is a clash', () => {
  const list = (...titles: string[]) => ({
    items: titles.map((title, index) => ({ id: `row-${index}`, title })),
  });
  const opened = list('Fly', 'Walk');
  expect(mergeEdits(opened, list('Sail', 'Walk'), list('Fly', 'Run'))).toEqual({
    values: list('Sail', 'Run'),
    clashes: [],
  });
  expect(mergeEdits(opened, list('Sail', 'Walk'), list('Ride', 'Run'))).toEqual(
    { values: list('Sail', 'Run'), clashes: ['items'] },
  );
  expect(mergeEdits(opened, list('Sail'), list('Fly', 'Run'))).toEqual({
    values: list('Sail'),
    clashes: ['items'],
  });
});

const step = (time: string, title: string) => ({
  day: 1,
  time,
  kind: 'activity',
  title,
  detail: '',
});
const [tea, walk, bath, zoo] = [
  step('10:00', 'Tea'),
  step('13:00', 'Walk'),
  step('17:00', 'Bath'),
  step('15:00', 'Zoo'),
];
const fee = (fromDay: number, percent: number) => ({
  fromDay,
  percent,
  peakPercent: null,
});
const leg = (legId: string, extraPerAdult = 0) => ({
  legId,
  direction: 'outbound',
  day: 1,
  extraPerAdult,
});

test.each<[string, unknown[], unknown[], unknown[], unknown[]]>([
  [
    'different steps edited',
    [tea, walk],
    [{ ...tea, title: 'Matcha' }, walk],
    [tea, { ...walk, time: '14:00' }],
    [
      { ...tea, title: 'Matcha' },
      { ...walk, time: '14:00' },
    ],
  ],
  [
    'different fields of one step edited',
    [tea],
    [{ ...tea, title: 'Matcha' }],
    [{ ...tea, time: '09:00' }],
    [step('09:00', 'Matcha')],
  ],
  ['a step added by each', [tea], [tea, bath], [tea, zoo], [tea, zoo, bath]],
  [
    'the same step added by both',
    [tea],
    [tea, bath, zoo],
    [tea, bath],
    [tea, bath, zoo],
  ],
  [
    'one step removed and the next edited',
    [tea, walk],
    [walk],
    [tea, { ...walk, title: 'Run' }],
    [{ ...walk, title: 'Run' }],
  ],
  [
    'different fees edited',
    [fee(7, 20), fee(1, 50)],
    [fee(7, 30), fee(1, 50)],
    [fee(7, 20), fee(2, 50)],
    [fee(7, 30), fee(2, 50)],
  ],
  [
    'a train repriced and one swapped',
    [leg('a'), leg('b')],
    [leg('a', 500), leg('b')],
    [leg('a'), leg('c')],
    [leg('a', 500), leg('c')],
  ],
  ['a picture added by each', ['a'], ['a', 'b'], ['a', 'c'], ['a', 'c', 'b']],
  [
    'a new cover and a picture removed',
    ['a', 'b', 'c'],
    ['c', 'a', 'b'],
    ['a', 'c'],
    ['c', 'a'],
  ],
])('both survive: %s', (_name, opened, mine, theirs, rows) => {
  expect(
    mergeEdits({ rows: opened }, { rows: mine }, { rows: theirs }),
  ).toEqual({ values: { rows }, clashes: [] });
});

test('whatever two people do to different steps, all of it is kept', () => {
  const action = fc.constantFrom('keep', 'edit', 'remove', 'add');
  const plans = fc.array(
    fc.record({ who: fc.constantFrom('me', 'them'), action }),
    { maxLength: 8 },
  );
  fc.assert(
    fc.property(plans, (plan) => {
      const after = (...people: string[]) => ({
        rows: plan.flatMap(({ who, action }, n) => {
          const row = {
            ...step(`0${n}:00`, `Step ${n}`),
            detail: `About ${n}`,
          };
          if (!people.includes(who)) return [row];
          const added = {
            ...step(`1${n}:00`, `New ${n}`),
            detail: `More ${n}`,
          };
          return {
            keep: [row],
            edit: [{ ...row, title: `Edited ${n}` }],
            remove: [],
            add: [row, added],
          }[action];
        }),
      });
      const { values, clashes } = mergeEdits(
        after(),
        after('me'),
        after('them'),
      );
      expect(clashes).toEqual([]);
      expect(new Set(values.rows)).toEqual(new Set(after('me', 'them').rows));
    }),
    { seed: 7 },
  );
});
