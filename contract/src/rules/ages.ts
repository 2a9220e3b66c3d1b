import { ageOn } from './calendar';

/** A child is younger than this on the departure date. */
export const ADULT_AGE = 12;

export function isChildOn(birthDate: string, departureDate: string): boolean {
  return ageOn(birthDate, departureDate) < ADULT_AGE;
}

/**
 * The positions of travellers booked as children who are too old for it. Adults are listed first,
 * but any order passes that has enough real children.
 */
export function overageChildren(
  travellers: readonly { birthDate: string }[],
  party: { adults: number; children: number },
  departureDate: string,
): number[] {
  const isChild = travellers.map(({ birthDate }) =>
    isChildOn(birthDate, departureDate),
  );
  if (isChild.filter(Boolean).length >= party.children) return [];
  return isChild.flatMap((child, position) =>
    position >= party.adults && !child ? [position] : [],
  );
}
