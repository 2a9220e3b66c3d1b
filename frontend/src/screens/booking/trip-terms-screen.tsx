import {
  AGENCY_ZONE,
  FORMATS,
  isLiveStatus,
  type Locale,
  localized,
  type StatementDto,
  todayInJapan,
  type TripDto,
} from '@travel-booking/contract';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BookedTerms } from '../../components/booking/booked-terms';
import { PrintButtons } from '../../components/terms/print-buttons';
import { StatementSections } from '../../components/terms/statement-sections';
import { Banner, QueryState, Screen, Text } from '../../components/ui';
import { useTrip } from '../../hooks/trips/use-trip';
import { useLocale } from '../../hooks/use-format';
import { useParams } from '../../hooks/use-navigation';
import { serverNow } from '../../services/server-clock';
import {
  itineraryRows,
  type PagePart,
  printablePage,
} from '../../utils/booking/statement-page';

function inJapan(instant: string | number, locale: Locale): string {
  const { fullDate, time } = FORMATS[locale];
  return `${fullDate(todayInJapan(new Date(instant)))} ${time(instant, AGENCY_ZONE)}`;
}

function recordOf(
  { number, version, issuedAt, agreedAt }: StatementDto,
  locale: Locale,
  t: TFunction,
): string {
  return [
    t(number === 1 ? 'terms.madeOn' : 'terms.changedOn', {
      when: inJapan(issuedAt, locale),
    }),
    agreedAt && t('terms.agreedOn', { when: inJapan(agreedAt, locale) }),
    t('terms.edition', { number, version }),
  ]
    .filter(Boolean)
    .join('\n');
}

function partsOf(trip: TripDto, locale: Locale, t: TFunction): PagePart[] {
  const { statement, status } = trip;
  const booking = [
    `${t('booking.done.number')} ${trip.number}`,
    trip.travellers.map(({ nameLatin }) => nameLatin).join(', '),
    status === 'cancelled' && t('terms.cancelled'),
  ]
    .filter(Boolean)
    .join(' · ');
  const terms = statement && {
    title: t('terms.contractTitle'),
    note: `${booking}\n${recordOf(statement, locale, t).replaceAll('\n', ' · ')}`,
    rows: statement.text[locale],
  };
  const itinerary = status !== 'cancelled' && {
    title: t('terms.finalItinerary'),
    note: `${localized(trip.product, 'title', locale)}\n${booking}\n${t('terms.printedOn', { when: inJapan(serverNow(), locale) })}`,
    rows: itineraryRows(trip, locale),
  };
  return [terms, itinerary].flatMap((part) => part || []);
}

function TripTerms({ trip }: { trip: TripDto }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { statement } = trip;
  if (!statement)
    return (
      <>
        <Banner message={t('terms.none')} />
        <BookedTerms booking={trip} />
      </>
    );
  return (
    <>
      <Text variant="small">{recordOf(statement, locale, t)}</Text>
      <StatementSections sections={statement.text[locale]} />
    </>
  );
}

export function TripTermsScreen(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const query = useTrip(useParams<'TripTerms'>().bookingId);
  const trip = query.data;
  const printable =
    trip && (trip.statement || isLiveStatus(trip.status)) ? trip : undefined;
  return (
    <Screen
      title={t('terms.statement')}
      subtitle={trip && `${t('booking.done.number')} ${trip.number}`}
      footer={
        printable && (
          <PrintButtons
            page={() =>
              printablePage(
                `terms-${printable.number}`,
                locale,
                partsOf(printable, locale, t),
              )
            }
          />
        )
      }
    >
      <QueryState query={query}>
        {(data) => <TripTerms trip={data} />}
      </QueryState>
    </Screen>
  );
}
