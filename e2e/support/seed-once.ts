import { startDemoServer } from './demo-server';

/** Seeds the demo once; each test then gets its own copy. */
export default async function seedOnce() {
  if (process.env.SEEDED_DATA_DIR) return;
  const server = await startDemoServer({});
  await server.stop();
  process.env.SEEDED_DATA_DIR = server.dataDir;
  return server.removeData;
}
