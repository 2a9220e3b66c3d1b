import { Injectable } from '@nestjs/common';
import { tripStatusAt } from '@travel-booking/contract';
import { BookingAccess } from '../bookings/booking-access';
import { Booking } from '../bookings/booking.entity';
import { HoldsService, type LockedHold } from '../catalog/holds/holds.service';
import type { Actor } from '../common/access';
import { notFound } from '../common/api-error';
import { Database } from '../database/database';
import { checkoutError } from './checkout-error';

/** A booking that nothing else can change until the transaction ends. */
export interface Sale {
  booking: Booking;
  hold: LockedHold;
}

type Work<Result> = (sale: Sale) => Promise<Result>;

export function requireLiveHold(booking: Booking, now: Date): void {
  const status = tripStatusAt(booking, now);
  if (status !== 'held')
    throw checkoutError(
      status === 'cancelled' ? 'hold_expired' : 'already_confirmed',
    );
}

/** Every change to a booking, its payments and its seats runs under the lock of its hold. */
@Injectable()
export class BookingLock {
  constructor(
    private readonly db: Database,
    private readonly holds: HoldsService,
    private readonly access: BookingAccess,
  ) {}

  asOwner<Result>(
    member: Actor,
    id: string,
    work: Work<Result>,
  ): Promise<Result> {
    return this.run(id, () => this.access.owned(member, id), work);
  }

  asOwnerOrAgent<Result>(
    actor: Actor,
    id: string,
    work: Work<Result>,
  ): Promise<Result> {
    return this.run(id, () => this.access.readable(actor, id), work);
  }

  /** For the server's own work, such as a webhook. */
  asSystem<Result>(id: string, work: Work<Result>): Promise<Result> {
    return this.run(id, () => this.db.em.findOneOrFail(Booking, id), work);
  }

  private run<Result>(
    id: string,
    load: () => Promise<Booking>,
    work: Work<Result>,
  ): Promise<Result> {
    return this.db.transaction(async () => {
      const hold = await this.holds.lock(id);
      if (!hold) throw notFound('booking');
      return work({ booking: await load(), hold });
    });
  }
}
