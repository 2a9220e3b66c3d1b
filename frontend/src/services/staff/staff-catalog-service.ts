import type {
  AccommodationInputDto,
  AirportDto,
  AllotmentInputDto,
  CreateCouponDto,
  DateRangeDto,
  DepartureAreaInputDto,
  DepartureInputDto,
  DestinationInputDto,
  LegInputDto,
  ProductInputDto,
  RangeResultDto,
  RoomPlanInputDto,
  StaffAccommodationDto,
  StaffAllotmentDto,
  StaffCouponDto,
  StaffDepartureAreaDto,
  StaffDepartureDto,
  StaffDestinationDto,
  StaffLegDto,
  StaffProductDto,
  StaffProductRowDto,
  StaffRoomPlanDto,
  StoppedDatesDto,
  StopSaleDto,
  StopSaleResultDto,
  StopSaleTargetDto,
} from '@travel-booking/contract';
import { apiClient } from '../api-client';
import type { OnceHeaders } from './send-once';
import { staffResource, staffSource, type StaffSource } from './staff-service';

export const staffDestinations = staffResource<
  StaffDestinationDto,
  DestinationInputDto
>('destinations');
export const staffAreas = staffResource<
  StaffDepartureAreaDto,
  DepartureAreaInputDto
>('departure-areas');
export const staffAccommodations = staffResource<
  StaffAccommodationDto,
  AccommodationInputDto
>('accommodations');
export const staffRoomPlans = staffResource<StaffRoomPlanDto, RoomPlanInputDto>(
  'room-plans',
);
export const staffLegs = staffResource<StaffLegDto, LegInputDto>('legs');
export const staffDepartures = staffResource<
  StaffDepartureDto,
  DepartureInputDto
>('departures');

export const staffCoupons = staffResource<StaffCouponDto, CreateCouponDto>(
  'coupons',
);
export const staffAirports = {
  name: 'airports',
  get: async (code: string): Promise<AirportDto> =>
    (await apiClient.get<AirportDto>(`/staff/airports/${code}`)).data,
};

/** Products are listed as rows, which hold less than the record. */
export const staffProductRows = staffSource<StaffProductRowDto>('products');
export const staffProducts = staffResource<StaffProductDto, ProductInputDto>(
  'products',
);

export type ProductTitle = Pick<
  StaffProductRowDto,
  'id' | 'title' | 'titleJa' | 'type' | 'nights'
>;
export const staffProductTitles: StaffSource<ProductTitle> & {
  get: (id: string) => Promise<ProductTitle>;
} = { ...staffProductRows, get: staffProducts.get };

export const staffAllotments = {
  leg: staffResource<StaffAllotmentDto, AllotmentInputDto>('leg-allotments'),
  room: staffResource<StaffAllotmentDto, AllotmentInputDto>('room-allotments'),
};
export type AllotmentKind = keyof typeof staffAllotments;

export async function saveRange(
  stock: { name: string },
  range: DateRangeDto,
  headers: OnceHeaders,
): Promise<RangeResultDto> {
  return (
    await apiClient.post<RangeResultDto>(`/staff/${stock.name}/range`, range, {
      headers,
    })
  ).data;
}

export async function fetchStoppedDates(
  params: StopSaleTargetDto,
): Promise<string[]> {
  return (await apiClient.get<StoppedDatesDto>('/staff/stop-sales', { params }))
    .data.dates;
}

/** Gives how many dates it changed. */
export async function stopSales(
  range: StopSaleDto,
  headers: OnceHeaders,
): Promise<number> {
  return (
    await apiClient.post<StopSaleResultDto>('/staff/stop-sales', range, {
      headers,
    })
  ).data.changed;
}
