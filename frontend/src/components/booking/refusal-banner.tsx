import type { ReactElement } from 'react';
import { problemText } from '../../services/error-text';
import { hasErrorCode } from '../../services/request-error';
import { Banner, ErrorBanner } from '../ui';

/** Why a request failed. A refused room or party has no input to show its problem beside, so it is given here. */
export function RefusalBanner({
  error,
}: {
  error: unknown;
}): ReactElement | null {
  if (!error) return null;
  const [problem] = hasErrorCode(error, 'invalid_input')
    ? Object.values(error.fields)
    : [];
  return problem ? (
    <Banner tone="danger" message={problemText(problem)} />
  ) : (
    <ErrorBanner error={error} area="booking" />
  );
}
