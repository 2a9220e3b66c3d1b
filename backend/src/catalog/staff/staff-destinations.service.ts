import { Injectable } from '@nestjs/common';
import {
  marketOfCountry,
  type DestinationInputDto,
  type FieldProblems,
  type StaffDestinationDto,
} from '@travel-booking/contract';
import { placesWithinSql } from '../catalog-sql';
import { Destination } from '../entities';
import { asStored, NamedRecords } from './named-records';
import { textOf, type Listing } from './staff-lists';

@Injectable()
export class StaffDestinationsService extends NamedRecords<
  Destination,
  DestinationInputDto,
  StaffDestinationDto
> {
  protected readonly entity = Destination;
  protected readonly what = 'destination';

  protected listing(): Listing {
    return {
      table: 'destination',
      sortKey: 'name',
      searched: textOf(
        'name',
        'name_ja',
        'region',
        `array_to_string(aliases, ' ')`,
      ),
    };
  }

  protected present(destinations: Destination[]): StaffDestinationDto[] {
    return asStored(destinations).map(
      ({ searchKeys, regionKey, ...fields }) => fields,
    );
  }

  protected override async problemsOf(
    input: DestinationInputDto,
    before?: Destination,
  ): Promise<FieldProblems> {
    const problems = {
      ...(await this.unknownReference(
        'parentId',
        'destination',
        input.parentId,
      )),
      ...(await this.unknownReference('pictureId', 'picture', input.pictureId)),
    };
    if (!before) return problems;
    if (
      await this.exists(
        `destination where id = $2 and id = any(${placesWithinSql('$1::uuid')})`,
        before.id,
        input.parentId,
      )
    )
      problems.parentId = 'inside_itself';
    if (
      await this.exists(
        'product where destination_id = $1 and market <> $2',
        before.id,
        marketOfCountry(input.country),
      )
    )
      problems.country = 'fixed_by_products';
    return problems;
  }
}
