import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { JwtModule } from '@nestjs/jwt';
import { Settings } from '../common/settings';
import { MailModule } from '../mail/mail.module';
import { UsersModule } from '../users/users.module';
import { AccessGuard } from './access.guard';
import { AuthorizationCodesService } from './authorization-codes.service';
import { BearerStrategy } from './bearer.strategy';
import { CredentialsService } from './credentials.service';
import { PasswordStrategy } from './password.strategy';
import { SessionsController } from './sessions.controller';
import { SessionsService } from './sessions.service';
import { SignInPage } from './sign-in-page';
import { SignInPageController } from './sign-in-page.controller';
import { StaffActionsService } from './staff-actions.service';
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
  controllers: [SessionsController, SignInPageController],
  providers: [
    SessionsService,
    AuthorizationCodesService,
    CredentialsService,
    SignInPage,
    PasswordStrategy,
    BearerStrategy,
    StaffActionsService,
    { provide: APP_GUARD, useClass: AccessGuard },
  ],
  exports: [
    StaffActionsService,
    SessionsService,
    CredentialsService,
    SignInPage,
    BearerStrategy,
  ],
})
export class AuthModule {}
