import {
  type BookingDto,
  type TripGroup,
  tripGroupAt,
} from '@travel-booking/contract';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndedTrips } from '../../hooks/trips/use-ended-trips';
import { useOpenTab } from '../../hooks/use-navigation';
import { useOnline } from '../../hooks/use-online';
import { RequestError } from '../../services/request-error';
import type { EndedGroup } from '../../services/trips/trip-archive';
import { useSavedTrips } from '../../stores/trips/saved-trips.store';
import { useSession } from '../../stores/session.store';
import { syncTrips } from '../../stores/trips/trip-sync';
import { Column, EmptyState, PagedList, QueryState } from '../ui';
import { SyncBanner } from './sync-banner';
import { TripCard } from './trip-card';

export type ListedGroup = Exclude<TripGroup, 'held'>;

const EXPIRED = new RequestError('token_expired', 401);

function NoTrips({ group }: { group: ListedGroup }): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <EmptyState
      icon="bag-suitcase-outline"
      title={t(`trips.empty.${group}`)}
      message={t(
        group === 'in_travel' ? 'trips.empty.inTravelHint' : 'trips.empty.hint',
      )}
      action={{ label: t('trips.findTrip'), onPress: () => openTab('Home') }}
    />
  );
}

function Cards({
  trips,
  now,
}: {
  trips: BookingDto[];
  now: Date;
}): ReactElement {
  return (
    <Column gap="lg">
      <SyncBanner />
      {trips.map((trip) => (
        <TripCard key={trip.id} trip={trip} now={now} />
      ))}
    </Column>
  );
}

/** Upcoming or in-travel trips, straight from the device and sorted into their list by the clock. */
export function LiveTrips({
  group,
  now,
}: {
  group: ListedGroup;
  now: Date;
}): ReactElement {
  const online = useOnline();
  const expired = useSession((session) => session.status === 'expired');
  const trips = useSavedTrips((state) => state.trips);
  const known =
    useSavedTrips((state) => state.syncedAt !== null) || trips.length > 0;
  // A sync that changes nothing leaves the cards alone.
  const waiting = useSavedTrips(
    (state) => !known && (!state.loaded || state.syncing),
  );
  const syncError = useSavedTrips((state) => (known ? null : state.syncError));
  const listed = trips.filter((trip) => tripGroupAt(trip, now) === group);
  return (
    <QueryState
      query={{
        data: known ? listed : undefined,
        error: expired ? EXPIRED : syncError,
        fetchStatus: waiting ? 'fetching' : online ? 'idle' : 'paused',
        refetch: syncTrips,
      }}
    >
      {() => (
        <>
          <Cards trips={listed} now={now} />
          {listed.length === 0 && <NoTrips group={group} />}
        </>
      )}
    </QueryState>
  );
}

/** Past or cancelled trips, led by any saved trip that has ended since the last sync. */
export function EndedTrips({
  group,
  now,
}: {
  group: EndedGroup;
  now: Date;
}): ReactElement {
  const query = useEndedTrips(group);
  const live = useSavedTrips((state) => state.trips);
  const data = useMemo(() => {
    const pages = query.data?.pages ?? [];
    const justEnded = live.filter(
      (trip) =>
        tripGroupAt(trip, now) === group &&
        !pages.some(({ items }) => items.some(({ id }) => id === trip.id)),
    );
    return justEnded.length > 0
      ? { pages: [{ items: justEnded.reverse() }, ...pages], pageParams: [] }
      : query.data;
  }, [query.data, live, group, now]);
  return (
    <PagedList<BookingDto>
      query={{ ...query, data } as typeof query}
      keyOf={(trip) => trip.id}
      renderItem={(trip) => <TripCard trip={trip} now={now} />}
      empty={<NoTrips group={group} />}
    />
  );
}
