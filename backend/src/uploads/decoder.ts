import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import pLimit from 'p-limit';
import { ApiError } from '../common/api-error';
import { collectGarbage } from './collect-garbage';
import type { DecoderJob, DecoderReply, DecoderTask } from './decoder-protocol';

// The process runs built code, also when this file is run from source.
const PROCESS_FILE = join(__dirname, '../../dist/uploads/decoder.process.js');
const MAX_IDLE_MS = 30_000;

export interface DecoderLimits {
  /** Counted from when the job starts, and not while it waits behind others. */
  timeoutMs: number;
  /** What the sender is told of a file that needs more time or memory than it may have. */
  refusal: (exceeded: 'time' | 'memory') => ApiError;
}

type Outcome = DecoderReply | { exceeded: 'time' | 'memory' };

/**
 * Decodes uploads, one at a time, in a process that ends itself at a fixed size. A small file can
 * unpack to gigabytes, and only a process can be stopped in native code and give all its memory back.
 */
@Injectable()
export class Decoder implements OnApplicationShutdown {
  private readonly line = pLimit(1);
  private child?: ChildProcess;
  private idleTimer?: NodeJS.Timeout;

  async run<Output>(
    task: DecoderTask,
    input: unknown,
    { timeoutMs, refusal }: DecoderLimits,
  ): Promise<Output> {
    const outcome = await this.line(async () => {
      const job = { ...task, input };
      const isReused = this.child !== undefined;
      const first = await this.attempt(job, timeoutMs);
      // What earlier jobs left in memory must not count against this one.
      return isReused && 'exceeded' in first && first.exceeded === 'memory'
        ? this.attempt(job, timeoutMs)
        : first;
    });
    if ('output' in outcome) return outcome.output as Output;
    if ('exceeded' in outcome) throw refusal(outcome.exceeded);
    if ('failure' in outcome) throw outcome.failure;
    const { statusCode, code, message, fields } = outcome.refusal;
    throw new ApiError(statusCode, code, message, fields);
  }

  /** For the node's own work on a large file, which needs the memory that the decoder would take. */
  inItsPlace<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.line(async () => {
      await this.stop();
      return work().finally(collectGarbage);
    });
  }

  onApplicationShutdown(): Promise<void> {
    return this.line(() => this.stop());
  }

  private async attempt(job: DecoderJob, timeoutMs: number): Promise<Outcome> {
    clearTimeout(this.idleTimer);
    const child = (this.child ??= this.start());
    const outcome = await new Promise<Outcome>((resolve) => {
      const deadline = AbortSignal.timeout(timeoutMs);
      deadline.onabort = (): void => end({ exceeded: 'time' });
      const onExit = (_code: number, signal: string): void =>
        end(
          signal === 'SIGKILL'
            ? { exceeded: 'memory' }
            : { failure: new Error('The decoder crashed.') },
        );
      const end = (ended: Outcome): void => {
        deadline.onabort = null;
        child.off('message', end).off('exit', onExit);
        resolve(ended);
      };
      child.on('message', end).on('exit', onExit).send(job);
    });
    if ('exceeded' in outcome) await this.stop();
    else
      this.idleTimer = setTimeout(
        () => this.line(() => this.stop()),
        MAX_IDLE_MS,
      );
    return outcome;
  }

  private start(): ChildProcess {
    const child = fork(PROCESS_FILE, {
      serialization: 'advanced',
      execArgv: ['--max-semi-space-size=2'],
      // With this glibc hands large blocks back when they are freed. The node's secrets stay behind.
      env: { MALLOC_MMAP_THRESHOLD_: String(128 * 1024) },
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    // A job sent to a process that is ending fails by that ending.
    child.on('error', () => undefined);
    return child.once('exit', () => {
      if (this.child === child) this.child = undefined;
    });
  }

  private async stop(): Promise<void> {
    clearTimeout(this.idleTimer);
    if (this.child?.kill('SIGKILL')) await once(this.child, 'exit');
  }
}
