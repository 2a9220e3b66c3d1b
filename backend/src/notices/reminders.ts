import { LockMode } from '@mikro-orm/core';
import { Injectable } from '@nestjs/common';
import {
  departureDueAReminder,
  localized,
  MINUTE_MS,
  REMINDER_DAYS,
  reminderKey,
  reminderText,
  type ReminderDays,
} from '@travel-booking/contract';
import { Booking } from '../bookings/booking.entity';
import { Clock } from '../common/clock';
import { Scheduler } from '../common/scheduler';
import { Database } from '../database/database';
import { NoticesService } from './notices.service';

interface DueTrip {
  bookingId: string;
  userId: string;
  title: string;
  titleJa: string | null;
}

/** Sends what is due and missing, so an outage delays a reminder and the notice's key stops a second one. */
@Injectable()
export class Reminders {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly notices: NoticesService,
    scheduler: Scheduler,
  ) {
    scheduler.every('send-reminders', MINUTE_MS, async () => {
      for (const days of REMINDER_DAYS) await this.sendDue(days);
    });
  }

  private async sendDue(days: ReminderDays): Promise<void> {
    const departureDate = departureDueAReminder(days, this.clock.now());
    if (!departureDate) return;
    const dedupeKey = reminderKey(departureDate, days);
    const trips = await this.db.query<DueTrip>(
      `select id as "bookingId", user_id as "userId", product ->> 'title' as title, product ->> 'titleJa' as "titleJa"
       from booking b
       where departure_date = $1 and status = 'confirmed'
         and not exists (select from notice where user_id = b.user_id and dedupe_key = $2 and booking_id = b.id)`,
      [departureDate, dedupeKey],
    );
    for (const trip of trips) await this.remind(trip, days, dedupeKey);
  }

  private remind(
    trip: DueTrip,
    days: ReminderDays,
    dedupeKey: string,
  ): Promise<void> {
    const { bookingId, userId } = trip;
    return this.db.transaction(async (em) => {
      const isStillOn = await em.findOne(
        Booking,
        { id: bookingId, status: 'confirmed' },
        { fields: ['id'], lockMode: LockMode.PESSIMISTIC_READ },
      );
      if (!isStillOn) return;
      await this.notices.send({
        userId,
        bookingId,
        kind: 'reminder',
        dedupeKey,
        text: {
          en: reminderText(days, localized(trip, 'title', 'en'), 'en'),
          ja: reminderText(days, localized(trip, 'title', 'ja'), 'ja'),
        },
      });
    });
  }
}
