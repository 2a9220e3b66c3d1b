import { addDays, todayInJapan } from './calendar';
import type { Party } from './price';

export interface SeatCounts {
  seatsTotal: number;
  seatsHeld: number;
  seatsSold: number;
  stopped?: boolean;
}

/** A child takes a seat like an adult. */
export function partySize({ adults, children }: Party): number {
  return adults + children;
}

export function seatsLeft({
  seatsTotal,
  seatsHeld,
  seatsSold,
  stopped,
}: SeatCounts): number {
  return stopped ? 0 : seatsTotal - seatsHeld - seatsSold;
}

export function hasRoomFor(seats: SeatCounts, party: Party): boolean {
  return seatsLeft(seats) >= partySize(party);
}

export function roomsNeeded(party: Party, sleeps: number): number {
  return Math.ceil(partySize(party) / sleeps);
}

/** Sales close at the end of the day before departure, in Japan. */
export function firstDateOnSale(now: Date): string {
  return addDays(todayInJapan(now), 1);
}

export function isOnSale(departureDate: string, now: Date): boolean {
  return departureDate >= firstDateOnSale(now);
}
