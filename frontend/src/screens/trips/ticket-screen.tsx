import { useNavigation } from '@react-navigation/native';
import type { TicketDto } from '@travel-booking/contract';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useOfflineMessage } from '../../components/trips/sync-banner';
import { TicketView } from '../../components/trips/ticket/ticket-view';
import { EmptyState, QueryState, Screen } from '../../components/ui';
import { useParams } from '../../hooks/use-navigation';
import { usePageTitle } from '../../hooks/use-page-title';
import { type TripQuery, useTrip } from '../../hooks/trips/use-trip';

function NoTicket({
  bookingId,
  query,
}: {
  bookingId: string;
  query: TripQuery;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offlineMessage = useOfflineMessage();
  return (
    <Screen title={t('trips.ticket.title')} offlineMessage={offlineMessage}>
      <QueryState query={query}>
        {({ status }) => (
          <EmptyState
            icon="ticket-outline"
            title={t(
              status === 'cancelled'
                ? 'trips.ticket.tripCancelled'
                : 'trips.ticket.withdrawn',
            )}
            message={t('trips.ticket.withdrawnHint')}
            action={{
              label: t('trips.ticket.openTrip'),
              onPress: () =>
                navigation.navigate(
                  'Trip',
                  { bookingId, tab: 'tickets' },
                  { pop: true },
                ),
            }}
          />
        )}
      </QueryState>
    </Screen>
  );
}

export function TicketScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bookingId, ticketId } = useParams<'Ticket'>();
  const query = useTrip(bookingId);
  usePageTitle(t('trips.ticket.title'));
  const show = useCallback(
    ({ id }: TicketDto) => navigation.setParams({ ticketId: id } as never),
    [navigation],
  );

  const trip = query.data;
  const ticket = trip?.tickets.find(({ id }) => id === ticketId);
  const item = trip?.itinerary.find(({ id }) => id === ticket?.itineraryItemId);
  if (trip && ticket && item && trip.status !== 'cancelled')
    return (
      <TicketView trip={trip} ticket={ticket} item={item} onChange={show} />
    );
  return <NoTicket bookingId={bookingId} query={query} />;
}
