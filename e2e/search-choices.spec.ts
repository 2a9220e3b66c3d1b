import type { Page } from '@playwright/test';
import {
  addDays,
  FORMATS,
  todayInJapan,
  type BookingDto,
} from '@travel-booking/contract';
import { bookingSteps } from './support/booking-steps';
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

const { en, ja } = FORMATS;
const total = (page: Page) => page.getByTestId('party-total');
const sheet = (page: Page) => page.getByRole('dialog');
const yen = (text: string) => Number(text.replace(/\D/g, ''));

test('a business traveller finds an inn by name, an afternoon train and breakfast, and pays what the card said', async ({
  page,
  server,
}) => {
  const date = addDays(todayInJapan(server.clock.now()), 33);
  const member = await server.addAccount('business@example.com');
  await openAs(page, member, 'search');
  await button(page, /^Destination/).click();
  await page
    .getByRole('textbox', { name: 'City, region or inn' })
    .fill('hachijo');
  await button(page, 'Hotel Hachijo Kyoto, Kyoto').click();
  await button(page, 'Adults: one fewer').click();
  await button(page, /^Departure date/).click();
  await page.getByLabel('Or go straight to a date').fill(date);
  await button(page, `Use ${en.date(date)}`).click();
  await button(page, 'Search').click();

  await button(page, 'Filters').click();
  const tick = (group: string, name: string) =>
    page
      .getByRole('group', { name: group })
      .getByRole('checkbox', { name, exact: true })
      .click();
  await tick('Outbound, leaving at', '12:00–17:00');
  await tick('Return, leaving at', 'From 17:00');
  await tick('Meals', 'Breakfast');
  await button(page, 'Show 1 trip').click();
  const [found] = (
    await findTrips(server, {
      ...{
        type: 'stay_rail',
        inn: 'hachijo',
        departureAreaId: await tokyoId(server),
        adults: 1,
      },
      ...{
        dateFrom: date,
        dateTo: date,
        meals: 'breakfast',
        timeOfDay: 'afternoon',
        returnTimeOfDay: 'evening',
      },
    })
  ).items;
  for (const fact of [
    found.accommodation!.access,
    found.outboundLeg!.departureTime,
    found.returnLeg!.departureTime,
    'Standard twin with breakfast',
    en.yen(found.totalYen),
  ])
    await expect(cards(page)).toContainText(fact);

  await cards(page).click();
  await expect(button(page, /^Outbound/)).toContainText(
    found.outboundLeg!.departureTime,
  );
  await expect(total(page)).toHaveText(en.yen(found.totalYen));
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'Share').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());
  expect(await (await fetch(link)).text()).toContain('og:image');

  await button(page, 'Book').click();
  await bookingSteps(page).complete();
  const { items } = await member.get<{ items: BookingDto[] }>('/bookings');
  expect(items).toMatchObject([
    {
      totalYen: found.totalYen,
      options: {
        outboundLeg: { id: found.options.outboundLegId },
        returnLeg: { id: found.options.returnLegId },
        roomPlan: { meals: 'breakfast' },
      },
    },
  ]);
});

test.describe('on a small phone, in Japanese', () => {
  test.use({ locale: 'ja-JP', viewport: { width: 320, height: 640 } });

  test('a family from Yokohama takes two rooms, its own station and a later return, and finds its hold again', async ({
    page,
    server,
  }) => {
    const date = addDays(todayInJapan(server.clock.now()), 40);
    const member = await server.addAccount('family@example.com');
    await member.patch('/me', { locale: 'ja' });
    const search = {
      type: 'stay_rail',
      destinationId: await placeId(server, 'kyoto'),
      departureAreaId: await tokyoId(server),
    };
    await openAs(page, member, `results?${query({ ...search, date })}`);
    await button(page, /^人数/).click();
    for (const who of ['大人', '子ども', '幼児'])
      await page
        .getByRole('group', { name: who })
        .getByRole('button')
        .last()
        .click();
    await radio(page, '2室').click();
    await sheet(page).getByRole('button').last().click();
    const [best] = (
      await findTrips(server, {
        ...search,
        dateFrom: date,
        dateTo: date,
        adults: 3,
        children: 1,
        infants: 1,
        rooms: 2,
      })
    ).items;
    await expect(cards(page).first()).toContainText(ja.yen(best.totalYen));
    await cards(page).first().click();

    await button(page, /^行き/).click();
    await radio(page, '新横浜').click();
    await page.getByRole('tab', { name: '9〜12時' }).click();
    await expectAccessible(page);
    const train = sheet(page).getByRole('radio', { name: /のぞみ21号/ });
    await expect(train).toContainText('09:48 → 11:45');
    const difference = yen(/[+±]¥[\d,]+/.exec(await train.innerText())![0]);
    await train.click();
    await expect(total(page)).toHaveText(ja.yen(best.totalYen + difference));

    await test.step('the timetable opens again at that train', async () => {
      await button(page, /^行き/).click();
      await expect(train).toBeInViewport({ ratio: 1 });
      await expect(radio(page, '新横浜')).toBeInViewport();
      await train.click();
    });

    const later = addDays(date, best.nights + 1);
    await button(page, /^帰り/).click();
    await radio(page, ja.date(later)).click();
    await radio(page, '新横浜').click();
    await button(page, /で決定$/).click();
    await page.reload();
    await expect(button(page, /^行き/)).toContainText('09:48 新横浜');
    await expect(button(page, /^帰り/)).toContainText(ja.date(later));
    await expect(
      page.getByText('延長する1泊分の宿泊は含まれません。'),
    ).toBeVisible();
    await expectAccessible(page);

    const product = page.url();
    await button(page, '予約する').click();
    await bookingSteps(page, 'ja').expectStep('names');
    const { items } = await member.get<{ items: BookingDto[] }>('/holds');
    expect(items).toMatchObject([
      {
        totalYen: best.totalYen + difference,
        infants: 1,
        rooms: [{ adults: 2 }, { adults: 1, children: 1 }],
        options: {
          outboundLeg: { fromName: 'Shin-Yokohama' },
          returnLeg: { toName: 'Shin-Yokohama', day: best.nights + 2 },
        },
      },
    ]);

    const agent = await server.as('agent@example.com');
    await agent.post('/staff/stop-sales', {
      productId: best.id,
      dateFrom: date,
      dateTo: date,
      stopped: true,
    });
    await page.goto(product);
    await expect(total(page)).toHaveText('–');
    await expect(button(page, /^行き/)).toBeVisible();
    await expect(button(page, 'この予約を続ける')).toBeVisible();
    await expect(page.getByText(/空きがありません/)).toBeHidden();
    await button(page, 'この予約を続ける').click();
    await bookingSteps(page, 'ja').expectStep('names');
  });
});
