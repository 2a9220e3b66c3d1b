import { localized } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, useLocale } from '../../hooks/use-format';
import { DetailRow, Divider, Fact, Section, Text } from '../ui';
import type { TripPanelProps } from './trip-panel';

export function TripDetails({ trip }: TripPanelProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const format = useFormat();
  const { cancellation } = trip;
  const terms = localized(trip.terms, 'text', locale);
  return (
    <>
      {trip.travellers.length > 0 && (
        <Section title={t('trips.details.travellers')}>
          {trip.travellers.map(({ id, nameLatin }) => (
            <Fact key={id} icon="account-outline" text={nameLatin} />
          ))}
        </Section>
      )}
      <Section
        title={t('trips.details.price')}
        hint={`${t(`common.productTypes.${trip.product.type}`)} · ${format.nights(trip.product.nights)}`}
      >
        <DetailRow
          label={t('trips.details.adults')}
          value={`${format.yen(trip.pricePerAdult)} × ${trip.adults}`}
        />
        {trip.children > 0 && (
          <DetailRow
            label={t('trips.details.children')}
            value={`${format.yen(trip.pricePerChild)} × ${trip.children}`}
          />
        )}
        <Divider />
        <DetailRow
          strong
          label={t('trips.details.total')}
          value={format.yen(trip.totalYen)}
        />
        {cancellation && !cancellation.neverPaid && (
          <>
            <DetailRow
              label={t('trips.details.fee')}
              value={format.yen(cancellation.feeYen)}
            />
            <DetailRow
              label={t('trips.details.refund')}
              value={format.yen(cancellation.refundYen)}
            />
          </>
        )}
      </Section>
      {terms ? (
        <Section title={t('trips.details.terms')}>
          <Text variant="small" color="secondaryText">
            {terms}
          </Text>
        </Section>
      ) : null}
    </>
  );
}
