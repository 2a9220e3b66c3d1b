import { SHEET_LIMITS } from '@travel-booking/contract';
import { ApiError } from '../common/api-error';

const ROWS = SHEET_LIMITS.rows.toLocaleString('en');

const REFUSALS = {
  sheet_unreadable: [
    400,
    'The file cannot be read. Save it as .xlsx with no password, or as CSV in UTF-8 or Shift_JIS.',
  ],
  sheet_too_many_rows: [413, `The file has more than ${ROWS} rows. Split it.`],
  sheet_unpacks_too_large: [
    413,
    'The workbook holds too much once unpacked. Remove other worksheets, or save it as CSV.',
  ],
  sheet_export_too_large: [
    413,
    `The export would pass ${ROWS} rows or 15 MB, and could not be imported again. Choose fewer dates or one record.`,
  ],
} as const;

/** For a file as a whole. What is wrong with a row is a problem in the reply instead. */
export function fileRefusal(code: keyof typeof REFUSALS): ApiError {
  const [status, message] = REFUSALS[code];
  return new ApiError(status, code, message);
}
