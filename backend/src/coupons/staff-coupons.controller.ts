import { Controller } from '@nestjs/common';
import {
  CreateCouponDto,
  SearchPageQueryDto,
  StaffCouponDto,
  StaffCouponPageDto,
  UpdateCouponDto,
} from '@travel-booking/contract';
import { recordRoutes } from '../catalog/staff/record-routes';
import { StaffCouponsService } from './staff-coupons.service';

@Controller('staff/coupons')
export class StaffCouponsController extends recordRoutes({
  service: StaffCouponsService,
  writers: 'editor',
  query: SearchPageQueryDto,
  page: StaffCouponPageDto,
  input: CreateCouponDto,
  edit: UpdateCouponDto,
  record: StaffCouponDto,
}) {}
