/** A phone gives an app no say in being closed. */
export function warnBeforeClosing(_shouldWarn: () => boolean): () => void {
  return () => undefined;
}

/** Signing in on a phone never leaves the app's screens. */
export function keepPageOpen(): () => void {
  return () => undefined;
}
