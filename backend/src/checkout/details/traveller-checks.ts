import {
  isPastDate,
  overageChildren,
  partySize,
  splitLatinName,
  ticketName,
  type FieldProblems,
  type TravellerNameDto,
} from '@travel-booking/contract';
import type { Booking } from '../../bookings/booking.entity';
import type { Traveller } from '../../bookings/traveller.entity';
import { invalidInput } from '../../common/api-error';

export function checkTravellers(
  travellers: { birthDate: string }[],
  booking: Booking,
  now: Date,
): void {
  const seats = partySize(booking);
  if (travellers.length !== seats) {
    throw invalidInput({
      travellers: `${travellers.length < seats ? 'too_few' : 'too_many'}:${seats}`,
    });
  }
  const overage = overageChildren(travellers, booking, booking.departureDate);
  const problems: FieldProblems = {};
  travellers.forEach(({ birthDate }, position) => {
    const path = `travellers.${position}.birthDate`;
    if (!isPastDate(birthDate, now)) problems[path] = 'not_past';
    else if (overage.includes(position)) problems[path] = 'child_too_old';
  });
  if (Object.keys(problems).length > 0) throw invalidInput(problems);
}

export function nameColumns({
  nameLatin,
  familyName,
}: TravellerNameDto): Pick<
  Traveller,
  'nameLatin' | 'familyName' | 'ticketName'
> {
  return {
    nameLatin,
    familyName: splitLatinName(nameLatin, familyName).family,
    ticketName: ticketName(nameLatin),
  };
}
