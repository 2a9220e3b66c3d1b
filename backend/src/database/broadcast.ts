import {
  Injectable,
  type BeforeApplicationShutdown,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import type { Client, Notification } from 'pg';
import { log } from '../common/log';
import { Database } from './database';

const CHANNEL = 'broadcast';
const RETRY_MS = 500;

type Handler = (payload: never) => unknown;

/** Events for every node, this one included, through PostgreSQL's LISTEN and NOTIFY. */
@Injectable()
export class Broadcast
  implements OnApplicationBootstrap, BeforeApplicationShutdown
{
  /** Missing while the node reconnects. */
  listener?: Client;
  private readonly handlers = new Map<string, Handler[]>();
  private readonly gapHandlers: Handler[] = [];
  private isStopped: boolean = false;

  constructor(private readonly db: Database) {}

  /** Inside a transaction it is delivered on commit only. At most 8 kB. */
  publish(topic: string, payload: object): Promise<void> {
    return this.publishAll(topic, [payload]);
  }

  /** They arrive together and in order. */
  async publishAll(topic: string, payloads: object[]): Promise<void> {
    await this.db.write(CHANNEL, [
      'select count(pg_notify($1, payload)) from unnest((select $2::text[])) payload',
      [CHANNEL, payloads.map((payload) => JSON.stringify([topic, payload]))],
    ]);
  }

  subscribe<Payload>(
    topic: string,
    handler: (payload: Payload) => unknown,
  ): void {
    this.handlers.set(topic, [...(this.handlers.get(topic) ?? []), handler]);
  }

  /** Called when listening resumes after a lost connection: events were missed. */
  onGap(handler: () => unknown): void {
    this.gapHandlers.push(handler);
  }

  onApplicationBootstrap(): Promise<void> {
    return this.listen();
  }

  async beforeApplicationShutdown(): Promise<void> {
    this.isStopped = true;
    await this.release();
  }

  private async listen(): Promise<void> {
    const connection: Client = await this.db.pool.acquireConnection();
    try {
      await connection.query(`listen ${CHANNEL}`);
    } catch (error) {
      // A standby refuses to listen, and new connections may reach the server that has taken over.
      this.db.server?.retireAll();
      await this.db.pool.releaseConnection(connection);
      throw error;
    }
    this.listener = connection;
    connection.on('notification', ({ payload = '[]' }: Notification) => {
      const [topic, event] = JSON.parse(payload) as [string, never];
      this.deliver(this.handlers.get(topic) ?? [], event);
    });
    connection.once('end', () => {
      this.db.server?.doubtAll();
      void this.release().then(() => this.listenAgain());
    });
    // The embedded database has one connection, which also has to serve queries.
    if (this.db.isEmbedded) await this.db.pool.releaseConnection(connection);
    if (this.isStopped) await this.release();
  }

  private async release(): Promise<void> {
    const connection = this.listener;
    this.listener = undefined;
    if (connection && !this.db.isEmbedded)
      await this.db.pool.releaseConnection(connection);
  }

  private listenAgain(): void {
    if (this.isStopped) return;
    this.listen().then(
      () => this.deliver(this.gapHandlers, undefined as never),
      () => setTimeout(() => this.listenAgain(), RETRY_MS).unref(),
    );
  }

  private deliver(handlers: Handler[], event: never): void {
    if (this.isStopped) return;
    for (const handler of handlers) {
      Promise.resolve(event)
        .then(handler)
        .catch((error: unknown) =>
          log.error({ error }, 'a broadcast handler failed'),
        );
    }
  }
}
