import {
  extraTotal,
  MAX_YEN,
  partyTotal,
  pricesByGuests,
  roomProblems,
  roomsFor,
  type MealPlan,
  type RoomParty,
  type UnitPrices,
} from '@travel-booking/contract';
import type { OfferedPlan, Plan, Product } from './copy/catalog-copy';
import type { Day } from './copy/days';
import type { LiveStock } from './live-stock';

/** One of a product's plans on one departure. */
export interface Stay {
  offer: OfferedPlan;
  rooms: RoomParty[];
  firstNight: Day;
  yen: number;
  /** Rooms: Infinity when nothing limits it, and undefined until every night has been read. */
  left: number | undefined;
}

/** Every reduction for sharing counts in full against it. */
const HIGHEST_FARE = { pricePerAdult: MAX_YEN, pricePerChild: MAX_YEN };

/** Chooses a party's rooms. */
export class Stays {
  /** By how many a room sleeps; null where the party doesn't fit. */
  private readonly splits: (RoomParty[] | null | undefined)[] = [];

  constructor(
    private readonly stock: LiveStock,
    private readonly party: RoomParty,
    private readonly roomCount: number | undefined,
    private readonly meals: readonly MealPlan[] = [],
  ) {}

  /** The least that a plan can add on any date; Infinity when none suits. A product with no stay has no meals. */
  leastYen(offers: OfferedPlan[]): number {
    if (offers.length + this.meals.length === 0) return 0;
    let least = Infinity;
    for (const offer of offers) {
      const rooms = this.roomsIn(offer.plan);
      if (rooms) least = Math.min(least, this.yen(offer, rooms, HIGHEST_FARE));
    }
    return least;
  }

  /** The cheapest that is not known to be full. The included one wins a tie. */
  best(product: Product, position: number): Stay | undefined {
    const { plans, fares, nights } = product;
    const firstNight = fares.day(position) + product.checkInDay - 1;
    const fare = fares.prices(position);
    let best: Stay | undefined;
    for (const offer of plans) {
      const rooms = this.roomsIn(offer.plan);
      if (!rooms) continue;
      const yen = this.yen(offer, rooms, fare);
      if (best && best.yen <= yen) continue;
      const left = this.fewestLeft(offer.plan, firstNight, nights);
      if (left === undefined || left >= rooms.length)
        best = { offer, rooms, firstNight, yen, left };
    }
    return best;
  }

  ask({ plan }: OfferedPlan, firstNight: Day, nights: number): void {
    if (!plan.blockId || !this.roomsIn(plan)) return;
    for (let night = firstNight; night < firstNight + nights; night++)
      this.stock.rooms.ask(plan.blockId, night);
  }

  private roomsIn({ sleeps, meals }: Plan): RoomParty[] | null {
    if (this.meals.length > 0 && !this.meals.includes(meals)) return null;
    if (this.splits[sleeps] === undefined) {
      const rooms = roomsFor(this.party, sleeps, this.roomCount);
      const problems = roomProblems(rooms, this.party, sleeps);
      this.splits[sleeps] = Object.keys(problems).length > 0 ? null : rooms;
    }
    return this.splits[sleeps];
  }

  /** What the plan adds to the party's fare. */
  private yen(
    offer: OfferedPlan,
    rooms: RoomParty[],
    fare: UnitPrices,
  ): number {
    let yen = extraTotal(offer, this.party) - partyTotal(fare, this.party);
    for (const room of rooms)
      yen += partyTotal(pricesByGuests(fare, offer, room), room);
    return yen;
  }

  private fewestLeft(
    { blockId, stoppedNights }: Plan,
    firstNight: Day,
    nights: number,
  ): number | undefined {
    let fewest = Infinity;
    let isRead = true;
    for (let night = firstNight; night < firstNight + nights; night++) {
      if (stoppedNights.includes(night)) return 0;
      const left = blockId ? this.stock.rooms.get(blockId, night) : Infinity;
      if (left === undefined) isRead = false;
      else fewest = Math.min(fewest, left);
    }
    return isRead || fewest === 0 ? fewest : undefined;
  }
}
