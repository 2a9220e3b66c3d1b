import { Injectable } from '@nestjs/common';
import {
  dateRule,
  idRule,
  type DepartureDto,
  type DepartureListDto,
  type DepartureOfferDto,
  type DepartureQueryDto,
  type LegChoiceDto,
  type LegDirection,
  type RoomChoiceDto,
} from '@travel-booking/contract';
import { notFound } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { readCursor, toPage } from '../../common/paging';
import { Database } from '../../database/database';
import {
  departureFields,
  jsonArray,
  jsonObject,
  LEG_ORDER,
  offeredLegFields,
  offeredRoomPlanFields,
  ROOM_PLAN_ORDER,
  type SqlFields,
} from '../catalog-sql';
import { saleWindow } from '../sale-window';
import { SqlValues } from '../sql-values';

/** A year of one product's departures fits the first page. */
const DEPARTURES_PER_PAGE = 400;

const LEG_DATE = '(departure.date + link.day - 1)';
const FIRST_NIGHT = '(departure.date + product.check_in_day - 1)';

const legChoiceFields: SqlFields<LegChoiceDto> = {
  ...offeredLegFields('leg', 'link'),
  date: LEG_DATE,
  seatsLeft: `case when leg.has_allotment and not link.is_default then coalesce((
    select total - held - sold from leg_allotment where leg_id = leg.id and date = ${LEG_DATE}), 0) end`,
};

const roomChoiceFields: SqlFields<RoomChoiceDto> = {
  ...offeredRoomPlanFields('plan', 'link'),
  roomsLeft: `case when plan.has_allotment and not link.is_default then (
    select case when count(*) = product.nights then min(total - held - sold) else 0 end
    from room_allotment
    where room_plan_id = plan.id and date >= ${FIRST_NIGHT} and date < ${FIRST_NIGHT} + product.nights) end`,
};

function legChoices(direction: LegDirection): string {
  return `(select ${jsonArray(jsonObject(legChoiceFields), LEG_ORDER)}
    from product_leg link join leg on leg.id = link.leg_id
    where link.product_id = product.id and link.direction = '${direction}')`;
}

const offerFields: SqlFields<DepartureOfferDto> = {
  departure: jsonObject(departureFields('departure')),
  outboundLegs: legChoices('outbound'),
  returnLegs: legChoices('return'),
  roomPlans: `(select ${jsonArray(jsonObject(roomChoiceFields), ROOM_PLAN_ORDER)}
    from product_room_plan link join room_plan plan on plan.id = link.room_plan_id
    where link.product_id = product.id)`,
  nightDates: `array(select ${FIRST_NIGHT} + night from generate_series(0, product.nights - 1) night)`,
};

/** The `DepartureOfferDto` of rows aliased `departure` and `product`, for other modules too. */
export const OFFER_JSON = jsonObject(offerFields);

const OFFER = `select ${OFFER_JSON} as offer
  from departure join product on product.id = departure.product_id
  where departure.id = $1 and (product.published or not $2)`;

const DEPARTURE_JSON = jsonObject(departureFields('departure'));

@Injectable()
export class DeparturesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async list(query: DepartureQueryDto): Promise<DepartureListDto> {
    const limit = query.limit ?? DEPARTURES_PER_PAGE;
    const { from, to } = saleWindow(query, this.clock.now());
    const after = readCursor<[string, string]>(query, [idRule, dateRule]);
    const values = new SqlValues();
    const conditions = [
      'product.published',
      `departure.date between ${values.add(from, 'date')} and ${values.add(to, 'date')}`,
      query.productId &&
        `departure.product_id = ${values.add(query.productId, 'uuid')}`,
      after &&
        `(departure.product_id, departure.date) > (${values.add(after[0], 'uuid')}, ${values.add(after[1], 'date')})`,
    ];
    const rows = await this.db.query<{ item: DepartureDto }>(
      ...values.statement(`select ${DEPARTURE_JSON} as item
       from departure join product on product.id = departure.product_id
       where ${conditions.filter(Boolean).join(' and ')}
       order by departure.product_id, departure.date
       limit ${values.add(limit + 1, 'integer')}`),
    );
    return toPage(
      rows.map(({ item }) => item),
      { limit },
      ({ productId, date }) => [productId, date],
    );
  }

  /** A hold outlives its product's publication, so unpublished ones are found unless excluded. */
  async offer(
    id: string,
    { publishedOnly = false }: { publishedOnly?: boolean } = {},
  ): Promise<DepartureOfferDto> {
    const row = await this.db.queryOne<{ offer: DepartureOfferDto }>(OFFER, [
      id,
      publishedOnly,
    ]);
    if (!row) throw notFound('departure');
    return row.offer;
  }
}
