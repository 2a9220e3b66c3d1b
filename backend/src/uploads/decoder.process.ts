import { createRequire } from 'node:module';
import { isMainThread, Worker } from 'node:worker_threads';
import type { ApiError } from '../common/api-error';
import type { DecoderJob, DecoderReply } from './decoder-protocol';

const MAX_RESIDENT_BYTES = 256 * 1024 * 1024;
const WATCH_MS = 5;

const load = createRequire(__filename);

async function perform(job: DecoderJob): Promise<DecoderReply> {
  try {
    return { output: await load(`../${job.module}`)[job.name](job.input) };
  } catch (error) {
    const { statusCode, code, message, fields } = error as ApiError;
    return statusCode
      ? { refusal: { statusCode, code, message, fields } }
      : { failure: error as Error };
  }
}

function serve(): void {
  // On a thread of its own, since a decoder can keep this one busy.
  new Worker(__filename).unref();
  process.on('message', (job: DecoderJob) =>
    perform(job).then((reply) => process.send!(reply)),
  );
  process.on('disconnect', () => process.exit());
  // A signal to the whole group is for the node, which finishes its requests first.
  process.on('SIGINT', () => undefined).on('SIGTERM', () => undefined);
}

function watchMemory(): void {
  setInterval(() => {
    if (process.memoryUsage.rss() > MAX_RESIDENT_BYTES)
      process.kill(process.pid, 'SIGKILL');
  }, WATCH_MS);
}

if (isMainThread) serve();
else watchMemory();
