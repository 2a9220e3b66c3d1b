/** Has the browser ask before the page is closed or reloaded. Returns the way to stop. */
export function warnBeforeClosing(shouldWarn: () => boolean): () => void {
  const warn = (event: BeforeUnloadEvent): void => {
    if (shouldWarn()) event.preventDefault();
  };
  window.addEventListener('beforeunload', warn);
  return () => window.removeEventListener('beforeunload', warn);
}
