import { expect, type Page, test } from '@playwright/test';
import { chipMarkup } from '@travel-booking/contract';
import {
  READER_SCRIPT,
  readerPage,
} from '../frontend/src/services/articles/reader-page';

const { editorPageHtml } = require('../frontend/editor-page/build');

// The two pages that a phone's web view shows, run in a real browser with the bridge stood in for.

const KYOTO = '0b9f6c1e-5f0a-4a57-9c55-1d6f3f1f2a10';

const openBridge = (page: Page) =>
  page.evaluate(
    'window.sent = []; window.ReactNativeWebView = { postMessage: (json) => sent.push(JSON.parse(json)) }',
  );
const sent = (page: Page) => page.evaluate<any[]>('sent');

test('the phone’s reader page reports taps and its height, and neither runs nor fetches anything', async ({
  page,
}) => {
  const fetched: string[] = [];
  await page.route('**', (route) => {
    fetched.push(route.request().url());
    return route.abort();
  });
  const uncleaned =
    '<script>window.ran = true</script><img src="https://example.com/a.png" onerror="window.ran = true">' +
    `<p><button data-destination="${KYOTO}">Kyoto<small> · ¥1</small></button> <a href="https://example.com/">Link</a></p>`;
  await page.setContent(readerPage(uncleaned, 'en', 17));
  await openBridge(page);
  await page.evaluate(READER_SCRIPT);

  await page.locator('small').click();
  await page.getByRole('link').click();

  const height = await page.evaluate(
    () => document.body.getBoundingClientRect().height,
  );
  expect(await sent(page)).toEqual(
    expect.arrayContaining([
      { kind: 'height', height: Math.ceil(height) },
      { kind: 'chip', destinationId: KYOTO },
      { kind: 'link', href: 'https://example.com/' },
    ]),
  );
  expect(await page.evaluate('window.ran')).toBeUndefined();
  expect(fetched).toEqual([]);
});

test('the phone’s editor page obeys each bridge message once and reports the text', async ({
  page,
}) => {
  const post = (id: string, type: string, payload: object) =>
    page.evaluate(
      (data) => document.dispatchEvent(new MessageEvent('message', { data })),
      JSON.stringify({ type: 'action', id, payload: { type, payload } }),
    );
  await page.setContent(editorPageHtml());
  await openBridge(page);
  await post('1', 'article-setup', {
    body: '<p>To</p>',
    locale: 'en',
    label: 'Text',
    placeholder: '',
    pictureSource: { origin: '', query: '' },
    css: '',
  });
  await page.getByRole('textbox', { name: 'Text' }).click();
  await page.keyboard.press('End');
  await page.keyboard.type(' see ');

  const insert = {
    kind: 'insertChip',
    chip: { destinationId: KYOTO, label: 'Kyoto' },
  };
  await post('2', 'article-command', insert);
  await post('2', 'article-command', insert);

  expect(
    (await sent(page)).findLast(({ type }) => type === 'article-change')
      .payload,
  ).toBe(`<p>To see ${chipMarkup(KYOTO, 'Kyoto')}</p>`);
});
