import type { Page } from '@playwright/test';
import { join } from 'node:path';
import { ja } from '../frontend/src/locales/ja';
import { articleEditor } from '../frontend/src/locales/ja/article-editor';
import { articleText } from './support/articles';
import { expect, expectAccessible, test } from './support/fixtures';
import { openAs } from './support/sign-in';

const { articles, common, search } = ja;
const { editor: words, fields, publishing } = articleEditor;
const TITLE = '奈良、鹿より早起き';
const PHOTO = join(__dirname, '../frontend/assets/icon.png');

test.use({ locale: 'ja-JP' });

const button = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).filter({ visible: true });
const field = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });

/** A text's markup without what only the editor or only the reader adds. */
const outline = (root: Element) =>
  [...root.querySelectorAll('a, s, ruby, ol, li, th, td, figcaption')].map(
    (part) =>
      `${part.localName} ${part.getAttribute('href') ?? part.getAttribute('start') ?? ''} ${part.textContent}`,
  );

test('an article written in Japanese is read the same online and off, and leads to a hold at its chip’s price', async ({
  page,
  context,
  server,
}) => {
  const editor = await server.as('editor@example.com');
  await openAs(page, editor, 'staff/articles');
  await button(page, articleEditor.desk.new).first().click();
  const text = field(page, fields.body);
  const sheet = page.getByRole('dialog');
  await field(page, fields.title).fill(TITLE);
  await text.click();
  await button(page, words.insertChip).click();
  await sheet.getByRole('textbox').fill('なら');
  await sheet.getByRole('button', { name: /^奈良/ }).click();
  await expect(text).toBeFocused();
  await page.keyboard.type('の朝は');
  await button(page, words.ruby).click();
  await field(page, words.rubyWord).fill('飛火野');
  await field(page, words.rubyReading).fill('とびひの');
  await button(page, common.done).click();
  await expect(text).toBeFocused();
  await page.keyboard.type('から。予約はhttps://example.jp/yoyaku、または');
  await button(page, words.link).click();
  await field(page, words.linkAddress).fill('０３－１２３４－５６７８');
  await button(page, common.done).click();
  await expect(text).toBeFocused();
  await page.keyboard.type('まで。\n');
  await button(page, words.insertTable).click();
  await expect(text).toBeFocused();
  await page.keyboard.type('区間');
  for (const cell of ['運賃', '京都 → 奈良', '720円']) {
    await page.keyboard.press('Tab');
    await page.keyboard.type(cell);
  }
  await page.keyboard.press('Tab');
  await button(page, words.editTable).click();
  await button(page, words.tableEdits.deleteRow).click();

  let finishUpload = () => {};
  const uploading = new Promise<void>((resolve) => (finishUpload = resolve));
  await page.route('**/staff/pictures', (route) =>
    uploading.then(() => route.continue()),
  );
  const choosePhoto = async (label: string) => {
    const chooser = page.waitForEvent('filechooser');
    await button(page, `${label}: ${articleEditor.picture.choose}`).click();
    await (await chooser).setFiles(PHOTO);
  };
  await page.getByRole('tab', { name: words.tabs.details }).click();
  await button(page, words.addTrip).click();
  await sheet.getByRole('button', { name: /奈良/ }).first().click();
  await choosePhoto(fields.hero);
  await button(page, publishing.open).click();
  await expect(button(page, publishing.now)).toBeDisabled();
  finishUpload();
  await expect(button(page, publishing.now)).toBeEnabled();
  await button(page, common.close).last().click();

  await page.getByRole('tab', { name: words.tabs.text }).click();
  await text.locator('> p').last().click();
  await text.evaluate((area) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData(
      'text/html',
      '<p><s>12,000円</s> 9,800円</p><ol start="3"><li>大仏殿へ</li></ol>',
    );
    area.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
  });
  const written = await text.evaluate(outline);
  expect(written).toEqual([
    'ruby  飛火野とびひの',
    'a https://example.jp/yoyaku https://example.jp/yoyaku',
    'a tel:03-1234-5678 03-1234-5678',
    ...['th  区間', 'th  運賃', 'td  京都 → 奈良', 'td  720円'],
    ...['s  12,000円', 'ol 3 大仏殿へ', 'li  大仏殿へ'],
  ]);
  await page.keyboard.press('Enter');
  await button(page, words.preview).click();
  const chip = () => articleText(page).getByRole('button', { name: /奈良/ });
  await expect(chip()).toContainText('¥');
  const previewed = await chip().innerText();
  await button(page, common.back).click();
  await button(page, publishing.open).click();
  await button(page, publishing.now).click();
  await button(page, publishing.manage).click();
  await page.getByRole('switch', { name: publishing.pin }).click();
  await expect(
    page.getByRole('switch', { name: publishing.pin }),
  ).toBeChecked();

  await page.evaluate(() => localStorage.clear());
  await page.goto('/app/articles');
  const lead = page.getByTestId('list').getByRole('link').first();
  await expect(lead).toContainText(TITLE);
  await expect(page.getByText('Kyoto before breakfast')).toBeHidden();
  await lead.click();
  await expect(chip()).toHaveText(previewed);
  expect(await articleText(page).evaluate(outline)).toEqual(written);
  await expect(page.getByTestId('article-trip')).toHaveCount(1);
  await expectAccessible(page);

  await button(page, common.back).click();
  await context.setOffline(true);
  await expect(page.getByText(articles.savedHere)).toBeVisible();
  await page.getByRole('link', { name: new RegExp(TITLE) }).click();
  await expect(page.getByText(articles.savedCopy)).toBeVisible();
  expect(await articleText(page).evaluate(outline)).toEqual(written);
  await context.setOffline(false);

  const member = await server.as('member2@example.com');
  await openAs(page, member, 'articles');
  await lead.click();
  await expect(chip()).toHaveText(previewed);
  await chip().click();
  await button(page, common.search).click();
  await page.getByTestId('result-card').first().click();
  await button(page, search.product.book).click();
  await expect
    .poll(async () => (await member.get('/holds')).items)
    .toMatchObject([{ pricePerAdult: Number(previewed.replace(/\D/g, '')) }]);
});
