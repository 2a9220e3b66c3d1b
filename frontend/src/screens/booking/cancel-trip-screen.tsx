import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import {
  type BookingDto,
  type CancellationQuoteDto,
  partySize,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BookedTerms } from '../../components/booking/booked-terms';
import { BookingSummary } from '../../components/booking/booking-summary';
import { CancellationFigures } from '../../components/booking/cancellation-figures';
import { CancelledBooking } from '../../components/booking/cancelled-booking';
import {
  Banner,
  Button,
  confirm,
  ErrorBanner,
  QueryState,
  RowSkeletons,
  Screen,
  Section,
} from '../../components/ui';
import { useBooking, useBookingAction } from '../../hooks/booking/use-booking';
import { useFormat } from '../../hooks/use-format';
import { useGoBack, useParams } from '../../hooks/use-navigation';
import { useOnline } from '../../hooks/use-online';
import {
  cancelBooking,
  fetchCancellationQuote,
} from '../../services/booking/booking-service';
import { errorText } from '../../services/error-text';
import { hasErrorCode } from '../../services/request-error';

function CancelForm({ booking }: { booking: BookingDto }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const online = useOnline();
  const bookingId = booking.id;
  // A fee is never shown from memory: it may have risen at midnight.
  const quote = useQuery({
    queryKey: ['cancellation-quote', bookingId],
    queryFn: () => fetchCancellationQuote(bookingId),
    staleTime: 0,
    gcTime: 0,
  });
  const cancel = useBookingAction(bookingId, (seen: CancellationQuoteDto) =>
    cancelBooking(bookingId, seen),
  );

  async function askAndCancel(seen: CancellationQuoteDto): Promise<void> {
    const sure = await confirm({
      title: t('booking.cancel.question', { count: partySize(booking) }),
      message: t('booking.cancel.questionHint', {
        fee: format.yen(seen.feeYen),
        refund: format.yen(seen.refundYen),
      }),
      confirmLabel: t('booking.cancel.yes'),
      cancelLabel: t('booking.cancel.keep'),
      destructive: true,
    });
    if (sure) cancel.mutate(seen, { onError: () => void quote.refetch() });
  }

  const tooLate = hasErrorCode(quote.error, 'trip_started', 'trip_over');
  const { data } = quote;
  return (
    <Screen
      title={t('booking.cancel.title')}
      footer={
        data &&
        !tooLate && (
          <>
            <ErrorBanner error={cancel.error} area="booking" />
            <Button
              variant="danger"
              label={t('booking.cancel.action')}
              busy={cancel.isPending}
              disabled={!online}
              onPress={() => void askAndCancel(data)}
            />
            <Button
              variant="link"
              label={t('booking.cancel.keep')}
              onPress={goBack}
            />
          </>
        )
      }
    >
      <BookingSummary booking={booking} />
      {tooLate ? (
        <Banner
          message={errorText(quote.error, 'booking')}
          action={{
            label: t('booking.cancel.messageAgency'),
            onPress: () => navigation.navigate('Thread', { bookingId }),
          }}
        />
      ) : (
        <QueryState query={quote} skeleton={<RowSkeletons />}>
          {(figures) => (
            <Section
              title={t('booking.cancel.today')}
              hint={t(
                figures.refundedByAgent
                  ? 'booking.refund.elsewhere'
                  : 'booking.refund.gateway',
              )}
            >
              <CancellationFigures {...figures} />
            </Section>
          )}
        </QueryState>
      )}
      {booking.cancelledLegs.length > 0 ? (
        <Banner message={t('booking.run.freeToCancel')} />
      ) : (
        <BookedTerms booking={booking} />
      )}
    </Screen>
  );
}

export function CancelTripScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useBooking(useParams<'CancelTrip'>().bookingId);
  if (query.data?.status === 'cancelled')
    return <CancelledBooking booking={query.data} />;
  if (query.data) return <CancelForm booking={query.data} />;
  return (
    <Screen title={t('booking.cancel.title')}>
      <QueryState query={query} skeleton={<RowSkeletons />} />
    </Screen>
  );
}
