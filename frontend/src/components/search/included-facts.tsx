import type { IncludedLegDto, SearchResultDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogText } from '../../hooks/use-catalog-text';
import { Column, Fact, Icon, Row, Text } from '../ui';
import { KIND_ICONS } from './catalog-icons';
import { arrivalClock } from './leg-times';

function IncludedLeg({ leg }: { leg: IncludedLegDto }): ReactElement {
  const { read } = useCatalogText();
  return (
    <Row align="flex-start">
      <Icon
        name={KIND_ICONS[leg.mode]}
        size={18}
        color="secondaryText"
        beside="small"
      />
      <Column grow gap="none">
        <Text variant="small">
          <Text variant="small" bold tabular>
            {`${leg.departureTime} – ${arrivalClock(leg)}`}
          </Text>
          {` · ${read(leg, 'serviceNumber')}`}
        </Text>
        <Text variant="small" color="secondaryText">
          {`${read(leg, 'fromName')} → ${read(leg, 'toName')}`}
        </Text>
      </Column>
    </Row>
  );
}

type IncludedFactsProps = Pick<SearchResultDto, 'type' | 'accommodation'> &
  Partial<Pick<SearchResultDto, 'outboundLeg' | 'returnLeg' | 'meals'>>;

/** What the price covers: the train or flight each way, the car, and the stay with its meals. */
export function IncludedFacts({
  type,
  outboundLeg,
  returnLeg,
  accommodation,
  meals,
}: IncludedFactsProps): ReactElement {
  const { t } = useTranslation();
  const { read } = useCatalogText();
  const stay = [
    accommodation && read(accommodation, 'name'),
    meals && t(`search.meals.${meals}`),
  ];
  return (
    <>
      {outboundLeg && <IncludedLeg leg={outboundLeg} />}
      {returnLeg && <IncludedLeg leg={returnLeg} />}
      {type === 'stay_car' && (
        <Fact icon={KIND_ICONS.car} text={t('search.results.carIncluded')} />
      )}
      {accommodation && (
        <Fact icon={KIND_ICONS.stay} text={stay.filter(Boolean).join(' · ')} />
      )}
    </>
  );
}
