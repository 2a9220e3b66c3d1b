import { Injectable } from '@nestjs/common';
import type { CreateStaffBookingDto } from '@travel-booking/contract';
import type { Booking } from '../../bookings/booking.entity';
import { PaymentBook } from '../../bookings/payment-book';
import type { Actor } from '../../common/access';
import type { KeyedAttempt } from '../../common/attempt';
import { Clock } from '../../common/clock';
import { Database } from '../../database/database';
import { UsersService } from '../../users/users.service';
import { Confirmation } from '../confirmation';
import { BookingEditor } from '../details/booking-editor';
import { HoldPlacer } from '../holding/hold-placer';

export interface StaffSaleOptions {
  attempt?: KeyedAttempt | null;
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
    private readonly placer: HoldPlacer,
    private readonly editor: BookingEditor,
    private readonly payments: PaymentBook,
    private readonly confirmation: Confirmation,
  ) {}

  create(
    agent: Actor,
    { email, travellers, contact, ...order }: CreateStaffBookingDto,
    { attempt, soldAt = this.clock.now() }: StaffSaleOptions = {},
  ): Promise<Booking> {
    const sell = async (): Promise<Booking> => {
      const member = await this.users.findOrCreateByEmail(email);
      const { booking } = await this.placer.place(
        { ...order, userId: member.id, createdBy: agent.id, attempt },
        soldAt,
        async (locked) => {
          const { id: bookingId, totalYen: amountYen } = locked.booking;
          await this.editor.apply(locked, { travellers, contact });
          await locked.stamp(agent);
          await this.payments.takeByHand(
            { bookingId, changeId: null, amountYen },
            soldAt,
          );
          await this.confirmation.confirm(locked, soldAt);
        },
      );
      return booking;
    };
    return this.placer.inRounds(order.departureId, () =>
      this.db.transaction(sell),
    );
  }
}
