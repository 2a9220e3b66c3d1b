import {
  addDays,
  DAY_MS,
  FORMATS,
  type Locale,
} from '@travel-booking/contract';
import type { Page } from '@playwright/test';
import { bookingSteps, HANA, KEN } from './support/booking-steps';
import { kyotoAtRoundPrices } from './support/priced-trip';
import { expect, expectAccessible, test } from './support/fixtures';
import { openAs } from './support/sign-in';

const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();

test.describe('in Japanese', () => {
  test.use({ locale: 'ja' });

  test('three adults, a child and a baby from Yokohama book two rooms and a train, at one total throughout', async ({
    page,
    server,
  }) => {
    const member = await server.addAccount('family@example.com');
    const user = await member.patch('/me', { locale: 'ja' });
    const { bookPath, inn, date } = await kyotoAtRoundPrices(server, 40);
    const steps = bookingSteps(page, 'ja');
    const { words, button } = steps;
    const year = Number(date.slice(0, 4));
    await openAs(
      page,
      { ...member, user },
      `${bookPath}&adults=3&children=1&infants=1&rooms=2`,
    );
    await steps.fillNames([
      HANA,
      KEN,
      { family: 'Ito', given: 'Yoshiko', born: '19580302' },
      { family: 'Sato', given: 'Mio', born: `${year - 7}0505` },
      { family: 'Sato', given: 'Ren', born: `${year - 2}0101` },
    ]);
    await button(steps.common.continue).click();
    await steps.enterContact();
    // Two to a room: 3 × 40,000 + 24,000.
    await steps.expectTotal('¥144,000');

    await steps.chooseLeg('outbound', 1, '新横浜');
    await expect(shown(page, /新横浜 → .+ 京都/)).toBeVisible();
    await page.getByRole('button', { name: words.rooms.who }).click();
    await steps.putInRoom('ITO YOSHIKO', 1);
    await steps.putInRoom('SATO REN', 2);
    await expect(steps.sheet.getByRole('alert')).toContainText(
      words.problems.infant_without_adult,
    );
    await steps.putInRoom('SATO REN', 1);
    await steps.putInRoom('ITO YOSHIKO', 2);
    await steps.putInRoom('SATO KEN', 1);
    await steps.putInRoom('SATO MIO', 1);
    await expectAccessible(page);
    await button(words.rooms.use).click();

    // Three to a room: 2 × (40,000 − 2,000) + (24,000 − 1,000) = 99,000. Alone: 40,000 + 6,000.
    const TOTAL = '¥145,000';
    const expectRooms = async () => {
      await expect(
        shown(
          page,
          /1室目：SATO HANA、SATO KEN、SATO MIO（子ども）、SATO REN（.+）/,
        ),
      ).toBeVisible();
      await expect(shown(page, '2室目：ITO YOSHIKO')).toBeVisible();
      await expect(shown(page, inn.nameJa)).toBeVisible();
      await expect(shown(page, inn.paidOnSpotJa)).toBeVisible();
    };
    await steps.expectTotal(TOTAL);
    await steps.field(words.options.requestToInn).fill('そばアレルギー');
    await steps.review();
    await expectRooms();
    for (const line of [
      '大人 ¥38,000 × 2名',
      '子ども ¥23,000 × 1名',
      '大人 ¥46,000 × 1名',
      /チケットは.+までに/,
    ])
      await expect(shown(page, line)).toBeVisible();
    await button(words.payment.pay).click();
    await expect(shown(page, TOTAL)).toBeVisible();
    await page.locator('button[value=paid]').click();
    await steps.bookingNumber();
    await expect(shown(page, TOTAL)).toBeVisible();
    await expectRooms();

    await button(words.done.viewTrip).click();
    await expect(shown(page, /新横浜/)).toBeVisible();
    await page.getByRole('tab').nth(2).click();
    await expectRooms();
    await page.getByRole('tab').last().click();
    await expect(shown(page, TOTAL)).toBeVisible();
    await expect(shown(page, 'そばアレルギー')).toBeVisible();

    const [{ id }] = (await member.get('/bookings')).items;
    const [mail] = await server.mailTo('family@example.com');
    for (const text of [
      mail.text,
      (await member.get(`/bookings/${id}/receipt`)).content,
    ])
      for (const fact of [TOTAL, inn.nameJa, 'ITO YOSHIKO'])
        expect(text).toContain(fact);
  });
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 640 } });

  test('a business traveller returns two days later, and edits his requests until the day before', async ({
    page,
    server,
  }) => {
    const locale: Locale = 'en';
    const member = await server.addAccount('business@example.com');
    const user = await member.patch('/me', { locale });
    const { bookPath, date, nights } = await kyotoAtRoundPrices(server, 3);
    const steps = bookingSteps(page, locale);
    const { words, button } = steps;
    await openAs(page, { ...member, user }, `${bookPath}&adults=1`);
    await steps.enterNames([KEN]);
    await steps.enterContact();
    const later = addDays(date, nights + 2);
    await steps.chooseLeg('return', 2, FORMATS[locale].date(later));
    await expect(
      page.getByRole('button', {
        name: `${words.options.return} · ${FORMATS[locale].date(later)}`,
      }),
    ).toBeVisible();
    await page.getByRole('radio', { name: words.seats.aisle }).click();
    await page
      .getByRole('button', { name: words.requests.arrivalTime })
      .click();
    await page.getByRole('radio', { name: '21:30' }).click();
    await steps.review();
    await steps.pay();
    await button(words.done.viewTrip).click();
    await page.getByRole('tab').last().click();
    await expect(shown(page, /21:30/)).toBeVisible();

    await button(words.requests.edit).click();
    await steps.field(words.options.requestToInn).fill('A quiet room');
    await button(steps.common.save).click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(shown(page, 'A quiet room')).toBeVisible();
    expect((await member.get('/bookings')).items).toMatchObject([
      {
        totalYen: 46_000,
        options: {
          returnLeg: { date: later },
          seatPreference: 'aisle',
          arrivalTime: '21:30',
          request: 'A quiet room',
        },
      },
    ]);

    server.clock.advance(3 * DAY_MS);
    await page.clock.install({ time: server.clock.now() });
    await page.reload();
    await expect(shown(page, 'A quiet room')).toBeVisible();
    await expect(button(words.requests.edit)).toBeHidden();
  });
});
