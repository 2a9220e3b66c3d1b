import { localized, type MessageDto } from '@travel-booking/contract';
import type { Booking } from '../bookings/booking.entity';
import type { OutgoingNotice } from '../notices/notices.service';

export const EXCERPT_LENGTH = 120;

export const replyTopic = (messageId: string): string => `reply:${messageId}`;

/** The whole reply is mailed at `mailAt`, unless it has been read by then. */
export function replyNotice(
  { id, userId, product }: Booking,
  message: MessageDto,
  mailAt: Date,
): OutgoingNotice {
  const characters = [...message.body];
  const body =
    characters.length > EXCERPT_LENGTH
      ? `${characters.slice(0, EXCERPT_LENGTH).join('')}…`
      : message.body;
  return {
    userId,
    bookingId: id,
    kind: 'agent_message',
    mail: {
      sendAt: mailAt,
      topic: replyTopic(message.id),
      text: { en: message.body, ja: message.body },
    },
    text: {
      en: {
        title: `New message about your ${product.destinationName} trip`,
        body,
      },
      ja: {
        title: `${localized(product, 'destinationName', 'ja')}旅行についての新着メッセージ`,
        body,
      },
    },
  };
}
