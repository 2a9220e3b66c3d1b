let offsetMs = 0;

/** The server's time in milliseconds, as last heard; the device's own until a reply has come. */
export function serverNow(): number {
  return Date.now() + offsetMs;
}

/** A `Date` header is cut to the second, so its middle is the best guess. */
export function noteServerDate(header: string): void {
  const time = Date.parse(header);
  if (!Number.isNaN(time)) offsetMs = time + 500 - Date.now();
}
