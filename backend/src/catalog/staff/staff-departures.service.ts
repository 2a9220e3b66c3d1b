import { Injectable } from '@nestjs/common';
import {
  seatsLeft,
  type DepartureEditDto,
  type DepartureInputDto,
  type Page,
  type StaffDepartureDto,
  type StaffDepartureQueryDto,
} from '@travel-booking/contract';
import { Departure, Product } from '../entities';
import { DatedStock, type StockTable } from './dated-stock';

export const DEPARTURES: StockTable<DepartureInputDto> = {
  name: 'departure',
  ownerEntity: Product,
  owner: ['product_id', 'productId'],
  total: ['seats_total', 'seatsTotal'],
  prices: [
    ['price_per_adult', 'pricePerAdult'],
    ['price_per_child', 'pricePerChild'],
  ],
  taken: 'seats_held + seats_sold',
};

@Injectable()
export class StaffDeparturesService extends DatedStock<
  Departure,
  DepartureInputDto,
  StaffDepartureDto
> {
  protected readonly entity = Departure;
  protected readonly what = 'departure';
  protected readonly table = DEPARTURES;

  list(query: StaffDepartureQueryDto): Promise<Page<StaffDepartureDto>> {
    return this.listDays({ productId: query.productId }, query);
  }

  protected present(departures: Departure[]): StaffDepartureDto[] {
    return departures.map((departure) => ({
      ...departure,
      ...departure.staffFields(),
      seatsLeft: seatsLeft(departure),
    }));
  }

  protected override columnsOf({
    stopped,
    ...fields
  }: Omit<DepartureEditDto, 'version'>): object {
    return stopped === undefined ? fields : { ...fields, stopped };
  }

  protected override isBooked({ id }: Departure): Promise<boolean> {
    return this.hasBookingWhere(
      `departure_id = $1 and (status = 'held' or confirmed_at is not null)`,
      id,
    );
  }
}
