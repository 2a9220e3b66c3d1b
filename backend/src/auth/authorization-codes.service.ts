import { Injectable } from '@nestjs/common';
import { HOUR_MS, MINUTE_MS } from '@travel-booking/contract';
import { createHash, randomBytes } from 'node:crypto';
import { Clock } from '../common/clock';
import { Scheduler } from '../common/scheduler';
import { Database } from '../database/database';
import { AuthorizationCode } from './authorization-code.entity';
import { signedOut } from './sessions.service';

const LIFETIME_MS = 5 * MINUTE_MS;

/** Who has just shown that they may enter, and under which password. */
export interface Proof {
  id: string;
  passwordHash: string | null;
}

function sha256(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

/** The authorization code grant with PKCE (RFC 7636, method S256). */
@Injectable()
export class AuthorizationCodesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    scheduler: Scheduler,
  ) {
    scheduler.every('forget-authorization-codes', HOUR_MS, () =>
      db.em.nativeDelete(AuthorizationCode, {
        expiresAt: { $lt: clock.now() },
      }),
    );
  }

  async issue(
    userId: string,
    codeChallenge: string,
    redirectUri: string,
  ): Promise<string> {
    const code = randomBytes(32).toString('base64url');
    await this.db.em.insert(AuthorizationCode, {
      codeHash: sha256(code),
      userId,
      codeChallenge,
      redirectUri,
      expiresAt: this.clock.after(LIFETIME_MS),
    });
    return code;
  }

  /** Returns whose code it is. Any try uses the code up. */
  async redeem(
    code: string,
    codeVerifier: string,
    redirectUri: string,
  ): Promise<Proof> {
    const grant = await this.db.queryOne<Proof & { matches: boolean }>(
      `delete from authorization_code using account a where code_hash = $1 and a.id = user_id
       returning a.id, a.password_hash as "passwordHash",
         code_challenge = $2 and redirect_uri = $3 and expires_at > $4 as matches`,
      [sha256(code), sha256(codeVerifier), redirectUri, this.clock.now()],
    );
    if (!grant?.matches) throw signedOut('wrong_credentials');
    return grant;
  }

  async voidAllOf(userId: string): Promise<void> {
    await this.db.em.nativeDelete(AuthorizationCode, { userId });
  }
}
