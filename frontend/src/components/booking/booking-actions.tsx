import { useNavigation } from '@react-navigation/native';
import {
  isLiveStatus,
  isOnSale,
  memberMayCancel,
  type TripDto,
  tripStatusAt,
} from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '../../hooks/use-now';
import { useSession } from '../../stores/session.store';
import { memberMayChange } from '../../utils/booking/change-limits';
import { Button, Column, ListRow } from '../ui';
import { BookingDocuments } from './booking-documents';
import { CancellationFigures } from './cancellation-figures';
import { NameCorrectionSheet } from './name-correction-sheet';
import { RefundLines } from './refund-lines';

/** What a member can do with a booking from Trip detail, and where its money stands. */
export function BookingActions({
  booking,
}: {
  booking: TripDto;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const isOwner = useSession((session) => session.user?.id === booking.userId);
  const [correcting, setCorrecting] = useState(false);
  const { id: bookingId, cancellation } = booking;
  const status = tripStatusAt(booking, now);
  const unpaid = booking.status === 'held' || cancellation?.neverPaid;
  return (
    <Column>
      {cancellation && !unpaid && <CancellationFigures {...cancellation} />}
      <RefundLines refunds={booking.refunds} />
      {isOwner && unpaid && isOnSale(booking.departureDate, now) && (
        <Button
          label={t(
            status === 'held'
              ? 'booking.resume.action'
              : 'booking.actions.bookAgain',
          )}
          onPress={() => navigation.navigate('Booking', { bookingId })}
        />
      )}
      {isOwner && !unpaid && (
        <View>
          <BookingDocuments booking={booking} />
          {isLiveStatus(status) && (
            <ListRow
              icon="account-edit-outline"
              title={t('booking.correction.title')}
              onPress={() => setCorrecting(true)}
            />
          )}
          {memberMayChange(booking, now) && (
            <ListRow
              icon="swap-horizontal"
              title={t('booking.change.row')}
              onPress={() => navigation.navigate('ChangeTrip', { bookingId })}
            />
          )}
          {memberMayCancel(booking, now) && (
            <ListRow
              destructive
              icon="calendar-remove-outline"
              title={t('booking.cancel.title')}
              onPress={() => navigation.navigate('CancelTrip', { bookingId })}
            />
          )}
        </View>
      )}
      {correcting && (
        <NameCorrectionSheet
          trip={booking}
          onClose={() => setCorrecting(false)}
        />
      )}
    </Column>
  );
}
