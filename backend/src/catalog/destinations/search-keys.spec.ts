import fc from 'fast-check';
import { toKatakana } from 'wanakana';
import { searchKey } from './search-keys';

describe('searchKey', () => {
  it.each([
    ['Osaka', 'おおさか'],
    ['Kōbe', 'コウベ'],
    ['Kyushu', 'きゅうしゅう'],
    ['Sapporo', 'ｻｯﾎﾟﾛ'],
    ['Namba', 'なんば'],
    ['Hokkaido', 'ほっかいどう'],
    ['New York', 'new-york'],
  ])('gives %s and %s one key', (name, typed) => {
    expect(searchKey(typed)).toBe(searchKey(name));
  });

  it('reads hiragana and katakana alike', () => {
    const word = fc.string({
      unit: fc.constantFrom(...'あいうおかきこさしっとなんばほまょら'),
    });
    fc.assert(
      fc.property(
        word,
        (text) => searchKey(toKatakana(text)) === searchKey(text),
      ),
      { seed: 7 },
    );
  });

  it('leaves only letters and digits of any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) =>
        /^[\p{L}\p{N}]*$/u.test(searchKey(text)),
      ),
      { seed: 7 },
    );
  });
});
