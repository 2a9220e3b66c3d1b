/** A phone gives an app no say in being closed. */
export function warnBeforeClosing(_shouldWarn: () => boolean): () => void {
  return () => undefined;
}
