import { Optional, Text, WholeNumber } from './fields';

export const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;

/** Each list declares a class that implements this, so that OpenAPI knows its items. */
export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export class PageQueryDto {
  /** The `nextCursor` of the page before. */
  @Optional()
  @Text({ max: 2000 })
  cursor?: string;

  @Optional()
  @WholeNumber({ min: 1, max: MAX_PAGE_SIZE })
  limit?: number;
}

export class SearchPageQueryDto extends PageQueryDto {
  @Optional()
  @Text({ max: 100 })
  q?: string;
}

export class ErrorDto {
  statusCode!: number;
  code!: string;
  message!: string;
  /** A problem code for each refused field, by its path. */
  fields?: Record<string, string>;
}

/** What every record that staff edit carries. */
export class StaffRecordDto {
  id!: string;
  /** Send it back with an edit; a stale one gets 409 `edit_conflict`. */
  version!: number;
  /** The e-mail address of whoever saved it last. */
  updatedBy!: string;
  updatedAt!: string;
}

export class HealthDto {
  status!: string;
}
