import { Injectable } from '@nestjs/common';
import type {
  FieldProblems,
  RoomPlanInputDto,
  RoomPlanQueryDto,
  StaffRoomPlanDto,
} from '@travel-booking/contract';
import { RoomPlan } from '../entities';
import { textOf } from '../word-search';
import { asStored, NamedRecords } from './named-records';
import type { Listing } from './staff-lists';

@Injectable()
export class StaffRoomPlansService extends NamedRecords<
  RoomPlan,
  RoomPlanInputDto,
  StaffRoomPlanDto,
  RoomPlanQueryDto
> {
  protected readonly entity = RoomPlan;
  protected readonly what = 'room plan';
  protected readonly present = asStored;

  protected listing(query: RoomPlanQueryDto): Listing {
    return {
      table: 'room_plan',
      sortKey: 'name',
      searched: textOf('name', 'name_ja'),
      filters: { accommodation_id: [query.accommodationId, 'uuid'] },
    };
  }

  protected override async problemsOf(
    { accommodationId }: RoomPlanInputDto,
    before?: RoomPlan,
  ): Promise<FieldProblems> {
    if (before && before.accommodationId !== accommodationId)
      return { accommodationId: 'fixed' };
    return this.unknownReference(
      'accommodationId',
      'accommodation',
      accommodationId,
    );
  }

  protected override isBooked({ id }: RoomPlan): Promise<boolean> {
    return this.exists(`booking where room_plan ->> 'id' = $1`, id);
  }
}
