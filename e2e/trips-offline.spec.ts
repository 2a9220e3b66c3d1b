import type { Page } from '@playwright/test';
import { HOUR_MS } from '@travel-booking/contract';
import { expect, test } from './support/fixtures';
import { expectScans, familyWithTickets } from './support/ticket-steps';
import { CODES, savedFileNames, scanScreen } from './support/trip-scenes';

test.use({ deviceScaleFactor: 2 });

/** Tears one saved file and the query cache, from a page on which the app isn't running. */
async function damageStorage(page: Page, fileName: string) {
  await page.goto('/health');
  await page.evaluate(
    (name) =>
      new Promise((resolve) => {
        localStorage.setItem('saved-queries', '{"clientState":{"quer');
        const opening = indexedDB.open('saved-trips');
        opening.onsuccess = () => {
          const writing = opening.result.transaction('files', 'readwrite');
          writing.objectStore('files').put(new Uint8Array([0x89, 0x50]), name);
          writing.oncomplete = () => resolve(null);
        };
      }),
    fileName,
  );
}

test('tickets never opened scan after a restart with no network, months on and with an expired token', async ({
  page,
  context,
  server,
}) => {
  const { trip } = await familyWithTickets(page, server);
  await page.goto('about:blank');
  const flight = trip.itinerary.find((item: any) => item.kind === 'flight');
  server.clock.set(new Date(Date.parse(flight.start) - 2 * HOUR_MS));
  await page.clock.setSystemTime(server.clock.now());
  await context.setOffline(true);

  for (const [width, height] of [
    [320, 568],
    [390, 844],
    [430, 932],
  ]) {
    await page.setViewportSize({ width, height });
    await page.goto('/app/');
    await page.getByRole('button', { name: /Show barcode/ }).click();
    for (const index of CODES.keys()) {
      if (index > 0)
        await page.getByRole('button', { name: 'Next ticket' }).click();
      await expectScans(page, index);
    }
  }

  await page.goto('about:blank');
  await context.setOffline(false);
  await page.goto('/app/');
  await expect(page.getByText('Please sign in again')).toBeVisible();
  await page.getByRole('button', { name: 'Open saved tickets' }).click();
  await expect(
    page.getByRole('button', { name: /^Not updated since/ }),
  ).toBeVisible();
  await expectScans(page, 0);
});

test('tickets outlast a login portal and damaged storage; a withdrawn one goes at once, and all go at sign-out', async ({
  page,
  context,
  server,
}) => {
  const { agent, trip, ticketPath } = await familyWithTickets(page, server);
  await expect.poll(() => savedFileNames(page)).toContain('list_past.1.record');
  await context.route(
    (url) => !url.pathname.startsWith('/app/'),
    (route) =>
      route.fulfill({
        contentType: 'text/html',
        body: '<h1>Airport Wi-Fi</h1>',
      }),
  );
  await damageStorage(page, `${trip.tickets[1].barcode.sha256}.png`);
  await page.goto('/app/trips');
  await expect(
    page.getByText('Barcode not saved for SATO TARO.'),
  ).toBeVisible();
  await expect(page.getByText('This is your saved copy.')).toBeVisible();
  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(page.getByText('No past trips')).toBeVisible();
  await page.goto(ticketPath);
  await expectScans(page, 0);

  await context.unrouteAll();
  await page.reload();
  await page.getByRole('button', { name: 'Next ticket' }).click();
  await expectScans(page, 1);
  await page.getByRole('button', { name: 'Previous ticket' }).click();
  await agent.post(`/staff/tickets/${trip.tickets[0].id}/withdraw`, {
    version: trip.tickets[0].version,
  });
  await expect(page.getByText('This ticket is no longer valid')).toBeVisible();
  expect(await scanScreen(page)).toEqual([]);

  await page.goto('/app/account');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await expect.poll(() => savedFileNames(page)).toEqual([]);
});
