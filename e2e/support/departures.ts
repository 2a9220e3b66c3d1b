import {
  addDays,
  type ProductType,
  type SearchResultDto,
  todayInJapan,
} from '@travel-booking/contract';
import type { DemoServer } from './demo-server';

interface Wanted {
  type?: ProductType;
  /** The earliest departure, in days from today. */
  inDays?: number;
  adults?: number;
  children?: number;
}

/** The demo's departures of a type with room for the party, soonest first. */
export async function findTrips(
  server: DemoServer,
  { type = 'stay_rail', inDays = 30, adults = 1, children = 0 }: Wanted = {},
) {
  const dateFrom = addDays(todayInJapan(server.clock.now()), inDays);
  const party = `adults=${adults}&children=${children}`;
  const { items } = await server.guest.get<{ items: SearchResultDto[] }>(
    `/products?type=${type}&dateFrom=${dateFrom}&sort=departure&${party}`,
  );
  return items.map((trip) => ({
    ...trip,
    /** The address behind the Book button. */
    bookPath: `products/${trip.id}/book?departureId=${trip.departure.id}&${party}`,
  }));
}

export const findTrip = async (server: DemoServer, wanted?: Wanted) =>
  (await findTrips(server, wanted))[0];

export const seatsOf = async (server: DemoServer, departureId: string) =>
  (await server.guest.get(`/departures/${departureId}`)).departure;
