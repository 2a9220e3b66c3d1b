import { addDays, FORMATS, todayInJapan } from '@travel-booking/contract';
import type { Locator, Page } from '@playwright/test';
import { bookingSteps, HANA, KEN } from './support/booking-steps';
import type { DemoServer } from './support/demo-server';
import { seatsOf } from './support/departures';
import { expect, test } from './support/fixtures';
import { openAs } from './support/sign-in';
import { submitPassword } from './support/sign-in-page';

const format = FORMATS.en;

/** The first of the results for Kyoto by rail from Tokyo on a day three or four weeks ahead. */
async function kyotoTrip(server: DemoServer) {
  const [kyoto] = (await server.guest.get('/destinations?q=Kyoto')).items;
  const tokyo = (await server.guest.get('/departure-areas')).items.find(
    ({ name }: { name: string }) => name.startsWith('Tokyo'),
  );
  const dateFrom = addDays(todayInJapan(server.clock.now()), 21);
  const query = `type=stay_rail&destinationId=${kyoto.id}&departureAreaId=${tokyo.id}&dateFrom=${dateFrom}&adults=5&sort=departure`;
  return (await server.guest.get(`/products?${query}`)).items[0];
}

async function searchKyoto(page: Page, date: string) {
  await page.goto('/app/');
  await page
    .getByRole('button', { name: 'Search places, dates and trips' })
    .click();
  await page.getByRole('button', { name: /^Destination/ }).click();
  await page
    .getByRole('textbox', { name: 'City, resort or region' })
    .fill('kyoto');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Kyoto/ })
    .first()
    .click();
  await page.getByRole('button', { name: /^Departure date/ }).click();
  await page.getByRole('radio', { name: 'Exact day' }).click();
  await page.getByLabel('Or go straight to a date').fill(date);
  await page.getByRole('button', { name: `Use ${format.date(date)}` }).click();
  await expect(page.getByRole('group', { name: 'Adults' })).toContainText('2');
  await page.getByRole('button', { name: 'Search', exact: true }).click();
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

for (const timezoneId of ['Pacific/Honolulu', 'Pacific/Auckland']) {
  test.describe(() => {
    test.use({ timezoneId });

    test(`a phone in ${timezoneId} books the day that was picked`, async ({
      page,
      server,
    }) => {
      const { date } = (await kyotoTrip(server)).departure;
      const member = await server.addAccount('traveller@example.com');
      const steps = bookingSteps(page);
      await openAs(page, member);
      await searchKyoto(page, date);
      await page
        .getByTestId('result-card')
        .filter({ hasText: format.date(date) })
        .first()
        .click();
      await steps.button('Book').click();
      await steps.complete([HANA, KEN]);
      await expect(
        page.getByText(format.fullDate(date)).filter({ visible: true }),
      ).toBeVisible();
      expect((await member.get('/bookings')).items).toMatchObject([
        { departureDate: date },
      ]);
    });
  });
}

test('from Home, a returning member books for one in at most 12 taps with no typing', async ({
  page,
  server,
}) => {
  const member = await server.addAccount('traveller@example.com');
  const user = await member.patch('/me', {
    nameLatin: 'SATO HANA',
    birthDate: '1990-04-23',
    phone: '090-1234-5678',
  });
  const { button, expectStep, bookingNumber } = bookingSteps(page);
  let taps = 0;
  const tap = async (target: Locator) => {
    await target.click();
    taps++;
  };

  await openAs(page, { ...member, user });
  await tap(page.getByRole('button', { name: /^Kyoto/ }).first());
  await tap(button('Adults: one fewer'));
  await tap(button('Search'));
  await tap(page.getByTestId('result-card').first());
  await tap(button('Book'));
  await tap(button('Continue'));
  await expectStep('contact');
  await tap(button('Continue'));
  await tap(button('Review'));
  await tap(button('Pay now'));
  await tap(page.locator('button[value=paid]'));
  await bookingNumber();

  expect(taps).toBeLessThanOrEqual(12);
  expect((await member.get('/bookings')).items).toMatchObject([
    { status: 'confirmed', travellers: [{ nameLatin: 'SATO HANA' }] },
  ]);
});

test('a booking can be made by keyboard alone', async ({ page, server }) => {
  const member = await server.addAccount('traveller@example.com');
  const { button, field, expectStep, bookingNumber } = bookingSteps(page);
  async function tabTo(target: Locator) {
    await expect(target).toBeEnabled();
    for (let presses = 0; presses < 80; presses++) {
      if (
        await target.evaluate((element) => element === document.activeElement)
      )
        return;
      await page.keyboard.press('Tab');
    }
    throw new Error(`Tab never reaches ${target}`);
  }
  const press = (target: Locator, key = 'Enter') =>
    tabTo(target).then(() => page.keyboard.press(key));
  const type = (label: string, text: string) =>
    tabTo(field(label)).then(() => page.keyboard.type(text));

  await openAs(page, member);
  await press(page.getByRole('button', { name: /^Kyoto/ }).first());
  await press(button('Adults: one fewer'), 'Space');
  await press(button('Search'));
  await press(page.getByTestId('result-card').first());
  await press(button('Book'));
  await type('Family name', HANA.family);
  await type('Given name', HANA.given);
  await type('Date of birth', HANA.born);
  await press(button('Continue'));
  await expectStep('contact');
  await type('Phone', '09012345678');
  await page.keyboard.press('Enter');
  await press(page.getByRole('radio', { name: 'Aisle' }), 'Space');
  await press(button('Review'));
  await press(button('Pay now'));
  await press(page.locator('button[value=paid]'));
  await bookingNumber();

  expect((await member.get('/bookings')).items).toMatchObject([
    { status: 'confirmed', options: { seatPreference: 'aisle' } },
  ]);
});
