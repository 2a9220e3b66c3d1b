import { Injectable } from '@nestjs/common';
import {
  todayInJapan,
  type FieldProblems,
  type LegInputDto,
  type LegQueryDto,
  type StaffLegDto,
} from '@travel-booking/contract';
import { Leg } from '../entities';
import { textOf } from '../../database/word-search';
import { LEG_USE_COLUMNS, legProblems, type LegUse } from './leg-rules';
import { asStored, NamedRecords } from './named-records';
import { codeProblems, withoutBlankCode } from './short-codes';
import type { Listing } from './staff-lists';

/** SQL for the text in which agents search. */
export const LEG_WORDS = textOf(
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
      searched: LEG_WORDS,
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
    const use =
      before &&
      (await this.db.queryOne<LegUse>(
        `select ${LEG_USE_COLUMNS} from leg where id = $1`,
        [before.id],
      ));
    return {
      ...(await codeProblems(this.db, Leg, input, before)),
      ...legProblems(
        input,
        todayInJapan(this.clock.now()),
        use && { ...before, ...use },
      ),
    };
  }

  protected override columnsOf(input: LegInputDto): object {
    return {
      ...withoutBlankCode(input),
      stops: input.stops.map((stop) => ({ ...stop })),
      weekdays: [...new Set(input.weekdays)].sort(),
    };
  }

  protected override isBooked({ id }: Leg): Promise<boolean> {
    return this.hasBookingWhere(
      `$1 in (outbound_leg ->> 'id', return_leg ->> 'id')`,
      id,
    );
  }
}
