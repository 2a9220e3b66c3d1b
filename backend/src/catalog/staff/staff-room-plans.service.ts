import { LockMode } from '@mikro-orm/core';
import { Injectable } from '@nestjs/common';
import type {
  FieldProblems,
  RoomPlanEditDto,
  RoomPlanInputDto,
  RoomPlanQueryDto,
  StaffRoomPlanDto,
} from '@travel-booking/contract';
import type { Actor } from '../../common/access';
import { invalidInput } from '../../common/api-error';
import type { PictureUse } from '../../media/keep-pictures';
import { Accommodation, RoomPlan } from '../entities';
import { textOf } from '../../database/word-search';
import { galleryProblems } from './gallery';
import { asStored, NamedRecords } from './named-records';
import { codeProblems, withoutBlankCode } from './short-codes';
import type { Listing } from './staff-lists';

/** Moves the guests of plan $1 into the allotment of plan $2, whose totals stand. */
const JOIN_ALLOTMENT = `with own as (delete from room_allotment where room_plan_id = $1 returning date, held, sold)
  insert into room_allotment as shared (room_plan_id, date, held, sold)
  select $2, date, held, sold from own where held + sold > 0 order by date
  on conflict (room_plan_id, date) do update set held = shared.held + excluded.held, sold = shared.sold + excluded.sold`;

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
      searched: textOf('name', 'name_ja', 'code'),
      filters: { accommodation_id: [query.accommodationId, 'uuid'] },
    };
  }

  override createAll(
    actor: Actor,
    inputs: RoomPlanInputDto[],
  ): Promise<string[]> {
    return this.db.transaction(async () => {
      const plans: RoomPlanInputDto[] = [];
      for (const input of inputs) plans.push(await this.following(input));
      return super.createAll(actor, plans);
    });
  }

  override update(
    actor: Actor,
    id: string,
    edit: RoomPlanEditDto,
  ): Promise<StaffRoomPlanDto> {
    return this.db.transaction(async (em) => {
      const plan = await super.update(actor, id, await this.following(edit));
      if (plan.sameRoomAsId)
        await this.db.query(JOIN_ALLOTMENT, [id, plan.sameRoomAsId]);
      else
        await em.nativeUpdate(
          RoomPlan,
          { sameRoomAsId: id },
          { hasAllotment: plan.hasAllotment },
        );
      return plan;
    });
  }

  protected override async problemsOf(
    input: RoomPlanInputDto,
    before?: RoomPlan,
  ): Promise<FieldProblems> {
    const { accommodationId } = input;
    if (before && before.accommodationId !== accommodationId)
      return { accommodationId: 'fixed' };
    return {
      ...(await this.unknownReference(
        'accommodationId',
        Accommodation,
        accommodationId,
      )),
      ...(await galleryProblems(this.db, input.pictureIds)),
      ...(await codeProblems(this.db, RoomPlan, input, before)),
      ...(await this.sharingProblems(input, before)),
    };
  }

  protected override picturesOf(input: RoomPlanInputDto): PictureUse {
    return { ids: input.pictureIds, isPublic: true };
  }

  protected override columnsOf(input: RoomPlanInputDto): object {
    return {
      ...withoutBlankCode(input),
      pictureIds: [...new Set(input.pictureIds)],
    };
  }

  protected override isBooked({ id }: RoomPlan): Promise<boolean> {
    return this.hasBookingWhere(`room_plan ->> 'id' = $1`, id);
  }

  /** Points a plan at the one that keeps the allotment, which stays as it is until the commit. */
  private async following<Input extends RoomPlanInputDto>(
    input: Input,
  ): Promise<Input> {
    if (!input.sameRoomAsId) return input;
    const same = await this.db.em.findOne(RoomPlan, input.sameRoomAsId, {
      lockMode: LockMode.PESSIMISTIC_READ,
      refresh: true,
    });
    if (!same) throw invalidInput({ sameRoomAsId: 'gone' });
    if (same.accommodationId !== input.accommodationId)
      throw invalidInput({ sameRoomAsId: 'other_accommodation' });
    return same.sameRoomAsId
      ? this.following({ ...input, sameRoomAsId: same.sameRoomAsId })
      : { ...input, hasAllotment: same.hasAllotment };
  }

  private async sharingProblems(
    { sameRoomAsId }: RoomPlanInputDto,
    before?: RoomPlan,
  ): Promise<FieldProblems> {
    if (!before || before.sameRoomAsId === sameRoomAsId) return {};
    if (
      sameRoomAsId === before.id ||
      (await this.db.em.count(RoomPlan, { sameRoomAsId: before.id })) > 0
    )
      return { sameRoomAsId: 'shared_by_others' };
    // A shared allotment doesn't know which of its guests are this plan's.
    return before.sameRoomAsId && (await this.isBooked(before))
      ? { sameRoomAsId: 'fixed_by_bookings' }
      : {};
  }
}
