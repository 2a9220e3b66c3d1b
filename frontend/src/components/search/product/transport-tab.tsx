import {
  dateOfTripDay,
  LEG_DIRECTIONS,
  partySize,
  type DepartureDto,
  type LegDirection,
  type OfferedLegDto,
  type Party,
  type ProductDto,
} from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  firstOnSale,
  useDepartureOffer,
} from '../../../hooks/search/use-catalog';
import { useCatalogText } from '../../../hooks/use-catalog-text';
import { useFormat } from '../../../hooks/use-format';
import { Button, Card, Section, Text } from '../../ui';
import { ChoiceHeading } from '../choice-heading';
import { LegFacts } from '../leg-facts';
import { SeatsLeft } from '../seats-left';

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
      <ChoiceHeading
        name={read(leg, 'serviceNumber')}
        choice={leg}
        party={party}
      />
      <LegFacts leg={leg} date={date} />
      <SeatsLeft
        seats={seats !== null && seats < partySize(party) ? 0 : seats}
      />
    </Card>
  );
}

interface DirectionProps {
  direction: LegDirection;
  choices: LegCardProps['leg'][];
  departure: DepartureDto | undefined;
  party: Party;
}

/** The included train or flight, and the rest of the timetable on request. */
function Direction({
  direction,
  choices,
  departure,
  party,
}: DirectionProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const [expanded, setExpanded] = useState(false);
  if (choices.length === 0) return null;
  const included = choices.filter(({ isDefault }) => isDefault);
  const others = choices.filter(({ isDefault }) => !isDefault);
  const dateOf = (leg: OfferedLegDto): string =>
    dateOfTripDay(departure?.date ?? firstOnSale(), leg.day);
  const cardOf = (leg: LegCardProps['leg']): ReactElement => (
    <LegCard key={leg.id} leg={leg} date={dateOf(leg)} party={party} />
  );
  const title = [
    t(`search.product.${direction}`),
    departure && format.date(dateOf(included[0] ?? choices[0])),
  ];
  return (
    <Section title={title.filter(Boolean).join(' · ')}>
      {included.map(cardOf)}
      {others.length > 0 && (
        <Button
          variant="link"
          icon={expanded ? 'chevron-up' : 'chevron-down'}
          label={t('search.product.otherLegs', { count: others.length })}
          onPress={() => setExpanded(!expanded)}
        />
      )}
      {expanded && (
        <>
          <Text variant="small" color="secondaryText">
            {t('search.product.choicesHint', {
              party: format.party(party.adults, party.children),
            })}
          </Text>
          {others.map(cardOf)}
        </>
      )}
    </Section>
  );
}

export function TransportTab({
  product,
  departure,
  party,
}: { product: ProductDto } & Pick<
  DirectionProps,
  'departure' | 'party'
>): ReactElement {
  const offer = useDepartureOffer(departure?.id).data;
  const legs = offer
    ? [...offer.outboundLegs, ...offer.returnLegs]
    : product.legs;
  return (
    <>
      {LEG_DIRECTIONS.map((direction) => (
        <Direction
          key={direction}
          direction={direction}
          choices={legs.filter((leg) => leg.direction === direction)}
          departure={departure}
          party={party}
        />
      ))}
    </>
  );
}
