import { useIsFocused } from '@react-navigation/native';
import type { SheetName, SheetResultDto } from '@travel-booking/contract';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import {
  type SheetImport,
  useSheetImport,
} from '../../../hooks/staff/use-sheet-import';
import { watchFileDrops } from '../../../services/device/file-drop';
import { pickDocument } from '../../../services/device/file-picker';
import { useSheetProgress } from '../../../stores/sheet-progress.store';
import { colors } from '../../../styles';
import { Banner, Button, Column, ErrorBanner, Row, Text } from '../../ui';
import { Changes, Counts, grouped, Problems } from './import-result';

function Progress({
  name,
  sent,
}: {
  name: SheetName;
  sent: number;
}): ReactElement {
  const { t } = useTranslation();
  const progress = useSheetProgress((state) => state.progress);
  const text =
    progress?.sheet === name
      ? t(`sheets.progress.${progress.stage}`, {
          done: grouped(progress.done),
          rows: grouped(progress.total),
        })
      : t(`sheets.progress.${sent < 1 ? 'sending' : 'waiting'}`, {
          percent: Math.round(sent * 100),
        });
  return (
    <Row role="status">
      <ActivityIndicator aria-hidden color={colors.primary} />
      <Text tabular>{text}</Text>
    </Row>
  );
}

function Outcome({
  result,
  job,
}: {
  result: SheetResultDto;
  job: SheetImport;
}): ReactElement {
  const { t } = useTranslation();
  const changed = result.created + result.updated;
  const rows = grouped(changed);
  if (result.problemCount > 0)
    return (
      <>
        <Banner
          tone="danger"
          title={t('sheets.nothingStored')}
          message={t('sheets.mendAndChoose')}
        />
        {!job.wasApplied && <Counts result={result} />}
        <Problems result={result} />
      </>
    );
  if (changed === 0)
    return (
      <>
        <Banner
          tone={job.wasApplied ? 'success' : 'info'}
          message={t(
            result.unchanged > 0 ? 'sheets.alreadyStored' : 'sheets.noRows',
          )}
        />
        <Counts result={result} />
      </>
    );
  return (
    <>
      {job.wasApplied && (
        <Banner
          tone="success"
          message={t('sheets.stored', { count: changed, rows })}
        />
      )}
      <Counts result={result} />
      {!job.wasApplied && (
        <>
          <Text color="secondaryText">
            {t(job.isUnsure ? 'sheets.unsure' : 'sheets.notYetStored')}
          </Text>
          <Button
            label={t('sheets.apply', { count: changed, rows })}
            onPress={job.apply}
          />
        </>
      )}
      <Changes result={result} />
    </>
  );
}

/** Choose a file, see what it would do, and apply it. */
export function ImportPanel({ name }: { name: SheetName }): ReactElement {
  const { t } = useTranslation();
  const job = useSheetImport(name);
  const { file, result, isBusy, preview } = job;
  const takesDrops = useIsFocused() && !isBusy;
  useEffect(
    () =>
      takesDrops
        ? watchFileDrops(([dropped]) => dropped && preview(dropped))
        : undefined,
    [takesDrops, preview],
  );
  const choose = async (): Promise<void> => {
    const chosen = await pickDocument();
    if (chosen) preview(chosen);
  };
  return (
    <Column>
      <Button
        variant="secondary"
        icon="file-upload-outline"
        label={t(file ? 'sheets.chooseAgain' : 'sheets.choose')}
        disabled={isBusy}
        onPress={() => void choose()}
      />
      {file && <Text bold>{file.name}</Text>}
      {isBusy && <Progress name={name} sent={job.sent} />}
      <ErrorBanner error={job.error} onRetry={job.retry} />
      {!isBusy && result && result.ignoredColumns.length > 0 && (
        <Banner
          tone="warning"
          message={t('sheets.ignored', {
            columns: result.ignoredColumns.join(', '),
          })}
        />
      )}
      {!isBusy && result && <Outcome result={result} job={job} />}
    </Column>
  );
}
