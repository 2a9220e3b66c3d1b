import type {
  GuestsAmount,
  LegDirection,
  ProductBasicsDto,
} from '@travel-booking/contract';
import type { Database } from '../../../database/database';
import {
  columns,
  jsonArray,
  jsonObject,
  type SqlFields,
} from '../../../database/json-sql';
import { productBasicsFields } from '../../catalog-sql';
import type {
  CatalogCopy,
  OfferedLeg,
  OfferedPlan,
  Product,
} from './catalog-copy';
import { daySql } from './days';
import { Fares } from './fares';
import { print } from './printed';

/** Few enough that parsing them holds up no other request. */
const PRODUCTS_A_STATEMENT = 200;

type Link<Last> = [
  id: string,
  isDefault: boolean,
  extraPerAdult: number,
  extraPerChild: number,
  last: Last,
];

/** Each list of choices is JSON text. */
interface ProductRow extends Record<LegDirection | 'plans', string> {
  card: ProductBasicsDto;
  departureAreaId: string | null;
  accommodationId: string | null;
  infantsPerAdult: number;
  returnWithinDays: number;
  fares: number[];
}

function linksSql(table: string, id: string, last: string): string {
  const link = `json_build_array(${id}, is_default, extra_per_adult, extra_per_child, ${last})`;
  return `select ${jsonArray(link, `is_default desc, ${id}`)}::text from ${table} where product_id = product.id`;
}

function legsSql(direction: LegDirection): string {
  return `(${linksSql('product_leg', 'leg_id', 'day')} and direction = '${direction}')`;
}

const fields: SqlFields<ProductRow> = {
  card: jsonObject(productBasicsFields('product')),
  ...columns('product', 'departureAreaId', 'accommodationId'),
  ...columns('product', 'infantsPerAdult', 'returnWithinDays'),
  outbound: legsSql('outbound'),
  return: legsSql('return'),
  plans: `(${linksSql('product_room_plan', 'room_plan_id', 'amounts_by_guests::text')})`,
  fares: `(select coalesce(array_agg(${daySql('date')}) || array_agg(price_per_adult) || array_agg(price_per_child)
      || array_agg(case when stopped then 0 else seats_total end), '{}')
    from (select date, price_per_adult, price_per_child, seats_total, stopped
      from departure where product_id = product.id and date >= $2 order by date) departure)`,
};

const READ = `select ${jsonObject(fields)} as product from product where published and id = any ($1)`;

type Parts = Pick<CatalogCopy, 'firstDate' | 'inns' | 'plans' | 'legs'>;

/** Makes one value for each distinct text. */
function shared<Value>(make: (text: string) => Value): (text: string) => Value {
  const made = new Map<string, Value>();
  return (text) => {
    if (!made.has(text)) made.set(text, make(text));
    return made.get(text)!;
  };
}

/** Products on one route mostly offer the same trains at the same extras, and then share one list of them. */
function productMaker({
  inns,
  plans,
  legs,
}: Parts): (row: ProductRow) => Product {
  const idOf = shared((id) => id);
  const amountsOf = shared<GuestsAmount[]>(JSON.parse);
  const legsOf = shared((json): OfferedLeg[] =>
    (JSON.parse(json) as Link<number>[]).map(
      ([id, isDefault, extraPerAdult, extraPerChild, tripDay]) => ({
        leg: legs.get(id)!,
        tripDay,
        isDefault,
        extraPerAdult,
        extraPerChild,
      }),
    ),
  );
  const plansOf = shared((json): OfferedPlan[] =>
    (JSON.parse(json) as Link<string>[]).map(
      ([id, isDefault, extraPerAdult, extraPerChild, amounts]) => ({
        plan: plans.get(id)!,
        isDefault,
        extraPerAdult,
        extraPerChild,
        amountsByGuests: amountsOf(amounts),
      }),
    ),
  );
  return ({ card, ...row }) => ({
    id: card.id,
    type: card.type,
    market: card.market,
    departureAreaId: row.departureAreaId && idOf(row.departureAreaId),
    destinationId: idOf(card.destinationId),
    nights: card.nights,
    checkInDay: card.checkInDay,
    infantsPerAdult: row.infantsPerAdult,
    returnWithinDays: row.returnWithinDays,
    inn: row.accommodationId ? inns.get(row.accommodationId)! : null,
    outbound: legsOf(row.outbound),
    return: legsOf(row.return),
    plans: plansOf(row.plans),
    fares: new Fares(row.fares),
    printed: print(card),
  });
}

/** The published products among `ids`. */
export async function readProducts(
  db: Database,
  ids: string[],
  parts: Parts,
): Promise<Product[]> {
  const productOf = productMaker(parts);
  const products: Product[] = [];
  for (let start = 0; start < ids.length; start += PRODUCTS_A_STATEMENT) {
    const rows = await db.query<{ product: ProductRow }>(READ, [
      ids.slice(start, start + PRODUCTS_A_STATEMENT),
      parts.firstDate,
    ]);
    products.push(...rows.map(({ product }) => productOf(product)));
  }
  return products;
}
