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
  async record(
    actor: Actor,
    { method, path, res: response }: Request,
  ): Promise<void> {
    if (method === 'GET' || method === 'HEAD') return;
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
