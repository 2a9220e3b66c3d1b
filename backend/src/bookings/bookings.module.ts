import { Module } from '@nestjs/common';
import { BookingAccess } from './booking-access';
import { BookingViews } from './booking-views';
import { TripStatusService } from './trip-status.service';

@Module({
  providers: [BookingAccess, BookingViews, TripStatusService],
  exports: [BookingAccess, BookingViews, TripStatusService],
})
export class BookingsModule {}
