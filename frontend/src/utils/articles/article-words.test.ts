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
    ['javascript:alert(1)', null],
    ['the station', null],
  ])('%s', (typed, address) => {
    expect(readLinkAddress(typed)).toBe(address);
  });
});
