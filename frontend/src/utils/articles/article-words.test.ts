import { findAddresses } from './find-addresses';
import { readLinkAddress } from './link-address';
import { findMentions, namesOf } from './place-mentions';

const PLACES = [
  ['Kyoto', '京都'],
  ['Tokyo', '東京'],
  ['Nara', '奈良'],
  ['Okinawa', '沖縄'],
  ['Kyushu and Okinawa', '九州・沖縄'],
  ['St. Moritz (GR)', null],
].map(([name, nameJa]) => namesOf({ id: name, name, nameJa }));

describe('places named in a text', () => {
  it.each([
    ['From KYOTO to Nara.', ['Kyoto', 'Nara']],
    ['The post town of Narai', []],
    ['東京都から京都へ', ['Tokyo', 'Kyoto']],
    ['Okinawa, or Kyushu', ['Okinawa', 'Kyushu and Okinawa']],
    ['St. Moritz (GR), not Sty Moritz GR', ['St. Moritz (GR)']],
  ])('%s', (text, ids) => {
    expect(findMentions(text, PLACES).map(({ placeId }) => placeId)).toEqual(
      ids,
    );
  });
});

describe('a typed link', () => {
  it.each([
    [' example.com/a?b=1 ', 'https://example.com/a?b=1'],
    ['ｈｔｔｐｓ：／／ｅｘａｍｐｌｅ．ｃｏｍ', 'https://example.com'],
    ['desk@example.com', 'mailto:desk@example.com'],
    ['０３－１２３４－５６７８', 'tel:03-1234-5678'],
    ['TEL 03(1234)5678', 'tel:03-1234-5678'],
    ['+81 (0)3 1234 5678', 'tel:+81-3-1234-5678'],
    ['12', null],
    ['javascript:alert(1)', null],
    ['the station', null],
  ])('%s', (typed, address) => {
    expect(readLinkAddress(typed)).toBe(address);
  });
});

describe('an address in running text', () => {
  it.each([
    [
      '公式サイト（https://example.jp/d）をご覧ください。',
      'https://example.jp/d',
    ],
    ['https://example.jp/yoyaku、または店頭で。', 'https://example.jp/yoyaku'],
    ['詳しくはwww.example.jpへ', 'https://www.example.jp'],
    [
      '(see https://example.com/Nara_(city)).',
      'https://example.com/Nara_(city)',
    ],
    ['ご相談はdesk@example.jpまで', 'mailto:desk@example.jp'],
  ])('%s', (text, href) => {
    expect(findAddresses(text)).toMatchObject([{ href }]);
  });
});
