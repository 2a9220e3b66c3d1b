import {
  extraTotal,
  type ChoiceExtra,
  type Party,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../hooks/use-format';
import { Badge, Text } from '../../ui';

/** "Included", or what the choice adds for the whole party. */
export function ChoicePrice({
  choice,
  party,
}: {
  choice: ChoiceExtra & { isDefault: boolean };
  party: Party;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  if (choice.isDefault)
    return <Badge tone="success" label={t('search.product.included')} />;
  return (
    <Text bold tabular style={styles.price}>
      {format.yenDifference(extraTotal(choice, party))}
    </Text>
  );
}

const styles = StyleSheet.create({ price: { flexShrink: 0 } });
