import path from 'node:path';
import { generateSW } from 'workbox-build';

const MEGABYTE = 1024 * 1024;

/** Writes the worker that lets the exported app in `directory` start with no network. */
export async function buildServiceWorker(directory) {
  const { warnings } = await generateSW({
    swDest: path.join(directory, 'service-worker.js'),
    globDirectory: directory,
    globPatterns: ['**/*.{html,js,css,ttf,png,ico}'],
    // The default leaves out `assets/node_modules`, where Expo puts libraries' fonts and images.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 10 * MEGABYTE,
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    navigateFallback: 'index.html',
    // A new version waits until the old one's tabs close, so their lazy chunks stay at hand.
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    runtimeCaching: [
      {
        // Pictures never change. Staff, who also see unpublished ones, ask with a query and pass by.
        urlPattern: ({ url }) =>
          url.pathname.startsWith('/pictures/') && !url.search,
        handler: 'CacheFirst',
        options: {
          cacheName: 'pictures',
          expiration: { maxEntries: 150, purgeOnQuotaError: true },
          cacheableResponse: {
            statuses: [200],
            headers: { 'content-type': 'image/webp' },
          },
        },
      },
    ],
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
