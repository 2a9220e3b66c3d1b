import type { EntityManager } from '@mikro-orm/postgresql';
import { searchKeysOf } from '../destinations/search-keys';
import { Leg, Product, ProductLeg } from '../entities';

const PRODUCTS_READ = 50;

/** The search keys of one end of the included outbound legs, on other products on sale at that area or destination. */
export async function usualStations(
  em: EntityManager,
  end: 'fromName' | 'toName',
  place: { departureAreaId: string } | { destinationId: string },
  exceptId?: string,
): Promise<string[]> {
  const products = em
    .qb(Product)
    .select('id')
    .where({ ...place, published: true, id: { $ne: exceptId ?? null } })
    .orderBy({ updatedAt: 'desc' })
    .limit(PRODUCTS_READ);
  const links = em
    .qb(ProductLeg)
    .select('legId')
    .where({
      productId: { $in: products.getKnexQuery() },
      direction: 'outbound',
      isDefault: true,
    });
  const legs = await em
    .qb(Leg)
    .select(end, true)
    .where({ id: { $in: links.getKnexQuery() } })
    .execute<Pick<Leg, typeof end>[]>();
  return searchKeysOf(legs.map((leg) => leg[end]));
}
