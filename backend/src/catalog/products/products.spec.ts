import { PRODUCT_TYPES, type DepartureOfferDto, type ProductDto } from '@travel-booking/contract';
import { catalogFixtures, type CatalogFixtures } from '../../../test/support/catalog-fixtures';
import { startTestApp, type TestApp } from '../../../test/support/test-app';

let app: TestApp;
let make: CatalogFixtures;

beforeAll(async () => {
  app = await startTestApp({ now: '2027-01-10T03:00:00Z' });
  make = catalogFixtures(app);
});
afterAll(() => app.close());

it.each(PRODUCT_TYPES)('serves %s', async (type) => {
  const trip = await make.trip({ product: { type } });
  const { body } = await app.guest.get(`/products/${trip.product.id}`).expect(200);
  const offer = await app.guest.get(`/departures/${trip.departure.id}`).expect(200);
  const o = await app.guest.get(`/destination-offers`).expect(200);
  await app.guest.get(`/departures?productId=${trip.product.id}`).expect(200);
  const d = await app.guest.get(`/destinations?q=kyouto`).expect(200);
  if (type == 'stay_rail') console.log(JSON.stringify([body, offer.body, o.body, d.body]));
});
