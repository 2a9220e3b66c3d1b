import {
  feePeriods,
  feeScheduleOf,
  todayInJapan,
  type ProductDto,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  Obstacle,
  ProductChoice,
} from '../../../hooks/search/use-product-choice';
import { useCatalogText } from '../../../hooks/use-catalog-text';
import { useFormat } from '../../../hooks/use-format';
import { serverNow } from '../../../services/server-clock';
import { Badge, Banner, ErrorBanner, Row } from '../../ui';
import { OwnHolds } from '../own-holds';
import { SeatsLeft } from '../seats-left';

export type ChoiceSheet = 'date' | 'party' | 'room';

const WAYS_ROUND: Record<Obstacle, 'date' | 'party' | undefined> = {
  no_departures: undefined,
  closed: 'date',
  no_room: 'date',
  no_infants: 'party',
  too_many_infants: 'party',
  too_few_rooms: 'party',
};

/** What stands between the choices and a booking. A shortage of the member's own making shows as their hold. */
export function ChoiceWarnings({
  choice,
  onOpen,
}: {
  choice: ProductChoice;
  onOpen: (sheet: ChoiceSheet) => void;
}): ReactElement {
  const { t } = useTranslation();
  const text = useCatalogText();
  const { failed, departure, party, offer, trip, totalYen, obstacle, holds } =
    choice;
  const isHeld = holds.some(({ departureId }) => departureId === departure?.id);
  const wayRound = obstacle && WAYS_ROUND[obstacle];
  const replaced =
    totalYen === undefined || isHeld ? [] : (trip?.replaced ?? []);
  return (
    <>
      <OwnHolds holds={holds} />
      <ErrorBanner
        error={failed?.error}
        onRetry={() => void failed?.refetch()}
      />
      {obstacle && !(isHeld && obstacle === 'no_room') && (
        <Banner
          tone="warning"
          message={t(`search.product.obstacle.${obstacle}`, {
            party: text.party(party),
            limit: offer?.infantsPerAdult,
            sleeps: Math.max(
              0,
              ...(offer?.roomPlans.map(({ sleeps }) => sleeps) ?? []),
            ),
          })}
          action={
            wayRound && {
              label: t(`search.product.wayRound.${wayRound}`),
              onPress: () => onOpen(wayRound),
            }
          }
        />
      )}
      {replaced.length > 0 && (
        <Banner
          tone="warning"
          message={replaced
            .map((each) => t(`search.product.replaced.${each}`))
            .join('\n')}
        />
      )}
    </>
  );
}

export function ChoiceBadges({
  product,
  date,
  seatsLeft,
}: {
  product: ProductDto;
  date: string;
  seatsLeft: number;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [free] = feePeriods(feeScheduleOf(product), date, 0);
  return (
    <Row wrap>
      {free.to >= todayInJapan(new Date(serverNow())) && (
        <Badge
          tone="success"
          icon="check"
          label={t('search.product.freeUntil', { date: format.date(free.to) })}
        />
      )}
      <SeatsLeft seats={seatsLeft} />
    </Row>
  );
}
