import type {
  SheetChangeDto,
  SheetProblemDto,
  SheetResultDto,
} from '@travel-booking/contract';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../../styles';
import { Badge, Button, Column, Row, Section, Text } from '../../ui';

const FIRST_SHOWN = 20;

export function grouped(count: number): string {
  return count.toLocaleString('en');
}

export function Counts({ result }: { result: SheetResultDto }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap gap="xs">
      {(['created', 'updated', 'unchanged'] as const).map((kind) => (
        <Badge
          key={kind}
          tone={kind !== 'unchanged' && result[kind] > 0 ? 'info' : undefined}
          label={t(`sheets.counts.${kind}`, { rows: grouped(result[kind]) })}
        />
      ))}
    </Row>
  );
}

interface LinesProps<Line> {
  title: string;
  lines: Line[];
  /** More than `lines` when the server listed only the first. */
  total: number;
  children: (line: Line) => ReactNode;
}

function Lines<Line>({
  title,
  lines,
  total,
  children,
}: LinesProps<Line>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const shown = isOpen ? lines : lines.slice(0, FIRST_SHOWN);
  const part = { shown: shown.length, rows: grouped(total) };
  return (
    <Section
      title={title}
      hint={shown.length < total ? t('sheets.firstOf', part) : undefined}
    >
      <Column gap="none">
        {shown.map((line, index) => (
          <Column key={index} gap="none" style={styles.line}>
            {children(line)}
          </Column>
        ))}
      </Column>
      {shown.length < lines.length && (
        <Button
          variant="link"
          label={t('staff.list.more')}
          onPress={() => setOpen(true)}
        />
      )}
    </Section>
  );
}

export function Problems({ result }: { result: SheetResultDto }): ReactElement {
  const { t } = useTranslation();
  return (
    <Lines
      title={t('sheets.problemsTitle')}
      lines={result.problems}
      total={result.problemCount}
    >
      {({ row, column, message }: SheetProblemDto) => (
        <>
          <Text
            variant="small"
            bold
          >{`${t('sheets.row', { row })} · ${column}`}</Text>
          <Text variant="small">{message}</Text>
        </>
      )}
    </Lines>
  );
}

export function Changes({ result }: { result: SheetResultDto }): ReactElement {
  const { t } = useTranslation();
  const orEmpty = (text: string): string => text || t('sheets.emptyCell');
  return (
    <Lines
      title={t('sheets.changesTitle')}
      lines={result.changes}
      total={result.created + result.updated}
    >
      {({ row, label, isNew, cells }: SheetChangeDto) => (
        <>
          <Row wrap>
            <Text
              variant="small"
              bold
            >{`${t('sheets.row', { row })} · ${label}`}</Text>
            {isNew && <Badge tone="info" label={t('sheets.isNew')} />}
          </Row>
          {cells.map(({ column, before, after }) => (
            <Text key={column} variant="small" color="secondaryText" tabular>
              {`${column}: ${before === null ? '' : `${orEmpty(before)} → `}`}
              <Text variant="small" bold>
                {orEmpty(after)}
              </Text>
            </Text>
          ))}
        </>
      )}
    </Lines>
  );
}

const styles = StyleSheet.create({
  line: {
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
});
