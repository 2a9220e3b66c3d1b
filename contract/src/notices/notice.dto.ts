import type { Page } from '../common/common.dto';
import { idRule, ListOf, Optional } from '../common/fields';

export type NoticeKind =
  | 'booking_confirmed'
  | 'booking_cancelled'
  | 'booking_changed'
  | 'payment_refunded'
  | 'itinerary_changed'
  | 'ticket_issued'
  | 'agent_message'
  | 'reminder'
  | 'announcement';

export class NoticeDto {
  id!: string;
  userId!: string;
  bookingId!: string | null;
  kind!: NoticeKind;
  title!: string;
  body!: string;
  /** Names what it is about, within its booking; a second notice with this key is never sent. */
  dedupeKey!: string | null;
  /** False when the member has switched this kind off: it is listed, and raises nothing. */
  pushed!: boolean;
  sentAt!: string;
  readAt!: string | null;
}

export class NoticePageDto implements Page<NoticeDto> {
  items!: NoticeDto[];
  nextCursor!: string | null;
  /** Over all pages. */
  unreadCount!: number;
}

export class ReadNoticesDto {
  /** All of the member's notices when left out. */
  @Optional()
  @ListOf(idRule, { min: 1, max: 100 })
  ids?: string[];
}
