import {
  partyTotal,
  type DepartureDto,
  type Party,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/use-format';
import { Column, DetailRow, Divider, Section } from '../../ui';

interface DeparturePriceProps {
  departure: DepartureDto;
  party: Party;
}

export function DeparturePrice({
  departure,
  party,
}: DeparturePriceProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const line = (label: string, price: number, count: number): ReactElement => (
    <DetailRow
      label={`${label} ${format.yen(price)} × ${count}`}
      value={format.yen(price * count)}
    />
  );
  return (
    <Section
      title={t('search.product.priceOn', { date: format.date(departure.date) })}
    >
      <Column gap="sm">
        {line(t('search.party.adults'), departure.pricePerAdult, party.adults)}
        {party.children > 0 &&
          line(
            t('search.party.children'),
            departure.pricePerChild,
            party.children,
          )}
        <Divider />
        <DetailRow
          strong
          label={t('search.product.total')}
          value={format.yen(partyTotal(departure, party))}
        />
      </Column>
    </Section>
  );
}
