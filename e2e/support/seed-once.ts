import { startDemoServer, type DemoServer } from './demo-server';
import { SEEDED_AT } from './journey-date';

/** Otherwise each test's server would resize the same pictures again. */
async function makePictureCopies(server: DemoServer) {
  const pictures: { id: string }[] = await server
    .get('database/database', 'Database')
    .query('select id from picture');
  await Promise.all(
    pictures.flatMap(({ id }) =>
      [320, 640].map(async (width) =>
        (await fetch(`${server.url}/pictures/${id}/${width}`)).arrayBuffer(),
      ),
    ),
  );
}

/** Seeds the demo once; each test then gets its own copy. */
export default async function seedOnce() {
  if (process.env.SEEDED_DATA_DIR) return;
  const server = await startDemoServer({ now: SEEDED_AT });
  await makePictureCopies(server);
  await server.stop();
  process.env.SEEDED_DATA_DIR = server.dataDir;
  return server.removeData;
}
