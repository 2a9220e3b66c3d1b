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

test('edits to different rows of a list are both kept, unless the rows themselves changed', () => {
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
