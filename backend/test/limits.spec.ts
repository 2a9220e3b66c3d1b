import {
  startTestApp,
  type TestApp,
  type TestPerson,
} from './support/test-app';

let app: TestApp;
let member: TestPerson;
let editor: TestPerson;
beforeAll(async () => {
  app = await startTestApp();
  member = await app.signIn();
  editor = await app.signIn('editor');
});
afterAll(() => app.close());

const post = (sender: TestPerson, body: string) =>
  sender.http.post('/staff/coupons').type('json').send(body);

test.each([
  [
    'a body over 2 MB',
    `{"title":"${'x'.repeat(2_100_000)}"}`,
    413,
    'too_large',
  ],
  ['broken JSON', '{"title":', 400, 'bad_request'],
  ['a list for a body', '[]', 400, 'invalid_input'],
  [
    'nesting 200,000 deep',
    `{"title":${'['.repeat(200_000)}${']'.repeat(200_000)}}`,
    400,
    'invalid_input',
  ],
  [
    '100,000 fields',
    JSON.stringify(
      Object.fromEntries(
        Array.from({ length: 100_000 }, (_, n) => [`f${n}`, 1]),
      ),
    ),
    400,
    'invalid_input',
  ],
])('%s is refused', async (_name, body, statusCode, code) => {
  expect((await post(editor, body)).body).toMatchObject({ statusCode, code });
});

test('a large body is read only from staff', async () => {
  const broken = `{"title":"${'x'.repeat(110_000)}`;
  await post(editor, broken).expect(400);
  await post(member, broken).expect(403);
  await member.http.patch('/me').type('json').send(broken).expect(413);
});

test('a page holds at most 100', async () => {
  expect(
    (await app.guest.get('/products?limit=101').expect(400)).body.fields,
  ).toEqual({ limit: 'too_large:100' });
});

test('an unknown or malformed address gets the same error shape', async () => {
  expect((await app.guest.get('/nowhere')).body).toMatchObject({
    statusCode: 404,
    code: 'not_found',
  });
  expect((await app.guest.get('/products/%E0%A4%A')).body).toMatchObject({
    statusCode: 400,
    code: 'bad_request',
  });
});

test('replies are private, carry a request id and allow no foreign or inline script', async () => {
  const { headers } = await member.http.get('/me').expect(200);
  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    'x-request-id': expect.any(String),
  });
  expect(headers['content-security-policy']).toMatch(/^default-src 'self';/);
  expect(headers['content-security-policy']).not.toMatch(
    /script-src|unsafe-eval/,
  );
});
