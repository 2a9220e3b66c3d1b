import { StreamableFile } from '@nestjs/common';
import type { SheetFormat } from '@travel-booking/contract';
import type { DecoderLimits } from '../../uploads/decoder';
import { fileRefusal } from '../file-refusal';

export const WRITE_LIMITS: DecoderLimits = {
  timeoutMs: 60_000,
  refusal: () => fileRefusal('sheet_export_too_large'),
};

export const MEDIA_TYPES: Record<SheetFormat, string> = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

/** `name` holds no user's text. */
export function download(
  bytes: Buffer,
  name: string,
  format: SheetFormat,
): StreamableFile {
  return new StreamableFile(bytes, {
    type: MEDIA_TYPES[format],
    disposition: `attachment; filename="${name}.${format}"`,
  });
}
