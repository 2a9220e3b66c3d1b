import { Injectable } from '@nestjs/common';
import {
  legMinutes,
  stopProblems,
  todayInJapan,
  type FieldProblems,
  type LegInputDto,
  type LegQueryDto,
  type StaffLegDto,
} from '@travel-booking/contract';
import { Leg } from '../entities';
import { textOf } from '../../database/word-search';
import { asStored, NamedRecords } from './named-records';
import { codeProblems, withoutBlankCode } from './short-codes';
import type { Listing } from './staff-lists';

const FLIGHT_CODES = ['carrierCode', 'fromAirport', 'toAirport'] as const;

const SEARCHED = textOf(
  ...[
    'carrier',
    'service_number',
    'travel_class',
    'from_name',
    'to_name',
  ].flatMap((column) => [column, `${column}_ja`]),
  `replace(service_number, ' ', '')`,
  'code',
  'from_airport',
  'to_airport',
);

@Injectable()
export class StaffLegsService extends NamedRecords<
  Leg,
  LegInputDto,
  StaffLegDto,
  LegQueryDto
> {
  protected readonly entity = Leg;
  protected readonly what = 'train or flight';
  protected readonly present = asStored;

  protected listing(query: LegQueryDto): Listing {
    return {
      table: 'leg',
      sortKey: `from_name || ' ' || to_name || ' ' || departure_time`,
      searched: SEARCHED,
      filters: {
        mode: [query.mode, 'text'],
        from_name: [query.fromName, 'text'],
        to_name: [query.toName, 'text'],
      },
    };
  }

  protected override async problemsOf(
    input: LegInputDto,
    before?: Leg,
  ): Promise<FieldProblems> {
    const problems: FieldProblems = {
      ...(await codeProblems(this.db, Leg, input, before)),
      ...stopProblems(input),
    };
    if (
      input.stops.length > 0 &&
      (input.mode !== 'rail' || input.fromZone !== input.toZone)
    )
      problems.stops = 'not_for_type';
    if (input.firstDate && input.lastDate && input.lastDate < input.firstDate)
      problems.lastDate = 'before_first_date';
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
    if (
      (input.fromName === before?.toName ||
        input.toName === before?.fromName) &&
      (await this.exists(
        'product_leg join product on product.id = product_id where leg_id = $1 and published',
        before.id,
      ))
    )
      problems.fromName = 'wrong_way';
    return problems;
  }

  protected override columnsOf(input: LegInputDto): object {
    return {
      ...withoutBlankCode(input),
      stops: input.stops.map((stop) => ({ ...stop })),
      weekdays: [...new Set(input.weekdays)].sort(),
    };
  }

  protected override isBooked({ id }: Leg): Promise<boolean> {
    return this.exists(
      `booking where $1 in (outbound_leg ->> 'id', return_leg ->> 'id')`,
      id,
    );
  }
}
