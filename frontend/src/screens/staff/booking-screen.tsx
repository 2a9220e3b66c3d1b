import { useNavigation } from '@react-navigation/native';
import {
  isErasedAddress,
  isLiveStatus,
  type StaffBookingDto,
} from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingSummary } from '../../components/booking/booking-summary';
import { TripHistory } from '../../components/booking/trip-history';
import { TripRequests } from '../../components/booking/trip-requests';
import { Links, SavedBy } from '../../components/staff';
import { BookingBadges } from '../../components/staff/bookings/booking-badges';
import {
  BookingChoices,
  BookingMoney,
  BookingPeople,
} from '../../components/staff/bookings/booking-facts';
import { CancelSheet } from '../../components/staff/bookings/cancel-sheet';
import { WaiveFeeSheet } from '../../components/staff/bookings/waive-fee-sheet';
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
  booking: { id: bookingId, number, status, refunds, member, cancellation },
}: {
  booking: StaffBookingDto;
}): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  // Erasure takes the itinerary, tickets and messages with it.
  const hasMember = !isErasedAddress(member.email);
  const isTrip = status !== 'held' && status !== 'cancelled';
  return (
    <Links
      links={[
        refunds.some((refund) => refund.status === 'pending') && {
          label: t('staff.booking.refund'),
          icon: 'cash-refund',
          onPress: () => navigate('StaffRefunds', { q: number }),
        },
        isLiveStatus(status) &&
          hasMember && {
            label: t('booking.change.title'),
            icon: 'swap-horizontal',
            onPress: () => navigate('ChangeTrip', { bookingId }),
          },
        isTrip &&
          hasMember && {
            label: t('staff.booking.itinerary'),
            icon: 'timeline-text-outline',
            onPress: () => navigate('StaffItinerary', { bookingId }),
          },
        isTrip && {
          label: t('terms.statement'),
          icon: 'file-document-outline',
          onPress: () => navigate('TripTerms', { bookingId }),
        },
        isTrip &&
          hasMember && {
            label: t('staff.booking.tickets'),
            icon: 'ticket-confirmation-outline',
            onPress: () => navigate('StaffTickets', { bookingId }),
          },
        status !== 'held' &&
          !cancellation?.neverPaid &&
          hasMember && {
            label: t('staff.correction.title'),
            icon: 'account-edit-outline',
            onPress: () => navigate('StaffBookingDetails', { bookingId }),
          },
        hasMember && {
          label: t('staff.booking.thread'),
          icon: 'message-text-outline',
          onPress: () => navigate('StaffThread', { bookingId }),
        },
        hasMember && {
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
  const [sheet, setSheet] = useState<'cancel' | 'waive'>();
  const closeSheet = (): void => setSheet(undefined);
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
      <TripRequests booking={booking} />
      <BookingMoney booking={booking} />
      <TripHistory booking={booking} />
      <Column gap="xs">
        {updatedBy && updatedAt && (
          <SavedBy record={{ updatedBy, updatedAt }} />
        )}
        {booking.feesYen > 0 && (
          <Row>
            <Button
              variant="link"
              icon="cash-refund"
              label={t('staff.waiver.title')}
              onPress={() => setSheet('waive')}
            />
          </Row>
        )}
        {status !== 'cancelled' && status !== 'completed' && (
          <Row>
            <Button
              variant="dangerLink"
              icon="close-circle-outline"
              label={t('staff.cancel.title')}
              onPress={() => setSheet('cancel')}
            />
          </Row>
        )}
      </Column>
      {sheet === 'cancel' && (
        <CancelSheet booking={booking} onClose={closeSheet} />
      )}
      {sheet === 'waive' && (
        <WaiveFeeSheet booking={booking} onClose={closeSheet} />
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
