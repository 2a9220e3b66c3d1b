import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { useOnline } from '../../hooks/use-online';
import { useSavedTrips } from '../../stores/trips/saved-trips.store';
import { useSession } from '../../stores/session.store';
import { syncTrips } from '../../stores/trips/trip-sync';
import { Banner } from '../ui';

export function useLastSync(): string | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  // The text changes by the minute, and the time at every sync.
  const time = useSavedTrips(({ syncedAt }) =>
    syncedAt ? format.dateTime(syncedAt) : undefined,
  );
  return time && t('trips.sync.last', { time });
}

/** The text of the offline banner on screens that show saved trips. */
export function useOfflineMessage(): string {
  const { t } = useTranslation();
  return [t('common.offline'), useLastSync()].filter(Boolean).join(' · ');
}

/** Says why saved trips may be out of date although the device has a network. */
export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation();
  const online = useOnline();
  const expired = useSession((session) => session.status === 'expired');
  const failed = useSavedTrips((state) => Boolean(state.syncError));
  const syncing = useSavedTrips((state) => state.syncing);
  const lastSync = useLastSync();
  if (!online || expired || !failed) return null;
  return (
    <Banner
      icon="cloud-off-outline"
      title={t('trips.sync.failed')}
      message={lastSync}
      action={{ label: t('common.retry'), busy: syncing, onPress: syncTrips }}
    />
  );
}
