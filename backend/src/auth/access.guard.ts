import {
  Injectable,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ROLES, type Role } from '@travel-booking/contract';
import type { Request, Response } from 'express';
import passport from 'passport';
import {
  ACCESS_LEVEL,
  type AccessLevel,
  type SessionActor,
} from '../common/access';
import { accessRefused } from '../common/api-error';
import { BearerStrategy } from './bearer.strategy';
import { signedOut } from './sessions.service';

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
  ) {}

  canActivate(context: ExecutionContext): boolean | Promise<boolean> {
    const level = this.reflector.getAllAndOverride<AccessLevel | undefined>(
      ACCESS_LEVEL,
      [context.getHandler(), context.getClass()],
    );
    if (!level) throw accessRefused();
    if (level === 'public') return true;
    const http = context.switchToHttp();
    return this.admit(http.getRequest(), http.getResponse(), ADMITTED[level]);
  }

  private async admit(
    request: Request,
    response: Response,
    roles: readonly Role[],
  ): Promise<boolean> {
    const actor = await new Promise<SessionActor | false>((resolve, reject) => {
      const settle = (error: unknown, found: SessionActor | false): void =>
        error ? reject(error) : resolve(found);
      passport.authenticate(this.bearer, { session: false }, settle)(
        request,
        response,
        reject,
      );
    });
    if (!actor) throw signedOut('sign_in_required');
    if (!roles.includes(actor.role)) throw accessRefused();
    request.user = actor;
    return true;
  }
}
