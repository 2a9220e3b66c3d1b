import { randomUUID } from 'node:crypto';
import { catalogFixtures, HONOLULU } from '../../test/support/catalog-fixtures';
import {
  startTestApp,
  type TestApp,
  type TestPerson,
} from '../../test/support/test-app';
import { CouponsService } from './coupons.service';

const PATH = '/staff/coupons';

let app: TestApp;
let editor: TestPerson;
let destinationId: string;

beforeAll(async () => {
  // Still the evening of 14 February in Honolulu.
  app = await startTestApp({ now: '2027-02-15T16:00:00+09:00' });
  editor = await app.signIn('editor');
  destinationId = (await catalogFixtures(app).destination({ name: 'Sapporo' }))
    .id;
});
afterAll(() => app.close());

const coupon = (fields: object = {}) => ({
  destinationId,
  title: 'Free tea',
  code: 'TEA',
  conditions: 'One each.',
  validFrom: '2027-02-01',
  validTo: '2027-02-28',
  ...fields,
});
const create = async (fields?: object) =>
  (await editor.http.post(PATH).send(coupon(fields)).expect(201)).body;

it('gives a place its own and its region’s unexpired coupons, by its own calendar', async () => {
  const make = catalogFixtures(app);
  const kansai = await make.destination({ name: 'Kansai' });
  const [kyoto, nara] = [
    await make.destination({ parentId: kansai.id }),
    await make.destination({ name: 'Nara', parentId: kansai.id }),
  ];
  const honolulu = await make.destination(HONOLULU);
  await create({ destinationId: kansai.id, code: 'REGION' });
  await create({
    destinationId: kyoto.id,
    code: 'LAST-DAY',
    validTo: '2027-02-15',
  });
  await create({
    destinationId: kyoto.id,
    code: 'YESTERDAY',
    validTo: '2027-02-14',
  });
  await create({
    destinationId: kyoto.id,
    code: 'LATER',
    validFrom: '2027-03-01',
    validTo: '2027-03-31',
  });
  await create({
    destinationId: honolulu.id,
    code: 'TONIGHT',
    validTo: '2027-02-14',
  });

  const found = await app
    .get(CouponsService)
    .forDestinations([kyoto.id, nara.id, honolulu.id, kyoto.id]);
  expect(
    [...found.values()].map((coupons) => coupons.map(({ code }) => code)),
  ).toEqual([['LAST-DAY', 'REGION', 'LATER'], ['REGION'], ['TONIGHT']]);
});

it('records who saved an edit, refuses a stale one, and deletes', async () => {
  const { id, version } = await create({ titleJa: 'お茶' });
  const colleague = await app.signIn('editor');
  const saved = await colleague.http
    .put(`${PATH}/${id}`)
    .send(coupon({ code: 'Matcha', titleJa: '', version }))
    .expect(200);
  expect(saved.body).toMatchObject({
    code: 'Matcha',
    titleJa: null,
    version: version + 1,
    updatedBy: colleague.email,
  });

  await editor.http.put(`${PATH}/${id}`).send(coupon({ version })).expect(409);
  expect((await editor.http.get(`${PATH}/${id}`)).body).toEqual(saved.body);
  await editor.http.delete(`${PATH}/${id}`).expect(204);
  await editor.http.get(`${PATH}/${id}`).expect(404);
});

it('pages and searches', async () => {
  for (const code of ['SNOW_1', 'SNOW_2', 'SNOW_3', 'SNOWMAN'])
    await create({ code });
  const page = async (cursor?: string) =>
    (
      await editor.http
        .get(PATH)
        .query({ q: 'snow_', limit: 2, cursor })
        .expect(200)
    ).body;
  const first = await page();
  const codes = [...first.items, ...(await page(first.nextCursor)).items].map(
    ({ code }) => code,
  );
  expect(codes.sort()).toEqual(['SNOW_1', 'SNOW_2', 'SNOW_3']);
});

it.each([
  [{ validTo: '2027-01-31' }, { validTo: 'coupon_period' }],
  [{ validFrom: '2027-02-30' }, { validFrom: 'date' }],
  [{ destinationId: randomUUID() }, { destinationId: 'choice' }],
])('refuses a bad field (%#)', async (change, fields) => {
  expect(
    (await editor.http.post(PATH).send(coupon(change)).expect(400)).body.fields,
  ).toEqual(fields);
});

it.each(['member', 'agent'] as const)(
  'is closed to the %s role',
  async (role) => {
    await (await app.signIn(role)).http.post(PATH).send(coupon()).expect(403);
  },
);

it('finds a coupon by words from its place and its title', async () => {
  const place = await catalogFixtures(app).destination({
    name: 'Uji',
    nameJa: '京都',
  });
  const { id } = await create({
    destinationId: place.id,
    titleJa: '湯豆腐ランチ割引',
  });
  for (const q of ['京都 ランチ', 'ﾗﾝﾁ　京都', 'tea uji']) {
    const { body } = await editor.http.get(PATH).query({ q }).expect(200);
    expect(body.items).toMatchObject([{ id }]);
  }
});

describe('a write that is sent again with its Idempotency-Key', () => {
  const post = (key: string, fields: object) =>
    editor.http.post(PATH).set('Idempotency-Key', key).send(coupon(fields));
  const stored = async (q: string) =>
    (await editor.http.get(PATH).query({ q })).body.items;

  it('is stored once, where the same without a key is stored each time', async () => {
    const key = randomUUID();
    const replies = await Promise.all(
      [1, 2, 3].map(() => post(key, { code: 'KEYED' }).expect(201)),
    );
    expect(new Set(replies.map(({ body }) => body.id)).size).toBe(1);
    expect(await stored('KEYED')).toHaveLength(1);

    await Promise.all([1, 2, 3].map(() => create({ code: 'BARE' })));
    expect(await stored('BARE')).toHaveLength(3);
  });

  it('says that the first went through when its content differs, unless the first was refused', async () => {
    const key = randomUUID();
    await post(key, { code: 'FIRST', validTo: '2027-01-01' }).expect(400);
    await post(key, { code: 'FIRST' }).expect(201);
    const { body } = await post(key, { code: 'SECOND' }).expect(409);
    expect(body.code).toBe('key_reused');
    expect(await stored('SECOND')).toEqual([]);
  });

  it('is no conflict with itself, when it is an edit', async () => {
    const { id, version } = await create();
    const put = (key: string) =>
      editor.http
        .put(`${PATH}/${id}`)
        .set('Idempotency-Key', key)
        .send(coupon({ version, title: 'Matcha' }));
    await put('edit').expect(200);
    expect((await put('edit').expect(200)).body).toMatchObject({
      title: 'Matcha',
      version: version + 1,
    });
    expect((await put('another').expect(409)).body.code).toBe('edit_conflict');
  });
});
