import { Module, type DynamicModule, type Type } from '@nestjs/common';
import { createRequire } from 'node:module';
import { ArticlesModule } from './articles/articles.module';
import { AuthModule } from './auth/auth.module';
import { BookingsModule } from './bookings/bookings.module';
import { CatalogModule } from './catalog/catalog.module';
import { StaffCatalogModule } from './catalog/staff/staff-catalog.module';
import { CheckoutModule } from './checkout/checkout.module';
import { CouponsModule } from './coupons/coupons.module';
import { ErasureModule } from './erasure/erasure.module';
import { ItinerariesModule } from './itineraries/itineraries.module';
import { MediaModule } from './media/media.module';
import { MessagesModule } from './messages/messages.module';
import { NoticesModule } from './notices/notices.module';
import { RealtimeModule } from './realtime/realtime.module';
import { RunsModule } from './runs/runs.module';
import { SheetsModule } from './sheets/sheets.module';
import { TicketsModule } from './tickets/tickets.module';
import { TripsModule } from './trips/trips.module';
import { UsersModule } from './users/users.module';
import { CoreModule, type Core } from './database/core.module';
import { LegalPageController } from './server/legal-page.controller';
import { StatusController } from './server/status.controller';

/** A real agency's server never loads the demo or its sandbox. */
function loadDemo(): Type {
  const { DemoModule } = createRequire(__filename)(
    './demo/demo.module',
  ) as typeof import('./demo/demo.module');
  return DemoModule;
}

@Module({
  // Express tries routes in order, so the busiest come first.
  imports: [
    CatalogModule,
    CheckoutModule,
    BookingsModule,
    TripsModule,
    ArticlesModule,
    MediaModule,
    AuthModule,
    UsersModule,
    RealtimeModule,
    MessagesModule,
    NoticesModule,
    CouponsModule,
    ItinerariesModule,
    TicketsModule,
    StaffCatalogModule,
    RunsModule,
    SheetsModule,
    ErasureModule,
  ],
  controllers: [StatusController, LegalPageController],
})
export class AppModule {
  static of(core: Core): DynamicModule {
    const demoOnly = core.settings.mode === 'demo' ? [loadDemo()] : [];
    return { module: AppModule, imports: [CoreModule.of(core), ...demoOnly] };
  }
}
