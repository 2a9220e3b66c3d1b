import { factsOf, openingOf } from './text-facts';

describe('facts of a text', () => {
  it('is not tipped by a quoted word in the other language', () => {
    expect(factsOf('The sign says 温泉, which means hot spring.').locale).toBe(
      'en',
    );
    expect(factsOf('駅の案内には Hot Spring と書いてあります。').locale).toBe(
      'ja',
    );
  });

  it('counts words in English and characters in Japanese', () => {
    expect(factsOf('word '.repeat(660)).readingMinutes).toBe(3);
    expect(factsOf('旅'.repeat(2000)).readingMinutes).toBe(4);
    expect(factsOf('').readingMinutes).toBe(1);
  });

  it('cuts an English opening between words', () => {
    expect(openingOf('lantern '.repeat(50), 'en')).toMatch(/ lantern…$/);
    expect(openingOf('Short.\nSweet.', 'en')).toBe('Short. Sweet.');
  });
});
