import { useNavigation } from '@react-navigation/native';
import {
  partySize,
  partyTotal,
  type DepartureDto,
  type Party,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../hooks/use-format';
import { useOnline } from '../../../hooks/use-online';
import { Button, Column, Row, Text } from '../../ui';

interface BookFooterProps {
  departure: DepartureDto;
  party: Party;
  bookable: boolean;
}

export function BookFooter({
  departure,
  party,
  bookable,
}: BookFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const online = useOnline();
  return (
    <Row gap="md">
      <Column grow gap="none" aria-live="polite">
        <Text
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={1.5}
        >
          {t('search.totalForSize', { people: partySize(party) })}
        </Text>
        <Text
          variant="title"
          tabular
          maxFontSizeMultiplier={1.5}
          testID="party-total"
        >
          {format.yen(partyTotal(departure, party))}
        </Text>
      </Column>
      <Button
        label={t('search.product.book')}
        disabled={!bookable || !online}
        onPress={() =>
          navigation.navigate('Book', {
            productId: departure.productId,
            departureId: departure.id,
            ...party,
          })
        }
        style={styles.book}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ book: { minWidth: '40%' } });
