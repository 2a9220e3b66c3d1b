import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { freePort } from './free-port';

// Installs the package outside the checkout and books a trip on its demo.
// It installs `npm pack`'s tarball, or with --git the committed repository.

const folder = mkdtempSync(join(tmpdir(), 'travel-booking-package-'));

function npm(args: string[], cwd: string): string {
  return execFileSync('npm', args, {
    cwd,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function packageSource(): string {
  if (process.argv.includes('--git'))
    return `git+${pathToFileURL(process.cwd())}`;
  const printed = npm(
    ['pack', '--silent', '--pack-destination', folder],
    process.cwd(),
  );
  return join(folder, printed.trim().split('\n').at(-1) ?? '');
}

async function bookATrip(url: string): Promise<void> {
  let token = '';
  async function call<Reply>(
    method: string,
    path: string,
    body?: object,
  ): Promise<Reply> {
    const headers = {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json',
    };
    const response = await fetch(url + path, {
      method,
      headers,
      body: JSON.stringify(body),
    });
    const text = await response.text();
    assert(response.ok, `${method} ${path}: ${text}`);
    return JSON.parse(text) as Reply;
  }

  const page = await (await fetch(url)).text();
  const script = await fetch(
    new URL(/<script src="([^"]+)"/.exec(page)?.[1] ?? '/none', url),
  );
  assert.match(
    script.headers.get('content-type') ?? '',
    /javascript/,
    'the web build is served',
  );

  const email = 'member2@example.com';
  ({ token } = await call<{ token: string }>('POST', '/auth/session', {
    email,
    password: 'demo-travel-1',
  }));
  const found = await call<{ items: { departure: { id: string } }[] }>(
    'GET',
    '/products?type=stay_rail&adults=1',
  );
  const seats = {
    departureId: found.items[0].departure.id,
    adults: 1,
    children: 0,
  };
  const { id, totalYen } = await call<{ id: string; totalYen: number }>(
    'POST',
    '/bookings',
    seats,
  );
  await call('PATCH', `/bookings/${id}`, {
    travellers: [{ nameLatin: 'TANAKA SORA', birthDate: '1995-09-30' }],
    contact: { email, phone: '080-2345-6789' },
  });
  const { checkoutUrl } = await call<{ checkoutUrl: string }>(
    'POST',
    `/bookings/${id}/pay`,
    { totalYen },
  );
  await fetch(checkoutUrl, {
    method: 'POST',
    body: new URLSearchParams({ outcome: 'paid' }),
  });
  const { status } = await call<{ status: string }>(
    'POST',
    `/bookings/${id}/check-payment`,
  );
  assert.equal(status, 'confirmed');
}

async function checkPackage(): Promise<void> {
  writeFileSync(join(folder, 'package.json'), '{}');
  npm(
    [
      'install',
      '--prefer-offline',
      '--no-audit',
      '--no-fund',
      '--loglevel=error',
      packageSource(),
    ],
    folder,
  );
  assert.match(
    npm(['exec', '--no', '--', 'travel-booking', '--help'], folder),
    /demo/,
  );

  const port = await freePort();
  const demo = spawn(
    join(folder, 'node_modules/.bin/travel-booking'),
    ['demo'],
    {
      cwd: folder,
      env: { PATH: process.env.PATH, PORT: String(port) },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const ended = once(demo, 'exit');
  try {
    await new Promise<void>((ready, fail) => {
      createInterface(demo.stdout).on(
        'line',
        (line) => line.includes('running') && ready(),
      );
      void ended.then(() =>
        fail(new Error('The installed demo did not start.')),
      );
    });
    await bookATrip(`http://localhost:${port}`);
    console.log(
      'The installed package served its web build and booked a trip.',
    );
  } finally {
    demo.kill();
    await ended;
  }
}

void checkPackage().finally(() => rmSync(folder, { recursive: true }));
