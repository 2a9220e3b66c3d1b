import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { buildServiceWorker } from './build-service-worker.mjs';
import { subsetIcons } from './subset-icons.mjs';

const root = fileURLToPath(new URL('..', import.meta.url));
const iconDir = path.join(root, 'generated', 'icons');
const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');

await subsetIcons(path.join(root, 'src'), iconDir);

execFileSync(
  process.execPath,
  [expoCli, 'export', '--platform', 'web', ...process.argv.slice(2)],
  {
    cwd: root,
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ICON_SUBSET_DIR: iconDir,
      WEB_BASE_PATH: '/app',
    },
  },
);

await buildServiceWorker(path.join(root, 'dist'));
