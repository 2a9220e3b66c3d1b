import { drawCode, pdfOf } from '../backend/test/support/barcode-files';
import { expect, expectAccessible, test } from './support/fixtures';
import { loseNextReply } from './support/lose-reply';
import { button } from './support/search-steps';
import { openAs } from './support/sign-in';
import {
  bookForMember,
  chooseFiles,
  editTicket,
  passesFor,
  ticketRow,
} from './support/ticket-steps';
import { FAMILY, scanScreen } from './support/trip-scenes';

test("An agent issues a family's tickets from the airline's PDF, and the member's screen scans to the same bytes", async ({
  page,
  server,
  newWindow,
}) => {
  const { member, agent, trip } = await bookForMember(server, {
    names: FAMILY,
  });
  const [flight] = trip.itinerary;
  const passes = passesFor(flight, [
    'SATO/HANAMS',
    'SATO/TAROMR',
    'SATO/YUIMISS',
    'SATOH/RENMSTR',
  ]);
  const codes = await Promise.all(
    passes.map((pass) => drawCode('PDF417', pass)),
  );
  await openAs(page, agent, `staff/bookings/${trip.id}/tickets`);
  const row = (name: string) => ticketRow(page, flight, name);
  const choosePdf = (pdf: Buffer) =>
    chooseFiles(
      page,
      'Choose a file',
      { 'airline.pdf': pdf },
      'application/pdf',
    );

  await choosePdf(await pdfOf([[]]));
  await expect(page.getByText('No readable barcode was found.')).toBeVisible();

  await choosePdf(await pdfOf([codes.slice(2), codes.slice(0, 2)]));
  await expect(row('SATO TARO')).toContainText(/Ready to issue.*Seat 23B/);
  const misspelt = page.getByRole('group', { name: 'SATOH/RENMSTR' });
  await misspelt.getByRole('button', { name: /Traveller/ }).click();
  await page.getByRole('radio', { name: 'SATO REN' }).click();
  await button(page, 'Use here').click();
  await expect(row('SATO REN')).toContainText(
    'Name: SATOH/RENMSTR on the pass, SATO REN in the booking',
  );
  await expect(button(page, 'Issue 4 tickets')).toBeDisabled();
  await expectAccessible(page);
  await row('SATO REN').getByRole('checkbox').click();
  await button(page, 'Issue 4 tickets').click();
  await expect(page.getByText('4/4 issued')).toBeVisible();

  const { tickets } = await member.get(`/bookings/${trip.id}`);
  const phone = await newWindow();
  await openAs(phone, member, `trips/${trip.id}/tickets/${tickets[1].id}`);
  await expect
    .poll(() => scanScreen(phone))
    .toEqual([{ format: 'PDF417', bytes: Buffer.from(passes[1]) }]);

  await editTicket(page, 'SATO HANA', {
    'Ticket no.': '２０５１２３４５６７８９０',
  });
  await button(page, 'Issue 1 ticket').click();
  await expect(row('SATO HANA')).toContainText(/Issued.*2051234567890/);
  await button(page, 'Withdraw: SATO YUI').click();
  await button(page, 'Withdraw').click();
  await expect(row('SATO YUI')).toContainText('Not issued');
  expect(
    (await server.mailTo(member.user.email))
      .slice(0, 3)
      .map(({ subject }) => subject),
  ).toEqual([
    'A ticket has been withdrawn',
    'A ticket has changed',
    'Your tickets are ready',
  ]);
});

test('An agent edits an itinerary, its contacts and an airport’s status', async ({
  page,
  server,
}) => {
  const { member, agent, trip } = await bookForMember(server, {
    place: 'honolulu',
    type: 'flight_hotel',
  });
  await openAs(page, agent, `staff/bookings/${trip.id}/itinerary`);

  await button(page, 'Add an item').click();
  await expect(page.getByLabel('Title', { exact: true })).toBeFocused();
  await page.keyboard.type('Sunset cruise');
  await page.getByLabel('Start time', { exact: true }).fill('17:30');
  await page.getByLabel('End time', { exact: true }).fill('16:00');
  await button(page, 'Add a contact').click();
  await page.getByLabel('Name', { exact: true }).last().fill('Cruise desk');
  await page.getByLabel('Phone').last().fill('+1 808 555 0123');
  await button(page, 'Save').click();
  await expect(page.getByText('The end is before the start.')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('End time', { exact: true }).fill('19:00');
  // The reply is lost, and the retry neither adds the item twice nor blames anyone.
  await loseNextReply(page, '**/staff/itineraries/*');
  const lost = page.waitForEvent('requestfailed');
  await button(page, 'Save').click();
  await lost;
  await button(page, 'Save').click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();

  await page.goto('/app/staff/delays');
  await page.getByRole('button', { name: /HNL/ }).click();
  await page.getByLabel('Usual delay in minutes').fill('90');
  await agent.put('/staff/airport-delays', {
    airportIata: 'HNL',
    status: 'closed',
  });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert').first()).toContainText(
    /HNL as it now stands.*Closed/,
  );
  await loseNextReply(page, '**/staff/airport-delays');
  await button(page, 'Save').click();
  await expect(page.getByText('changed after you opened it')).toBeHidden();
  await expect(page.getByRole('alert')).toHaveCount(2);
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Delayed · 1 h 30 min')).toBeVisible();

  const { itinerary, contacts } = await member.get(`/bookings/${trip.id}`);
  expect(itinerary).toContainEqual(
    expect.objectContaining({
      title: 'Sunset cruise',
      day: 1,
      startZone: 'Pacific/Honolulu',
    }),
  );
  // Today's delay says nothing of a flight that is weeks away.
  expect(itinerary.at(-1).delayStatus).toBeNull();
  expect(contacts.at(-1).label).toBe('Cruise desk');
  const { items: notices } = await member.get('/notices');
  expect(
    notices.filter(
      ({ kind }: { kind: string }) => kind === 'itinerary_changed',
    ),
  ).toHaveLength(1);
});
