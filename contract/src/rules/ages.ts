import { ageOn } from './calendar';

/** A child is younger than this on the departure date. */
export const ADULT_AGE = 12;

export function isChildOn(birthDate: string, departureDate: string): boolean {
  return ageOn(birthDate, departureDate) < ADULT_AGE;
}
