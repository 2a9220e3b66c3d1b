import { Injectable } from '@nestjs/common';
import { isOnSale, partySize, todayInJapan } from '@travel-booking/contract';
import type { DatabaseError } from 'pg';
import { BookingLock } from '../../bookings/booking-lock';
import { BookingRows } from '../../bookings/booking-rows';
import type { Booking } from '../../bookings/booking.entity';
import { HoldExpiry } from '../../bookings/hold-expiry';
import type { LockedBooking } from '../../bookings/locked-booking';
import { stockNeeds } from '../../bookings/trip-plan';
import { StockShortage } from '../../catalog/holds/holds.service';
import { ApiError, notFound, unavailable } from '../../common/api-error';
import { Settings } from '../../common/settings';
import { TurnsByKey } from '../../common/turns';
import { Database } from '../../database/database';
import { checkoutError, requireSeenTotal } from '../checkout-error';
import { shortageError, shortIds } from '../planning/shortages';
import { draftBooking } from './draft-booking';
import {
  ABANDON_LIMIT,
  prospectStatement,
  UNPAID_SEAT_LIMIT,
  type HoldProspect,
  type HoldRequest,
} from './hold-prospect';

const MAX_ROUNDS = 10;

/** The slot, key or number was just taken, or the departure was just deleted. */
const LOST_RACES = ['23505', '23503'];

/** What is wanted may be free once the holds whose time is up are released. */
class OverdueHoldsInTheWay extends Error {}

export interface PlacedHold {
  booking: Booking;
  /** False when the same request had made it before. */
  isNew: boolean;
}

/** Holds stock with one read, which locks nothing, and one write. */
@Injectable()
export class HoldPlacer {
  /** Holds that are stuck behind one departure's row leave connections for everyone else. */
  private readonly turns = new TurnsByKey({
    atOnce: 3,
    maxWaitMs: 10_000,
    refusal: unavailable,
  });

  constructor(
    private readonly db: Database,
    private readonly settings: Settings,
    private readonly lock: BookingLock,
    private readonly rows: BookingRows,
    private readonly expiry: HoldExpiry,
  ) {}

  /** Runs `round`, which calls `place`, until it has not lost a race. The next round's read says why it lost. */
  inRounds<Result>(
    departureId: string,
    round: () => Promise<Result>,
  ): Promise<Result> {
    return this.turns.take(departureId, async () => {
      for (let count = 0; count < MAX_ROUNDS; count++) {
        try {
          return await round();
        } catch (error) {
          if (error instanceof OverdueHoldsInTheWay)
            await this.expiry.releaseOverdue({ wait: true });
          else if (!isLostRace(error)) throw error;
        }
      }
      throw new ApiError(
        409,
        'busy',
        'Another change got in the way. Try again.',
      );
    });
  }

  /** Call within `inRounds`. `complete` runs on a new booking, in the transaction that stores it. */
  async place(
    request: HoldRequest,
    now: Date,
    complete?: (locked: LockedBooking) => Promise<void>,
  ): Promise<PlacedHold> {
    const [prospect] = await this.db.query<HoldProspect>(
      ...prospectStatement(request, now),
    );
    if (prospect.earlierId) {
      const [booking] = await this.rows.findMany([prospect.earlierId]);
      requireSameOrder(booking, request);
      return { booking, isNew: false };
    }
    const draft = this.admit(request, prospect, now);
    return { booking: await this.lock.place(draft, complete), isNew: true };
  }

  private admit(
    request: HoldRequest,
    prospect: HoldProspect,
    now: Date,
  ): Booking {
    const { copy, freeSlot, hasOverdueHolds } = prospect;
    if (!copy) throw notFound('departure');
    const isOwnHold = request.channel === 'app';
    const { date } = copy.offer.departure;
    const isWalkIn = !isOwnHold && date === todayInJapan(now);
    if (!isWalkIn && !isOnSale(date, now)) throw checkoutError('sales_closed');
    const draft = draftBooking(request, copy, {
      createdAt: now,
      holdExpiresAt: new Date(now.getTime() + this.settings.holdSeconds * 1000),
      holdSlot: isOwnHold ? freeSlot : null,
    });
    const short = shortIds(copy.offer, stockNeeds(draft, draft));
    const lacksSlot = isOwnHold && freeSlot === null;
    if (hasOverdueHolds && (short.length > 0 || lacksSlot))
      throw new OverdueHoldsInTheWay();
    if (short.length > 0) throw shortageError('sold_out', draft, short);
    if (lacksSlot) throw checkoutError('too_many_holds');
    if (isOwnHold) this.refuseHoarding(prospect, partySize(draft));
    requireSeenTotal(request.totalYen, draft.totalYen);
    return draft;
  }

  private refuseHoarding(
    { recentlyAbandoned, unpaidSeatSeconds }: HoldProspect,
    seats: number,
  ): void {
    const unpaidSeats = unpaidSeatSeconds / this.settings.holdSeconds + seats;
    if (recentlyAbandoned >= ABANDON_LIMIT.max)
      throw checkoutError('too_many_requests');
    if (unpaidSeats > UNPAID_SEAT_LIMIT.max)
      throw checkoutError('too_many_unpaid');
  }
}

function isLostRace(error: unknown): boolean {
  return (
    error instanceof StockShortage ||
    LOST_RACES.includes((error as DatabaseError).code ?? '')
  );
}

/** The first release stored its keys with no fingerprint. */
function requireSameOrder(
  { id, requestFingerprint, departureId }: Booking,
  request: HoldRequest,
): void {
  const isSame = requestFingerprint
    ? requestFingerprint === request.attempt?.fingerprint
    : departureId === request.departureId;
  if (!isSame)
    throw checkoutError('key_reused', { 'Idempotency-Key': `used_for:${id}` });
}
