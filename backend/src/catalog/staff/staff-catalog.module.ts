import { Module } from '@nestjs/common';
import { BulkLegs } from './bulk/bulk-legs';
import {
  BulkDepartures,
  BulkLegAllotments,
  BulkRoomAllotments,
} from './bulk/bulk-stock';
import { StaffAccommodationsService } from './staff-accommodations.service';
import {
  StaffLegAllotmentsService,
  StaffRoomAllotmentsService,
} from './staff-allotments.service';
import { STAFF_CATALOG_CONTROLLERS } from './staff-catalog.controller';
import { StaffDepartureAreasService } from './staff-departure-areas.service';
import { StaffDeparturesService } from './staff-departures.service';
import { StaffDestinationsService } from './staff-destinations.service';
import { StaffLegsService } from './staff-legs.service';
import { StaffProductsService } from './staff-products.service';
import { StaffRoomPlansService } from './staff-room-plans.service';
import { StopSalesController } from './stop-sales.controller';
import { StopSalesService } from './stop-sales.service';

const SERVICES = [
  StopSalesService,
  StaffDestinationsService,
  StaffDepartureAreasService,
  StaffAccommodationsService,
  StaffRoomPlansService,
  StaffLegsService,
  StaffProductsService,
  StaffDeparturesService,
  StaffLegAllotmentsService,
  StaffRoomAllotmentsService,
  BulkDepartures,
  BulkLegs,
  BulkLegAllotments,
  BulkRoomAllotments,
];

@Module({
  controllers: [...STAFF_CATALOG_CONTROLLERS, StopSalesController],
  providers: SERVICES,
  exports: SERVICES,
})
export class StaffCatalogModule {}
