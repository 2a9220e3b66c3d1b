import { Module } from '@nestjs/common';
import { CouponsService } from './coupons.service';
import { StaffCouponsController } from './staff-coupons.controller';
import { StaffCouponsService } from './staff-coupons.service';

@Module({
  controllers: [StaffCouponsController],
  providers: [CouponsService, StaffCouponsService],
  exports: [CouponsService, StaffCouponsService],
})
export class CouponsModule {}
