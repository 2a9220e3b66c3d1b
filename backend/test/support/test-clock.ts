/** Keeps ticking from wherever a test puts it. */
export class TestClock {
  private offsetMs = 0;

  /** With no `start`, it tells the real time. */
  constructor(private readonly start?: string) {
    this.reset();
  }

  now() {
    return new Date(Date.now() + this.offsetMs);
  }

  after(ms: number) {
    return new Date(this.now().getTime() + ms);
  }

  set(instant: Date | string) {
    this.offsetMs = new Date(instant).getTime() - Date.now();
  }

  advance(ms: number) {
    this.offsetMs += ms;
  }

  reset() {
    this.set(this.start ?? new Date());
  }
}
