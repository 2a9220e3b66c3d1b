import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TimedBooking } from '../../hooks/booking/use-booking';
import { useOnline } from '../../hooks/use-online';
import {
  BOOKING_STEPS,
  type BookingStep,
} from '../../stores/booking/booking-drafts.store';
import { colors, radius, spacing } from '../../styles';
import { type Action, Button, IconButton, Row, Screen } from '../ui';
import { BookingNews } from './booking-news';
import { HoldCountdown } from './hold-countdown';
import { RefusalBanner } from './refusal-banner';
import { TotalButton } from './total-button';

/** What the flow hands each step. */
export interface StepProps {
  booking: TimedBooking;
  goTo: (step: BookingStep) => void;
  onClose: () => void;
}

interface StepFrameProps extends StepProps {
  step: BookingStep;
  action: Action;
  error: unknown;
  /** Shown just above the action. */
  note?: ReactNode;
  children: ReactNode;
}

/** Keeps the step's place, the countdown, the total and the next action in view. */
export function StepFrame({
  booking,
  onClose,
  step,
  action,
  error,
  note,
  children,
}: StepFrameProps): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const position = BOOKING_STEPS.indexOf(step);
  return (
    <Screen
      title={t(`booking.steps.${step}`)}
      subtitle={t('booking.stepOf', {
        step: position + 1,
        steps: BOOKING_STEPS.length,
      })}
      actions={
        <IconButton
          icon="close"
          label={t('booking.leave.button')}
          onPress={onClose}
        />
      }
      offlineMessage={t('booking.offline')}
      top={
        <>
          <Row aria-hidden gap="xs" style={styles.progress}>
            {BOOKING_STEPS.map((name, index) => (
              <View
                key={name}
                style={[styles.segment, index <= position && styles.reached]}
              />
            ))}
          </Row>
          <HoldCountdown endsAt={booking.holdEndsAt} />
        </>
      }
      footer={
        <>
          <RefusalBanner error={error} />
          {note}
          <Row gap="lg" wrap style={styles.actions}>
            <TotalButton booking={booking} />
            <Button
              {...action}
              testID="step-action"
              disabled={!online}
              style={styles.action}
            />
          </Row>
        </>
      }
    >
      <BookingNews bookingId={booking.id} />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  segment: {
    flex: 1,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
  },
  reached: { backgroundColor: colors.primary },
  actions: { rowGap: spacing.xs },
  action: { flexGrow: 1 },
});
