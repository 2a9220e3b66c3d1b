import {
  marketOfType,
  PRODUCT_TYPES_BY_MARKET,
  type ProductType,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../../styles';
import { Icon, Row, Tappable } from '../../ui';
import { TYPE_ICONS } from '../catalog-icons';
import { TypeLabel } from '../type-label';

interface TypePickerProps {
  type: ProductType;
  onChange: (type: ProductType) => void;
}

/** The types of the chosen one's market, side by side. */
export function TypePicker({ type, onChange }: TypePickerProps): ReactElement {
  const { t } = useTranslation();
  const types = PRODUCT_TYPES_BY_MARKET[marketOfType(type)];
  return (
    <Row
      wrap
      role="radiogroup"
      aria-label={t('search.form.type')}
      align="stretch"
    >
      {types.map((option) => {
        const selected = option === type;
        return (
          <Tappable
            key={option}
            role="radio"
            aria-label={t(`common.productTypes.${option}`)}
            aria-checked={selected}
            onPress={() => onChange(option)}
            style={[
              styles.option,
              { flexBasis: types.length > 4 ? '30%' : '20%' },
              selected && styles.selected,
            ]}
          >
            <Icon name={TYPE_ICONS[option]} size={24} />
            <TypeLabel type={option} bold={selected} />
            {selected && (
              <View style={styles.check}>
                <Icon name="check" size={14} />
              </View>
            )}
          </Tappable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    paddingHorizontal: 2,
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: colors.sage },
  check: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
