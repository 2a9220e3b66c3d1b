import type { Database } from '../database/database';

export interface BlockNeeded {
  productCode: string;
  title: string;
  /** The code and name of the included train, flight or room. */
  choice: string;
  firstDate: string;
  departures: number;
}

const BLOCKS_NEEDED = `
  select product.code as "productCode", product.title, lacking.choice, min(departure.date) as "firstDate", count(*) as departures
  from product join departure on departure.product_id = product.id
  cross join lateral (
    select leg.code || ' ' || leg.service_number as choice
    from product_leg link join leg on leg.id = link.leg_id
    where link.product_id = product.id and link.is_default and leg.has_allotment and not exists (
      select from leg_allotment where leg_id = leg.id and date = departure.date + link.day - 1 and total is not null)
    union all
    select plan.code || ' ' || plan.name
    from product_room_plan link join room_plan plan on plan.id = link.room_plan_id
    where link.product_id = product.id and link.is_default and plan.has_allotment and product.nights > (
      select count(total) from room_allotment where room_plan_id = coalesce(plan.same_room_as_id, plan.id)
        and date between departure.date + product.check_in_day - 1 and departure.date + product.check_in_day + product.nights - 2)
  ) lacking
  where product.published and departure.date >= $1
  group by product.id, lacking.choice order by product.title, lacking.choice`;

/** Included choices that can't be sold on some departures from `firstDate` on, because their allotment has no block for that date. */
export function blocksNeeded(
  db: Database,
  firstDate: string,
): Promise<BlockNeeded[]> {
  return db.query(BLOCKS_NEEDED, [firstDate]);
}
