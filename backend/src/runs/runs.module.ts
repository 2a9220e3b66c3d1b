import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module';
import { Timetables } from '../catalog/runs/timetables';
import { ItinerariesModule } from '../itineraries/itineraries.module';
import { NoticesModule } from '../notices/notices.module';
import { Riders } from './riders';
import { RunFollower } from './run-follower';
import { RunViews } from './run-views';
import { RunsService } from './runs.service';
import { StaffRunsController } from './staff-runs.controller';

@Module({
  imports: [BookingsModule, ItinerariesModule, NoticesModule],
  controllers: [StaffRunsController],
  providers: [Timetables, Riders, RunViews, RunsService, RunFollower],
  exports: [Riders, RunViews],
})
export class RunsModule {}
