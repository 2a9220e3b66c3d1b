import { StaffRecordDto, type Page } from '../common/common.dto';
import { Code, Email, Id, Optional, Text, WholeNumber } from '../common/fields';

/** Exactly one of the three. */
export class AudienceQueryDto {
  @Optional()
  @Code(/^[A-Z0-9]{8}$/, 'booking_number')
  bookingNumber?: string;

  @Optional()
  @Email()
  email?: string;

  /** Everyone who is booked on it, before and during the trip. */
  @Optional()
  @Id()
  departureId?: string;
}

export class AudienceDto {
  /** Members, each counted once however many bookings they hold. */
  count!: number;
}

export class AnnouncementDraftDto extends AudienceQueryDto {
  @Text({ max: 80 })
  title!: string;

  @Text({ max: 1000 })
  body!: string;
}

export class SendAnnouncementDto extends AnnouncementDraftDto {
  /** Chosen by the sender, so that a repeated request sends nothing more. */
  @Optional()
  @Id()
  id?: string;

  /** The count that the agent saw; 409 `audience_changed` if it differs now. */
  @Optional()
  @WholeNumber({ min: 1, max: 1_000_000 })
  count?: number;
}

/** A departure that somebody has booked. */
export class BookedDepartureDto {
  id!: string;
  date!: string;
  title!: string;
  titleJa!: string | null;
}

/** `updatedBy` sent it, at `updatedAt`. */
export class AnnouncementDto extends StaffRecordDto {
  title!: string;
  body!: string;
  count!: number;
  /** The member's address, when it went to one booking or one member. */
  email!: string | null;
  /** Set when it was addressed to a booking. */
  bookingNumber!: string | null;
  /** Set when it was addressed to a departure. */
  departure!: BookedDepartureDto | null;
}

export class AnnouncementPageDto implements Page<AnnouncementDto> {
  items!: AnnouncementDto[];
  nextCursor!: string | null;
}

export class BookedDeparturePageDto implements Page<BookedDepartureDto> {
  items!: BookedDepartureDto[];
  nextCursor!: string | null;
}
