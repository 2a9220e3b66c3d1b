import {
  DAY_MS,
  type BookingDto,
  type ChangeDto,
} from '@travel-booking/contract';
import { submitCheckout } from '../../../test/support/booking-fixtures';
import { startShop, type Shop } from '../../../test/support/shop';
import type { TestPerson } from '../../../test/support/test-app';
import { ProductLeg, ProductRoomPlan } from '../../catalog/entities';
import { UNPAID_SEAT_LIMIT } from '../holding/hold-prospect';

let shop: Shop;
let member: TestPerson;
let booking: BookingDto;
let sale: Awaited<ReturnType<typeof newSale>>;

/** Ten days ahead, so the fee is 20%. One alone in a room pays 9,000 more. */
async function newSale() {
  const { make, app } = shop;
  const trip = await make.trip({
    departure: { date: make.inDays(10), seatsTotal: 20 },
    product: { infantAgeLimit: 3, infantsPerAdult: 1 },
  });
  const suite = await make.extraRoomPlan(trip, { extraPerAdult: 8000 });
  await app.db.em.nativeUpdate(
    ProductRoomPlan,
    { productId: trip.product.id },
    { amountsByGuests: [{ guests: 1, perAdult: 9000, perChild: 0 }] },
  );
  const green = () => make.extraLeg(trip, 'outbound', { extraPerAdult: 5000 });
  return { ...trip, suite, green: await green(), otherGreen: await green() };
}

beforeAll(async () => {
  shop = await startShop();
});
beforeEach(async () => {
  member = await shop.app.signIn();
  sale = await newSale();
  booking = await shop.book.paidBooking(member, {
    departureId: sale.departure.id,
    adults: 2,
    options: { outboundLegId: sale.green.id, roomPlanId: sale.suite.id },
  });
});
afterAll(() => shop.close());

const ask = (request: object) =>
  member.http.post(`/bookings/${booking.id}/changes`).send(request);
const quote = async (request: object): Promise<ChangeDto> =>
  (await ask(request).expect(201)).body;
const confirm = ({ id, dueYen }: ChangeDto) =>
  member.http
    .post(`/bookings/${booking.id}/changes/${id}/confirm`)
    .send({ dueYen });
const change = async (request: object) =>
  submitCheckout(
    (await confirm(await quote(request)).expect(200)).body.checkoutUrl,
    'paid',
  );
const cancelGreen = () => shop.cancelRun(sale.green.id, sale.departure.date);
const newcomer = { nameLatin: 'ABE MIO', birthDate: '1992-02-02' };

describe('a cancelled run', () => {
  it('frees that leg and anyone who goes, and not a cheaper room', async () => {
    await cancelGreen();
    const outboundLegId = sale.outboundLeg!.id;
    expect(await quote({ options: { outboundLegId } })).toMatchObject({
      feeYen: 0,
      dueYen: -10_000,
    });
    expect(
      await quote({
        options: { outboundLegId },
        removeTravellerIds: [booking.travellers[1].id],
      }),
    ).toMatchObject({ feeYen: 0, totalYen: 65_600 });
    expect(
      await quote({
        options: { outboundLegId, roomPlanId: sale.roomPlan!.id },
      }),
    ).toMatchObject({ feeYen: 3200, dueYen: -22_800 });
  });

  it('costs nothing to leave for one who was added at a lower price', async () => {
    await shop.app.db.em.nativeUpdate(
      ProductLeg,
      { legId: sale.green.id },
      { extraPerAdult: 3000 },
    );
    await change({ addTravellers: [newcomer] });
    await cancelGreen();
    expect(
      await quote({ options: { outboundLegId: sale.otherGreen.id } }),
    ).toMatchObject({ dueYen: 0 });
  });

  it('ends a quote that charges for leaving it', async () => {
    const quoted = await quote({
      options: { outboundLegId: sale.outboundLeg!.id },
    });
    await cancelGreen();
    expect((await confirm(quoted)).body.code).toBe('change_lapsed');
  });
});

it('charges for a room that is given up, though a baby joins in the same change', async () => {
  await change({ rooms: [{ adults: 1 }, { adults: 1 }] });
  const lateHome = await shop.make.extraLeg(sale, 'return', {
    extraPerAdult: 4000,
  });
  expect(
    await quote({
      addTravellers: [{ ...newcomer, birthDate: shop.make.inDays(-100) }],
      rooms: [{ adults: 2, infants: 1 }],
      options: { returnLegId: lateHome.id },
    }),
  ).toMatchObject({ feeYen: 3600, dueYen: -6400 });
});

it('lets quotes keep no more seats unpaid in a day than holds can', async () => {
  const addTravellers = [...'ABCDEFGHIJKLMNO'].map((letter, index) => ({
    nameLatin: `ABE ${letter}`,
    birthDate: shop.make.inDays(index < 7 ? -9000 : -3000),
  }));
  for (let kept = 15; kept <= UNPAID_SEAT_LIMIT.max; kept += 15) {
    await quote({ addTravellers });
    await shop.wait(15);
  }
  expect((await ask({ addTravellers }).expect(429)).body.code).toBe(
    'too_many_unpaid',
  );
  await quote({ options: { outboundLegId: sale.otherGreen.id } });
  shop.app.clock.advance(DAY_MS);
  await quote({ addTravellers });
});
