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
