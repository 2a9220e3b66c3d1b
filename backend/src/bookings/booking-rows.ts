import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { readRows } from '../database/read-rows';
import { Booking } from './booking.entity';

/** Set once. Leaving them out of an update spares rewriting the large ones. */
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

/**
 * Bookings as plain objects, by prepared statements. The ORM would copy and compare
 * a booking's JSON columns on every flush, which costs more than the rest of a sale.
 */
@Injectable()
export class BookingRows {
  private readonly columns: [property: keyof Booking, column: string][];
  private readonly update: string;

  constructor(private readonly db: Database) {
    const { props } = db.orm.getMetadata().get(Booking);
    this.columns = props.map(({ name, fieldNames }) => [name, fieldNames[0]]);
    const changing = this.columns
      .map(([, column]) => column)
      .filter((column) => !FIXED_COLUMNS.includes(column));
    this.update = `update booking set (${changing}) = (select ${changing} from json_populate_record(booking, $2)) where id = $1`;
  }

  async find(id: string): Promise<Booking | undefined> {
    return (await readRows(this.db, Booking, 'where id = $1', [id]))[0];
  }

  /** In the order of `ids`. */
  findMany(ids: string[]): Promise<Booking[]> {
    return readRows(
      this.db,
      Booking,
      'where id = any ($1) order by array_position($1, id)',
      [ids],
    );
  }

  /** Writes the properties that were assigned another value, and leaves the rest as the row has them. */
  async saveChanges(before: Booking, after: Booking): Promise<void> {
    const changes = this.toJson(after, before);
    if (changes !== '{}')
      await this.db.query(this.update, [before.id, changes]);
  }

  /** By column name, for `json_populate_record`, without what equals `before`. */
  toJson(booking: Booking, before?: Booking): string {
    const differing = this.columns.filter(
      ([property]) => booking[property] !== before?.[property],
    );
    return JSON.stringify(
      Object.fromEntries(
        differing.map(([property, column]) => [column, booking[property]]),
      ),
    );
  }
}
