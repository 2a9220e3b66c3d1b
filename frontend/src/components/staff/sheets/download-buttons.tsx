import { useMutation } from '@tanstack/react-query';
import { SHEET_FORMATS, type SheetFormat } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type FileRequest,
  saveSheet,
} from '../../../services/staff/sheets-service';
import { Button, ErrorBanner, Row } from '../../ui';

export function DownloadButtons(request: FileRequest): ReactElement {
  const { t } = useTranslation();
  const save = useMutation({
    mutationFn: (format: SheetFormat) => saveSheet(request, format),
  });
  return (
    <>
      <Row wrap>
        {SHEET_FORMATS.map((format) => (
          <Button
            key={format}
            compact
            variant="outline"
            icon="tray-arrow-down"
            label={t(`sheets.download.${format}`)}
            busy={save.isPending && save.variables === format}
            onPress={() => save.mutate(format)}
          />
        ))}
      </Row>
      <ErrorBanner error={save.error} />
    </>
  );
}
