import { Injectable } from '@nestjs/common';
import type { BookingFileDto, Locale } from '@travel-booking/contract';
import { BookingAccess } from '../../bookings/booking-access';
import { isoInstant } from '../../bookings/booking-sql';
import { BookingViews } from '../../bookings/booking-views';
import type { Booking } from '../../bookings/booking.entity';
import { Payment } from '../../bookings/payment.entity';
import type { Actor } from '../../common/access';
import { Clock } from '../../common/clock';
import { Settings } from '../../common/settings';
import { Database } from '../../database/database';
import { accommodationsJson, itemsJson } from '../../itineraries/itinerary-sql';
import { UsersService } from '../../users/users.service';
import { checkoutError } from '../checkout-error';
import { tripCalendar, type CalendarFacts } from './calendar';
import { receiptPage } from './receipt';

const CALENDAR_FACTS = `select version, ${isoInstant('updated_at')} as "updatedAt",
    ${itemsJson('$1', 'null')} as itinerary, ${accommodationsJson('$1')} as accommodations
  from itinerary where booking_id = $1`;

@Injectable()
export class DocumentsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly settings: Settings,
    private readonly access: BookingAccess,
    private readonly views: BookingViews,
    private readonly users: UsersService,
  ) {}

  async receipt(
    actor: Actor,
    id: string,
    addressee?: string,
  ): Promise<BookingFileDto> {
    const stored = await this.access.readable(actor, id);
    if (!stored.confirmedAt) throw checkoutError('not_confirmed');
    const booking = await this.views.of(stored);
    const member = await this.users.get(booking.userId);
    const payments = await this.db.em.find(
      Payment,
      { bookingId: id, accepted: true },
      { orderBy: { createdAt: 'asc' } },
    );
    const content = receiptPage({
      booking,
      addressee:
        addressee ??
        member.nameLocal ??
        member.nameLatin ??
        booking.travellers[0]?.nameLatin ??
        '',
      agency: this.settings.agency,
      paidAt: stored.confirmedAt,
      paidBy: payments.map(({ method }) => method),
      now: this.clock.now(),
    });
    return {
      fileName: `receipt-${booking.number}.html`,
      contentType: 'text/html',
      content,
    };
  }

  async calendar(actor: Actor, id: string): Promise<BookingFileDto> {
    const booking = await this.access.readable(actor, id);
    if (!booking.confirmedAt || booking.status === 'cancelled')
      throw checkoutError('not_confirmed');
    return this.calendarOf(booking, actor.locale);
  }

  async calendarOf(booking: Booking, locale: Locale): Promise<BookingFileDto> {
    const [facts] = await this.db.query<CalendarFacts>(CALENDAR_FACTS, [
      booking.id,
    ]);
    const content = tripCalendar(booking, facts, locale);
    return {
      fileName: `trip-${booking.number}.ics`,
      contentType: 'text/calendar',
      content,
    };
  }
}
