import { Body, Controller, Delete, HttpCode, Post, Req } from '@nestjs/common';
import { CreateSessionDto, SessionDto } from '@travel-booking/contract';
import type { Request } from 'express';
import { Access, CurrentActor, type SessionActor } from '../common/access';
import { invalidInput } from '../common/api-error';
import type { User } from '../users/user.entity';
import { toUserDto, UsersService } from '../users/users.service';
import { AuthorizationCodesService } from './authorization-codes.service';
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
    const user = body.code
      ? await this.byCode(body)
      : await this.byPassword(body, request);
    return { token: await this.sessions.open(user), user: toUserDto(user) };
  }

  @Delete()
  @Access('signed-in')
  @HttpCode(204)
  signOut(@CurrentActor() actor: SessionActor): Promise<void> {
    return this.sessions.end({ userId: actor.id, sessionId: actor.sessionId });
  }

  private async byCode(body: CreateSessionDto): Promise<User> {
    const { code, codeVerifier, redirectUri } = requireAll(body, [
      'code',
      'codeVerifier',
      'redirectUri',
    ]);
    return this.users.get(
      await this.authorizationCodes.redeem(code, codeVerifier, redirectUri),
    );
  }

  private byPassword(body: CreateSessionDto, request: Request): Promise<User> {
    // passport reads the request, so it gets the cleaned address.
    request.body = requireAll(body, ['email', 'password']);
    return runStrategy(this.password, request);
  }
}
