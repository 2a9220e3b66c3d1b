import type { CatalogFormParams } from '../../components/staff/catalog';
import type { AllotmentKind } from '../../services/staff/staff-catalog-service';
import type { Access, Area, Route } from '../area';
import { staffScreen, type StaffScreenName } from '../staff-screen';

type AllotmentOwner = { kind: AllotmentKind; ownerId: string };

/** An `id` of "new" opens an empty form. */
export type StaffParams = {
  Staff: undefined;
  StaffBookings: { departureId?: string } | undefined;
  StaffBooking: { bookingId: string };
  StaffBookingDetails: { bookingId: string };
  StaffNewBooking: undefined;
  StaffRefunds: { q?: string } | undefined;
  StaffProducts: undefined;
  StaffProduct: CatalogFormParams;
  StaffDepartures: { productId: string };
  StaffDeparture: { productId: string; id: string };
  StaffDepartureRange: { productId: string };
  StaffReprice: { productId: string };
  StaffProductStop: { productId: string };
  StaffAccommodationStop: { accommodationId: string };
  StaffLegStop: { legId: string };
  StaffRuns: undefined;
  StaffRunDates: { legId: string };
  StaffRun: { legId: string; date: string };
  StaffLegs: undefined;
  StaffLeg: CatalogFormParams;
  StaffAccommodations: undefined;
  StaffAccommodation: CatalogFormParams;
  StaffRoomPlans: { accommodationId: string };
  StaffRoomPlan: CatalogFormParams & { accommodationId: string };
  StaffAllotments: AllotmentOwner;
  StaffAllotment: AllotmentOwner & { id: string };
  StaffAllotmentRange: AllotmentOwner;
  StaffDestinations: undefined;
  StaffDestination: CatalogFormParams;
  StaffAreas: undefined;
  StaffArea: CatalogFormParams;
  StaffSheets: undefined;
  StaffReports: undefined;
  StaffCoupons: undefined;
  StaffCoupon: CatalogFormParams;
};

function route(
  path: string,
  screen: StaffScreenName,
  access: Access = 'agent',
): Route {
  return {
    path,
    access,
    screen: staffScreen(screen),
  };
}

export const staffArea: Area<StaffParams> = {
  routes: {
    Staff: route('staff', 'StaffMenuScreen', 'staff'),
    StaffBookings: route('staff/bookings', 'BookingsScreen'),
    StaffBooking: route('staff/bookings/:bookingId', 'BookingScreen'),
    StaffBookingDetails: route(
      'staff/bookings/:bookingId/details',
      'BookingDetailsScreen',
    ),
    StaffNewBooking: route('staff/new-booking', 'NewBookingScreen'),
    StaffRefunds: route('staff/refunds', 'RefundsScreen'),
    StaffProducts: route('staff/products', 'ProductsScreen'),
    StaffProduct: route('staff/products/:id', 'ProductScreen'),
    StaffDepartures: route(
      'staff/products/:productId/departures',
      'DeparturesScreen',
    ),
    StaffDeparture: route(
      'staff/products/:productId/departures/:id',
      'DepartureScreen',
    ),
    StaffDepartureRange: route(
      'staff/products/:productId/dates',
      'DepartureRangeScreen',
    ),
    StaffReprice: route('staff/products/:productId/prices', 'RepriceScreen'),
    StaffProductStop: route(
      'staff/products/:productId/stop-sales',
      'StopSaleScreen',
    ),
    StaffAccommodationStop: route(
      'staff/accommodations/:accommodationId/stop-sales',
      'StopSaleScreen',
    ),
    StaffLegStop: route('staff/legs/:legId/stop-sales', 'StopSaleScreen'),
    StaffRuns: route('staff/runs', 'RunServicesScreen'),
    StaffRunDates: route('staff/legs/:legId/runs', 'RunDatesScreen'),
    StaffRun: route('staff/legs/:legId/runs/:date', 'RunScreen'),
    StaffLegs: route('staff/legs', 'LegsScreen'),
    StaffLeg: route('staff/legs/:id', 'LegScreen'),
    StaffAccommodations: route('staff/accommodations', 'AccommodationsScreen'),
    StaffAccommodation: route(
      'staff/accommodations/:id',
      'AccommodationScreen',
    ),
    StaffRoomPlans: route(
      'staff/accommodations/:accommodationId/plans',
      'RoomPlansScreen',
    ),
    StaffRoomPlan: route(
      'staff/accommodations/:accommodationId/plans/:id',
      'RoomPlanScreen',
    ),
    StaffAllotments: route(
      'staff/allotments/:kind/:ownerId',
      'AllotmentsScreen',
    ),
    StaffAllotment: route(
      'staff/allotments/:kind/:ownerId/days/:id',
      'AllotmentScreen',
    ),
    StaffAllotmentRange: route(
      'staff/allotments/:kind/:ownerId/dates',
      'AllotmentRangeScreen',
    ),
    StaffDestinations: route('staff/destinations', 'DestinationsScreen'),
    StaffDestination: route('staff/destinations/:id', 'DestinationScreen'),
    StaffAreas: route('staff/departure-areas', 'AreasScreen'),
    StaffArea: route('staff/departure-areas/:id', 'AreaScreen'),
    StaffSheets: route('staff/sheets', 'SheetsScreen'),
    StaffReports: route('staff/lists', 'ReportsScreen'),
    StaffCoupons: route('staff/coupons', 'CouponsScreen', 'editor'),
    StaffCoupon: route('staff/coupons/:id', 'CouponScreen', 'editor'),
  },
};
