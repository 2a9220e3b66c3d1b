import {
  ARTICLE_LIMITS,
  localized,
  type SearchResultDto,
} from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTripTitles } from '../../../hooks/articles/use-trip-titles';
import { useLocale } from '../../../hooks/use-format';
import { fetchDestinationPage } from '../../../services/articles/articles-service';
import { searchProducts } from '../../../services/search/catalog-service';
import type { StaffSource } from '../../../services/staff/staff-service';
import { RecordSheet } from '../../staff';
import { Chip, FieldFrame, IconButton, ListRow, Row } from '../../ui';
import type { PaneProps } from './text-pane';

/** Trips on sale to the place that is typed, or else to the article's own. */
const TRIPS: StaffSource<SearchResultDto> = {
  name: 'article-trips',
  list: async ({ q, placeId, cursor }) => {
    const destinationId = q
      ? (await fetchDestinationPage({ q: String(q), limit: 1 })).items[0]?.id
      : placeId;
    if (q && !destinationId) return { items: [], nextCursor: null };
    return searchProducts({
      destinationId: destinationId?.toString(),
      cursor: cursor?.toString(),
    });
  },
};

export function TripsField({
  content: { productIds, destinationIds },
  onEdit,
}: PaneProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const titles = useTripTitles(productIds);
  const [isPicking, setPicking] = useState(false);
  return (
    <FieldFrame
      label={t('articles.fields.productIds')}
      hint={t('articles.editor.tripsHint')}
    >
      {productIds.map((id, index) => (
        <ListRow
          key={id}
          title={titles[index]}
          trailing={
            <IconButton
              icon="close"
              label={t('articles.editor.removePlace', { place: titles[index] })}
              onPress={() =>
                onEdit({ productIds: productIds.filter((kept) => kept !== id) })
              }
            />
          }
        />
      ))}
      <Row>
        <Chip
          icon="plus"
          label={t('articles.editor.addTrip')}
          disabled={productIds.length >= ARTICLE_LIMITS.trips}
          onPress={() => setPicking(true)}
        />
      </Row>
      {isPicking && (
        <RecordSheet
          title={t('articles.editor.findTrip')}
          source={TRIPS}
          params={{ placeId: destinationIds[0] }}
          taken={productIds}
          describe={(trip) => ({
            title: localized(trip, 'title', locale),
            subtitle: [
              t(`common.productTypes.${trip.type}`),
              trip.outboundLeg &&
                localized(trip.outboundLeg, 'fromName', locale),
            ]
              .filter(Boolean)
              .join(' · '),
          })}
          onPick={({ id }) => onEdit({ productIds: [...productIds, id] })}
          onClose={() => setPicking(false)}
        />
      )}
    </FieldFrame>
  );
}
