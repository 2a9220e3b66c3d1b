import {
  dateOfTripDay,
  LEG_DIRECTIONS,
  partySize,
  type DepartureDto,
  type OfferedLegDto,
  type Party,
  type ProductDto,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { firstOnSale, useDepartureOffer } from '../../../hooks/use-catalog';
import { useCatalogText } from '../../../hooks/use-catalog-text';
import { useFormat } from '../../../hooks/use-format';
import { Card, Column, Row, Section, Text } from '../../ui';
import { LegTimes } from '../leg-times';
import { SeatsLeft } from '../seats-left';
import { ChoicePrice } from './choice-price';

interface LegCardProps {
  leg: OfferedLegDto & { seatsLeft?: number | null };
  date: string;
  party: Party;
}

function LegCard({ leg, date, party }: LegCardProps): ReactElement {
  const { read } = useCatalogText();
  const seats = leg.seatsLeft ?? null;
  return (
    <Card variant="outline">
      <Row justify="space-between" align="flex-start">
        <Column grow gap="none">
          <Text bold>{read(leg, 'serviceNumber')}</Text>
          <Text
            variant="small"
            color="secondaryText"
          >{`${read(leg, 'carrier')} · ${read(leg, 'travelClass')}`}</Text>
        </Column>
        <ChoicePrice choice={leg} party={party} />
      </Row>
      <LegTimes leg={leg} date={date} />
      <SeatsLeft
        seats={seats !== null && seats < partySize(party) ? 0 : seats}
      />
    </Card>
  );
}

interface TransportTabProps {
  product: ProductDto;
  departure: DepartureDto | undefined;
  party: Party;
}

export function TransportTab({
  product,
  departure,
  party,
}: TransportTabProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const offer = useDepartureOffer(departure?.id).data;
  const legs = offer
    ? [...offer.outboundLegs, ...offer.returnLegs]
    : product.legs;
  const dateOf = (leg: OfferedLegDto): string =>
    dateOfTripDay(departure?.date ?? firstOnSale(), leg.day);
  return (
    <>
      {LEG_DIRECTIONS.map((direction) => {
        const choices = legs.filter((leg) => leg.direction === direction);
        if (choices.length === 0) return null;
        const title = [
          t(`search.product.${direction}`),
          departure && format.date(dateOf(choices[0])),
        ];
        return (
          <Section
            key={direction}
            title={title.filter(Boolean).join(' · ')}
            hint={
              choices.length > 1
                ? t('search.product.choicesHint', {
                    party: format.party(party.adults, party.children),
                  })
                : undefined
            }
          >
            {choices.map((leg) => (
              <LegCard
                key={leg.id}
                leg={leg}
                date={dateOf(leg)}
                party={party}
              />
            ))}
          </Section>
        );
      })}
    </>
  );
}
