import {
  isLiveStatus,
  tripStatusAt,
  lastTripDay,
  memberMayCancel,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogText } from '../../hooks/use-catalog-text';
import { BookedTerms } from '../booking/booked-terms';
import { BookingActions } from '../booking/booking-actions';
import { PriceBreakdown } from '../booking/price-breakdown';
import { useGuestName } from '../booking/room-list';
import { TripHistory } from '../booking/trip-history';
import { TicketDeliveryNote } from '../booking/trip-notes';
import { TripRequests } from '../booking/trip-requests';
import { Fact, Section } from '../ui';
import { goesAhead, type TripPanelProps } from './trip-panel';

export function TripDetails({ trip, now }: TripPanelProps): ReactElement {
  const { t } = useTranslation();
  const text = useCatalogText();
  const nameOf = useGuestName();
  const { type, nights } = trip.product;
  const days = lastTripDay(trip.product, trip.options.returnLeg);
  return (
    <>
      {trip.travellers.length > 0 && (
        <Section title={t('trips.details.travellers')}>
          {trip.travellers.map((traveller) => (
            <Fact
              key={traveller.id}
              icon="account-outline"
              text={nameOf(traveller)}
            />
          ))}
          {trip.tickets.length === 0 &&
            isLiveStatus(tripStatusAt(trip, now)) && (
              <TicketDeliveryNote booking={trip} />
            )}
        </Section>
      )}
      {goesAhead(trip) && <TripRequests booking={trip} />}
      <Section
        title={t('trips.details.price')}
        hint={`${t(`common.productTypes.${type}`)} · ${text.length(nights, days)}`}
      >
        <PriceBreakdown booking={trip} />
      </Section>
      <BookingActions booking={trip} />
      <TripHistory booking={trip} />
      {memberMayCancel(trip, now) && <BookedTerms booking={trip} />}
    </>
  );
}
