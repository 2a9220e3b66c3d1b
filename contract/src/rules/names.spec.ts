import fc from 'fast-check';
import {
  cleanLatinName,
  isLatinName,
  joinLatinName,
  splitLatinName,
  ticketName,
} from './names';

test.each([
  ['ＳＡＴＯ\u3000ＨＡＮＡ', 'SATO HANA', 'SATO HANA'],
  [' sato  hana ', 'SATO HANA', 'SATO HANA'],
  ['SATO/HANA', 'SATO HANA', 'SATO HANA'],
  ['Satō', 'SATŌ', 'SATO'],
  ['O’Neil', "O'NEIL", 'ONEIL'],
  ['Anne-Marie', 'ANNE-MARIE', 'ANNE MARIE'],
  ['José', 'JOSÉ', 'JOSE'],
  ['Nguyễn Đức', 'NGUYỄN ĐỨC', 'NGUYEN DUC'],
  ['Ohno', 'OHNO', 'OHNO'],
  ['a'.repeat(40), 'A'.repeat(40), 'A'.repeat(40)],
])('%j is kept as %j and ticketed as %j', (typed, kept, onTicket) => {
  expect(cleanLatinName(typed)).toBe(kept);
  expect(isLatinName(kept)).toBe(true);
  expect(ticketName(kept)).toBe(onTicket);
});

test.each(['佐藤', 'サトウ', '---', '', 'SATO 2', 'САТО', 'A'.repeat(41)])(
  '%j is refused',
  (typed) => {
    expect(isLatinName(cleanLatinName(typed))).toBe(false);
  },
);

test('a name splits back into the parts that made it', () => {
  const words = fc.stringMatching(/^[A-Z]{1,6}( [A-Z]{1,6}){0,2}$/);
  fc.assert(
    fc.property(words, fc.oneof(words, fc.constant('')), (family, given) => {
      expect(splitLatinName(joinLatinName({ family, given }), family)).toEqual({
        family,
        given,
      });
    }),
    { seed: 2 },
  );
});
