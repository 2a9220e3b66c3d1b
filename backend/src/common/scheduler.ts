import { Injectable, type BeforeApplicationShutdown } from '@nestjs/common';
import { AsyncResource } from 'node:async_hooks';
import { log } from './log';

interface Job {
  intervalMs: number;
  work: () => Promise<unknown>;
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
  private isRunning: boolean = false;

  every(name: string, intervalMs: number, work: () => Promise<unknown>): void {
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

  async runAll(): Promise<void> {
    for (const job of this.jobs.values()) await this.enqueue(job);
  }

  async stop(): Promise<void> {
    this.isRunning = false;
    const jobs = [...this.jobs.values()];
    for (const job of jobs) clearInterval(job.timer);
    await Promise.all(jobs.map((job) => job.latestRun));
  }

  beforeApplicationShutdown(): Promise<void> {
    return this.stop();
  }

  private enqueue(job: Job): Promise<unknown> {
    job.isQueued = true;
    const run = job.latestRun.then(() => {
      job.isQueued = false;
      return job.work();
    });
    job.latestRun = run.catch(() => undefined);
    return run;
  }
}
