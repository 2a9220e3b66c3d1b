import { useNavigation } from '@react-navigation/native';
import { BOOKING_STATUSES, type BookingStatus } from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips, RecordList } from '../../components/staff';
import { BookingRow } from '../../components/staff/bookings/booking-row';
import { useFormat } from '../../hooks/use-format';
import { useParams } from '../../hooks/use-navigation';
import { useStaffRecord } from '../../hooks/staff/use-staff-records';
import { staffBookings } from '../../services/staff/staff-bookings-service';
import { staffDepartures } from '../../services/staff/staff-catalog-service';

export function BookingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { departureId } = useParams<'StaffBookings'>();
  const departure = useStaffRecord(staffDepartures, departureId).data;
  const format = useFormat();
  const [status, setStatus] = useState<BookingStatus>();
  return (
    <RecordList
      title={t(
        departureId
          ? 'staff.departure.bookings'
          : 'staff.menu.StaffBookings.title',
      )}
      subtitle={departure && format.fullDate(departure.date)}
      source={staffBookings}
      params={{ departureId, status }}
      searchLabel={t('staff.booking.search')}
      add={{
        label: t('staff.newBooking.title'),
        onPress: () => navigation.navigate('StaffNewBooking'),
      }}
      filters={
        <FilterChips
          value={status}
          onChange={setStatus}
          options={BOOKING_STATUSES.map((value) => ({
            value,
            label: t(`trips.status.${value}`),
          }))}
        />
      }
      onShowAll={status && (() => setStatus(undefined))}
      empty={{
        icon: 'book-search-outline',
        title: t('staff.booking.none'),
        message: t('staff.booking.noneHint'),
      }}
      renderItem={(booking) => <BookingRow booking={booking} />}
    />
  );
}
