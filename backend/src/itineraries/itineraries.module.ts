import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module';
import { HoldsModule } from '../catalog/holds/holds.module';
import { StaffCatalogModule } from '../catalog/staff/staff-catalog.module';
import { NoticesModule } from '../notices/notices.module';
import { RealtimeModule } from '../realtime/realtime.module';
import { AirportDelaysService } from './airport-delays.service';
import { InnEdits } from './inn-edits';
import { ItinerariesService } from './itineraries.service';
import { ItineraryRows } from './itinerary-rows';
import { StaffAirportDelaysController } from './staff-airport-delays.controller';
import { StaffAirportsController } from './staff-airports.controller';
import { StaffItinerariesController } from './staff-itineraries.controller';
import { TripAnnouncer } from './trip-announcer';

@Module({
  imports: [
    BookingsModule,
    HoldsModule,
    NoticesModule,
    RealtimeModule,
    StaffCatalogModule,
  ],
  controllers: [
    StaffItinerariesController,
    StaffAirportDelaysController,
    StaffAirportsController,
  ],
  providers: [
    InnEdits,
    ItineraryRows,
    ItinerariesService,
    AirportDelaysService,
    TripAnnouncer,
  ],
  exports: [ItinerariesService, AirportDelaysService, TripAnnouncer],
})
export class ItinerariesModule {}
