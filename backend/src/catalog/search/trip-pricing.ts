import {
  partySize,
  partyTotal,
  type RoomParty,
  type TripFilterDto,
} from '@travel-booking/contract';
import { invalidInput } from '../../common/api-error';
import type { Product } from './copy/catalog-copy';
import type { Day } from './copy/days';
import type { LiveStock, Seats } from './live-stock';
import { connects, Rides, type Ride } from './rides';
import { Stays, type Stay } from './stays';

/** A departure's cheapest choices that can be held. A choice is missing where the product has none. */
export interface Trip {
  product: Product;
  /** Among the product's fares. */
  position: number;
  day: Day;
  seats: Seats;
  out: Ride | undefined;
  back: Ride | undefined;
  stay: Stay | undefined;
  totalYen: number;
}

/** The answer hangs on counts that have now been asked for. Price it again once they are read. */
export const UNREAD = Symbol('unread');

/** Undefined when nothing can be held. */
export type Priced = Trip | undefined | typeof UNREAD;

type Pair = [out: Ride | undefined, back: Ride | undefined];

function pairYen([out, back]: Pair): number {
  return (out?.yen ?? 0) + (back?.yen ?? 0);
}

function isRead(choice: Ride | Stay | undefined): boolean {
  return !choice || choice.left !== undefined;
}

/**
 * The rule `cheapestOptions` for one search, without the whole offer that the rule needs.
 * A property test holds the two together.
 */
export class TripPricing {
  readonly party: RoomParty;
  private readonly stays: Stays;
  private readonly outs: Rides;
  private readonly backs: Rides;

  constructor(
    private readonly stock: LiveStock,
    filter: TripFilterDto,
  ) {
    const { adults = 1, children = 0, infants = 0, rooms } = filter;
    if ((rooms ?? 1) > adults + children)
      throw invalidInput({ rooms: `too_large:${adults + children}` });
    const party = { adults, children, infants };
    this.party = party;
    this.stays = new Stays(stock, party, rooms, filter.meals);
    this.outs = new Rides(stock, party, filter.timeOfDay);
    this.backs = new Rides(
      stock,
      party,
      filter.returnTimeOfDay,
      filter.returnDaysLater,
    );
  }

  /** The least that a plan can add on any date; Infinity when none suits. */
  leastForStay({ plans }: Product): number {
    return this.stays.leastYen(plans);
  }

  /** The same for the two legs. */
  leastForRides(product: Product): number {
    return (
      this.outs.leastYen(product.outbound) + this.backs.leastYen(product.return)
    );
  }

  /** The departure's own price for the party. */
  fareYen({ fares }: Product, position: number): number {
    return partyTotal(fares.prices(position), this.party);
  }

  couldSeat({ fares }: Product, position: number): boolean {
    return fares.capacity(position) >= partySize(this.party);
  }

  /**
   * It takes whatever is unread to be free, and asks about what it then chose.
   * On a second look a choice has turned out full, so it asks about the alternatives too, to save reads.
   */
  price(product: Product, position: number): Priced {
    const { id, plans, nights, fares } = product;
    const day = fares.day(position);
    const seats = this.stock.departures.get(id, day);
    if (seats && seats.seatsLeft < partySize(this.party)) return undefined;
    const stay = this.stays.best(product, position);
    if (!stay && plans.length > 0) return undefined;
    const pair = this.bestPair(product, day);
    if (!pair) return undefined;
    const [out, back] = pair;

    const isSecondLook = seats !== undefined;
    if (seats && isRead(stay) && isRead(out) && isRead(back)) {
      const totalYen =
        this.fareYen(product, position) + pairYen(pair) + (stay?.yen ?? 0);
      return { product, position, day, seats, out, back, stay, totalYen };
    }
    this.stock.departures.ask(id, day);
    if (stay && !isRead(stay))
      for (const offer of isSecondLook ? plans : [stay.offer])
        this.stays.ask(offer, stay.firstNight, nights);
    if (out && !isRead(out))
      this.outs.ask(out, product.outbound, day, isSecondLook);
    if (back && !isRead(back))
      this.backs.ask(back, product.return, day, isSecondLook);
    return UNREAD;
  }

  /** The best ride each way, unless the one arrives too late for the other. Then each way out is tried with the best way back after it. */
  private bestPair(product: Product, day: Day): Pair | undefined {
    const [outs, backs] = [product.outbound, product.return];
    const out = outs.length > 0 ? this.outs.best(outs, day) : undefined;
    const back = backs.length > 0 ? this.backs.best(backs, day) : undefined;
    if ((!out && outs.length > 0) || (!back && backs.length > 0))
      return undefined;
    if (!out || !back || connects(out, back)) return [out, back];
    const waysBack = this.backs.all(backs, day);
    return this.outs
      .all(outs, day)
      .map((out): Pair => [out, waysBack.find((back) => connects(out, back))])
      .filter(([, back]) => back)
      .sort((a, b) => pairYen(a) - pairYen(b))[0];
  }
}
