/** A browser's calendar is a slower way back through the decades than eight digits. */
export function BirthDateButton(): null {
  return null;
}
