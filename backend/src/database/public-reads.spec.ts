import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import {
  catalogFixtures,
  type TripFixture,
} from '../../test/support/catalog-fixtures';
import { startTestApp, type TestApp } from '../../test/support/test-app';
import { PicturesService } from '../media/pictures.service';
import { PublicReads } from './public-reads';

let app: TestApp;
let trip: TripFixture;
let articleId: string;
let pictureId: string;

beforeAll(async () => {
  app = await startTestApp();
  trip = await catalogFixtures(app).trip({ departure: { seatsTotal: 20 } });
  const editor = await app.signIn('editor');
  const photo = await sharp({
    create: { width: 60, height: 40, channels: 3, background: 'red' },
  })
    .png()
    .toBuffer();
  pictureId = (await app.get(PicturesService).store(photo, editor.id)).id;
  const { body } = await editor.http
    .post('/staff/articles')
    .send({
      title: 'A walk',
      body: '<p>Along the river.</p>',
      heroPictureId: pictureId,
      heroAlt: 'A red wall',
      publishedAt: '2020-01-01T00:00:00Z',
    })
    .expect(201);
  articleId = body.id;
});
afterAll(() => app.close());

function routes() {
  const { product, departure } = trip;
  const place = `destinationId=${product.destinationId}`;
  const searches = (query: string) => [
    `/products?${query}`,
    `/price-calendar?month=${departure.date.slice(0, 7)}&${query}`,
    `/search-suggestions?${query}`,
    `/transport-comparison?${query}`,
  ];
  return {
    wide: [...searches('adults=2'), '/departures'],
    long: [
      ...searches(place),
      '/destination-offers',
      `/destination-offers?ids=${product.destinationId}`,
      '/articles?q=river',
      '/articles/destinations',
    ],
    short: [
      `/products/${product.id}`,
      `/products/${product.id}/share`,
      `/departures/${departure.id}`,
      `/departures?productId=${product.id}`,
      '/destinations?q=kyo',
      `/destinations/${product.destinationId}`,
      '/departure-areas',
      '/articles',
      `/articles/published?ids=${articleId}`,
      `/articles/${articleId}`,
      `/articles/${articleId}/share`,
      `/pictures/${pictureId}`,
      `/pictures/${pictureId}/320`,
    ],
  };
}

it.each([
  ['wide', ['wide']],
  ['long', ['wide', 'long']],
  ['short', ['short']],
] as const)(
  'stuck %s reads hold up only %j ones, and no sale',
  async (kind, heldUp) => {
    const reads = app.get(PublicReads);
    const member = await app.signIn();
    let unstick!: () => void;
    const stuck = new Promise<void>((resolve) => (unstick = resolve));
    const crowd = Array.from({ length: app.settings.databasePoolSize }, () =>
      kind === 'wide'
        ? reads.search({}, () => stuck)
        : reads[kind](() => stuck),
    );

    const waiting = heldUp.flatMap((group) => routes()[group]);
    const answered: string[] = [];
    const replies = waiting.map((path) =>
      app.guest
        .get(path)
        .expect(200)
        .then(() => answered.push(path)),
    );
    const others = Object.values(routes())
      .flat()
      .filter((path) => !waiting.includes(path));
    await Promise.all(others.map((path) => app.guest.get(path).expect(200)));
    await member.http
      .post('/bookings')
      .send({ departureId: trip.departure.id, adults: 1 })
      .expect(201);
    expect(answered).toEqual([]);

    unstick();
    await Promise.all([...crowd, ...replies]);
    expect(answered).toHaveLength(waiting.length);
  },
);

test('an article opens, with its chips priced, ahead of a flood of searches', async () => {
  const editor = await app.signIn('editor');
  const { body: article } = await editor.http
    .post('/staff/articles')
    .send({
      title: 'A temple',
      body: '<p>Up the hill.</p>',
      destinationIds: [trip.product.destinationId],
      publishedAt: '2020-01-01T00:00:00Z',
    })
    .expect(201);
  const reads = app.get(PublicReads);
  let isFlooded = true;
  // More than can be served before the last is refused.
  const flood = Array.from({ length: 1000 }, () =>
    reads.long(async () => isFlooded && sleep(50)),
  );

  const { status, body } = await app.guest.get(`/articles/${article.id}`);
  isFlooded = false;
  await Promise.allSettled(flood);

  expect(status).toBe(200);
  expect(body.chips).toMatchObject([
    { cheapest: { productId: trip.product.id } },
  ]);
});
