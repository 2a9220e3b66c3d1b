import { Injectable } from '@nestjs/common';
import type { Request } from 'express';
import { randomUUID } from 'node:crypto';
import type { Actor } from '../common/access';
import { Clock } from '../common/clock';
import { Database } from '../database/database';

@Injectable()
export class StaffActionsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** Stored before the write is made, so that no write goes unrecorded. */
  async record(actor: Actor, request: Request): Promise<void> {
    if (request.method === 'GET' || request.method === 'HEAD') return;
    await this.store(actor, request, request.path);
  }

  /** For a list of personal data, before it is read. Its query says whose, and must hold no names. */
  recordRead(actor: Actor, request: Request): Promise<void> {
    return this.store(actor, request, request.originalUrl);
  }

  private async store(
    actor: Actor,
    { method, res: response }: Request,
    path: string,
  ): Promise<void> {
    const id = randomUUID();
    await this.db.query(
      'insert into staff_action (id, user_id, request, requested_at) values ($1, $2, $3, $4)',
      [id, actor.id, `${method} ${path}`, this.clock.now()],
    );
    response?.once('finish', () =>
      this.db.afterCommit(() =>
        this.db.query('update staff_action set status = $2 where id = $1', [
          id,
          response.statusCode,
        ]),
      ),
    );
  }
}
