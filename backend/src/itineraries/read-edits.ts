import {
  daysBetween,
  HOUR_MS,
  instantInZone,
  type FieldProblems,
  type ItineraryItemInputDto,
  type LocalContactInputDto,
  type OutlineKind,
} from '@travel-booking/contract';
import type { Booking } from '../bookings/booking.entity';
import { findAirport, zoneAfterMove } from './airports';
import { BLANK_ITEM, type ContactDraft, type ItemDraft } from './drafts';
import { withoutLeftOvers } from './left-over-words';

/** A date further than this from the departure is taken for a slip, such as the wrong year. */
const MAX_DAYS_FROM_DEPARTURE = 120;

/** Anything longer is more often a wrong zone or date than true. */
const LONGEST_USUAL_HOURS: Record<OutlineKind, number> = {
  rail: 13,
  flight: 18,
  transfer: 12,
  activity: 16,
  car: Infinity,
  stay: Infinity,
};

function lengthMs({ start, end }: Pick<ItemDraft, 'start' | 'end'>): number {
  return (end ?? start).getTime() - start.getTime();
}

/** Turns an item as typed into instants, naming by field whatever cannot be right. */
export function readItem(
  typed: ItineraryItemInputDto,
  booking: Pick<Booking, 'departureDate' | 'timeZone'>,
  stored?: ItemDraft,
): { draft: ItemDraft; problems: FieldProblems } {
  // What is left over from an earlier kind must not set a zone or add a hotel.
  const input = {
    ...typed,
    ...(typed.kind !== 'flight' && { airportIata: null, arrivalIata: null }),
    ...(typed.kind !== 'stay' && { accommodationId: null }),
  };
  const {
    startDate,
    startTime,
    endDate,
    endTime,
    startZone: typedStartZone,
    endZone: typedEndZone,
    longOnPurpose,
    ...rest
  } = input;
  const problems: FieldProblems = {};

  const zoneAt = (
    field: 'airportIata' | 'arrivalIata',
    typedZone: string | null | undefined,
    storedZone: string | null | undefined,
  ): string | undefined => {
    // A typed zone wins, but the one that an earlier airport left in the form was not typed.
    const isLeftOver =
      typedZone === storedZone && input[field] !== stored?.[field];
    const zone = isLeftOver
      ? zoneAfterMove(input[field], typedZone)
      : (typedZone ?? findAirport(input[field])?.zone);
    if (input[field] && !zone) problems[field] = 'unknown_airport';
    return zone;
  };
  const startZone =
    zoneAt('airportIata', typedStartZone, stored?.startZone) ??
    booking.timeZone;
  const endZone =
    zoneAt('arrivalIata', typedEndZone, stored?.endZone) ?? startZone;
  const start = instantInZone(startDate, startTime, startZone);
  const end = endTime
    ? instantInZone(endDate ?? startDate, endTime, endZone)
    : null;

  if (endDate && !endTime) problems.endTime = 'required';
  if (end && end < start) problems.endTime = 'ends_before_start';
  const usualMs = LONGEST_USUAL_HOURS[input.kind] * HOUR_MS;
  const length = lengthMs({ start, end });
  const isNewLength = !stored || length !== lengthMs(stored);
  if (length > usualMs && isNewLength && !longOnPurpose)
    problems.endTime = `strange_length:${Math.floor(length / HOUR_MS)}`;
  for (const [field, date] of Object.entries({ startDate, endDate })) {
    if (
      date &&
      Math.abs(daysBetween(booking.departureDate, date)) >
        MAX_DAYS_FROM_DEPARTURE
    ) {
      problems[field] = 'far_from_departure';
    }
  }

  const given = Object.fromEntries(
    Object.entries(rest).filter(([, value]) => value != null),
  );
  const { kind, title } = input;
  const draft = {
    ...BLANK_ITEM,
    ...given,
    kind,
    title,
    start,
    startZone,
    end,
    endZone: end && endZone,
  };
  return { draft: stored ? withoutLeftOvers(stored, draft) : draft, problems };
}

export function readContact({
  label,
  labelJa,
  phone,
  hours,
  hoursJa,
}: LocalContactInputDto): ContactDraft {
  return {
    label,
    labelJa: labelJa ?? null,
    phone,
    hours: hours ?? '',
    hoursJa: hoursJa ?? null,
  };
}
