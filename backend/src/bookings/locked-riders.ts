import type { BookedLegDto, TripSpan } from '@travel-booking/contract';
import type { Booking } from './booking.entity';
import { LockedBooking, spanning, type Books } from './locked-booking';

export interface Retiming {
  booking: Booking;
  /** In place of the leg of that direction. */
  leg: BookedLegDto;
  /** Left out for a hold, which has no itinerary. */
  span?: TripSpan;
}

const RETIME = `update booking set
    outbound_leg = case when moved.leg ->> 'direction' = 'outbound' then moved.leg else outbound_leg end,
    return_leg = case when moved.leg ->> 'direction' = 'return' then moved.leg else return_leg end,
    starts_at = moved."startsAt", ends_at = moved."endsAt", status = moved.status
  from json_to_recordset($1) moved (id uuid, leg jsonb, "startsAt" timestamptz, "endsAt" timestamptz, status text)
  where booking.id = moved.id and booking.id = any ($2)`;

/** Whether moving it gives stock back. That locks counters, which one transaction may do for one booking only. */
export function holdsLooseStock({ status, openChange }: Booking): boolean {
  return status === 'held' || openChange !== null;
}

/** Many bookings of one run under the one lock, for what is done to them all at once. */
export class LockedRiders {
  constructor(
    readonly bookings: Booking[],
    private readonly books: Books,
  ) {}

  /** A quoted change has the old times in it, so it goes. */
  async retime(retimings: Retiming[]): Promise<void> {
    if (retimings.length === 0) return;
    const now = this.books.clock.now();
    const rows = retimings.map(({ booking, leg, span }) => {
      const { id, startsAt, endsAt, status } = booking;
      return {
        id,
        leg,
        startsAt,
        endsAt,
        status,
        ...(span && spanning(span, now)),
      };
    });
    await this.books.db.query(RETIME, [
      JSON.stringify(rows),
      rows.map(({ id }) => id),
    ]);
    for (const { booking } of retimings) await this.one(booking).dropChange();
  }

  /** For when their run is cancelled or put back, which changes what a quote costs. A hold ends. */
  async unsettle(bookings: Booking[]): Promise<void> {
    for (const booking of bookings) {
      const locked = this.one(booking);
      if (booking.status === 'held') await locked.cancel('agent');
      else await locked.dropChange();
    }
  }

  private one(booking: Booking): LockedBooking {
    return new LockedBooking(booking, this.books);
  }
}
