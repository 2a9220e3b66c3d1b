import { type ReactNode, startTransition, useEffect, useState } from 'react';

/** React starts a transition again at each urgent update, so a stream of them could hold it off for seconds. */
const PATIENCE_MS = 600;

/** Lets a screen or sheet appear at the tap, and draws its heavy part right after. One inside another comes later still. */
export function AfterFirstFrame({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    if (shown) return;
    startTransition(() => setShown(true));
    const timer = setTimeout(() => setShown(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  return shown ? children : null;
}
