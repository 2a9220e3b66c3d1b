import type { Database } from '../../../database/database';
import type { CatalogCopy } from './catalog-copy';
import { readInns, readLegs, readPlaces, readPlans } from './read-parts';
import { readProducts } from './read-products';

export const EDITION = '(select max(edition) from catalog_change)';

const WATCHED_TABLES = 10;

interface Changes {
  edition: number | null;
  /** Null when the copy's edition is gone: it is very old, or the database was restored from a backup. */
  changedIds: string[] | null;
  /** False while `pg_restore` fills the tables, since it adds the triggers last. */
  isWatched: boolean;
}

const CHANGES = `select ${EDITION} as edition,
  case when exists (select from catalog_change where edition = $1)
    then array(select distinct record_id from catalog_change where edition > $1) end as "changedIds",
  (select count(*) >= ${WATCHED_TABLES} from pg_trigger where tgname = 'note_catalog_change') as "isWatched"`;

const PRODUCTS_USING = `select array(
  select id from product where $1::uuid[] is null or id = any ($1) or accommodation_id = any ($1)
  union select product_id from product_leg where leg_id = any ($1)
  union select product_id from product_room_plan where room_plan_id = any ($2) and $1 is not null) as ids`;

/** An agency may import a whole railway's timetable and sell a few of its trains. */
const LEGS_OFFERED = `select array(select distinct leg_id from product_leg join product on product.id = product_id
  where published and product.id = any ($1)) as ids`;

function updated<Value>(
  earlier: Map<string, Value> | undefined,
  changedIds: string[] | null,
  fresh: [string, Value][],
): Map<string, Value> {
  const records = new Map(changedIds && earlier);
  for (const id of changedIds ?? []) records.delete(id);
  for (const [id, record] of fresh) records.set(id, record);
  return records;
}

/** The catalog as it is now. Only what has changed since `earlier` is read, and the rest is shared with it. */
export function readCopy(
  db: Database,
  firstDate: string,
  earlier?: CatalogCopy,
): Promise<CatalogCopy> {
  return db.snapshot(async () => {
    const [{ edition, changedIds, isWatched }] = await db.query<Changes>(
      CHANGES,
      [earlier?.edition],
    );
    const inns = await readInns(db, changedIds);
    const plans = await readPlans(db, changedIds, firstDate);
    const [{ ids }] = await db.query<{ ids: string[] }>(PRODUCTS_USING, [
      changedIds,
      plans.map(([id]) => id),
    ]);
    const legs = updated(earlier?.legs, changedIds, []);
    const [offered] = await db.query<{ ids: string[] }>(LEGS_OFFERED, [ids]);
    const lacking = offered.ids.filter((id) => !legs.has(id));
    for (const [id, leg] of await readLegs(db, lacking, firstDate))
      legs.set(id, leg);
    const parts = {
      firstDate,
      inns: updated(earlier?.inns, changedIds, inns),
      plans: updated(earlier?.plans, changedIds, plans),
      legs,
    };
    const fresh = await readProducts(db, ids, parts);
    const products = updated(
      earlier?.products,
      changedIds && changedIds.concat(ids),
      fresh.map((product) => [product.id, product]),
    );
    const places = await readPlaces(db);
    for (const product of products.values())
      places.get(product.destinationId)!.products.push(product);
    return {
      ...parts,
      edition: isWatched ? edition : undefined,
      places,
      products,
    };
  });
}
