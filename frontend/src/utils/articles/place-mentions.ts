import type { NamedPlaceDto } from '@travel-booking/contract';

export interface NamedPlace {
  id: string;
  names: string[];
}

export interface Mention {
  placeId: string;
  index: number;
  length: number;
}

const SHORTEST_NAME = 2;

/** "Sendai and Matsushima" is also meant by either half. */
export function namesOf({ id, name, nameJa }: NamedPlaceDto): NamedPlace {
  const wholes = nameJa ? [name, nameJa] : [name];
  const halves = wholes.flatMap((whole) => whole.split(/ and |・/));
  return { id, names: [...new Set([...wholes, ...halves])] };
}

function patternOf(name: string): string {
  const literal = name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  // Japanese has no word boundaries; "Nara" must not be found in "Narai".
  return /^\w.*\w$/.test(name) ? `\\b${literal}\\b` : literal;
}

/**
 * Where a text names the given places, in order. Matches never overlap and the
 * longest name wins, so 東京都 is Tokyo and not Kyoto (京都).
 */
export function findMentions(text: string, places: NamedPlace[]): Mention[] {
  // "Okinawa" belongs to the place of that name, not to "Kyushu and Okinawa": the last entry wins.
  const placeIdByName = new Map(
    [...places]
      .sort((a, b) => b.names[0].length - a.names[0].length)
      .flatMap(({ id, names }) =>
        names
          .filter((name) => name.length >= SHORTEST_NAME)
          .map((name): [string, string] => [name.toLowerCase(), id]),
      ),
  );
  if (placeIdByName.size === 0) return [];
  const anyName = [...placeIdByName.keys()]
    .sort((a, b) => b.length - a.length)
    .map(patternOf)
    .join('|');
  return [...text.matchAll(new RegExp(anyName, 'gi'))].flatMap((match) => {
    const placeId = placeIdByName.get(match[0].toLowerCase());
    return placeId
      ? [{ placeId, index: match.index, length: match[0].length }]
      : [];
  });
}
