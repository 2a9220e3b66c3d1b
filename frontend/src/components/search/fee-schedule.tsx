import {
  FEE_AFTER_START_PERCENT,
  todayInJapan,
  type FeePeriod,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/use-format';
import { serverNow } from '../../services/server-clock';
import { colors, spacing } from '../../styles';
import { Row, Text } from '../ui';

function FeeRow({
  when,
  fee,
  free,
}: {
  when: string;
  fee: string;
  free?: boolean;
}): ReactElement {
  const color = free ? 'success' : 'text';
  return (
    <Row wrap role="listitem" style={styles.row}>
      <Text variant="small" bold={free} color={color}>
        {when}
      </Text>
      <Text
        variant="small"
        bold
        tabular
        align="right"
        color={color}
        style={styles.fee}
      >
        {fee}
      </Text>
    </Row>
  );
}

/** Cancellation fees as real dates and yen, from today on. */
export function FeeSchedule({
  periods,
}: {
  periods: readonly FeePeriod[];
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = todayInJapan(new Date(serverNow()));
  return (
    <View role="list">
      {periods
        .filter(({ to }) => to >= today)
        .map(({ from, to, percent, feeYen }) => (
          <FeeRow
            key={to}
            when={
              from && from >= today
                ? format.dateRange(from, to)
                : t('search.fees.until', { date: format.date(to) })
            }
            fee={
              percent === 0
                ? t('search.fees.free')
                : t('search.fees.amount', {
                    price: format.yen(feeYen),
                    percent,
                  })
            }
            free={percent === 0}
          />
        ))}
      <FeeRow
        when={t('search.fees.afterStart')}
        fee={t('search.fees.whole', { percent: FEE_AFTER_START_PERCENT })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fee: { flexGrow: 1 },
  row: {
    rowGap: 0,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
});
