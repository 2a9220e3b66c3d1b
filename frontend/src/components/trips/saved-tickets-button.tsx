import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenTab } from '../../hooks/use-navigation';
import { useNow } from '../../hooks/use-now';
import { useOpenTicket } from '../../hooks/trips/use-open-ticket';
import { useSavedTrips } from '../../stores/trips/saved-trips.store';
import { firstTicketOf, nextTicketedLeg } from '../../utils/trips/trip-tickets';
import { Button } from '../ui';

/** The way past sign-in after a session expires: to the next ticket, or to the saved trips if none is ahead. */
export function SavedTicketsButton(): ReactElement | null {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const openTicket = useOpenTicket();
  const trips = useSavedTrips((state) => state.trips);
  const leg = nextTicketedLeg(trips, useNow(), Infinity);
  if (trips.length === 0) return null;
  return (
    <Button
      variant="secondary"
      icon="barcode-scan"
      label={t('common.signIn.savedTickets')}
      onPress={() => (leg ? openTicket(firstTicketOf(leg)) : openTab('Trips'))}
    />
  );
}
