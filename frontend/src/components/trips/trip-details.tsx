import { lastTripDay, memberMayCancel } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogText } from '../../hooks/use-catalog-text';
import { BookedTerms } from '../booking/booked-terms';
import { BookingActions } from '../booking/booking-actions';
import { PriceBreakdown } from '../booking/price-breakdown';
import { Fact, Section } from '../ui';
import type { TripPanelProps } from './trip-panel';

export function TripDetails({ trip, now }: TripPanelProps): ReactElement {
  const { t } = useTranslation();
  const text = useCatalogText();
  const { type, nights } = trip.product;
  const days = lastTripDay(trip.product, trip.options.returnLeg);
  return (
    <>
      {trip.travellers.length > 0 && (
        <Section title={t('trips.details.travellers')}>
          {trip.travellers.map(({ id, nameLatin }) => (
            <Fact key={id} icon="account-outline" text={nameLatin} />
          ))}
        </Section>
      )}
      <Section
        title={t('trips.details.price')}
        hint={`${t(`common.productTypes.${type}`)} · ${text.length(nights, days)}`}
      >
        <PriceBreakdown booking={trip} />
      </Section>
      <BookingActions booking={trip} />
      {memberMayCancel(trip, now) && <BookedTerms booking={trip} />}
    </>
  );
}
