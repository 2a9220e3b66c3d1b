import { Injectable } from '@nestjs/common';
import type {
  AccommodationInputDto,
  FieldProblems,
  Page,
  SearchPageQueryDto,
  StaffAccommodationDto,
} from '@travel-booking/contract';
import { Accommodation } from '../entities';
import { listEntities, textOf, type Listing } from './staff-lists';
import { StaffRecords } from './staff-records';

const LISTING: Listing = {
  table: 'accommodation',
  sortKey: 'name',
  searched: textOf('name', 'name_ja', 'address', 'address_ja'),
};

@Injectable()
export class StaffAccommodationsService extends StaffRecords<
  Accommodation,
  AccommodationInputDto,
  StaffAccommodationDto
> {
  protected readonly entity = Accommodation;
  protected readonly what = 'accommodation';

  list(query: SearchPageQueryDto): Promise<Page<StaffAccommodationDto>> {
    return listEntities(this.db, Accommodation, LISTING, query, this.present);
  }

  protected present(accommodations: Accommodation[]): StaffAccommodationDto[] {
    return accommodations.map((house) => ({
      ...house,
      ...house.staffFields(),
    }));
  }

  protected override problemsOf({
    pictureId,
  }: AccommodationInputDto): Promise<FieldProblems> {
    return this.unknownReference('pictureId', 'picture', pictureId);
  }

  protected override columnsOf(input: AccommodationInputDto): object {
    return { ...input, facilities: [...new Set(input.facilities)] };
  }

  protected override isBooked({ id }: Accommodation): Promise<boolean> {
    return this.exists(`booking where product ->> 'accommodationId' = $1`, id);
  }
}
