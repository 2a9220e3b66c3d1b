import { Injectable } from '@nestjs/common';
import {
  todayInJapan,
  type AllotmentInputDto,
  type DepartureInputDto,
  type FieldProblems,
} from '@travel-booking/contract';
import type { Actor } from '../../../common/access';
import { editConflict } from '../../../common/api-error';
import { Clock } from '../../../common/clock';
import { Database } from '../../../database/database';
import { tableOf } from '../../../database/table';
import { floorProblem, type StockTable } from '../dated-stock';
import { LEG_ALLOTMENTS, ROOM_ALLOTMENTS } from '../staff-allotments.service';
import { DEPARTURES } from '../staff-departures.service';
import {
  STAMP_COLUMNS,
  type BulkTable,
  type PlannedRow,
  type StoredRow,
  type Values,
} from './bulk-table';
import { inParts } from './in-parts';

type Written = [column: string, field: string, type: string];

interface StoredDay extends StoredRow {
  ownerId: string | null;
  taken: number | null;
}

const ROWS_PER_STATEMENT = 20_000;

/** Days of stock, each named by its owner's `code` and its `date`. */
@Injectable()
abstract class BulkStock<Input> implements BulkTable {
  protected abstract readonly table: StockTable<Input>;
  /** Boolean columns, which are false on a new day unless given. */
  protected readonly flags: string[] = [];
  /** SQL for the owner on which the days of `owner` are kept. */
  protected readonly keeper: string = 'owner.id';

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async plan(rows: Values[]): Promise<PlannedRow[]> {
    const { name, owner, taken } = this.table;
    const written = this.written();
    // The limits keep both look-ups on their indexes, however large the tables are.
    const days = await this.db.query<StoredDay>(
      `select found.id as "ownerId", day.*
       from unnest($1::text[], $2::date[]) with ordinality asked (code, date, position)
       left join lateral (select ${this.keeper} as id from ${this.ownerTable} owner where owner.code = asked.code limit 1) found on true
       left join lateral (
         select ${STAMP_COLUMNS}, ${taken} as taken, ${written.map(([column, field]) => `${column} as "${field}"`)}
         from ${name} where ${owner[0]} = found.id and date = asked.date limit 1) day on true
       order by position`,
      [rows.map(({ code }) => code), rows.map(({ date }) => date)],
    );
    const today = todayInJapan(this.clock.now());
    return rows.map((row, index) =>
      this.planDay(row, days[index], written, today),
    );
  }

  write(actor: Actor, days: Values[]): Promise<void> {
    const { name, owner, total, taken } = this.table;
    const written = this.written();
    const given: Written[] = [
      [owner[0], 'ownerId', 'uuid'],
      ['date', 'date', 'date'],
      ['version', 'version', 'int'],
      ...written,
    ];
    const columns = given.map(([column]) => column);
    const replaced = [...columns.slice(2), 'updated_by', 'updated_at'];
    const ownerIds = [...new Set(days.map(({ ownerId }) => ownerId))];
    // Owners first and then days by owner and date, which is the order in which a sale locks them.
    return this.db.transaction(async () => {
      const owners = await this.db.query(
        `select from ${this.ownerTable} owner where id = any ($1) and id = ${this.keeper} order by id for key share`,
        [ownerIds],
      );
      if (owners.length < ownerIds.length) throw editConflict();
      for (const part of inParts(
        days,
        ROWS_PER_STATEMENT,
        ({ ownerId }) => ownerId as string,
      )) {
        // Ids, dates, numbers and flags need no quoting, and the driver is slow over long arrays.
        const lists = given.map(
          ([, field]) => `{${part.map((day) => day[field]).join()}}`,
        );
        const [{ count }] = await this.db.query<{ count: number }>(
          `with saved as (
           insert into ${name} as day (id, updated_by, updated_at, ${columns})
           select gen_random_uuid(), $1, $2, *
           from unnest(${given.map(([, , type], index) => `$${index + 3}::${type}[]`)}) given (${columns})
           order by ${owner[0]}, date
           on conflict (${owner[0]}, date)
           do update set ${replaced.map((column) => `${column} = excluded.${column}`)}
           where (day.version + 1 = excluded.version or day.${total[0]} is null)
             and ${taken.replace(/\w+/g, 'day.$&')} <= excluded.${total[0]}
           returning 1)
         select count(*) from saved`,
          [actor.email, this.clock.now(), ...lists],
        );
        if (count < part.length) throw editConflict();
      }
    });
  }

  private get ownerTable(): string {
    return tableOf(this.db, this.table.ownerEntity).name;
  }

  private written(): Written[] {
    const { total, prices } = this.table;
    return [
      ...[total, ...prices].map((amount): Written => [...amount, 'int']),
      ...this.flags.map((flag): Written => [flag, flag, 'boolean']),
    ];
  }

  private planDay(
    row: Values,
    day: StoredDay,
    written: Written[],
    today: string,
  ): PlannedRow {
    const { ownerId, taken, version } = day;
    const date = row.date as string;
    if (!ownerId) {
      const problems = { code: 'unknown_code' };
      return { key: null, before: null, after: row, problems };
    }
    const total: string = this.table.total[1];
    const before = day[total] === null ? null : day;
    const after: Values = { ownerId, date, version: (version ?? 0) + 1 };
    const problems: FieldProblems = {};
    for (const [, field, type] of written) {
      after[field] =
        row[field] ?? day[field] ?? (type === 'boolean' ? false : null);
      if (after[field] === null) problems[field] = 'required';
    }
    if (!before && date < today) problems.date = 'already_past';
    if (!problems[total])
      Object.assign(problems, floorProblem(total, after[total], taken ?? 0));
    return { key: ownerId + date, before, after, problems };
  }
}

@Injectable()
export class BulkDepartures extends BulkStock<DepartureInputDto> {
  protected readonly table = DEPARTURES;
  protected override readonly flags = ['stopped'];
}

@Injectable()
export class BulkLegAllotments extends BulkStock<AllotmentInputDto> {
  protected readonly table = LEG_ALLOTMENTS;
}

@Injectable()
export class BulkRoomAllotments extends BulkStock<AllotmentInputDto> {
  protected readonly table = ROOM_ALLOTMENTS;
  protected override readonly keeper =
    'coalesce(owner.same_room_as_id, owner.id)';
}
