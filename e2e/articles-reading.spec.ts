import type { Page } from '@playwright/test';
import { chipMarkup } from '@travel-booking/contract';
import {
  articleText,
  chipFor,
  destinationField,
  placeNamed,
} from './support/articles';
import type { DemoServer } from './support/demo-server';
import { expect, expectAccessible, test } from './support/fixtures';

async function publish(server: DemoServer, fields: object) {
  const editor = await server.as('editor@example.com');
  const publishedAt = server.clock.now().toISOString();
  return editor.post('/staff/articles', { publishedAt, ...fields });
}

const back = (page: Page) => page.getByRole('button', { name: 'Back' }).click();

test('chips in the text keep the reader’s party and place, and follow a rename', async ({
  page,
  server,
}) => {
  const [kyoto, honolulu] = [
    await placeNamed(server, 'Kyoto'),
    await placeNamed(server, 'Honolulu'),
  ];
  const agent = await server.as('agent@example.com');
  const { country, region, timeZone } = kyoto;
  const facts = { country, region, timeZone, parentId: kyoto.parent.id };
  const quiet = await agent.post('/staff/destinations', {
    ...facts,
    name: 'Uji',
    nameJa: null,
    aliases: [],
  });
  const chips = [kyoto, honolulu, quiet].map(({ id }) => chipMarkup(id, ''));
  const title = '<b>Fish & "chips"</b>';
  const { id } = await publish(server, {
    title,
    body: `${'<p>A long way down.</p>'.repeat(40)}<p>${chips.join(' or ')}</p>`,
  });
  await agent.put(`/staff/destinations/${quiet.id}`, {
    ...facts,
    name: 'Uji Tea Hills',
    nameJa: null,
    aliases: [],
    version: quiet.version,
  });

  await page.goto('/app/articles');
  await page.getByRole('link', { name: title }).click();
  await expect(page).toHaveURL(new RegExp(id));
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  const chip = (name: string) =>
    articleText(page).getByRole('button', chipFor(name));
  await chip('Kyoto').scrollIntoViewIfNeeded();
  const top = async () => (await chip('Kyoto').boundingBox())?.y;
  const place = await top();

  await chip('Kyoto').click();
  await expect(destinationField(page, 'Kyoto')).toBeVisible();
  await page.getByRole('button', { name: 'Adults: one more' }).click();
  await back(page);
  await expect.poll(top).toBe(place);

  await chip('Honolulu').click();
  await expect(destinationField(page, 'Honolulu')).toBeVisible();
  await expect(
    page.getByRole('tab', { name: 'Overseas', selected: true }),
  ).toBeVisible();
  await expect(page.getByRole('group', { name: 'Adults' })).toContainText('3');
  await back(page);

  await expect(chip('Uji')).toHaveText('Uji Tea Hills');
  await chip('Uji').click();
  await expect(destinationField(page, 'Uji Tea Hills')).toBeVisible();
  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await expect(page.getByText('No trips match')).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^(Kyoto|Nara|Osaka)/ }).first(),
  ).toBeVisible();
});

test.describe('a guest', () => {
  test.use({ readOnly: true });

  test('a searched article stays readable offline, pictures included and prices left out', async ({
    page,
    context,
  }) => {
    let letPicturesThrough = () => {};
    const held = new Promise<void>((resolve) => (letPicturesThrough = resolve));
    await page.goto('/app/articles');
    await page.getByRole('button', { name: 'In Japanese' }).click();
    const search = page.getByRole('textbox', { name: 'Search articles' });
    await search.fill('ONSEN');
    await expect(page.getByText('These are in English')).toBeVisible();
    await expect(
      page.getByRole('link', { name: /at an onsen inn/ }),
    ).toBeVisible();
    await search.fill('温泉');
    await expect(
      page.getByRole('link', { name: /朝ごはん前の京都/ }),
    ).toBeHidden();
    // Routing also turns the browser's own cache off, so what shows offline is the saved copy.
    await context.route('**/pictures/**', (route) =>
      held.then(() => route.continue()),
    );
    const link = page.getByRole('link', { name: /雪の小樽へ/ });
    await link.click();

    const height = () =>
      articleText(page).evaluate((text) => text.clientHeight);
    const pictureWidth = () =>
      articleText(page)
        .locator('img')
        .evaluate((image: HTMLImageElement) => image.naturalWidth);
    await expect(articleText(page)).toContainText('¥');
    const heightBefore = await height();
    expect(await pictureWidth()).toBeLessThan(50);
    letPicturesThrough();
    await expect.poll(pictureWidth).toBe(640);
    expect(await height()).toBe(heightBefore);

    await back(page);
    await context.setOffline(true);
    await expect(page.getByText('Saved on this device')).toBeVisible();
    await link.click();

    await expect(page.getByText('This is your saved copy')).toBeVisible();
    await expect(articleText(page)).toContainText('転ばないための三か条');
    await expect(articleText(page)).not.toContainText('¥');
    await expect.poll(pictureWidth).toBe(640);
  });
});

test('a shared link leads to the article, until it is unpublished', async ({
  page,
  context,
  server,
}) => {
  const { id, version } = await publish(server, {
    title: 'Shared',
    body: '<p>See <a href="mailto:desk@example.com">the desk</a>.</p>',
  });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto(`/app/articles/${id}`);
  await page.getByRole('button', { name: 'Share' }).click();
  await expect(page.getByText('Link copied')).toBeVisible();

  await page.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await expectAccessible(page);
  await expect(page.getByRole('article')).toContainText('See the desk.');
  await page.getByRole('link', { name: 'See trips and prices' }).click();
  await expect(articleText(page)).toHaveText('See the desk.');
  await page.goto('/app/articles');
  const listed = page
    .getByRole('link', { name: /Shared/ })
    .filter({ visible: true });
  await expect(listed).toBeVisible();
  await page.getByRole('tab', { name: 'Account' }).click();

  const editor = await server.as('editor@example.com');
  await editor.post(`/staff/articles/${id}/unpublish`, { version });
  await publish(server, { title: 'Fresh', body: '<p>New.</p>' });
  const asked = page.waitForResponse('**/articles/published?*');
  await page.getByRole('tab', { name: 'Articles' }).click();
  await page.getByRole('link', { name: /Fresh/ }).click();
  await asked;
  await expect(articleText(page)).toHaveText('New.');
  await back(page);
  await expect(listed).toBeHidden();
  await context.setOffline(true);
  await expect(page.getByText('Saved on this device')).toBeVisible();
  await expect(page.getByRole('link', { name: /Fresh/ })).toBeVisible();
  await expect(listed).toBeHidden();

  await context.setOffline(false);
  await page.goto(`/app/articles/${id}`);
  await expect(page.getByText('We couldn’t find that')).toBeVisible();
});
