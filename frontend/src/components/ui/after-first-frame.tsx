import { type ReactNode, useDeferredValue } from 'react';

/** Lets a screen or sheet appear at the tap, and draws its heavy part right after. */
export function AfterFirstFrame({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
