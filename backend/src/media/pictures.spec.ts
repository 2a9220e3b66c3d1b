import { MAX_PICTURE_BYTES, picturePath } from '@travel-booking/contract';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import {
  startTestApp,
  type TestApp,
  type TestPerson,
} from '../../test/support/test-app';

let app: TestApp;
let editor: TestPerson;

beforeAll(async () => {
  app = await startTestApp();
  editor = await app.signIn('editor');
});
afterAll(() => app.close());

const plain = (width: number, height: number, background: string) =>
  sharp({ create: { width, height, channels: 4, background } });

const upload = (bytes: Buffer) =>
  editor.http.post('/staff/pictures').attach('file', bytes, 'photo.jpg');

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
      const { body: served } = await app.guest.get(path).expect(200);
      const { exif, xmp, width, height } = await sharp(served).metadata();
      expect({ exif, xmp, width, height }).toEqual({ width: 400, height: 800 });
      expect(await colourAt(served, 200, 100)).toEqual([0, 0, 1]);
      expect(await colourAt(served, 200, 700)).toEqual([1, 0, 0]);
    }
  });

  it('serves only the listed widths, with lasting cache headers and a small placeholder', async () => {
    const wide = await plain(3000, 2000, 'green').webp().toBuffer();
    const { body: picture } = await upload(wide).expect(201);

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

    const { body } = await app.guest.get(picturePath(picture.id, 320));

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

  it('names the field when no file is sent', async () => {
    const { body } = await editor.http.post('/staff/pictures').expect(400);
    expect(body.fields).toEqual({ file: 'required' });
  });
});
