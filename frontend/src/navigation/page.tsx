import type { ReactElement } from 'react';

/** A phone takes covered screens out of the native view tree. */
export const DETACH_COVERED_SCREENS: boolean = true;

/** What a navigator puts around each of its screens. Only a browser needs anything. */
export function pageLayout({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return children;
}
