import type {
  Locale,
  SheetExportQueryDto,
  SheetName,
} from '@travel-booking/contract';
import { LEG_WORDS } from '../../catalog/staff/staff-legs.service';
import type { SqlValues } from '../../database/sql-values';
import { holdsEveryWord } from '../../database/word-search';

export type Filters = Omit<SheetExportQueryDto, 'format' | 'language'>;
type Filter = (value: string, values: SqlValues) => string;

/** Where a sheet's rows come from. All of it is SQL. */
export interface SheetSource {
  from: string;
  where?: string;
  order: string;
  /** The fields that are not the column of their own name on `listed`. */
  fields?: (locale: Locale) => Record<string, string>;
  filters: Partial<Record<keyof Filters, Filter>>;
}

function compared(left: string, type: string): Filter {
  return (value, values) => `${left} ${values.add(value, type)}`;
}

function named(column: string, locale: Locale): string {
  return locale === 'ja' ? `coalesce(${column}_ja, ${column})` : column;
}

const ofOwner = compared('owner.id =', 'uuid');
const ofBlock: Filter = (planId, values) =>
  `owner.id = (select coalesce(same_room_as_id, id) from room_plan where id = ${values.add(planId, 'uuid')})`;

const DATES = {
  dateFrom: compared('date >=', 'date'),
  dateTo: compared('date <=', 'date'),
};
// Shorter codes first, so that P-2 comes before P-10.
const BY_DAY = 'length(owner.code), owner.code, date';
const BLOCK = { code: 'owner.code', taken: 'held + sold' };

export const SOURCES: Record<SheetName, SheetSource> = {
  departures: {
    from: 'departure listed join product owner on owner.id = product_id',
    order: BY_DAY,
    fields: (locale) => ({
      code: 'owner.code',
      name: named('title', locale),
      taken: 'seats_held + seats_sold',
    }),
    filters: { ...DATES, productId: ofOwner },
  },
  legs: {
    from: 'leg listed',
    order: 'length(code), code',
    filters: {
      legId: compared('id =', 'uuid'),
      mode: compared('mode =', 'text'),
      fromName: compared('from_name =', 'text'),
      toName: compared('to_name =', 'text'),
      q: (q, values) =>
        ['true', ...holdsEveryWord(LEG_WORDS, q, values)].join(' and '),
    },
  },
  'leg-allotments': {
    from: 'leg_allotment listed join leg owner on owner.id = leg_id',
    where: 'total is not null',
    order: BY_DAY,
    fields: (locale) => ({
      ...BLOCK,
      name: `format('%s %s → %s %s', ${['service_number', 'from_name', 'to_name', 'travel_class'].map((column) => named(column, locale))})`,
    }),
    filters: { ...DATES, ownerId: ofOwner, legId: ofOwner },
  },
  'room-allotments': {
    from: `room_allotment listed join room_plan owner on owner.id = room_plan_id
      join accommodation inn on inn.id = owner.accommodation_id`,
    where: 'total is not null',
    order: BY_DAY,
    fields: (locale) => ({
      ...BLOCK,
      name: `${named('inn.name', locale)} || ' / ' || ${named('owner.name', locale)}`,
    }),
    filters: {
      ...DATES,
      ownerId: ofBlock,
      roomPlanId: ofBlock,
      accommodationId: compared('inn.id =', 'uuid'),
    },
  },
};
