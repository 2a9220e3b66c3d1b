import type { Page } from '@playwright/test';
import type { DemoServer } from './demo-server';
import { expect } from './fixtures';
import { openAs } from './sign-in';
import {
  appIsKeptOffline,
  bookTrip,
  CODES,
  FAMILY,
  issueBarcodes,
  savedFileNames,
  scanScreen,
} from './trip-scenes';

const EMAIL = 'family@example.com';

/** A family's flight over a month away, and an app that has only ever shown Home. */
export async function familyWithTickets(page: Page, server: DemoServer) {
  await server.addAccount(EMAIL);
  const agent = await server.as('agent@example.com');
  const booked = await bookTrip(server, agent, {
    email: EMAIL,
    place: 'Okinawa',
    type: 'stay_flight',
    inDays: 95,
    // The first name wraps, which takes room from the tallest barcode.
    names: FAMILY.with(0, `${FAMILY[0]} MARGARETHE WILHELMINA`),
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

export async function expectScans(page: Page, index: number) {
  const { format, bytes } = CODES[index];
  await expect(
    page.getByRole('img', { name: `Barcode for ${FAMILY[index]}` }),
  ).toBeInViewport({ ratio: 0.99 });
  await expect.poll(() => scanScreen(page)).toEqual([{ format, bytes }]);
}

export async function dragAcross(page: Page, from: number, to: number) {
  await page.mouse.move(from, 120);
  await page.mouse.down();
  await page.mouse.move(to, 120, { steps: 8 });
  await page.mouse.up();
}
