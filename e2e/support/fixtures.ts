import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { shiftDate } from '../../scripts/shift-date';
import { startDemoServer, type DemoServer } from './demo-server';
import { JOURNEYS_START_AT } from './journey-date';

interface Fixtures {
  /** `test.use({ emptyAgency: true })` starts from only the accounts. */
  emptyAgency: boolean;
  /** `test.use({ readOnly: true })` shares a server with other such tests, and fails on a write. */
  readOnly: boolean;
  /** This test's own server, unless it is `readOnly`. */
  server: DemoServer;
  /** Opens a window with storage of its own, as a second person's device. */
  newWindow: () => Promise<Page>;
}

function collectFaults(page: Page, faults: string[]) {
  page.on('pageerror', (error) => faults.push(String(error)));
  page.on('console', (message) => {
    // The browser logs every refused or offline request, which tests cause on purpose.
    const isNetwork = /Failed to load resource|WebSocket connection/.test(
      message.text(),
    );
    if (message.type() === 'error' && !isNetwork) faults.push(message.text());
  });
  return page;
}

const startSeeded = () =>
  startDemoServer({ copyOf: process.env.SEEDED_DATA_DIR });

async function discard(server: DemoServer) {
  await server.stop();
  await server.removeData();
}

export const test = base.extend<
  Fixtures & { pageFaults: string[] },
  { dateShiftMs: number; sharedServer: () => Promise<DemoServer> }
>({
  dateShiftMs: [
    async ({ browserName: _browserName }, use) => {
      const byMs = Date.parse(JOURNEYS_START_AT) - Date.now();
      shiftDate(byMs);
      await use(byMs);
    },
    { scope: 'worker', auto: true },
  ],
  sharedServer: [
    async ({ browserName: _browserName }, use) => {
      let server: DemoServer | undefined;
      await use(async () => (server ??= await startSeeded()));
      if (server) await discard(server);
    },
    { scope: 'worker' },
  ],
  readOnly: [false, { option: true }],
  emptyAgency: [false, { option: true }],
  server: async ({ emptyAgency, readOnly, sharedServer }, use) => {
    if (readOnly) {
      const server = await sharedServer();
      await use(server);
      server.clock.reset();
      expect(server.writes.splice(0), 'writes to a shared server').toEqual([]);
      return;
    }
    const server = await (emptyAgency
      ? startDemoServer({ empty: true })
      : startSeeded());
    await use(server);
    await discard(server);
  },
  baseURL: ({ server }, use) => use(server.url),
  pageFaults: async ({ server: _server }, use) => {
    const faults: string[] = [];
    await use(faults);
    expect(faults, 'errors in the browser console').toEqual([]);
  },
  context: async ({ context, dateShiftMs }, use) => {
    await context.addInitScript(shiftDate, dateShiftMs);
    await use(context);
  },
  page: ({ page, pageFaults }, use) => use(collectFaults(page, pageFaults)),
  newWindow: async ({ browser, pageFaults, dateShiftMs }, use) => {
    const pages: Page[] = [];
    await use(async () => {
      const context = await browser.newContext();
      await context.addInitScript(shiftDate, dateShiftMs);
      pages.push(collectFaults(await context.newPage(), pageFaults));
      return pages.at(-1)!;
    });
    for (const page of pages) await page.context().close();
  },
});

export async function expectAccessible(page: Page) {
  // The usual mode opens a second page to join the results of frames, and the app's screens have none.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `${id}: ${nodes.map(({ html }) => html.slice(0, 200)).join(' | ')}`,
    );
  expect(serious).toEqual([]);
}

export { expect };
