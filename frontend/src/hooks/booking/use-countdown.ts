import { useCallback, useSyncExternalStore } from 'react';

/** Redraws only when `read` gives a new value, so a whole form needn't tick with the clock. */
function useTicking<Value>(read: () => Value): Value {
  const subscribe = useCallback((onTick: () => void) => {
    const timer = setInterval(onTick, 250);
    return () => clearInterval(timer);
  }, []);
  return useSyncExternalStore(subscribe, read);
}

export function useSecondsLeft(deadline: number | null): number {
  return useTicking(() =>
    Math.max(0, Math.ceil(((deadline ?? 0) - Date.now()) / 1000)),
  );
}

export function useHasPassed(deadline: number | null): boolean {
  return useTicking(() => deadline !== null && deadline <= Date.now());
}
