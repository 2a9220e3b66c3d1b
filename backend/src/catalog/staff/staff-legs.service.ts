import { Injectable } from '@nestjs/common';
import {
  legMinutes,
  todayInJapan,
  type FieldProblems,
  type LegInputDto,
  type LegQueryDto,
  type Page,
  type StaffLegDto,
} from '@travel-booking/contract';
import { Leg } from '../entities';
import { listEntities, textOf, type Listing } from './staff-lists';
import { StaffRecords } from './staff-records';

const FLIGHT_CODES = ['carrierCode', 'fromAirport', 'toAirport'] as const;

const LISTING: Listing = {
  table: 'leg',
  sortKey: `from_name || ' ' || to_name || ' ' || departure_time`,
  searched: textOf(
    ...[
      'carrier',
      'service_number',
      'travel_class',
      'from_name',
      'to_name',
    ].flatMap((column) => [column, `${column}_ja`]),
    `replace(service_number, ' ', '')`,
    'from_airport',
    'to_airport',
  ),
};

@Injectable()
export class StaffLegsService extends StaffRecords<
  Leg,
  LegInputDto,
  StaffLegDto
> {
  protected readonly entity = Leg;
  protected readonly what = 'train or flight';

  list(query: LegQueryDto): Promise<Page<StaffLegDto>> {
    return listEntities(
      this.db,
      Leg,
      { ...LISTING, filters: { mode: [query.mode, 'text'] } },
      query,
      this.present,
    );
  }

  protected present(legs: Leg[]): StaffLegDto[] {
    return legs.map((leg) => ({ ...leg, ...leg.staffFields() }));
  }

  protected override async problemsOf(
    input: LegInputDto,
    before?: Leg,
  ): Promise<FieldProblems> {
    const problems: FieldProblems = {};
    for (const code of FLIGHT_CODES)
      if (input.mode === 'flight' && !input[code]) problems[code] = 'required';
    if (legMinutes(input, todayInJapan(this.clock.now())) <= 0)
      problems.arrivalTime = 'arrives_before_leaving';
    if (
      before &&
      before.mode !== input.mode &&
      (await this.exists('product_leg where leg_id = $1', before.id))
    )
      problems.mode = 'fixed_by_products';
    return problems;
  }

  protected override isBooked({ id }: Leg): Promise<boolean> {
    return this.exists(
      `booking where $1 in (outbound_leg ->> 'id', return_leg ->> 'id')`,
      id,
    );
  }
}
