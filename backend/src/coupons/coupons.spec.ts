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
