import { tripGroupAt } from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInPrompt } from '../../components/sign-in/sign-in-prompt';
import { NextTicketCard } from '../../components/trips/next-ticket-card';
import { useOfflineMessage } from '../../components/trips/sync-banner';
import {
  EndedTrips,
  type ListedGroup,
  LiveTrips,
} from '../../components/trips/trip-lists';
import { Screen, TextTabs } from '../../components/ui';
import { useAfterFocus } from '../../hooks/use-after-focus';
import { useNow } from '../../hooks/use-now';
import { useSavedTrips } from '../../stores/trips/saved-trips.store';
import { useSession } from '../../stores/session.store';
import { syncTrips } from '../../stores/trips/trip-sync';

const GROUPS: ListedGroup[] = ['upcoming', 'in_travel', 'past', 'cancelled'];

function MemberTrips(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const offlineMessage = useOfflineMessage();
  const trips = useSavedTrips((state) => state.trips);
  const [chosen, setChosen] = useState<ListedGroup>();
  useAfterFocus(syncTrips);

  const countOf = (group: ListedGroup): number =>
    trips.filter((trip) => tripGroupAt(trip, now) === group).length;
  const firstGroup = GROUPS.find((group) => countOf(group) > 0) ?? 'upcoming';
  const labelOf = (group: ListedGroup): string => {
    const name = t(`trips.groups.${group}`);
    return group === 'in_travel' && countOf(group) > 0
      ? `${name} (${countOf(group)})`
      : name;
  };
  const group = chosen ?? firstGroup;
  const ended = group === 'past' || group === 'cancelled';
  return (
    <Screen
      title={t('common.tabs.Trips')}
      offlineMessage={offlineMessage}
      scroll={!ended}
      onRefresh={syncTrips}
      top={
        <TextTabs
          tabs={GROUPS.map((value) => ({
            value,
            label: labelOf(value),
          }))}
          value={group}
          onChange={setChosen}
        />
      }
    >
      {ended ? (
        <EndedTrips key={group} group={group} now={now} />
      ) : (
        <>
          {group === firstGroup && <NextTicketCard />}
          <LiveTrips group={group} now={now} />
        </>
      )}
    </Screen>
  );
}

export function TripsScreen(): ReactElement {
  const { t } = useTranslation();
  const userId = useSession((session) => session.user?.id);
  if (userId) return <MemberTrips key={userId} />;
  return (
    <Screen title={t('common.tabs.Trips')}>
      <SignInPrompt title={t('common.signIn.welcome')} />
    </Screen>
  );
}
