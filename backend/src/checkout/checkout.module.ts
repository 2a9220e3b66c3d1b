import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module';
import { CatalogModule } from '../catalog/catalog.module';
import { HoldsModule } from '../catalog/holds/holds.module';
import { ItinerariesModule } from '../itineraries/itineraries.module';
import { MailModule } from '../mail/mail.module';
import { NoticesModule } from '../notices/notices.module';
import { RealtimeModule } from '../realtime/realtime.module';
import { TicketsModule } from '../tickets/tickets.module';
import { UsersModule } from '../users/users.module';
import { CancellationService } from './cancellation/cancellation.service';
import { ChangeMaker } from './changes/change-maker';
import { ChangeQuoter } from './changes/change-quoter';
import { ChangesController } from './changes/changes.controller';
import { ChangesService } from './changes/changes.service';
import { CorrectionsService } from './changes/corrections.service';
import { CheckoutController } from './checkout.controller';
import { Confirmation } from './confirmation';
import { BookingEditor } from './details/booking-editor';
import { DetailsService } from './details/details.service';
import { DocumentsController } from './documents/documents.controller';
import { DocumentsService } from './documents/documents.service';
import { StatementsService } from './documents/statements.service';
import { BookingHoldsService } from './holding/booking-holds.service';
import { HoldPlacer } from './holding/hold-placer';
import { BookingNotices } from './notices/booking-notices';
import { Checkouts } from './payments/checkouts';
import { GatewayClient } from './payments/gateway-client';
import { PaymentWatcher } from './payments/payment-watcher';
import { PaymentsService } from './payments/payments.service';
import { RefundSender } from './payments/refund-sender';
import { Settlement } from './payments/settlement';
import { WebhookController } from './payments/webhook.controller';
import { BookingLookup } from './staff/booking-lookup';
import { RefundTasks } from './staff/refund-tasks';
import { StaffBookingsController } from './staff/staff-bookings.controller';
import { StaffBookingsService } from './staff/staff-bookings.service';

@Module({
  imports: [
    BookingsModule,
    CatalogModule,
    HoldsModule,
    ItinerariesModule,
    MailModule,
    NoticesModule,
    RealtimeModule,
    TicketsModule,
    UsersModule,
  ],
  controllers: [
    CheckoutController,
    ChangesController,
    WebhookController,
    DocumentsController,
    StaffBookingsController,
  ],
  providers: [
    BookingEditor,
    BookingHoldsService,
    BookingLookup,
    BookingNotices,
    CancellationService,
    ChangeMaker,
    ChangeQuoter,
    ChangesService,
    Checkouts,
    Confirmation,
    CorrectionsService,
    DetailsService,
    DocumentsService,
    GatewayClient,
    HoldPlacer,
    PaymentsService,
    PaymentWatcher,
    RefundSender,
    RefundTasks,
    Settlement,
    StaffBookingsService,
    StatementsService,
  ],
  exports: [CancellationService, StaffBookingsService],
})
export class CheckoutModule {}
