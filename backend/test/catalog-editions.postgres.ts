import type { SearchResultDto } from '@travel-booking/contract';
import { Client } from 'pg';
import { catalogFixtures } from './support/catalog-fixtures';
import { startTestApp } from './support/test-app';

const SET_PRICE = 'update departure set price_per_adult = $2 where id = $1';

it('finds an edit that was written before another and committed after it', async () => {
  const app = await startTestApp();
  const slow = new Client(app.settings.databaseUrl);
  const totals = async () =>
    (await app.guest.get('/products').expect(200)).body.items.map(
      ({ totalYen }: SearchResultDto) => totalYen,
    );
  try {
    const make = catalogFixtures(app);
    const first = await make.trip({ departure: { pricePerAdult: 900 } });
    const second = await make.trip();
    await slow.connect();
    await slow.query('begin');
    await slow.query(SET_PRICE, [first.departure.id, 100]);
    await app.db.query(SET_PRICE, [second.departure.id, 200]);
    expect(await totals()).toEqual([200, 900]);
    await slow.query('commit');
    expect(await totals()).toEqual([100, 200]);
  } finally {
    await slow.end();
    await app.close();
  }
});
