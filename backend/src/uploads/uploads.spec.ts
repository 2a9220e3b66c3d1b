import { once } from 'node:events';
import { request } from 'node:http';
import sharp from 'sharp';
import {
  startTestApp,
  type TestApp,
  type TestPerson,
} from '../../test/support/test-app';
import { ApiError } from '../common/api-error';
import { Decoder } from './decoder';

let app: TestApp;
let editor: TestPerson;
beforeAll(async () => {
  app = await startTestApp();
  editor = await app.signIn('editor');
});
afterAll(() => app.close());

const plain = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: '#88aacc' } });
const upload = (file: Buffer, sender = editor) =>
  sender.http.post('/staff/pictures').attach('file', file, 'photo.jpg');

test('a small file that unpacks beyond the limit is refused with the reason, and the next is read', async () => {
  const progressive = (width: number, height: number) =>
    plain(width, height).jpeg({ progressive: true }).toBuffer();
  const [huge, camera] = await Promise.all([
    progressive(12_000, 9000).then(upload),
    progressive(6000, 4000).then(upload),
  ]);
  expect(huge.body).toMatchObject({
    statusCode: 413,
    fields: { file: 'picture_too_heavy' },
  });
  expect(camera.body).toMatchObject({ width: 1920, height: 1280 });
  await upload(await plain(40, 30).png().toBuffer()).expect(201);
});

test('a job that takes too long is stopped, and the next gets a new process', async () => {
  const convert = (file: Buffer, timeoutMs: number) =>
    app
      .get(Decoder)
      .run(
        { module: 'media/picture-processing', name: 'convertPicture' },
        file,
        {
          timeoutMs,
          refusal: (exceeded) => new ApiError(422, exceeded, ''),
        },
      );
  const file = await plain(4000, 3000).png().toBuffer();
  const [stopped, next] = [convert(file, 1), convert(file, 60_000)];
  await expect(stopped).rejects.toMatchObject({ code: 'time' });
  await expect(next).resolves.toMatchObject({ width: 1920 });
});

test('a slow sender holds up nobody else, and one who hangs up, while being read or while waiting, gives the turn back', async () => {
  const halfSent = Array.from({ length: 3 }, () => {
    const sending = request(`${app.url}/staff/pictures`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${editor.token}`,
        'Content-Type': 'multipart/form-data; boundary=b',
        'Content-Length': 5_000_000,
      },
    });
    sending.write(
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nhalf',
    );
    return sending;
  });
  // A small file has a line of its own.
  await upload(await plain(40, 30).png().toBuffer()).expect(201);
  const large = await plain(900, 600).png({ compressionLevel: 0 }).toBuffer();
  expect(large.length).toBeGreaterThan(1024 * 1024);
  await upload(large, await app.signIn('editor')).expect(201);
  expect(halfSent.filter((sending) => sending.destroyed)).toEqual([]);

  await Promise.all(
    halfSent.map((sending) => once(sending.destroy(), 'error')),
  );
  await upload(large).expect(201);
});
