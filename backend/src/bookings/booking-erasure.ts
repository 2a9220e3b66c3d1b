import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Database } from '../database/database';

/** The bookings' part in a data deletion request. Prices, dates and payments stay. */
@Injectable()
export class BookingErasure {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** Those of the members who have a live hold, a trip that is not over, or a refund still owed. */
  async withOpenBookings(userIds: string[]): Promise<Set<string>> {
    const rows = await this.db.query<{ userId: string }>(
      `select distinct user_id as "userId" from booking
       where user_id = any ($1) and (
         (status = 'held' and hold_expires_at > $2)
         or (status in ('confirmed', 'in_travel') and ends_at > $2)
         or exists (select from refund where booking_id = booking.id and refund.status = 'pending'))`,
      [userIds, this.clock.now()],
    );
    return new Set(rows.map(({ userId }) => userId));
  }

  /** Tickets refer to travellers, so erase those first. */
  async eraseFor(userId: string): Promise<void> {
    await this.db.query(
      `with erased as (
         update booking set contact_email = null, contact_phone = null, request = '' where user_id = $1 returning id
       )
       delete from traveller where booking_id in (select id from erased)`,
      [userId],
    );
  }
}
