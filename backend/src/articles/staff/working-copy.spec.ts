import {
  bodyPicturePath,
  DAY_MS,
  MINUTE_MS,
  picturePath,
} from '@travel-booking/contract';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import {
  startTestApp,
  type TestApp,
  type TestPerson,
} from '../../../test/support/test-app';
import { PicturesService } from '../../media/pictures.service';
import { KEPT_REVISIONS } from './article-history';

const RELEASED = 'baf693f3-ee8c-42d6-8c8b-3309c7ba7b9e';
const LONG_AGO = '2020-01-01T00:00:00.000Z';

let app: TestApp;
let aya: TestPerson;
let ben: TestPerson;

beforeAll(async () => {
  const dump = readFileSync(
    join(__dirname, '../../../test/fixtures/database-v1/dump.sql'),
    'utf8',
  );
  app = await startTestApp({ dump, now: '2027-01-06T00:00:00Z' });
});
beforeEach(async () => {
  [aya, ben] = [await app.signIn('editor'), await app.signIn('editor')];
});
afterAll(() => app.close());

async function write(fields: object = {}) {
  const article = { title: 'A walk', body: '<p>Start.</p>', ...fields };
  return (await aya.http.post('/staff/articles').send(article).expect(201))
    .body;
}

/** Someone who opened the article at this version and goes on saving from it. */
function opened(
  by: TestPerson,
  { id, version }: { id: string; version: number },
) {
  const writerId = randomUUID();
  let turns = 0;
  return (content: object, more: object = {}) =>
    by.http.patch(`/staff/articles/${id}/working-copy`).send({
      version,
      writerId,
      turn: ++turns,
      fields: Object.keys(content).map((key) => key.replace('PictureId', '')),
      content,
      ...more,
    });
}

const staff = async (path: string) =>
  (await aya.http.get(`/staff/articles/${path}`).expect(200)).body;
const read = async (id: string) =>
  (await app.guest.get(`/articles/${id}`).expect(200)).body;
const act = async (id: string, action: string, body: object = {}) =>
  aya.http
    .post(`/staff/articles/${id}/${action}`)
    .send({ version: (await staff(id)).version, ...body });
const history = async (id: string) =>
  (await staff(`${id}/revisions`)).items.map(
    ({ kind, title }) => `${kind} ${title}`,
  );

async function newPicture() {
  const png = await sharp({
    create: { width: 8, height: 8, channels: 3, background: 'red' },
  })
    .png()
    .toBuffer();
  return (await app.get(PicturesService).store(png, aya.id)).id;
}

it('keeps from readers what is saved to a draft that a colleague has published meanwhile, until it is published', async () => {
  const draft = await write();
  const save = opened(ben, draft);
  await act(draft.id, 'publish', { publishedAt: LONG_AGO });
  const picture = await newPicture();
  const body = `<p>TODO half sent</p><img src="${bodyPicturePath(picture)}" alt="" />`;

  const saved = await save({ body }).expect(200);

  expect(saved.body).toMatchObject({
    clashes: [],
    article: {
      state: 'published',
      hasChanges: true,
      body: '<p>Start.</p>',
      workingCopy: { body },
    },
  });
  expect((await read(draft.id)).body).toBe('<p>Start.</p>');
  expect((await app.guest.get('/articles?q=todo')).body.items).toEqual([]);
  await app.guest.get(picturePath(picture, 320)).expect(404);
  await aya.http
    .post(`/staff/articles/${draft.id}/publish`)
    .send({ version: 2, withChanges: true })
    .expect(409);

  expect(
    (await act(draft.id, 'publish', { withChanges: true })).body.hasChanges,
  ).toBe(false);
  expect(await read(draft.id)).toMatchObject({ body, publishedAt: LONG_AGO });
  await app.guest.get(picturePath(picture, 320)).expect(200);
});

it.each([null, LONG_AGO])(
  'merges different fields saved at once (published: %s)',
  async (publishedAt) => {
    const article = await write({ publishedAt });
    const heroPictureId = await newPicture();
    const changes = [
      { heroPictureId },
      { summary: 'Short' },
      { body: '<p>New</p>' },
      { title: 'Named' },
    ];

    const replies = await Promise.all(
      changes.map((change) => opened(ben, article)(change)),
    );

    expect(replies.map(({ body }) => body.clashes)).toEqual([[], [], [], []]);
    expect((await staff(article.id)).workingCopy).toMatchObject({
      hero: { id: heroPictureId },
      summary: 'Short',
      body: '<p>New</p>',
      title: 'Named',
    });
  },
);

it('overwrites nothing when two change one field, and loses neither whichever is kept', async () => {
  const article = await write();
  await opened(aya, article)({ title: 'Aya’s' });
  const save = opened(ben, article);

  const { body } = await save({ title: 'Ben’s', summary: 'Merged' });

  expect(body.clashes).toEqual([{ field: 'title', by: aya.email }]);
  expect(body.article.workingCopy).toMatchObject({
    title: 'Aya’s',
    summary: 'Merged',
  });
  expect(await history(article.id)).toContain('set_aside Ben’s');

  await save({ title: 'Ben’s' }, { version: body.article.version });
  expect((await staff(article.id)).title).toBe('Ben’s');
  expect(await history(article.id)).toContain('edited Aya’s');
});

it('is unharmed by a lost reply or a request that comes late', async () => {
  const id = randomUUID();
  const save = opened(aya, { id, version: 0 });

  await save({ title: 'One' }).expect(200);
  await save({ title: 'One two three' }, { turn: 3 }).expect(200);
  const late = await save({ title: 'One two' }, { turn: 2 }).expect(200);

  expect(late.body).toMatchObject({
    clashes: [],
    article: { title: 'One two three', state: 'draft' },
  });
});

it('refuses a save to a deleted article, and drops from a save what has been deleted', async () => {
  const article = await write();
  const save = opened(ben, article);
  const { body } = await save({
    title: 'Kept',
    destinationIds: [randomUUID()],
  }).expect(200);
  expect(body.article).toMatchObject({ title: 'Kept', destinationIds: [] });

  await aya.http
    .delete(`/staff/articles/${article.id}?version=${body.article.version}`)
    .expect(204);

  await save({ title: 'Too late' }).expect(404);
});

it('changes the time without the waiting edits, and not of an article that has gone live', async () => {
  const article = await write({ publishedAt: app.clock.after(MINUTE_MS) });
  await opened(aya, article)({ title: 'Half an edit' });
  const reschedule = (ms: number) =>
    aya.http
      .post(`/staff/articles/${article.id}/reschedule`)
      .send({ publishedAt: app.clock.after(ms) });

  await reschedule(2 * MINUTE_MS).expect(200);
  app.clock.advance(2 * MINUTE_MS);
  const refused = await reschedule(DAY_MS).expect(409);

  expect(refused.body.code).toBe('not_scheduled');
  expect((await read(article.id)).title).toBe('A walk');
});

it('lets a script read, replace and publish as before, without publishing or losing the waiting edits', async () => {
  const article = await write({ publishedAt: LONG_AGO });
  await opened(ben, article)({ body: '<p>Unfinished</p>' });
  const { version, body } = await staff(article.id);

  await aya.http
    .put(`/staff/articles/${article.id}`)
    .send({ version, body, title: 'Scripted' })
    .expect(200);
  await act(article.id, 'publish');

  expect(await read(article.id)).toMatchObject({
    title: 'Scripted',
    body: '<p>Start.</p>',
  });
  expect((await act(article.id, 'unpublish')).body).toMatchObject({
    title: 'Scripted',
    body: '<p>Unfinished</p>',
    hasChanges: false,
  });
});

it('keeps a revision for each sitting and before a large cut, and a published one through many edits', async () => {
  const article = await write({ publishedAt: LONG_AGO });
  const save = opened(aya, article);
  await save({ title: 'Typi' });
  await save({ title: 'Typing', body: `<p>${'Long. '.repeat(99)}</p>` });
  await save({ title: 'Slip', body: '<p>x</p>' });
  app.clock.advance(11 * MINUTE_MS);
  await save({ title: 'Later' });
  expect(await history(article.id)).toEqual([
    'edited Later',
    'edited Slip',
    'edited Typing',
    'published A walk',
  ]);

  for (let count = 0; count < KEPT_REVISIONS; count += 1)
    await opened(aya, { ...article, version: 999 })({ title: `Edit ${count}` });

  const { items } = await staff(`${article.id}/revisions`);
  expect(items).toHaveLength(KEPT_REVISIONS + 1);
  const { hero, ...content } = (
    await staff(`${article.id}/revisions/${items.at(-1).id}`)
  ).content;
  const { body } = await opened(aya, await staff(article.id))(content);
  expect(body.article).toMatchObject({
    hasChanges: false,
    workingCopy: { title: 'A walk' },
  });
});

it('opens an article of the first release with its history, and catches an older edit from a device', async () => {
  const article = await staff(RELEASED);
  const [revision] = (await staff(`${RELEASED}/revisions`)).items;
  expect(article).toMatchObject({
    ...article.workingCopy,
    title: '川沿いの散歩',
    hasChanges: false,
  });
  expect((await staff(`${RELEASED}/revisions/${revision.id}`)).content).toEqual(
    article.workingCopy,
  );

  const stale = await opened(ben, { ...article, version: article.version - 1 })(
    { title: 'Stale' },
  );
  const current = await opened(ben, article)({ title: 'Current' });

  expect([stale.body.clashes.length, current.body.clashes.length]).toEqual([
    1, 0,
  ]);
  expect((await read(RELEASED)).title).toBe('川沿いの散歩');
});

it('keeps the pictures of waiting edits and of earlier versions from the sweeper', async () => {
  const [earlier, waiting, unused] = [
    await newPicture(),
    await newPicture(),
    await newPicture(),
  ];
  const article = await write({
    publishedAt: LONG_AGO,
    heroPictureId: earlier,
  });
  await opened(aya, article)({ heroPictureId: null });
  await act(article.id, 'publish', { withChanges: true });
  await opened(aya, await staff(article.id))({ heroPictureId: waiting });

  app.clock.advance(100 * DAY_MS);
  await app.runJobs();

  const kept = await app
    .get(PicturesService)
    .findMany([earlier, waiting, unused]);
  expect(kept.map(({ id }) => id).sort()).toEqual([earlier, waiting].sort());
});
