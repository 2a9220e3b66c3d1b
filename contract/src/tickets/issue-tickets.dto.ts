import {
  Code,
  Flag,
  HttpsUrl,
  Id,
  ListOf,
  Nullable,
  Optional,
  Text,
  TimeOfDay,
  WholeNumber,
} from '../common/fields';
import { AIRLINE_CODE } from '../itineraries/save-itinerary.dto';

export const MAX_TICKETS_PER_ISSUE = 100;

const REFERENCE = /^[A-Z\d][A-Z\d -]{0,29}$/;

export class TicketInputDto {
  @Id()
  itineraryItemId!: string;

  @Id()
  travellerId!: string;

  /** To reissue: the version of the ticket that this one replaces. */
  @Optional()
  @WholeNumber({ min: 1, max: 2 ** 31 - 1 })
  version?: number;

  @Nullable()
  @Code(REFERENCE, 'ticket_reference')
  ticketNumber?: string | null;

  @Nullable()
  @Code(REFERENCE, 'ticket_reference')
  reservationNumber?: string | null;

  /** Left out, it comes from the boarding pass or the flight. */
  @Nullable()
  @Code(AIRLINE_CODE, 'airline_code')
  airlineCode?: string | null;

  @Nullable()
  @Code(/^.{1,10}$/, 'too_long:10')
  car?: string | null;

  @Nullable()
  @Code(/^.{1,10}$/, 'too_long:10')
  seat?: string | null;

  /** Left out, these three come from a Wallet pass. */
  @Nullable()
  @Text({ max: 20 })
  gate?: string | null;

  @Nullable()
  @TimeOfDay()
  boardingTime?: string | null;

  @Nullable()
  @Text({ max: 20 })
  boardingGroup?: string | null;

  /** The carrier's deadline for check-in or security, in minutes before departure. */
  @Nullable()
  @WholeNumber({ min: 1, max: 360 })
  deadlineMinutes?: number | null;

  @Nullable()
  @Text({ max: 500 })
  collection?: string | null;

  @Nullable()
  @Text({ max: 500 })
  collectionJa?: string | null;

  @Nullable()
  @HttpsUrl()
  checkInUrl?: string | null;

  /** From `POST /staff/barcodes`. A boarding pass fills in the fields left empty. */
  @Nullable()
  @Id()
  barcodeId?: string | null;

  /** The agent vouches for a barcode that differs from its ticket, or for a seat or ticket number that two travellers share. */
  @Optional()
  @Flag()
  mismatchConfirmed?: boolean;
}

export class BookingTicketsQueryDto {
  @Id()
  bookingId!: string;
}

/** All are issued or none, with one notice. */
export class IssueTicketsDto extends BookingTicketsQueryDto {
  @ListOf(() => TicketInputDto, { min: 1, max: MAX_TICKETS_PER_ISSUE })
  tickets!: TicketInputDto[];
}

export class WithdrawTicketDto {
  @WholeNumber({ min: 1, max: 2 ** 31 - 1 })
  version!: number;
}
