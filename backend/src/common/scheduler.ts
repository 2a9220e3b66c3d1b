import { Injectable, type BeforeApplicationShutdown } from '@nestjs/common';
import { AsyncResource } from 'node:async_hooks';
import { log } from './log';

/** `stopping` fires when the node shuts down, so that a long run can end early. */
type Work = (stopping: AbortSignal) => Promise<unknown>;

interface Job {
  intervalMs: number;
  work: Work;
  latestRun: Promise<unknown>;
  isQueued: boolean;
  timer?: NodeJS.Timeout;
}

/**
 * Runs recurring work on every node. A job finds what is due in the database
 * and claims it there, so it runs once however many nodes try, and survives a kill.
 */
@Injectable()
export class Scheduler implements BeforeApplicationShutdown {
  private readonly jobs = new Map<string, Job>();
  private readonly leftRunning = new Set<Promise<unknown>>();
  private stopper: AbortController = new AbortController();
  private isRunning: boolean = false;

  every(name: string, intervalMs: number, work: Work): void {
    // Bound here so that a job woken from a request never inherits its transaction.
    const bound = AsyncResource.bind(work);
    this.jobs.set(name, {
      intervalMs,
      work: bound,
      latestRun: Promise.resolve(),
      isQueued: false,
    });
  }

  start(): void {
    this.isRunning = true;
    for (const [name, job] of this.jobs) {
      job.timer = setInterval(() => this.wake(name), job.intervalMs);
      this.wake(name);
    }
  }

  /** Runs a job ahead of its turn. */
  wake(name: string): void {
    const job = this.jobs.get(name);
    if (!job || job.isQueued || !this.isRunning) return;
    this.enqueue(job).catch((error: unknown) =>
      log.error({ job: name, error }, 'job failed'),
    );
  }

  /** For work that outlasts the run that started it; stopping waits for it. The result never rejects. */
  leaveRunning(name: string, work: Promise<unknown>): Promise<unknown> {
    const over: Promise<unknown> = work
      .catch((error: unknown) => log.error({ job: name, error }, 'job failed'))
      .finally(() => this.leftRunning.delete(over));
    this.leftRunning.add(over);
    return over;
  }

  async runAll(): Promise<void> {
    for (const job of this.jobs.values()) {
      await this.enqueue(job);
      await Promise.all(this.leftRunning);
    }
  }

  async stop(): Promise<void> {
    this.isRunning = false;
    this.stopper.abort();
    const jobs = [...this.jobs.values()];
    for (const job of jobs) clearInterval(job.timer);
    await Promise.all(jobs.map((job) => job.latestRun));
    await Promise.all(this.leftRunning);
    this.stopper = new AbortController();
  }

  beforeApplicationShutdown(): Promise<void> {
    return this.stop();
  }

  private enqueue(job: Job): Promise<unknown> {
    job.isQueued = true;
    const run = job.latestRun.then(() => {
      job.isQueued = false;
      return job.work(this.stopper.signal);
    });
    job.latestRun = run.catch(() => undefined);
    return run;
  }
}
