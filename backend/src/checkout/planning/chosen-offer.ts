import type {
  DepartureOfferDto,
  TripOptionsDto,
} from '@travel-booking/contract';
import { offerJsonSql } from '../../catalog/departures/offer-sql';
import type { Database } from '../../database/database';

/** The offer of rows aliased `departure` and `product`, narrowed to the `TripOptionsDto` that a JSON parameter holds. */
export function chosenOfferSql(options: string): string {
  const read = (field: keyof TripOptionsDto, type: string): string =>
    `(select (${options}::json ->> '${field}')::${type})`;
  return offerJsonSql({
    returnDaysLater: read('returnDaysLater', 'int'),
    only: {
      outboundLegId: read('outboundLegId', 'uuid'),
      returnLegId: read('returnLegId', 'uuid'),
      roomPlanId: read('roomPlanId', 'uuid'),
    },
  });
}

const CHOSEN_OFFER = `select ${chosenOfferSql('$2')} as offer
  from departure join product on product.id = departure.product_id where departure.id = $1`;

/** For a departure that has a hold on it, published or not. */
export async function readChosenOffer(
  db: Database,
  departureId: string,
  options: TripOptionsDto,
): Promise<DepartureOfferDto> {
  const [{ offer }] = await db.query<{ offer: DepartureOfferDto }>(
    CHOSEN_OFFER,
    [departureId, JSON.stringify(options)],
  );
  return offer;
}
