import { toRomaji } from 'wanakana';

/**
 * One spelling for the many ways of writing a place: width, case, macrons,
 * kana and long vowels fall away, so Kyōto, kyouto and ｷｮｳﾄ all give "kyoto".
 * Kanji stay as they are. Text with no letter or digit gives "".
 */
export function searchKey(text: string): string {
  return toRomaji(text.normalize('NFKC').replace(/[^\p{L}\p{N}]/gu, ''))
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/o[ou]+/g, 'o')
    .replace(/([aiue])\1+/g, '$1')
    .replace(/m(?=[bmp])/g, 'n');
}

export function searchKeysOf(names: readonly (string | null)[]): string[] {
  const keys = names.map((name) => searchKey(name ?? ''));
  return [...new Set(keys)].filter((key) => key !== '');
}

const HEPBURN: Record<string, string> = {
  sy: 'sh',
  ty: 'ch',
  cy: 'ch',
  zy: 'j',
  jy: 'j',
  si: 'shi',
  ti: 'chi',
  tu: 'tsu',
  zi: 'ji',
  di: 'ji',
  du: 'zu',
  hu: 'fu',
};
const OTHER_ROMANISATION = /[stczj]y|[stzd]i|[td]u|(?<![sc])hu/g;

const PREFECTURE_BEFORE = /^(東京都|北海道|京都府|大阪府|.{2,3}県)(?=..)/u;
const KIND_AFTER =
  /(?<=..)([都府県市区町村郡島駅]|地方|温泉)$|(?<=....)(prefecture|city|station|ken|fu|shi|to|eki|onsen)$/u;

/**
 * A typed text's key, and then the keys to try in turn when that finds nothing: as Hepburn spells it
 * (hirosima, ohsaka), and without the word for its kind (沖縄県, Kyoto city) or the prefecture before it.
 */
export function keysToTry(text: string): string[] {
  const typed = searchKey(text);
  const hepburn = typed.replace(
    OTHER_ROMANISATION,
    (letters) => HEPBURN[letters],
  );
  const spellings = [
    typed,
    hepburn.replace(/oh(?![aiueoy])/g, 'o'),
    hepburn.replaceAll('oh', 'o'),
  ];
  const bare = [...spellings, typed.replace(PREFECTURE_BEFORE, '')];
  return [
    ...new Set([...bare, ...bare.map((key) => key.replace(KIND_AFTER, ''))]),
  ];
}
