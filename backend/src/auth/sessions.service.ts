import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import {
  DAY_MS,
  type SessionEndReason,
  type SignedOutCode,
} from '@travel-booking/contract';
import { randomUUID } from 'node:crypto';
import type { SessionActor } from '../common/access';
import { ApiError } from '../common/api-error';
import { Clock } from '../common/clock';
import { Scheduler } from '../common/scheduler';
import { Settings } from '../common/settings';
import { Broadcast } from '../database/broadcast';
import { Database } from '../database/database';
import type { User } from '../users/user.entity';
import { UsersService } from '../users/users.service';
import { Session } from './session.entity';

/** Broadcast when sessions end early. With no `sessionId`, all of the user's have. */
export const SESSIONS_ENDED = 'sessions-ended';

/** Broadcast with `{ userId }`: what holds on to an actor must read it again. */
export const ROLE_CHANGED = 'role-changed';

export interface SessionsEnded {
  userId: string;
  sessionId?: string;
  reason: SessionEndReason;
}

export interface TokenClaims {
  sid: string;
}

/** A phone that was off for months must still learn that its session was revoked. */
const KEPT_AFTER_EXPIRY_MS = 365 * DAY_MS;

const EXPLANATIONS: Record<SignedOutCode, string> = {
  sign_in_required: 'Sign in first.',
  token_expired: 'The session has expired. Sign in again.',
  session_revoked: 'The session was ended. Sign in again.',
  wrong_credentials: 'The sign-in details are wrong.',
};

export function signedOut(
  code: SignedOutCode,
  reason?: SessionEndReason,
): ApiError {
  return new ApiError(
    401,
    code,
    EXPLANATIONS[code],
    reason && { session: reason },
  );
}

@Injectable()
export class SessionsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly settings: Settings,
    private readonly jwt: JwtService,
    private readonly broadcast: Broadcast,
    private readonly users: UsersService,
    scheduler: Scheduler,
  ) {
    scheduler.every('forget-sessions', DAY_MS, () =>
      db.em.nativeDelete(Session, {
        expiresAt: { $lt: clock.after(-KEPT_AFTER_EXPIRY_MS) },
      }),
    );
  }

  /** Returns the new session's token. */
  async open(user: User): Promise<string> {
    const expiresAt = this.clock.after(this.settings.sessionDays * DAY_MS);
    const session = {
      id: randomUUID(),
      userId: user.id,
      expiresAt,
      revoked: false,
    };
    await this.db.em.insert(Session, session);
    return this.jwt.sign({
      sub: user.authId,
      sid: session.id,
      exp: Math.ceil(expiresAt.getTime() / 1000),
    });
  }

  /** Throws a 401 `ApiError` unless the token names a live session. */
  async authenticate(token: string): Promise<SessionActor> {
    let claims: TokenClaims;
    try {
      claims = this.jwt.verify<TokenClaims>(token);
    } catch {
      throw signedOut('sign_in_required');
    }
    return this.actorOf(claims.sid);
  }

  /** Read on every request, so that a sign-out or a role change counts at once. */
  async actorOf(sessionId: string): Promise<SessionActor> {
    const found = await this.db.queryOne<
      SessionActor & Pick<Session, 'revoked' | 'endReason'>
    >(
      `select a.id, a.role, a.email, a.locale, s.revoked, s.end_reason as "endReason",
         s.id as "sessionId", s.expires_at as "sessionExpiresAt"
       from session s join account a on a.id = s.user_id where s.id = $1`,
      [sessionId],
    );
    if (!found) throw signedOut('token_expired');
    const { revoked, endReason, ...actor } = found;
    if (revoked) throw signedOut('session_revoked', endReason ?? 'signed_out');
    if (actor.sessionExpiresAt <= this.clock.now())
      throw signedOut('token_expired');
    return actor;
  }

  end(ended: SessionsEnded): Promise<void> {
    const { userId, sessionId, reason } = ended;
    return this.db.transaction(async (em) => {
      await em.nativeUpdate(
        Session,
        sessionId ? { id: sessionId } : { userId },
        { revoked: true, endReason: reason },
      );
      const live = await em.find(Session, {
        userId,
        revoked: false,
        expiresAt: { $gt: this.clock.now() },
      });
      await this.users.dropPushToken(
        userId,
        live.map(({ id }) => id),
      );
      await this.broadcast.publish(SESSIONS_ENDED, ended);
    });
  }
}
