import {
  plainWidth,
  takesInfants,
  type TravellerFilterDto,
  type TripFilterDto,
} from '@travel-booking/contract';
import {
  productsWithin,
  type CatalogCopy,
  type Product,
} from './copy/catalog-copy';

export function travellersOf({
  departureAreaId,
  adults,
  children,
  infants,
  rooms,
}: TravellerFilterDto): TravellerFilterDto {
  return { departureAreaId, adults, children, infants, rooms };
}

function productsAt(
  { products, places }: CatalogCopy,
  { productId, destinationId }: TripFilterDto,
): Product[] {
  if (destinationId) {
    const place = places.get(destinationId);
    return place ? productsWithin(place) : [];
  }
  if (!productId) return [...products.values()];
  const product = products.get(productId);
  return product ? [product] : [];
}

/** What is sold where, whoever travels and whenever. */
export function productsOnRoute(
  catalog: CatalogCopy,
  filter: TripFilterDto,
): Product[] {
  const { market, type, productId, departureAreaId: area } = filter;
  return productsAt(catalog, filter).filter(
    (product) =>
      (!type || product.type === type) &&
      (!area || (product.departureAreaId ?? area) === area) &&
      (!market || product.market === market) &&
      (!productId || product.id === productId),
  );
}

/** Those whose own terms and inn meet the filter too. Their choices may still not suit. */
export function matchingProducts(
  catalog: CatalogCopy,
  filter: TripFilterDto,
): Product[] {
  const { adults = 1, infants = 0, returnDaysLater = 0 } = filter;
  const { facilities = [] } = filter;
  const words = filter.inn
    ? plainWidth(filter.inn).toLowerCase().split(' ')
    : [];
  return productsOnRoute(catalog, filter).filter(
    (product) =>
      takesInfants(product, { adults, infants }) &&
      returnDaysLater <= product.returnWithinDays &&
      (filter.nights ?? product.nights) === product.nights &&
      facilities.every((facility) =>
        product.inn?.facilities.includes(facility),
      ) &&
      words.every((word) => product.inn?.searchText.includes(word)),
  );
}
