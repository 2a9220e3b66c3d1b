import type { BookingDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import type { BookingStep } from '../../stores/booking/booking-drafts.store';
import { ChoiceGroup } from '../search/choice-button';
import { LegButton } from '../search/legs/leg-button';
import { type Action, Card, Column, Fact, Section, Text } from '../ui';
import { RoomList, useGuestName } from './room-list';
import { LateReturnNote, TicketDeliveryNote } from './trip-notes';
import { RequestFacts } from './trip-requests';

/** Everything that was entered and chosen, each part with a way back to its step. */
export function BookingReview({
  booking,
  goTo,
}: {
  booking: BookingDto;
  goTo: (step: BookingStep) => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useGuestName();
  const { outboundLeg, returnLeg, roomPlan, returnDaysLater } = booking.options;
  const change = (
    step: BookingStep,
  ): Action & { accessibilityLabel: string } => ({
    label: t('booking.review.change'),
    accessibilityLabel: t('booking.review.changeStep', {
      step: t(`booking.steps.${step}`),
    }),
    onPress: () => goTo(step),
  });
  return (
    <>
      <Section title={t('booking.steps.names')} action={change('names')}>
        <Column gap="sm">
          {booking.travellers.map(({ id, birthDate, ...guest }) => (
            <Column key={id} gap="none">
              <Text>{nameOf(guest)}</Text>
              <Text variant="small" color="secondaryText">
                {t('booking.review.born', {
                  date: format.birthDate(birthDate),
                })}
              </Text>
            </Column>
          ))}
        </Column>
      </Section>
      {booking.contact && (
        <Section title={t('booking.steps.contact')} action={change('contact')}>
          <Column gap="xs">
            <Fact icon="email-outline" text={booking.contact.email} />
            <Fact icon="phone-outline" text={booking.contact.phone} />
          </Column>
        </Section>
      )}
      <Section title={t('booking.steps.options')} action={change('options')}>
        {(outboundLeg ?? returnLeg) && (
          <ChoiceGroup>
            {[outboundLeg, returnLeg].map(
              (leg) =>
                leg && (
                  <LegButton
                    key={leg.direction}
                    leg={leg}
                    direction={leg.direction}
                    date={leg.date}
                  />
                ),
            )}
          </ChoiceGroup>
        )}
        <LateReturnNote daysLater={returnDaysLater} />
        <TicketDeliveryNote booking={booking} />
        {roomPlan && (
          <Card variant="outline">
            <RoomList booking={booking} />
          </Card>
        )}
        <RequestFacts booking={booking} />
      </Section>
    </>
  );
}
