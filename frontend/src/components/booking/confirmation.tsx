import { CommonActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { BookingDto } from '@travel-booking/contract';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { refreshEverything } from '../../hooks/booking/use-booking';
import { useFormat } from '../../hooks/use-format';
import { useOpenTab } from '../../hooks/use-navigation';
import { useNow } from '../../hooks/use-now';
import { useTrip } from '../../hooks/trips/use-trip';
import { noteBooking } from '../../services/articles/article-referral';
import { copyText } from '../../services/device/clipboard';
import { dropDraft } from '../../stores/booking/booking-drafts.store';
import { showToast } from '../../stores/toast.store';
import { spacing } from '../../styles';
import { PermissionBanner } from '../messages/permission-banner';
import { Itinerary } from '../trips/itinerary';
import {
  Button,
  Card,
  Column,
  DetailRow,
  Divider,
  IconButton,
  Row,
  Screen,
  Text,
} from '../ui';
import { BookingDocuments } from './booking-documents';
import { BookingSummary } from './booking-summary';
import { DoneHeading } from './done-heading';
import { RefundLines } from './refund-lines';
import { RoomList } from './room-list';
import { PaidOnSpotNote, TicketDeliveryNote } from './trip-notes';

export function Confirmation({
  booking,
}: {
  booking: BookingDto;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const trip = useTrip(booking.id).data;
  const now = useNow();
  const queryClient = useQueryClient();
  useEffect(() => {
    dropDraft(booking.id);
    refreshEverything(queryClient);
  }, [booking.id, queryClient]);
  useEffect(() => void noteBooking(booking.createdAt), [booking.createdAt]);

  // The search that led here is over, so Back from the trip goes to Trips.
  const openTrip = (): void =>
    navigation.dispatch(
      CommonActions.reset({
        index: 1,
        routes: [
          { name: 'Tabs', state: { routes: [{ name: 'Trips' }] } },
          { name: 'Trip', params: { bookingId: booking.id } },
        ],
      }),
    );
  const copyNumber = async (): Promise<void> => {
    if (await copyText(booking.number)) showToast(t('common.copied'));
  };

  return (
    <Screen
      title={t('booking.done.title')}
      onBack={() => openTab('Home')}
      footer={<Button label={t('booking.done.viewTrip')} onPress={openTrip} />}
    >
      <DoneHeading
        title={t('booking.done.heading')}
        message={
          booking.contact
            ? t('booking.done.mailed', { email: booking.contact.email })
            : t('booking.done.ready')
        }
      />
      <Card>
        <Row>
          <Column grow gap="none">
            <Text variant="small" color="secondaryText">
              {t('booking.done.number')}
            </Text>
            <Text
              selectable
              variant="display"
              maxFontSizeMultiplier={1.3}
              testID="booking-number"
              style={styles.number}
            >
              {booking.number}
            </Text>
          </Column>
          <IconButton
            icon="content-copy"
            color="primary"
            label={t('booking.done.copyNumber')}
            onPress={() => void copyNumber()}
          />
        </Row>
        <Divider />
        <View style={styles.summary}>
          <BookingSummary booking={booking} />
          <RoomList booking={booking} />
        </View>
        <Divider />
        <DetailRow
          strong
          label={t('booking.price.paid')}
          value={format.yen(booking.totalYen + booking.feesYen)}
        />
        <PaidOnSpotNote booking={booking} />
      </Card>
      <TicketDeliveryNote booking={booking} />
      <RefundLines refunds={booking.refunds} />
      <PermissionBanner />
      <View>
        <BookingDocuments booking={booking} />
      </View>
      {trip && <Itinerary trip={trip} now={now} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  number: { letterSpacing: 2 },
  summary: { paddingVertical: spacing.sm, gap: spacing.lg },
});
