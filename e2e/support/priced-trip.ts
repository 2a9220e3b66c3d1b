import {
  addDays,
  type SearchResultDto,
  type StaffProductDto,
  todayInJapan,
} from '@travel-booking/contract';
import type { DemoServer } from './demo-server';
import { placeId, tokyoId } from './search-steps';

const BY_GUESTS = [
  { guests: 1, perAdult: 6000, perChild: 6000 },
  { guests: 3, perAdult: -2000, perChild: -1000 },
];

/**
 * The demo's train and ryokan trip from Tokyo to Kyoto, repriced for sums worked by hand: ¥40,000 an adult and
 * ¥24,000 a child, `BY_GUESTS`, ¥3,000 each for any other plan, and ¥5,000 each for a Green Car.
 * Any other train than the included one adds `otherTrainYen`.
 */
export async function kyotoAtRoundPrices(
  server: DemoServer,
  inDays: number,
  otherTrainYen = 0,
) {
  const agent = await server.as('agent@example.com');
  const date = addDays(todayInJapan(server.clock.now()), inDays);
  const { items } = await server.guest.get<{ items: SearchResultDto[] }>(
    `/products?type=stay_rail&meals=half_board&destinationId=${await placeId(server, 'kyoto')}&departureAreaId=${await tokyoId(server)}`,
  );
  const [{ id, nights }] = items;
  const {
    accommodation: inn,
    legs,
    roomPlans,
  } = await server.guest.get(`/products/${id}`);
  const extra = (yen: number) => ({ extraPerAdult: yen, extraPerChild: yen });
  const isGreen = (legId: string) =>
    legs.some((leg: any) => leg.id === legId && /Green/.test(leg.travelClass));
  const {
    id: _id,
    updatedBy,
    updatedAt,
    market,
    departureCount,
    ...product
  } = await agent.get<StaffProductDto>(`/staff/products/${id}`);
  await agent.put(`/staff/products/${id}`, {
    ...product,
    legs: product.legs.map((leg) => ({
      ...leg,
      ...extra(isGreen(leg.legId) ? 5000 : leg.isDefault ? 0 : otherTrainYen),
    })),
    roomPlans: product.roomPlans.map((plan) => ({
      ...plan,
      ...extra(plan.isDefault ? 0 : 3000),
      amountsByGuests: BY_GUESTS.filter(
        ({ guests }) =>
          guests <=
          roomPlans.find((own: any) => own.id === plan.roomPlanId).sleeps,
      ),
    })),
  });
  const range = { dateFrom: date, dateTo: date, overwrite: true };
  await agent.post('/staff/departures/range', {
    ...range,
    productId: id,
    seatsTotal: 40,
    pricePerAdult: 40_000,
    pricePerChild: 24_000,
  });
  const plenty = { ...range, dateTo: addDays(date, nights), total: 60 };
  for (const { roomPlanId } of product.roomPlans)
    await agent.post('/staff/room-allotments/range', {
      ...plenty,
      ownerId: roomPlanId,
    });
  for (const { legId } of product.legs.filter(({ isDefault }) => isDefault))
    await agent.post('/staff/leg-allotments/range', {
      ...plenty,
      ownerId: legId,
    });
  const departureId: string = (
    await server.guest.get(
      `/departures?productId=${id}&dateFrom=${date}&dateTo=${date}`,
    )
  ).items[0].id;
  return {
    date,
    nights,
    inn,
    departureId,
    bookPath: `products/${id}/book?departureId=${departureId}`,
  };
}
