import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import {
  drawCode,
  pdfOf,
  screenshotOf,
  walletPass,
  zipOf,
} from '../backend/test/support/barcode-files';
import { expect, expectAccessible, test } from './support/fixtures';
import { button } from './support/search-steps';
import { decodeAgain } from './support/second-decoder';
import { openAs } from './support/sign-in';
import {
  bookForMember,
  chooseFiles,
  editTicket,
  issueThroughLostReply,
  passesFor,
  ticketRow,
} from './support/ticket-steps';
import { appIsKeptOffline, FAMILY, scanPicture } from './support/trip-scenes';

test.use({ deviceScaleFactor: 2 });

test('every way in ends offline in a barcode that a second decoder reads, and a shared card outlasts a chat app', async ({
  page,
  server,
  newWindow,
}) => {
  const { member, agent, trip } = await bookForMember(server, {
    names: FAMILY,
  });
  const [out, back] = trip.itinerary.filter(
    ({ kind }: any) => kind === 'flight',
  );
  const outward = passesFor(out, [
    'SATO/HANA',
    'SATO/TARO',
    'SATO/YUI',
    'SATOH/REN',
    'ITO/KEN',
  ]);
  const homeward = passesFor(back, [
    'SATO/HANA',
    'SATO/TARO',
    'SATO/YUI',
    'SATO/REN',
  ]);

  await openAs(page, agent, 'staff');
  await expect(button(page, /Ticket desk.*\d+/)).toBeVisible();
  await button(page, /Ticket desk/).click();
  await expect(
    button(page, new RegExp(`${trip.number}.*4 to issue`, 's')),
  ).toHaveCount(2);
  await chooseFiles(page, 'Choose files', {
    'couple.pkpasses': zipOf({
      '1.pkpass': walletPass(outward[0]),
      '2.pkpass': walletPass(outward[4]),
    }),
    'broken.pdf': Buffer.from('%PDF-1.7'),
    'taro.pdf': await pdfOf([[await drawCode('PDF417', outward[1])]]),
    'yui.png': await screenshotOf([await drawCode('QR', outward[2])]),
    'ren.pkpass': walletPass(outward[3]),
  });
  await expect(button(page, 'Issue 3 tickets')).toBeVisible({
    timeout: 30_000,
  });
  await expect(page.getByRole('alert')).toContainText(/broken\.pdf.*damaged/);
  await expectAccessible(page);
  await page
    .getByRole('group', { name: 'ITO/KEN' })
    .getByRole('button', { name: 'Don’t use' })
    .click();
  await button(page, `Use here: SATO REN · ${trip.number}`).click();
  await issueThroughLostReply(page, '4 tickets');
  await button(page, 'Back to the queue').click();
  await expect(button(page, new RegExp(trip.number))).toHaveCount(1);

  await button(page, new RegExp(trip.number)).click();
  await button(page, 'Paste text').click();
  await page.getByLabel('Barcode text').fill(homeward.slice(0, 2).join('\n'));
  await button(page, 'Make the barcode').click();
  await button(page, 'Issue 2 tickets').click();
  await expect(page.getByText('2/4 issued')).toBeVisible();

  const phone = await newWindow();
  await openAs(phone, member, `trips/${trip.id}?tab=tickets`);
  await expect(phone.getByText('No ticket yet')).toHaveCount(2);
  await button(phone, 'Add your boarding pass').last().click();
  await chooseFiles(phone, 'Choose a Wallet file or PDF', {
    'a.pkpass': walletPass(outward[4]),
  });
  await expect(
    phone.getByText('Its name, ITO/KEN, doesn’t match'),
  ).toBeVisible();
  await chooseFiles(phone, 'Choose a Wallet file or PDF', {
    'b.pkpass': walletPass(homeward[2]),
  });
  await expect(phone.getByText('Added the pass for SATO YUI')).toBeVisible();
  await chooseFiles(
    phone,
    'Choose a screenshot',
    { 'c.png': await screenshotOf([await drawCode('Aztec', homeward[3])]) },
    'image/png',
  );
  await expect(phone.getByText('Added the pass for SATO REN')).toBeVisible();
  await appIsKeptOffline(phone);

  const { tickets } = await member.get(`/bookings/${trip.id}`);
  await phone.context().setOffline(true);
  await phone.goto(`/app/trips/${trip.id}/tickets/${tickets[0].id}`);
  await expect(phone.getByText('搭乗券 / Boarding pass')).toBeVisible();
  await expect(phone.getByTestId('pass-area')).toContainText(
    /Gate58ABoarding18:45Group4.*ClassYSequence12/,
  );
  await expectAccessible(phone);
  for (const [index, text] of [...outward.slice(0, 4), ...homeward].entries()) {
    if (index > 0) await button(phone, 'Next ticket').click();
    const { format } = tickets[index].barcode;
    await expect(async () =>
      expect(
        await decodeAgain(
          await phone.getByTestId('barcode').screenshot(),
          format,
        ),
      ).toBe(text),
    ).toPass({ timeout: 20_000 });
    if (index > 1) continue;

    await button(phone, 'Send this pass').click();
    const downloading = phone.waitForEvent('download');
    await button(phone, 'Send as a picture').click();
    const card = await readFile(await (await downloading).path());
    const forwarded = await sharp(card)
      .resize(1024, 1024, { fit: 'inside' })
      .jpeg({ quality: 50 })
      .toBuffer();
    expect(await scanPicture(forwarded)).toEqual([
      { format, bytes: Buffer.from(text) },
    ]);
  }

  await phone.context().setOffline(false);
  await expect(phone.getByText('Added by you')).toBeVisible();
  await button(phone, 'Remove this pass').click();
  await button(phone, 'Remove').click();
  await expect(phone.getByText('No ticket yet')).toHaveCount(1);
});

test("a colleague's seat is shown and kept, a lost reply blames nobody, and a barcode for another seat waits for the agent's word", async ({
  page,
  server,
  newWindow,
}) => {
  const { member, agent, trip } = await bookForMember(server);
  const [flight] = trip.itinerary;
  const {
    items: [{ id: barcodeId }],
  } = await agent.post('/staff/barcodes', {
    text: passesFor(flight, ['SATO/HANA'])[0],
  });
  const issue = (change: object) =>
    agent.post('/staff/tickets', {
      bookingId: trip.id,
      tickets: [
        {
          itineraryItemId: flight.id,
          travellerId: trip.travellers[0].id,
          barcodeId,
          ...change,
        },
      ],
    });
  const {
    items: [ticket],
  } = await issue({});
  await openAs(page, agent, `staff/bookings/${trip.id}/tickets`);
  const row = ticketRow(page, flight, 'SATO HANA');

  await editTicket(page, 'SATO HANA', {
    'Ticket no.': '2051234567890',
    'Airline’s deadline': '20',
  });
  await issue({ version: 1, seat: '30C' });
  await button(page, 'Issue 1 ticket').click();
  await expect(row.getByRole('alert')).toContainText(
    /saved this ticket.*Seat 30C/,
  );
  await expect(button(page, 'Issue 1 ticket')).toBeDisabled();
  await button(page, 'Add my changes to it').click();
  await issueThroughLostReply(page, '1 ticket');
  await expect(row).toContainText(
    /Barcode withheld.*Seat 30C.*2051234567890.*Seat: 23A on the pass, 30C in the booking/,
  );

  const phone = await newWindow();
  await openAs(phone, member, `trips/${trip.id}/tickets/${ticket.id}`);
  await expect(
    phone.getByText('It no longer matches this ticket’s seat.'),
  ).toBeVisible();
  await expect(phone.getByText(/Airline’s deadline: \d/)).toBeVisible();
  await expect(phone.getByTestId('barcode')).toHaveCount(0);
  await row.getByRole('checkbox').click();
  await button(page, 'Issue 1 ticket').click();
  await expect(phone.getByTestId('barcode')).toBeVisible();
});
