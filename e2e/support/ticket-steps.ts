import type { Page } from '@playwright/test';
import {
  boardingPassText,
  passLegOf,
} from '../../backend/test/support/barcode-files';
import type { DemoServer } from './demo-server';
import { expect } from './fixtures';
import { loseNextReply } from './lose-reply';
import { button } from './search-steps';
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

/** A new member's store booking with no tickets yet: a flight to Sapporo, unless `sale` says otherwise. */
export async function bookForMember(
  server: DemoServer,
  sale: Partial<Parameters<typeof bookTrip>[2]> = {},
) {
  const member = await server.addAccount(EMAIL);
  const agent = await server.as('agent@example.com');
  const trip = await bookTrip(server, agent, {
    email: EMAIL,
    place: 'sapporo',
    type: 'stay_flight',
    ...sale,
  });
  return { member, agent, trip };
}

/** A boarding pass's text for each name, seated side by side from 23A. */
export const passesFor = (flight: any, names: string[]) =>
  names.map((name, index) =>
    boardingPassText(name, {
      ...passLegOf(flight),
      seat: `23${'ABCDE'[index]}`,
    }),
  );

/** A traveller's row in the agent's ticket editor. */
export const ticketRow = (page: Page, flight: any, traveller: string) =>
  page
    .getByRole('group', { name: flight.serviceNumber })
    .getByRole('group', { name: traveller });

export async function chooseFiles(
  page: Page,
  label: string,
  files: Record<string, Buffer>,
  mimeType = 'application/octet-stream',
) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (
    await chooser
  ).setFiles(
    Object.entries(files).map(([name, buffer]) => ({ name, mimeType, buffer })),
  );
}

/** Fills a ticket's fields, by label, and leaves it waiting to be issued. */
export async function editTicket(
  page: Page,
  traveller: string,
  fields: Record<string, string>,
) {
  await button(page, `Reissue: ${traveller}`).click();
  for (const [label, text] of Object.entries(fields))
    await page.getByLabel(label).fill(text);
  await button(page, 'Add to the tickets to issue').click();
}

/** The first reply never arrives, so the agent presses again. `count` is as the button words it. */
export async function issueThroughLostReply(page: Page, count: string) {
  await loseNextReply(page, '**/staff/tickets');
  await button(page, `Issue ${count}`).click();
  await expect(page.getByRole('alert')).toHaveCount(2);
  await button(page, `Issue ${count}`).click();
  await expect(page.getByText(`Issued ${count}`)).toBeVisible();
}

/** A family's flight over a month away, and an app that has only ever shown Home. */
export async function familyWithTickets(page: Page, server: DemoServer) {
  const {
    member,
    agent,
    trip: booked,
  } = await bookForMember(server, {
    place: 'Okinawa',
    inDays: 95,
    // The first name wraps, which takes room from the tallest barcode.
    names: FAMILY.with(0, `${FAMILY[0]} MARGARETHE WILHELMINA`),
  });
  const trip = await issueBarcodes(agent, booked);
  await openAs(page, member);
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
