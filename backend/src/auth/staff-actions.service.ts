import { Injectable } from '@nestjs/common';
import type { Request } from 'express';
import { randomUUID } from 'node:crypto';
import type { Actor } from '../common/access';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { StaffAction } from './staff-action.entity';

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
    await this.db.em.insert(StaffAction, {
      id,
      userId: actor.id,
      request: `${method} ${path}`,
      requestedAt: this.clock.now(),
    });
    response?.once('finish', () =>
      this.db.afterCommit(() =>
        this.db.em.nativeUpdate(StaffAction, id, {
          status: response.statusCode,
        }),
      ),
    );
  }
}
