import { Body, Controller, Delete, HttpCode, Post, Req } from '@nestjs/common';
import { CreateSessionDto, SessionDto } from '@travel-booking/contract';
import type { Request } from 'express';
import { Access, CurrentActor, type SessionActor } from '../common/access';
import { invalidInput } from '../common/api-error';
import { toUserDto, UsersService } from '../users/users.service';
import {
  AuthorizationCodesService,
  type Proof,
} from './authorization-codes.service';
import { CredentialsService } from './credentials.service';
import { PasswordStrategy } from './password.strategy';
import { runStrategy } from './run-strategy';
import { SessionsService } from './sessions.service';

function requireAll<Key extends keyof CreateSessionDto>(
  body: CreateSessionDto,
  keys: Key[],
): Record<Key, string> {
  const missing = keys.filter((key) => !body[key]);
  if (missing.length > 0)
    throw invalidInput(
      Object.fromEntries(missing.map((key) => [key, 'required'])),
    );
  return body as Record<Key, string>;
}

@Controller('auth/session')
export class SessionsController {
  constructor(
    private readonly sessions: SessionsService,
    private readonly authorizationCodes: AuthorizationCodesService,
    private readonly credentials: CredentialsService,
    private readonly password: PasswordStrategy,
    private readonly users: UsersService,
  ) {}

  /** Trades an authorization code, or a script's e-mail and password, for a bearer token. */
  @Post()
  @Access('public')
  @HttpCode(200)
  async signIn(
    @Body() body: CreateSessionDto,
    @Req() request: Request,
  ): Promise<SessionDto> {
    const proof = body.code
      ? await this.byCode(body)
      : await this.byPassword(body, request);
    return this.credentials.grantOn(proof, async () => {
      const user = await this.users.get(proof.id);
      return { token: await this.sessions.open(user), user: toUserDto(user) };
    });
  }

  @Delete()
  @Access('signed-in')
  @HttpCode(204)
  signOut(@CurrentActor() actor: SessionActor): Promise<void> {
    return this.sessions.end({
      userId: actor.id,
      sessionId: actor.sessionId,
      reason: 'signed_out',
    });
  }

  private byCode(body: CreateSessionDto): Promise<Proof> {
    const { code, codeVerifier, redirectUri } = requireAll(body, [
      'code',
      'codeVerifier',
      'redirectUri',
    ]);
    return this.authorizationCodes.redeem(code, codeVerifier, redirectUri);
  }

  private byPassword(body: CreateSessionDto, request: Request): Promise<Proof> {
    // passport reads the request, so it gets the cleaned address.
    request.body = requireAll(body, ['email', 'password']);
    return runStrategy(this.password, request);
  }
}
