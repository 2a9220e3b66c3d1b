import { Injectable } from '@nestjs/common';
import type { CreateStaffBookingDto } from '@travel-booking/contract';
import { randomUUID } from 'node:crypto';
import type { Booking } from '../../bookings/booking.entity';
import { Payment } from '../../bookings/payment.entity';
import { HoldsService } from '../../catalog/holds/holds.service';
import type { Actor } from '../../common/access';
import { Clock } from '../../common/clock';
import { Database } from '../../database/database';
import { writeRows } from '../../database/write-rows';
import { UsersService } from '../../users/users.service';
import { BookingLock } from '../booking-lock';
import { requireSeenTotal } from '../checkout-error';
import { Confirmation } from '../confirmation';
import { BookingEditor } from '../details/booking-editor';
import { HoldPlacer } from '../holding/hold-placer';

export interface StaffSaleOptions {
  requestKey?: string | null;
  /** When the sale was made, if not now. */
  soldAt?: Date;
}

/** Records a store or web sale: the same hold, details and confirmation as the app's, in one transaction. */
@Injectable()
export class StaffBookingsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly users: UsersService,
    private readonly holds: HoldsService,
    private readonly placer: HoldPlacer,
    private readonly lock: BookingLock,
    private readonly editor: BookingEditor,
    private readonly confirmation: Confirmation,
  ) {}

  async create(
    agent: Actor,
    order: CreateStaffBookingDto,
    { requestKey = null, soldAt = this.clock.now() }: StaffSaleOptions = {},
  ): Promise<Booking> {
    const {
      email,
      channel,
      departureId,
      adults,
      children,
      travellers,
      contact,
      options,
      totalYen,
    } = order;
    await this.holds.releaseOverdue();
    return this.db.transaction(async () => {
      if (requestKey)
        await this.db.query('select pg_advisory_xact_lock(hashtext($1))', [
          agent.id + requestKey,
        ]);
      const member = await this.users.findOrCreateByEmail(email);
      const placed = await this.placer.place(
        {
          departureId,
          adults,
          children,
          channel,
          userId: member.id,
          createdBy: agent.id,
          requestKey,
        },
        soldAt,
      );
      if (!placed.isNew) return placed.booking;
      return this.lock.asSystem(placed.booking.id, async (sale) => {
        const { booking } = sale;
        await this.editor.apply(sale, { travellers, contact, options });
        requireSeenTotal(totalYen, booking.totalYen);
        Object.assign(booking, { updatedBy: agent.email, updatedAt: soldAt });
        await writeRows(this.db, Payment, [
          {
            id: randomUUID(),
            bookingId: booking.id,
            amountYen: booking.totalYen,
            status: 'paid',
            method: 'elsewhere',
            accepted: true,
            paidAt: soldAt,
            createdAt: soldAt,
            failure: null,
            gatewayRef: null,
            nextCheckAt: null,
          },
        ]);
        await this.confirmation.confirm(booking, soldAt);
        return booking;
      });
    });
  }
}
