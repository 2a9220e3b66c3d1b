import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { BookingLock } from './booking-lock';
import { Booking } from './booking.entity';

/** The bookings' part in a data deletion request. Prices, dates and payments stay. */
@Injectable()
export class BookingErasure {
  constructor(
    private readonly db: Database,
    private readonly lock: BookingLock,
  ) {}

  /** Call before locking the account. A late payment locks its booking and then refers to the account. */
  async lockAll(userId: string): Promise<void> {
    await this.db.query(
      'select from booking where user_id = $1 order by id for no key update',
      [userId],
    );
  }

  /** Tickets refer to travellers, so erase those first. */
  async eraseFor(userId: string): Promise<void> {
    // A quote names the party too, and can outlast the trip by a few minutes.
    const quoted = await this.db.em.find(
      Booking,
      { userId, openChange: { $ne: null } },
      { fields: ['id'], disableIdentityMap: true },
    );
    for (const { id } of quoted) await (await this.lock.lock(id)).dropChange();
    await this.db.query(
      `with erased as (
         update booking set contact_email = null, contact_phone = null, request = '', request_fingerprint = null,
           history = (select coalesce(jsonb_agg(entry || '{"lines": {"en": [], "ja": []}}'), '[]') from jsonb_array_elements(history) entry)
         where user_id = $1 returning id
       )
       delete from traveller where booking_id in (select id from erased)`,
      [userId],
    );
  }
}
