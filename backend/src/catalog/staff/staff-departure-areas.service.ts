import { Injectable } from '@nestjs/common';
import type {
  DepartureAreaInputDto,
  Page,
  SearchPageQueryDto,
  StaffDepartureAreaDto,
} from '@travel-booking/contract';
import { DepartureArea } from '../entities';
import { listEntities, textOf, type Listing } from './staff-lists';
import { StaffRecords } from './staff-records';

const LISTING: Listing = {
  table: 'departure_area',
  sortKey: `lpad(position::text, 3, '0') || name`,
  searched: textOf('name', 'name_ja'),
};

@Injectable()
export class StaffDepartureAreasService extends StaffRecords<
  DepartureArea,
  DepartureAreaInputDto,
  StaffDepartureAreaDto
> {
  protected readonly entity = DepartureArea;
  protected readonly what = 'departure area';

  list(query: SearchPageQueryDto): Promise<Page<StaffDepartureAreaDto>> {
    return listEntities(this.db, DepartureArea, LISTING, query, this.present);
  }

  protected present(areas: DepartureArea[]): StaffDepartureAreaDto[] {
    return areas.map((area) => ({ ...area, ...area.staffFields() }));
  }
}
