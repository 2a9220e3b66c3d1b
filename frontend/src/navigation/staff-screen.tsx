import { type ComponentType, lazy, type ReactElement, useState } from 'react';
import type * as StaffScreens from '../screens/staff';

export type StaffScreenName = keyof typeof StaffScreens;

let loaded: typeof StaffScreens | undefined;

/**
 * A screen of the console, whose code loads when the first of them is opened. The rest
 * then skip `lazy`, which would show each one's loading state for at least 300 ms.
 */
export function staffScreen(name: StaffScreenName): ComponentType {
  const First = lazy<ComponentType>(async () => {
    loaded = await import('../screens/staff');
    return { default: loaded[name] };
  });
  return function StaffScreen(): ReactElement {
    const [Content] = useState<ComponentType>(() => loaded?.[name] ?? First);
    return <Content />;
  };
}
