import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { Client } from 'pg';
import sharp from 'sharp';
import supertest from 'supertest';
import { WebSocket } from 'ws';
import { freePort } from '../../scripts/free-port';
import { command } from './support/command';
import { createServerDatabase } from './support/test-app';

// These need a PostgreSQL server, so `npm run test:postgres` runs them.

const dataDir = mkdtempSync(join(tmpdir(), 'travel-booking-service-'));
const running: ReturnType<typeof command>[] = [];
afterEach(() => Promise.all(running.splice(0).map((node) => node.stop())));
afterAll(() => rmSync(dataDir, { recursive: true }));

const newDatabase = () => createServerDatabase(process.env.TEST_DATABASE_URL!);

async function start(args: string[], DATABASE_URL: string, env = {}) {
  const [port, unused] = [await freePort(), await freePort()];
  const node = command(args, {
    DATABASE_URL,
    DATA_DIR: dataDir,
    PORT: String(port),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    JWT_SECRET: 'a secret that is only for this test',
    PAYMENT_GATEWAY_URL: `http://127.0.0.1:${unused}`,
    PAYMENT_GATEWAY_KEY: 'key',
    PAYMENT_WEBHOOK_SECRET: `whsec_${'A'.repeat(32)}`,
    SMTP_URL: `smtp://127.0.0.1:${unused}`,
    MAIL_FROM: 'trips@example.com',
    AGENCY_NAME: 'Test Travel',
    ...env,
  });
  running.push(node);
  const url = `http://127.0.0.1:${port}`;
  return { ...node, url, http: supertest(url) };
}

async function connect(url: string) {
  const client = new Client(url);
  await client.connect();
  return client;
}

test('three migrations at once apply each step once, and grant gives a role', async () => {
  const env = { DATABASE_URL: await newDatabase() };
  const runs = await Promise.all(
    [1, 2, 3].map(() => command(['migrate'], env).ended),
  );
  expect(
    runs.map(({ code, output }) => [code, output.split(' ')[0]]).sort(),
  ).toEqual([
    [0, 'Applied'],
    [0, 'The'],
    [0, 'The'],
  ]);

  expect(
    (await command(['grant', 'Aoi@Example.com', 'agent'], env).ended).code,
  ).toBe(0);
  const db = await connect(env.DATABASE_URL);
  expect(
    (await db.query('select email, role, password_hash from account')).rows,
  ).toEqual([{ email: 'aoi@example.com', role: 'agent', password_hash: null }]);
  await db.end();

  const demo = await (await start(['demo', '--empty'], env.DATABASE_URL)).ended;
  expect(demo).toMatchObject({
    code: 1,
    errors: expect.stringContaining('holds real accounts'),
  });
});

test('serve refuses a database that the demo seeded, and one it cannot reach', async () => {
  const url = await newDatabase();
  const demo = await start(['demo', '--empty'], url);
  await demo.printed('running');
  await demo.stop();
  expect(await (await start(['serve'], url)).ended).toMatchObject({
    code: 1,
    errors: expect.stringContaining('The demo seeded'),
  });
  expect(await (await start(['serve'], `${url}_none`)).ended).toMatchObject({
    code: 1,
    errors: expect.stringMatching(/^The database cannot be reached.*\n$/),
  });
});

test('two nodes have nothing of the demo, share their limits and log nothing personal', async () => {
  const url = await newDatabase();
  const nodes = [await start(['serve'], url), await start(['serve'], url)];
  await Promise.all(nodes.map((node) => node.printed('listening')));
  const { http } = nodes[0];
  await http.get('/ready').expect(200);
  await http.get('/outbox').expect(404);
  await http.post('/sandbox/payments').expect(404);
  await http
    .get('/destinations?q=private-words')
    .set('Authorization', 'Bearer private-token')
    .expect(200);

  const statuses = [];
  for (let turn = 0; turn < 11; turn++) {
    const reply = await nodes[turn % 2].http
      .post('/auth/session')
      .send({ email: 'agent@example.com', password: 'demo-travel-1' });
    statuses.push(reply.status);
  }
  expect(statuses).toEqual([...Array(10).fill(401), 429]);

  const { output } = await nodes[0].stop();
  const lines = output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(lines).toContainEqual(
    expect.objectContaining({
      route: '/auth/session',
      status: 401,
      requestId: expect.any(String),
    }),
  );
  expect(output).not.toMatch(/private|example\.com|demo-travel/);
});

test('a node that is told to stop finishes the request under way', async () => {
  const url = await newDatabase();
  const node = await start(['serve'], url);
  await node.printed('listening');
  const db = await connect(url);
  // No job reads this table, so whatever waits for it is the request.
  await db.query('begin; lock table departure_area');
  const reply = node.http.get('/departure-areas').then(({ status }) => status);
  while (
    (
      await db.query(
        'select from pg_locks where not granted and relation = $1::regclass',
        ['departure_area'],
      )
    ).rowCount === 0
  )
    await sleep(20);

  const stopping = node.stop();
  while (
    await node.http.get('/health').then(
      () => true,
      () => false,
    )
  )
    await sleep(20);
  await db.end();
  expect(await reply).toBe(200);
  expect((await stopping).code).toBe(0);
});

test('a node with a 160 MB heap refuses what is past its limits, and keeps serving', async () => {
  const node = await start(['demo', '--empty'], await newDatabase(), {
    NODE_OPTIONS: '--max-old-space-size=160',
  });
  await node.printed('running');
  const { token } = (
    await node.http
      .post('/auth/session')
      .send({ email: 'agent@example.com', password: 'demo-travel-1' })
  ).body;
  const post = async (path: string, body: string | FormData, headers = {}) =>
    (
      await fetch(node.url + path, {
        method: 'POST',
        body,
        headers: { Authorization: `Bearer ${token}`, ...headers },
      })
    ).json();
  const upload = (path: string, bytes: Buffer) => {
    const form = new FormData();
    form.set('file', new Blob([new Uint8Array(bytes)]), 'pass.png');
    return post(path, form);
  };
  const hugeText = JSON.stringify({ text: 'x'.repeat(60_000_000) });
  const manyPixels = await sharp({
    create: { width: 12_000, height: 12_000, channels: 3, background: 'white' },
  })
    .png()
    .toBuffer();

  expect(
    await Promise.all(
      [1, 2, 3, 4].map(() =>
        post('/bookings', hugeText, { 'Content-Type': 'application/json' }),
      ),
    ),
  ).toMatchObject(Array(4).fill({ statusCode: 413 }));
  for (const path of ['/staff/barcodes', '/staff/pictures']) {
    expect(await upload(path, Buffer.from(hugeText))).toMatchObject({
      statusCode: 413,
    });
    expect(await upload(path, manyPixels)).toMatchObject({
      message: expect.stringContaining('megapixels'),
    });
  }
  const socket = new WebSocket(`${node.url}/socket`).on('error', () => {});
  await once(socket, 'open');
  socket.send(hugeText.slice(0, 1_000_000));
  expect((await once(socket, 'close'))[0]).toBe(1009);
  await node.http.get('/ready').expect(200);
});
