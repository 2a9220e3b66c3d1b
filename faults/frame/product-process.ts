import { command } from '../../backend/test/support/command';

/** A `travel-booking` command that can be killed and started again with the same settings. */
export class ProductProcess {
  private running?: ReturnType<typeof command>;
  private readonly killOnExit = (): void => void this.kill();

  constructor(
    private readonly args: string[],
    private readonly env: Record<string, string>,
    readonly url: string,
    private readonly readyText: string,
  ) {}

  /** Resolves once it has printed `text`. */
  start(text: string = this.readyText): Promise<void> {
    this.running = command(this.args, this.env);
    process.once('exit', this.killOnExit);
    return this.running.printed(text);
  }

  get pid(): number {
    return this.running!.pid;
  }

  /** `kill -9` */
  async kill(): Promise<void> {
    process.off('exit', this.killOnExit);
    await this.running?.stop('SIGKILL');
  }

  async stop(): Promise<void> {
    await this.running?.stop();
  }

  async restart(): Promise<void> {
    await this.kill();
    await this.start();
  }
}
