import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module';
import { CouponsModule } from '../coupons/coupons.module';
import { TripsController } from './trips.controller';
import { TripsService } from './trips.service';

@Module({
  imports: [BookingsModule, CouponsModule],
  controllers: [TripsController],
  providers: [TripsService],
})
export class TripsModule {}
