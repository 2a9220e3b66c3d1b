import type { FieldProblems, LegDirection } from '@travel-booking/contract';
import { searchKeysOf } from '../destinations/search-keys';
import type { Leg } from '../entities';

export interface DirectedLeg {
  direction: LegDirection;
  isDefault: boolean;
  leg: Pick<Leg, 'fromName' | 'fromNameJa' | 'toName' | 'toNameJa'>;
}

/** Each is the search keys of a station's or a place's names. */
interface Ends {
  home: string[];
  away: string[];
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

/**
 * Stations are only names, so a leg is judged by those of the departure area and the destination,
 * and by the product's other legs: no station is at home for one and away for the included one.
 */
export function directionProblems(
  legs: DirectedLeg[],
  places: Ends,
): FieldProblems {
  const ends = legs.map(endsOf);
  const [model] = legs
    .filter((leg) => leg.isDefault && agreement(endsOf(leg), places) >= 0)
    .sort((a, b) => a.direction.localeCompare(b.direction))
    .map(endsOf);
  const isReversed = ({ home, away }: Ends): boolean =>
    model !== undefined &&
    (home[0] === model.away[0] || away[0] === model.home[0]);
  return Object.fromEntries(
    ends.flatMap((leg, index) =>
      agreement(leg, places) < 0 || isReversed(leg)
        ? [[`legs.${index}.legId`, 'wrong_way']]
        : [],
    ),
  );
}
