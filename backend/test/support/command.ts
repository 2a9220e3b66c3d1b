import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

/** Runs the built `travel-booking` with only the given settings. */
export function command(args: string[], env: Record<string, string> = {}) {
  const child = spawn(
    process.execPath,
    [join(__dirname, '../../dist/main.js'), ...args],
    { env },
  );
  let output = '';
  let errors = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (errors += chunk));
  const ended = once(child, 'close').then(([code]) => ({
    code,
    output,
    errors,
  }));
  return {
    pid: child.pid!,
    ended,
    printed: (text: string) =>
      new Promise<void>((resolve, reject) => {
        const look = () => output.includes(text) && resolve();
        look();
        child.stdout.on('data', look);
        void ended.then(() => reject(new Error(`It ended first: ${errors}`)));
      }),
    stop: (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), ended),
  };
}
