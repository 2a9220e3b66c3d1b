import type { Options } from '@mikro-orm/postgresql';
import { Socket } from 'node:net';
import type { Client } from 'pg';
import { log } from '../common/log';

export const MAX_CONNECTION_WAIT_MS = 10_000;

/**
 * The database ends a frozen node's transaction, and so frees its locks. Waiting for a lock ends
 * sooner, or that node's other transactions would each take the lock in turn and freeze with it.
 */
const TIME_LIMITS = `set lock_timeout = '7s';
  set idle_in_transaction_session_timeout = '8s';
  set statement_timeout = '25s';
  set tcp_keepalives_idle = 30`;

/** Longer than any statement, and than the 30 s for which the pool keeps an idle connection. */
const MAX_SILENCE_MS = 35_000;
/** Longer than a wait for a lock. */
const MAX_DOUBTED_SILENCE_MS = 8000;

/** A node's connections to a PostgreSQL server. */
export class ServerConnections {
  private readonly sockets = new Set<Socket>();
  private readonly current = new Set<Client>();
  private hasTimeLimits: boolean = false;

  constructor(
    private readonly url: string,
    readonly poolSize: number = 3,
  ) {}

  get ormOptions(): Options {
    const pool = {
      min: 0,
      max: this.poolSize,
      acquireTimeoutMillis: MAX_CONNECTION_WAIT_MS,
      afterCreate: (client: Client, done: (error?: Error) => void): void =>
        void this.prepare(client).then(() => done(), done),
      validate: (client: Client): boolean => this.current.has(client),
    };
    return {
      dbName: new URL(this.url).pathname.slice(1),
      pool,
      driverOptions: {
        connection: {
          connectionString: this.url,
          connectionTimeoutMillis: MAX_CONNECTION_WAIT_MS / 2,
          stream: (): Socket => this.newSocket(),
        },
        log: { warn: (): void => log.warn('a database connection was lost') },
      },
    };
  }

  /** For serving. Migrations, which come before, may take as long as they need. */
  async limitTime(): Promise<void> {
    this.hasTimeLimits = true;
    for (const socket of this.sockets) socket.setTimeout(MAX_SILENCE_MS);
    for (const client of this.current) await client.query(TIME_LIMITS);
  }

  /** Lets each connection finish its work, and never uses it again. */
  retireAll(): void {
    this.current.clear();
  }

  /** For when one connection is lost: the others may have gone silent with it. */
  doubtAll(): void {
    this.retireAll();
    for (const socket of this.sockets)
      socket.setTimeout(MAX_DOUBTED_SILENCE_MS);
  }

  /** Fails whatever is under way on them. */
  cutAll(): void {
    for (const socket of this.sockets) socket.destroy();
  }

  private newSocket(): Socket {
    const socket = new Socket();
    this.sockets.add(socket);
    if (this.hasTimeLimits) socket.setTimeout(MAX_SILENCE_MS);
    return socket
      .on('timeout', () => socket.destroy())
      .on('close', () => this.sockets.delete(socket));
  }

  /** By statement, because a pooler refuses settings in the start-up message. */
  private async prepare(client: Client): Promise<void> {
    await client.query(
      `set jit = off; ${this.hasTimeLimits ? TIME_LIMITS : ''}`,
    );
    this.current.add(client);
    client.once('end', () => this.current.delete(client));
  }
}
