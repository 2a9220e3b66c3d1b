import { type ReactNode, useDeferredValue, useEffect, useState } from 'react';

/** React starts a deferred render again at each urgent update, so a stream of them could hold it off for seconds. */
const PATIENCE_MS = 300;

/** Lets a screen or sheet appear at the tap, and draws its heavy part right after. */
export function AfterFirstFrame({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const [overdue, setOverdue] = useState(false);
  const shown = useDeferredValue(true, false) || overdue;
  useEffect(() => {
    if (shown) return;
    const timer = setTimeout(() => setOverdue(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  return shown ? children : null;
}
