import type { ProductDto } from '@travel-booking/contract';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ProductChoice } from '../../../hooks/search/use-product-choice';
import { spacing } from '../../../styles';
import { DestinationArticles } from '../../articles/destination-articles';
import { Column, TextTabs } from '../../ui';
import { DepartureCalendar } from './departure-calendar';
import { DeparturePrice } from './departure-price';
import { HotelTab } from './hotel-tab';
import { OutlineTab } from './outline-tab';
import { PaidOnSpot } from './paid-on-spot';
import { TermsTab } from './terms-tab';
import { TransportTab } from './transport-tab';

const TABS = ['outline', 'hotel', 'transport', 'prices', 'terms'] as const;
type ProductTab = (typeof TABS)[number];

export function ProductTabs({
  product,
  choice,
}: {
  product: ProductDto;
  choice: ProductChoice;
}): ReactElement {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<ProductTab>('outline');
  // The underline moves at the tap, and the panel follows.
  const tab = useDeferredValue(chosen);
  const { departure, trip, totalYen } = choice;
  const { accommodation, legs } = product;
  const tabs = TABS.filter(
    (value) =>
      (value !== 'hotel' || accommodation) &&
      (value !== 'transport' || legs.length > 0),
  );
  return (
    <>
      <TextTabs
        tabs={tabs.map((value) => ({
          value,
          label: t(`search.product.tabs.${value}`),
        }))}
        value={chosen}
        onChange={setChosen}
      />
      <Column role="tabpanel" gap="xl" style={styles.panel}>
        {tab === 'outline' && (
          <OutlineTab
            product={product}
            date={departure?.date}
            chosen={trip?.quote}
          />
        )}
        {tab === 'outline' && (
          <DestinationArticles destinationId={product.destinationId} />
        )}
        {tab === 'hotel' && accommodation && (
          <HotelTab hotel={accommodation} choice={choice} />
        )}
        {tab === 'transport' && (
          <TransportTab product={product} choice={choice} />
        )}
        {tab === 'prices' && <DepartureCalendar choice={choice} />}
        {tab === 'prices' && departure && trip && (
          <Column>
            <DeparturePrice date={departure.date} quote={trip.quote} />
            <PaidOnSpot inn={accommodation} />
          </Column>
        )}
        {tab === 'terms' && (
          <TermsTab
            product={product}
            date={departure?.date}
            totalYen={totalYen}
          />
        )}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.lg, paddingBottom: spacing.xxl },
});
