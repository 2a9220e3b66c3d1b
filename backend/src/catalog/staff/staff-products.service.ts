import type { EntityManager } from '@mikro-orm/postgresql';
import { Injectable } from '@nestjs/common';
import {
  firstDateOnSale,
  marketOfCountry,
  marketOfType,
  PRODUCT_SHAPES,
  plainWidth,
  productProblems,
  SHORT_CODE,
  type FieldProblems,
  type Page,
  type ProductEditDto,
  type ProductInputDto,
  type StaffProductDto,
  type StaffProductQueryDto,
  type StaffProductRowDto,
} from '@travel-booking/contract';
import type { PictureUse } from '../../media/keep-pictures';
import { LEG_ORDER, placeFields, ROOM_PLAN_ORDER } from '../catalog-sql';
import { columns, jsonArray, jsonObject } from '../../database/json-sql';
import type { SqlValues } from '../../database/sql-values';
import { searchKeysOf } from '../destinations/search-keys';
import {
  Accommodation,
  DepartureArea,
  Destination,
  Leg,
  Product,
  ProductLeg,
  ProductRoomPlan,
  RoomPlan,
} from '../entities';
import { textOf } from '../../database/word-search';
import { galleryProblems } from './gallery';
import { directionProblems, type Bearings } from './leg-directions';
import { codeProblems, withoutBlankCode } from './short-codes';
import { listRows, type Listing } from './staff-lists';
import { StaffRecords } from './staff-records';
import { usualStations } from './usual-stations';

const CHOICE = columns('link', 'isDefault', 'extraPerAdult', 'extraPerChild');

const PARTS = `select 
  (select ${jsonArray(jsonObject({ ...columns('link', 'legId', 'direction', 'day'), ...CHOICE }), LEG_ORDER)}
   from product_leg link join leg on leg.id = link.leg_id where link.product_id = $1) as legs,
  (select ${jsonArray(jsonObject({ ...columns('link', 'roomPlanId', 'amountsByGuests'), ...CHOICE }), ROOM_PLAN_ORDER)}
   from product_room_plan link join room_plan plan on plan.id = link.room_plan_id where link.product_id = $1) as "roomPlans",
  (select count(*) from departure where product_id = $1) as "departureCount"`;

type Parts = Pick<StaffProductDto, 'legs' | 'roomPlans' | 'departureCount'>;

interface References {
  destination: Destination | null;
  area: DepartureArea | null;
  legs: Map<string, Leg>;
  planIds: string[];
  stations: Bearings['stations'];
}

function referenceProblems(
  input: ProductInputDto,
  { destination, area, legs, planIds, stations }: References,
): FieldProblems {
  const problems: FieldProblems = {};
  if (input.published && input.legs.every(({ legId }) => legs.has(legId)))
    Object.assign(
      problems,
      directionProblems(
        input.legs.map((link) => ({ ...link, leg: legs.get(link.legId)! })),
        {
          places: {
            home: area ? searchKeysOf([area.name, area.nameJa]) : [],
            away: destination?.searchKeys ?? [],
          },
          destinationZone: destination?.timeZone,
          stations,
        },
      ),
    );
  if (!destination) problems.destinationId = 'gone';
  else if (marketOfCountry(destination.country) !== marketOfType(input.type))
    problems.destinationId = 'other_market';
  if (input.departureAreaId && !area) problems.departureAreaId = 'gone';
  input.legs.forEach(({ legId }, index) => {
    const mode = legs.get(legId)?.mode;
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

  async list(query: StaffProductQueryDto): Promise<Page<StaffProductRowDto>> {
    const code = plainWidth(query.q ?? '').toUpperCase();
    const isCode =
      SHORT_CODE.test(code) && (await this.db.em.count(Product, { code })) > 0;
    const listing: Listing = {
      table: 'product',
      sortKey: 'title',
      searched: textOf('title', 'title_ja'),
      hasDestination: true,
      filters: {
        published: [query.published, 'boolean'],
        code: [isCode ? code : undefined, 'text'],
      },
    };
    const select = (
      values: SqlValues,
    ): string => `id, code, type, title, title_ja as "titleJa", nights, published,
        picture_ids[1] as "pictureId",
        (select ${jsonObject(placeFields('place'))} from destination place where place.id = listed.destination_id) as destination,
        (select max(date) from departure
         where product_id = listed.id and date >= ${values.add(firstDateOnSale(this.clock.now()), 'date')}) as "lastDepartureDate"`;
    return listRows(
      this.db,
      listing,
      select,
      isCode ? { ...query, q: '' } : query,
    );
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
    before?: Product,
  ): Promise<FieldProblems> {
    return {
      ...referenceProblems(input, await this.referencesOf(input, before)),
      ...(await this.unknownReference(
        'accommodationId',
        Accommodation,
        input.accommodationId,
      )),
      ...(await galleryProblems(this.db, input.pictureIds)),
      ...(await codeProblems(this.db, Product, input, before)),
      ...productProblems(input),
    };
  }

  protected override picturesOf(input: ProductInputDto): PictureUse {
    return { ids: input.pictureIds, isPublic: input.published };
  }

  protected override columnsOf({
    legs,
    roomPlans,
    departureCount,
    ...fields
  }: Omit<ProductEditDto, 'version'>): object {
    return {
      ...withoutBlankCode(fields),
      escort: fields.type === 'escorted_tour' ? 'escorted' : fields.escort,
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
      em.create(ProductRoomPlan, {
        ...plan,
        productId,
        amountsByGuests: plan.amountsByGuests
          .map((amount) => ({ ...amount }))
          .sort((a, b) => a.guests - b.guests),
      });
  }

  protected override async removeParts(
    em: EntityManager,
    productId: string,
  ): Promise<void> {
    await em.nativeDelete(ProductLeg, { productId });
    await em.nativeDelete(ProductRoomPlan, { productId });
  }

  protected override isBooked({ id }: Product): Promise<boolean> {
    return this.hasBookingWhere(
      `product_id = $1 and (status = 'held' or confirmed_at is not null)`,
      id,
    );
  }

  /** Left untracked, since the transaction would look through them for changes before each statement. */
  private async referencesOf(
    input: ProductInputDto,
    before?: Product,
  ): Promise<References> {
    const { destinationId, departureAreaId, accommodationId } = input;
    const { em } = this.db;
    const untracked = { disableIdentityMap: true };
    const legs = await em.find(
      Leg,
      { id: { $in: input.legs.map(({ legId }) => legId) } },
      untracked,
    );
    const plans = accommodationId
      ? await em.find(RoomPlan, { accommodationId }, untracked)
      : [];
    return {
      destination: await em.findOne(Destination, destinationId, untracked),
      area: departureAreaId
        ? await em.findOne(DepartureArea, departureAreaId, untracked)
        : null,
      legs: new Map(legs.map((leg) => [leg.id, leg])),
      planIds: plans.map(({ id }) => id),
      stations: {
        home: departureAreaId
          ? await usualStations(em, 'fromName', { departureAreaId }, before?.id)
          : [],
        away: await usualStations(em, 'toName', { destinationId }, before?.id),
      },
    };
  }
}
