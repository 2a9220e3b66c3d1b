import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '../../hooks/use-navigation';
import {
  useTicketedTrip,
  type TicketedTrip,
} from '../../hooks/ticketing/use-ticketing';
import { EmptyState, QueryState, RowSkeletons, Screen } from '../ui';

interface TripGateProps {
  title: string;
  bookingId: string;
  children: (ticketed: TicketedTrip) => ReactElement;
}

/** Loads a booking for an editor, or says why it can't be edited. */
export function TripGate({
  title,
  bookingId,
  children,
}: TripGateProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const query = useTicketedTrip(bookingId);
  const status = query.data?.trip.status;
  if (query.data && status !== 'held' && status !== 'cancelled')
    return children(query.data);
  return (
    <Screen title={title}>
      <QueryState query={query} skeleton={<RowSkeletons />}>
        {() => (
          <EmptyState
            icon="lock-outline"
            title={t(
              status === 'held'
                ? 'ticketing.closed.held'
                : 'ticketing.closed.cancelled',
            )}
            message={t('ticketing.errors.trip_not_confirmed')}
            action={{ label: t('common.goBack'), onPress: goBack }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
