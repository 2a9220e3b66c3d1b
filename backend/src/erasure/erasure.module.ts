import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { BookingsModule } from '../bookings/bookings.module';
import { ItinerariesModule } from '../itineraries/itineraries.module';
import { MailModule } from '../mail/mail.module';
import { MessagesModule } from '../messages/messages.module';
import { NoticesModule } from '../notices/notices.module';
import { TicketsModule } from '../tickets/tickets.module';
import { UsersModule } from '../users/users.module';
import { ErasureService } from './erasure.service';
import { StaffDeletionRequestsController } from './staff-deletion-requests.controller';

@Module({
  imports: [
    AuthModule,
    BookingsModule,
    ItinerariesModule,
    MailModule,
    MessagesModule,
    NoticesModule,
    TicketsModule,
    UsersModule,
  ],
  controllers: [StaffDeletionRequestsController],
  providers: [ErasureService],
})
export class ErasureModule {}
