import { Injectable } from '@nestjs/common';
import {
  isOnSale,
  MINUTE_MS,
  partySize,
  todayInJapan,
} from '@travel-booking/contract';
import type { DatabaseError } from 'pg';
import { BookingRows } from '../../bookings/booking-rows';
import type { Booking } from '../../bookings/booking.entity';
import { SEATS_CHECK, takeSeatsValues } from '../../catalog/holds/hold-sql';
import { HoldsService } from '../../catalog/holds/holds.service';
import { ApiError, notFound } from '../../common/api-error';
import { Settings } from '../../common/settings';
import { Database } from '../../database/database';
import { checkoutError, requireSeenTotal } from '../checkout-error';
import { REQUEST_KEY_HEADER } from '../request-key';
import { draftBooking, type HoldRequest } from './draft-booking';
import {
  READ_PROSPECT,
  writeHoldSql,
  type HoldProspect,
  type OfferCopy,
} from './hold-statements';

/** How many holds a member may start and leave unpaid. */
export const ABANDON_LIMIT = { max: 100, windowMs: 10 * MINUTE_MS };

const MAX_ROUNDS = 10;

/** The slot, key or number was just taken, or the departure was just deleted. */
const LOST_RACES = ['23505', '23503'];

export interface PlacedHold {
  booking: Booking;
  /** False when the request key had made it before. */
  isNew: boolean;
}

/** Holds seats with one read, which locks nothing, and one write, which the database guards. */
@Injectable()
export class HoldPlacer {
  private readonly writeHold: string;

  constructor(
    private readonly db: Database,
    private readonly settings: Settings,
    private readonly holds: HoldsService,
    private readonly rows: BookingRows,
  ) {
    this.writeHold = writeHoldSql(Object.values(rows.table.columns));
  }

  async place(request: HoldRequest, now: Date): Promise<PlacedHold> {
    const windowStart = new Date(now.getTime() - ABANDON_LIMIT.windowMs);
    // A write that loses a race goes round again, and the next read says why it lost.
    for (let round = 0; round < MAX_ROUNDS; round++) {
      const [prospect] = await this.db.query<HoldProspect>(READ_PROSPECT, [
        request.departureId,
        request.createdBy,
        request.requestKey,
        now,
        windowStart,
      ]);
      if (prospect.earlierId)
        return {
          booking: await this.earlier(prospect.earlierId, request),
          isNew: false,
        };
      if (prospect.hasOverdueHolds) {
        await this.holds.releaseOverdue();
        continue;
      }
      const offer = admit(request, prospect, now);
      const expiresAt = new Date(
        now.getTime() + this.settings.holdSeconds * 1000,
      );
      const booking = draftBooking(request, offer, now, expiresAt);
      requireSeenTotal(request.totalYen, booking.totalYen);
      if (await this.write(booking, expiresAt, prospect.freeSlot))
        return { booking, isNew: true };
    }
    throw new ApiError(
      409,
      'busy',
      'Another change got in the way. Try again.',
    );
  }

  private async earlier(id: string, request: HoldRequest): Promise<Booking> {
    const [booking] = await this.rows.findMany([id]);
    const isSame =
      booking.userId === request.userId &&
      booking.departureId === request.departureId &&
      partySize(booking) === partySize(request);
    if (!isSame)
      throw checkoutError('key_reused', {
        [REQUEST_KEY_HEADER]: `used_for:${id}`,
      });
    return booking;
  }

  private async write(
    booking: Booking,
    expiresAt: Date,
    freeSlot: number | null,
  ): Promise<boolean> {
    const isOwnHold = booking.channel === 'app';
    const hold = takeSeatsValues({
      departureId: booking.departureId,
      seats: partySize(booking),
      holderId: booking.userId,
      slot: isOwnHold ? freeSlot : null,
      expiresAt,
    });
    try {
      await this.db.query(this.writeHold, [...hold, this.rows.toJson(booking)]);
      return true;
    } catch (error) {
      const { code = '', constraint } = error as DatabaseError;
      const isFull = constraint === SEATS_CHECK;
      if (isOwnHold && (isFull || LOST_RACES.includes(code))) return false;
      // An agent's sale is in a transaction, which cannot go on.
      throw isFull ? checkoutError('sold_out') : error;
    }
  }
}

function admit(
  request: HoldRequest,
  { offer, seatsLeft, freeSlot, recentlyAbandoned }: HoldProspect,
  now: Date,
): OfferCopy {
  if (!offer) throw notFound('departure');
  const isWalkIn =
    request.channel !== 'app' && offer.date === todayInJapan(now);
  if (!isWalkIn && !isOnSale(offer.date, now))
    throw checkoutError('sales_closed');
  if (seatsLeft < partySize(request)) throw checkoutError('sold_out');
  if (request.channel !== 'app') return offer;
  if (freeSlot === null) throw checkoutError('too_many_holds');
  if (recentlyAbandoned >= ABANDON_LIMIT.max)
    throw checkoutError('too_many_requests');
  return offer;
}
