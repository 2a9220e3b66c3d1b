import type {
  BoardingPassDto,
  BoardingPassLegDto,
} from '@travel-booking/contract';

// IATA Resolution 792. The bcbp package's decoder accepts any text and turns the
// day into a date of a guessed year, so the fixed-width fields are read here.
const HEADER = /^M(?<legCount>[1-4])(?<name>[^\r\n]{20})[^\r\n]/;
const LEG =
  /^(?<reservation>.{7})(?<from>[A-Z]{3})(?<to>[A-Z]{3})(?<carrier>[A-Z0-9]{2}[A-Z0-9 ])(?<flight>[ \d]{4}[A-Z\d ])(?<day>[ \d]{3})(?<cabin>.)(?<seat>.{4})(?<sequence>.{5}).(?<extraSize>..)/;
const LEG_LENGTH = 37;

/** Reads an IATA boarding pass; null for any other payload. */
export function parseBoardingPass(payload: Uint8Array): BoardingPassDto | null {
  const text = Buffer.from(payload).toString('latin1');
  const header = HEADER.exec(text);
  const name = header?.groups?.name.trim();
  if (!header || !name) return null;

  const legs: BoardingPassLegDto[] = [];
  let rest = text.slice(header[0].length);
  while (legs.length < Number(header.groups?.legCount)) {
    // Some airlines leave the blank end of the last leg off.
    const fields = LEG.exec(rest.padEnd(LEG_LENGTH))?.groups;
    const dayOfYear = Number(fields?.day);
    if (!fields || !(dayOfYear >= 1 && dayOfYear <= 366)) return null;

    const end = LEG_LENGTH + (parseInt(fields.extraSize, 16) || 0);
    legs.push({
      from: fields.from,
      to: fields.to,
      carrier: fields.carrier.trim(),
      flight: fields.flight.trim(),
      dayOfYear,
      seat: fields.seat.trim() || null,
      cabin: /[A-Z]/.test(fields.cabin) ? fields.cabin : null,
      sequenceNumber: /[1-9]\d*[A-Z]?/.exec(fields.sequence)?.[0] ?? null,
      reservationNumber: fields.reservation.trim() || null,
      ticketNumber: ticketNumberIn(rest.slice(LEG_LENGTH, end)),
    });
    rest = rest.slice(end);
  }
  return { name, legs };
}

/** Pasted text as payloads: each line that is a boarding pass if there are several, and else all of it, untouched. */
export function payloadsIn(text: string): Buffer[] {
  const passes = text
    .split(/[\r\n]+/)
    .map((line) => Buffer.from(line.trimStart()))
    .filter(parseBoardingPass);
  return passes.length > 1 ? passes : [Buffer.from(text)];
}

function ticketNumberIn(conditional: string): string | null {
  // The first leg opens with ">", a version and a sized block about the whole pass.
  const legBlock = conditional.startsWith('>')
    ? conditional.slice(4 + parseInt(conditional.slice(2, 4), 16))
    : conditional;
  const number = /^[\dA-F]{2}(\d{13})/.exec(legBlock)?.[1];
  // An all-zero serial stands for "no ticket number".
  return number && !number.endsWith('0000000000') ? number : null;
}
