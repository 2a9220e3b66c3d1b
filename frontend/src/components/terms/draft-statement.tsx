import type { UseQueryResult } from '@tanstack/react-query';
import type { DraftStatementDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../hooks/use-format';
import { printablePage } from '../../utils/booking/statement-page';
import { AfterFirstFrame, Card, ErrorBanner, Section, Text } from '../ui';
import { PrintButtons } from './print-buttons';
import { StatementSections } from './statement-sections';

/** The whole statement that the button below agrees to. */
export function DraftStatement({
  draft,
}: {
  draft: DraftStatementDto | undefined;
}): ReactElement | null {
  const { t } = useTranslation();
  const locale = useLocale();
  if (!draft) return null;
  const { version, text } = draft;
  const title = t('terms.statement');
  const note = t('terms.version', { version });
  const rows = text[locale];
  return (
    <AfterFirstFrame>
      <Section title={title} hint={t('terms.draftHint')}>
        <Card variant="outline">
          <StatementSections sections={rows} />
          <Text variant="caption" color="secondaryText">
            {note}
          </Text>
        </Card>
        <PrintButtons
          page={() =>
            printablePage(`terms-${version}`, locale, [{ title, note, rows }])
          }
        />
      </Section>
    </AfterFirstFrame>
  );
}

/** Goes above the button: what pressing it means, or why it can't be pressed yet. */
export function ConsentNote({
  draft,
  action,
}: {
  draft: UseQueryResult<DraftStatementDto>;
  action: 'pay' | 'confirm';
}): ReactElement {
  const { t } = useTranslation();
  if (draft.error && !draft.data)
    return (
      <ErrorBanner error={draft.error} onRetry={() => void draft.refetch()} />
    );
  return (
    <Text variant="caption" color="secondaryText">
      {t(`terms.consent.${action}`)}
    </Text>
  );
}
