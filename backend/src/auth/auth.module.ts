import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { JwtModule } from '@nestjs/jwt';
import { Settings } from '../common/settings';
import { MailModule } from '../mail/mail.module';
import { UsersModule } from '../users/users.module';
import { AccessGuard } from './access.guard';
import { BearerStrategy } from './bearer.strategy';
import { SessionsService } from './sessions.service';
import { TOKEN_CHECKS, tokenKey } from './token-key';

@Module({
  imports: [
    MailModule,
    UsersModule,
    JwtModule.registerAsync({
      inject: [Settings],
      useFactory: (settings: Settings) => ({
        secret: tokenKey(settings),
        verifyOptions: TOKEN_CHECKS,
      }),
    }),
  ],
  controllers: [],
  providers: [
    SessionsService,
    BearerStrategy,
    { provide: APP_GUARD, useClass: AccessGuard },
  ],
  exports: [SessionsService],
})
export class AuthModule {}
