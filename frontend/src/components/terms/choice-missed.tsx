import { missedOn } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import type { ProductChoice } from '../../hooks/search/use-product-choice';
import { journeyOf } from '../../utils/search/trip-outline';
import { MissedWarning } from './missed-warning';

/** What the choices on a product's page would miss. */
export function ChoiceMissed({
  choice: { product, departure, trip },
}: {
  choice: ProductChoice;
}): ReactElement | null {
  if (!product.data || !departure || !trip) return null;
  const journey = journeyOf(product.data, departure.date, trip.quote);
  return (
    <MissedWarning missed={missedOn(journey, trip.quote.roomPlan?.meals)} />
  );
}
