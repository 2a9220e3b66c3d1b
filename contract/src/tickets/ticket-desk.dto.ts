import type { Page } from '../common/common.dto';
import { Id, ListOf } from '../common/fields';
import type { PassMismatch } from '../rules/boarding-pass';
import type { BarcodeDoubt, TicketClash } from '../rules/ticket-checks';
import { BARCODE_LIMITS } from './barcode-facts';
import { BoardingPassLegDto } from './barcode.dto';
import { StaffTicketDto } from './ticket.dto';

/** A booking's flight or train. */
export class DeskLegDto {
  bookingId!: string;
  bookingNumber!: string;
  itineraryItemId!: string;
  kind!: 'flight' | 'rail';
  title!: string;
  titleJa!: string | null;
  serviceNumber!: string | null;
  serviceNumberJa!: string | null;
  start!: string;
  startZone!: string;
}

export class WaitingTravellerDto {
  nameLatin!: string;
  /** Empty when they have no ticket at all. */
  barcodeWithheld!: BarcodeDoubt[];
}

export class TicketQueueEntryDto extends DeskLegDto {
  waiting!: WaitingTravellerDto[];
}

export class TicketQueueDto implements Page<TicketQueueEntryDto> {
  items!: TicketQueueEntryDto[];
  nextCursor!: string | null;
}

export class TicketQueueCountDto {
  /** Tickets still needed on the soonest legs, counted up to `MAX_QUEUE_COUNT`. */
  count!: number;
}

export const MAX_QUEUE_COUNT = 1000;

export class BarcodeIdDto {
  @Id()
  id!: string;
}

export class MatchPassesDto {
  /** From `POST /staff/barcodes`. */
  @ListOf(() => BarcodeIdDto, { min: 1, max: BARCODE_LIMITS.codes })
  barcodes!: BarcodeIdDto[];
}

/** Another booking in which someone else has the same seat or ticket number. */
export class OtherHolderDto {
  clash!: TicketClash;
  bookingNumber!: string;
}

/** A traveller and flight that a pass may be for. */
export class PassCandidateDto extends DeskLegDto {
  travellerId!: string;
  travellerName!: string;
  differences!: PassMismatch[];
  otherHolders!: OtherHolderDto[];
  /** The ticket that the pass would replace. */
  ticket!: StaffTicketDto | null;
  /** That ticket already shows this very code. */
  isIssued!: boolean;
}

/** One leg of one boarding pass. */
export class PassMatchDto {
  barcodeId!: string;
  name!: string;
  leg!: BoardingPassLegDto;
  /** The likeliest first. The match is sure when there is one, with no `differences`. */
  candidates!: PassCandidateDto[];
}

export class PassMatchListDto {
  items!: PassMatchDto[];
}
