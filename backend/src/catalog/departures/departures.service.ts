import { Injectable } from '@nestjs/common';
import {
  dateRule,
  idRule,
  type DepartureDto,
  type DepartureListDto,
  type DepartureOfferDto,
  type DepartureQueryDto,
} from '@travel-booking/contract';
import { notFound } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { readCursor, toPage } from '../../common/paging';
import { Database } from '../../database/database';
import { departureFields } from '../catalog-sql';
import { jsonObject } from '../../database/json-sql';
import { saleWindow } from '../sale-window';
import { SqlValues } from '../../database/sql-values';
import { offerJsonSql } from './offer-sql';

/** A year of one product's departures fits the first page. */
const DEPARTURES_PER_PAGE = 400;

const OFFER = `select ${offerJsonSql({ returnDaysLater: '$3::int' })} as offer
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
    {
      publishedOnly = false,
      returnDaysLater,
    }: { publishedOnly?: boolean; returnDaysLater?: number } = {},
  ): Promise<DepartureOfferDto> {
    const row = await this.db.queryOne<{ offer: DepartureOfferDto }>(OFFER, [
      id,
      publishedOnly,
      returnDaysLater,
    ]);
    if (!row) throw notFound('departure');
    return row.offer;
  }
}
