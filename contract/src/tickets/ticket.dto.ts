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
  /** How to collect a rail ticket. */
  collection!: string | null;
  collectionJa!: string | null;
  checkInUrl!: string | null;
  /** A path on this server that needs the bearer token. Null on a cancelled trip. */
  barcodeImageUrl!: string | null;
  barcode!: BarcodeDto | null;
  issuedAt!: string;
}

export class StaffTicketDto extends TicketDto {
  boardingPass!: BoardingPassDto | null;
  /** The e-mail address of the agent who issued it. */
  updatedBy!: string;
}

export class StaffTicketListDto {
  items!: StaffTicketDto[];
  nextCursor!: string | null;
}
