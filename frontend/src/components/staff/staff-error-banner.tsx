import type { ReactElement } from 'react';
import { errorText } from '../../services/error-text';
import { Banner } from '../ui';

/** A failure in the console's words, where a member's would say "your trip". */
export function StaffErrorBanner({
  error,
}: {
  error: unknown;
}): ReactElement | null {
  return error ? (
    <Banner tone="danger" message={errorText(error, 'staff')} />
  ) : null;
}
