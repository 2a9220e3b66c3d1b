import { JwtService } from '@nestjs/jwt';
import { DAY_MS, type Role } from '@travel-booking/contract';
import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { Session } from '../../backend/src/auth/session.entity';
import type { Database } from '../../backend/src/database/database';
import { openDatabase } from '../../backend/src/database/open-database';
import type { LedgerEntry } from '../../backend/src/sandbox/ledger';
import { User } from '../../backend/src/users/user.entity';
import {
  catalogFixtures,
  type CatalogFixtures,
} from '../../backend/test/support/catalog-fixtures';
import {
  auditMoney,
  auditStock,
  type Query,
} from '../../backend/test/support/sales-audit';
import { TestClock } from '../../backend/test/support/test-clock';
import type { Random } from '../../bench/frame/random';
import { freePort } from '../../scripts/free-port';
import { Buyers } from './buyers';
import { eventually } from './eventually';
import { startMailSink, type MailSink } from './mail-sink';
import { ProductProcess } from './product-process';

export interface AgencyOptions {
  databaseUrl: string;
  nodes: number;
  /** The gateway's settings, and any others. */
  env: Record<string, string>;
  random: Random;
  /** The audit brings due look-ups and retries forward instead of waiting for their turn. */
  skipsWaits: boolean;
}

export interface Person {
  id: string;
  email: string;
  token: string;
}

const JWT_SECRET = randomBytes(32).toString('hex');

/** Nodes of `travel-booking serve` on one database. */
export class Agency {
  readonly nodes: ProductProcess[] = [];
  /** Each request goes to a node picked at random. */
  readonly buyers = new Buyers(() => this.options.random.pick(this.nodes).url);
  db!: Database;
  /** Adds catalog rows. */
  make!: CatalogFixtures;
  private readonly clock = new TestClock();
  private mail?: MailSink;

  constructor(private readonly options: AgencyOptions) {}

  readonly query: Query = (sql, values) => this.db.query(sql, values);

  async start(): Promise<void> {
    const { databaseUrl, nodes } = this.options;
    this.mail = await startMailSink();
    for (let count = 0; count < nodes; count++)
      this.nodes.push(await this.newNode());
    // Started together, so that they also race to migrate.
    await Promise.all(this.nodes.map((node) => node.start()));
    this.db = await openDatabase({ databaseUrl, databasePoolSize: 20 });
    this.make = catalogFixtures({ db: this.db, clock: this.clock });
  }

  /** Not yet started. Buyers go to it only if it joins `nodes`. */
  async newNode(ownEnv: Record<string, string> = {}): Promise<ProductProcess> {
    const { databaseUrl, env } = this.options;
    const port = env.PORT ?? String(await freePort());
    const url = `http://127.0.0.1:${port}`;
    const settings = {
      AGENCY_NAME: 'Drill Travel',
      MAIL_FROM: 'trips@example.com',
      JWT_SECRET,
      PORT: port,
      PUBLIC_URL: url,
      DATABASE_URL: databaseUrl,
      SMTP_URL: this.mail!.url,
      ...env,
      ...ownEnv,
    };
    return new ProductProcess(['serve'], settings, url, '"listening"');
  }

  /** Runs `work` beside one more node, with settings of its own. */
  async withNode<Result>(
    ownEnv: Record<string, string>,
    work: (node: ProductProcess) => Promise<Result>,
  ): Promise<Result> {
    const node = await this.newNode(ownEnv);
    try {
      await node.start();
      return await work(node);
    } finally {
      await node.kill();
    }
  }

  /** The database's address by way of another port on loopback. */
  databaseUrlVia(port: number): string {
    const url = new URL(this.options.databaseUrl);
    url.port = String(port);
    return url.href;
  }

  async stop(): Promise<void> {
    await Promise.all(this.nodes.map((node) => node.kill()));
    await this.db?.close();
    this.mail?.close();
  }

  /** New signed-in people, without the cost of a password each. */
  async signIn(count: number, role: Role = 'member'): Promise<Person[]> {
    const { clock } = this;
    const jwt = new JwtService({ secret: JWT_SECRET });
    return this.db.transaction(async (em) => {
      const users = Array.from({ length: count }, () =>
        em.create(User, {
          email: `${randomUUID()}@example.com`,
          role,
          createdAt: clock.now(),
        }),
      );
      await em.flush();
      return users.map(({ id, email, authId }) => {
        const session = em.create(Session, {
          userId: id,
          expiresAt: clock.after(DAY_MS),
          revoked: false,
        });
        return { id, email, token: jwt.sign({ sub: authId, sid: session.id }) };
      });
    });
  }

  /** Seats and acknowledged writes must be right at once; money, when the nodes' own jobs have caught up. */
  async audit(ledger: () => LedgerEntry[]): Promise<void> {
    assert.deepEqual(
      [
        ...(await auditStock(this.query)),
        ...(await this.buyers.lostWrites(this.query)),
      ],
      [],
    );
    await eventually(async () => {
      if (this.options.skipsWaits) await this.skipWaits();
      assert.deepEqual(await auditMoney(this.query, ledger()), []);
    }, 500);
  }

  private async skipWaits(): Promise<void> {
    const now = this.clock.now();
    await this.db.query(
      'update payment set next_check_at = $1 where next_check_at > $1',
      [now],
    );
    await this.db.query(
      'update refund set next_attempt_at = $1 where next_attempt_at > $1',
      [now],
    );
  }
}
