import { useMutation } from '@tanstack/react-query';
import type { SheetName, SheetResultDto } from '@travel-booking/contract';
import { useEffect, useState } from 'react';
import { keepPageOpen } from '../../services/device/close-warning';
import type { NamedFile } from '../../services/device/file-picker';
import { hasErrorCode, wasRefused } from '../../services/request-error';
import { sendSheet } from '../../services/staff/sheets-service';
import { useSheetProgress } from '../../stores/sheet-progress.store';
import { refreshAfterStaffWrite } from './use-staff-records';

export interface SheetImport {
  file?: NamedFile;
  /** The preview's, and then the apply's. */
  result?: SheetResultDto;
  /** Whether `result` is an apply's. */
  wasApplied: boolean;
  isBusy: boolean;
  /** The share of the file that has left the device. */
  sent: number;
  error: unknown;
  /** An apply failed, perhaps after the server had stored it. */
  isUnsure: boolean;
  preview: (file: NamedFile) => void;
  /** Sends the same file again, after a preview that failed through no fault of the file's. */
  retry?: () => void;
  apply: () => void;
}

export function useSheetImport(name: SheetName): SheetImport {
  const [sent, setSent] = useState(0);
  const send = (file: NamedFile, token?: string): Promise<SheetResultDto> => {
    setSent(0);
    useSheetProgress.setState({ progress: undefined });
    return sendSheet(name, file, token, setSent);
  };
  const preview = useMutation({ mutationFn: (file: NamedFile) => send(file) });
  const apply = useMutation({
    mutationFn: () => send(preview.variables!, preview.data!.previewToken),
    onSettled: refreshAfterStaffWrite,
  });
  const isUnapplied = !preview.isIdle && !apply.isSuccess;
  useEffect(() => (isUnapplied ? keepPageOpen() : undefined), [isUnapplied]);
  const mayRetry =
    preview.isError &&
    (!wasRefused(preview.error) ||
      hasErrorCode(preview.error, 'token_expired'));
  return {
    file: preview.variables,
    result: apply.data ?? preview.data,
    wasApplied: apply.isSuccess,
    isBusy: preview.isPending || apply.isPending,
    sent,
    error: apply.error ?? preview.error,
    isUnsure: apply.isError,
    preview: (file) => {
      apply.reset();
      preview.mutate(file);
    },
    retry: mayRetry ? () => preview.mutate(preview.variables) : undefined,
    apply: () => apply.mutate(),
  };
}
