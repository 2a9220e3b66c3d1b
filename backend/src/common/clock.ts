/** The only source of the time, so that tests can move it. */
export class Clock {
  now(): Date {
    return new Date();
  }

  after(ms: number): Date {
    return new Date(this.now().getTime() + ms);
  }
}
