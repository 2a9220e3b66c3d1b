import { Injectable } from '@nestjs/common';
import type {
  AllotmentInputDto,
  AllotmentQueryDto,
  Page,
  StaffAllotmentDto,
} from '@travel-booking/contract';
import {
  Leg,
  LegAllotment,
  RoomAllotment,
  RoomPlan,
  type Allotment,
} from '../entities';
import { DatedStock, type StockTable } from './dated-stock';

type OwnerField = 'legId' | 'roomPlanId';
type AnyAllotment = Allotment & Partial<Record<OwnerField, string>>;

const COUNTS: Omit<
  StockTable<AllotmentInputDto>,
  'name' | 'ownerEntity' | 'owner'
> = {
  total: ['total', 'total'],
  prices: [],
  taken: 'held + sold',
};

export const LEG_ALLOTMENTS: StockTable<AllotmentInputDto> = {
  name: 'leg_allotment',
  ownerEntity: Leg,
  owner: ['leg_id', 'ownerId'],
  ...COUNTS,
};

export const ROOM_ALLOTMENTS: StockTable<AllotmentInputDto> = {
  name: 'room_allotment',
  ownerEntity: RoomPlan,
  owner: ['room_plan_id', 'ownerId'],
  ...COUNTS,
};

export abstract class StaffAllotmentsService extends DatedStock<
  AnyAllotment,
  AllotmentInputDto,
  StaffAllotmentDto
> {
  protected abstract readonly ownerField: OwnerField;
  protected readonly what = 'allotment';

  async list(query: AllotmentQueryDto): Promise<Page<StaffAllotmentDto>> {
    return this.listDays(
      {
        [this.ownerField]: await this.keeperOf(query.ownerId),
        total: { $ne: null },
      },
      query,
    );
  }

  /** The leg or plan on which the allotment of `ownerId` is kept. */
  protected async keeperOf(ownerId: string): Promise<string> {
    return ownerId;
  }

  protected override async forOwner(
    input: AllotmentInputDto,
  ): Promise<AllotmentInputDto> {
    return { ...input, ownerId: await this.keeperOf(input.ownerId) };
  }

  protected present(allotments: AnyAllotment[]): StaffAllotmentDto[] {
    return allotments.map((allotment) => {
      const { date, total, held, sold } = allotment;
      return {
        ...allotment.staffFields(),
        ownerId: allotment[this.ownerField]!,
        date,
        total: total ?? 0,
        held,
        sold,
      };
    });
  }

  protected override columnsOf({ total }: AllotmentInputDto): object {
    return { total };
  }

  protected override async isBooked({
    held,
    sold,
  }: AnyAllotment): Promise<boolean> {
    return held + sold > 0;
  }
}

@Injectable()
export class StaffLegAllotmentsService extends StaffAllotmentsService {
  protected readonly entity = LegAllotment;
  protected readonly ownerField = 'legId';
  protected readonly table = LEG_ALLOTMENTS;
}

@Injectable()
export class StaffRoomAllotmentsService extends StaffAllotmentsService {
  protected readonly entity = RoomAllotment;
  protected readonly ownerField = 'roomPlanId';
  protected readonly table = ROOM_ALLOTMENTS;

  protected override async keeperOf(ownerId: string): Promise<string> {
    const plan = await this.db.em.findOne(RoomPlan, ownerId);
    return plan?.sameRoomAsId ?? ownerId;
  }
}
