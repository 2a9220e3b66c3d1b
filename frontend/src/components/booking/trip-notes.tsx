import {
  addDays,
  type BookingDto,
  todayInJapan,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogText } from '../../hooks/use-catalog-text';
import { useFormat } from '../../hooks/use-format';
import { useNow } from '../../hooks/use-now';
import { Fact } from '../ui';

export function PaidOnSpotNote({
  booking,
}: {
  booking: BookingDto;
}): ReactElement | null {
  const { t } = useTranslation();
  const { read } = useCatalogText();
  const { paidOnSpot, paidOnSpotJa } = booking.product;
  if (!paidOnSpot) return null;
  const charges = read({ paidOnSpot, paidOnSpotJa }, 'paidOnSpot');
  return (
    <Fact icon="cash" text={t('search.product.paidOnSpot', { charges })} />
  );
}

export function LateReturnNote({
  daysLater,
}: {
  daysLater: number;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!daysLater) return null;
  return (
    <Fact
      icon="information-outline"
      text={t('search.legs.noHotel', { count: daysLater })}
    />
  );
}

/** How and by when the tickets come. Nothing for a trip with no train or flight. */
export function TicketDeliveryNote({
  booking: { product, options, departureDate },
}: {
  booking: BookingDto;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const today = todayInJapan(useNow());
  if (!options.outboundLeg && !options.returnLeg) return null;
  const due = addDays(departureDate, -(product.ticketDaysBefore ?? 0));
  const when =
    product.ticketDaysBefore !== null && due > today
      ? t('booking.delivery.by', { date: format.date(due) })
      : t('booking.delivery.beforeLeaving');
  return (
    <Fact
      icon="ticket-confirmation-outline"
      text={t(`booking.delivery.${product.ticketDelivery}`, { when })}
    />
  );
}
