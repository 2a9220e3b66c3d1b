import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { createInterface } from 'node:readline';

// The demo on the local network, then Expo's server with its QR code.

function localNetworkAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (found) return found.address;
  console.error(
    'This computer is on no network that a phone could join. Connect it, or set HOST.',
  );
  process.exit(1);
}

async function serveToPhone(): Promise<void> {
  const host = process.env.HOST ?? localNetworkAddress();
  const serverUrl = `http://${host}:${process.env.PORT ?? 3000}`;
  const demo = spawn(process.execPath, ['backend/dist/main.js', 'demo'], {
    env: { ...process.env, HOST: host, PUBLIC_URL: serverUrl },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  demo.on('exit', (code) => process.exit(code ?? 1));
  process.on('SIGINT', () => demo.kill()).on('SIGTERM', () => demo.kill());
  await new Promise<void>((ready) =>
    createInterface(demo.stdout).on('line', (line) => {
      console.log(line);
      if (line.includes('Ctrl+C')) ready();
    }),
  );

  console.log(
    '\nAnyone on this network can reach the demo while it runs. Scan the code with Expo Go.\nOn an iPhone, first sign in to one Expo account in Expo Go and with `npx expo login`.\n',
  );
  const expo = spawn(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'start',
      '--go',
      ...process.argv.slice(2),
    ],
    {
      cwd: 'frontend',
      env: {
        ...process.env,
        SERVER_URL: serverUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
        EXPO_NO_TELEMETRY: '1',
      },
      stdio: 'inherit',
    },
  );
  process.on('exit', () => expo.kill());
  await once(expo, 'exit');
  demo.kill();
}

void serveToPhone();
