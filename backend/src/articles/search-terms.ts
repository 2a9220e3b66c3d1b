/**
 * Japanese has no spaces, and trigram indexes cannot serve the one- and
 * two-character words that people search for. So the text is cut up here: runs
 * of Japanese into single characters and pairs, anything else into words.
 * PostgreSQL only stores and matches the terms, whatever its locale.
 */
const JAPANESE = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー`;
const RUNS = new RegExp(
  `(?<japanese>[${JAPANESE}]+)|(?:(?![${JAPANESE}])[\\p{L}\\p{N}])+`,
  'gu',
);
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
const MAX_WORD_LENGTH = 40;
/** Far above any real article, and below what one `tsvector` can hold. */
const MAX_TERMS = 50_000;

interface Run {
  characters: string[];
  isJapanese: boolean;
}

/** Folds width, case, accents and katakana, so `ＯＮＳＥＮ`, `Kyōto` and `ラーメン` match as typed otherwise. */
function fold(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[ァ-ヶ]/g, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    );
}

function runsOf(text: string): Run[] {
  // Tokyo's full name would otherwise hold Kyoto's (京都).
  const parted = fold(text).replaceAll('東京都', '東京 都');
  return [...parted.matchAll(RUNS)].map((match) => ({
    characters: [...match[0]],
    isJapanese: match.groups?.japanese !== undefined,
  }));
}

function pairsOf({ characters }: Run): string[] {
  return characters.slice(1).map((next, index) => characters[index] + next);
}

function wordOf({ characters }: Run): string {
  return characters.slice(0, MAX_WORD_LENGTH).join('');
}

/** The `tsvector` literal under which a text is found. */
export function toSearchVector(text: string): string {
  const terms = runsOf(text).flatMap((run) =>
    run.isJapanese ? [...run.characters, ...pairsOf(run)] : [wordOf(run)],
  );
  return [...new Set(terms)].slice(0, MAX_TERMS).join(' ');
}

/**
 * The `tsquery` literal that needs every word of `typed`, or null when it holds
 * none. Terms are letters and digits only, so none can be read as an operator.
 */
export function toSearchQuery(typed: string): string | null {
  const terms = runsOf(typed).flatMap((run) => {
    if (!run.isJapanese) return [`${wordOf(run)}:*`];
    return run.characters.length === 1 ? run.characters : pairsOf(run);
  });
  return terms.length > 0 ? [...new Set(terms)].join(' & ') : null;
}
