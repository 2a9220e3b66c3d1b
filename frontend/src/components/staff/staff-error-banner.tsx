import type { ReactElement } from 'react';
import { ErrorBanner } from '../ui';

/** A failure in the console's words, where a member's would say "your trip". */
export function StaffErrorBanner({ error }: { error: unknown }): ReactElement {
  return <ErrorBanner error={error} area="staff" />;
}
