import { Module } from '@nestjs/common';
import { BookingAccess } from './booking-access';
import { BookingErasure } from './booking-erasure';
import { BookingRows } from './booking-rows';
import { BookingViews } from './booking-views';
import { TripStatusService } from './trip-status.service';

@Module({
  providers: [
    BookingAccess,
    BookingErasure,
    BookingRows,
    BookingViews,
    TripStatusService,
  ],
  exports: [
    BookingAccess,
    BookingErasure,
    BookingRows,
    BookingViews,
    TripStatusService,
  ],
})
export class BookingsModule {}
