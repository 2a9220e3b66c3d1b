import { Injectable } from '@nestjs/common';
import {
  CHOICE_FIELDS,
  tripStatusAt,
  type BookingDto,
  type HeldAgainDto,
  type HoldSeatsDto,
} from '@travel-booking/contract';
import { BookingAccess } from '../../bookings/booking-access';
import { toBookingDto } from '../../bookings/booking-dto';
import { BookingViews } from '../../bookings/booking-views';
import { Booking } from '../../bookings/booking.entity';
import { Traveller } from '../../bookings/traveller.entity';
import { DeparturesService } from '../../catalog/departures/departures.service';
import { HoldsService } from '../../catalog/holds/holds.service';
import type { Actor } from '../../common/access';
import { Clock } from '../../common/clock';
import { Database } from '../../database/database';
import { BookingLock } from '../booking-lock';
import { checkoutError } from '../checkout-error';
import { BookingEditor } from '../details/booking-editor';
import { chosenId, stillAvailable } from '../details/choices';
import { OpenCheckouts } from '../payments/open-checkouts';
import { HoldPlacer, type PlacedHold } from './hold-placer';

/** A member's holds: taking one, finding it again, its expiry, and holding again. */
@Injectable()
export class BookingHoldsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly departures: DeparturesService,
    private readonly placer: HoldPlacer,
    private readonly access: BookingAccess,
    private readonly lock: BookingLock,
    private readonly editor: BookingEditor,
    private readonly checkouts: OpenCheckouts,
    private readonly views: BookingViews,
    private readonly holds: HoldsService,
  ) {
    holds.onExpired((ids) => this.expire(ids));
  }

  async hold(
    member: Actor,
    seats: HoldSeatsDto,
    requestKey: string | null,
  ): Promise<BookingDto> {
    const { booking, isNew } = await this.place(member, seats, requestKey);
    return isNew
      ? toBookingDto(booking, booking.createdAt)
      : this.views.of(booking);
  }

  async liveHolds(member: Actor): Promise<BookingDto[]> {
    const where = {
      userId: member.id,
      status: 'held' as const,
      holdExpiresAt: { $gt: this.clock.now() },
    };
    return this.views.ofMany(
      await this.db.em.find(Booking, where, { orderBy: { createdAt: 'desc' } }),
    );
  }

  /** Repeating it gives the same new booking, for as long as that one stands. */
  async holdAgain(member: Actor, id: string): Promise<HeldAgainDto> {
    const old = await this.access.owned(member, id);
    if (old.confirmedAt) throw checkoutError('already_confirmed');
    if (tripStatusAt(old, this.clock.now()) === 'held')
      throw checkoutError('still_held');
    await this.holds.releaseOverdue();
    let placed = old;
    do {
      placed = (
        await this.place(
          member,
          { ...old, totalYen: undefined },
          `again:${placed.id}`,
        )
      ).booking;
    } while (placed.status === 'cancelled');
    const booking = await this.carryOver(old, placed.id);
    const lostChoices = CHOICE_FIELDS.filter(
      (field) => chosenId(booking, field) !== chosenId(old, field),
    );
    return { ...(await this.views.of(booking)), lostChoices };
  }

  private place(
    member: Actor,
    { departureId, adults, children, totalYen }: HoldSeatsDto,
    requestKey: string | null,
  ): Promise<PlacedHold> {
    return this.placer.place(
      {
        departureId,
        adults,
        children,
        totalYen,
        userId: member.id,
        createdBy: member.id,
        channel: 'app',
        requestKey,
      },
      this.clock.now(),
    );
  }

  /** One transaction, skipped once names are there, so a repeated request undoes no later edit. */
  private async carryOver(old: Booking, id: string): Promise<Booking> {
    const { travellers, contact, options } = await this.views.of(old);
    return this.lock.asSystem(id, async (sale) => {
      const { booking } = sale;
      if (
        booking.status !== 'held' ||
        (await this.db.em.count(Traveller, { bookingId: id })) > 0
      )
        return booking;
      const offer = await this.departures.offer(booking.departureId);
      await this.editor.apply(sale, {
        travellers: travellers.length > 0 ? travellers : undefined,
        contact: contact ?? undefined,
        options: {
          ...stillAvailable(old, offer),
          seatPreference: options.seatPreference,
          request: options.request,
        },
      });
      return booking;
    });
  }

  private async expire(ids: string[]): Promise<void> {
    await this.db.query(
      `update booking set status = 'cancelled', cancel_reason = 'expired', cancelled_at = hold_expires_at where id = any ($1)`,
      [ids],
    );
    await this.checkouts.close(ids, 'expired');
  }
}
