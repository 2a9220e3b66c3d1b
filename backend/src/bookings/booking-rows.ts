import { Injectable } from '@nestjs/common';
import { isDeepStrictEqual } from 'node:util';
import { Database } from '../database/database';
import { readRows } from '../database/read-rows';
import { tableOf, type Table } from '../database/table';
import { byColumn } from '../database/write-rows';
import { Booking } from './booking.entity';

/** Set once, so an update leaves them out. */
const FIXED_COLUMNS = [
  'id',
  'number',
  'user_id',
  'product_id',
  'departure_id',
  'product',
  'outline',
  'terms',
];

/** Columns that `$2` does not name keep their stored form, which spares packing the large ones again. */
function updateSql({ columns }: Table): string {
  const assignments = Object.values(columns)
    .filter((column) => !FIXED_COLUMNS.includes(column))
    .map(
      (column) =>
        `${column} = case when $2::jsonb ? '${column}' then given.${column} else booking.${column} end`,
    );
  return `update booking set ${assignments} from jsonb_populate_record(null::booking, $2) given where booking.id = $1`;
}

/**
 * Bookings as plain objects, by prepared statements. The ORM would copy and compare
 * a booking's JSON columns on every flush, which costs more than the rest of a sale.
 */
@Injectable()
export class BookingRows {
  readonly table: Table;
  private readonly update: string;

  constructor(private readonly db: Database) {
    this.table = tableOf(db, Booking);
    this.update = updateSql(this.table);
  }

  async find(id: string): Promise<Booking | undefined> {
    return (await readRows(this.db, Booking, 'where id = $1', [id]))[0];
  }

  /** Call in a transaction. */
  async lock(id: string): Promise<Booking | undefined> {
    const clauses = 'where id = $1 for update';
    return (await readRows(this.db, Booking, clauses, [id]))[0];
  }

  /** In the order of `ids`. */
  findMany(ids: string[]): Promise<Booking[]> {
    return readRows(
      this.db,
      Booking,
      'where id = any ((select $1::uuid[])::uuid[]) order by array_position($1, id)',
      [ids],
    );
  }

  /** Writes the properties that were assigned another value, and leaves the rest as the row has them. */
  async saveChanges(before: Booking, after: Booking): Promise<void> {
    const changes = Object.entries(after).filter(
      ([property, value]) =>
        !isDeepStrictEqual(value, before[property as keyof Booking]),
    );
    if (changes.length > 0)
      await this.db.query(this.update, [
        before.id,
        this.toJson(Object.fromEntries(changes)),
      ]);
  }

  toJson(booking: Partial<Booking>): string {
    return JSON.stringify(byColumn(this.table, booking));
  }
}
