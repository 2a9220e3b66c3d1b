import type { EntityClass } from '@mikro-orm/core';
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
import type { Row, StaffRecord } from '../../database/row';
import { jsonObject } from '../../database/json-sql';
import { refuseProblems, StaffRecords } from './staff-records';

/** A column and the input field that fills it. */
type Column<Input> = [column: string, field: keyof Input & string];

export interface StockTable<Input> {
  name: string;
  ownerEntity: EntityClass<Row>;
  owner: Column<Input>;
  total: Column<Input>;
  prices: Column<Input>[];
  /** SQL for how many are held or sold. */
  taken: string;
}

type Dated = { date: string };

interface StoredDay extends Dated {
  taken: number;
  /** False for a row that only counts what holds took. */
  isSetUp: boolean;
  amounts: Record<string, number>;
}

/** A total can't go below what is held or sold. */
export function floorProblem(
  field: string,
  wanted: unknown,
  taken: number,
): FieldProblems {
  return Number(wanted) < taken ? { [field]: `below_taken:${taken}` } : {};
}

/** Stock that has one row a day for its owner: a product's departures, or an allotment. */
export abstract class DatedStock<
  Saved extends StaffRecord & Dated,
  Input extends Dated,
  Dto,
> extends StaffRecords<Saved, Input, Dto> {
  protected abstract readonly table: StockTable<Input>;

  /** With some amounts left out, it changes only the others, on the dates that are set up. */
  saveRange(
    actor: Actor,
    range: DateRangeDto & Partial<Omit<Input, 'date'>>,
  ): Promise<RangeResultDto> {
    const { ownerEntity, owner, total, prices } = this.table;
    return this.db.transaction(async () => {
      refuseProblems(rangeProblems(range, todayInJapan(this.clock.now())));
      const sale = await this.forOwner(range as unknown as Input);
      const ownerId = sale[owner[1]] as string;
      refuseProblems(
        await this.unknownReference(owner[1], ownerEntity, ownerId),
      );
      const asked = datesInRange(range);
      const stored = await this.lockDays(ownerId, asked);
      const existing = stored.filter(({ isSetUp }) => isSetUp);
      const amounts = [total, ...prices];
      const leftOut = amounts.filter(([, field]) => sale[field] === undefined);
      const isPartial = leftOut.length > 0;
      if (
        isPartial &&
        (existing.length === 0 || leftOut.length === amounts.length)
      )
        refuseProblems(
          Object.fromEntries(leftOut.map(([, field]) => [field, 'required'])),
        );

      const overwrite = range.overwrite || isPartial;
      const written = stored.filter(({ isSetUp }) => overwrite || !isSetUp);
      refuseProblems(
        floorProblem(
          total[1],
          sale[total[1]],
          Math.max(0, ...written.map(({ taken }) => taken)),
        ),
      );
      const days = isPartial
        ? existing.map(({ date, amounts }) => ({
            ...sale,
            ...Object.fromEntries(
              leftOut.map(([, field]) => [field, amounts[field]]),
            ),
            date,
          }))
        : asked.map((date) => ({ ...sale, date }));
      await this.insertDays(actor, days, overwrite);
      const updated = overwrite ? existing.length : 0;
      return {
        created: days.length - existing.length,
        updated,
        kept: existing.length - updated,
      };
    });
  }

  /** Holds may have made a day's row before staff set it up. */
  override createAll(actor: Actor, inputs: Input[]): Promise<string[]> {
    return this.db.transaction(async () => {
      const ids: string[] = [];
      for (const input of inputs) {
        const day = await this.forOwner(input);
        refuseProblems(await this.problemsOf(day));
        const [id] = await this.insertDays(actor, [day]);
        if (!id) refuseProblems({ date: 'date_taken' });
        ids.push(id);
      }
      return ids;
    });
  }

  /** Writes any number of days in one statement, and gives the ids of those written. Days that are set up are kept, unless `overwrite`. */
  async insertDays(
    actor: Actor,
    days: Input[],
    overwrite: boolean = false,
  ): Promise<string[]> {
    const { name, owner, total, prices } = this.table;
    const amounts = [total, ...prices];
    const columns = amounts.map(([column]) => column);
    const replace = [...columns, 'updated_by', 'updated_at'].map(
      (column) => `${column} = excluded.${column}`,
    );
    const rows = await this.db.query<{ id: string }>(
      `insert into ${name} (id, updated_by, updated_at, ${owner[0]}, date, ${columns.join(', ')})
       select gen_random_uuid(), $1, $2, *
       from unnest($3::uuid[], $4::date[], ${columns.map((_, index) => `$${index + 5}::int[]`).join(', ')})
       on conflict (${owner[0]}, date)
       do update set version = ${name}.version + 1, ${replace.join(', ')}
       ${overwrite ? '' : `where ${name}.${total[0]} is null`} returning id`,
      [
        actor.email,
        this.clock.now(),
        days.map((day) => day[owner[1]]),
        days.map(({ date }) => date),
        ...amounts.map(([, field]) => days.map((day) => day[field])),
      ],
    );
    return rows.map(({ id }) => id);
  }

  /** The input with the owner whose rows it means. */
  protected async forOwner(input: Input): Promise<Input> {
    return input;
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
    const { name, ownerEntity, owner, total, taken } = this.table;
    const ownerId = (await this.forOwner(input))[owner[1]] as string;
    if (before) {
      const [row] = await this.db.query<{ ownerId: string; taken: number }>(
        `select ${owner[0]} as "ownerId", ${taken} as taken from ${name} where id = $1`,
        [before.id],
      );
      if (row.ownerId !== ownerId) return { [owner[1]]: 'fixed' };
      return before.date === input.date
        ? floorProblem(total[1], input[total[1]], row.taken)
        : { date: 'fixed' };
    }
    if (input.date < todayInJapan(this.clock.now()))
      return { date: 'already_past' };
    const [day] = await this.lockDays(ownerId, [input.date]);
    if (day?.isSetUp) return { date: 'date_taken' };
    return {
      ...floorProblem(total[1], input[total[1]], day?.taken ?? 0),
      ...(await this.unknownReference(owner[1], ownerEntity, ownerId)),
    };
  }

  private lockDays(ownerId: string, dates: string[]): Promise<StoredDay[]> {
    const { name, owner, total, prices, taken } = this.table;
    const amounts = [total, ...prices].map(([column, field]) => [
      field,
      column,
    ]);
    return this.db.query(
      `select date, ${taken} as taken, ${total[0]} is not null as "isSetUp", ${jsonObject(Object.fromEntries(amounts))} as amounts
       from ${name} where ${owner[0]} = $1 and date = any($2::date[]) order by date for no key update`,
      [ownerId, dates],
    );
  }
}
