import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type TimedBooking, useHolds } from '../../hooks/use-booking';
import { useHasPassed } from '../../hooks/use-countdown';
import { spacing } from '../../styles';
import { Button, Card, Column } from '../ui';
import { BookingSummary } from './booking-summary';
import { HoldCountdown } from './hold-countdown';

function HoldCard({ hold }: { hold: TimedBooking }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useHasPassed(hold.holdEndsAt)) return null;
  return (
    <Card flush>
      <HoldCountdown endsAt={hold.holdEndsAt} />
      <Column style={styles.body}>
        <BookingSummary booking={hold} />
        <Button
          compact
          label={t('booking.resume.action')}
          onPress={() => navigation.navigate('Booking', { bookingId: hold.id })}
        />
      </Column>
    </Card>
  );
}

/** A card for each of the member's live holds, on whichever device it began. */
export function ResumeBookingCard(): ReactElement {
  return (
    <>
      {useHolds().data?.map((hold) => (
        <HoldCard key={hold.id} hold={hold} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ body: { padding: spacing.lg } });
