// Loaded ahead of a node, it sets that process's clock forward.
const aheadMs = Number(process.env.CLOCK_AHEAD_MS);
const TrueDate = Date;
const now = () => TrueDate.now() + aheadMs;

globalThis.Date = new Proxy(TrueDate, {
  construct: (_date, values) =>
    new TrueDate(...(values.length > 0 ? values : [now()])),
  get: (date, name) => (name === 'now' ? now : date[name]),
});
Object.defineProperty(performance, 'timeOrigin', {
  value: performance.timeOrigin + aheadMs,
});
