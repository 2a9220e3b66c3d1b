const guards = new Set<() => boolean>();

export function hasUnsavedWork(): boolean {
  return [...guards].some((shouldWarn) => shouldWarn());
}

/** Counts as unsaved work for signing in, but asks no question on closing. Returns the way to stop. */
export function keepPageOpen(): () => void {
  const guard = (): boolean => true;
  guards.add(guard);
  return () => void guards.delete(guard);
}

/** Has the browser ask before the page is closed or reloaded. Returns the way to stop. */
export function warnBeforeClosing(shouldWarn: () => boolean): () => void {
  const warn = (event: BeforeUnloadEvent): void => {
    if (shouldWarn()) event.preventDefault();
  };
  guards.add(shouldWarn);
  window.addEventListener('beforeunload', warn);
  return () => {
    guards.delete(shouldWarn);
    window.removeEventListener('beforeunload', warn);
  };
}
