import { Injectable } from '@nestjs/common';
import {
  marketOfCountry,
  type DestinationInputDto,
  type FieldProblems,
  type StaffDestinationDto,
} from '@travel-booking/contract';
import type { Actor } from '../../common/access';
import type { PictureUse } from '../../media/keep-pictures';
import { Picture } from '../../media/picture.entity';
import { placesWithinSql } from '../catalog-sql';
import { Destination, Product } from '../entities';
import { textOf } from '../../database/word-search';
import { asStored, NamedRecords } from './named-records';
import type { Listing } from './staff-lists';

type NameListener = (destinationId: string) => Promise<void>;

@Injectable()
export class StaffDestinationsService extends NamedRecords<
  Destination,
  DestinationInputDto,
  StaffDestinationDto
> {
  protected readonly entity = Destination;
  protected readonly what = 'destination';
  private readonly nameListeners: NameListener[] = [];

  /** Called in the transaction that renames or deletes a destination. */
  onNameChange(listener: NameListener): void {
    this.nameListeners.push(listener);
  }

  override update(
    actor: Actor,
    id: string,
    edit: DestinationInputDto & { version: number },
  ): Promise<StaffDestinationDto> {
    return this.db.transaction(async (em) => {
      const { version, name, nameJa } = edit;
      const keepsNames = await em.count(Destination, {
        id,
        version,
        name,
        nameJa,
      });
      const saved = await super.update(actor, id, edit);
      if (!keepsNames) await this.announceNameChange(id);
      return saved;
    });
  }

  override remove(id: string): Promise<void> {
    return this.db.transaction(async () => {
      await super.remove(id);
      await this.announceNameChange(id);
    });
  }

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
      ...(await this.unknownReference('parentId', Destination, input.parentId)),
      ...(await this.unknownReference('pictureId', Picture, input.pictureId)),
    };
    if (!before) return problems;
    if (
      await this.db.queryOne(
        `select where $2::uuid = any(${placesWithinSql('$1::uuid')})`,
        [before.id, input.parentId],
      )
    )
      problems.parentId = 'inside_itself';
    if (
      await this.db.em.count(Product, {
        destinationId: before.id,
        market: { $ne: marketOfCountry(input.country) },
      })
    )
      problems.country = 'fixed_by_products';
    return problems;
  }

  protected override picturesOf(input: DestinationInputDto): PictureUse {
    return { ids: [input.pictureId], isPublic: true };
  }

  private async announceNameChange(id: string): Promise<void> {
    for (const listener of this.nameListeners) await listener(id);
  }
}
