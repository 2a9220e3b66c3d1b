import { PageQueryDto, type Page } from '../common/common.dto';
import { Id, Optional, Text, WholeNumber } from '../common/fields';

export const MAX_MESSAGE_LENGTH = 2000;

const MAX_SEQ = 2 ** 31 - 1;

export type ThreadSide = 'member' | 'agency';

/** The server knows only `sent`; the other two belong to the phone's outbox. */
export type MessageState = 'pending' | 'sent' | 'failed';

export class MessageDto {
  id!: string;
  bookingId!: string;
  /** 1, 2, 3 … within the thread, with no gaps, in the order of commit. */
  seq!: number;
  senderId!: string;
  side!: ThreadSide;
  clientId!: string;
  body!: string;
  state!: MessageState;
  sentAt!: string;
  /** When the other side read it. */
  readAt!: string | null;
}

export class MessagePageDto implements Page<MessageDto> {
  items!: MessageDto[];
  nextCursor!: string | null;
}

export class MessageQueryDto extends PageQueryDto {
  /** Lists what follows this `seq`, oldest first. Without it the newest come first. */
  @Optional()
  @WholeNumber({ min: 0, max: MAX_SEQ })
  after?: number;
}

export class NewMessageDto {
  @Text({ max: MAX_MESSAGE_LENGTH })
  body!: string;

  /** Unique for its sender: a resend is answered with the message already stored. */
  @Text({ max: 64, exact: true })
  clientId!: string;
}

export class SendMessageDto extends NewMessageDto {
  @Id()
  bookingId!: string;
}

export class SeenThroughDto {
  /** The last message that was on the screen. */
  @WholeNumber({ min: 1, max: MAX_SEQ })
  seq!: number;
}
