import type { FieldProblems, LegDirection } from '@travel-booking/contract';
import { searchKeysOf } from '../destinations/search-keys';
import type { Leg } from '../entities';

type Route = Pick<
  Leg,
  'fromName' | 'fromNameJa' | 'fromZone' | 'toName' | 'toNameJa' | 'toZone'
>;

export interface DirectedLeg {
  direction: LegDirection;
  isDefault: boolean;
  leg: Route;
}

/** Each is the search keys of a station's or a place's names. */
interface Ends {
  home: string[];
  away: string[];
}

/** What tells a product's two ends apart. */
export interface Bearings {
  /** The departure area and the destination. */
  places: Ends;
  destinationZone?: string;
  /** Where other products on sale leave that area from, and reach that destination. */
  stations: Ends;
}

function endsOf({ direction, leg }: DirectedLeg): Ends {
  const from = searchKeysOf([leg.fromName, leg.fromNameJa]);
  const to = searchKeysOf([leg.toName, leg.toNameJa]);
  return direction === 'outbound'
    ? { home: from, away: to }
    : { home: to, away: from };
}

/** How many of a leg's ends are named after the right place, less how many are named after the other. */
function agreement(leg: Ends, places: Ends): number {
  const named = (station: string[], place: string[]): number =>
    Number(station.some((name) => place.some((key) => name.includes(key))));
  return (
    named(leg.home, places.home) +
    named(leg.away, places.away) -
    named(leg.home, places.away) -
    named(leg.away, places.home)
  );
}

/** Negative for a leg that points the wrong way. The first clue that says anything decides. */
function heading(directed: DirectedLeg, bearings: Bearings): number {
  const { direction, leg } = directed;
  const isAway = (zone: string): number =>
    Number(zone === bearings.destinationZone);
  const outward = isAway(leg.toZone) - isAway(leg.fromZone);
  return (
    agreement(endsOf(directed), bearings.places) ||
    (direction === 'outbound' ? outward : -outward) ||
    agreement(endsOf(directed), bearings.stations)
  );
}

/** A leg is also judged by the product's other legs: no station is at home for one and away for the included one. */
export function directionProblems(
  legs: DirectedLeg[],
  bearings: Bearings,
): FieldProblems {
  const ends = legs.map(endsOf);
  const [model] = legs
    .filter((leg) => leg.isDefault && heading(leg, bearings) >= 0)
    .sort((a, b) => a.direction.localeCompare(b.direction))
    .map(endsOf);
  const isReversed = ({ home, away }: Ends): boolean =>
    model !== undefined &&
    (home[0] === model.away[0] || away[0] === model.home[0]);
  return Object.fromEntries(
    ends.flatMap((leg, index) =>
      heading(legs[index], bearings) < 0 || isReversed(leg)
        ? [[`legs.${index}.legId`, 'wrong_way']]
        : [],
    ),
  );
}
