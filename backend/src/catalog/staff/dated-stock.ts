import {
  dateRule,
  datesInRange,
  rangeProblems,
  todayInJapan,
  type DatePageQueryDto,
  type DateRangeDto,
  type FieldProblems,
  type Page,
  type RangeResultDto,
} from '@travel-booking/contract';
import type { Actor } from '../../common/access';
import { pageSize, readCursor, toPage } from '../../common/paging';
import type { StaffRecord } from '../../database/row';
import { refuseProblems, StaffRecords } from './staff-records';

/** A column and the input field that fills it. */
type Column<Input> = [column: string, field: keyof Input & string];

export interface StockTable<Input> {
  name: string;
  ownerTable: string;
  owner: Column<Input>;
  total: Column<Input>;
  prices: Column<Input>[];
  /** SQL for how many are held or sold. */
  taken: string;
}

type Dated = { date: string };

/** Stock that has one row a day for its owner: a product's departures, or an allotment. */
export abstract class DatedStock<
  Saved extends StaffRecord & Dated,
  Input extends Dated,
  Dto,
> extends StaffRecords<Saved, Input, Dto> {
  protected abstract readonly table: StockTable<Input>;

  saveRange(
    actor: Actor,
    range: DateRangeDto & Omit<Input, 'date'>,
  ): Promise<RangeResultDto> {
    const { name, ownerTable, owner, total, taken } = this.table;
    return this.db.transaction(async () => {
      refuseProblems(rangeProblems(range, todayInJapan(this.clock.now())));
      const dates = datesInRange(range);
      const days = dates.map(
        (date) => ({ ...range, date }) as unknown as Input,
      );
      const ownerId = days[0][owner[1]] as string;
      refuseProblems(
        await this.unknownReference(owner[1], ownerTable, ownerId),
      );
      const existing = await this.db.query<{ taken: number }>(
        `select ${taken} as taken from ${name} where ${owner[0]} = $1 and date = any($2::date[]) order by date for update`,
        [ownerId, dates],
      );
      if (range.overwrite)
        refuseProblems(
          this.floorProblem(
            days[0][total[1]],
            Math.max(0, ...existing.map((row) => row.taken)),
          ),
        );
      await this.insertDays(actor, days, range.overwrite);
      const updated = range.overwrite ? existing.length : 0;
      return {
        created: dates.length - existing.length,
        updated,
        kept: existing.length - updated,
      };
    });
  }

  /** Writes any number of days in one statement. Those that exist are kept, unless `overwrite`. */
  async insertDays(
    actor: Actor,
    days: Input[],
    overwrite: boolean = false,
  ): Promise<void> {
    const { name, owner, total, prices } = this.table;
    const amounts = [total, ...prices];
    const columns = amounts.map(([column]) => column);
    const replace = [...columns, 'updated_by', 'updated_at'].map(
      (column) => `${column} = excluded.${column}`,
    );
    await this.db.query(
      `insert into ${name} (id, updated_by, updated_at, ${owner[0]}, date, ${columns.join(', ')})
       select gen_random_uuid(), $1, $2, *
       from unnest($3::uuid[], $4::date[], ${columns.map((_, index) => `$${index + 5}::int[]`).join(', ')})
       on conflict (${owner[0]}, date)
       do ${overwrite ? `update set version = ${name}.version + 1, ${replace.join(', ')}` : 'nothing'}`,
      [
        actor.email,
        this.clock.now(),
        days.map((day) => day[owner[1]]),
        days.map(({ date }) => date),
        ...amounts.map(([, field]) => days.map((day) => day[field])),
      ],
    );
  }

  protected async listDays(
    ofOwner: object,
    query: DatePageQueryDto,
  ): Promise<Page<Dto>> {
    const after = readCursor<[string]>(query, [dateRule]);
    const date = after
      ? { $gt: after[0] }
      : { $gte: query.dateFrom ?? todayInJapan(this.clock.now()) };
    const rows = await this.db.em.find(
      this.entity,
      { ...ofOwner, date } as object,
      {
        orderBy: { date: 'asc' } as object,
        limit: pageSize(query) + 1,
      },
    );
    const { items, nextCursor } = toPage<Saved>(rows, query, (row) => [
      row.date,
    ]);
    return { items: await this.present(items), nextCursor };
  }

  /** A day can't move: bookings and holds name it by its owner and date. */
  protected override async problemsOf(
    input: Input,
    before?: Saved,
  ): Promise<FieldProblems> {
    const { name, ownerTable, owner, total, taken } = this.table;
    const ownerId = input[owner[1]] as string;
    if (before) {
      const [row] = await this.db.query<{ ownerId: string; taken: number }>(
        `select ${owner[0]} as "ownerId", ${taken} as taken from ${name} where id = $1`,
        [before.id],
      );
      if (row.ownerId !== ownerId) return { [owner[1]]: 'fixed' };
      return before.date === input.date
        ? this.floorProblem(input[total[1]], row.taken)
        : { date: 'fixed' };
    }
    if (input.date < todayInJapan(this.clock.now()))
      return { date: 'already_past' };
    if (
      await this.exists(
        `${name} where ${owner[0]} = $1 and date = $2`,
        ownerId,
        input.date,
      )
    )
      return { date: 'date_taken' };
    return this.unknownReference(owner[1], ownerTable, ownerId);
  }

  private floorProblem(wanted: unknown, taken: number): FieldProblems {
    return Number(wanted) < taken
      ? { [this.table.total[1]]: `below_taken:${taken}` }
      : {};
  }
}
