import { Injectable } from '@nestjs/common';
import type {
  DepartureAreaInputDto,
  StaffDepartureAreaDto,
} from '@travel-booking/contract';
import { DepartureArea } from '../entities';
import { textOf } from '../../database/word-search';
import { asStored, NamedRecords } from './named-records';
import type { Listing } from './staff-lists';

@Injectable()
export class StaffDepartureAreasService extends NamedRecords<
  DepartureArea,
  DepartureAreaInputDto,
  StaffDepartureAreaDto
> {
  protected readonly entity = DepartureArea;
  protected readonly what = 'departure area';
  protected readonly present = asStored;

  protected listing(): Listing {
    return {
      table: 'departure_area',
      sortKey: `lpad(position::text, 3, '0') || name`,
      searched: textOf('name', 'name_ja'),
    };
  }
}
