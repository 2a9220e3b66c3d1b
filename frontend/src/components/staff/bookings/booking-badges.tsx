import type { BookingDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { serverNow } from '../../../services/server-clock';
import { TripStatusBadge } from '../../trips/trip-status-badge';
import { Badge, Row } from '../../ui';

export function BookingBadges({
  booking,
}: {
  booking: BookingDto;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap gap="xs">
      <TripStatusBadge trip={booking} now={new Date(serverNow())} />
      <Badge label={t(`trips.channel.${booking.channel}`)} />
    </Row>
  );
}
