import type { EntityDictionary } from '@mikro-orm/core';
import type {
  Page,
  SearchPageQueryDto,
  StaffRecordDto,
} from '@travel-booking/contract';
import type { StaffRecord } from '../../database/row';
import { columnList, tableOf } from '../../database/table';
import { listRows, type Listing } from './staff-lists';
import { StaffRecords } from './staff-records';

/** The `present` of a record whose reply is its columns. */
export function asStored<Saved extends StaffRecord>(
  records: Saved[],
): (Omit<Saved, keyof StaffRecord> & StaffRecordDto)[] {
  return records.map((record) => ({ ...record, ...record.staffFields() }));
}

/** Records that are searched by their names and listed whole. */
export abstract class NamedRecords<
  Saved extends StaffRecord,
  Input extends object,
  Dto,
  Query extends SearchPageQueryDto = SearchPageQueryDto,
> extends StaffRecords<Saved, Input, Dto> {
  async list(query: Query): Promise<Page<Dto>> {
    const { columns } = tableOf(this.db, this.entity);
    const { items, nextCursor } = await listRows<EntityDictionary<Saved>>(
      this.db,
      this.listing(query),
      () => columnList(Object.values(columns)),
      query,
    );
    const { em } = this.db;
    const records = items.map((row) => em.map(this.entity, row));
    return { items: await this.present(records), nextCursor };
  }

  protected abstract listing(query: Query): Listing;
}
