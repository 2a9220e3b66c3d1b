import { Injectable } from '@nestjs/common';
import type {
  AccommodationInputDto,
  FieldProblems,
  StaffAccommodationDto,
} from '@travel-booking/contract';
import type { PictureUse } from '../../media/keep-pictures';
import { Accommodation } from '../entities';
import { textOf } from '../word-search';
import { asStored, NamedRecords } from './named-records';
import type { Listing } from './staff-lists';

@Injectable()
export class StaffAccommodationsService extends NamedRecords<
  Accommodation,
  AccommodationInputDto,
  StaffAccommodationDto
> {
  protected readonly entity = Accommodation;
  protected readonly what = 'accommodation';
  protected readonly present = asStored;

  protected listing(): Listing {
    return {
      table: 'accommodation',
      sortKey: 'name',
      searched: textOf('name', 'name_ja', 'address', 'address_ja'),
    };
  }

  protected override problemsOf({
    pictureId,
  }: AccommodationInputDto): Promise<FieldProblems> {
    return this.unknownReference('pictureId', 'picture', pictureId);
  }

  protected override picturesOf(input: AccommodationInputDto): PictureUse {
    return { ids: [input.pictureId], isPublic: true };
  }

  protected override columnsOf(input: AccommodationInputDto): object {
    return { ...input, facilities: [...new Set(input.facilities)] };
  }

  protected override isBooked({ id }: Accommodation): Promise<boolean> {
    return this.exists(`booking where product ->> 'accommodationId' = $1`, id);
  }
}
