import { Injectable } from '@nestjs/common';
import type {
  FieldProblems,
  Page,
  RoomPlanInputDto,
  RoomPlanQueryDto,
  StaffRoomPlanDto,
} from '@travel-booking/contract';
import { RoomPlan } from '../entities';
import { listEntities, textOf, type Listing } from './staff-lists';
import { StaffRecords } from './staff-records';

@Injectable()
export class StaffRoomPlansService extends StaffRecords<
  RoomPlan,
  RoomPlanInputDto,
  StaffRoomPlanDto
> {
  protected readonly entity = RoomPlan;
  protected readonly what = 'room plan';

  list(query: RoomPlanQueryDto): Promise<Page<StaffRoomPlanDto>> {
    const listing: Listing = {
      table: 'room_plan',
      sortKey: 'name',
      searched: textOf('name', 'name_ja'),
      filters: { accommodation_id: [query.accommodationId, 'uuid'] },
    };
    return listEntities(this.db, RoomPlan, listing, query, this.present);
  }

  protected present(plans: RoomPlan[]): StaffRoomPlanDto[] {
    return plans.map((plan) => ({ ...plan, ...plan.staffFields() }));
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
