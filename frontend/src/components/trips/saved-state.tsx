import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSavedTrips } from '../../stores/trips/saved-trips.store';
import { ticketsByBarcode } from '../../utils/trips/trip-tickets';
import { Icon, Row, Text } from '../ui';

/** Says "Saved for offline" only when the trip and every barcode are in storage, and otherwise what is not. */
export function SavedState({
  bookingId,
}: {
  bookingId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const trip = useSavedTrips(({ trips }) =>
    trips.find(({ id }) => id === bookingId),
  );
  const barcodes = useSavedTrips((state) => state.barcodes);
  const tripMissing = useSavedTrips((state) =>
    state.unsavedIds.includes(bookingId),
  );
  const syncing = useSavedTrips((state) => state.syncing);
  if (!trip) return null;

  const missing = [...ticketsByBarcode([trip])].filter(
    ([sha256]) => !barcodes[sha256]?.saved,
  );
  if (!tripMissing && missing.length === 0) {
    return (
      <Row gap="xs">
        <Icon name="check-circle" size={16} color="success" />
        <Text variant="small" color="success">
          {t('trips.saved.all')}
        </Text>
      </Row>
    );
  }

  const storageFull =
    tripMissing || missing.some(([sha256]) => barcodes[sha256]);
  const names = [
    ...new Set(missing.map(([, ticket]) => ticket.travellerName)),
  ].join(', ');
  const problem = [
    tripMissing
      ? t('trips.saved.tripMissing')
      : t('trips.saved.barcodesMissing', { names }),
    t(storageFull ? 'trips.saved.freeSpace' : 'trips.saved.connect'),
  ].join(' ');
  const color = syncing ? 'secondaryText' : 'warning';
  return (
    <Row gap="xs">
      <Icon
        name={syncing ? 'download-circle-outline' : 'alert-outline'}
        size={16}
        color={color}
      />
      <Text variant="small" color={color}>
        {syncing ? t('trips.saved.saving') : problem}
      </Text>
    </Row>
  );
}
