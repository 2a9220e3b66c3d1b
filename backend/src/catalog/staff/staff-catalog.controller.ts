import { Controller } from '@nestjs/common';
import * as dto from '@travel-booking/contract';
import {
  keptOfAccommodation,
  keptOfLeg,
  keptOfProduct,
  keptOfRoomPlan,
} from './left-out';
import { datedStockRoutes, recordRoutes } from './record-routes';
import { StaffAccommodationsService } from './staff-accommodations.service';
import {
  StaffLegAllotmentsService,
  StaffRoomAllotmentsService,
} from './staff-allotments.service';
import { StaffDepartureAreasService } from './staff-departure-areas.service';
import { StaffDeparturesService } from './staff-departures.service';
import { StaffDestinationsService } from './staff-destinations.service';
import { StaffLegsService } from './staff-legs.service';
import { StaffProductsService } from './staff-products.service';
import { StaffRoomPlansService } from './staff-room-plans.service';

@Controller('staff/destinations')
class StaffDestinationsController extends recordRoutes({
  service: StaffDestinationsService,
  writers: 'agent',
  // Editors choose among them for a coupon.
  readers: 'staff',
  query: dto.SearchPageQueryDto,
  page: dto.StaffDestinationPageDto,
  input: dto.DestinationInputDto,
  edit: dto.DestinationEditDto,
  record: dto.StaffDestinationDto,
}) {}

@Controller('staff/departure-areas')
class StaffDepartureAreasController extends recordRoutes({
  service: StaffDepartureAreasService,
  writers: 'agent',
  query: dto.SearchPageQueryDto,
  page: dto.StaffDepartureAreaPageDto,
  input: dto.DepartureAreaInputDto,
  edit: dto.DepartureAreaEditDto,
  record: dto.StaffDepartureAreaDto,
}) {}

@Controller('staff/accommodations')
class StaffAccommodationsController extends recordRoutes({
  service: StaffAccommodationsService,
  writers: 'agent',
  query: dto.SearchPageQueryDto,
  page: dto.StaffAccommodationPageDto,
  input: dto.AccommodationInputDto,
  edit: dto.AccommodationEditDto,
  record: dto.StaffAccommodationDto,
  kept: keptOfAccommodation,
}) {}

@Controller('staff/room-plans')
class StaffRoomPlansController extends recordRoutes({
  service: StaffRoomPlansService,
  writers: 'agent',
  query: dto.RoomPlanQueryDto,
  page: dto.StaffRoomPlanPageDto,
  input: dto.RoomPlanInputDto,
  edit: dto.RoomPlanEditDto,
  record: dto.StaffRoomPlanDto,
  kept: keptOfRoomPlan,
}) {}

@Controller('staff/legs')
class StaffLegsController extends recordRoutes({
  service: StaffLegsService,
  writers: 'agent',
  query: dto.LegQueryDto,
  page: dto.StaffLegPageDto,
  input: dto.LegInputDto,
  edit: dto.LegEditDto,
  record: dto.StaffLegDto,
  kept: keptOfLeg,
}) {}

@Controller('staff/products')
class StaffProductsController extends recordRoutes({
  service: StaffProductsService,
  writers: 'agent',
  query: dto.StaffProductQueryDto,
  page: dto.StaffProductRowPageDto,
  input: dto.ProductInputDto,
  edit: dto.ProductEditDto,
  record: dto.StaffProductDto,
  kept: keptOfProduct,
}) {}

@Controller('staff/departures')
class StaffDeparturesController extends datedStockRoutes({
  service: StaffDeparturesService,
  writers: 'agent',
  query: dto.StaffDepartureQueryDto,
  page: dto.StaffDeparturePageDto,
  input: dto.DepartureInputDto,
  edit: dto.DepartureEditDto,
  record: dto.StaffDepartureDto,
  range: dto.DepartureRangeDto,
}) {}

const ALLOTMENTS = {
  writers: 'agent',
  query: dto.AllotmentQueryDto,
  page: dto.StaffAllotmentPageDto,
  input: dto.AllotmentInputDto,
  edit: dto.AllotmentEditDto,
  record: dto.StaffAllotmentDto,
  range: dto.AllotmentRangeDto,
} as const;

@Controller('staff/leg-allotments')
class StaffLegAllotmentsController extends datedStockRoutes({
  ...ALLOTMENTS,
  service: StaffLegAllotmentsService,
}) {}

@Controller('staff/room-allotments')
class StaffRoomAllotmentsController extends datedStockRoutes({
  ...ALLOTMENTS,
  service: StaffRoomAllotmentsService,
}) {}

export const STAFF_CATALOG_CONTROLLERS = [
  StaffDestinationsController,
  StaffDepartureAreasController,
  StaffAccommodationsController,
  StaffRoomPlansController,
  StaffLegsController,
  StaffProductsController,
  StaffDeparturesController,
  StaffLegAllotmentsController,
  StaffRoomAllotmentsController,
];
