import { Module } from '@nestjs/common';
import { HoldsModule } from '../catalog/holds/holds.module';
import { BookingAccess } from './booking-access';
import { BookingErasure } from './booking-erasure';
import { BookingLock } from './booking-lock';
import { BookingRows } from './booking-rows';
import { BookingViews } from './booking-views';
import { HoldExpiry } from './hold-expiry';
import { PaymentBook } from './payment-book';
import { RefundBook } from './refund-book';
import { TripStatusService } from './trip-status.service';

const SHARED = [
  BookingAccess,
  BookingErasure,
  BookingLock,
  BookingRows,
  BookingViews,
  HoldExpiry,
  PaymentBook,
  RefundBook,
];

@Module({
  imports: [HoldsModule],
  providers: [...SHARED, TripStatusService],
  exports: SHARED,
})
export class BookingsModule {}
