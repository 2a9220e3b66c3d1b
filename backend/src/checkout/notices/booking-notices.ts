import { Injectable } from '@nestjs/common';
import type {
  CancellationQuoteDto,
  NoticeKind,
} from '@travel-booking/contract';
import { BookingRows } from '../../bookings/booking-rows';
import type { Booking } from '../../bookings/booking.entity';
import { Clock } from '../../common/clock';
import { MailFiles } from '../../mail/mail-files';
import type { MailFile } from '../../mail/mail.entity';
import { NoticesService } from '../../notices/notices.service';
import { UsersService } from '../../users/users.service';
import { DocumentsService } from '../documents/documents.service';
import {
  cancelledText,
  confirmedText,
  strayPaymentText,
  type Bilingual,
  type StrayReason,
} from './notice-texts';

const CALENDAR_FILE = 'trip-calendar';

/** Tells the member by notice and e-mail, in the transaction that gives cause. */
@Injectable()
export class BookingNotices {
  constructor(
    private readonly clock: Clock,
    private readonly rows: BookingRows,
    private readonly users: UsersService,
    private readonly documents: DocumentsService,
    private readonly notices: NoticesService,
    files: MailFiles,
  ) {
    files.register(CALENDAR_FILE, (id) => this.calendarFile(id));
  }

  /** The mail carries the itinerary, as it is when the mail leaves, as a calendar file. */
  async confirmed(booking: Booking): Promise<void> {
    const { id: bookingId, userId } = booking;
    const travellers = await this.rows.travellersOf(bookingId);
    await this.notices.send({
      userId,
      bookingId,
      kind: 'booking_confirmed',
      text: confirmedText(booking, travellers, this.clock.now()),
      mail: { attachments: [{ kind: CALENDAR_FILE, id: bookingId }] },
    });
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

  private async calendarFile(bookingId: string): Promise<MailFile | null> {
    const booking = await this.rows.find(bookingId);
    if (!booking || booking.status === 'cancelled') return null;
    const { locale } = await this.users.get(booking.userId);
    const { fileName, ...file } = await this.documents.calendarOf(
      booking,
      locale,
    );
    return { ...file, filename: fileName };
  }

  private send(
    { id: bookingId, userId }: Booking,
    kind: NoticeKind,
    text: Bilingual,
  ): Promise<void> {
    return this.notices.send({ userId, bookingId, kind, text });
  }
}
