import { Injectable } from '@nestjs/common';
import {
  localized,
  type Locale,
  type NoticeKind,
  type NoticeText,
} from '@travel-booking/contract';
import type { Booking } from '../bookings/booking.entity';
import {
  NoticesService,
  type OutgoingNotice,
} from '../notices/notices.service';
import { RealtimeService } from '../realtime/realtime.service';

export interface TripNews {
  kind: NoticeKind;
  /** `trip` names the product and the booking number. */
  text: Record<Locale, (trip: string) => NoticeText>;
}

interface Announced {
  booking: Booking;
  news: TripNews;
  dedupeKey?: string;
}

function toNotice({ booking, news, dedupeKey }: Announced): OutgoingNotice {
  const { id: bookingId, userId, number, product } = booking;
  return {
    userId,
    bookingId,
    kind: news.kind,
    dedupeKey,
    text: {
      en: news.text.en(`${product.title} (${number})`),
      ja: news.text.ja(
        `「${localized(product, 'title', 'ja')}」（予約番号 ${number}）`,
      ),
    },
  };
}

/** Tells a member that their trip changed, and their open app to sync it. */
@Injectable()
export class TripAnnouncer {
  constructor(
    private readonly notices: NoticesService,
    private readonly realtime: RealtimeService,
  ) {}

  announce(booking: Booking, news: TripNews): Promise<void> {
    return this.announceAll([{ booking, news }]);
  }

  async announceAll(all: Announced[]): Promise<void> {
    await this.notices.sendAll(all.map(toNotice));
    await this.realtime.toUsers(
      'itinerary.changed',
      all.map(({ booking: { userId, id } }) => ({
        userId,
        data: { bookingId: id },
      })),
    );
  }
}
