/** Moves `Date` and leaves timers real. Journeys also run it as text in each page, so it uses nothing outside itself. */
export function shiftDate(byMs: number): void {
  const realNow = Date.now;
  const now = (): number => realNow() + byMs;
  Date.now = now;
  globalThis.Date = Date.prototype.constructor = new Proxy(Date, {
    construct: (target, given, newTarget) =>
      Reflect.construct(target, given.length > 0 ? given : [now()], newTarget),
  });
}
