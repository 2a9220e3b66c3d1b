import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { articleText, chipFor, destinationField } from './support/articles';
import { bookingSteps, HANA, KEN } from './support/booking-steps';
import { expect, expectAccessible, test } from './support/fixtures';
import { loseNextReply } from './support/lose-reply';
import { openAs } from './support/sign-in';
import { submitPassword } from './support/sign-in-page';

const EDITOR = 'editor@example.com';

const button = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });
const textArea = (page: Page) => field(page, 'Article text');
const expectStatus = (page: Page, status: string) =>
  expect(page.getByText(status, { exact: true })).toBeVisible();
const articleIdOf = (page: Page) => page.url().split('/').pop();

async function startArticle(page: Page, title: string) {
  await button(page, 'New article').first().click();
  await field(page, 'Title').fill(title);
  await textArea(page).click();
}

async function tallPhoto() {
  const buffer = await sharp({
    create: { width: 600, height: 1800, channels: 3, background: 'teal' },
  })
    .png()
    .toBuffer();
  return { name: 'falls.png', mimeType: 'image/png', buffer };
}

async function choosePicture(
  page: Page,
  file: Parameters<Page['setInputFiles']>[1],
) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Picture: Choose a picture').click();
  await (await chooser).setFiles(file);
}

test('an editor publishes an article with a picture and a chip, and a guest goes from it to a paid booking', async ({
  page,
  server,
  newWindow,
}) => {
  const editor = await server.as(EDITOR);
  await openAs(page, editor, 'staff/articles');
  await startArticle(page, 'Gold leaf and rain');
  await page.keyboard.type('Take the train to ');
  await button(page, 'Insert destination chip').click();
  await page.getByRole('dialog').getByRole('textbox').fill('kanaz');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Kanazawa/ })
    .click();
  await expect(textArea(page)).toBeFocused();
  await page.keyboard.type(', then on to Kyoto.');

  await button(page, 'Insert picture').click();
  await choosePicture(page, {
    name: 'IMG_0001.heic',
    mimeType: 'image/heic',
    buffer: Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'),
  });
  await expect(page.getByText('HEIC pictures can’t be uploaded')).toBeVisible();
  let finishUpload = () => {};
  const uploading = new Promise<void>((resolve) => (finishUpload = resolve));
  await page.route('**/staff/pictures', (route) =>
    uploading.then(() => route.continue()),
  );
  await choosePicture(page, await tallPhoto());
  await expect(button(page, 'Insert')).toBeDisabled();
  finishUpload();
  await expect(button(page, 'Picture: Replace')).toBeVisible();
  await field(page, 'Alt text').fill('A road to a mountain');
  await field(page, 'Caption (optional)').fill('Nearly <there> & back');
  await button(page, 'Insert').click();
  await button(page, 'Make Kyoto a chip').click();
  await expect(textArea(page).locator('[data-destination]')).toHaveText([
    'Kanazawa',
    'Kyoto',
  ]);
  await expectStatus(page, 'Saved');
  await expectAccessible(page);

  // Reopening and saving again leaves the body as it was.
  const path = `/staff/articles/${articleIdOf(page)}`;
  const first = await editor.get(path);
  await page.reload();
  // A draft's picture is served only to staff.
  await expect(textArea(page).locator('figure img')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
  await textArea(page)
    .locator('p')
    .first()
    .click({ position: { x: 2, y: 5 } });
  await page.keyboard.type('x');
  await page.keyboard.press('Backspace');
  await expectStatus(page, 'Saving…');
  await expectStatus(page, 'Saved');
  expect((await editor.get(path)).body).toBe(first.body);

  await button(page, 'Preview').click();
  await expect(articleText(page)).toContainText('Nearly <there> & back');
  await button(page, 'Back').click();
  await button(page, 'Publish').click();
  await button(page, 'Publish now').click();
  await expect(page.getByRole('heading', { name: 'Published' })).toBeVisible();

  const guest = await newWindow();
  await guest.goto('/app/');
  await guest.getByRole('link', { name: /Gold leaf and rain/ }).click();
  const picture = guest.getByRole('img', { name: 'A road to a mountain' });
  await expect(picture).toBeVisible();
  const { width, height } = (await picture.boundingBox())!;
  expect(height / width).toBeCloseTo(3, 1);
  await articleText(guest).getByRole('button', chipFor('Kanazawa')).click();
  await expect(destinationField(guest, 'Kanazawa')).toBeVisible();
  await button(guest, 'Search').click();
  await guest.getByTestId('result-card').first().click();
  await button(guest, 'Book').click();
  await button(guest, 'Sign in').click();
  await submitPassword(guest, 'member2@example.com');
  const number = await bookingSteps(guest).complete([HANA, KEN]);

  await expect
    .poll(async () => (await editor.get(`${path}/results`)).total)
    .toEqual({ reads: 1, chipTaps: 1, bookings: 1 });
  const member = await server.as('member2@example.com');
  expect((await member.get('/bookings?status=upcoming')).items).toContainEqual(
    expect.objectContaining({ number, status: 'confirmed' }),
  );
});

test.describe('with no catalog', () => {
  test.use({ emptyAgency: true, serviceWorkers: 'block' });

  test('a draft survives a lost connection, a restart, a lost reply and an expired session', async ({
    page,
    context,
    server,
  }) => {
    await openAs(page, await server.as(EDITOR), 'staff/articles');
    await startArticle(page, 'On a ferry');
    await context.setOffline(true);
    await page.keyboard.type('One.');
    await expectStatus(page, 'Kept on this device');

    await page.route('**/working-copy', async (route) => {
      await route.fetch();
      await route.abort();
    });
    await context.setOffline(false);
    await expect(page.getByText('We couldn’t reach the server')).toBeVisible();
    await page.unrouteAll({ behavior: 'wait' });
    await page.reload();
    await expect(textArea(page)).toHaveText('One.');
    await expectStatus(page, 'Saved');

    server.clock.advance(400 * 24 * 60 * 60 * 1000);
    const id = articleIdOf(page);
    await textArea(page).click();
    await page.keyboard.type(' Two.');
    await button(page, 'Sign in').click();
    await submitPassword(page, EDITOR);
    await expect(textArea(page)).toHaveText('One. Two.');
    await expectStatus(page, 'Saved');

    const editor = await server.as(EDITOR);
    expect((await editor.get('/staff/articles')).items).toHaveLength(1);
    expect((await editor.get(`/staff/articles/${id}`)).body).toBe(
      '<p>One. Two.</p>',
    );
  });

  test('two editors lose nothing and publish nothing by accident', async ({
    page,
    server,
  }) => {
    const colleague = await server.addAccount('mika@example.com', 'editor');
    const start = { title: 'Shared desk', body: '<p>Start.</p>' };
    const { id, version } = await colleague.post('/staff/articles', start);
    const path = `/staff/articles/${id}`;
    const live = () => server.guest.get(`/articles/${id}`);
    const tab = (name: string) => page.getByRole('tab', { name }).click();
    await openAs(page, await server.as(EDITOR), `staff/articles/${id}`);
    await textArea(page).click();
    await page.context().setOffline(true);
    await page.keyboard.type(' TODO half sent');
    const theirs = {
      ...start,
      summary: 'Mika’s summary',
      body: '<p>Mika’s.</p>',
    };
    await colleague.put(path, { ...theirs, version });
    await colleague.post(`${path}/publish`, { version: version + 1 });
    await page.context().setOffline(false);

    await expect(
      page.getByText('mika@example.com also changed: Article text.'),
    ).toBeVisible();
    await expect(
      page.getByRole('heading', { name: 'Published' }),
    ).toBeVisible();
    await button(page, 'Compare and choose').click();
    await page.getByRole('radio', { name: 'Keep mine' }).click();
    await expectAccessible(page);
    await button(page, 'Save to the working copy').click();
    await expectStatus(page, 'Saved, not published yet');
    expect(await live()).toMatchObject(theirs);
    expect((await colleague.get(path)).workingCopy).toMatchObject({
      summary: theirs.summary,
      body: '<p>Start. TODO half sent</p>',
    });

    await tab('History');
    await page.getByRole('button', { name: /mika.*Published/ }).click();
    await button(page, 'Restore this version').click();
    await expect(textArea(page)).toHaveText('Mika’s.');
    await expectStatus(page, 'Saved');

    // What a colleague saved a moment ago is not published unseen.
    await field(page, 'Title').fill('Finished');
    await page.route(
      '**/working-copy',
      async (route) => {
        await colleague.patch(`${path}/working-copy`, {
          version: (await colleague.get(path)).version,
          writerId: randomUUID(),
          turn: 1,
          fields: ['heroAlt'],
          content: { heroAlt: 'Unseen' },
        });
        await expect(button(page, 'Publish changes')).toHaveAttribute(
          'aria-busy',
          'true',
        );
        await route.continue();
      },
      { times: 1 },
    );
    await button(page, 'Publish changes').click();
    await expect(
      page.getByText('Nothing was done, because someone'),
    ).toBeVisible();
    expect((await live()).title).toBe(start.title);

    await page.route(
      '**/publish',
      (route) => route.fetch().then(() => route.abort()),
      { times: 1 },
    );
    await button(page, 'Publish changes').click();
    await expect(page.getByText('Changes published')).toBeVisible();
    await expectStatus(page, 'Saved');
    expect(await live()).toMatchObject({ ...theirs, title: 'Finished' });

    await field(page, 'Title').fill('Orphaned');
    await expectStatus(page, 'Saved, not published yet');
    await colleague.delete(
      `${path}?version=${(await colleague.get(path)).version}`,
    );
    await button(page, 'Publish changes').click();
    await button(page, 'Keep it as a new draft').click();
    await expectStatus(page, 'Saved');
    expect(await colleague.get(path)).toMatchObject({
      ...theirs,
      title: 'Orphaned',
      state: 'draft',
    });

    await button(page, 'Publish').click();
    await page.getByLabel('Date', { exact: true }).fill('2099-03-01');
    await button(page, 'Schedule').click();
    await expect(
      page.getByRole('heading', { name: 'Scheduled' }),
    ).toBeVisible();
    await field(page, 'Title').fill('Half an edit');
    await button(page, 'Manage').click();
    await page.getByLabel('Date', { exact: true }).fill('2099-03-02');
    await button(page, 'Change the time').click();
    await expect
      .poll(() => colleague.get(path))
      .toMatchObject({
        title: 'Orphaned',
        publishedAt: '2099-03-02T00:00:00.000Z',
        workingCopy: { title: 'Half an edit' },
      });
  });

  test('a translation is begun once, and never in place of a colleague’s', async ({
    page,
    server,
  }) => {
    const colleague = await server.addAccount('mika@example.com', 'editor');
    const write = (title: string) =>
      colleague.post('/staff/articles', { title, body: `<p>${title}</p>` });
    const { id } = await write('Kyoto in winter');
    const theirs = await write('冬の京都');
    const count = async () =>
      (await colleague.get('/staff/articles')).items.length;
    // With no timers, the open editor can't catch up by itself.
    await page.addInitScript(() =>
      Object.assign(window, { setInterval: () => 0 }),
    );
    await openAs(page, await server.as(EDITOR), `staff/articles/${id}`);
    await page.getByRole('tab', { name: 'Details' }).click();
    await colleague.put(`/staff/articles/${id}/translation`, {
      translationId: theirs.id,
    });
    await button(page, 'Write a translation').click();
    await expect(
      page.getByText('Nothing was done, because someone'),
    ).toBeInViewport();
    await expect(page.getByText('冬の京都')).toBeVisible();
    expect(await count()).toBe(2);

    await button(page, 'Unlink').click();
    await button(page, 'Write a translation').waitFor();
    await page.route('**/translation', (route) => route.abort(), { times: 1 });
    await button(page, 'Write a translation').click();
    await expect(
      page.getByText('We couldn’t reach the server'),
    ).toBeInViewport();
    await loseNextReply(page, '**/translation');
    await button(page, 'Write a translation').click();
    await expect(page).not.toHaveURL(new RegExp(id));
    expect((await colleague.get(`/staff/articles/${id}`)).translation.id).toBe(
      articleIdOf(page),
    );
    expect(await count()).toBe(3);
  });

  test('an edit that the first release left on the device reaches the working copy, and not readers', async ({
    page,
    server,
  }) => {
    const editor = await server.as(EDITOR);
    const { id, version, state, publishedAt, saveId } = await editor.post(
      '/staff/articles',
      {
        title: 'Live',
        body: '<p>Live.</p>',
        publishedAt: server.clock.now().toISOString(),
      },
    );
    const content = {
      title: 'Live',
      summary: '',
      body: '<p>Unsent.</p>',
      hero: null,
      heroAlt: '',
      destinationIds: [],
    };
    await openAs(page, editor, 'account');
    await page.evaluate(
      ([key, draft]) => localStorage.setItem(key, draft),
      [
        `article-draft:${id}`,
        JSON.stringify({
          id,
          version,
          state,
          publishedAt,
          content,
          ownSaveIds: [saveId],
        }),
      ],
    );

    await button(page, 'Sign out').click();
    await expect(
      page.getByText('An article has changes that are only on this device'),
    ).toBeVisible();

    await page.goto(`/app/staff/articles/${id}`);

    await expect(textArea(page)).toHaveText('Unsent.');
    await expectStatus(page, 'Saved, not published yet');
    expect(await editor.get(`/staff/articles/${id}`)).toMatchObject({
      body: '<p>Live.</p>',
      workingCopy: content,
    });
  });

  test('pasted text keeps its structure and loses the rest', async ({
    page,
    server,
  }) => {
    const wordItem = (level: number, marker: string, text: string) =>
      `<p class=MsoListParagraph style='mso-list:l0 level${level} lfo1'><![if !supportLists]><span style='mso-list:Ignore'>${marker}&nbsp;</span><![endif]>${text}<o:p></o:p></p>`;
    const pasted = [
      `<h1 style="color:red">Packing</h1><p class=MsoNormal>&nbsp;</p>`,
      wordItem(1, '1.', 'Shoes'),
      wordItem(2, '·', 'Dry ones'),
      wordItem(1, '2.', 'Map'),
      `<b style="font-weight:normal"><p><span style="font-weight:700;font-size:30px">Go</span> <u>early</u>, <a href="https://example.com/" class="ad">here</a> or <a href="ftp://example.com/">there</a>.<img src="/banner.png"></p></b>`,
      `<table><tr><td><h3>Getting there</h3><p>One.</p><p>Two.</p>`,
      `<table><tr><td><p><a href="https://example.com/bus">Bus</a></p></td><td> 9:00 </td></tr></table></td></tr></table>`,
    ].join('\n');
    const editor = await server.as(EDITOR);
    await openAs(page, editor, 'staff/articles');
    await startArticle(page, 'Pasted');

    await textArea(page).evaluate((area, html) => {
      const clipboardData = new DataTransfer();
      clipboardData.setData('text/html', html);
      area.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
    }, pasted);

    await expectStatus(page, 'Saved');
    expect(
      (await editor.get(`/staff/articles/${articleIdOf(page)}`)).body,
    ).toBe(
      '<h2>Packing</h2>' +
        '<ol><li><p>Shoes</p><ul><li><p>Dry ones</p></li></ul></li><li><p>Map</p></li></ol>' +
        '<p><strong>Go</strong> early, <a href="https://example.com/">here</a> or there.</p>' +
        '<h3>Getting there</h3><p>One.</p><p>Two.</p>' +
        '<table><tbody><tr><td><p><a href="https://example.com/bus">Bus</a></p></td><td><p>9:00</p></td></tr></tbody></table>',
    );
  });
});
