import { addDays, FORMATS, MINUTE_MS } from '@travel-booking/contract';
import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { bookingSteps, HANA, KEN } from './support/booking-steps';
import { built, type DemoServer } from './support/demo-server';
import { findTrip, findTrips, seatsOf } from './support/departures';
import { expect, expectAccessible, test } from './support/fixtures';
import { openAs } from './support/sign-in';
import { signInBeside } from './support/sign-in-page';

async function startBooking(
  page: Page,
  server: DemoServer,
  party = { adults: 1, children: 0 },
  risenBy = 0,
) {
  const member = await server.addAccount('traveller@example.com');
  const trip = await findTrip(server, party);
  const steps = bookingSteps(page);
  await openAs(
    page,
    member,
    `${trip.bookPath}&totalYen=${trip.totalYen - risenBy}`,
  );
  await steps.expectStep('names');
  const seatsHeld = async () =>
    (await seatsOf(server, trip.departure.id)).seatsHeld;
  const paymentsOf = async (id: string) =>
    (await (await server.as('agent@example.com')).get(`/staff/bookings/${id}`))
      .payments;
  return { member, trip, steps, seatsHeld, paymentsOf };
}

const bookingIdOf = (page: Page) => page.url().split('/').at(-1)!;

test('a risen price is announced, and what was typed survives going back, a reload, a fresh start and an expired hold', async ({
  page,
  server,
}) => {
  const { steps, seatsHeld, trip } = await startBooking(
    page,
    server,
    undefined,
    3000,
  );
  const { yen } = FORMATS.en;
  await expect(page.getByRole('alert')).toContainText(
    `The total was ${yen(trip.totalYen - 3000)} and is now ${yen(trip.totalYen)}`,
  );
  await steps.enterNames([HANA]);
  await steps.field('Phone').fill('090-12');
  await steps.button('Back').click();
  await expect(steps.field('Given name')).toHaveValue('Hana');
  await steps.button('Continue').click();
  await steps.expectStep('contact');

  await page.reload();
  await expect(steps.field('Phone')).toHaveValue('090-12');
  await page.goto('/app/');
  await steps.button('Continue booking').click();
  await expect(steps.field('Phone')).toHaveValue('090-12');

  server.clock.advance(15 * MINUTE_MS);
  await server.runJobs();
  expect(await seatsHeld()).toBe(0);
  await steps.field('Phone').fill('090-1234-5678');
  await steps.button('Continue').click();
  await steps.button('Hold again').click();
  await expect(steps.field('Phone')).toHaveValue('090-1234-5678');
  expect(await seatsHeld()).toBe(1);

  await steps.enterContact();
  await steps.review();
  await expect(page.getByText('SATO HANA', { exact: true })).toBeVisible();
});

test('leaving asks first, by the close button or the browser’s, and releases the seats; so does making room for a fourth hold', async ({
  page,
  server,
}) => {
  const { steps, seatsHeld, member } = await startBooking(page, server);
  await page.goto('/app/');
  await steps.button('Continue booking').click();
  await steps.enterNames([HANA]);
  await page.goBack();
  await steps.expectStep('names');
  await expect(page).toHaveURL(/\/booking\//);

  await steps.button('Back').click();
  await steps.button('Keep booking').click();
  expect(await seatsHeld()).toBe(1);
  await steps.button('Leave booking').click();
  await steps.button('Leave and release').click();
  await expect.poll(seatsHeld).toBe(0);
  await expect(page).toHaveURL(/\/home$/);
  await expect(steps.button('Continue booking')).toBeHidden();

  const [fourth, ...others] = await findTrips(server);
  for (const { departure } of others.slice(0, 3))
    await member.post('/bookings', { departureId: departure.id, adults: 1 });
  await page.goto(`/app/${fourth.bookPath}`);
  await expect(page.getByText('three bookings on hold')).toBeVisible();
  await steps.button('Release this hold').first().click();
  await steps.button('Leave and release').click();
  await steps.expectStep('names');
});

test('a declined, an abandoned and a five-times-tapped payment end in one charge', async ({
  page,
  server,
}) => {
  const { steps, paymentsOf } = await startBooking(page, server);
  await steps.enterNames([HANA]);
  await steps.enterContact();
  await steps.review();
  await expectAccessible(page);
  const id = bookingIdOf(page);

  await steps.pay('failed');
  await expect(page.getByText('The payment was declined')).toBeVisible();

  await steps.button('Pay now').click();
  await page.getByRole('link', { name: 'Go back without paying' }).click();
  await expect(page.getByText('Payment isn’t finished')).toBeVisible();

  await steps
    .button('Pay now')
    .evaluate((button: HTMLElement) =>
      [1, 2, 3, 4, 5].forEach(() => button.click()),
    );
  await page.locator('button[value=paid]').click();
  await steps.bookingNumber();
  expect(
    (await paymentsOf(id)).map(({ status }: { status: string }) => status),
  ).toEqual(['failed', 'paid']);
});

test('a payment whose reply never reached the phone still ends in the confirmation, with its receipt, calendar file and name correction', async ({
  page,
  server,
}) => {
  const { steps, paymentsOf, member } = await startBooking(page, server);
  await steps.enterNames([HANA]);
  await steps.enterContact();
  await steps.review();
  const id = bookingIdOf(page);

  await page.route('**/pay', async (route) => {
    const { checkoutUrl } = await (await route.fetch()).json();
    await page.request.post(checkoutUrl, {
      form: { outcome: 'paid' },
      maxRedirects: 0,
    });
    await route.abort();
  });
  await steps.button('Pay now').click();
  const number = await steps.bookingNumber();
  expect(await paymentsOf(id)).toMatchObject([{ status: 'paid' }]);
  await expectAccessible(page);

  const download = async (label: string) => {
    const [file] = await Promise.all([
      page.waitForEvent('download'),
      steps.button(label).click(),
    ]);
    return readFile(await file.path(), 'utf8');
  };
  expect(await download('Add to calendar')).toContain('BEGIN:VEVENT');
  await steps.button('Receipt').click();
  await steps.field('Made out to (optional)').fill('Sato & Sons');
  expect(await download('Save or share')).toContain('Sato &amp; Sons');
  await steps.button('Print').click();
  await expect
    .poll(() => page.locator('iframe').getAttribute('srcdoc'))
    .toContain(number);
  await steps.button('Close').click();

  await steps.button('View trip').click();
  await page.getByRole('tab', { name: 'Details' }).click();
  await steps.button('Correct a name').click();
  await steps.button('SATO HANA').click();
  await steps.field('Family name').fill('Satoh');
  await page.route(
    '**/travellers/**',
    (route) => route.fulfill({ status: 401, json: { code: 'token_expired' } }),
    { times: 1 },
  );
  await steps.button('Save').click();
  await signInBeside(page, member.user.email);
  await steps.button('Save').click();
  await expect(page.getByText('SATOH HANA', { exact: true })).toBeVisible();
});

test('a payment that is unanswered when the hold ends is checked, and its outcome shown without a reload', async ({
  page,
  server,
}) => {
  const { steps } = await startBooking(page, server);
  await steps.enterNames([HANA]);
  await steps.enterContact();
  await steps.review();
  await steps.button('Pay now').click();
  await page.getByRole('link', { name: 'Go back without paying' }).click();
  await expect(page.getByText('Payment isn’t finished')).toBeVisible();

  const gateway = server.get(
    'checkout/payments/gateway-client',
    'GatewayClient',
  );
  gateway.call = async () => {
    throw built('checkout/checkout-error').checkoutError('gateway_unavailable');
  };
  server.clock.advance(15 * MINUTE_MS);
  await server.runJobs();
  await expect(page.getByText('Checking your payment')).toBeVisible();
  await expect(steps.button('Hold again')).toBeHidden();

  delete gateway.call;
  server.clock.advance(MINUTE_MS);
  await server.runJobs();
  await expect(page.getByText('Nothing was charged')).toBeVisible();
});

test('the countdown is right on a phone whose clock is 20 minutes fast, and warns near the end', async ({
  page,
  server,
}) => {
  await page.clock.install({ time: Date.now() + 20 * MINUTE_MS });
  await startBooking(page, server);
  await expect(page.getByRole('timer')).toHaveText(/^1[45]:\d\d left$/);

  const passMinutes = async (minutes: number) => {
    server.clock.advance(minutes * MINUTE_MS);
    await page.clock.fastForward(minutes * MINUTE_MS);
  };
  await passMinutes(13);
  await expect(
    page.getByText('Your hold ends soon').filter({ visible: true }),
  ).toBeVisible();
  await passMinutes(2);
  await expect(page.getByText('Your hold has expired')).toBeVisible();
});

test('names are taken as typed, and a child who turns 12 is offered the adult price', async ({
  page,
  server,
}) => {
  const { steps, trip, member } = await startBooking(page, server, {
    adults: 1,
    children: 1,
  });
  const birthday = addDays(trip.departure.date, -2).replace('02-29', '02-28');
  const turnsTwelve = `${Number(birthday.slice(0, 4)) - 12}${birthday.slice(4)}`;
  await steps.fillNames([
    { family: 'ｓａｔō', given: 'Anne-Marie', born: '１９９０/４/２３' },
    { ...KEN, family: '佐藤', born: turnsTwelve },
  ]);
  await expect(page.getByText('On the ticket: SATO/ANNE MARIE')).toBeVisible();
  await steps.button('Continue').click();
  await expect(
    page.getByText('Use Latin letters as in the passport'),
  ).toBeVisible();
  await expect(
    page.getByText('12 or older on the departure date'),
  ).toBeVisible();
  await expectAccessible(page);

  await steps.button('Same family name: SATŌ').click();
  await expect(page.getByText('On the ticket: SATO/KEN')).toBeVisible();
  await expect(steps.field('Given name').nth(1)).toBeFocused();
  await steps.field('Family name').nth(1).fill('O’Neil');
  await expect(page.getByText("O'NEIL KEN travels as an adult")).toBeVisible();
  await steps.button('Book as an adult').click();
  await expect(page.getByRole('heading', { name: 'Adult 2' })).toBeVisible();
  await steps.button('Continue').click();
  await steps.expectStep('contact');
  expect(await member.get(`/bookings/${bookingIdOf(page)}`)).toMatchObject({
    adults: 2,
    children: 0,
    totalYen: 2 * trip.departure.pricePerAdult,
    travellers: [
      { nameLatin: 'SATŌ ANNE-MARIE', birthDate: '1990-04-23' },
      { nameLatin: "O'NEIL KEN" },
    ],
  });
});
