import {
  Injectable,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ROLES, type Role } from '@travel-booking/contract';
import type { Request } from 'express';
import {
  ACCESS_LEVEL,
  type AccessLevel,
  type SessionActor,
} from '../common/access';
import { accessRefused } from '../common/api-error';
import { BearerStrategy } from './bearer.strategy';
import { runStrategy } from './run-strategy';
import { StaffActionsService } from './staff-actions.service';

const ADMITTED: Record<Exclude<AccessLevel, 'public'>, readonly Role[]> = {
  'signed-in': ROLES,
  agent: ['agent'],
  editor: ['editor'],
  staff: ['agent', 'editor'],
};

/** The one place that decides who may call a route. It denies by default. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly bearer: BearerStrategy,
    private readonly staffActions: StaffActionsService,
  ) {}

  canActivate(context: ExecutionContext): boolean | Promise<boolean> {
    const level = this.reflector.getAllAndOverride<AccessLevel | undefined>(
      ACCESS_LEVEL,
      [context.getHandler(), context.getClass()],
    );
    if (!level) throw accessRefused();
    if (level === 'public') return true;
    return this.admit(context.switchToHttp().getRequest(), ADMITTED[level]);
  }

  private async admit(
    request: Request,
    roles: readonly Role[],
  ): Promise<boolean> {
    const actor = await runStrategy<SessionActor>(this.bearer, request);
    if (!roles.includes(actor.role)) throw accessRefused();
    if (!roles.includes('member'))
      await this.staffActions.record(actor, request);
    request.user = actor;
    return true;
  }
}
