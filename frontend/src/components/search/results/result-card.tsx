import {
  dateOfTripDay,
  lastTripDay,
  type Party,
  type SearchResultDto,
} from '@travel-booking/contract';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useCatalogText } from '../../../hooks/use-catalog-text';
import { useFormat } from '../../../hooks/use-format';
import { colors, sizes, spacing } from '../../../styles';
import { Badge, Card, Column, Fact, Picture, Row, Text } from '../../ui';
import { IncludedFacts } from '../included-facts';
import { SeatsLeft } from '../seats-left';

export const ResultCard = memo(function ResultCard({
  result,
  party: { adults, children },
}: {
  result: SearchResultDto;
  party: Party;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const text = useCatalogText();
  const isWide = useWindowDimensions().width >= sizes.readableWidth;
  const { departure } = result;
  const days = lastTripDay(result, result.returnLeg);
  const open = (): void =>
    navigation.navigate('Product', {
      productId: result.id,
      departureId: departure.id,
      adults,
      children,
    });

  return (
    <Card
      flush
      testID="result-card"
      onPress={open}
      style={isWide && styles.wide}
    >
      <Picture
        picture={result.pictureIds[0]}
        style={isWide ? styles.beside : styles.above}
      />
      <Column grow={isWide} gap="sm" style={styles.body}>
        <Text variant="heading">{text.read(result, 'title')}</Text>
        <Column gap="xs">
          <Fact
            icon="calendar-blank-outline"
            text={format.dateRange(
              departure.date,
              dateOfTripDay(departure.date, days),
            )}
          />
          <IncludedFacts {...result} />
        </Column>
        <Row wrap align="flex-end" style={styles.prices}>
          <Column gap="none" style={styles.unitPrices}>
            <Text variant="small">
              {t('search.perAdult', {
                price: format.yen(departure.pricePerAdult),
              })}
            </Text>
            {children > 0 && (
              <Text variant="small">
                {t('search.perChild', {
                  price: format.yen(departure.pricePerChild),
                })}
              </Text>
            )}
          </Column>
          <Column gap="none" align="flex-end" style={styles.total}>
            <Text variant="caption" color="secondaryText" align="right">
              {t('search.totalForSize', { people: adults + children })}
            </Text>
            <Text variant="title" tabular>
              {format.yen(result.totalYen)}
            </Text>
          </Column>
        </Row>
      </Column>
      <View style={[styles.badges, isWide && styles.besideBadges]}>
        <Badge
          label={`${text.place(result.destination)} · ${text.length(result.nights, days)}`}
        />
        <SeatsLeft seats={departure.seatsLeft} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  // A wide window has the picture beside the text, so that several trips can be compared.
  wide: { flexDirection: 'row' },
  above: { aspectRatio: 2.1 },
  beside: { width: '40%' },
  body: { padding: spacing.md },
  prices: {
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  unitPrices: { flexShrink: 1 },
  total: { flexGrow: 1 },
  badges: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  besideBadges: { maxWidth: '36%' },
});
