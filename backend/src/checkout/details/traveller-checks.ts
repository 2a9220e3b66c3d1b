import {
  partySize,
  splitLatinName,
  ticketName,
  travellerProblems,
  type Person,
  type TravellerNameDto,
} from '@travel-booking/contract';
import type { Booking } from '../../bookings/booking.entity';
import type { Traveller } from '../../bookings/traveller.entity';
import { invalidInput } from '../../common/api-error';

export function checkTravellers(
  travellers: Person[],
  booking: Booking,
  now: Date,
): void {
  const seats = partySize(booking);
  if (travellers.length !== seats) {
    throw invalidInput({
      travellers: `${travellers.length < seats ? 'too_few' : 'too_many'}:${seats}`,
    });
  }
  const problems = travellerProblems(travellers, booking, now);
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
