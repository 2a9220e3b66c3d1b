import type { Page } from '@playwright/test';
import { addDays, FORMATS, todayInJapan } from '@travel-booking/contract';
import { encode } from 'iconv-lite';
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { copyRows } from '../bench/data/copy-rows';
import { consoleSteps, DESK } from './support/console-steps';
import type { DemoServer } from './support/demo-server';
import { findTrip } from './support/departures';
import { expect, expectAccessible, test } from './support/fixtures';
import { cards, query } from './support/search-steps';
import { openAs } from './support/sign-in';

const PRODUCTS = 200;
const DAYS = 183;
const LONG = { timeout: 90_000 };

test.use({ viewport: DESK });

async function download(page: Page, label: string) {
  const saved = page.waitForEvent('download', LONG);
  await consoleSteps(page).button(label).click();
  return readFileSync(await (await saved).path());
}

async function choose(page: Page, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await consoleSteps(page)
    .button(/^Choose a file/)
    .click();
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer });
}

/** Copies of one stay, each with six months of departures from tomorrow. */
async function addSeason(server: DemoServer) {
  const product = await findTrip(server, { type: 'stay' });
  const { departure } = product;
  const db = server.get('database/database', 'Database');
  const copies = `generate_series(1, ${PRODUCTS}) n`;
  const id = `md5('season' || n)::uuid`;
  await copyRows(
    db,
    'product',
    `product source, ${copies} where id = '${product.id}'`,
    { id, code: `'SEASON-' || n` },
  );
  await copyRows(
    db,
    'product_room_plan',
    `product_room_plan source, ${copies} where product_id = '${product.id}'`,
    {
      id: 'gen_random_uuid()',
      product_id: id,
    },
  );
  await copyRows(
    db,
    'departure',
    `departure source, ${copies}, generate_series(1, ${DAYS}) day where id = '${departure.id}'`,
    {
      id: 'gen_random_uuid()',
      product_id: id,
      date: `'${todayInJapan(server.clock.now())}'::date + day`,
      seats_held: '0',
      seats_sold: '0',
    },
  );
  return { destinationId: product.destinationId, date: departure.date };
}

test('six months of prices for 200 products go out, are edited, come back and show in search', async ({
  page,
  server,
}) => {
  test.slow();
  const { destinationId, date } = await addSeason(server);
  const { button, text, loseReplyTo } = consoleSteps(page);
  await openAs(page, await server.as('agent@example.com'), 'staff');
  await button(/^Spreadsheets/).click();

  const exported = String(await download(page, 'Download CSV'));
  const [header, ...all] = Papa.parse<string[]>(exported).data;
  const rows = all.filter(([code]) => code.startsWith('SEASON-'));
  expect(rows).toHaveLength(PRODUCTS * DAYS);
  for (const row of rows) {
    row[2] = row[2].replace(/-0?/g, '/');
    row[3] = row[0] === 'SEASON-7' ? '1,234円' : '￥98,700';
  }
  const saved = (lines: string[][]) =>
    encode(Papa.unparse([['春の料金①'], header, ...lines]), 'cp932');

  await choose(page, 'draft.csv', saved([rows[0].with(2, '2/6'), rows[1]]));
  await expect(text('Row 3 · Date')).toBeVisible();
  await expect(text(/This date has no year/)).toBeVisible();
  await expect(button(/^Apply/)).toBeHidden();

  await choose(page, 'spring.csv', saved(rows));
  // Looked for on every frame, since it may show for under a second.
  await page.waitForFunction(
    () => /Checking rows… [0-9,]+ of 36,600/.test(document.body.textContent!),
    null,
    LONG,
  );
  await expect(text('36,600 changed')).toBeVisible(LONG);
  await expect(text(/^Adult price: [\d,]+ → 98,700$/).first()).toBeVisible();
  await expectAccessible(page);
  await button('Apply 36,600 rows').dblclick();
  await expect(text('36,600 rows were stored.')).toBeVisible(LONG);

  await choose(page, 'one.csv', saved([rows[0].with(4, '777')]));
  await loseReplyTo('Apply 1 row');
  await expect(text(/It is safe to apply again/)).toBeVisible();
  await button('Apply 1 row').click();
  await expect(
    text('Everything in this file is already stored.'),
  ).toBeVisible();

  const search = {
    market: 'domestic',
    type: 'stay',
    destinationId,
    dateFrom: date,
    dateTo: date,
    adults: 2,
  };
  const [cheapest] = (
    await server.guest.get(`/products?${query({ ...search, sort: 'price' })}`)
  ).items;
  expect(cheapest.departure.pricePerAdult).toBe(1234);
  await page.goto(
    `/app/results?${query({ type: 'stay', destinationId, date, sort: 'price' })}`,
  );
  await expect(cards(page).first()).toContainText(
    FORMATS.en.yen(cheapest.totalYen),
  );
});

test("an agent reads and saves an inn's rooms, a train's passengers and the month's sales", async ({
  page,
  server,
}) => {
  const agent = await server.as('agent@example.com');
  const { departure, options } = await findTrip(server, { inDays: 10 });
  const booking = await agent.post('/staff/bookings', {
    email: 'abe@example.com',
    channel: 'store',
    departureId: departure.id,
    adults: 1,
    children: 0,
    options: {
      ...options,
      roomCount: undefined,
      request: '=No crab',
      arrivalTime: '17:30',
    },
    travellers: [{ nameLatin: 'ABE TARO', birthDate: '1980-01-02' }],
  });
  const { radio, pick, fill } = consoleSteps(page);
  const row = (words: string) =>
    page.getByRole('row').filter({ hasText: words });
  await openAs(page, agent, 'staff/lists');

  const inn = booking.product.accommodationName;
  await pick(/^Hotel or inn/, inn, inn);
  await fill({ To: addDays(departure.date, 3) });
  await expect(row('ABE TARO').first()).toContainText(/17:30.*=No crab/);
  expect(String(await download(page, 'Download CSV'))).toContain(`"'=No crab"`);
  await expectAccessible(page);

  await radio('Passengers').click();
  const { code, serviceNumber } = await agent.get(
    `/staff/legs/${booking.options.outboundLeg.id}`,
  );
  await pick(
    /^Train or flight/,
    `${serviceNumber} · ${booking.options.outboundLeg.travelClass}`,
    code,
  );
  await expect(row('ABE TARO')).toContainText(booking.number);

  await radio('Sales by month').click();
  const month = todayInJapan(server.clock.now()).slice(0, 7);
  const { totals } = await agent.get(`/staff/reports/sales?month=${month}`);
  await expect(row('Total')).toContainText(FORMATS.en.yen(totals[5]));
  expect(
    (await download(page, 'Download Excel')).toString('latin1', 0, 2),
  ).toBe('PK');
});
