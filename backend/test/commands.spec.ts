import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import supertest from 'supertest';
import { freePort } from '../../scripts/free-port';
import { command } from './support/command';

test('--help names the commands, and a mistake exits with 1', async () => {
  const help = await command(['--help']).ended;
  expect(help).toMatchObject({
    code: 0,
    output: expect.stringMatching(/demo[^]+serve[^]+migrate[^]+grant/),
  });
  expect(
    await command(['grant', 'a@example.com', 'owner']).ended,
  ).toMatchObject({
    code: 1,
    errors: expect.stringContaining('member, agent, editor'),
  });
  expect(await command(['migrate']).ended).toMatchObject({
    code: 1,
    errors: 'DATABASE_URL is not set.\n',
  });
});

test('serve names every missing or wrong setting, and stops', async () => {
  const { code, errors } = await command(['serve'], { JWT_SECRET: 'short' })
    .ended;
  expect(code).toBe(1);
  expect(errors.trim().split('\n')).toEqual([
    'PUBLIC_URL is not set.',
    'DATABASE_URL is not set.',
    'JWT_SECRET: must be at least 32 characters.',
    ...[
      'PAYMENT_GATEWAY_URL',
      'PAYMENT_GATEWAY_KEY',
      'PAYMENT_WEBHOOK_SECRET',
      'SMTP_URL',
      'MAIL_FROM',
      'AGENCY_NAME',
    ].map((name) => `${name} is not set.`),
  ]);
});

test('the demo keeps its data, and a busy port or folder gets one line', async () => {
  const env = {
    PORT: String(await freePort()),
    DATA_DIR: mkdtempSync(join(tmpdir(), 'travel-booking-demo-')),
  };
  const http = supertest(`http://127.0.0.1:${env.PORT}`);
  let demo = command(['demo', '--empty'], env);
  try {
    await demo.printed('member@example.com');
    const { token } = (
      await http
        .post('/auth/session')
        .send({ email: 'member@example.com', password: 'demo-travel-1' })
    ).body;
    await http
      .patch('/me')
      .auth(token, { type: 'bearer' })
      .send({ nameLocal: '変更' })
      .expect(200);
    expect((await http.get('/products')).body.items).toEqual([]);
    expect((await http.get('/api-json')).body.paths['/products']).toBeDefined();

    const [samePort, sameFolder] = await Promise.all([
      command(['demo'], env).ended,
      command(['demo'], { ...env, PORT: String(await freePort()) }).ended,
    ]);
    expect(samePort).toMatchObject({
      code: 1,
      errors: `Port ${env.PORT} is in use: stop what uses it, or set PORT.\n`,
    });
    expect(sameFolder).toMatchObject({
      code: 1,
      errors: expect.stringMatching(/^The data folder .* is in use: .*\n$/),
    });

    expect((await demo.stop()).code).toBe(0);
    demo = command(['demo', '--empty'], env);
    await demo.printed('running');
    expect(
      (await http.get('/me').auth(token, { type: 'bearer' })).body.nameLocal,
    ).toBe('変更');
  } finally {
    await demo.stop();
    rmSync(env.DATA_DIR, { recursive: true });
  }
});
