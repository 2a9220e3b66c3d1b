import { lastTripDay } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BookFooter } from '../../components/search/product/book-footer';
import { ProductGallery } from '../../components/search/product/product-gallery';
import { ProductTabs } from '../../components/search/product/product-tabs';
import { ShareProductButton } from '../../components/search/product/share-product-button';
import { TripChoice } from '../../components/search/product/trip-choice';
import {
  AfterFirstFrame,
  Column,
  Fact,
  QueryState,
  Screen,
  Text,
  TextSkeleton,
} from '../../components/ui';
import { useCatalogText } from '../../hooks/use-catalog-text';
import { useProductChoice } from '../../hooks/search/use-product-choice';
import { spacing } from '../../styles';
import { galleryOf, leadingInn } from '../../utils/search/pictures';
import { includedLeg } from '../../utils/search/trip-outline';

export function ProductScreen(): ReactElement {
  const { t } = useTranslation();
  const text = useCatalogText();
  const choice = useProductChoice();
  const { product, preview, departure, trip } = choice;
  const known = product.data ?? (product.error ? undefined : preview);
  if (!known) {
    return (
      <Screen title={t('search.product.title')}>
        <QueryState query={product} />
      </Screen>
    );
  }

  const inn = leadingInn(known);
  const title = text.read(known, 'title');
  const days = lastTripDay(
    known,
    trip?.quote.returnLeg ??
      preview?.returnLeg ??
      ('legs' in known ? includedLeg(known, 'return') : null),
  );
  const facts = [
    text.place(known.destination),
    t(`common.productTypes.${known.type}`),
    text.length(known.nights, days),
  ];
  return (
    <Screen
      title={title}
      header="none"
      offlineMessage={t('search.offlinePrices')}
      footer={departure && <BookFooter choice={choice} />}
    >
      <ProductGallery
        pictureIds={galleryOf(known)}
        actions={<ShareProductButton productId={known.id} title={title} />}
        title={inn ? text.read(inn, 'name') : title}
        subtitle={facts.join(' · ')}
      />
      <Column style={styles.choice}>
        {inn && (
          <Column gap="xs">
            <Text bold role="heading" aria-level={2}>
              {title}
            </Text>
            {inn.access ? (
              <Fact icon="map-marker-outline" text={text.read(inn, 'access')} />
            ) : null}
          </Column>
        )}
        <TripChoice choice={choice} days={days} />
      </Column>
      <QueryState query={product} skeleton={<TextSkeleton />}>
        {(data) => (
          <AfterFirstFrame>
            <ProductTabs product={data} choice={choice} />
          </AfterFirstFrame>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  choice: { padding: spacing.lg, paddingBottom: spacing.xs },
});
