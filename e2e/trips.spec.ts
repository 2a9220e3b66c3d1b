import { addDays, DAY_MS, todayInJapan } from '@travel-booking/contract';
import type { Page } from '@playwright/test';
import type { DemoServer } from './support/demo-server';
import { expect, expectAccessible, test } from './support/fixtures';
import { openAs } from './support/sign-in';
import { bookTrip } from './support/trip-scenes';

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
