import {
  dateOfTripDay,
  LEG_DIRECTIONS,
  type LegDto,
  type ProductDto,
} from '@travel-booking/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { firstOnSale } from '../../../hooks/search/use-catalog';
import type { ProductChoice } from '../../../hooks/search/use-product-choice';
import { useCatalogText } from '../../../hooks/use-catalog-text';
import { useFormat } from '../../../hooks/use-format';
import { includedLeg } from '../../../utils/search/trip-outline';
import { Button, Card, Section, Text } from '../../ui';
import { LegFacts } from '../leg-facts';
import { SeatsLeft } from '../seats-left';
import { LegChoice } from './leg-choice';

function LegCard({
  leg,
  date,
  children,
}: {
  leg: LegDto;
  date: string;
  children?: ReactNode;
}): ReactElement {
  const { read } = useCatalogText();
  return (
    <Card variant="outline">
      <Text bold>{read(leg, 'serviceNumber')}</Text>
      <LegFacts leg={leg} date={date} />
      {children}
    </Card>
  );
}

export function TransportTab({
  product,
  choice,
}: {
  product: ProductDto;
  choice: ProductChoice;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return LEG_DIRECTIONS.map((direction) => {
    const title = t(`search.product.${direction}`);
    if (!choice.offer) {
      const leg = includedLeg(product, direction);
      return (
        leg && (
          <Section key={direction} title={title}>
            <LegCard leg={leg} date={dateOfTripDay(firstOnSale(), leg.day)} />
          </Section>
        )
      );
    }
    return (
      <LegChoice key={direction} choice={choice} direction={direction}>
        {(leg, change) => (
          <Section title={`${title} · ${format.date(leg.date)}`}>
            <LegCard leg={leg} date={leg.date}>
              <SeatsLeft seats={leg.seatsLeft} />
            </LegCard>
            {change && (
              <Button
                variant="outline"
                label={t(`search.product.changeLeg.${leg.mode}`)}
                onPress={change}
              />
            )}
          </Section>
        )}
      </LegChoice>
    );
  });
}
