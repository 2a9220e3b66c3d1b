import { Injectable } from '@nestjs/common';
import {
  idRule,
  MAX_PAGE_SIZE,
  textRule,
  type DatedTravellerFilterDto,
  type DestinationOfferDto,
  type DepartureAreaDto,
  type DestinationDto,
  type DestinationListDto,
  type DestinationQueryDto,
} from '@travel-booking/contract';
import { notFound } from '../../common/api-error';
import { cursorNumber, readCursor, toPage } from '../../common/paging';
import { Database } from '../../database/database';
import { destinationFields } from '../catalog-sql';
import { jsonObject } from '../../database/json-sql';
import { DestinationOffers } from '../search/destination-offers';
import { keysToTry, searchKey } from './search-keys';

const DESTINATION_JSON = jsonObject(destinationFields('place'));
const MARKET = destinationFields('place').market;

// Rank 0 is a whole name or alias, 1 the start of the name (the first key), 2 of another key,
// 3 a place inside any of those, 4 any other part, 5 inside that.
const FIND = `
  with recursive matched (id, rank) as (
    select id, case
        when $1 = '' or $1 = any (search_keys) then 0
        when starts_with(search_keys[1], $1) then 1
        when exists (select from unnest(search_keys) key where starts_with(key, $1)) then 2
        when starts_with(region_key, $1) then 3
        when strpos(array_to_string(search_keys, ' '), $1) > 0 then 4
      end
    from destination
    union
    select child.id, case when matched.rank <= 3 then 3 else 5 end
    from matched join destination child on child.parent_id = matched.id
    where matched.rank is not null
  )
  select ${DESTINATION_JSON} as destination, best.rank
  from (select id, min(rank) as rank from matched where rank is not null group by id) best
  join destination place on place.id = best.id
  where ($2::text is null or ${MARKET} = $2)
    and ($3::integer is null or (best.rank, place.name, place.id) > ($3, $4::text, $5::uuid))
  order by best.rank, place.name, place.id
  limit $6`;

const LAST_RANK_BY_START = 3;

interface FoundPlace {
  destination: DestinationDto;
  rank: number;
}

const GET = `select ${DESTINATION_JSON} as destination from destination place where place.id = $1`;

@Injectable()
export class DestinationsService {
  constructor(
    private readonly db: Database,
    private readonly destinationOffers: DestinationOffers,
  ) {}

  async find(query: DestinationQueryDto): Promise<DestinationListDto> {
    if (query.q && !searchKey(query.q)) return { items: [], nextCursor: null };
    const limit = query.limit ?? MAX_PAGE_SIZE;
    const after = readCursor<[number, string, string]>(query, [
      cursorNumber,
      textRule({ max: 500 }),
      idRule,
    ]);
    const rows = await this.matching(query.q ?? '', [
      query.market,
      ...(after ?? [null, null, null]),
      limit + 1,
    ]);
    const page = toPage(rows, { limit }, ({ rank, destination }) => [
      rank,
      destination.name,
      destination.id,
    ]);
    return { ...page, items: page.items.map(({ destination }) => destination) };
  }

  /** The ids that the picker puts first for a text, unless it is only somewhere in the middle of their names. */
  async meantBy(text: string): Promise<string[]> {
    if (!searchKey(text)) return [];
    const rows = await this.matching(text, [
      null,
      null,
      null,
      null,
      MAX_PAGE_SIZE,
    ]);
    return rows
      .filter(({ rank }) => rank === rows[0].rank && rank <= LAST_RANK_BY_START)
      .map(({ destination }) => destination.id);
  }

  async get(id: string): Promise<DestinationDto> {
    const row = await this.db.queryOne<{ destination: DestinationDto }>(GET, [
      id,
    ]);
    if (!row) throw notFound('destination');
    return row.destination;
  }

  /** In the order of `ids`; an unknown id is left out. */
  offers(
    ids: readonly string[],
    filter?: DatedTravellerFilterDto,
  ): Promise<DestinationOfferDto[]> {
    return this.destinationOffers.at(ids, filter);
  }

  departureAreas(): Promise<DepartureAreaDto[]> {
    return this.db.query(
      'select id, name, name_ja as "nameJa" from departure_area order by position, name',
    );
  }

  /** `rest` are the values of `FIND` that follow the key. */
  private async matching(text: string, rest: unknown[]): Promise<FoundPlace[]> {
    for (const key of keysToTry(text)) {
      const rows = await this.db.query<FoundPlace>(FIND, [key, ...rest]);
      if (rows.length > 0) return rows;
    }
    return [];
  }
}
