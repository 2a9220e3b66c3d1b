import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { StaffCatalogModule } from '../catalog/staff/staff-catalog.module';
import { RealtimeModule } from '../realtime/realtime.module';
import { RunsModule } from '../runs/runs.module';
import { UploadsModule } from '../uploads/uploads.module';
import { SheetExport } from './export/sheet-export';
import { SheetImport } from './import/sheet-import';
import { PassengersReport } from './reports/passengers-report';
import { ReportsController } from './reports/reports.controller';
import { RoomsReport } from './reports/rooms-report';
import { SalesReport } from './reports/sales-report';
import { SheetsController } from './sheets.controller';

@Module({
  imports: [
    AuthModule,
    RunsModule,
    StaffCatalogModule,
    RealtimeModule,
    UploadsModule,
  ],
  controllers: [SheetsController, ReportsController],
  providers: [
    SheetExport,
    SheetImport,
    RoomsReport,
    PassengersReport,
    SalesReport,
  ],
})
export class SheetsModule {}
