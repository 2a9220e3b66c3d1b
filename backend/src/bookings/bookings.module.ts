import { Module } from '@nestjs/common';
import { BookingAccess } from './booking-access';
import { BookingViews } from './booking-views';

@Module({
  providers: [BookingAccess, BookingViews],
  exports: [BookingAccess, BookingViews],
})
export class BookingsModule {}
