import type { Page } from '@playwright/test';
import { HOUR_MS } from '@travel-booking/contract';
import type { DemoServer } from './support/demo-server';
import { expect, expectAccessible, test } from './support/fixtures';
import { openAs } from './support/sign-in';
import {
  appIsKeptOffline,
  bookTrip,
  CODES,
  FAMILY,
  issueBarcodes,
  savedFileNames,
  scanScreen,
} from './support/trip-scenes';

const EMAIL = 'family@example.com';

test.use({ deviceScaleFactor: 2 });

/** A family's flight over a month away, and an app that has only ever shown Home. */
async function familyWithTickets(page: Page, server: DemoServer) {
  await server.addAccount(EMAIL);
  const agent = await server.as('agent@example.com');
  const booked = await bookTrip(server, agent, {
    email: EMAIL,
    place: 'Okinawa',
    type: 'stay_flight',
    inDays: 95,
    names: FAMILY,
  });
  const trip = await issueBarcodes(agent, booked);
  await openAs(page, await server.as(EMAIL));
  await expect
    .poll(async () =>
      (await savedFileNames(page)).filter((name) => name.endsWith('.png')),
    )
    .toHaveLength(4);
  await appIsKeptOffline(page);
  return {
    agent,
    trip,
    ticketPath: `/app/trips/${trip.id}/tickets/${trip.tickets[0].id}`,
  };
}

async function expectScans(page: Page, index: number) {
  const { format, bytes } = CODES[index];
  await expect(
    page.getByRole('img', { name: `Barcode for ${FAMILY[index]}` }),
  ).toBeInViewport({ ratio: 0.99 });
  await expect.poll(() => scanScreen(page)).toEqual([{ format, bytes }]);
}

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

async function dragAcross(page: Page, from: number, to: number) {
  await page.mouse.move(from, 120);
  await page.mouse.down();
  await page.mouse.move(to, 120, { steps: 8 });
  await page.mouse.up();
}

test('Acceptance check 6: a barcode that was viewed once shows full screen in airplane mode', async ({
  page,
  context,
  server,
}) => {
  const { trip } = await familyWithTickets(page, server);
  await page.goto(`/app/trips/${trip.id}?tab=tickets`);
  await expect(page.getByText('Saved for offline').last()).toBeVisible();
  const openTicket = () =>
    page.getByRole('button', { name: /SATO TARO/ }).click();
  await openTicket();
  await expectScans(page, 1);
  await page.getByRole('button', { name: 'Back' }).click();

  await context.setOffline(true);
  await openTicket();
  await expectScans(page, 1);
  expect(
    (await page.getByTestId('barcode').boundingBox())!.width,
  ).toBeGreaterThan(390 * 0.8);
  await expect(
    page.getByRole('status').filter({ hasText: /offline · Updated/ }),
  ).toBeVisible();
  await expectAccessible(page);

  await dragAcross(page, 300, 100);
  await expectScans(page, 2);
  await dragAcross(page, 100, 300);
  await expectScans(page, 1);
  await page.getByRole('button', { name: 'Previous ticket' }).click();
  await page.getByRole('button', { name: 'Show the barcode alone' }).click();
  await expectScans(page, 0);
  expect(
    (await page.getByTestId('barcode').boundingBox())!.height,
  ).toBeGreaterThan(500);
});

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
  await expectScans(page, 0);
});

test('tickets outlast a login portal and damaged storage; a withdrawn one goes at once, and all go at sign-out', async ({
  page,
  context,
  server,
}) => {
  const { agent, trip, ticketPath } = await familyWithTickets(page, server);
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
