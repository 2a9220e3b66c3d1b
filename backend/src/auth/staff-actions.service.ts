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
