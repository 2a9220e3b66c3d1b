import { chipMarkup, DAY_MS } from '@travel-booking/contract';
import { randomUUID } from 'node:crypto';
import {
  catalogFixtures,
  type CatalogFixtures,
} from '../../test/support/catalog-fixtures';
import {
  startTestApp,
  type TestApp,
  type TestPerson,
} from '../../test/support/test-app';

let app: TestApp;
let make: CatalogFixtures;
let editor: TestPerson;
let day = 0;

beforeAll(async () => {
  app = await startTestApp();
  make = catalogFixtures(app);
  editor = await app.signIn('editor');
});
beforeEach(async () => {
  app.clock.reset();
  await app.db.query('delete from article');
});
afterAll(() => app.close());

/** Each is newer than the one before. */
async function write(title: string, fields: object = {}) {
  const publishedAt = new Date(Date.UTC(2020, 0, ++day)).toISOString();
  const reply = await editor.http
    .post('/staff/articles')
    .send({ title, body: `<p>${title}</p>`, publishedAt, ...fields });
  expect(reply.status).toBe(201);
  return reply.body;
}

const get = async (path: string, query: object = {}) =>
  (await app.guest.get(path).query(query).expect(200)).body;

/** In pages of two, so that every order is also tested across pages. */
async function titles(query: object = {}) {
  const seen: string[] = [];
  let cursor;
  do {
    const page = await get('/articles', { ...query, limit: 2, cursor });
    seen.push(...page.items.map(({ title }) => title));
    cursor = page.nextCursor;
  } while (cursor);
  return seen;
}

const place = (id: string, what: string, body: object) =>
  editor.http.put(`/staff/articles/${id}/${what}`).send(body);

describe('the reader’s language', () => {
  it('lists, filters and relates in one language, and lists all when none is asked for', async () => {
    const [uji, nara] = [await make.destination(), await make.destination()];
    await write('宇治のお茶', { destinationIds: [uji.id] });
    await write('Deer', { destinationIds: [nara.id, uji.id] });
    const { id } = await write('川の散歩', { destinationIds: [uji.id] });

    expect(await titles({ language: 'ja' })).toEqual([
      '川の散歩',
      '宇治のお茶',
    ]);
    expect(await titles({ language: 'en' })).toEqual(['Deer']);
    expect(await titles()).toHaveLength(3);
    expect(
      (await get('/articles/destinations', { language: 'ja' })).items,
    ).toMatchObject([{ id: uji.id }]);
    expect((await get(`/articles/${id}`)).related).toMatchObject([
      { title: '宇治のお茶' },
    ]);
    await app.guest.get('/articles?language=fr').expect(400);
  });

  it('suggests for a place what is about it, and not what mentions it', async () => {
    const [okinawa, honolulu] = [
      await make.destination(),
      await make.destination(),
    ];
    await write('Reefs', { destinationIds: [okinawa.id] });
    await write('No car', {
      destinationIds: [honolulu.id],
      body: `<p>Or ${chipMarkup(okinawa.id, '')}</p>`,
    });

    expect(await titles({ destinationId: okinawa.id })).toEqual(['Reefs']);
  });

  it('opens a link in the reader’s language once the translation is published', async () => {
    const english = await write('Rain');
    const japanese = await write('雨の日', { publishedAt: null });
    const opened = async (language: string) =>
      (await get(`/articles/${english.id}`, { language })).title;
    const shared = async (accepted: string, query = '') =>
      (
        await app.guest
          .get(`/articles/${english.id}/share${query}`)
          .set('Accept-Language', accepted)
      ).text;
    await place(english.id, 'translation', {
      translationId: japanese.id,
    }).expect(200);
    expect(await opened('ja')).toBe('Rain');
    expect(await shared('ja')).not.toContain('雨の日');

    await editor.http
      .post(`/staff/articles/${japanese.id}/publish`)
      .send({ version: japanese.version })
      .expect(200);

    expect([await opened('ja'), await opened('en')]).toEqual([
      '雨の日',
      'Rain',
    ]);
    expect((await get(`/articles/${japanese.id}`)).translation).toEqual({
      id: english.id,
      title: 'Rain',
      locale: 'en',
    });
    expect(await shared('ja-JP,en;q=0.5', '?utm_source=line')).toContain(
      '<h1>雨の日</h1>',
    );
    expect(await shared('ja', '?language=en')).toContain('<h1>Rain</h1>');
    expect(await shared('fr')).toContain('<h1>Rain</h1>');

    const other = await write('Drizzle');
    await place(other.id, 'translation', { translationId: japanese.id }).expect(
      200,
    );
    expect(await opened('ja')).toBe('Rain');
    await place(other.id, 'translation', { translationId: other.id }).expect(
      400,
    );
  });
});

describe('searching', () => {
  it('understands places as the picker does, and ranks an article about the word above a mention', async () => {
    const agent = await app.signIn('agent');
    const destination = async (
      name: string,
      nameJa: string,
      more: object = {},
    ) => {
      const facts = {
        country: 'JP',
        region: name,
        timeZone: 'Asia/Tokyo',
        aliases: [],
      };
      const reply = await agent.http
        .post('/staff/destinations')
        .send({ ...facts, name, nameJa, ...more });
      expect(reply.status).toBe(201);
      return reply.body.id;
    };
    const kyushu = await destination('Kyushu and Okinawa', '九州・沖縄');
    const fukuoka = await destination('Fukuoka', '福岡', { parentId: kyushu });
    const sapporo = await destination('Sapporo', '札幌', {
      region: 'Hokkaido',
    });
    const kyoto = await destination('Kyoto', '京都', { aliases: ['きょうと'] });
    await write('朝の散歩', { destinationIds: [kyoto] });
    await write('Ramen stalls', { destinationIds: [fukuoka] });
    await write('Snow', {
      destinationIds: [sapporo],
      body: '<p>Miso ramen.</p>',
    });
    await write('駅弁の話', {
      body: '<p>京都を過ぎたら<ruby>太秦<rt>うずまさ</rt></ruby>。</p>',
    });
    await write('東京都の島');

    const found = (q: string) => titles({ q });
    expect(await found('九州')).toEqual(['Ramen stalls']);
    expect(await found('Hokkaido')).toEqual(['Snow']);
    expect(await found('きょうと')).toEqual(['朝の散歩']);
    expect(await found('京都')).toEqual(['朝の散歩', '駅弁の話']);
    expect(await found('ramen')).toEqual(['Ramen stalls', 'Snow']);
    expect(await found('hokkaido　ramen')).toEqual(['Snow']);
    expect(await found('うずまさ')).toEqual(['駅弁の話']);
  });

  it('takes as many statements for a long page as for a short one, and pages from one rank into the next', async () => {
    for (const title of ['Soba 1', 'Soba 2']) await write(title);
    for (const title of ['Lunch 1', 'Lunch 2'])
      await write(title, { body: '<p>Cold soba.</p>' });
    const page = async (query: object) => {
      const statements = jest.spyOn(app.db, 'query');
      const { body } = await app.guest
        .get('/articles')
        .query({ q: 'soba', ...query })
        .expect(200);
      const count = statements.mock.calls.length;
      statements.mockRestore();
      const kinds = body.items.map(({ title }) => title.split(' ')[0]);
      return { count, kinds, cursor: body.nextCursor };
    };

    const first = await page({ limit: 1 });
    expect(await page({ limit: 100 })).toEqual({
      count: first.count,
      kinds: ['Soba', 'Soba', 'Lunch', 'Lunch'],
      cursor: null,
    });
    const second = await page({ limit: 2, cursor: first.cursor });
    const third = await page({ limit: 2, cursor: second.cursor });
    expect([first.kinds, second.kinds, third.kinds]).toEqual([
      ['Soba'],
      ['Soba', 'Lunch'],
      ['Lunch'],
    ]);
  });

  it('ranks the articles of the first release once they have been indexed again', async () => {
    await write('Tea');
    await write('Cake', { body: '<p>With tea.</p>' });
    await app.db.query('update article set headline_terms = null');
    expect(await titles({ q: 'tea' })).toEqual(['Cake', 'Tea']);

    await app.runJobs();

    expect(await titles({ q: 'tea' })).toEqual(['Tea', 'Cake']);
  });
});

it('shows the whole article behind a shared link, with chips and no script', async () => {
  const { id: uji } = await make.destination({ name: 'Uji & <Tea>' });
  const { id } = await write('Tea', {
    destinationIds: [uji],
    body: `<p>Go to ${chipMarkup(uji, '')}.</p><ol start="3"><li><p>The last line.</p></li></ol>`,
  });

  const { text } = await app.guest.get(`/articles/${id}/share`).expect(200);

  expect(text).toContain('<ol start="3"><li><p>The last line.</p></li></ol>');
  expect(
    text.match(
      new RegExp(
        `href="/app/search\\?destinationId=${uji}"[^>]*>Uji &amp; &lt;Tea&gt;</a>`,
        'g',
      ),
    ),
  ).toHaveLength(2);
  expect(text).not.toContain('<script');
});

it('prices a chip, for readers and in the preview, at what the party can hold on its date', async () => {
  const { product, departure } = await make.trip({
    departure: { pricePerAdult: 24_800 },
  });
  const lastSeat = await make.departure(product.id, {
    date: make.inDays(60),
    pricePerAdult: 9_000,
    seatsTotal: 1,
  });
  const dearer = await make.departure(product.id, {
    date: make.inDays(90),
    pricePerAdult: 31_000,
  });
  const content = { destinationIds: [product.destinationId] };
  const { id } = await write('Priced', content);
  const chip = async (query: object) => {
    const { chips } = await get(`/articles/${id}`, query);
    const preview = await editor.http
      .post('/staff/articles/preview')
      .query(query)
      .send(content);
    expect(preview.body.chips).toEqual(chips);
    return [chips[0].lowestPricePerAdult, chips[0].cheapest?.date];
  };

  expect(await chip({ adults: 1 })).toEqual([9_000, lastSeat.date]);
  expect(await chip({ adults: 2 })).toEqual([24_800, departure.date]);
  expect(await chip({ adults: 2, dateFrom: dearer.date })).toEqual([
    31_000,
    dearer.date,
  ]);
  expect(await chip({ adults: 9 })).toEqual([null, undefined]);
});

it('says which saved articles are still published', async () => {
  const ids = [
    (await write('Live')).id,
    (await write('Draft', { publishedAt: null })).id,
    randomUUID(),
  ];

  expect(await get('/articles/published', { ids })).toEqual({ ids: [ids[0]] });
});

describe('the editor’s choices', () => {
  it('pins one lead story in each language, until it is unpublished', async () => {
    const [first, second] = [await write('First'), await write('Second')];
    const japanese = await write('最初の記事');
    await write('Third');
    await write('次の記事');
    for (const { id } of [second, japanese, first])
      await place(id, 'lead', { isLead: true }).expect(200);

    expect(await titles({ language: 'en' })).toEqual([
      'First',
      'Third',
      'Second',
    ]);
    expect(await titles({ language: 'ja' })).toEqual([
      '最初の記事',
      '次の記事',
    ]);

    const { body } = await editor.http
      .post(`/staff/articles/${first.id}/unpublish`)
      .send({ version: first.version });
    expect(body.isLead).toBe(false);
    await place(first.id, 'lead', { isLead: true }).expect(409);
  });

  it('keeps the chosen trips in order, through an edit that doesn’t name them', async () => {
    const productIds = [
      (await make.trip()).product.id,
      (await make.trip()).product.id,
    ]
      .sort()
      .reverse();
    const { id, version } = await write('Trips', { productIds });
    const edit = (fields: object) =>
      editor.http
        .put(`/staff/articles/${id}`)
        .send({ version, title: 'New', body: '<p>New</p>', ...fields });

    expect((await edit({ productIds: [randomUUID()] })).body.fields).toEqual({
      productIds: 'choice',
    });
    await edit({}).expect(200);

    expect((await get(`/articles/${id}`)).productIds).toEqual(productIds);
  });

  it('stops counting an address that floods it, for ten minutes', async () => {
    const { id } = await write('Flooded');
    const book = () =>
      app.guest.post(`/articles/${id}/count?of=bookings`).expect(204);
    const counted = async () =>
      (await editor.http.get(`/staff/articles/${id}/results`)).body.total
        .bookings;
    for (let tries = 0; tries < 8; tries++) await book();
    expect(await counted()).toBe(5);

    app.clock.advance(DAY_MS / 144);
    await book();
    expect(await counted()).toBe(6);
    await app.db.query('delete from article_day');
  });

  it('counts by the day in Japan, writes nothing while people read, and stores only the sums', async () => {
    const { id } = await write('Counted');
    const draft = await write('Draft', { publishedAt: null });
    const count = (of: string, article = id) =>
      app.guest.post(`/articles/${article}/count`).query({ of });
    const date = make.inDays(1);
    app.clock.set(`${date}T23:59:00+09:00`);
    for (const kind of ['reads', 'reads', 'chipTaps'])
      await count(kind).expect(204);
    await count('reads', draft.id).expect(204);
    await count('reads', randomUUID()).expect(204);
    await count('likes').expect(400);
    expect(await app.db.query('select * from article_day')).toEqual([]);

    await app.runJobs();
    await count('reads');
    app.clock.advance(DAY_MS / 24);
    await count('bookings');
    const colleague = await app.signIn('editor');
    const { body } = await colleague.http
      .get(`/staff/articles/${id}/results`)
      .expect(200);

    const total = { reads: 3, chipTaps: 1, bookings: 1 };
    expect(body.total).toEqual(total);
    expect(body.days.slice(-2)).toMatchObject([
      { date, reads: 3, chipTaps: 1, bookings: 0 },
      { reads: 0, chipTaps: 0, bookings: 1 },
    ]);
    expect(
      (await colleague.http.get(`/staff/articles/${id}`)).body.counts,
    ).toEqual(total);
    const stored = await app.db.query('select * from article_day');
    expect(stored).toHaveLength(2);
    expect(Object.keys(stored[0])).toEqual([
      'article_id',
      'date',
      'reads',
      'chip_taps',
      'bookings',
    ]);
  });
});
