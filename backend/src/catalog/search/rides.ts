import {
  extraTotal,
  partySize,
  returnsBeforeArriving,
  type DayPart,
  type Party,
} from '@travel-booking/contract';
import type { Leg, OfferedLeg, Service } from './copy/catalog-copy';
import { dateOf, MINUTES_A_DAY, weekdayOfDay, type Day } from './copy/days';
import type { LiveStock } from './live-stock';

/** One of a product's legs on one date. */
export interface Ride {
  offer: OfferedLeg;
  day: Day;
  service: Service;
  yen: number;
  /** Seats: Infinity when nothing limits it, and undefined until it has been read. */
  left: number | undefined;
}

/** More than a clock is ever put forward, and than any two zones differ by. */
const [CLOCK_CHANGE_MINUTES, ZONE_GAP_MINUTES] = [3 * 60, 27 * 60];

const ASKED_ON_A_SECOND_LOOK = 3;

function serviceOn({ runs, usual }: Leg, day: Day): Service {
  return runs?.get(day) ?? usual;
}

function runsOn({ firstDay, lastDay, weekdays }: Leg, day: Day): boolean {
  return (
    day >= firstDay && day <= lastDay && weekdays.includes(weekdayOfDay(day))
  );
}

/** The clocks decide it unless they are close, which spares nearly every trip the time zones. */
export function connects(out: Ride, back: Ride): boolean {
  const [there, home] = [out.service, back.service];
  const wait =
    (back.day - out.day) * MINUTES_A_DAY + home.leavesAt - there.arrivesAt;
  const isOneZone = there.card.toZone === home.card.fromZone;
  return (
    wait > (isOneZone ? CLOCK_CHANGE_MINUTES : ZONE_GAP_MINUTES) ||
    !returnsBeforeArriving(
      { ...there.card, date: dateOf(out.day) },
      { ...home.card, date: dateOf(back.day) },
    )
  );
}

/** Chooses a party's trains or flights in one direction. */
export class Rides {
  constructor(
    private readonly stock: LiveStock,
    private readonly party: Party,
    private readonly dayParts: readonly DayPart[] = [],
    private readonly daysLater: number = 0,
  ) {}

  /** The least that one of `offers` can add on any date; Infinity when none ever leaves at a time that suits. */
  leastYen(offers: OfferedLeg[]): number {
    if (this.dayParts.length === 0) return 0;
    let least = Infinity;
    for (const offer of offers)
      if (offer.leg.services.some((service) => this.suits(service)))
        least = Math.min(least, extraTotal(offer, this.party));
    return least;
  }

  /** The first of `all`. The included one is free and wins a tie, so the others are looked at only when it won't do. */
  best(offers: OfferedLeg[], departureDay: Day): Ride | undefined {
    const included = offers[0].isDefault && this.ride(offers[0], departureDay);
    return included || this.all(offers, departureDay)[0];
  }

  /** Those not known to be full: the cheapest first, then the included one, then those nearest to it in time. */
  all(offers: OfferedLeg[], departureDay: Day): Ride[] {
    const [first] = offers;
    const usualTime = first.isDefault
      ? serviceOn(first.leg, this.dayOf(first, departureDay)).leavesAt
      : 0;
    const distance = ({ offer, service }: Ride): number =>
      offer.isDefault ? -1 : Math.abs(service.leavesAt - usualTime);
    const rides: Ride[] = [];
    for (const offer of offers) {
      const ride = this.ride(offer, departureDay);
      if (ride) rides.push(ride);
    }
    return rides.sort((a, b) => a.yen - b.yen || distance(a) - distance(b));
  }

  /** Asks about `ride`, and about the next best too once a better one has turned out full. */
  ask(
    ride: Ride,
    offers: OfferedLeg[],
    departureDay: Day,
    isSecondLook: boolean,
  ): void {
    const others = isSecondLook
      ? this.all(offers, departureDay).slice(0, ASKED_ON_A_SECOND_LOOK)
      : [];
    for (const { offer, day, left } of [ride, ...others])
      if (left === undefined) this.stock.legs.ask(offer.leg.id, day);
  }

  private ride(offer: OfferedLeg, departureDay: Day): Ride | undefined {
    const { leg } = offer;
    const day = this.dayOf(offer, departureDay);
    const service = serviceOn(leg, day);
    if (!this.suits(service) || !service.isOnSale || !runsOn(leg, day))
      return undefined;
    const left = leg.hasAllotment ? this.stock.legs.get(leg.id, day) : Infinity;
    if (left !== undefined && left < partySize(this.party)) return undefined;
    const yen = extraTotal(offer, this.party);
    return { offer, day, service, yen, left };
  }

  private dayOf({ tripDay }: OfferedLeg, departureDay: Day): Day {
    return departureDay + tripDay - 1 + this.daysLater;
  }

  private suits({ dayPart }: Service): boolean {
    return this.dayParts.length === 0 || this.dayParts.includes(dayPart);
  }
}
