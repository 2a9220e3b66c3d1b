import { expect, type Page, test } from '@playwright/test';
import { bodyPicturePath } from '@travel-booking/contract';
import fc from 'fast-check';
import { cleanBody } from '../backend/src/articles/clean-body';
import {
  FORMATS,
  TABLE_EDITS,
} from '../frontend/src/services/articles/rich-text/editor-protocol';

// The text area by itself, in a real browser: what it makes of typing and pasting.

const EDITOR_PAGE = require('../frontend/editor-page/build').editorPageHtml();
const ID = '0b9f6c1e-5f0a-4a57-9c55-1d6f3f1f2a10';

const post = (page: Page, type: string, payload: object) =>
  page.evaluate(
    (data) => document.dispatchEvent(new MessageEvent('message', { data })),
    JSON.stringify({ payload: { type, payload } }),
  );
const command = (page: Page, payload: object) =>
  post(page, 'article-command', payload);
const written = (page: Page) => page.evaluate<string>('window.written');

async function open(page: Page, body = '') {
  await page.setContent(EDITOR_PAGE);
  await page.evaluate(`window.written = ''; window.ReactNativeWebView = { postMessage: (json) => {
    const { type, payload } = JSON.parse(json); if (type === 'article-change') window.written = payload; } }`);
  const pictureSource = { origin: 'data:,', query: '' };
  await post(page, 'article-setup', {
    body,
    locale: 'ja',
    pictureSource,
    css: '',
  });
  await page.locator('.ProseMirror').focus();
}

const paste = (page: Page, text: string, type = 'text/html') =>
  page.evaluate(
    ([format, data]) => {
      const clipboardData = new DataTransfer();
      clipboardData.setData(format, data);
      document
        .querySelector('.ProseMirror')!
        .dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
    },
    [type, text],
  );

const link = (href: string, text = href) => `<a href="${href}">${text}</a>`;

test('a link ends where it ends', async ({ page, context }) => {
  await open(page);
  await page.keyboard.type('詳しくは');
  await command(page, { kind: 'link', href: 'tel:03-1234-5678' });
  await page.keyboard.type('まで。');
  expect(await written(page)).toBe(
    `<p>詳しくは${link('tel:03-1234-5678', '03-1234-5678')}まで。</p>`,
  );

  await open(page);
  await page.keyboard.type('詳しくは');
  await page.keyboard.press('Control+a');
  await command(page, { kind: 'link', href: 'https://example.jp/' });
  await page.keyboard.type('こちら');
  expect(await written(page)).toBe(
    `<p>${link('https://example.jp/', '詳しくは')}こちら</p>`,
  );

  await open(page);
  await paste(
    page,
    '公式サイト（https://example.jp/d）をご覧ください。',
    'text/plain',
  );
  expect(await written(page)).toBe(
    `<p>公式サイト（${link('https://example.jp/d')}）をご覧ください。</p>`,
  );

  await open(page);
  await page.keyboard.type('https://example.jp/yoyaku');
  const inputMethod = await context.newCDPSession(page);
  for (const text of ['、', '、または', '、またはてんとうで'])
    await inputMethod.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  await inputMethod.send('Input.insertText', { text: '、または店頭で。' });
  await expect
    .poll(() => written(page))
    .toBe(`<p>${link('https://example.jp/yoyaku')}、または店頭で。</p>`);
});

test('a list’s start, a struck price, readings and a table are kept, and an empty last bullet is not', async ({
  page,
}) => {
  await open(page);
  await paste(
    page,
    '<p><del>12,000円</del> 9,800円 <ruby>太<rp>(</rp><rt>うず</rt><rp>)</rp>秦<rt>まさ</rt>へ</ruby></p>' +
      '<table style="width:9px"><caption>運賃</caption><tr><th colspan="2" align="right">バス</th></tr><tr><td>大人</td><td>230円</td></tr></table>' +
      '<ol start="3"><li>乗る</li></ol>',
  );
  await page.keyboard.press('Enter');

  expect(await written(page)).toBe(
    '<p><s>12,000円</s> 9,800円 <ruby>太<rt>うず</rt></ruby><ruby>秦<rt>まさ</rt></ruby>へ</p><p>運賃</p>' +
      '<table><tbody><tr><th colspan="2"><p>バス</p></th></tr><tr><td><p>大人</p></td><td><p>230円</p></td></tr></tbody></table>' +
      '<ol start="3"><li><p>乗る</p></li></ol>',
  );
});

const anyAction = fc.oneof(
  fc.record({
    text: fc.constantFrom(
      '温泉',
      '　字下げ',
      'a<b>&amp;"',
      'https://example.jp/?a=1&b=2',
      '😀',
    ),
  }),
  fc.record({
    key: fc.constantFrom(
      'Enter',
      'Shift+Enter',
      'Backspace',
      'ArrowUp',
      'Shift+ArrowLeft',
    ),
  }),
  fc.record({
    html: fc.constantFrom(
      '<ol start="7" type="a"><li>七<ul><li>内</li></ul></li></ol>',
      '<a href="https://example.jp/" title="t" class="c" target="_blank"><b>外</b></a>',
      '<table><tr><td rowspan="2" style="text-align:right" colwidth="90">縦</td><td>1</td></tr><tr><td></td></tr></table>',
      '<h1>見出し<ruby>宿<rt>やど</rt></ruby></h1><blockquote><strike>旧</strike></blockquote>',
      `<figure><img src="${bodyPicturePath(ID)}" alt="&quot;門&quot;"><figcaption>6 &lt; 7</figcaption></figure>`,
    ),
  }),
  fc.record({
    run: fc.constantFrom<object>(
      ...FORMATS.map((format) => ({ kind: 'toggle', format })),
      ...TABLE_EDITS.map((edit) => ({ kind: 'editTable', edit })),
      { kind: 'insertTable' },
      { kind: 'undo' },
      { kind: 'link', href: 'mailto:desk@example.jp' },
      { kind: 'setRuby', ruby: { word: '太秦', reading: '<うずまさ>' } },
      { kind: 'insertChip', chip: { destinationId: ID, label: '京都' } },
      {
        kind: 'setPicture',
        picture: { pictureId: ID, alt: '門', caption: '' },
      },
    ),
  }),
);

test('whatever the editor can produce reaches the reader unchanged', async ({
  page,
}) => {
  /** The markup as a browser understands it, and its characters. */
  const parsed = (html: string) =>
    page.evaluate((markup) => {
      const { body } = new DOMParser().parseFromString(markup, 'text/html');
      return {
        html: body.innerHTML,
        text: body.textContent!.replace(/\s/g, ''),
      };
    }, html);

  await fc.assert(
    fc.asyncProperty(
      fc.array(anyAction, { minLength: 8, maxLength: 20 }),
      async (actions) => {
        await open(page);
        for (const action of actions) {
          if ('text' in action) await page.keyboard.insertText(action.text);
          else if ('key' in action) await page.keyboard.press(action.key);
          else if ('html' in action) await paste(page, action.html);
          else await command(page, action.run);
        }
        const sent = await written(page);
        const shown = await page.locator('.ProseMirror').innerHTML();

        const read = await parsed(cleanBody(sent));

        expect(read.html).toBe((await parsed(sent)).html);
        expect(read.text).toBe((await parsed(shown)).text);
      },
    ),
    { seed: 5, numRuns: 40, endOnFailure: true },
  );
});
