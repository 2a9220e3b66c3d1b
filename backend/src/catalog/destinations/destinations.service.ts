import { Injectable } from '@nestjs/common';
import {
  firstDateOnSale,
  idRule,
  MAX_PAGE_SIZE,
  textRule,
  type DepartureAreaDto,
  type DestinationDto,
  type DestinationListDto,
  type DestinationOfferDto,
  type DestinationOfferQueryDto,
  type DestinationQueryDto,
} from '@travel-booking/contract';
import { notFound } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { cursorNumber, readCursor, toPage } from '../../common/paging';
import { Database } from '../../database/database';
import {
  destinationFields,
  jsonObject,
  placesWithinSql,
  seatsLeftSql,
} from '../catalog-sql';
import { searchKey } from './search-keys';

const POPULAR_COUNT = 10;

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

const LEAVES_FROM_AREA = '($2::uuid is null or product.departure_area_id = $2)';
const SUITS_AREA = `(${LEAVES_FROM_AREA} or product.departure_area_id is null)`;

/** `chosen` yields each destination's `id` and `position`; $1 is the first date on sale. */
function offersStatement(chosen: string, fromArea: string): string {
  return `
    select ${DESTINATION_JSON} as destination, offer.lowest as "lowestPricePerAdult", offer.types
    from (${chosen}) chosen
    join destination place on place.id = chosen.id
    cross join lateral (
      select min(lowest) as lowest, coalesce(array_agg(type order by lowest, type), '{}') as types
      from (
        select product.type, min(cheapest.price_per_adult) as lowest
        from product
        cross join lateral (
          select price_per_adult from departure
          where departure.product_id = product.id and departure.date >= $1 and ${seatsLeftSql('departure')} > 0
          order by price_per_adult limit 1
        ) cheapest
        where product.published and product.destination_id = any (${placesWithinSql('place.id')}) and ${fromArea}
        group by product.type
      ) by_type
    ) offer
    order by chosen.position, place.name`;
}

const OFFERS = offersStatement(
  'select * from unnest($3::uuid[]) with ordinality asked (id, position)',
  SUITS_AREA,
);

// A room alone would undercut every trip, and is no trip from the area.
const POPULAR_OFFERS = offersStatement(
  `
  select place.id, -count(*) as position
  from product join destination place on place.id = product.destination_id
  where product.published and ($3::text is null or product.market = $3) and ${LEAVES_FROM_AREA}
  group by place.id order by position, place.name limit ${POPULAR_COUNT}`,
  LEAVES_FROM_AREA,
);

@Injectable()
export class DestinationsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async find(query: DestinationQueryDto): Promise<DestinationListDto> {
    const key = searchKey(query.q ?? '');
    if (query.q && !key) return { items: [], nextCursor: null };
    const limit = query.limit ?? MAX_PAGE_SIZE;
    const after = readCursor<[number, string, string]>(query, [
      cursorNumber,
      textRule({ max: 500 }),
      idRule,
    ]);
    const rows = await this.db.query<FoundPlace>(FIND, [
      key,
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
    const key = searchKey(text);
    if (!key) return [];
    const rows = await this.db.query<FoundPlace>(FIND, [
      key,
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
    departureAreaId?: string,
  ): Promise<DestinationOfferDto[]> {
    return this.db.query(OFFERS, [
      firstDateOnSale(this.clock.now()),
      departureAreaId,
      ids,
    ]);
  }

  async popularOffers({
    market,
    departureAreaId,
  }: DestinationOfferQueryDto): Promise<DestinationOfferDto[]> {
    const offers = await this.db.query<DestinationOfferDto>(POPULAR_OFFERS, [
      firstDateOnSale(this.clock.now()),
      departureAreaId,
      market,
    ]);
    return offers.filter(({ types }) => types.length > 0);
  }

  departureAreas(): Promise<DepartureAreaDto[]> {
    return this.db.query(
      'select id, name, name_ja as "nameJa" from departure_area order by position, name',
    );
  }
}
