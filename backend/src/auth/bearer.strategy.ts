import { Injectable } from '@nestjs/common';
import { PassportStrategy } from '@nestjs/passport';
import { ExtractJwt, Strategy } from 'passport-jwt';
import type { SessionActor } from '../common/access';
import { Settings } from '../common/settings';
import { SessionsService, type TokenClaims } from './sessions.service';
import { TOKEN_CHECKS, tokenKey } from './token-key';

@Injectable()
export class BearerStrategy extends PassportStrategy(Strategy) {
  constructor(
    settings: Settings,
    private readonly sessions: SessionsService,
  ) {
    super({
      ...TOKEN_CHECKS,
      jwtFromRequest: ExtractJwt.fromAuthHeaderAsBearerToken(),
      secretOrKey: tokenKey(settings),
    });
  }

  validate({ sid }: TokenClaims): Promise<SessionActor> {
    return this.sessions.actorOf(sid);
  }
}
