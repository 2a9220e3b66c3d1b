export function watchConnectivity(
  onChange: (online: boolean) => void,
): () => void {
  const report = (): void => onChange(navigator.onLine);
  const listening = new AbortController();
  window.addEventListener('online', report, { signal: listening.signal });
  window.addEventListener('offline', report, { signal: listening.signal });
  report();
  return () => listening.abort();
}
