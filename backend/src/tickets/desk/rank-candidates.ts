import {
  legMismatches,
  namedOnPass,
  ticketName,
  type BoardingPassLegDto,
  type DeskLegDto,
  type PassFlight,
  type PassMismatch,
  type PassTraveller,
} from '@travel-booking/contract';

const MAX_CANDIDATES = 5;
/** A name that shares this much of its start with the one on the pass may be a slip for it. */
const LIKE_LETTERS = 3;

export interface BookedFlight {
  leg: DeskLegDto;
  flight: PassFlight;
  party: PassTraveller[];
}

export interface Candidate {
  leg: DeskLegDto;
  traveller: PassTraveller;
  differences: PassMismatch[];
}

/** How many of the pass's family and given names begin like one of the traveller's. */
function likeness(passName: string, { nameLatin }: PassTraveller): number {
  const words = ticketName(nameLatin).split(' ');
  return passName
    .split('/')
    .filter(
      (part) =>
        part &&
        words.some(
          (word) => word.slice(0, LIKE_LETTERS) === part.slice(0, LIKE_LETTERS),
        ),
    ).length;
}

/**
 * Whom one leg of a pass may be for. Those who fit in name, flight and date shut out the rest; failing
 * that come the same name on another flight or day, and then like names on the very flight.
 */
export function rankCandidates(
  passName: string,
  passLeg: BoardingPassLegDto,
  flights: BookedFlight[],
): Candidate[] {
  const places = flights.flatMap(({ leg, flight, party }) => {
    const differences = legMismatches(passLeg, flight);
    return party.map((traveller) => ({
      leg,
      traveller,
      differences,
      nameLatin: traveller.nameLatin,
    }));
  });
  const aboard = places.filter(({ differences }) => differences.length === 0);
  const fitting = namedOnPass(passName, aboard);
  if (fitting.length > 0) return fitting.slice(0, MAX_CANDIDATES);

  const elsewhere = namedOnPass(passName, places).sort(
    (a, b) => a.differences.length - b.differences.length,
  );
  const alike = aboard
    .map((place) => ({ ...place, score: likeness(passName, place.traveller) }))
    .sort((a, b) => b.score - a.score)
    .filter(({ score }, _index, [best]) => score > 0 && score === best.score)
    .map((place): Candidate => ({ ...place, differences: ['name'] }));
  return [...elsewhere, ...alike].slice(0, MAX_CANDIDATES);
}
