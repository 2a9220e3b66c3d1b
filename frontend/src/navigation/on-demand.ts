import { type ComponentType, lazy } from 'react';

/** A screen whose code loads when it is first opened: `onDemand(() => import('./x'), 'XScreen')`. */
export function onDemand<Name extends string>(
  load: () => Promise<Record<NoInfer<Name>, ComponentType>>,
  name: Name,
): ComponentType {
  return lazy<ComponentType>(async () => ({ default: (await load())[name] }));
}
