import { Injectable } from '@nestjs/common';
import {
  marketOfCountry,
  type DestinationInputDto,
  type FieldProblems,
  type Page,
  type SearchPageQueryDto,
  type StaffDestinationDto,
} from '@travel-booking/contract';
import { placesWithinSql } from '../catalog-sql';
import { Destination } from '../entities';
import { listEntities, textOf } from './staff-lists';
import { StaffRecords } from './staff-records';

@Injectable()
export class StaffDestinationsService extends StaffRecords<
  Destination,
  DestinationInputDto,
  StaffDestinationDto
> {
  protected readonly entity = Destination;
  protected readonly what = 'destination';

  list(query: SearchPageQueryDto): Promise<Page<StaffDestinationDto>> {
    const searched = textOf(
      'name',
      'name_ja',
      'region',
      `array_to_string(aliases, ' ')`,
    );
    return listEntities(
      this.db,
      Destination,
      { table: 'destination', sortKey: 'name', searched },
      query,
      this.present,
    );
  }

  protected present(destinations: Destination[]): StaffDestinationDto[] {
    return destinations.map((destination) => {
      const { searchKeys, regionKey, ...fields } = destination;
      return { ...fields, ...destination.staffFields() };
    });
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
