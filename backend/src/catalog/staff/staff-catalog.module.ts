import { Module } from '@nestjs/common';
import { StaffAccommodationsController } from './staff-accommodations.controller';
import { StaffAccommodationsService } from './staff-accommodations.service';
import {
  StaffLegAllotmentsController,
  StaffRoomAllotmentsController,
} from './staff-allotments.controller';
import {
  StaffLegAllotmentsService,
  StaffRoomAllotmentsService,
} from './staff-allotments.service';
import { StaffDepartureAreasController } from './staff-departure-areas.controller';
import { StaffDepartureAreasService } from './staff-departure-areas.service';
import { StaffDeparturesController } from './staff-departures.controller';
import { StaffDeparturesService } from './staff-departures.service';
import { StaffDestinationsController } from './staff-destinations.controller';
import { StaffDestinationsService } from './staff-destinations.service';
import { StaffLegsController } from './staff-legs.controller';
import { StaffLegsService } from './staff-legs.service';
import { StaffProductsController } from './staff-products.controller';
import { StaffProductsService } from './staff-products.service';
import { StaffRoomPlansController } from './staff-room-plans.controller';
import { StaffRoomPlansService } from './staff-room-plans.service';

const SERVICES = [
  StaffDestinationsService,
  StaffDepartureAreasService,
  StaffAccommodationsService,
  StaffRoomPlansService,
  StaffLegsService,
  StaffProductsService,
  StaffDeparturesService,
  StaffLegAllotmentsService,
  StaffRoomAllotmentsService,
];

@Module({
  controllers: [
    StaffDestinationsController,
    StaffDepartureAreasController,
    StaffAccommodationsController,
    StaffRoomPlansController,
    StaffLegsController,
    StaffProductsController,
    StaffDeparturesController,
    StaffLegAllotmentsController,
    StaffRoomAllotmentsController,
  ],
  providers: SERVICES,
  exports: SERVICES,
})
export class StaffCatalogModule {}
