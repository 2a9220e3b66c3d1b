import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, startTransition, useEffect, useState } from 'react';

/** React starts a transition again at each urgent update, so a stream of them could hold it off for seconds. */
const PATIENCE_MS = 600;

/**
 * Lets a screen or sheet appear at the tap, and draws its heavy part right after. A screen
 * that is covered before then, as Home is by a ticket or a link, waits until it is back.
 */
export function AfterFirstFrame({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const focused = useIsFocused();
  const [due, setDue] = useState(false);
  const [shown, setShown] = useState(false);
  if (due && focused && !shown) setShown(true);
  useEffect(() => {
    if (shown || !focused) return;
    startTransition(() => setDue(true));
    const timer = setTimeout(() => setDue(true), PATIENCE_MS);
    return () => {
      clearTimeout(timer);
      setDue(false);
    };
  }, [shown, focused]);
  return shown ? children : null;
}
