import { localized, type MessageDto } from '@travel-booking/contract';
import type { Booking } from '../bookings/booking.entity';
import type { OutgoingNotice } from '../notices/notices.service';

export const EXCERPT_LENGTH = 120;

export function replyNotice(
  { id, userId, product }: Booking,
  message: MessageDto,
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
