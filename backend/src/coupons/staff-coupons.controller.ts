import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import {
  CreateCouponDto,
  SearchPageQueryDto,
  StaffCouponDto,
  StaffCouponPageDto,
  UpdateCouponDto,
} from '@travel-booking/contract';
import { Access, CurrentActor, type Actor } from '../common/access';
import { IdParam } from '../common/input';
import { StaffCouponsService } from './staff-coupons.service';

@Controller('staff/coupons')
@Access('editor')
export class StaffCouponsController {
  constructor(private readonly coupons: StaffCouponsService) {}

  @Get()
  list(@Query() query: SearchPageQueryDto): Promise<StaffCouponPageDto> {
    return this.coupons.list(query);
  }

  @Get(':id')
  get(@IdParam() id: string): Promise<StaffCouponDto> {
    return this.coupons.get(id);
  }

  @Post()
  create(
    @CurrentActor() actor: Actor,
    @Body() fields: CreateCouponDto,
  ): Promise<StaffCouponDto> {
    return this.coupons.create(actor, fields);
  }

  @Put(':id')
  update(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body() fields: UpdateCouponDto,
  ): Promise<StaffCouponDto> {
    return this.coupons.update(actor, id, fields);
  }

  @Delete(':id')
  @HttpCode(204)
  remove(@IdParam() id: string): Promise<void> {
    return this.coupons.remove(id);
  }
}
