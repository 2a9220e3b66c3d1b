import { useNavigation } from '@react-navigation/native';
import {
  dateOfTripDay,
  feePeriods,
  feeScheduleOf,
  todayInJapan,
  type ProductDto,
} from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogText } from '../../../hooks/use-catalog-text';
import { useFormat } from '../../../hooks/use-format';
import { useParams } from '../../../hooks/use-navigation';
import type { ProductChoice } from '../../../hooks/search/use-product-choice';
import { serverNow } from '../../../services/server-clock';
import { Badge, Banner, Column, ErrorBanner, Row, Sheet } from '../../ui';
import { PartySheet } from '../party-sheet';
import { SeatsLeft } from '../seats-left';
import { SummaryButton } from '../summary-button';
import { DepartureCalendar } from './departure-calendar';

/** Six weeks and their holidays, so that the arrows stay put from month to month. */
const TALLEST_MONTH = 500;

function FreeCancellation({
  product,
  date,
}: {
  product: ProductDto;
  date: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const [free] = feePeriods(feeScheduleOf(product), date, 0);
  if (free.to < todayInJapan(new Date(serverNow()))) return null;
  return (
    <Badge
      tone="success"
      icon="check"
      label={t('search.product.freeUntil', { date: format.date(free.to) })}
    />
  );
}

/** The date and party that the price below is for, each one tap from being changed. */
export function TripChoice({
  choice,
  days,
}: {
  choice: ProductChoice;
  days: number;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { read } = useCatalogText();
  const [sheet, setSheet] = useState<'date' | 'party'>();
  const { departure, departures, party, obstacle } = choice;
  const product = choice.product.data;
  const partyText = format.party(party.adults, party.children);
  const navigation = useNavigation();
  const { open } = useParams<'Product'>();
  const close = (): void => {
    setSheet(undefined);
    if (open) navigation.setParams({ open: undefined } as never);
  };

  return (
    <Column gap="sm">
      <SummaryButton
        icon="calendar-blank-outline"
        label={t('search.product.dates')}
        value={
          departure
            ? format.dateRange(
                departure.date,
                dateOfTripDay(departure.date, days),
              )
            : t('search.product.chooseDate')
        }
        onPress={() => setSheet('date')}
      />
      <SummaryButton
        icon="account-multiple-outline"
        label={t('search.party.title')}
        value={partyText}
        onPress={() => setSheet('party')}
      />
      <ErrorBanner
        error={departures.error}
        onRetry={() => void departures.refetch()}
      />
      {obstacle && (
        <Banner
          tone="warning"
          message={t(`search.product.obstacle.${obstacle}`, {
            party: partyText,
          })}
          action={
            obstacle === 'no_departures'
              ? undefined
              : {
                  label: t('search.product.otherDate'),
                  onPress: () => setSheet('date'),
                }
          }
        />
      )}
      {departure && !obstacle && (
        <Row wrap>
          {product && (
            <FreeCancellation product={product} date={departure.date} />
          )}
          <SeatsLeft seats={departure.seatsLeft} />
        </Row>
      )}
      <Sheet
        visible={sheet === 'date' || open === 'calendar'}
        title={t('search.product.chooseDate')}
        onClose={close}
      >
        <Column style={{ minHeight: TALLEST_MONTH }}>
          <DepartureCalendar choice={choice} onChosen={close} />
        </Column>
      </Sheet>
      {sheet === 'party' && (
        <PartySheet
          party={party}
          note={product && read(product, 'ageBands')}
          onChange={choice.chooseParty}
          onClose={close}
        />
      )}
    </Column>
  );
}
