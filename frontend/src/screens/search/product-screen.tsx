import { lastTripDay } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BookFooter } from '../../components/search/product/book-footer';
import { ProductGallery } from '../../components/search/product/product-gallery';
import { ProductTabs } from '../../components/search/product/product-tabs';
import { TripChoice } from '../../components/search/product/trip-choice';
import {
  AfterFirstFrame,
  Column,
  QueryState,
  Screen,
  TextSkeleton,
} from '../../components/ui';
import { useCatalogText } from '../../hooks/use-catalog-text';
import { useProductChoice } from '../../hooks/search/use-product-choice';
import { spacing } from '../../styles';
import { includedLeg } from '../../utils/search/trip-outline';

export function ProductScreen(): ReactElement {
  const { t } = useTranslation();
  const text = useCatalogText();
  const choice = useProductChoice();
  const { product, preview, departure, party, obstacle } = choice;
  const known = product.data ?? (product.error ? undefined : preview);
  if (!known) {
    return (
      <Screen title={t('search.product.title')}>
        <QueryState query={product} />
      </Screen>
    );
  }

  const title = text.read(known, 'title');
  const days = lastTripDay(
    known,
    'legs' in known ? includedLeg(known, 'return') : known.returnLeg,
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
      footer={
        departure && (
          <BookFooter
            departure={departure}
            party={party}
            bookable={!obstacle}
          />
        )
      }
    >
      <ProductGallery
        pictureIds={known.pictureIds}
        title={title}
        subtitle={facts.join(' · ')}
      />
      <Column style={styles.choice}>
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
