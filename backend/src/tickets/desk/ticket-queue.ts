import { Injectable } from '@nestjs/common';
import {
  idRule,
  MAX_QUEUE_COUNT,
  type PageQueryDto,
  type TicketQueueCountDto,
  type TicketQueueDto,
  type TicketQueueEntryDto,
  type WaitingTravellerDto,
} from '@travel-booking/contract';
import { jsonArray, jsonObject, type SqlFields } from '../../database/json-sql';
import { Clock } from '../../common/clock';
import {
  cursorInstant,
  pageSize,
  readCursor,
  toPage,
} from '../../common/paging';
import { Database } from '../../database/database';
import {
  IS_RUN_CANCELLED,
  IS_WITHHELD,
  WITHHELD_FOR,
} from '../barcode-fit-sql';
import { DESK_LEG, PAID_LEGS } from './desk-sql';

const FIRST_ID = '00000000-0000-0000-0000-000000000000';

const OF_PLACE = `from ticket
  where ticket.itinerary_item_id = item.id and ticket.traveller_id = traveller.id and ticket.withdrawn_at is null`;

/** Follows `needsTicket`. Someone with their own pass needs nothing from the desk, and nor does a cancelled run. */
const WAITING = `traveller where traveller.booking_id = item.booking_id
  and (traveller.kind <> 'infant' or item.kind = 'flight') and not ${IS_RUN_CANCELLED}
  and not exists (select ${OF_PLACE} and not ${IS_WITHHELD})`;

const TRAVELLER: SqlFields<WaitingTravellerDto> = {
  nameLatin: 'traveller.name_latin',
  barcodeWithheld: `coalesce((select ${WITHHELD_FOR} ${OF_PLACE} and not ticket.added_by_member), '{}')`,
};

const ENTRY: SqlFields<TicketQueueEntryDto> = {
  ...DESK_LEG,
  waiting: `(select ${jsonArray(jsonObject(TRAVELLER), 'traveller.position')} from ${WAITING})`,
};

// `offset 0` keeps each a probe for one leg, so that the work ends with the page.
const PAGE = `select ${jsonObject(ENTRY)} as entry from ${PAID_LEGS}
  where item.starts_at > $1 and (item.starts_at, item.id) > ($2, $3) and exists (select from ${WAITING} offset 0)
  order by item.starts_at, item.id limit $4`;

/** Every agent's menu asks each minute, so the count must not grow with the tickets that are already issued. */
export const COUNTED_LEGS = 3000;

const COUNT = `select count(*) as count from (
  select from (select item.* from ${PAID_LEGS} where item.starts_at > $1 order by item.starts_at limit ${COUNTED_LEGS}) item
  cross join lateral (select from ${WAITING} offset 0) waiting limit ${MAX_QUEUE_COUNT}) needed`;

/** Who has no ticket for a leg that is still to leave, or has one whose barcode is withheld. Worked out, never stored. */
@Injectable()
export class TicketQueue {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async list(query: PageQueryDto): Promise<TicketQueueDto> {
    const now = this.clock.now();
    const after = readCursor<[string, string]>(query, [
      cursorInstant,
      idRule,
    ]) ?? [now, FIRST_ID];
    const rows = await this.db.query<{ entry: TicketQueueEntryDto }>(PAGE, [
      now,
      ...after,
      pageSize(query) + 1,
    ]);
    return toPage(
      rows.map(({ entry }) => entry),
      query,
      (last) => [new Date(last.start), last.itineraryItemId],
    );
  }

  async count(): Promise<TicketQueueCountDto> {
    const [counted] = await this.db.query<TicketQueueCountDto>(COUNT, [
      this.clock.now(),
    ]);
    return counted;
  }
}
