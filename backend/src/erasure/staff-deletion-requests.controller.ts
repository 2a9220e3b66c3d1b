import { Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import {
  DeletionRequestPageDto,
  SearchPageQueryDto,
} from '@travel-booking/contract';
import { Access } from '../common/access';
import { IdParam } from '../common/input';
import { ErasureService } from './erasure.service';

@Controller('staff/deletion-requests')
@Access('agent')
export class StaffDeletionRequestsController {
  constructor(private readonly erasure: ErasureService) {}

  @Get()
  list(@Query() query: SearchPageQueryDto): Promise<DeletionRequestPageDto> {
    return this.erasure.requests(query);
  }

  @Post(':id/erase')
  @HttpCode(204)
  erase(@IdParam() memberId: string): Promise<void> {
    return this.erasure.erase(memberId);
  }
}
