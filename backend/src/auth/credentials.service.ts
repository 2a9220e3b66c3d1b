import { LockMode } from '@mikro-orm/core';
import { Injectable } from '@nestjs/common';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  type Locale,
  type SessionEndReason,
} from '@travel-booking/contract';
import { createHmac, randomInt } from 'node:crypto';
import { invalidInput } from '../common/api-error';
import { Clock } from '../common/clock';
import { Scheduler } from '../common/scheduler';
import { Settings } from '../common/settings';
import { Database } from '../database/database';
import { RateLimits, type RateLimit } from '../database/rate-limits';
import { AHEAD_OF_THE_QUEUE, MailService } from '../mail/mail.service';
import { User } from '../users/user.entity';
import { UsersService } from '../users/users.service';
import {
  AuthorizationCodesService,
  type Proof,
} from './authorization-codes.service';
import { MailedCode } from './mailed-code.entity';
import { hashPassword, passwordMatches } from './passwords';
import { SessionsService, signedOut } from './sessions.service';
import { SIGN_IN_TEXTS } from './sign-in-texts';

const CODE_MINUTES = 15;
const CODE_TRIES = 5;

// Only failures count, and one address allows many, so a tour group on hotel Wi-Fi is never locked out.
const FAILURES_BY_NETWORK: RateLimit = {
  name: 'failures-network',
  max: 500,
  windowMs: 15 * MINUTE_MS,
};
const FAILURES_BY_PAIR: RateLimit = {
  name: 'failures-pair',
  max: 10,
  windowMs: 15 * MINUTE_MS,
};
const FAILURES_BY_EMAIL: RateLimit = {
  name: 'failures-email',
  max: 100,
  windowMs: HOUR_MS,
};
const CODES_BY_NETWORK: RateLimit = {
  name: 'codes-network',
  max: 300,
  windowMs: HOUR_MS,
};
const CODES_BY_EMAIL: RateLimit = {
  name: 'codes-email',
  max: 5,
  windowMs: HOUR_MS,
};
const CODES_BY_EMAIL_DAILY: RateLimit = {
  name: 'codes-email-daily',
  max: 15,
  windowMs: DAY_MS,
};

export interface NewPassword {
  email: string;
  code: string;
  password: string;
  locale: Locale;
  /** Names one visit to the sign-in page. */
  visit: string;
}

/** Passwords and mailed codes. Every answer is the same whether or not an account exists. */
@Injectable()
export class CredentialsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly settings: Settings,
    private readonly limits: RateLimits,
    private readonly mail: MailService,
    private readonly users: UsersService,
    private readonly sessions: SessionsService,
    private readonly authorizationCodes: AuthorizationCodesService,
    scheduler: Scheduler,
  ) {
    scheduler.every('forget-mailed-codes', HOUR_MS, () =>
      db.em.nativeDelete(MailedCode, { expiresAt: { $lt: clock.now() } }),
    );
  }

  async checkPassword(
    email: string,
    password: string,
    network: string,
  ): Promise<User> {
    const user = await this.users.findByEmail(email);
    // Guesses count against one password, so a reset ends the lockout.
    const guessed = `${email} ${user?.passwordHash}`;
    const counters: [RateLimit, string][] = [
      [FAILURES_BY_PAIR, `${guessed} ${network}`],
      [FAILURES_BY_NETWORK, network],
      [FAILURES_BY_EMAIL, guessed],
    ];
    // Counted first and taken back on success, so that guesses sent together all count.
    for (const [limit, subject] of counters)
      await this.limits.consume(limit, subject);
    const matches = await passwordMatches(user?.passwordHash, password);
    if (!user || !matches) throw signedOut('wrong_credentials');
    for (const [limit, subject] of counters)
      await this.limits.refund(limit, subject);
    return user;
  }

  async mailCode(
    email: string,
    locale: Locale,
    network: string,
  ): Promise<void> {
    await this.limits.consume(CODES_BY_NETWORK, network);
    await this.limits.consume(CODES_BY_EMAIL, email);
    await this.limits.consume(CODES_BY_EMAIL_DAILY, email);
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const expiresAt = this.clock.after(CODE_MINUTES * MINUTE_MS);
    await this.db.transaction(async (em) => {
      await em.upsert(MailedCode, {
        email,
        codeHash: this.hashCode(email, code),
        usedIn: null,
        tries: 0,
        expiresAt,
      });
      const topic = `code:${email}`;
      await this.mail.withdraw([topic]);
      await this.mail.queue({
        to: email,
        topic,
        sendAt: AHEAD_OF_THE_QUEUE,
        expiresAt,
        ...SIGN_IN_TEXTS[locale].codeMail(
          this.settings.agency.name,
          code,
          CODE_MINUTES,
        ),
      });
    });
  }

  /** Signing up and resetting are one act: prove the address, then choose its password. */
  async setPassword({
    email,
    code,
    password,
    locale,
    visit,
  }: NewPassword): Promise<User> {
    const codeHash = this.hashCode(email, code);
    const tried = await this.db.queryOne<{ matches: boolean }>(
      `update mailed_code set tries = tries + (code_hash <> $2)::int
       where email = $1 and expires_at > $3 and tries < ${CODE_TRIES} returning code_hash = $2 as matches`,
      [email, codeHash, this.clock.now()],
    );
    if (!tried) throw invalidInput({ code: 'expired' });
    if (!tried.matches) throw invalidInput({ code: 'wrong' });
    const passwordHash = await hashPassword(password);
    return this.db.transaction(async (em) => {
      const unused = { email, codeHash, usedIn: null };
      if ((await em.nativeUpdate(MailedCode, unused, { usedIn: visit })) === 0)
        return this.repeatOf({ email, codeHash, usedIn: visit }, password);
      const known = await this.users.findOrCreateByEmail(email);
      if (known.passwordHash)
        await this.mail.queue({
          to: email,
          ...SIGN_IN_TEXTS[known.locale as Locale].passwordChangedMail(
            this.settings.agency.name,
          ),
        });
      // Changed first, so that a sign-in under way either ends below or is refused.
      const user = await this.users.update(known.id, {
        passwordHash,
        locale: known.passwordHash ? known.locale : locale,
      });
      await this.signOutEverywhere(user.id, 'password_changed');
      return user;
    });
  }

  /** Runs `grant` unless a reset has overtaken the proof, which would leave the old password a way in. */
  grantOn<Grant>(
    { id, passwordHash }: Proof,
    grant: () => Promise<Grant>,
  ): Promise<Grant> {
    return this.db.transaction(async (em) => {
      const user = await em.findOne(User, id, {
        lockMode: LockMode.PESSIMISTIC_READ,
      });
      if (!passwordHash || user?.passwordHash !== passwordHash)
        throw signedOut('wrong_credentials');
      return grant();
    });
  }

  async eraseFor({ id, email }: Pick<User, 'id' | 'email'>): Promise<void> {
    await this.db.em.nativeDelete(MailedCode, { email });
    await this.signOutEverywhere(id, 'erased');
  }

  /** After a double tap the browser shows only the second answer, which must be the first one's. */
  private async repeatOf(
    use: Pick<MailedCode, 'email' | 'codeHash' | 'usedIn'>,
    password: string,
  ): Promise<User> {
    const user =
      (await this.db.em.count(MailedCode, use)) > 0 &&
      (await this.users.findByEmail(use.email));
    if (!user || !(await passwordMatches(user.passwordHash, password)))
      throw invalidInput({ code: 'expired' });
    return user;
  }

  private async signOutEverywhere(
    userId: string,
    reason: SessionEndReason,
  ): Promise<void> {
    await this.authorizationCodes.voidAllOf(userId);
    await this.sessions.end({ userId, reason });
  }

  private hashCode(email: string, code: string): string {
    return createHmac('sha256', this.settings.jwtSecret)
      .update(`${email} ${code}`)
      .digest('base64url');
  }
}
