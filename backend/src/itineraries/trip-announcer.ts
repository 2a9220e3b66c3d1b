import { Injectable } from '@nestjs/common';
import {
  localized,
  type Locale,
  type NoticeKind,
  type NoticeText,
} from '@travel-booking/contract';
import type { Booking } from '../bookings/booking.entity';
import { NoticesService } from '../notices/notices.service';
import { RealtimeService } from '../realtime/realtime.service';

export interface TripNews {
  kind: NoticeKind;
  /** `trip` names the product and the booking number. */
  text: Record<Locale, (trip: string) => NoticeText>;
}

/** Tells a member that their trip changed, and their open app to sync it. */
@Injectable()
export class TripAnnouncer {
  constructor(
    private readonly notices: NoticesService,
    private readonly realtime: RealtimeService,
  ) {}

  async announce(booking: Booking, { kind, text }: TripNews): Promise<void> {
    const { id: bookingId, userId, number, product } = booking;
    await this.notices.send({
      userId,
      bookingId,
      kind,
      text: {
        en: text.en(`${product.title} (${number})`),
        ja: text.ja(
          `「${localized(product, 'title', 'ja')}」（予約番号 ${number}）`,
        ),
      },
    });
    await this.realtime.toUser(userId, 'itinerary.changed', { bookingId });
  }
}
