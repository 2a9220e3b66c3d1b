import type { ReportColumnDto, ReportDto } from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useFormat } from '../../../hooks/use-format';
import { colors, spacing } from '../../../styles';
import { Button, Text } from '../../ui';

const ROWS_AT_ONCE = 100;
const POINTS_PER_CHARACTER = 8;

export function ReportTable({
  columns,
  rows,
  totals,
}: ReportDto): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { fontScale } = useWindowDimensions();
  const [shown, setShown] = useState(ROWS_AT_ONCE);
  const textOf = (cell: unknown, { type }: ReportColumnDto): string =>
    type === 'yen' && typeof cell === 'number'
      ? format.yen(cell)
      : `${cell ?? ''}`;
  const line = (
    cells: unknown[],
    key: 'header' | 'totals' | number,
  ): ReactElement => (
    <View
      key={key}
      role="row"
      style={[styles.row, typeof key === 'string' && styles.marked]}
    >
      {columns.map((column, index) => (
        <View
          key={column.key}
          role={key === 'header' ? 'columnheader' : 'cell'}
          style={[
            styles.cell,
            {
              width:
                column.width * POINTS_PER_CHARACTER * fontScale +
                2 * spacing.sm,
            },
          ]}
        >
          <Text
            selectable
            tabular
            variant="small"
            bold={typeof key === 'string'}
            align={['yen', 'number'].includes(column.type) ? 'right' : 'left'}
          >
            {textOf(cells[index], column)}
          </Text>
        </View>
      ))}
    </View>
  );
  return (
    <>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.table}>
        <View role="table" style={styles.table}>
          {line(
            columns.map(({ header }) => header),
            'header',
          )}
          {rows.slice(0, shown).map(line)}
          {totals && line(totals, 'totals')}
        </View>
      </ScrollView>
      {shown < rows.length && (
        <Button
          variant="link"
          label={t('staff.list.more')}
          onPress={() => setShown(shown + ROWS_AT_ONCE)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  table: { flexGrow: 1 },
  row: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  marked: { backgroundColor: colors.fill },
  cell: { flexGrow: 1, padding: spacing.sm },
});
