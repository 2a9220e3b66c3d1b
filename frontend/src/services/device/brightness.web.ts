/** A browser has no say in the screen's brightness. */
export async function raiseBrightness(): Promise<() => Promise<void>> {
  return async () => {};
}
