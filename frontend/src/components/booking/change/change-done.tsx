import { StackActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { HistoryEntryDto, TripDto } from '@travel-booking/contract';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshEverything } from '../../../hooks/booking/use-booking';
import { useGoBack } from '../../../hooks/use-navigation';
import { useSession } from '../../../stores/session.store';
import { Button, Screen, Section } from '../../ui';
import { DoneHeading } from '../done-heading';
import { PriceBreakdown } from '../price-breakdown';
import { RefundLines } from '../refund-lines';
import { HistoryCard } from '../trip-history';

export function ChangeDone({
  trip,
  entry,
}: {
  trip: TripDto;
  entry: HistoryEntryDto;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const isOwn = useSession((session) => session.user?.id === trip.userId);
  const queryClient = useQueryClient();
  useEffect(() => refreshEverything(queryClient), [queryClient]);
  const openTrip = (): void =>
    navigation.dispatch(StackActions.popTo('Trip', { bookingId: trip.id }));
  return (
    <Screen
      title={t('booking.change.title')}
      footer={
        <Button
          label={t(isOwn ? 'booking.done.viewTrip' : 'common.done')}
          onPress={isOwn ? openTrip : goBack}
        />
      }
    >
      <DoneHeading
        title={t('booking.change.done')}
        message={t('booking.change.doneHint')}
      />
      <HistoryCard entry={entry} />
      <RefundLines
        refunds={trip.refunds.filter(({ createdAt }) => createdAt >= entry.at)}
      />
      <Section title={t('booking.price.title')}>
        <PriceBreakdown booking={trip} />
      </Section>
    </Screen>
  );
}
