import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { CancelledBooking } from '../../components/booking/cancelled-booking';
import { CheckingPayment } from '../../components/booking/checking-payment';
import { Confirmation } from '../../components/booking/confirmation';
import { EndedHold } from '../../components/booking/ended-hold';
import { HeldBooking } from '../../components/booking/held-booking';
import { QueryState, RowSkeletons, Screen } from '../../components/ui';
import { awaitsPayment, useBooking } from '../../hooks/booking/use-booking';
import { useDraftsLoaded } from '../../hooks/booking/use-booking-draft';
import { useHasPassed } from '../../hooks/booking/use-countdown';
import { useParams } from '../../hooks/use-navigation';

/** One address for the whole flow. The server's word on the booking decides what it shows. */
export function BookingScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useBooking(useParams<'Booking'>().bookingId);
  const { data: booking, refetch } = query;
  const draftsLoaded = useDraftsLoaded();
  const timeIsUp = useHasPassed(booking?.holdEndsAt ?? null);
  useEffect(() => {
    if (timeIsUp) void refetch();
  }, [timeIsUp, refetch]);

  if (!booking || !draftsLoaded) {
    return (
      <Screen title={t('booking.title')}>
        <QueryState query={query} skeleton={<RowSkeletons />} />
      </Screen>
    );
  }
  const holdHasEnded = timeIsUp || booking.cancellation?.neverPaid;
  if (holdHasEnded && awaitsPayment(booking))
    return (
      <CheckingPayment
        title={t('booking.title')}
        message={t('booking.payment.checkingHint')}
      />
    );
  if (holdHasEnded) return <EndedHold booking={booking} />;
  if (booking.status === 'held')
    return <HeldBooking key={booking.id} booking={booking} />;
  if (booking.status === 'cancelled')
    return <CancelledBooking booking={booking} />;
  return <Confirmation booking={booking} />;
}
