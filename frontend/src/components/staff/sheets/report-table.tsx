import type { ReportColumnDto, ReportDto } from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useHasTableWidth } from '../../../hooks/staff/use-table-width';
import { useFormat } from '../../../hooks/use-format';
import { colors, spacing } from '../../../styles';
import { Button, Text } from '../../ui';

const ROWS_AT_ONCE = 100;
const POINTS_PER_CHARACTER = 8;
/** At a desk, wider columns wrap down to this many characters before the table scrolls. */
const NARROWEST_WRAPPED = 13;

export function ReportTable({
  columns,
  rows,
  totals,
}: ReportDto): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { fontScale } = useWindowDimensions();
  const [shown, setShown] = useState(ROWS_AT_ONCE);
  const pointsFor = (characters: number): number =>
    characters * POINTS_PER_CHARACTER * fontScale + 2 * spacing.sm;
  const widths = columns.map(({ width }) => ({
    width: pointsFor(width),
    minWidth: pointsFor(Math.min(width, NARROWEST_WRAPPED)),
  }));
  const leastWidth = widths.reduce((sum, { minWidth }) => sum + minWidth, 0);
  const table = useHasTableWidth()
    ? [styles.fitted, { minWidth: leastWidth }]
    : styles.table;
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
          style={[styles.cell, widths[index]]}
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
      <ScrollView horizontal tabIndex={0} contentContainerStyle={table}>
        <View role="table" style={table}>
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
  fitted: { width: '100%' },
  row: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  marked: { backgroundColor: colors.fill },
  cell: { flexGrow: 1, flexShrink: 1, padding: spacing.sm },
});
