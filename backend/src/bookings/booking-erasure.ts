import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';

/** The bookings' part in a data deletion request. Prices, dates and payments stay. */
@Injectable()
export class BookingErasure {
  constructor(private readonly db: Database) {}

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
