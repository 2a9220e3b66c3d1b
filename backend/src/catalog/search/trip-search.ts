import type { SearchSort, TripFilterDto } from '@travel-booking/contract';
import type { DateWindow } from '../sale-window';
import type { Product } from './copy/catalog-copy';
import { dayOf, type Day } from './copy/days';
import { bestOf, compare, dayOfRank, rankOf, type Standing } from './ranking';
import { forEach, sideBySide, type Steps } from './steps';
import { matchingProducts } from './trip-filter';
import type { Shelf } from './trip-finder';
import { TripPricing, UNREAD, type Trip } from './trip-pricing';

/** A matching product, with its departures inside the dates. */
interface Candidate {
  product: Product;
  /** Positions among its fares; `end` is past the last. */
  start: number;
  end: number;
  leastForStay: number;
  leastForChoices: number;
}

/** With the best rank that any of its departures could have. */
interface Ranked {
  candidate: Candidate;
  rank: number;
}

/** More than any count of products, so that a day's rank can hold a total and which product it is of. */
const PRODUCTS = 2 ** 20;

const PRODUCTS_BETWEEN_PAUSES = 150;

/** The best trips so far, in order. */
class Leaders {
  readonly trips: Trip[] = [];

  constructor(
    private readonly sort: SearchSort,
    private readonly count: number,
    private readonly after?: Standing,
  ) {}

  couldTake(rank: number): boolean {
    const last = this.trips[this.count - 1];
    return !last || rank <= rankOf(this.sort, last.totalYen, last.day);
  }

  offer(trip: Trip): void {
    const { sort, after, trips } = this;
    if (after && compare(sort, trip, after) <= 0) return;
    const ahead = trips.findLastIndex(
      (other) => compare(sort, other, trip) < 0,
    );
    trips.splice(ahead + 1, 0, trip);
    if (trips.length > this.count) trips.pop();
  }
}

/** The questions that can be asked about one filter and its dates. */
export class TripSearch {
  private readonly products: Product[];
  private readonly pricing: TripPricing;
  private readonly budget: number;
  private readonly firstDay: Day;
  private readonly lastDay: Day;

  constructor(
    { catalog, stock }: Shelf,
    filter: TripFilterDto,
    { from, to }: DateWindow,
    isWanted: (product: Product) => boolean = () => true,
  ) {
    this.pricing = new TripPricing(stock, filter);
    this.products = matchingProducts(catalog, filter).filter(isWanted);
    this.budget = filter.maxTotalYen ?? Infinity;
    this.firstDay = dayOf(from);
    this.lastDay = dayOf(to);
  }

  /** The first `count` products after `after`, each at its best trip, and how many have a trip at all. */
  *page(
    sort: SearchSort,
    count: number,
    after?: Standing,
  ): Steps<{ trips: Trip[]; total: number }> {
    const leaders = new Leaders(sort, count, after);
    const found = yield* forEach(
      yield* this.ranked(this.products, sort),
      (ranked) =>
        leaders.couldTake(ranked.rank)
          ? this.compete(ranked, sort, leaders)
          : this.anyTrip(ranked.candidate),
    );
    return { trips: leaders.trips, total: found.filter(Boolean).length };
  }

  /** The best trip of each type, in no order. */
  *bestOfEachType(sort: SearchSort): Steps<Trip[]> {
    const types = new Set(this.products.map(({ type }) => type));
    const trips = yield* forEach([...types], (type) =>
      this.first(
        this.products.filter((product) => product.type === type),
        sort,
      ),
    );
    return trips.flat();
  }

  *hasTrip(): Steps<boolean> {
    return (yield* this.first(this.products, 'price')).length > 0;
  }

  /** The lowest total of each wanted day on which something leaves within the budget; null where nothing can be held. */
  *lowestPerDay(
    isWanted: (day: Day) => boolean = () => true,
  ): Steps<Map<Day, number | null>> {
    const { pricing, budget, firstDay } = this;
    const products: Product[] = [];
    const ranksByDay: number[][] = [];
    yield* this.eachCandidate(this.products, (candidate) => {
      const { product, start, end, leastForStay, leastForChoices } = candidate;
      const index = products.push(product) - 1;
      for (let position = start; position < end; position++) {
        const day = product.fares.day(position);
        const fare = pricing.fareYen(product, position);
        if (fare + leastForStay > budget || !isWanted(day)) continue;
        const ranks = (ranksByDay[day - firstDay] ??= []);
        if (pricing.couldSeat(product, position))
          ranks.push(Math.max(0, fare + leastForChoices) * PRODUCTS + index);
      }
    });
    const days = Object.keys(ranksByDay).map((key) => firstDay + Number(key));
    const trips = yield* forEach(days, (day) => {
      const ranks = ranksByDay[day - firstDay];
      return bestOf({
        first: ranks.reduce((a, b) => Math.min(a, b), Infinity),
        ranks: () => ranks,
        price: (rank) => {
          const product = products[rank % PRODUCTS];
          return pricing.price(product, product.fares.positionOf(day));
        },
        trueRank: ({ totalYen }) => totalYen * PRODUCTS,
      });
    });
    return new Map(
      days
        .map((day, index) => [day, trips[index]?.totalYen ?? null] as const)
        .filter(([, totalYen]) => (totalYen ?? 0) <= budget),
    );
  }

  /** The one best trip of all these products, or none. */
  private *first(products: Product[], sort: SearchSort): Steps<Trip[]> {
    const leaders = new Leaders(sort, 1);
    const queue = yield* this.ranked(products, sort);
    yield* sideBySide(this.contenders(queue, sort, leaders), 2);
    return leaders.trips;
  }

  private *contenders(
    queue: Ranked[],
    sort: SearchSort,
    leaders: Leaders,
  ): Iterable<Steps<unknown>> {
    for (const ranked of queue) {
      if (!leaders.couldTake(ranked.rank)) return;
      yield this.compete(ranked, sort, leaders);
    }
  }

  /** Offers the product's best trip to `leaders`. */
  private *compete(
    { candidate, rank }: Ranked,
    sort: SearchSort,
    leaders: Leaders,
  ): Steps<Trip | undefined> {
    const trip = yield* this.bestTrip(candidate, sort, rank, (found) =>
      rankOf(sort, found.totalYen, found.day),
    );
    if (trip) leaders.offer(trip);
    return trip;
  }

  /** Every product tries its first dates first, so that those which share a train or an inn share its counts. */
  private anyTrip(candidate: Candidate): Steps<Trip | undefined> {
    let first = Infinity;
    for (let position = candidate.start; first === Infinity; position++)
      first = this.bestRank(candidate, position, 'departure');
    return this.bestTrip(candidate, 'departure', first, () => -Infinity);
  }

  private bestTrip(
    candidate: Candidate,
    sort: SearchSort,
    first: number,
    trueRank: (trip: Trip) => number,
  ): Steps<Trip | undefined> {
    const { product, start, end } = candidate;
    return bestOf({
      first,
      ranks: () => {
        const ranks: number[] = [];
        for (let position = start; position < end; position++)
          ranks.push(this.bestRank(candidate, position, sort));
        return ranks;
      },
      price: (rank) => {
        const position = product.fares.positionOf(dayOfRank(sort, rank));
        const trip = this.pricing.price(product, position);
        const isTooDear =
          trip !== UNREAD && trip && trip.totalYen > this.budget;
        return isTooDear ? undefined : trip;
      },
      trueRank,
    });
  }

  /** The products that might have a trip, the most promising first. */
  private *ranked(products: Product[], sort: SearchSort): Steps<Ranked[]> {
    const queue: Ranked[] = [];
    yield* this.eachCandidate(products, (candidate) => {
      let rank = Infinity;
      for (let position = candidate.start; position < candidate.end; position++)
        rank = Math.min(rank, this.bestRank(candidate, position, sort));
      if (rank < Infinity) queue.push({ candidate, rank });
    });
    return queue.sort((a, b) => a.rank - b.rank);
  }

  private *eachCandidate(
    products: Product[],
    visit: (candidate: Candidate) => void,
  ): Steps<void> {
    let seen = 0;
    for (const product of products) {
      if (++seen % PRODUCTS_BETWEEN_PAUSES === 0) yield;
      const start = product.fares.positionOf(this.firstDay);
      const end = product.fares.positionOf(this.lastDay + 1);
      if (start >= end) continue;
      const leastForStay = this.pricing.leastForStay(product);
      const leastForChoices =
        leastForStay + this.pricing.leastForRides(product);
      if (leastForChoices < Infinity)
        visit({ product, start, end, leastForStay, leastForChoices });
    }
  }

  /** The best that a departure could rank; Infinity when it is too small or too dear. */
  private bestRank(
    { product, leastForChoices }: Candidate,
    position: number,
    sort: SearchSort,
  ): number {
    const least = this.pricing.fareYen(product, position) + leastForChoices;
    return least <= this.budget && this.pricing.couldSeat(product, position)
      ? rankOf(sort, Math.max(0, least), product.fares.day(position))
      : Infinity;
  }
}
