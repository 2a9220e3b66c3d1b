import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module';
import { MailModule } from '../mail/mail.module';
import { NoticesModule } from '../notices/notices.module';
import { RealtimeModule } from '../realtime/realtime.module';
import { MessagesController } from './messages.controller';
import { MessagesGateway } from './messages.gateway';
import { MessagesService } from './messages.service';
import { StaffThreadsController } from './staff-threads.controller';
import { ThreadsService } from './threads.service';

@Module({
  imports: [BookingsModule, MailModule, NoticesModule, RealtimeModule],
  controllers: [MessagesController, StaffThreadsController],
  providers: [MessagesService, ThreadsService, MessagesGateway],
  exports: [MessagesService],
})
export class MessagesModule {}
