import type { Facility } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../styles';
import { Fact } from '../ui';
import { FACILITY_ICONS } from './catalog-icons';

export function FacilityList({
  facilities,
}: {
  facilities: readonly Facility[];
}): ReactElement {
  const { t } = useTranslation();
  const minWidth = 130 * Math.min(useWindowDimensions().fontScale, 2);
  return (
    <View role="list" style={styles.list}>
      {facilities.map((facility) => (
        <View
          key={facility}
          role="listitem"
          style={[styles.item, { minWidth }]}
        >
          <Fact
            icon={FACILITY_ICONS[facility]}
            text={t(`search.facility.${facility}`)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  item: { width: '50%', flexGrow: 1, paddingRight: spacing.sm },
});
