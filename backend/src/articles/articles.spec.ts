import {
  ARTICLE_LIMITS,
  bodyPicturePath,
  chipMarkup,
} from '@travel-booking/contract';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import {
  catalogFixtures,
  type CatalogFixtures,
} from '../../test/support/catalog-fixtures';
import {
  startTestApp,
  type TestApp,
  type TestPerson,
} from '../../test/support/test-app';
import type { Destination } from '../catalog/entities';
import { PicturesService } from '../media/pictures.service';

const LONG_AGO = '2020-01-01T00:00:00Z';

let app: TestApp;
let make: CatalogFixtures;
let editor: TestPerson;
let pictureId: string;

beforeAll(async () => {
  app = await startTestApp();
  make = catalogFixtures(app);
  editor = await app.signIn('editor');
  const photo = await sharp({
    create: { width: 60, height: 40, channels: 3, background: 'red' },
  })
    .png()
    .toBuffer();
  pictureId = (await app.get(PicturesService).store(photo, editor.id)).id;
});
beforeEach(async () => {
  app.clock.reset();
  await app.db.query('delete from article');
});
afterAll(() => app.close());

async function write(fields: object = {}) {
  const { body } = await editor.http
    .post('/staff/articles')
    .send({
      title: 'A walk',
      body: '<p>Along the river.</p>',
      publishedAt: LONG_AGO,
      ...fields,
    })
    .expect(201);
  return body;
}

const rename = (
  agent: TestPerson,
  { id, version, country, region, timeZone }: Destination,
  names: object,
) =>
  agent.http
    .put(`/staff/destinations/${id}`)
    .send({ version, country, region, timeZone, ...names })
    .expect(200);

const read = async (id: string, query: object = {}) =>
  (await app.guest.get(`/articles/${id}`).query(query).expect(200)).body;

const titles = async (query: object = {}) =>
  (await app.guest.get('/articles').query(query).expect(200)).body.items
    .map(({ title }) => title)
    .sort();

describe('reading', () => {
  it('pages through articles of one instant, each once and newest first', async () => {
    for (let count = 0; count < 5; count += 1) await write();
    const newest = await write({ publishedAt: '2021-01-01T00:00:00Z' });

    const seen: string[] = [];
    let cursor;
    do {
      const { body } = await app.guest
        .get('/articles')
        .query({ limit: 2, cursor });
      seen.push(...body.items.map(({ id }) => id));
      cursor = body.nextCursor;
    } while (cursor);

    expect(new Set(seen).size).toBe(6);
    expect(seen).toHaveLength(6);
    expect(seen[0]).toBe(newest.id);
  });

  it('finds 温泉, 京 and ONSEN, though Japanese has no spaces', async () => {
    await write({ title: 'Baths', body: '<p>An <b>on</b>sen town.</p>' });
    await write({
      title: '冬の旅',
      body: '<p>京都の奥に小さな温泉宿がある。</p>',
    });

    expect(await titles({ q: '温泉' })).toEqual(['冬の旅']);
    expect(await titles({ q: '京' })).toEqual(['冬の旅']);
    expect(await titles({ q: 'ONSEN' })).toEqual(['Baths']);
    expect(await titles({ q: 'ｏｎｓ　town' })).toEqual(['Baths']);
    for (const q of ['%', '_', 'strong', "x' | !(y", 'onsen 温泉'])
      expect(await titles({ q })).toEqual([]);
  });

  it('filters by a destination, under the title or in the text, and by the region that holds it', async () => {
    const kansai = await make.destination({ name: 'Kansai' });
    const kyoto = await make.destination({ parentId: kansai.id });
    await write({ title: 'Tagged', destinationIds: [kyoto.id] });
    await write({
      title: 'Inline',
      body: `<p>${chipMarkup(kyoto.id, '')}</p>`,
    });
    await write({ title: 'Elsewhere' });

    expect(await titles({ destinationId: kyoto.id })).toEqual([
      'Inline',
      'Tagged',
    ]);
    expect(await titles({ destinationId: kansai.id })).toEqual([
      'Inline',
      'Tagged',
    ]);
    expect(await titles({ q: '京都' })).toEqual(['Inline', 'Tagged']);
    expect((await app.guest.get('/articles/destinations')).body.items).toEqual([
      { id: kyoto.id, name: 'Kyoto', nameJa: '京都' },
    ]);
  });

  it('prices a chip with the lowest departure that has a seat, and leaves a place with nothing on sale unpriced', async () => {
    const { product } = await make.trip({
      product: { type: 'stay_flight' },
      departure: { pricePerAdult: 24_800 },
    });
    await make.departure(product.id, {
      date: make.inDays(31),
      pricePerAdult: 9_000,
      seatsSold: 5,
    });
    const quiet = await make.destination({ name: 'Uji' });
    const { id } = await write({
      destinationIds: [product.destinationId],
      body: `<p>${chipMarkup(quiet.id, 'Uji')}</p>`,
    });

    expect((await read(id)).chips).toMatchObject([
      {
        destination: { name: 'Kyoto', market: 'domestic' },
        lowestPricePerAdult: 24_800,
        types: ['stay_flight'],
      },
      { destination: { name: 'Uji' }, lowestPricePerAdult: null, types: [] },
    ]);
    const fukuoka = await make.departureArea({ name: 'Fukuoka' });
    const { chips } = await read(id, { departureAreaId: fukuoka.id });
    expect(chips[0].lowestPricePerAdult).toBeNull();
  });

  it('follows a destination that is renamed, in chips, teasers and search, and one that is deleted', async () => {
    const agent = await app.signIn('agent');
    const place = await make.destination({ name: 'Edo', nameJa: '江戸' });
    const { id, version } = await write({
      destinationIds: [place.id],
      body: `<p>In ${chipMarkup(place.id, 'Edo')}</p>`,
    });

    await rename(agent, place, { name: 'Tokyo', nameJa: '東京' });

    expect(await read(id)).toMatchObject({
      summary: 'In Tokyo',
      body: `<p>In ${chipMarkup(place.id, 'Tokyo')}</p>`,
      places: [{ name: 'Tokyo' }],
      chips: [{ destination: { id: place.id, name: 'Tokyo' } }],
    });
    for (const q of ['tokyo', '東京'])
      expect(await titles({ q })).toEqual(['A walk']);
    for (const q of ['edo', '江戸']) expect(await titles({ q })).toEqual([]);

    await agent.http.delete(`/staff/destinations/${place.id}`).expect(204);

    expect(await titles({ q: '東京' })).toEqual([]);
    expect((await editor.http.get(`/staff/articles/${id}`)).body).toMatchObject(
      { version, body: '<p>In Tokyo</p>', destinationIds: [] },
    );
  });

  it('finds by its new name a destination that was renamed while articles on it were being saved', async () => {
    const agent = await app.signIn('agent');
    const place = await make.destination({ name: 'Naniwa' });
    const save = () => write({ destinationIds: [place.id] });

    await Promise.all([
      ...[1, 2, 3].map(save),
      rename(agent, place, { name: 'Osaka' }),
      ...[4, 5, 6].map(save),
    ]);

    expect(await titles({ q: 'osaka' })).toHaveLength(6);
  });

  it('puts articles on the same place before newer ones among the related', async () => {
    const { id: place } = await make.destination();
    await write({ title: 'Same place', destinationIds: [place] });
    await write({ title: 'Newer', publishedAt: '2022-01-01T00:00:00Z' });
    const { id } = await write({ destinationIds: [place] });

    expect((await read(id)).related.map(({ title }) => title)).toEqual([
      'Same place',
      'Newer',
    ]);
  });

  it('shows a title with markup as typed in the list, the reader and the link preview', async () => {
    const title = '<b>Fish & "chips"</b>';
    const { id } = await write({ title, heroPictureId: pictureId });
    const article = await read(id);

    const { text } = await app.guest
      .get(new URL(article.shareUrl).pathname)
      .expect(200);

    expect(await titles()).toEqual([title]);
    expect(article.title).toBe(title);
    expect(text).toContain(
      '<meta property="og:title" content="&lt;b&gt;Fish &amp; &quot;chips&quot;&lt;/b&gt;">',
    );
    expect(text).not.toContain('<b>');
    expect(text).toContain(
      `<meta property="og:image" content="${article.heroImageUrl}">`,
    );
    expect(text).toContain(`href="/app/articles/${id}?language=en"`);
    expect(text).toContain(`href="tabiji://articles/${id}"`);
  });
});

describe('who sees what', () => {
  async function routesShowing(
    article: { id: string },
    neighbourId: string,
    destinationId: string,
  ) {
    const paths = [
      '/articles',
      '/articles?q=secret',
      `/articles?destinationId=${destinationId}`,
      '/articles/destinations',
      `/articles/${article.id}`,
      `/articles/${article.id}/share`,
      `/articles/${neighbourId}`,
    ];
    const replies = await Promise.all(paths.map((path) => app.guest.get(path)));
    return replies.filter(({ text }) => text.includes('Secret')).length;
  }

  it('hides an article scheduled for 09:00 Japan time at 08:59 by every route, shows it at 09:00, and hides it again as a draft', async () => {
    const place = await make.destination({ name: 'Secret cove' });
    const neighbour = await write();
    const draft = await write({
      title: 'Secret',
      destinationIds: [place.id],
      publishedAt: null,
    });
    const showing = () => routesShowing(draft, neighbour.id, place.id);
    const day = make.inDays(1);
    expect(await showing()).toBe(0);

    const { body: scheduled } = await editor.http
      .post(`/staff/articles/${draft.id}/publish`)
      .send({ version: draft.version, publishedAt: `${day}T09:00:00+09:00` })
      .expect(200);
    expect(scheduled.state).toBe('scheduled');
    app.clock.set(`${day}T08:59:00+09:00`);
    expect(await showing()).toBe(0);
    await app.guest.get(`/articles/${draft.id}`).expect(404);

    app.clock.set(`${day}T09:00:00+09:00`);
    expect(await showing()).toBe(7);

    await editor.http
      .post(`/staff/articles/${draft.id}/unpublish`)
      .send({ version: scheduled.version })
      .expect(200);
    expect(await showing()).toBe(0);
  });

  it('lists articles by state for editors', async () => {
    await write({ title: 'draft', publishedAt: null });
    await write({ title: 'scheduled', publishedAt: '2100-01-01T00:00:00Z' });
    await write({ title: 'published' });

    for (const state of ['draft', 'scheduled', 'published']) {
      const { body } = await editor.http
        .get('/staff/articles')
        .query({ state });
      expect(body.items).toMatchObject([{ title: state, state }]);
    }
  });
});

describe('writing', () => {
  const save = (article, fields: object, by = editor) =>
    by.http.put(`/staff/articles/${article.id}`).send({
      version: article.version,
      title: article.title,
      body: article.body,
      ...fields,
    });

  it('cleans the body on every write, and keeps it the same through save, reopen and save', async () => {
    const kyoto = await make.destination();
    const kept =
      `<p>To ${chipMarkup(kyoto.id, 'Kyoto')} &amp; back</p>` +
      `<figure><img src="${bodyPicturePath(pictureId)}" alt="A &quot;red&quot; gate" /><figcaption>At 6 &lt; 7</figcaption></figure>`;
    const hostile = `${kept}<script>alert(1)</script><img src="https://example.org/a.png">`;

    const created = await write({ body: hostile });
    const { body: updated } = await save(created, { body: hostile }).expect(
      200,
    );
    const { body: reopened } = await editor.http.get(
      `/staff/articles/${created.id}`,
    );
    const { body: again } = await save(reopened, {}).expect(200);
    const { body: preview } = await editor.http
      .post('/staff/articles/preview')
      .send({ body: hostile })
      .expect(200);

    expect([created, updated, again, preview].map(({ body }) => body)).toEqual(
      Array(4).fill(kept),
    );
    expect(preview.chips).toMatchObject([{ destination: { id: kyoto.id } }]);
    expect((await read(created.id)).pictures).toMatchObject([
      { id: pictureId, width: 60 },
    ]);
  });

  it('finds an article by its new words and not its old ones', async () => {
    await save(await write(), { body: '<p>Lanterns</p>' }).expect(200);

    expect(await titles({ q: 'lantern' })).toEqual(['A walk']);
    expect(await titles({ q: 'river' })).toEqual([]);
  });

  it('lets one of two editors who save at once win, and tells the other', async () => {
    const colleague = await app.signIn('editor');
    const article = await write();

    const replies = await Promise.all([
      save(article, { title: 'Mine' }),
      save(article, { title: 'Theirs' }, colleague),
    ]);

    const [won, lost] = replies.sort((a, b) => a.status - b.status);
    expect([won.status, lost.body.code]).toEqual([200, 'edit_conflict']);
    expect(await titles()).toEqual([won.body.title]);
    const { id, version } = article;
    await editor.http
      .post(`/staff/articles/${id}/unpublish`)
      .send({ version })
      .expect(409);
    await editor.http
      .delete(`/staff/articles/${id}`)
      .query({ version })
      .expect(409);
    await editor.http
      .delete(`/staff/articles/${id}`)
      .query({ version: won.body.version })
      .expect(204);
    expect(await titles()).toEqual([]);
  });

  it('stores a draft once when its first save is sent twice', async () => {
    const draft = { id: randomUUID(), saveId: randomUUID(), publishedAt: null };
    await write(draft);

    await editor.http.post('/staff/articles').send(draft).expect(409);

    const { body } = await editor.http.get(`/staff/articles/${draft.id}`);
    expect(body).toMatchObject({
      saveId: draft.saveId,
      title: 'A walk',
      version: 1,
    });
  });

  it('saves a draft with nothing in it, and one emptied of its words', async () => {
    const { body } = await editor.http.post('/staff/articles').expect(201);
    expect(body).toMatchObject({ title: '', body: '', state: 'draft' });

    const worded = await write({ publishedAt: null });
    await save(worded, { title: '?', body: '' }).expect(200);
  });

  it('accepts a body of exactly 500 KB', async () => {
    const body = `<p>${'a '.repeat((ARTICLE_LIMITS.bodyBytes - 8) / 2)}a</p>`;
    expect((await write({ body })).body).toHaveLength(ARTICLE_LIMITS.bodyBytes);
  });

  it.each([
    [{ body: '温'.repeat(171_000) }, { body: 'body_too_large' }],
    [{ body: '<b>'.repeat(50_000) }, { body: 'body_too_large' }],
    [
      { title: ' ', body: '<p></p>' },
      { title: 'required', body: 'required' },
    ],
    [{ destinationIds: [randomUUID()] }, { destinationIds: 'choice' }],
    [{ heroPictureId: randomUUID() }, { heroPictureId: 'choice' }],
  ])(
    'refuses bad change %# to a published article, naming the field',
    async (change, fields) => {
      const article = await write();

      const { body } = await save(article, change).expect(400);

      expect(body.fields).toEqual(fields);
      expect(
        (await editor.http.get(`/staff/articles/${article.id}`)).body,
      ).toEqual(article);
    },
  );
});
