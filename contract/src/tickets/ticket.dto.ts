import type { WithheldReason } from '../rules/ticket-checks';
import { BarcodeDto, BoardingPassDto } from './barcode.dto';

export class TicketDto {
  id!: string;
  /** Rises with each reissue. */
  version!: number;
  bookingId!: string;
  itineraryItemId!: string;
  travellerId!: string;
  travellerName!: string;
  /** A ticket has this, a reservation number or both. */
  ticketNumber!: string | null;
  reservationNumber!: string | null;
  /** Null on a rail ticket. */
  airlineCode!: string | null;
  /** The train's car. */
  car!: string | null;
  seat!: string | null;
  /** The compartment's letter on the boarding pass, such as `Y`. */
  cabin!: string | null;
  sequenceNumber!: string | null;
  gate!: string | null;
  /** `HH:mm` where the leg leaves. */
  boardingTime!: string | null;
  boardingGroup!: string | null;
  /** The carrier's deadline for check-in or security, in minutes before departure. */
  deadlineMinutes!: number | null;
  /** How to collect a rail ticket. */
  collection!: string | null;
  collectionJa!: string | null;
  checkInUrl!: string | null;
  /** A path on this server that needs the bearer token. Null on a cancelled trip, and while the barcode is withheld. */
  barcodeImageUrl!: string | null;
  barcode!: BarcodeDto | null;
  /** The facts in which the barcode no longer fits this ticket, and `cancelled` on any ticket for a cancelled run. While there are any, only agents get it. */
  barcodeWithheld!: WithheldReason[];
  /** The member's own pass, which stands beside any ticket that the agency issued. */
  addedByMember!: boolean;
  issuedAt!: string;
}

/** The place of a ticket that was withdrawn and not issued again. */
export class WithdrawnTicketDto {
  itineraryItemId!: string;
  travellerId!: string;
}

export class StaffTicketDto extends TicketDto {
  boardingPass!: BoardingPassDto | null;
  /** Null where `checkInUrl` is the leg's. */
  ownCheckInUrl!: string | null;
  /** The e-mail address of the agent who issued it. */
  updatedBy!: string;
}

export class StaffTicketListDto {
  items!: StaffTicketDto[];
  nextCursor!: string | null;
}
