import {
  passLegFor,
  passMismatches,
  passSeat,
  takesTickets,
  type FieldProblems,
  type TicketInputDto,
} from '@travel-booking/contract';
import type { Traveller } from '../bookings/traveller.entity';
import { ApiError, invalidInput } from '../common/api-error';
import type { ItineraryItem } from '../itineraries/itinerary-item.entity';
import type { Barcode } from './barcodes/barcode.entity';
import { parseBoardingPass } from './barcodes/boarding-pass';
import type { Ticket } from './ticket.entity';

export type TicketFacts = Pick<
  Ticket,
  | 'itineraryItemId'
  | 'travellerId'
  | 'ticketNumber'
  | 'reservationNumber'
  | 'airlineCode'
  | 'car'
  | 'seat'
  | 'collection'
  | 'collectionJa'
  | 'checkInUrl'
  | 'barcodeId'
>;

interface Choices {
  items: ItineraryItem[];
  travellers: Traveller[];
  barcodes: Barcode[];
}

/** Fills each ticket in from its boarding pass and leg, or refuses them all. */
export function checkTickets(
  inputs: TicketInputDto[],
  { items, travellers, barcodes }: Choices,
): TicketFacts[] {
  const problems: FieldProblems = {};
  const mismatches: FieldProblems = {};
  const places = new Set<string>();

  const tickets = inputs.map((input, index): TicketFacts => {
    const path = `tickets.${index}`;
    const item = items.find(({ id }) => id === input.itineraryItemId);
    const traveller = travellers.find(({ id }) => id === input.travellerId);
    const barcode = barcodes.find(({ id }) => id === input.barcodeId);
    const pass = barcode && parseBoardingPass(barcode.payload);
    const leg = pass && item && passLegFor(pass, item);

    const place = input.itineraryItemId + input.travellerId;
    if (places.has(place)) problems[`${path}.travellerId`] = 'ticket_repeated';
    places.add(place);
    if (!item || !takesTickets(item))
      problems[`${path}.itineraryItemId`] = 'choice';
    if (!traveller) problems[`${path}.travellerId`] = 'choice';
    if (input.barcodeId && !barcode)
      problems[`${path}.barcodeId`] = 'barcode_gone';
    if (pass && item && traveller && !input.mismatchConfirmed) {
      const differences = passMismatches(pass, traveller, item);
      if (differences.length)
        mismatches[`${path}.barcodeId`] = `pass_mismatch:${differences.join()}`;
    }

    const ticketNumber = input.ticketNumber ?? leg?.ticketNumber ?? null;
    const reservationNumber =
      input.reservationNumber ?? leg?.reservationNumber ?? null;
    if (!ticketNumber && !reservationNumber)
      problems[`${path}.ticketNumber`] = 'ticket_or_reservation';
    return {
      itineraryItemId: input.itineraryItemId,
      travellerId: input.travellerId,
      ticketNumber,
      reservationNumber,
      airlineCode:
        input.airlineCode ?? leg?.carrier ?? item?.carrierCode ?? null,
      car: input.car ?? null,
      seat: input.seat ?? (leg ? passSeat(leg) : null),
      collection: input.collection ?? null,
      collectionJa: input.collectionJa ?? null,
      checkInUrl: input.checkInUrl ?? null,
      barcodeId: input.barcodeId ?? null,
    };
  });

  if (Object.keys(problems).length) throw invalidInput(problems);
  if (Object.keys(mismatches).length) {
    const message =
      'A boarding pass differs from the booking. Check it, then send mismatchConfirmed.';
    throw new ApiError(409, 'pass_mismatch', message, mismatches);
  }
  return tickets;
}
