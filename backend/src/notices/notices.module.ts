import { Module } from '@nestjs/common';
import { MailModule } from '../mail/mail.module';
import { RealtimeModule } from '../realtime/realtime.module';
import { NoticesController } from './notices.controller';
import { NoticesService } from './notices.service';
import { LocalPushGateway, PushGateway } from './push-gateway';

@Module({
  imports: [MailModule, RealtimeModule],
  controllers: [NoticesController],
  providers: [
    NoticesService,
    { provide: PushGateway, useClass: LocalPushGateway },
  ],
  exports: [NoticesService],
})
export class NoticesModule {}
