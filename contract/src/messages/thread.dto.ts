import type { Page } from '../common/common.dto';
import type { ThreadSide } from './message.dto';

export class LastMessageDto {
  side!: ThreadSide;
  excerpt!: string;
  sentAt!: string;
}

export class ThreadDto {
  bookingId!: string;
  bookingNumber!: string;
  title!: string;
  titleJa!: string | null;
  destinationName!: string;
  destinationNameJa!: string | null;
  pictureId!: string | null;
  departureDate!: string;
  isCancelled!: boolean;
  lastMessage!: LastMessageDto | null;
  /** Messages from the other side that the reader's side has not read. */
  unreadCount!: number;
}

export class ThreadPageDto implements Page<ThreadDto> {
  items!: ThreadDto[];
  nextCursor!: string | null;
  /** Over all pages. */
  unreadCount!: number;
}

export class InboxThreadDto extends ThreadDto {
  memberName!: string | null;
  memberEmail!: string;
  contactPhone!: string | null;
  adults!: number;
  children!: number;
  totalYen!: number;
  /** When the first message that has no answer yet was sent. */
  waitingSince!: string | null;
}

export class InboxPageDto implements Page<InboxThreadDto> {
  items!: InboxThreadDto[];
  nextCursor!: string | null;
}
