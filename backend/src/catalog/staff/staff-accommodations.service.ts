import { Injectable } from '@nestjs/common';
import type {
  AccommodationDto,
  AccommodationInputDto,
  FieldProblems,
  StaffAccommodationDto,
} from '@travel-booking/contract';
import type { Actor } from '../../common/access';
import { readRows } from '../../database/read-rows';
import type { PictureUse } from '../../media/keep-pictures';
import { Picture } from '../../media/picture.entity';
import { Accommodation } from '../entities';
import { textOf } from '../../database/word-search';
import { galleryProblems } from './gallery';
import { asStored, NamedRecords } from './named-records';
import type { Listing } from './staff-lists';

const LOCKED = 'where id = $1 for update';

type EditListener = (
  before: AccommodationDto,
  after: AccommodationDto,
  actor: Actor,
) => Promise<void>;

@Injectable()
export class StaffAccommodationsService extends NamedRecords<
  Accommodation,
  AccommodationInputDto,
  StaffAccommodationDto
> {
  protected readonly entity = Accommodation;
  protected readonly what = 'accommodation';
  protected readonly present = asStored;
  private readonly editListeners: EditListener[] = [];

  /** Called in the transaction that edits an inn. */
  onEdit(listener: EditListener): void {
    this.editListeners.push(listener);
  }

  override update(
    actor: Actor,
    id: string,
    edit: AccommodationInputDto & { version: number },
  ): Promise<StaffAccommodationDto> {
    return this.db.transaction(async () => {
      const [before] = await readRows(this.db, Accommodation, LOCKED, [id]);
      const saved = await super.update(actor, id, edit);
      for (const listener of this.editListeners)
        await listener(before, saved, actor);
      return saved;
    });
  }

  protected listing(): Listing {
    return {
      table: 'accommodation',
      sortKey: 'name',
      searched: textOf('name', 'name_ja', 'address', 'address_ja'),
    };
  }

  protected override async problemsOf({
    pictureId,
    pictureIds,
  }: AccommodationInputDto): Promise<FieldProblems> {
    return {
      ...(await this.unknownReference('pictureId', Picture, pictureId)),
      ...(await galleryProblems(this.db, pictureIds)),
    };
  }

  protected override picturesOf(input: AccommodationInputDto): PictureUse {
    return { ids: [input.pictureId, ...input.pictureIds], isPublic: true };
  }

  protected override columnsOf(input: AccommodationInputDto): object {
    return {
      ...input,
      facilities: [...new Set(input.facilities)],
      pictureIds: [...new Set(input.pictureIds)],
    };
  }

  protected override isBooked({ id }: Accommodation): Promise<boolean> {
    return this.hasBookingWhere(`product ->> 'accommodationId' = $1`, id);
  }
}
