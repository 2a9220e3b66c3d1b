import type { SearchSort } from '@travel-booking/contract';
import type { Day } from './copy/days';
import type { Steps } from './steps';
import { UNREAD, type Priced, type Trip } from './trip-pricing';

// Pricing a departure takes a read of its stock, so no search prices them all. The copy of the catalog tells
// the least that each can cost. They are priced in that order, until the next could not beat the best so far.

/** More than any day, and than any total. */
const [DAYS, YEN] = [2 ** 17, 2 ** 32];

/** When a queue's first departure won't do, this many are asked about in the next read, and in each one after. */
const [SECOND_TRIES, LATER_TRIES] = [3, 12];

/** One number that orders trips as `sort` does. The lowest is the best. */
export function rankOf(sort: SearchSort, totalYen: number, day: Day): number {
  return sort === 'price' ? totalYen * DAYS + day : day * YEN + totalYen;
}

export function dayOfRank(sort: SearchSort, rank: number): Day {
  return sort === 'price' ? rank % DAYS : Math.floor(rank / YEN);
}

/** What decides a trip's place in a list of results. */
export interface Standing {
  totalYen: number;
  day: Day;
  product: { id: string };
}

export function compare(sort: SearchSort, a: Standing, b: Standing): number {
  return (
    rankOf(sort, a.totalYen, a.day) - rankOf(sort, b.totalYen, b.day) ||
    Number(a.product.id > b.product.id) - Number(a.product.id < b.product.id)
  );
}

/** Departures, each known by the best rank that it could have. */
export interface Queue {
  /** The lowest of `ranks`, which most often spares listing the rest. */
  first: number;
  ranks: () => number[];
  price: (rank: number) => Priced;
  trueRank: (trip: Trip) => number;
}

export function* bestOf(queue: Queue): Steps<Trip | undefined> {
  let best: Trip | undefined;
  let bestRank = Infinity;
  const isUnread = (rank: number): boolean => {
    const trip = rank < bestRank ? queue.price(rank) : undefined;
    if (trip && trip !== UNREAD && queue.trueRank(trip) < bestRank) {
      best = trip;
      bestRank = queue.trueRank(trip);
    }
    return trip === UNREAD;
  };
  if (isUnread(queue.first)) yield;
  let unread = [queue.first].filter(isUnread);
  if (bestRank <= queue.first) return best;

  const ranks = new Float64Array(queue.ranks()).sort();
  for (let tries = SECOND_TRIES, next = 1; ; tries = LATER_TRIES) {
    for (; unread.length < tries && ranks[next] < bestRank; next++)
      if (isUnread(ranks[next])) unread.push(ranks[next]);
    if (unread.length === 0) return best;
    yield;
    unread = unread.filter(isUnread);
  }
}
