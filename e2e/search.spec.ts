import type { Locator, Page } from '@playwright/test';
import {
  addDays,
  feePeriods,
  feeScheduleOf,
  FORMATS,
  todayInJapan,
  type ProductDto,
  type SearchResultDto,
  type TransportComparisonDto,
} from '@travel-booking/contract';
import { bookingSteps } from './support/booking-steps';
import type { DemoServer } from './support/demo-server';
import { expect, expectAccessible, test } from './support/fixtures';
import {
  button,
  cards,
  findTrips,
  placeId,
  query,
  radio,
  tokyoId,
} from './support/search-steps';
import { openAs } from './support/sign-in';
import { appIsKeptOffline, issueBarcodes } from './support/trip-scenes';

const { en, ja } = FORMATS;

const checkbox = (page: Page, name: string) =>
  page.getByRole('checkbox', { name, exact: true });
const inDays = (server: DemoServer, days: number) =>
  addDays(todayInJapan(server.clock.now()), days);

test.describe('a guest', () => {
  test.use({ readOnly: true });

  test('a parent finds Tokyo to Kyoto for four, and sees the price and terms before booking', async ({
    page,
    server,
  }) => {
    await page.goto('/app/');
    await expect(
      page.getByRole('heading', { name: 'Trips from Tokyo' }),
    ).toBeVisible();
    await expectAccessible(page);
    await button(page, /^Domestic/).click();
    await button(page, 'Destination: Anywhere').click();
    await page
      .getByRole('textbox', { name: 'City, region or inn' })
      .fill('ｷｮｳﾄ');
    await button(page, 'Kyoto, Kansai').click();
    await button(page, 'Children: one more').click({ clickCount: 2 });

    const date = inDays(server, 45);
    const party = {
      type: 'stay_rail',
      destinationId: await placeId(server, 'kyoto'),
      departureAreaId: await tokyoId(server),
      adults: 2,
      children: 2,
    };
    const [best] = (
      await findTrips(server, { ...party, dateFrom: date, dateTo: date })
    ).items;
    await button(page, /^Departure date/).click();
    await page.getByLabel('Or go straight to a date').fill('2020-01-01');
    await expect(page.getByRole('alert')).toContainText('Choose a date from');
    await page.getByLabel('Or go straight to a date').fill(date);
    await expect(
      radio(page, new RegExp(`^${en.date(date)},.*${en.yen(best.totalYen)}`)),
    ).toBeChecked();
    await expectAccessible(page);
    await button(page, `Use ${en.date(date)}`).click();
    await button(page, 'Search').click();

    await expect(
      page.getByRole('heading', { name: 'Tokyo → Kyoto' }),
    ).toBeVisible();
    for (const fact of [
      best.title,
      `${en.yen(best.pricePerAdult)} per adult`,
      en.yen(best.totalYen),
      best.outboundLeg!.departureTime,
      best.accommodation!.name,
    ])
      await expect(cards(page).first()).toContainText(fact);
    await expect(cards(page).nth(1)).toBeInViewport({ ratio: 1 });
    await expectAccessible(page);

    // The product screen draws from the card while its own requests are kept waiting.
    const held: (() => Promise<void>)[] = [];
    await page.route(
      /\/(products\/|departures)/,
      (route) => void held.push(() => route.continue()),
    );
    await cards(page).first().click();
    await expect(page.getByRole('heading', { name: best.title })).toBeVisible();
    await expect(page.getByTestId('party-total')).toHaveText(
      en.yen(best.totalYen),
    );
    await expect.poll(() => held.length).toBe(3);
    for (const release of held) await release();
    await page.unrouteAll();

    const product = await server.guest.get<ProductDto>(`/products/${best.id}`);
    const [free, firstFee] = feePeriods(
      feeScheduleOf(product),
      date,
      best.totalYen,
    );
    await expect(
      page.getByText(`Free cancellation until ${en.date(addDays(date, -21))}`),
    ).toBeVisible();
    await expectAccessible(page);
    await page.getByRole('tab', { name: 'Transport' }).click();
    await button(page, 'Other trains and stations').first().click();
    await expect(radio(page, /Green Car/)).toBeVisible();
    await button(page, 'Close').click();
    await page.getByRole('tab', { name: 'Terms' }).click();
    await expect(page.getByRole('tabpanel')).toContainText(
      `Until ${en.date(free.to)}Free`,
    );
    await expect(page.getByRole('tabpanel')).toContainText(
      `${en.yen(firstFee.feeYen)} (20%)`,
    );
    await expect(page.getByRole('tabpanel')).toContainText(
      /Not in the price.*travel insurance.*EscortNone/,
    );

    await page.goto('/app/');
    await button(page, /^Kyoto · Stay \+ rail/).click();
    await expect(cards(page).first()).toContainText(en.yen(best.totalYen));
  });

  test('results switch between rail and air, filter, and survive a reload', async ({
    page,
    server,
  }) => {
    const date = inDays(server, 30);
    const trip = {
      destinationId: await placeId(server, 'hiroshima'),
      departureAreaId: await tokyoId(server),
      adults: 2,
    };
    const dates = { dateFrom: addDays(date, -3), dateTo: addDays(date, 3) };
    const { options } = await server.guest.get<TransportComparisonDto>(
      `/transport-comparison?${query({ ...trip, ...dates })}`,
    );
    await page.goto(
      `/app/results?${query({ ...trip, type: 'stay_rail', date, flex: 'near' })}`,
    );

    await expect(radio(page, /^By rail/)).toContainText(
      en.duration(options[0].journeyMinutes!),
    );
    await radio(page, /^By air/).click();
    await expect(cards(page).first()).toContainText(
      en.yen(options[1].lowestTotalYen),
    );
    await expect(cards(page).first()).toContainText('Haneda');

    await button(page, 'Travellers: 2 adults').click();
    await button(page, 'Children: one more').click();
    await expect(cards(page).first()).toContainText('Total for 3');
    await button(page, 'Children: one fewer').click();
    await button(page, 'Done').click();

    await button(page, 'Filters').click();
    await radio(page, '¥40,000').click();
    await button(page, 'Show 0 trips').click();
    await page.reload();
    await expect(button(page, 'Filters (1)')).toBeVisible();
    await expect(page.getByText('none fits your filters')).toBeVisible();
    await button(page, 'Clear filters').click();
    await expect(cards(page).first()).toContainText(
      en.yen(options[1].lowestTotalYen),
    );

    const anywhere = { type: 'stay_rail', adults: 2 };
    const { items } = await findTrips(server, {
      ...anywhere,
      ...dates,
      limit: 100,
    });
    const filters: [Locator, Record<string, string | number>][] = [
      [checkbox(page, 'No meals'), { meals: 'room_only' }],
      [radio(page, '2'), { nights: 2 }],
      [checkbox(page, 'Large shared bath'), { facilities: 'public_bath' }],
    ];
    await page.goto(
      `/app/results?${query({ ...anywhere, date, flex: 'near' })}`,
    );
    await button(page, 'Filters').click();
    const showing = ({ length }: SearchResultDto[]) =>
      button(page, new RegExp(`^Show ${length} trips?$`));
    let left = items;
    const asked = { ...anywhere, ...dates, limit: 100 };
    for (const [chip, filter] of filters) {
      const before = left.length;
      left = (await findTrips(server, Object.assign(asked, filter))).items;
      expect(left.length, `${chip} leaves some out`).toBeLessThan(before);
      await chip.click();
      await expect(showing(left)).toBeVisible();
    }
    await expectAccessible(page);
    await showing(left).click();
    await expect(cards(page).first()).toContainText(left[0].title);
    await button(page, 'Filters (3)').click();
    await button(page, 'Clear all').click();
    await expect(showing(items)).toBeVisible();
  });

  test('a long list loads its later pages as it scrolls', async ({
    page,
    server,
  }) => {
    const date = inDays(server, 30);
    const { items } = await findTrips(server, {
      type: 'stay_rail',
      adults: 2,
      dateFrom: addDays(date, -3),
      dateTo: addDays(date, 3),
      limit: 100,
    });
    expect(items.length).toBeGreaterThan(20);
    await page.goto(
      `/app/results?${query({ type: 'stay_rail', date, flex: 'near' })}`,
    );
    await cards(page).first().hover();
    await expect(async () => {
      await page.mouse.wheel(0, 3000);
      await expect(
        cards(page).filter({ hasText: items.at(-1)!.title }),
      ).toBeVisible({ timeout: 300 });
    }).toPass({ intervals: [50] });
  });
});

test.describe('in Japanese', () => {
  test.use({ locale: 'ja-JP' });

  test('a full day leads to a nearby date that has room', async ({
    page,
    server,
  }) => {
    const trip = {
      type: 'stay_rail',
      destinationId: await placeId(server, 'kanazawa'),
      departureAreaId: await tokyoId(server),
      adults: 2,
    };
    const date = inDays(server, 40);
    const agent = await server.as('agent@example.com');
    for (const { id } of (
      await findTrips(server, { ...trip, dateFrom: date, dateTo: date })
    ).items)
      await agent.post('/staff/stop-sales', {
        productId: id,
        dateFrom: date,
        dateTo: date,
        stopped: true,
      });
    const { dates } = await server.guest.get(
      `/search-suggestions?${query({ ...trip, dateFrom: date, dateTo: date })}`,
    );
    await page.goto(`/app/results?${query({ ...trip, date })}`);

    await expect(
      page.getByRole('heading', { name: '条件に合うプランがありません' }),
    ).toBeVisible();
    await expect(page.getByText('大人2名分の空きがありません')).toBeVisible();
    await button(page, /^出発日:/).click();
    await expect(
      page
        .getByRole('radio', { name: ja.date(date) })
        .filter({ hasText: '満席' }),
    ).toBeChecked();
    await button(page, '閉じる').click();
    await page.getByRole('button', { name: ja.date(dates[0].date) }).click();
    await expect(cards(page).first()).toContainText(
      ja.yen(dates[0].lowestTotalYen),
    );

    await page.goto(
      `/app/results?${query({ ...trip, date: inDays(server, 350) })}`,
    );
    await expect(page.getByText('この日程はまだ発売前です')).toBeVisible();
    await button(page, /の前後で探す$/).click();
    await expect(cards(page).first()).toBeVisible();
    await page.goto(
      `/app/results?${query({ ...trip, date, destinationId: await placeId(server, 'okinawa') })}`,
    );
    await expect(page.getByText('現在お取り扱いがありません')).toBeVisible();
  });
});

for (const timezoneId of ['Pacific/Honolulu', 'Pacific/Auckland']) {
  test.describe(`on a phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('the day that is picked is the day that is searched, booked and ticketed', async ({
      page,
      server,
    }) => {
      const date = inDays(server, 35);
      const member = await server.addAccount('abroad@example.com');
      await openAs(
        page,
        member,
        `results?${query({ type: 'stay_flight', adults: 1, date: `${date.slice(0, 8)}${date.endsWith('15') ? 16 : 15}` })}`,
      );
      await button(page, /^Departure date/).click();
      const searched = page.waitForRequest((request) =>
        request.url().includes(`dateFrom=${date}&dateTo=${date}`),
      );
      await radio(page, new RegExp(`^${en.date(date)},`)).click();
      await searched;
      await button(page, `Use ${en.date(date)}`).click();
      await expect(cards(page).first()).toContainText(
        new RegExp(`^[^–]*${en.date(date)} \\d`),
      );
      await cards(page).first().click();
      await button(page, 'Book').click();

      await bookingSteps(page).complete();
      await expect(
        page
          .getByText(`Day 1 · ${en.date(date)}`)
          .filter({ visible: true })
          .last(),
      ).toBeVisible();
      const { items } = await member.get('/bookings');
      expect(items).toMatchObject([{ departureDate: date }]);

      const agent = await server.as('agent@example.com');
      const trip = await agent.get(`/bookings/${items[0].id}`);
      await issueBarcodes(agent, trip);
      await button(page, 'View trip').click();
      await button(page, 'Show barcode').click();
      const pass = page.getByTestId('pass-area');
      await expect(pass).toContainText(`Date${en.date(date)}`);
      await expect(pass).toContainText(trip.options.outboundLeg.departureTime);
    });
  });
}

test.describe(() => {
  test.use({ readOnly: true });

  test('offline, search and booking say so and wait; a broken link and a failed Home each have a way on', async ({
    page,
    server,
    context,
  }) => {
    const [{ id }] = (await findTrips(server, { type: 'escorted_tour' })).items;
    await page.goto(`/app/products/${id}`);
    await expect(button(page, 'Book')).toBeEnabled();
    await appIsKeptOffline(page);
    await context.setOffline(true);
    await expect(button(page, 'Book')).toBeDisabled();

    await button(page, 'Back').click();
    await button(page, /^Overseas/).click();
    await expect(page.getByText('Search needs a connection.')).toBeVisible();
    await expect(button(page, 'Search')).toBeDisabled();
    await context.setOffline(false);
    await expect(button(page, 'Search')).toBeEnabled();

    await context.route('**/destination-offers?*', (route) => route.abort());
    await page.goto('/app/products/half-a-link');
    await button(page, 'Go back').click();
    await expect(page.getByText('We couldn’t reach the server')).toBeVisible();
    await context.unrouteAll();
    await button(page, 'Try again').click();
    await expect(page.getByText('Trips from Tokyo')).toBeVisible();
  });
});
