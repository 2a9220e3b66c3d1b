import {
  passLegFor,
  passSeat,
  type BarcodeDoubt,
  type TicketInputDto,
} from '@travel-booking/contract';
import { DateTime } from 'luxon';
import type { StaffRecord } from '../database/row';
import type { ItineraryItem } from '../itineraries/itinerary-item.entity';
import { factsStatedBy } from './barcode-fit-sql';
import type { Barcode } from './barcodes/barcode.entity';
import { parseBoardingPass } from './barcodes/boarding-pass';
import type { Ticket } from './ticket.entity';

export type TicketFacts = Omit<
  Ticket,
  | keyof StaffRecord
  | 'bookingId'
  | 'addedByMember'
  | 'barcodeFits'
  | 'issuedAt'
  | 'withdrawnAt'
>;

export interface FilledTicket {
  facts: TicketFacts;
  /** What a boarding pass says by itself; empty for any other code. */
  stated: string[];
  /** Where the barcode differs from the ticket and nobody has vouched for it. */
  doubts: BarcodeDoubt[];
  /** The ticket keeps the code that it had. */
  isSameCode: boolean;
}

type Place = Pick<Ticket, 'itineraryItemId' | 'travellerId'>;

export function isSamePlace(a: Place, b: Place): boolean {
  return (
    a.itineraryItemId === b.itineraryItemId && a.travellerId === b.travellerId
  );
}

/** What was typed, and for the rest what the barcode, its Wallet pass and the leg say. */
export function fillTicket(
  input: TicketInputDto,
  item: ItineraryItem,
  barcode: Barcode | undefined,
): FilledTicket {
  const pass = barcode && parseBoardingPass(barcode.payload);
  const leg = pass && passLegFor(pass, item);
  // What is printed on a pass with several legs is about the first.
  const printed = leg && leg !== pass.legs[0] ? null : barcode?.printed;
  const printedTime =
    printed?.boardingTime &&
    DateTime.fromISO(printed.boardingTime, { zone: item.startZone }).toFormat(
      'HH:mm',
    );
  return {
    facts: {
      itineraryItemId: input.itineraryItemId,
      travellerId: input.travellerId,
      ticketNumber: input.ticketNumber ?? leg?.ticketNumber ?? null,
      reservationNumber:
        input.reservationNumber ?? leg?.reservationNumber ?? null,
      airlineCode: input.airlineCode ?? leg?.carrier ?? item.carrierCode,
      car: input.car ?? null,
      seat: input.seat ?? (leg ? passSeat(leg) : printed?.seat) ?? null,
      cabin: leg?.cabin ?? null,
      sequenceNumber: leg?.sequenceNumber ?? null,
      gate: input.gate ?? printed?.gate ?? null,
      boardingTime: input.boardingTime ?? printedTime ?? null,
      boardingGroup: input.boardingGroup ?? printed?.boardingGroup ?? null,
      deadlineMinutes: input.deadlineMinutes ?? null,
      collection: input.collection ?? null,
      collectionJa: input.collectionJa ?? null,
      checkInUrl: input.checkInUrl ?? null,
      barcodeId: barcode?.id ?? null,
    },
    stated: pass ? factsStatedBy(pass, item) : [],
    doubts: [],
    isSameCode: false,
  };
}
