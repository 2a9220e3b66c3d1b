import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { boardingPassText } from '../../test/support/barcode-files';
import { startTestApp } from '../../test/support/test-app';
import { TicketsService } from './tickets.service';

const DUMP = readFileSync(
  join(__dirname, '../../test/fixtures/database-v1/dump.sql'),
  'utf8',
);
const BOOKING_ID = '0b455430-2f3e-4c16-b7d7-bcacf46785fa';
const leg = {
  from: 'HND',
  to: 'ITM',
  flight: 'NH 17',
  dayOfYear: 36,
  seat: '7E',
};

it.each([
  [{}, []],
  [{ flight: 'NH 23', dayOfYear: 37, seat: '23A' }, ['flight', 'date', 'seat']],
])(
  'judges a pass of the first release (%j) whose itinerary was edited after it was issued',
  async (change, barcodeWithheld) => {
    const pass = boardingPassText('SATO/HANA', { ...leg, ...change });
    const app = await startTestApp({
      dump: `${DUMP}
      update public.barcode set payload = '${pass}';
      update public.itinerary set updated_at = '2027-01-07';
      update public.itinerary_item set kind = 'flight', carrier_code = 'NH', service_number = 'NH 17', airport_iata = 'HND', arrival_iata = 'ITM'
        where id in (select itinerary_item_id from public.ticket);`,
    });
    try {
      expect(
        (await app.get(TicketsService).list(BOOKING_ID)).items,
      ).toMatchObject([{ barcodeWithheld }]);
    } finally {
      await app.close();
    }
  },
);
