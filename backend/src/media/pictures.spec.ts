import {
  bodyPicturePath,
  DAY_MS,
  MAX_PICTURE_BYTES,
  picturePath,
} from '@travel-booking/contract';
import { AsyncResource } from 'node:async_hooks';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import { bookingFixtures } from '../../test/support/booking-fixtures';
import { catalogFixtures, HONOLULU } from '../../test/support/catalog-fixtures';
import {
  startTestApp,
  type TestApp,
  type TestPerson,
} from '../../test/support/test-app';
import { StaffProductsService } from '../catalog/staff/staff-products.service';
import { PictureFiles } from './picture-files';
import { UNUSED_PICTURE_DAYS } from './picture-sweeper';

const NOW = '2027-01-10T03:00:00Z';
const HOUSE = {
  name: 'Inn',
  address: '1 Lane',
  phone: '075-123-4567',
  checkInTime: '15:00',
  checkOutTime: '10:00',
};

/** Pictures that the first release stored, by what holds each. */
const OLD = {
  destination: randomUUID(),
  accommodation: randomUUID(),
  product: randomUUID(),
  booking: randomUUID(),
  articleText: randomUUID(),
  nothing: randomUUID(),
};
const FIRST_RELEASE = `
  ${readFileSync(join(__dirname, '../../test/fixtures/database-v1/dump.sql'))}
  set search_path = public;
  insert into picture select copy, width, height, placeholder, jpeg, uploaded_by, uploaded_at
    from picture, unnest('{${Object.values(OLD)}}'::uuid[]) copy;
  update destination set picture_id = '${OLD.destination}';
  update accommodation set picture_id = '${OLD.accommodation}';
  update product set picture_ids = '{${OLD.product}}';
  update booking set product = product || '{"pictureId": "${OLD.booking}"}';
  update article set body = body || '<img src="${bodyPicturePath(OLD.articleText)}" alt="" />';`;

let app: TestApp;
let editor: TestPerson;
let agent: TestPerson;

beforeAll(async () => {
  app = await startTestApp({ now: NOW, dump: FIRST_RELEASE });
  agent = await app.signIn('agent');
  editor = await app.signIn('editor');
});
afterAll(() => app.close());

const plain = (width: number, height: number, background: string) =>
  sharp({ create: { width, height, channels: 4, background } });

const upload = (bytes: Buffer) =>
  editor.http.post('/staff/pictures').attach('file', bytes, 'photo.jpg');

async function newPicture(): Promise<string> {
  const png = await plain(8, 8, 'red').png().toBuffer();
  return (await upload(png).expect(201)).body.id;
}

const inText = (id: string) =>
  `<p>Look.</p><img src="${bodyPicturePath(id)}" alt="" />`;

async function write(fields: object) {
  const article = { title: 'A walk', body: '<p>Look.</p>', ...fields };
  return (await editor.http.post('/staff/articles').send(article).expect(201))
    .body;
}

async function openProduct(productId: string) {
  const { body } = await agent.http.get(`/staff/products/${productId}`);
  const { id, updatedBy, updatedAt, market, ...input } = body;
  return input;
}

async function editProduct(id: string, changes: object) {
  await agent.http
    .put(`/staff/products/${id}`)
    .send({ ...(await openProduct(id)), ...changes })
    .expect(200);
}

/** What a guest gets, which must be the same at both addresses. */
async function isPublic(id: string) {
  const { status } = await app.guest.get(picturePath(id, 320));
  await app.guest.get(`/pictures/${id}`).expect(status);
  expect([200, 404]).toContain(status);
  return status === 200;
}

async function colourAt(picture: Buffer, left: number, top: number) {
  const pixel = await sharp(picture)
    .extract({ left, top, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return [...pixel].map((channel) => Math.round(channel / 255));
}

describe('pictures', () => {
  it('serves a portrait photo with an orientation tag upright and without its GPS data', async () => {
    // As a phone stores it: lying on its side, with the sky (blue) on the left.
    const sky = await plain(400, 400, 'blue').png().toBuffer();
    const photo = await plain(800, 400, 'red')
      .composite([{ input: sky, left: 0, top: 0 }])
      .withMetadata({ orientation: 6 })
      .withExifMerge({
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 0/1 4/1' },
      })
      .jpeg()
      .toBuffer();
    expect((await sharp(photo).metadata()).exif).toBeDefined();

    const { body: picture } = await upload(photo).expect(201);

    expect(picture).toMatchObject({ width: 400, height: 800 });
    for (const path of [
      `/pictures/${picture.id}`,
      picturePath(picture.id, 640),
    ]) {
      const { body: served } = await editor.http.get(path).expect(200);
      const { exif, xmp, width, height } = await sharp(served).metadata();
      expect({ exif, xmp, width, height }).toEqual({ width: 400, height: 800 });
      expect(await colourAt(served, 200, 100)).toEqual([0, 0, 1]);
      expect(await colourAt(served, 200, 700)).toEqual([1, 0, 0]);
    }
  });

  it('serves only the listed widths, with lasting cache headers and a small placeholder', async () => {
    const wide = await plain(3000, 2000, 'green').webp().toBuffer();
    const { body: picture } = await upload(wide).expect(201);
    await write({ heroPictureId: picture.id, publishedAt: NOW });

    const replies = await Promise.all(
      [1, 2, 3].map(() => app.guest.get(picturePath(picture.id, 600))),
    );

    for (const { body, headers } of replies) {
      expect(await sharp(body).metadata()).toMatchObject({
        format: 'webp',
        width: 640,
      });
      expect(headers['cache-control']).toContain('max-age=31536000, immutable');
    }
    expect(picture.width).toBe(1920);
    expect(picture.placeholder).toMatch(/^data:image\/webp;base64,.{1,400}$/);
    await app.guest.get(`/pictures/${picture.id}/641`).expect(404);
    const missing = await app.guest.get(picturePath(randomUUID(), 640));
    expect(missing.status).toBe(404);
    expect(missing.headers['cache-control']).toBe('no-store');
  });

  it('puts a transparent picture on white', async () => {
    const clear = await plain(50, 50, '#0000').png().toBuffer();
    const { body: picture } = await upload(clear).expect(201);

    const { body } = await editor.http.get(picturePath(picture.id, 320));

    expect(await colourAt(body, 25, 25)).toEqual([1, 1, 1]);
  });

  it.each([
    [
      'a HEIC photo',
      Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'),
      415,
      'picture_heic',
    ],
    [
      'an SVG',
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      ),
      415,
      'picture_format',
    ],
    [
      'a broken JPEG',
      Buffer.from([0xff, 0xd8, 0xff, 0xe0, 1, 2]),
      400,
      'picture_unreadable',
    ],
    [
      'a file over 15 MB',
      Buffer.alloc(MAX_PICTURE_BYTES + 1),
      413,
      'too_large',
    ],
  ])('refuses %s and stores nothing', async (_name, bytes, status, code) => {
    const before = await app.db.query('select count(*) from picture');

    const { body } = await upload(bytes).expect(status);

    expect(body.code).toBe(code);
    expect(await app.db.query('select count(*) from picture')).toEqual(before);
  });

  it('finishes a copy under way before the server stops', async () => {
    const id = await newPicture();
    const files = app.get(PictureFiles);
    const making = files['copy'](id, 640);

    await files.onApplicationShutdown();

    expect(
      await app.db.query(
        'select width from picture_copy where picture_id = $1',
        [id],
      ),
    ).toEqual([{ width: 640 }]);
    await making;
  });

  it('names the field when no file is sent', async () => {
    const { body } = await editor.http.post('/staff/pictures').expect(400);
    expect(body.fields).toEqual({ file: 'required' });
  });
});

describe('who may fetch a picture', () => {
  it('is anyone for all that the first release had published, and nobody for the rest', async () => {
    for (const [holder, id] of Object.entries(OLD))
      expect([holder, await isPublic(id)]).toEqual([
        holder,
        holder !== 'nothing',
      ]);
  });

  it('is staff alone before it is published, by token or by pass, and no cache may keep it', async () => {
    const path = picturePath(await newPicture(), 320);
    const [colleague, member] = [await app.signIn('agent'), await app.signIn()];
    const byPass = ({ token }: TestPerson) => {
      const claims = Buffer.from(token.split('.')[1], 'base64url').toString();
      return app.guest.get(path).query({ pass: JSON.parse(claims).sid });
    };

    for (const request of [
      () => colleague.http.get(path),
      () => byPass(colleague),
    ])
      await request().expect(200).expect('Cache-Control', 'private, no-store');

    await colleague.http.delete('/auth/session').expect(204);
    for (const request of [
      () => app.guest.get(path),
      () => member.http.get(path),
      () => byPass(member),
      () => byPass(colleague),
      () => colleague.http.get(path),
      () => app.guest.get(`${path}?pass=${randomUUID()}`),
      () => app.guest.get(`${path}?pass=a&pass=b`),
    ])
      await request().expect(404).expect('Cache-Control', 'no-store');
  });

  it('follows its article from draft to scheduled, published and draft again', async () => {
    const [hero, inside] = [await newPicture(), await newPicture()];
    const arePublic = async () => [
      await isPublic(hero),
      await isPublic(inside),
    ];
    const { id } = await write({ heroPictureId: hero, body: inText(inside) });
    const act = (action: string, body: object) =>
      editor.http
        .post(`/staff/articles/${id}/${action}`)
        .send(body)
        .expect(200);
    expect(await arePublic()).toEqual([false, false]);

    await act('publish', { version: 1, publishedAt: app.clock.after(DAY_MS) });
    expect(await arePublic()).toEqual([false, false]);
    app.clock.advance(DAY_MS);
    expect(await arePublic()).toEqual([true, true]);

    await act('unpublish', { version: 2 });
    expect(await arePublic()).toEqual([false, false]);
  });

  it('is anyone once the catalog shows it, and not for an unpublished product or a refused save', async () => {
    const [ofProduct, ofPlace, ofHouse] = [
      await newPicture(),
      await newPicture(),
      await newPicture(),
    ];
    const { product } = await catalogFixtures(app).trip();
    const addPlace = (fields: object) =>
      agent.http
        .post('/staff/destinations')
        .send({ ...HONOLULU, pictureId: ofPlace, ...fields });

    await editProduct(product.id, {
      pictureIds: [ofProduct],
      published: false,
    });
    await addPlace({ parentId: randomUUID() }).expect(400);
    expect(await isPublic(ofProduct)).toBe(false);
    expect(await isPublic(ofPlace)).toBe(false);

    await editProduct(product.id, { published: true });
    await addPlace({}).expect(201);
    await agent.http
      .post('/staff/accommodations')
      .send({ ...HOUSE, pictureId: ofHouse })
      .expect(201);
    for (const id of [ofProduct, ofPlace, ofHouse])
      expect(await isPublic(id)).toBe(true);
  });
});

describe('the sweeper', () => {
  const stored = async (ids: string[]) => {
    const rows = await app.db.query('select id from picture');
    return ids.map((id) => rows.some((row) => row.id === id));
  };
  const wait = async (days: number) => {
    app.clock.advance(days * DAY_MS);
    await app.runJobs();
  };

  it('keeps whatever a record or a booking holds, however long the server was down', async () => {
    const [booked, unpublished, draftHero, draftText, unused] = [
      await newPicture(),
      await newPicture(),
      await newPicture(),
      await newPicture(),
      await newPicture(),
    ];
    const { product, departure } = await catalogFixtures(app).trip();
    await editProduct(product.id, { pictureIds: [booked] });
    await bookingFixtures(app).storeBooking(agent, 'hana@example.com', {
      departureId: departure.id,
    });
    await editProduct(product.id, {
      pictureIds: [unpublished],
      published: false,
    });
    await write({ heroPictureId: draftHero, body: inText(draftText) });
    await editor.http.get(picturePath(unused, 320)).expect(200);

    await wait(4 * UNUSED_PICTURE_DAYS);

    const { nothing, ...held } = OLD;
    const kept = [
      booked,
      unpublished,
      draftHero,
      draftText,
      ...Object.values(held),
    ];
    expect(await stored(kept)).toEqual(kept.map(() => true));
    expect(await stored([unused, nothing])).toEqual([false, false]);
    expect(await isPublic(booked)).toBe(true);
    expect(await isPublic(unpublished)).toBe(false);
  });

  it('counts the days from the upload, the last look by staff or the last day in use', async () => {
    const ids = [await newPicture(), await newPicture(), await newPicture()];
    const [, inUnsavedForm, dropped] = ids;
    const { id } = await write({ heroPictureId: dropped });

    await wait(UNUSED_PICTURE_DAYS - 1);
    expect(await stored(ids)).toEqual([true, true, true]);
    await editor.http.get(picturePath(inUnsavedForm, 320)).expect(200);
    await editor.http.delete(`/staff/articles/${id}?version=1`).expect(204);

    await wait(UNUSED_PICTURE_DAYS - 1);
    expect(await stored(ids)).toEqual([false, true, true]);
    await wait(2);
    expect(await stored(ids)).toEqual([false, false, false]);
  });

  it('never deletes a picture that a product takes up at the same moment', async () => {
    const { product } = await catalogFixtures(app).trip();
    const picture = await newPicture();
    await app.db.query(
      `update picture set last_used_at = '2000-01-01' where id = $1`,
      [picture],
    );
    const input = await openProduct(product.id);

    // Bound out here, so that the sweep runs beside the save and not inside it.
    const sweep = AsyncResource.bind(() => app.runJobs());
    let sweeping;
    await app.db.transaction(async () => {
      await app
        .get(StaffProductsService)
        .update(agent, product.id, { ...input, pictureIds: [picture] });
      sweeping = sweep();
      await sleep(500);
    });
    await sweeping;

    expect(await stored([picture])).toEqual([true]);
  });

  it('knows of every column that holds a picture', async () => {
    const columns = await app.db.query<{ name: string }>(
      `select table_name || '.' || column_name as name from information_schema.columns
       where table_schema = 'public' and column_name like '%picture%' order by 1`,
    );
    // A new one belongs in the sweeper's PICTURE_USES, and its writer calls keepPictures.
    expect(columns.map(({ name }) => name)).toEqual([
      'accommodation.picture_id',
      'accommodation.picture_ids',
      'article.hero_picture_id',
      'article.picture_ids',
      'article_revision.picture_ids',
      'destination.picture_id',
      'picture_copy.picture_id',
      'product.picture_ids',
      'room_plan.picture_ids',
    ]);
  });
});
