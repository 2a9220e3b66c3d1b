import type { ReactElement } from 'react';
import { errorText, problemText } from '../../services/error-text';
import { hasErrorCode } from '../../services/request-error';
import { Banner } from '../ui';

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
  return (
    <Banner
      tone="danger"
      message={problem ? problemText(problem) : errorText(error, 'booking')}
    />
  );
}
