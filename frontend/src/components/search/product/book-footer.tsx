import { useNavigation } from '@react-navigation/native';
import {
  LEG_DIRECTIONS,
  type TripOptionsDto,
  type TripQuote,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ProductChoice } from '../../../hooks/search/use-product-choice';
import { useFormat } from '../../../hooks/use-format';
import { useOnline } from '../../../hooks/use-online';
import { readOptions } from '../../../utils/search/product-params';
import { headCount } from '../../../utils/search/trip-search';
import { Button, Column, Row, Text } from '../../ui';

/** Names even the end of the line, so that a hold from another station is not taken for this one. */
function stationsOf(quote: TripQuote): TripOptionsDto {
  return Object.fromEntries(
    LEG_DIRECTIONS.flatMap((direction) => {
      const leg = quote[`${direction}Leg`];
      return leg?.stops.length
        ? [
            [`${direction}From`, leg.fromName],
            [`${direction}To`, leg.toName],
          ]
        : [];
    }),
  );
}

/** The total of what is chosen, which is also the total that Book asks to hold at. */
export function BookFooter({
  choice,
}: {
  choice: ProductChoice;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const online = useOnline();
  const { product, departure, party, trip, options, totalYen } = choice;
  const people = headCount(party);
  const book = (): void =>
    departure &&
    navigation.navigate('Book', {
      productId: departure.productId,
      departureId: departure.id,
      ...party,
      rooms: options.roomCount,
      ...readOptions({ ...options, ...(trip && stationsOf(trip.quote)) }),
      totalYen,
    });
  return (
    <Row gap="md">
      <Column grow gap="none" aria-live="polite">
        <Text
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={1.5}
        >
          {t('search.totalForSize', { people })}
        </Text>
        <Text
          variant="title"
          tabular
          maxFontSizeMultiplier={1.5}
          testID="party-total"
        >
          {totalYen === undefined ? '–' : format.yen(totalYen)}
        </Text>
        {product.data?.accommodation?.paidOnSpot ? (
          <Text
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={1.3}
          >
            {t('search.product.plusOnSpot')}
          </Text>
        ) : null}
      </Column>
      <Button
        label={t('search.product.book')}
        disabled={totalYen === undefined || !online}
        onPress={book}
        style={styles.book}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ book: { minWidth: '40%' } });
