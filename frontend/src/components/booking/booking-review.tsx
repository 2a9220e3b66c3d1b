import {
  type BookingDto,
  dateOfTripDay,
  localized,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, useLocale } from '../../hooks/use-format';
import type { BookingStep } from '../../stores/booking/booking-drafts.store';
import { LegFacts } from '../search/leg-facts';
import { type Action, Card, Column, Fact, Section, Text } from '../ui';
import { RoomFacts, useStayLine } from './trip-choices';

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
  const locale = useLocale();
  const stay = useStayLine(booking);
  const { outboundLeg, returnLeg, roomPlan, seatPreference, request } =
    booking.options;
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
          {booking.travellers.map(({ id, nameLatin, birthDate }) => (
            <Column key={id} gap="none">
              <Text>{nameLatin}</Text>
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
        {[outboundLeg, returnLeg].map((leg) => {
          if (!leg) return null;
          const date = dateOfTripDay(booking.departureDate, leg.day);
          return (
            <Card key={leg.direction} variant="outline">
              <Text
                variant="small"
                color="secondaryText"
              >{`${t(`booking.options.${leg.direction}`)} · ${format.date(date)}`}</Text>
              <Text bold>{localized(leg, 'serviceNumber', locale)}</Text>
              <LegFacts leg={leg} date={date} />
            </Card>
          );
        })}
        {roomPlan && (
          <Card variant="outline">
            <Text variant="small" color="secondaryText">
              {stay}
            </Text>
            <Text bold>{localized(roomPlan, 'name', locale)}</Text>
            <RoomFacts plan={roomPlan} booking={booking} />
          </Card>
        )}
        {seatPreference !== 'none' && (
          <Fact
            icon="seat-passenger"
            text={`${t('booking.options.seatPreference')}: ${t(`booking.seats.${seatPreference}`)}`}
          />
        )}
        <Fact
          icon="comment-text-outline"
          text={request || t('booking.review.noRequest')}
        />
      </Section>
    </>
  );
}
