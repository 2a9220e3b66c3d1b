import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import {
  createServerDatabase,
  startTestApp,
  type TestApp,
} from './support/test-app';

let app: TestApp;
let cutAt: RegExp | undefined;

/** Stands between the server and its database, and drops the connection that sends `cutAt`. */
function relayTo(port: number) {
  return createServer((client: Socket) => {
    const database = connect(port, '127.0.0.1');
    for (const socket of [client, database]) socket.on('error', () => {});
    database.pipe(client);
    client.on('close', () => database.destroy());
    client.on('data', (bytes) => {
      if (!cutAt?.test(bytes.toString())) return void database.write(bytes);
      cutAt = undefined;
      client.end();
    });
  });
}

let relay: ReturnType<typeof relayTo>;
beforeAll(async () => {
  const url = new URL(
    await createServerDatabase(process.env.TEST_DATABASE_URL!),
  );
  relay = relayTo(Number(url.port)).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  url.port = String((relay.address() as AddressInfo).port);
  app = await startTestApp({
    env: { DATABASE_URL: url.href, LOG_LEVEL: 'silent' },
  });
});
afterAll(async () => {
  await app.close();
  relay.close();
});

test.each([/BEGIN/, /select "u0"/, /update "account"/, /COMMIT/])(
  'a connection lost at %s gives 503, changes nothing, and the retry works',
  async (statement) => {
    const { http } = await app.signIn();
    cutAt = statement;
    expect(
      (await http.patch('/me').send({ nameLocal: '花' })).body,
    ).toMatchObject({ statusCode: 503, code: 'unavailable' });
    expect((await http.get('/me').expect(200)).body.nameLocal).toBeNull();
    await http.patch('/me').send({ nameLocal: '花' }).expect(200);
  },
);
