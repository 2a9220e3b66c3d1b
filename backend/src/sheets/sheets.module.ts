import { Module } from '@nestjs/common';
import { StaffCatalogModule } from '../catalog/staff/staff-catalog.module';
import { RealtimeModule } from '../realtime/realtime.module';
import { UploadsModule } from '../uploads/uploads.module';
import { SheetExport } from './export/sheet-export';
import { SheetImport } from './import/sheet-import';
import { SheetsController } from './sheets.controller';

@Module({
  imports: [StaffCatalogModule, RealtimeModule, UploadsModule],
  controllers: [SheetsController],
  providers: [SheetExport, SheetImport],
})
export class SheetsModule {}
