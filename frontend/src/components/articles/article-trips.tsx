import { useNavigation } from '@react-navigation/native';
import { useQueries } from '@tanstack/react-query';
import {
  type ArticleDto,
  lastTripDay,
  type SearchResultDto,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCatalogText } from '../../hooks/use-catalog-text';
import { useFormat } from '../../hooks/use-format';
import { useOfferQuery } from '../../hooks/search/use-search-form';
import { noteChipTap } from '../../services/articles/article-referral';
import { searchProducts } from '../../services/search/catalog-service';
import { spacing } from '../../styles';
import { coverOf } from '../../utils/search/pictures';
import { productParams } from '../../utils/search/product-params';
import type { SearchParty } from '../../utils/search/trip-search';
import { SidewaysRow } from '../search/sideways-row';
import { Card, Column, Picture, Row, Section, Text } from '../ui';

const PLACES = 2;
const TRIPS_A_PLACE = 3;
const CARD_WIDTH = 232;

function TripCard({
  trip,
  party,
  articleId,
}: {
  articleId: string;
  trip: SearchResultDto;
  party: SearchParty;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const text = useCatalogText();
  const { departure, nights, returnLeg } = trip;
  return (
    <Card
      flush
      variant="outline"
      testID="article-trip"
      style={styles.card}
      onPress={() => {
        noteChipTap(articleId);
        navigation.navigate('Product', productParams(trip, party));
      }}
    >
      <Picture picture={coverOf(trip)} width={CARD_WIDTH} aspectRatio={2} />
      <Column grow gap="xs" justify="space-between" style={styles.words}>
        <Column gap="xs">
          <Text variant="caption" color="secondaryText">
            {t(`common.productTypes.${trip.type}`)} ·{' '}
            {text.length(nights, lastTripDay(trip, returnLeg))} ·{' '}
            {format.date(departure.date)}
          </Text>
          <Text variant="small" bold numberOfLines={3}>
            {text.read(trip, 'title')}
          </Text>
        </Column>
        <Row wrap justify="space-between" style={styles.price}>
          <Text bold color="accentText">
            {t('search.perAdult', { price: format.yen(trip.pricePerAdult) })}
          </Text>
          {/* A chosen trip may leave from another area than the reader's. */}
          {trip.outboundLeg && (
            <Text variant="caption" color="secondaryText">
              {t('articles.leavingFrom', {
                place: text.read(trip.outboundLeg, 'fromName'),
              })}
            </Text>
          )}
        </Row>
      </Column>
    </Card>
  );
}

/** The editor's choice, or else the cheapest to the article's first places: those with room for the reader's party. */
export function ArticleTrips({
  article,
}: {
  article: ArticleDto;
}): ReactElement | null {
  const { t } = useTranslation();
  const { departureAreaId, dateFrom, dateTo, ...party } = useOfferQuery();
  const chosen = article.productIds.map((productId) => ({ productId }));
  const cheapest = article.chips
    .filter(({ lowestPricePerAdult }) => lowestPricePerAdult !== null)
    .slice(0, PLACES)
    .map(({ destination }) => ({
      destinationId: destination.id,
      departureAreaId,
      dateFrom,
      dateTo,
    }));
  const searches = useQueries({
    queries: (chosen.length > 0 ? chosen : cheapest).map((filter) => {
      const query = {
        ...filter,
        ...party,
        sort: 'price' as const,
        limit: TRIPS_A_PLACE,
      };
      return {
        queryKey: ['articles', 'trips', query],
        queryFn: () => searchProducts(query),
        gcTime: 0,
      };
    }),
  });
  // A region and a town inside it can bring the same trip.
  const trips = new Map(
    searches
      .flatMap(({ data }) => data?.items ?? [])
      .map((trip) => [trip.id, trip]),
  );
  if (trips.size === 0) return null;
  return (
    <Section title={t('articles.trips')}>
      <SidewaysRow>
        {[...trips.values()].map((trip) => (
          <TripCard
            key={trip.id}
            articleId={article.id}
            trip={trip}
            party={party}
          />
        ))}
      </SidewaysRow>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { width: CARD_WIDTH },
  price: { rowGap: 0 },
  words: { flexBasis: 'auto', padding: spacing.md },
});
