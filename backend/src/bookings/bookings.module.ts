import { Module } from '@nestjs/common';
import { BookingAccess } from './booking-access';
import { BookingErasure } from './booking-erasure';
import { BookingViews } from './booking-views';
import { TripStatusService } from './trip-status.service';

@Module({
  providers: [BookingAccess, BookingErasure, BookingViews, TripStatusService],
  exports: [BookingAccess, BookingErasure, BookingViews, TripStatusService],
})
export class BookingsModule {}
