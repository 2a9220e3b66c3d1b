import { Injectable } from '@nestjs/common';
import type {
  AllotmentInputDto,
  AllotmentQueryDto,
  Page,
  StaffAllotmentDto,
} from '@travel-booking/contract';
import { LegAllotment, RoomAllotment, type Allotment } from '../entities';
import { DatedStock, type StockTable } from './dated-stock';

type OwnerField = 'legId' | 'roomPlanId';
type AnyAllotment = Allotment & Partial<Record<OwnerField, string>>;

function allotmentTable(
  name: string,
  ownerTable: string,
): StockTable<AllotmentInputDto> {
  return {
    name,
    ownerTable,
    owner: [`${ownerTable}_id`, 'ownerId'],
    total: ['total', 'total'],
    prices: [],
    taken: 'held + sold',
  };
}

export abstract class StaffAllotmentsService extends DatedStock<
  AnyAllotment,
  AllotmentInputDto,
  StaffAllotmentDto
> {
  protected abstract readonly ownerField: OwnerField;
  protected readonly what = 'allotment';

  list(query: AllotmentQueryDto): Promise<Page<StaffAllotmentDto>> {
    return this.listDays({ [this.ownerField]: query.ownerId }, query);
  }

  protected present(allotments: AnyAllotment[]): StaffAllotmentDto[] {
    return allotments.map((allotment) => {
      const { date, total, held, sold } = allotment;
      return {
        ...allotment.staffFields(),
        ownerId: allotment[this.ownerField]!,
        date,
        total,
        held,
        sold,
      };
    });
  }

  protected override columnsOf({
    ownerId,
    ...fields
  }: AllotmentInputDto): object {
    return { ...fields, [this.ownerField]: ownerId };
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
  protected readonly table = allotmentTable('leg_allotment', 'leg');
}

@Injectable()
export class StaffRoomAllotmentsService extends StaffAllotmentsService {
  protected readonly entity = RoomAllotment;
  protected readonly ownerField = 'roomPlanId';
  protected readonly table = allotmentTable('room_allotment', 'room_plan');
}
