import type { EntityManager } from '@mikro-orm/postgresql';
import { Injectable } from '@nestjs/common';
import {
  firstDateOnSale,
  marketOfCountry,
  marketOfType,
  PRODUCT_SHAPES,
  productProblems,
  type FieldProblems,
  type LegMode,
  type Page,
  type ProductInputDto,
  type StaffProductDto,
  type StaffProductQueryDto,
  type StaffProductRowDto,
} from '@travel-booking/contract';
import type { PictureUse } from '../../media/keep-pictures';
import {
  columns,
  jsonArray,
  jsonObject,
  LEG_ORDER,
  placeFields,
  ROOM_PLAN_ORDER,
} from '../catalog-sql';
import type { SqlValues } from '../sql-values';
import { Product, ProductLeg, ProductRoomPlan } from '../entities';
import { textOf } from '../word-search';
import { listRows, type Listing } from './staff-lists';
import { StaffRecords } from './staff-records';

const CHOICE = columns('link', 'isDefault', 'extraPerAdult', 'extraPerChild');

const PARTS = `select 
  (select ${jsonArray(jsonObject({ ...columns('link', 'legId', 'direction', 'day'), ...CHOICE }), LEG_ORDER)}
   from product_leg link join leg on leg.id = link.leg_id where link.product_id = $1) as legs,
  (select ${jsonArray(jsonObject({ ...columns('link', 'roomPlanId'), ...CHOICE }), ROOM_PLAN_ORDER)}
   from product_room_plan link join room_plan plan on plan.id = link.room_plan_id where link.product_id = $1) as "roomPlans"`;

type Parts = Pick<StaffProductDto, 'legs' | 'roomPlans'>;

const REFERENCES = `select
  (select country from destination where id = $1) as country,
  (select count(*) from picture where id = any($2::uuid[])) as "pictureCount",
  (select json_object_agg(id, mode) from leg where id = any($3::uuid[])) as "legModes",
  array(select id from room_plan where accommodation_id = $4) as "planIds"`;

interface References {
  country: string | null;
  pictureCount: number;
  legModes: Record<string, LegMode> | null;
  planIds: string[];
}

function referenceProblems(
  input: ProductInputDto,
  { country, pictureCount, legModes, planIds }: References,
): FieldProblems {
  const problems: FieldProblems = {};
  if (!country) problems.destinationId = 'gone';
  else if (marketOfCountry(country) !== marketOfType(input.type))
    problems.destinationId = 'other_market';
  if (pictureCount < new Set(input.pictureIds).size)
    problems.pictureIds = 'gone';
  input.legs.forEach(({ legId }, index) => {
    const mode = legModes?.[legId];
    if (mode !== PRODUCT_SHAPES[input.type].legMode)
      problems[`legs.${index}.legId`] = mode ? 'not_for_type' : 'gone';
  });
  input.roomPlans.forEach(({ roomPlanId }, index) => {
    if (!planIds.includes(roomPlanId))
      problems[`roomPlans.${index}.roomPlanId`] = 'other_accommodation';
  });
  return problems;
}

@Injectable()
export class StaffProductsService extends StaffRecords<
  Product,
  ProductInputDto,
  StaffProductDto
> {
  protected readonly entity = Product;
  protected readonly what = 'product';

  list(query: StaffProductQueryDto): Promise<Page<StaffProductRowDto>> {
    const listing: Listing = {
      table: 'product',
      sortKey: 'title',
      searched: textOf('title', 'title_ja'),
      filters: { published: [query.published, 'boolean'] },
    };
    const select = (
      values: SqlValues,
    ): string => `id, type, title, title_ja as "titleJa", nights, published,
        picture_ids[1] as "pictureId",
        (select ${jsonObject(placeFields('place'))} from destination place where place.id = listed.destination_id) as destination,
        (select max(date) from departure
         where product_id = listed.id and date >= ${values.add(firstDateOnSale(this.clock.now()), 'date')}) as "lastDepartureDate"`;
    return listRows(this.db, listing, select, query);
  }

  protected present(products: Product[]): Promise<StaffProductDto[]> {
    return Promise.all(
      products.map(async (product) => {
        const [parts] = await this.db.query<Parts>(PARTS, [product.id]);
        return { ...product, ...product.staffFields(), ...parts };
      }),
    );
  }

  protected override async problemsOf(
    input: ProductInputDto,
  ): Promise<FieldProblems> {
    const [references] = await this.db.query<References>(REFERENCES, [
      input.destinationId,
      input.pictureIds,
      input.legs.map(({ legId }) => legId),
      input.accommodationId,
    ]);
    return {
      ...referenceProblems(input, references),
      ...(await this.unknownReference(
        'departureAreaId',
        'departure_area',
        input.departureAreaId,
      )),
      ...(await this.unknownReference(
        'accommodationId',
        'accommodation',
        input.accommodationId,
      )),
      ...productProblems(input),
    };
  }

  protected override picturesOf(input: ProductInputDto): PictureUse {
    return { ids: input.pictureIds, isPublic: input.published };
  }

  protected override columnsOf({
    legs,
    roomPlans,
    ...fields
  }: ProductInputDto): object {
    return {
      ...fields,
      market: marketOfType(fields.type),
      pictureIds: [...new Set(fields.pictureIds)],
      outline: fields.outline
        .map((item) => ({ ...item }))
        .sort((a, b) => a.day - b.day || a.time.localeCompare(b.time)),
      cancellationSchedule: fields.cancellationSchedule
        .map((tier) => ({ ...tier }))
        .sort((a, b) => b.fromDay - a.fromDay),
    };
  }

  protected override addParts(
    em: EntityManager,
    productId: string,
    { legs, roomPlans }: ProductInputDto,
  ): void {
    for (const leg of legs) em.create(ProductLeg, { ...leg, productId });
    for (const plan of roomPlans)
      em.create(ProductRoomPlan, { ...plan, productId });
  }

  protected override async removeParts(
    em: EntityManager,
    productId: string,
  ): Promise<void> {
    await em.nativeDelete(ProductLeg, { productId });
    await em.nativeDelete(ProductRoomPlan, { productId });
  }

  protected override isBooked({ id }: Product): Promise<boolean> {
    return this.exists('booking where product_id = $1', id);
  }
}
