import { Module } from '@nestjs/common';
import { MailModule } from '../mail/mail.module';
import { RealtimeModule } from '../realtime/realtime.module';
import { AnnouncementsService } from './announcements.service';
import { Audiences } from './audiences';
import { NoticesController } from './notices.controller';
import { NoticesService } from './notices.service';
import { OldNotices } from './old-notices';
import { LocalPushGateway, PushGateway } from './push-gateway';
import { Reminders } from './reminders';
import { StaffNoticesController } from './staff-notices.controller';

@Module({
  imports: [MailModule, RealtimeModule],
  controllers: [NoticesController, StaffNoticesController],
  providers: [
    NoticesService,
    AnnouncementsService,
    Audiences,
    Reminders,
    OldNotices,
    { provide: PushGateway, useClass: LocalPushGateway },
  ],
  exports: [NoticesService],
})
export class NoticesModule {}
