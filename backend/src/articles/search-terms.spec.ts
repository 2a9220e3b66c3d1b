import fc from 'fast-check';
import { toSearchQuery, toSearchVector } from './search-terms';

function isFound(text: string, typed: string) {
  const terms = toSearchVector(text).split(' ');
  return toSearchQuery(typed)!
    .split(' & ')
    .every((wanted) =>
      wanted.endsWith(':*')
        ? terms.some((term) => term.startsWith(wanted.slice(0, -2)))
        : terms.includes(wanted),
    );
}

describe('search terms', () => {
  it('finds any stretch of a Japanese text', () => {
    const japanese = fc.array(fc.constantFrom(...'京都温泉のがパンー々𠮷'), {
      minLength: 1,
    });
    fc.assert(
      fc.property(japanese, japanese, japanese, (before, wanted, after) =>
        isFound([...before, ...wanted, ...after].join(''), wanted.join('')),
      ),
      { seed: 5 },
    );
  });

  it.each([
    ['Kyōto', 'KYOTO', true],
    ['ラーメン', 'らーめん', true],
    ['ガイド', 'ｶﾞｲﾄﾞ', true],
    ['JR奈良線', 'jr', true],
    ['東京都の宿', '東京都', true],
    ['東京都の宿', '京都', false],
    ['パン', 'ハン', false],
    ['温かい泉', '温泉', false],
  ])('in %s, %s is found: %s', (text, typed, found) => {
    expect(isFound(text, typed)).toBe(found);
  });

  it('never lets typed punctuation become an operator', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), fc.string(), (any, ascii) => {
        const terms = toSearchQuery(any + ascii)?.split(' & ') ?? [];
        for (const term of terms)
          expect(term).toMatch(/^[^\s!&|()<>:'\\*]+(:\*)?$/);
      }),
      { seed: 5 },
    );
  });
});
