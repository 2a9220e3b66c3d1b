import { Injectable } from '@nestjs/common';
import type { ProductDto } from '@travel-booking/contract';
import { notFound } from '../../common/api-error';
import { Database } from '../../database/database';
import {
  accommodationDetailFields,
  destinationFields,
  LEG_ORDER,
  offeredLegFields,
  productRoomPlanFields,
  placeFields,
  productBasicsFields,
  ROOM_PLAN_ORDER,
} from '../catalog-sql';
import {
  columns,
  jsonArray,
  jsonObject,
  type SqlFields,
} from '../../database/json-sql';

const productFields: SqlFields<ProductDto> = {
  ...productBasicsFields('product'),
  ...columns('product', 'description', 'descriptionJa', 'outline'),
  ...columns(
    'product',
    'cancellationTerms',
    'cancellationTermsJa',
    'cancellationSchedule',
  ),
  ...columns(
    'product',
    'ageBands',
    'ageBandsJa',
    'companionEligible',
    'published',
  ),
  ...columns(
    'product',
    'infantAgeLimit',
    'infantsPerAdult',
    'returnWithinDays',
  ),
  ...columns('product', 'ticketDelivery', 'ticketDaysBefore'),
  ...columns('product', 'priceIncludes', 'priceIncludesJa', 'minimumParty'),
  ...columns('product', 'priceExcludes', 'priceExcludesJa', 'escort'),
  destination: `(select ${jsonObject(destinationFields('place'))}
    from destination place where place.id = product.destination_id)`,
  departureArea: `(select ${jsonObject(placeFields('area'))}
    from departure_area area where area.id = product.departure_area_id)`,
  accommodation: `(select ${jsonObject(accommodationDetailFields('hotel'))}
    from accommodation hotel where hotel.id = product.accommodation_id)`,
  legs: `(select ${jsonArray(jsonObject(offeredLegFields('leg', 'link')), LEG_ORDER)}
    from product_leg link join leg on leg.id = link.leg_id where link.product_id = product.id)`,
  roomPlans: `(select ${jsonArray(jsonObject(productRoomPlanFields('plan', 'link')), ROOM_PLAN_ORDER)}
    from product_room_plan link join room_plan plan on plan.id = link.room_plan_id
    where link.product_id = product.id)`,
};

/** The `ProductDto` of a row aliased `product`, for statements of other modules too. */
export const PRODUCT_JSON = jsonObject(productFields);

const DETAIL = `select ${PRODUCT_JSON} as product from product where product.id = $1`;

@Injectable()
export class ProductsService {
  constructor(private readonly db: Database) {}

  /** Published or not. */
  async detail(id: string): Promise<ProductDto> {
    const product = await this.find(id);
    if (!product) throw notFound('product');
    return product;
  }

  async find(id: string): Promise<ProductDto | undefined> {
    const row = await this.db.queryOne<{ product: ProductDto }>(DETAIL, [id]);
    return row?.product;
  }
}
