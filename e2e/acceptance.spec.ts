import type { Page } from '@playwright/test';
import {
  addDays,
  DAY_MS,
  FORMATS,
  MINUTE_MS,
  todayInJapan,
} from '@travel-booking/contract';
import { chipFor, destinationField, placeNamed } from './support/articles';
import { bookingSteps, HANA, KEN } from './support/booking-steps';
import { consoleSteps, DESK } from './support/console-steps';
import type { DemoServer } from './support/demo-server';
import { findTrip, seatsOf } from './support/departures';
import { expect, expectAccessible, test } from './support/fixtures';
import {
  allowNotifications,
  bubble,
  button,
  field,
  memberWithTrip,
  write,
} from './support/message-steps';
import { kyotoTrip, searchKyoto } from './support/search-steps';
import { openAs } from './support/sign-in';
import { signUp, submitPassword } from './support/sign-in-page';
import {
  dragAcross,
  expectScans,
  familyWithTickets,
} from './support/ticket-steps';
import { appIsKeptOffline, bookTrip } from './support/trip-scenes';

const TOWNHOUSE = 'Kyoto townhouse inn and kaiseki, by Shinkansen from Tokyo';
const email = 'traveller@example.com';
const KYOTO = { email, place: 'Kyoto', type: 'stay_rail' };
const HONOLULU = { email, place: 'Honolulu', type: 'flight_hotel' };

async function agentFor(server: DemoServer) {
  await server.addAccount(email);
  return server.as('agent@example.com');
}

async function openFromList(page: Page, trip: { number: string }) {
  await page.getByRole('button', { name: new RegExp(trip.number) }).click();
  await expect(page.getByRole('tab', { name: 'Itinerary' })).toBeVisible();
}

test('Acceptance check 1: a guest searches, signs in and pays, and the booking is upcoming', async ({
  page,
  server,
}) => {
  const { title, departure } = await kyotoTrip(server);
  const agent = await server.as('agent@example.com');
  const { version, date, pricePerAdult, pricePerChild } = await agent.get(
    `/staff/departures/${departure.id}`,
  );
  await agent.put(`/staff/departures/${departure.id}`, {
    version,
    productId: departure.productId,
    date,
    pricePerAdult,
    pricePerChild,
    seatsTotal: departure.seatsSold + 5,
  });
  await server.addAccount('traveller@example.com');
  const steps = bookingSteps(page);

  await searchKyoto(page, departure.date);
  await page.getByTestId('result-card').filter({ hasText: title }).click();
  await steps.button('Book').click();
  await steps.button('Sign in').click();
  await submitPassword(page, 'traveller@example.com');
  const number = await steps.complete([HANA, KEN]);

  await steps.button('View trip').click();
  await expect(page.getByRole('tab', { name: 'Itinerary' })).toBeVisible();
  await steps.button('Back').click();
  await expect(page.getByRole('tab', { name: /^Upcoming/ })).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await expect(
    page.getByRole('button', { name: new RegExp(number) }),
  ).toBeVisible();
  expect(await seatsOf(server, departure.id)).toMatchObject({
    seatsSold: departure.seatsSold + 2,
    seatsLeft: 3,
  });
});

test('Acceptance check 2: a hold left unpaid for 15 minutes is cancelled and its seats are released', async ({
  page,
  server,
}) => {
  const member = await server.addAccount(email);
  const { bookPath, departure } = await findTrip(server, { adults: 2 });
  await page.clock.install();
  await openAs(page, member, bookPath);
  await bookingSteps(page).expectStep('names');
  async function waitMinutes(minutes: number) {
    server.clock.advance(minutes * MINUTE_MS);
    await server.runJobs();
    await page.clock.fastForward(minutes * MINUTE_MS);
    return (await seatsOf(server, departure.id)).seatsLeft;
  }

  expect(await waitMinutes(13)).toBe(departure.seatsLeft - 2);
  expect(await waitMinutes(2)).toBe(departure.seatsLeft);
  await expect(page.getByText('Your hold has expired')).toBeVisible();
  await page.goto('/app/trips');
  await page.getByRole('tab', { name: /^Cancelled/ }).click();
  await expect(page.getByText('Cancelled, never paid')).toBeVisible();
  expect((await member.get('/bookings')).items).toMatchObject([
    { status: 'cancelled' },
  ]);
});

test('Acceptance check 3: a store booking that an agent records is in the member’s Trips, with channel store', async ({
  page,
  server,
  newWindow,
}) => {
  const agent = await server.as('agent@example.com');
  const { button, radio, heading, group, text, fill, pick, save } =
    consoleSteps(page);
  await page.setViewportSize(DESK);
  await openAs(page, agent, 'staff/bookings');
  await button('Record a booking').click();
  await fill({ 'Member’s e-mail': 'Hana.Sato@Example.com' });
  await expect(text('No account with this address yet')).toBeVisible();
  await pick(/^Product:/, TOWNHOUSE, 'townhouse tokyo');
  await fill({
    'Show dates from': addDays(todayInJapan(server.clock.now()), 9),
  });
  await radio(/20 of 20 left/)
    .first()
    .click();
  await button('Children: one more').click();
  await group('Adult 1')
    .getByLabel('Name in Latin letters')
    .fill('ＳＡＴＯ　ＨＡＮＡ');
  await group('Adult 1').getByLabel('Date of birth').fill('19900423');
  await group('Child 1').getByLabel('Name in Latin letters').fill('Sato Yui');
  await group('Child 1').getByLabel('Date of birth').fill('20000101');
  await button('Confirm booking').click();
  await expect(group('Child 1').getByText(/12 or older/)).toBeVisible();
  await expectAccessible(page);
  await group('Child 1')
    .getByLabel('Date of birth')
    .fill(addDays(todayInJapan(server.clock.now()), -2000));
  await save('Confirm booking');

  const [booking] = (await agent.get('/staff/bookings?q=hana.sato')).items;
  await expect(heading(`Booking ${booking.number}`)).toBeVisible();
  await expectAccessible(page);
  expect(
    await agent.get(`/staff/departures/${booking.departureId}`),
  ).toMatchObject({ seatsSold: 2 });

  // The address opens nothing until its owner has proved it.
  const phone = await newWindow();
  await phone.setViewportSize({ width: 390, height: 844 });
  await phone.goto('/app/trips');
  await phone.getByRole('button', { name: 'Sign in', exact: true }).click();
  await submitPassword(phone, 'hana.sato@example.com');
  await expect(phone.getByRole('alert')).toBeVisible();
  await signUp(phone, server, 'hana.sato@example.com');
  await expect(phone.getByRole('button', { name: TOWNHOUSE })).toContainText(
    'Booked in store',
  );
});

test('Acceptance check 4: the member writes, the agent replies, and the member gets a push and sees the reply', async ({
  page,
  server,
  newWindow,
}) => {
  const { member, agent, trip } = await memberWithTrip(server);
  const pushes = await allowNotifications(page);
  const desk = await newWindow();
  await openAs(desk, agent, 'staff');
  await button(desk, /Inbox/).click();

  await openAs(page, member, `trips/${trip.id}`);
  await button(page, 'Message agency').click();
  await expect(
    page
      .getByText(/Staff reply \d\d:\d\d–\d\d:\d\d/)
      .filter({ visible: true })
      .last(),
  ).toBeVisible();
  await write(page, 'Can we check in <b>late</b>?');
  await expect(bubble(page, 'check in')).toContainText('Sent');

  const waiting = button(desk, /Can we check in <b>late<\/b>\?/);
  await expect(waiting).toContainText('Unanswered');
  await expectAccessible(desk);
  await waiting.click();
  await expect(
    desk.getByText(trip.number).filter({ visible: true }).last(),
  ).toBeVisible();
  await expect(bubble(page, 'check in')).toContainText('Read');

  await button(page, 'Back').last().click();
  await button(page, 'Back').click();
  await write(desk, 'Yes, until 22:00.');
  await expect.poll(pushes.bodies).toEqual(['Yes, until 22:00.']);
  await expect(
    page.getByRole('tab', { name: 'Messages, 1 unread' }),
  ).toBeVisible();
  await pushes.tapLatest();
  await expect(bubble(page, 'Yes, until 22:00.')).toBeVisible();
  await expect(bubble(desk, 'Yes, until 22:00.')).toContainText('Read');
  await expectAccessible(page);
});

test('Acceptance check 5: a message sent offline is pending, and is sent after reconnecting', async ({
  page,
  context,
  server,
}) => {
  const { member, agent, trip, stored } = await memberWithTrip(server);
  await openAs(page, member, `messages/${trip.id}`);
  await write(page, 'Online');
  await expect(bubble(page, 'Online')).toContainText('Sent');
  await appIsKeptOffline(page);

  await context.setOffline(true);
  await write(page, 'From the tunnel');
  await write(page, 'Still in it');
  await field(page).fill('Half a thou');
  await agent.post(`/bookings/${trip.id}/messages`, {
    body: 'Missed while away',
    clientId: 'missed',
  });
  await page.reload();
  await expect(bubble(page, 'From the tunnel')).toContainText('Pending');
  await expect(field(page)).toHaveValue('Half a thou');
  expect(await stored()).toEqual(['Online', 'Missed while away']);

  await context.setOffline(false);
  await expect(bubble(page, 'From the tunnel')).toContainText('Sent');
  await expect(bubble(page, 'Still in it')).toContainText('Sent');
  await expect(bubble(page, 'Missed while away')).toBeVisible();
  expect(await stored()).toEqual([
    'Online',
    'Missed while away',
    'From the tunnel',
    'Still in it',
  ]);
});

test.describe(() => {
  test.use({ deviceScaleFactor: 2 });

  test('Acceptance check 6: a barcode that was viewed once shows full screen in airplane mode', async ({
    page,
    context,
    server,
  }) => {
    const { trip } = await familyWithTickets(page, server);
    await page.goto(`/app/trips/${trip.id}?tab=tickets`);
    await expect(
      page.getByText('Saved for offline').filter({ visible: true }).last(),
    ).toBeVisible();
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
});

test('Acceptance check 7: local contacts appear only on the overseas booking', async ({
  page,
  server,
}) => {
  const agent = await agentFor(server);
  const [domestic, overseas] = [
    await bookTrip(server, agent, KYOTO),
    await bookTrip(server, agent, HONOLULU),
  ];
  const { version } = await agent.get(`/staff/itineraries/${overseas.id}`);
  await agent.put(`/staff/itineraries/${overseas.id}`, {
    version,
    items: [
      {
        kind: 'activity',
        title: 'Welcome briefing',
        startDate: overseas.departureDate,
        startTime: '11:00',
      },
    ],
    contacts: [
      { label: 'Waikiki desk', phone: '+1 808 555 0142', hours: '08:00–20:00' },
    ],
  });
  await openAs(page, await server.as(email), 'trips');

  await openFromList(page, domestic);
  await expect(
    page.getByRole('button', { name: 'Local contacts' }),
  ).toHaveCount(0);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await expectAccessible(page);

  await openFromList(page, overseas);
  await page.getByRole('button', { name: 'Local contacts' }).click();
  await expect(
    page.getByRole('button', { name: /Call Waikiki desk/ }),
  ).toContainText('08:00–20:00');
});

test('Acceptance check 8: a coupon that ended yesterday is not listed', async ({
  page,
  context,
  server,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const trip = await bookTrip(server, await agentFor(server), KYOTO);
  const editor = await server.as('editor@example.com');
  const today = todayInJapan(server.clock.now());
  for (const [code, validTo] of [
    ['ENDS-FIRST', today],
    ['STILL-GOOD', addDays(today, 5)],
  ]) {
    await editor.post('/staff/coupons', {
      destinationId: trip.product.destinationId,
      title: 'Tea and sweets',
      conditions: 'One for each traveller.',
      code,
      validFrom: addDays(today, -5),
      validTo,
    });
  }
  await openAs(page, await server.as(email), `trips/${trip.id}`);
  await page.getByRole('tab', { name: 'Coupons' }).click();
  await expect(page.getByText('ENDS-FIRST')).toBeVisible();

  server.clock.advance(DAY_MS);
  await page.reload();
  await expect(page.getByText('STILL-GOOD')).toBeVisible();
  await expect(page.getByText('ENDS-FIRST')).toHaveCount(0);
  await page.getByText('STILL-GOOD').click();
  await expect(page.getByText('Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'STILL-GOOD',
  );
});

test('Acceptance check 9: a destination chip opens the Search form prefilled', async ({
  page,
  server,
}) => {
  const kyoto = await placeNamed(server, 'Kyoto');
  const [tokyo] = (await server.guest.get('/departure-areas')).items;
  const [cheapest] = (
    await server.guest.get(
      `/products?destinationId=${kyoto.id}&departureAreaId=${tokyo.id}&adults=2&sort=price`,
    )
  ).items;
  await page.goto('/app/articles');
  await expect(
    page.getByText('Kanazawa is better wet').filter({ visible: true }).last(),
  ).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('link', { name: /Kyoto before breakfast/ }).click();

  const chip = page
    .getByTestId('title-chips')
    .getByRole('button', chipFor('Kyoto'));
  await expect(chip).toContainText(
    `Kyoto · from ${FORMATS.en.yen(cheapest.pricePerAdult)}`,
  );
  await expect(page.getByTestId('article-trip').first()).toBeVisible();
  await expectAccessible(page);
  await chip.click();

  await expect(destinationField(page, 'Kyoto')).toBeVisible();
  await expect(
    page.getByRole('tab', { name: 'Domestic', selected: true }),
  ).toBeVisible();
});

test('Acceptance check 10: without the companion app, the handoff explains and links to the store', async ({
  page,
  context,
  server,
}) => {
  const agent = await agentFor(server);
  const [other, eligible] = [
    await bookTrip(server, agent, KYOTO),
    await bookTrip(server, agent, HONOLULU),
  ];
  const handOff = page.getByRole('button', { name: 'Open resort companion' });
  await openAs(page, await server.as(email), 'trips');
  await openFromList(page, other);
  await expect(handOff).toHaveCount(0);
  await page.getByRole('button', { name: 'Back' }).click();

  await openFromList(page, eligible);
  await handOff.click();
  await expect(page.getByText(/must be installed first/)).toBeVisible();
  await context.route(eligible.companion.iosStoreUrl, (route) =>
    route.fulfill({ body: 'The store' }),
  );
  const opening = context.waitForEvent('page');
  await page.getByRole('button', { name: 'Get it on the App Store' }).click();
  await expect(await opening).toHaveURL(eligible.companion.iosStoreUrl);
});

test('Acceptance check 11: a member is refused another member’s booking', async ({
  page,
  server,
}) => {
  const theirs = await bookTrip(server, await agentFor(server), KYOTO);
  const stranger = await server.addAccount('stranger@example.com');

  for (const path of [`trips/${theirs.id}`, `messages/${theirs.id}`]) {
    await openAs(page, stranger, path);
    await expect(
      page.getByRole('heading', { name: 'Access refused' }),
    ).toBeVisible();
    await expect(page.getByText(theirs.number)).toHaveCount(0);
  }
  await expect(stranger.get(`/bookings/${theirs.id}`)).rejects.toThrow(
    '"statusCode":403',
  );
});
