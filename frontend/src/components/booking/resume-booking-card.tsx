import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type TimedBooking, useHolds } from '../../hooks/booking/use-booking';
import { useHasPassed } from '../../hooks/booking/use-countdown';
import { useReleaseHold } from '../../hooks/booking/use-leave-hold';
import { spacing } from '../../styles';
import { Button, Card, Column } from '../ui';
import { askToRelease } from './ask-to-release';
import { BookingSummary } from './booking-summary';
import { HoldCountdown } from './hold-countdown';

interface CardOptions {
  /** For a member who must give one hold up to take another. */
  releasable?: boolean;
}

function HoldCard({
  hold,
  releasable,
}: CardOptions & { hold: TimedBooking }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const release = useReleaseHold(hold.id);
  async function askAndRelease(): Promise<void> {
    if (await askToRelease(t, hold)) release.mutate();
  }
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
        {releasable && (
          <Button
            compact
            variant="outline"
            label={t('booking.resume.release')}
            busy={release.isPending}
            onPress={() => void askAndRelease()}
          />
        )}
      </Column>
    </Card>
  );
}

/** A card for each of the member's live holds, on whichever device it began. */
export function ResumeBookingCard({ releasable }: CardOptions): ReactElement {
  return (
    <>
      {useHolds().data?.map((hold) => (
        <HoldCard key={hold.id} hold={hold} releasable={releasable} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ body: { padding: spacing.lg } });
