import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module';
import { ItinerariesModule } from '../itineraries/itineraries.module';
import { BarcodeEngine } from './barcodes/barcode-engine';
import { BarcodesController } from './barcodes/barcodes.controller';
import { BarcodesService } from './barcodes/barcodes.service';
import { StaffBarcodesController } from './barcodes/staff-barcodes.controller';
import { StaffTicketsController } from './staff-tickets.controller';
import { TicketsService } from './tickets.service';

@Module({
  imports: [BookingsModule, ItinerariesModule],
  controllers: [
    BarcodesController,
    StaffBarcodesController,
    StaffTicketsController,
  ],
  providers: [BarcodeEngine, BarcodesService, TicketsService],
  exports: [BarcodesService, TicketsService],
})
export class TicketsModule {}
