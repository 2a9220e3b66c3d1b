import type { Page } from '@playwright/test';
import { type Locale, MINUTE_MS, type TripDto } from '@travel-booking/contract';
import { bookingSteps } from './support/booking-steps';
import type { DemoServer } from './support/demo-server';
import { expect, expectAccessible, test } from './support/fixtures';
import { kyotoAtRoundPrices } from './support/priced-trip';
import { openAs } from './support/sign-in';
import { submitPassword } from './support/sign-in-page';

const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();
const NAMES = ['SATO HANA', 'SATO KEN', 'ITO YOSHIKO'];

/** Twelve days ahead, when giving something up costs 20%. */
async function memberWithTrips(
  server: DemoServer,
  locale: Locale,
  parties: number[],
) {
  const account = await server.addAccount('traveller@example.com');
  const member = { ...account, user: await account.patch('/me', { locale }) };
  const { departureId, inn } = await kyotoAtRoundPrices(server, 12, 1000);
  const trips: TripDto[] = [];
  for (const adults of parties) {
    const { id, totalYen } = await member.post('/bookings', {
      departureId,
      adults,
    });
    await member.patch(`/bookings/${id}`, {
      travellers: NAMES.slice(0, adults).map((nameLatin) => ({
        nameLatin,
        birthDate: '1980-01-01',
      })),
      contact: { email: 'traveller@example.com', phone: '09012345678' },
    });
    const { checkoutUrl } = await member.post(`/bookings/${id}/pay`, {
      totalYen,
    });
    await fetch(checkoutUrl, {
      method: 'POST',
      body: new URLSearchParams({ outcome: 'paid' }),
      redirect: 'manual',
    });
    await member.post(`/bookings/${id}/check-payment`);
    trips.push(await member.get(`/bookings/${id}`));
  }
  return { member, trips, inn };
}

test('a paid trip changes: one fewer with a lost reply, a lapsed quote, a Green Car after a decline, and someone added by an agent', async ({
  page,
  server,
  newWindow,
}) => {
  const { member, trips, inn } = await memberWithTrips(server, 'en', [3]);
  const [{ id }] = trips;
  const read = () => member.get<TripDto>(`/bookings/${id}`);
  const steps = bookingSteps(page);
  const { button } = steps;
  await openAs(page, member, `trips/${id}`);

  // Three paid 38,000 each. Two pay 40,000 each, and the third's share carries 20%: 114,000 − 80,000 − 7,600.
  await button('Change trip').click();
  await button('Remove: ITO YOSHIKO').click();
  await expectAccessible(page);
  await test.step('the unpriced change outlives an expired sign-in', async () => {
    await page.route(
      '**/changes',
      (route) =>
        route.fulfill({ status: 401, json: { code: 'token_expired' } }),
      { times: 1 },
    );
    await button('See the price').click();
    const popup = page.waitForEvent('popup');
    await button('Sign in').click();
    await submitPassword(await popup, 'traveller@example.com');
    await expect(button('Keep: ITO YOSHIKO')).toBeVisible();
  });
  await button('See the price').click();
  await expect(page.getByRole('group', { name: 'Now' }).first()).toContainText(
    'ITO YOSHIKO',
  );
  await expect(
    page.getByRole('group', { name: 'After the change' }).first(),
  ).not.toContainText('ITO YOSHIKO');
  await expect(shown(page, '¥7,600')).toBeVisible();
  await expectAccessible(page);
  await page.route(
    '**/confirm',
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await button('Change and refund ¥26,400').dblclick();
  await expect(shown(page, '¥26,400 refunded')).toBeVisible();
  await button('View trip').click();

  await button('Change trip').click();
  await steps.openRooms(inn.name);
  await steps.sheet.getByRole('radio', { checked: false }).first().click();
  await button('See the price').click();
  await expect(button('Pay ¥6,000 and change')).toBeVisible();
  server.clock.advance(15 * MINUTE_MS);
  await button('Pay ¥6,000 and change').click();
  await expect(button('See the price')).toBeVisible();
  await expect(shown(page, 'This offer has ended')).toBeVisible();
  await button('See the price').click();
  await button('Keep the trip as it is').click();
  await expect(button('Change trip')).toBeVisible();
  expect(await read()).toMatchObject({ totalYen: 80_000, openChange: null });

  await button('Change trip').click();
  await steps.chooseLeg('outbound', 0, 'Green Car');
  await button('See the price').click();
  await button('Pay ¥10,000 and change').click();
  await page.locator('button[value=failed]').click();
  await expect(shown(page, 'The payment was declined')).toBeVisible();
  expect((await read()).options.outboundLeg).toEqual(
    trips[0].options.outboundLeg,
  );
  await button('Pay ¥10,000 and change').click();
  await page.locator('button[value=paid]').click();
  await button('View trip').click();
  await expect(shown(page, /Green Car/)).toBeVisible();

  const desk = await newWindow();
  const agent = bookingSteps(desk);
  await openAs(
    desk,
    await server.as('agent@example.com'),
    `trips/${id}/change`,
  );
  await agent.button('Remove: SATO KEN').click();
  await agent.button('Add a traveller').click();
  await agent.field('Family name').fill('Sato');
  await agent.field('Given name').fill('Jiro');
  await agent.field('Date of birth').fill('19850101');
  await agent.button('Add to the trip').click();
  await agent.button('See the price').click();
  await expect(
    agent.button('Record ¥9,000 as taken, and change'),
  ).toBeVisible();
  await agent.button('Waive and price again').click();
  await agent.button('Confirm the change').click();
  await expect(shown(desk, 'The trip is changed')).toBeVisible();

  await page.getByRole('tab', { name: 'Details' }).click();
  await expect(page.getByText('Trip changed', { exact: true })).toHaveCount(3);
  expect(await read()).toMatchObject({
    totalYen: 90_000,
    feesYen: 7600,
    travellers: [{ nameLatin: 'SATO HANA' }, { nameLatin: 'SATO JIRO' }],
  });
});

for (const locale of ['en', 'ja'] as const) {
  test.describe(() => {
    test.use({
      locale,
      viewport: { width: locale === 'ja' ? 320 : 390, height: 700 },
    });

    test(`a cancelled train has two ways out, from Home and from the trip (${locale})`, async ({
      page,
      server,
    }) => {
      const { member, trips } = await memberWithTrips(server, locale, [2, 1]);
      const [moved, refunded] = trips;
      const steps = bookingSteps(page, locale);
      const { words, button } = steps;
      const { id: legId, date } = moved.options.outboundLeg!;
      const agent = await server.as('agent@example.com');
      await agent.put(`/staff/legs/${legId}/runs/${date}`, {
        status: 'cancelled',
      });

      await openAs(page, member, `trips/${moved.id}`);
      await expect(shown(page, words.run.cancelled.rail)).toBeVisible();
      await button(words.run.another.rail).click();
      await expect(steps.sheet).toContainText('±¥0');
      await expect(steps.sheet).not.toContainText('+¥');
      await steps.pickService(0);
      await button(words.change.review).click();
      await button(words.change.confirm.even).click();
      await button(words.done.viewTrip).click();
      await expect(page.getByRole('alert')).toBeHidden();

      await page.goto('/app/');
      await expect(page.getByRole('alert')).toHaveCount(1);
      await expectAccessible(page);
      await button(words.run.refund).click();
      await button(words.cancel.action).click();
      await button(words.cancel.yes).click();
      await expect(
        shown(page, words.refund.succeeded.replace('{{amount}}', '¥46,000')),
      ).toBeVisible();
      expect(await member.get(`/bookings/${moved.id}`)).toMatchObject({
        totalYen: 80_000,
        feesYen: 0,
        cancelledLegs: [],
      });
      expect(
        (await member.get(`/bookings/${refunded.id}`)).cancellation,
      ).toMatchObject({ feeYen: 0 });
    });
  });
}
