import { useNavigation } from '@react-navigation/native';
import {
  isErasedAddress,
  type StaffBookingDto,
} from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingSummary } from '../../components/booking/booking-summary';
import { Links, SavedBy } from '../../components/staff';
import { BookingBadges } from '../../components/staff/bookings/booking-badges';
import {
  BookingChoices,
  BookingMoney,
  BookingPeople,
} from '../../components/staff/bookings/booking-facts';
import { CancelSheet } from '../../components/staff/bookings/cancel-sheet';
import {
  Button,
  Column,
  QueryState,
  Row,
  RowSkeletons,
  Screen,
} from '../../components/ui';
import { useParams } from '../../hooks/use-navigation';
import { useStaffRecord } from '../../hooks/staff/use-staff-records';
import { staffBookings } from '../../services/staff/staff-bookings-service';

function BookingLinks({
  booking: { id: bookingId, number, status, refunds, member },
}: {
  booking: StaffBookingDto;
}): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isTrip = status !== 'held' && status !== 'cancelled';
  return (
    <Links
      links={[
        refunds.some((refund) => refund.status === 'pending') && {
          label: t('staff.booking.refund'),
          icon: 'cash-refund',
          onPress: () => navigate('StaffRefunds', { q: number }),
        },
        isTrip && {
          label: t('staff.booking.itinerary'),
          icon: 'timeline-text-outline',
          onPress: () => navigate('StaffItinerary', { bookingId }),
        },
        isTrip && {
          label: t('staff.booking.tickets'),
          icon: 'ticket-confirmation-outline',
          onPress: () => navigate('StaffTickets', { bookingId }),
        },
        {
          label: t('staff.booking.thread'),
          icon: 'message-text-outline',
          onPress: () => navigate('StaffThread', { bookingId }),
        },
        !isErasedAddress(member.email) && {
          label: t('staff.menu.StaffNotice.title'),
          icon: 'bullhorn-outline',
          onPress: () => navigate('StaffNotice', { bookingNumber: number }),
        },
      ]}
    />
  );
}

function BookingDetail({
  booking,
}: {
  booking: StaffBookingDto;
}): ReactElement {
  const { t } = useTranslation();
  const [cancelling, setCancelling] = useState(false);
  const { status, updatedBy, updatedAt } = booking;
  return (
    <>
      <Column>
        <BookingBadges booking={booking} />
        <BookingSummary booking={booking} />
        <BookingLinks booking={booking} />
      </Column>
      <BookingPeople booking={booking} />
      <BookingChoices booking={booking} />
      <BookingMoney booking={booking} />
      <Column gap="xs">
        {updatedBy && updatedAt && (
          <SavedBy record={{ updatedBy, updatedAt }} />
        )}
        {status !== 'cancelled' && status !== 'completed' && (
          <Row>
            <Button
              variant="dangerLink"
              icon="close-circle-outline"
              label={t('staff.cancel.title')}
              onPress={() => setCancelling(true)}
            />
          </Row>
        )}
      </Column>
      {cancelling && (
        <CancelSheet booking={booking} onClose={() => setCancelling(false)} />
      )}
    </>
  );
}

export function BookingScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useStaffRecord(
    staffBookings,
    useParams<'StaffBooking'>().bookingId,
  );
  return (
    <Screen
      title={t('staff.booking.title', { number: query.data?.number ?? '' })}
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={<RowSkeletons />}>
        {(booking) => <BookingDetail booking={booking} />}
      </QueryState>
    </Screen>
  );
}
