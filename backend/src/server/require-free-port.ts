import { once } from 'node:events';
import { createServer } from 'node:net';
import type { Settings } from '../common/settings';
import { StartupError } from '../common/startup-error';

/** Tried before the database opens, so that a busy port is reported at once. */
export async function requireFreePort({ host, port }: Settings): Promise<void> {
  const probe = createServer().listen(port, host);
  try {
    await once(probe, 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use: stop what uses it, or set PORT.`
        : `Cannot listen on ${host}:${port} (${code}): check HOST and PORT.`,
    );
  }
  await once(probe.close(), 'close');
}
