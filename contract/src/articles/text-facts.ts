import type { Locale } from '../common/locale';

const JAPANESE_CHARACTER = /[々\u3040-\u30ff\u3400-\u9fff]/g;
const LATIN_WORD = /[\w\u00c0-\u024f][\w\u00c0-\u024f'’-]*/g;
const WORDS_A_MINUTE = 220;
const JAPANESE_CHARACTERS_A_MINUTE = 500;
const OPENING_LENGTH: Record<Locale, number> = { en: 160, ja: 80 };

export interface TextFacts {
  locale: Locale;
  readingMinutes: number;
}

/** A text is in whichever language takes longer to read, so a quoted word doesn't tip it. */
export function factsOf(text: string): TextFacts {
  const japaneseMinutes =
    (text.match(JAPANESE_CHARACTER)?.length ?? 0) /
    JAPANESE_CHARACTERS_A_MINUTE;
  const englishMinutes = (text.match(LATIN_WORD)?.length ?? 0) / WORDS_A_MINUTE;
  return {
    locale: japaneseMinutes > englishMinutes ? 'ja' : 'en',
    readingMinutes: Math.max(1, Math.ceil(japaneseMinutes + englishMinutes)),
  };
}

/** The start of a text, which stands in for a summary that the editor left out. */
export function openingOf(text: string, locale: Locale): string {
  const limit = OPENING_LENGTH[locale];
  const characters = [...text.slice(0, limit * 4).replace(/\s+/g, ' ')];
  if (characters.length <= limit) return characters.join('');
  const cut = characters.slice(0, limit).join('');
  return `${locale === 'en' ? cut.replace(/ \S*$/, '') : cut}…`;
}
