import { chipMarkup, pictureIdsIn } from '@travel-booking/contract';
import fc from 'fast-check';
import { cleanBody, resolveReferences } from './clean-body';

const KYOTO = '0b9f6c1e-5f0a-4a57-9c55-1d6f3f1f2a10';
const PICTURE = '7c1d2e3f-4a5b-4c6d-8e7f-9a0b1c2d3e4f';
const UNKNOWN = 'ffffffff-ffff-4fff-8fff-ffffffffffff';

const save = (html: string) =>
  resolveReferences(cleanBody(html), {
    destinationNames: new Map([[KYOTO, 'Kyoto & <Uji>']]),
    pictureIds: new Set([PICTURE]),
  });

const PIECES = [
  ...'p h1 h2 h5 ul ol li blockquote b em div table td figure figcaption script style iframe svg math textarea select span a tr th s del ruby rt rp'
    .split(' ')
    .flatMap((tag) => [`<${tag}>`, `</${tag}>`]),
  `<span data-destination="${KYOTO}">`,
  `<span data-destination="${UNKNOWN}">`,
  `<img alt='a "<b>"' src="/pictures/${PICTURE}/320" onerror="x()">`,
  `<img src="/pictures/${UNKNOWN}/320">`,
  '<img src="https://example.org/a.png">',
  '<ol start="3" style="color:red">',
  '<td colspan="2" rowspan="x">',
  '<a href="https://example.org/?a=1&b=2" onclick="x()">',
  '<a href=" java\nscript:x()">',
  ...['<br>', '<!--', '-->', '<![CDATA[', '<', '>', '&', '&lt;', '&amp;lt;'],
  ...['"', ' ', '\n', '&nbsp;', 'text', '温泉'],
];
const anyMarkup = fc
  .array(fc.constantFrom(...PIECES), { maxLength: 40, size: 'max' })
  .map((pieces) => pieces.join(''));

const ALLOWED_TAG = new RegExp(
  [
    '^</?(p|h2|h3|ul|ol|li|blockquote|strong|em|figure|figcaption)>$',
    '^</?(s|ruby|rt|table|tbody|tr|th|td)>$',
    '^(<ol start="3">|<td colspan="2">)$',
    '^(</a>|</span>|<br />)$',
    '^<a href="https://example.org/[^"]*">$',
    `^<span data-destination="${KYOTO}">$`,
    `^<img src="/pictures/${PICTURE}/1280" alt="[^"]*" />$`,
  ].join('|'),
);

describe('cleaning an article body', () => {
  it('removes scripts, event attributes, script links, frames and foreign pictures, and keeps the rest', () => {
    const body = save(
      `<h1 style="color:red">Day one</h1><script>alert(1)</script>` +
        `<p onclick="alert(1)">Walk <a href="javascript:alert(1)">here</a> and <a href="https://example.org/" target="_top"><b>there</b></a>.</p>` +
        `<iframe src="https://example.org/">old browser</iframe><img src="https://example.org/pictures/${PICTURE}/320"><ul><li>Tea</li></ul>`,
    );

    expect(body).toBe(
      '<h2>Day one</h2><p>Walk here and <a href="https://example.org/"><strong>there</strong></a>.</p><ul><li>Tea</li></ul>',
    );
  });

  it('keeps a list’s start, struck text, readings and tables, and drops an empty bullet', () => {
    expect(
      save(
        '<ol start="3"><li><p><del>12,000円</del> 9,800円</p></li><li><p></p></li></ol>' +
          '<p><ruby>太秦<rp>(</rp><rt>うずまさ</rt><rp>)</rp></ruby></p>' +
          '<table border="1"><tr><th colspan="2">バス</th></tr><tr><td>9:00</td><td></td></tr></table>',
      ),
    ).toBe(
      '<ol start="3"><li><p><s>12,000円</s> 9,800円</p></li></ol>' +
        '<p><ruby>太秦<rt>うずまさ</rt></ruby></p>' +
        '<table><tr><th colspan="2">バス</th></tr><tr><td>9:00</td><td></td></tr></table>',
    );
  });

  it('names a chip after its destination, and leaves the words of an unknown one', () => {
    expect(
      save(
        `<p>${chipMarkup(KYOTO, 'Old name')} or ${chipMarkup(UNKNOWN, 'Atlantis')}</p>`,
      ),
    ).toBe(`<p>${chipMarkup(KYOTO, 'Kyoto & <Uji>')} or Atlantis</p>`);
  });

  it('spells every stored picture one way, with or without alt text', () => {
    const body = save(
      `<img width="9" src="/pictures/${PICTURE}/640"><img src="/pictures/${UNKNOWN}/640">`,
    );

    expect(body).toBe(`<img src="/pictures/${PICTURE}/1280" alt="" />`);
    expect(pictureIdsIn(body)).toEqual([PICTURE]);
  });

  it('leaves only allowed tags, and nothing for a second save to change', () => {
    fc.assert(
      fc.property(anyMarkup, (html) => {
        const body = save(html);
        const strays = (body.match(/<[^>]*>?/g) ?? []).filter(
          (tag) => !ALLOWED_TAG.test(tag),
        );
        expect(strays).toEqual([]);
        expect(save(body)).toBe(body);
      }),
      { seed: 5, numRuns: 1000 },
    );
  });
});
