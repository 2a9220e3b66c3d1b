import { Injectable } from '@nestjs/common';
import type {
  CancellationQuoteDto,
  NoticeKind,
} from '@travel-booking/contract';
import type { Booking } from '../../bookings/booking.entity';
import type { Traveller } from '../../bookings/traveller.entity';
import { Clock } from '../../common/clock';
import { NoticesService } from '../../notices/notices.service';
import {
  cancelledText,
  confirmedText,
  strayPaymentText,
  type Bilingual,
  type StrayReason,
} from './notice-texts';

/** Tells the member by notice and e-mail, in the transaction that gives cause. */
@Injectable()
export class BookingNotices {
  constructor(
    private readonly clock: Clock,
    private readonly notices: NoticesService,
  ) {}

  confirmed(booking: Booking, travellers: Traveller[]): Promise<void> {
    return this.send(
      booking,
      'booking_confirmed',
      confirmedText(booking, travellers, this.clock.now()),
    );
  }

  cancelled(booking: Booking, quote: CancellationQuoteDto): Promise<void> {
    return this.send(
      booking,
      'booking_cancelled',
      cancelledText(booking, quote),
    );
  }

  strayPayment(
    booking: Booking,
    amountYen: number,
    reason: StrayReason,
    isForChange: boolean,
  ): Promise<void> {
    return this.send(
      booking,
      'payment_refunded',
      strayPaymentText(booking, amountYen, reason, isForChange),
    );
  }

  private send(
    { id: bookingId, userId }: Booking,
    kind: NoticeKind,
    text: Bilingual,
  ): Promise<void> {
    return this.notices.send({ userId, bookingId, kind, text });
  }
}
