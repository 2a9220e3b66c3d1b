import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module';
import { ItinerariesModule } from '../itineraries/itineraries.module';
import { RealtimeModule } from '../realtime/realtime.module';
import { UploadsModule } from '../uploads/uploads.module';
import { BarcodeEngine } from './barcodes/barcode-engine';
import { BarcodesController } from './barcodes/barcodes.controller';
import { BarcodesService } from './barcodes/barcodes.service';
import { StaffBarcodesController } from './barcodes/staff-barcodes.controller';
import { PassMatcher } from './desk/pass-matcher';
import { TicketDeskController } from './desk/ticket-desk.controller';
import { TicketQueue } from './desk/ticket-queue';
import { OwnPassesController } from './own-passes/own-passes.controller';
import { OwnPassesService } from './own-passes/own-passes.service';
import { StaffTicketsController } from './staff-tickets.controller';
import { TicketRows } from './ticket-rows';
import { TicketsService } from './tickets.service';

@Module({
  imports: [BookingsModule, ItinerariesModule, RealtimeModule, UploadsModule],
  controllers: [
    BarcodesController,
    StaffBarcodesController,
    StaffTicketsController,
    TicketDeskController,
    OwnPassesController,
  ],
  providers: [
    BarcodeEngine,
    BarcodesService,
    TicketRows,
    TicketsService,
    TicketQueue,
    PassMatcher,
    OwnPassesService,
  ],
  exports: [BarcodesService, TicketsService],
})
export class TicketsModule {}
