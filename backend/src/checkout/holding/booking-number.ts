import { randomInt } from 'node:crypto';

/** Leaves out what is misread or misheard: 0 O Q D, 1 I L, 2 Z, 5 S, 8 B, U V. */
const NUMBER_ALPHABET = '34679ACEFGHJKMNPRTWXY';
const NUMBER_LENGTH = 8;

export function newBookingNumber(): string {
  return Array.from(
    { length: NUMBER_LENGTH },
    () => NUMBER_ALPHABET[randomInt(NUMBER_ALPHABET.length)],
  ).join('');
}
